import * as RNFS from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';
import {ignoreError} from '@domain/errors';
import {toFileUrl} from './fileUrl';

/** unlink rejects for a missing path, and resolves on Android when it fails. */
async function deletePath(path) {
  const unlinkError = await RNFS.unlink(path).catch(error => error);
  if (await RNFS.exists(path)) {
    throw new Error(`Could not delete path "${path}".`, {cause: unlinkError});
  }
}

async function getFileInfo(path) {
  if (!(await RNFS.exists(path))) {
    return null;
  }
  const {size, mtime} = await RNFS.stat(path);
  return {sizeBytes: size, modifiedAtMs: mtime.getTime()};
}

async function listDirectory(path) {
  return (await RNFS.exists(path)) ? RNFS.readdir(path) : [];
}

async function readBytes(path, {offset = 0, length = Infinity} = {}) {
  const {size} = await RNFS.stat(path);
  const byteCount = Math.min(length, size - offset);
  // Android fails at the end of the file, and iOS reads all of it for length 0.
  if (byteCount <= 0) {
    return new Uint8Array(0);
  }
  return toByteArray(await RNFS.read(path, byteCount, offset, 'base64'));
}

async function writeBytes(path, bytes) {
  await RNFS.writeFile(path, fromByteArray(bytes), 'base64');
}

async function overwriteBytes(path, bytes, offset) {
  // write would create a missing file and extend a short one.
  const {size} = await RNFS.stat(path);
  if (offset < 0 || offset + bytes.length > size) {
    throw new RangeError(
      `${bytes.length} bytes at offset ${offset} are outside a file of ${size} bytes.`,
    );
  }
  await RNFS.write(path, fromByteArray(bytes), offset, 'base64');
}

async function getFreeBytes() {
  return (await RNFS.getFSInfo()).freeSpace;
}

async function getFileUri(path) {
  return (await RNFS.exists(path)) ? toFileUrl(path) : null;
}

async function transferToNewPath(nativeTransfer, sourcePath, targetPath) {
  // Android would overwrite the target.
  if (await RNFS.exists(targetPath)) {
    throw new Error(`targetPath "${targetPath}" already exists.`);
  }
  try {
    await nativeTransfer(sourcePath, targetPath);
  } catch (error) {
    // Android moves by copying when it cannot rename. A failed copy keeps the
    // source and leaves a truncated target, which would block a retry.
    await deletePath(targetPath).catch(ignoreError);
    throw error;
  }
}

export function createFileSystem() {
  // A move deletes its source once it has copied it, so replacing or deleting
  // its target in the meantime, as after a caller's timeout, would lose the file.
  const pendingTargetPaths = new Set();

  function assertNoPendingTransfer(path) {
    if (pendingTargetPaths.has(path)) {
      throw new Error(`A transfer to path "${path}" is in progress.`);
    }
  }

  async function transferFile(nativeTransfer, sourcePath, targetPath) {
    assertNoPendingTransfer(targetPath);
    pendingTargetPaths.add(targetPath);
    try {
      await transferToNewPath(nativeTransfer, sourcePath, targetPath);
    } finally {
      pendingTargetPaths.delete(targetPath);
    }
  }

  return {
    dataDirectory: RNFS.DocumentDirectoryPath,
    cacheDirectory: RNFS.CachesDirectoryPath,
    makeDirectory: path => RNFS.mkdir(path),
    moveFile: (sourcePath, targetPath) =>
      transferFile(RNFS.moveFile, sourcePath, targetPath),
    copyFile: (sourcePath, targetPath) =>
      transferFile(RNFS.copyFile, sourcePath, targetPath),
    async deletePath(path) {
      assertNoPendingTransfer(path);
      await deletePath(path);
    },
    getFileInfo,
    listDirectory,
    readBytes,
    writeBytes,
    overwriteBytes,
    hashFile: path => RNFS.hash(path, 'sha256'),
    getFreeBytes,
    getFileUri,
  };
}
