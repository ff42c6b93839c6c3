import fs from 'node:fs';
import {fileURLToPath} from 'node:url';
import {
  CACHE_DIRECTORY,
  DOCUMENT_DIRECTORY,
  nativeFs,
} from '../support/libraryMocks/fs';
import {PLATFORMS, setSuitePlatform} from '../support/libraryMocks/platform';
import {createFileSystem} from '@services/fileSystem';

const SOURCE_PATH = `${CACHE_DIRECTORY}/Peña #2 100%?.jpg`;
const TARGET_PATH = `${DOCUMENT_DIRECTORY}/photo.jpg`;

const fileSystem = createFileSystem();

beforeEach(() => fs.writeFileSync(SOURCE_PATH, 'complete photo'));

test('keeps data in the document directory of the running installation', () => {
  expect(fileSystem.dataDirectory).toBe(DOCUMENT_DIRECTORY);
  expect(fileSystem.cacheDirectory).toBe(CACHE_DIRECTORY);
});

test('getFileUri keeps reserved characters in the file name', async () => {
  expect(fileURLToPath(await fileSystem.getFileUri(SOURCE_PATH))).toBe(
    SOURCE_PATH,
  );
});

test('getFreeBytes reports the internal volume', async () => {
  nativeFs.getFSInfo.mockResolvedValue({freeSpace: 5e6, freeSpaceEx: 9e9});
  expect(await fileSystem.getFreeBytes()).toBe(5e6);
});

test('deletePath rejects when Android resolves without deleting', async () => {
  nativeFs.unlink.mockResolvedValue(null);
  await expect(fileSystem.deletePath(SOURCE_PATH)).rejects.toThrow(
    'Could not delete',
  );
});

test('deletePath rejects with the cause when iOS cannot delete', async () => {
  const cause = new Error('Operation not permitted');
  nativeFs.unlink.mockRejectedValue(cause);
  await expect(fileSystem.deletePath(SOURCE_PATH)).rejects.toHaveProperty(
    'cause',
    cause,
  );
});

describe.each(PLATFORMS)('on %s', platform => {
  setSuitePlatform(platform);

  test('a move that fails partway leaves no target and can be retried', async () => {
    nativeFs.moveFile.mockImplementationOnce(async () => {
      fs.writeFileSync(TARGET_PATH, 'comp');
      throw new Error('ENOSPC');
    });
    await expect(fileSystem.moveFile(SOURCE_PATH, TARGET_PATH)).rejects.toThrow(
      'ENOSPC',
    );
    expect(fs.existsSync(TARGET_PATH)).toBe(false);

    await fileSystem.moveFile(SOURCE_PATH, TARGET_PATH);
    expect(fs.readFileSync(TARGET_PATH, 'utf8')).toBe('complete photo');
  });

  test('the target of a slow move cannot be deleted before it ends', async () => {
    let finishCopy;
    nativeFs.moveFile.mockImplementationOnce(() => {
      fs.writeFileSync(TARGET_PATH, 'comp');
      return new Promise(resolve => (finishCopy = resolve));
    });
    const move = fileSystem.moveFile(SOURCE_PATH, TARGET_PATH);
    await new Promise(setImmediate);

    await expect(fileSystem.deletePath(TARGET_PATH)).rejects.toThrow(
      'in progress',
    );
    finishCopy();
    await move;
    expect(fs.existsSync(TARGET_PATH)).toBe(true);
  });

  test('two concurrent moves of one file do not lose it', async () => {
    const results = await Promise.allSettled([
      fileSystem.moveFile(SOURCE_PATH, TARGET_PATH),
      fileSystem.moveFile(SOURCE_PATH, TARGET_PATH),
    ]);
    expect(results.map(result => result.status)).toEqual([
      'fulfilled',
      'rejected',
    ]);
    expect(fs.readFileSync(TARGET_PATH, 'utf8')).toBe('complete photo');
  });
});
