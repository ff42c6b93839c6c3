import {getParentDirectory} from '@domain/fileName';
import {guardCall, guardService} from './guardService';

/** The fileSystem service with timeouts, and with paths relative to the data directory. */
export function createFileStore(fileSystem) {
  const files = guardService(fileSystem);
  const resolvePath = relativePath => `${files.dataDirectory}/${relativePath}`;
  const pendingDeletes = new Map();

  async function deletePartialCopy(path) {
    const request = fileSystem
      .deletePath(path)
      .finally(() => pendingDeletes.delete(path));
    pendingDeletes.set(path, request);
    await guardCall('deletePath', request);
  }

  /** Completes a move that failed, or that an earlier run began. */
  async function resumeMove(sourcePath, targetPath) {
    // Source first, so that a move landing between the two reads cannot hide both.
    const source = sourcePath && (await files.getFileInfo(sourcePath));
    const target = await files.getFileInfo(targetPath);
    if (!source?.sizeBytes) {
      return Boolean(target?.sizeBytes);
    }
    // Both exist after an interrupted move across volumes, which copies first.
    if (target?.sizeBytes === source.sizeBytes) {
      await files.deletePath(sourcePath);
      return true;
    }
    if (target) {
      await deletePartialCopy(targetPath);
    }
    await files.makeDirectory(getParentDirectory(targetPath));
    await files.moveFile(sourcePath, targetPath);
    return true;
  }

  /**
   * Moves `sourcePath` (null when unknown) to `relativePath`, and is safe to
   * repeat. Resolves to false when neither file exists.
   */
  async function storeFile(sourcePath, relativePath) {
    const targetPath = resolvePath(relativePath);
    if (pendingDeletes.has(targetPath)) {
      // A timed-out delete can still land, and would then take the complete file.
      await guardCall('deletePath', pendingDeletes.get(targetPath));
    }
    const isMoved =
      sourcePath !== null &&
      (await files.moveFile(sourcePath, targetPath).then(
        () => true,
        () => false,
      ));
    return isMoved || resumeMove(sourcePath, targetPath);
  }

  return {...files, resolvePath, storeFile};
}
