import {createHash} from 'node:crypto';

/**
 * A file store over `files`, a Map from path to bytes. A test can put a file
 * straight into that Map: its directories then exist too.
 */
export function createMemoryFileStore({files, directories, modificationTimes}) {
  const listDescendants = directory =>
    [...directories, ...files.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );

  function getBytes(path) {
    if (!files.has(path)) {
      throw new Error(`File does not exist: ${path}`);
    }
    return files.get(path);
  }

  function setBytes(path, bytes, modifiedAtMs) {
    files.set(path, new Uint8Array(bytes));
    modificationTimes.set(path, modifiedAtMs);
  }

  function deleteEntry(path) {
    files.delete(path);
    directories.delete(path);
    modificationTimes.delete(path);
  }

  return {
    getInfo: async path =>
      files.has(path)
        ? {
            sizeBytes: files.get(path).length,
            modifiedAtMs: modificationTimes.get(path) ?? 0,
          }
        : null,
    getUri: async path => (files.has(path) ? `file://${path}` : null),
    hasDirectory: async path =>
      directories.has(path) || listDescendants(path).length > 0,
    addDirectory: async path => directories.add(path),
    listDescendants: async path => listDescendants(path),
    readFile: async (path, start, end) =>
      new Uint8Array(getBytes(path).subarray(start, end)),
    hashFile: async path =>
      createHash('sha256').update(getBytes(path)).digest('hex'),
    writeFile: async (path, bytes, modifiedAtMs) =>
      setBytes(path, bytes, modifiedAtMs),
    copyFile: async (sourcePath, targetPath, modifiedAtMs) =>
      setBytes(targetPath, getBytes(sourcePath), modifiedAtMs),
    async renameFile(sourcePath, targetPath) {
      setBytes(
        targetPath,
        getBytes(sourcePath),
        modificationTimes.get(sourcePath),
      );
      deleteEntry(sourcePath);
    },
    async deleteTree(path) {
      const descendants = files.has(path) ? [] : listDescendants(path);
      [path, ...descendants].forEach(deleteEntry);
    },
  };
}
