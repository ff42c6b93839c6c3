import {createTestServices} from '../support/createTestServices';
import '../support/libraryMocks/fs';
import {setSuitePlatform} from '../support/libraryMocks/platform';
import {createFileSystem} from '@services/fileSystem';

const createFakeFileSystem = () => createTestServices().services.fileSystem;

const CONTENT = [0, 127, 128, 255, 10];

describe.each([
  ['Android adapter', 'android', createFileSystem],
  ['iOS adapter', 'ios', createFileSystem],
  ['fake', 'ios', createFakeFileSystem],
])('fileSystem contract: %s', (name, platform, createService) => {
  let fileSystem;
  let sourcePath;

  const getDataPath = relativePath =>
    `${fileSystem.dataDirectory}/${relativePath}`;
  const writeFile = (path, values) =>
    fileSystem.writeBytes(path, Uint8Array.from(values));
  const readFile = async (path, range = {offset: 0, length: 100}) => [
    ...(await fileSystem.readBytes(path, range)),
  ];

  setSuitePlatform(platform);
  beforeEach(async () => {
    fileSystem = createService();
    sourcePath = `${fileSystem.cacheDirectory}/Peña #2 100%?.jpg`;
    await writeFile(sourcePath, CONTENT);
  });

  test('directories are absolute paths without a trailing slash', () => {
    expect(fileSystem.dataDirectory).toMatch(/^\/.*[^/]$/);
    expect(fileSystem.cacheDirectory).toMatch(/^\/.*[^/]$/);
  });

  test('makeDirectory creates parents and keeps an existing directory', async () => {
    await fileSystem.makeDirectory(getDataPath('a/b'));
    await writeFile(getDataPath('a/b/c.jpg'), CONTENT);
    await fileSystem.makeDirectory(getDataPath('a/b'));

    expect(await fileSystem.listDirectory(getDataPath('a'))).toEqual(['b']);
    expect(await fileSystem.listDirectory(getDataPath('a/b'))).toEqual([
      'c.jpg',
    ]);
  });

  describe.each(['moveFile', 'copyFile'])('%s', functionName => {
    test('transfers the bytes unchanged', async () => {
      await fileSystem[functionName](sourcePath, getDataPath('a.jpg'));
      const isSourceKept = (await fileSystem.getFileInfo(sourcePath)) !== null;

      expect(await readFile(getDataPath('a.jpg'))).toEqual(CONTENT);
      expect(isSourceKept).toBe(functionName === 'copyFile');
    });

    test('rejects an existing target and keeps both files', async () => {
      await writeFile(getDataPath('a.jpg'), [1]);
      await expect(
        fileSystem[functionName](sourcePath, getDataPath('a.jpg')),
      ).rejects.toThrow('exists');

      expect(await readFile(getDataPath('a.jpg'))).toEqual([1]);
      expect(await readFile(sourcePath)).toEqual(CONTENT);
    });

    test('rejects a missing source and creates no target', async () => {
      await expect(
        fileSystem[functionName](getDataPath('missing'), getDataPath('a.jpg')),
      ).rejects.toThrow();
      expect(await fileSystem.getFileInfo(getDataPath('a.jpg'))).toBeNull();
    });

    test('rejects a missing target directory and keeps the source', async () => {
      await expect(
        fileSystem[functionName](sourcePath, getDataPath('missing/a.jpg')),
      ).rejects.toThrow();
      expect(await readFile(sourcePath)).toEqual(CONTENT);
    });
  });

  test('deletePath deletes a file or a tree, and nothing beside it', async () => {
    await fileSystem.makeDirectory(getDataPath('job/photos'));
    await writeFile(getDataPath('job/photos/a.jpg'), CONTENT);
    await writeFile(getDataPath('job.jpg'), CONTENT);
    await fileSystem.deletePath(getDataPath('job'));
    await fileSystem.deletePath(sourcePath);

    expect(await fileSystem.listDirectory(fileSystem.dataDirectory)).toEqual([
      'job.jpg',
    ]);
    expect(await fileSystem.getFileInfo(sourcePath)).toBeNull();
  });

  test('a missing path is no error for deleting, listing and lookups', async () => {
    const path = getDataPath('missing');
    await fileSystem.deletePath(path);
    expect(await fileSystem.listDirectory(path)).toEqual([]);
    expect(await fileSystem.getFileInfo(path)).toBeNull();
    expect(await fileSystem.getFileUri(path)).toBeNull();
  });

  test('a missing path rejects reading, hashing and writing into it', async () => {
    const path = getDataPath('missing');
    await expect(readFile(path)).rejects.toThrow();
    await expect(fileSystem.hashFile(path)).rejects.toThrow();
    await expect(writeFile(`${path}/a.jpg`, CONTENT)).rejects.toThrow();
    await expect(
      fileSystem.overwriteBytes(path, Uint8Array.of(1), 0),
    ).rejects.toThrow();
    expect(await fileSystem.getFileInfo(path)).toBeNull();
  });

  test('an existing file has a size, a time in milliseconds and a URI', async () => {
    const {sizeBytes, modifiedAtMs} = await fileSystem.getFileInfo(sourcePath);
    expect(sizeBytes).toBe(CONTENT.length);
    expect(Math.abs(modifiedAtMs - Date.now())).toBeLessThan(60000);
    expect(await fileSystem.getFileUri(sourcePath)).toMatch(/^[a-z]+:/);
  });

  test.each([
    [{offset: 1, length: 2}, [127, 128]],
    [{offset: 3, length: 100}, [255, 10]],
    [{offset: 5, length: 1}, []],
    [{offset: 9, length: 1}, []],
    [{offset: 1, length: 0}, []],
  ])('readBytes reads %j as %j', async (range, expected) => {
    expect(await readFile(sourcePath, range)).toEqual(expected);
  });

  test('writeBytes replaces a longer file with a view of a buffer', async () => {
    await fileSystem.writeBytes(
      sourcePath,
      Uint8Array.of(1, 2, 3, 4).subarray(1, 3),
    );
    expect(await readFile(sourcePath)).toEqual([2, 3]);
  });

  test.each([
    [0, [1, 2, 128, 255, 10]],
    [3, [0, 127, 128, 1, 2]],
  ])(
    'overwriteBytes at offset %d keeps the other bytes',
    async (offset, expected) => {
      await fileSystem.overwriteBytes(sourcePath, Uint8Array.of(1, 2), offset);
      expect(await readFile(sourcePath)).toEqual(expected);
    },
  );

  test.each([-1, 4])(
    'overwriteBytes rejects a range outside the file, at offset %d',
    async offset => {
      await expect(
        fileSystem.overwriteBytes(sourcePath, Uint8Array.of(1, 2), offset),
      ).rejects.toThrow();
      expect(await readFile(sourcePath)).toEqual(CONTENT);
    },
  );

  test('hashFile gives the SHA-256 test vector for "abc"', async () => {
    await writeFile(sourcePath, Buffer.from('abc'));
    expect(await fileSystem.hashFile(sourcePath)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('getFreeBytes gives a byte count', async () => {
    expect(await fileSystem.getFreeBytes()).toBeGreaterThan(1e9);
  });
});
