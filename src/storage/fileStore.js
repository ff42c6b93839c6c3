import {getParentDirectory} from '@domain/fileName';
import {guardService} from './guardService';

/** The fileSystem service with timeouts, and with paths relative to the data directory. */
export function createFileStore(fileSystem) {
  const files = guardService(fileSystem);
  const resolvePath = relativePath => `${files.dataDirectory}/${relativePath}`;

  /** Completes a move that failed, or that an earlier run began. */
  async function resumeMove(sourcePath, targetPath) {
    const target = await files.getFileInfo(targetPath);
    const source = sourcePath && (await files.getFileInfo(sourcePath));
    if (!source?.sizeBytes) {
      return Boolean(target?.sizeBytes);
    }
    // Both exist after an interrupted move across volumes, which copies first.
    if (target?.sizeBytes === source.sizeBytes) {
      await files.deletePath(sourcePath);
      return true;
    }
    if (target) {
      await files.deletePath(targetPath);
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
