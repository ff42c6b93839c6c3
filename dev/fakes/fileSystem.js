import {injectFaults} from './faults';
import {
  CACHE_DIRECTORY,
  DATA_DIRECTORY,
  getParentPath,
  isCachePath,
} from './paths';

const FREE_BYTES = 32e9;
const LOW_FREE_BYTES = 50e6;

export function assertDiskWritable(device) {
  if (device.getState().fileWriteMode === 'error') {
    throw new Error('Write failed: fileWriteMode is "error"');
  }
}

/**
 * Enforces the contract's preconditions over `fileStore`, a flat map of paths
 * in memory or in IndexedDB that rejects only a missing source file.
 */
export function createFakeFileSystem(
  device,
  fileStore,
  dataDirectory = DATA_DIRECTORY,
) {
  const hasDirectory = path =>
    ['', dataDirectory, CACHE_DIRECTORY].includes(path) ||
    fileStore.hasDirectory(path);

  async function assertFileAbsent(path) {
    if (await fileStore.getInfo(path)) {
      throw new Error(`File already exists: ${path}`);
    }
  }

  async function assertParentExists(path) {
    if (!(await hasDirectory(getParentPath(path)))) {
      throw new Error(`Parent directory does not exist: ${path}`);
    }
  }

  const assertValidTarget = targetPath =>
    Promise.all([assertParentExists(targetPath), assertFileAbsent(targetPath)]);

  async function makeDirectory(path) {
    if (!(await hasDirectory(path))) {
      await makeDirectory(getParentPath(path));
      await fileStore.addDirectory(path);
    }
  }

  const functions = {
    makeDirectory,
    async moveFile(sourcePath, targetPath) {
      if (!isCachePath(targetPath)) {
        assertDiskWritable(device);
      }
      await assertValidTarget(targetPath);
      await fileStore.renameFile(sourcePath, targetPath);
    },
    async copyFile(sourcePath, targetPath) {
      assertDiskWritable(device);
      await assertValidTarget(targetPath);
      await fileStore.copyFile(sourcePath, targetPath, device.getEpochMs());
    },
    deletePath: path => fileStore.deleteTree(path),
    getFileInfo: path => fileStore.getInfo(path),
    async listDirectory(path) {
      const descendants = await fileStore.listDescendants(path);
      const names = descendants.map(
        descendant => descendant.slice(path.length + 1).split('/')[0],
      );
      return [...new Set(names)];
    },
    async readBytes(path, {offset = 0, length} = {}) {
      const end = length === undefined ? undefined : offset + length;
      return fileStore.readFile(path, offset, end);
    },
    async writeBytes(path, bytes) {
      assertDiskWritable(device);
      await assertParentExists(path);
      await fileStore.writeFile(path, bytes, device.getEpochMs());
    },
    async overwriteBytes(path, bytes, offset) {
      assertDiskWritable(device);
      const content = await fileStore.readFile(path);
      content.set(bytes, offset);
      await fileStore.writeFile(path, content, device.getEpochMs());
    },
    hashFile: path => fileStore.hashFile(path),
    getFreeBytes: async () =>
      device.getState().fileWriteMode === 'lowDiskSpace'
        ? LOW_FREE_BYTES
        : FREE_BYTES,
    getFileUri: path => fileStore.getUri(path),
  };

  return {
    dataDirectory,
    cacheDirectory: CACHE_DIRECTORY,
    ...injectFaults(device, 'fileSystem', functions),
  };
}
