import {AppError} from '@domain/errors';

const WINDOW_LENGTH = 64 * 1024;

/** The most that one read transfers, whatever length a file declares. */
export const MAX_READ_LENGTH = 1024 * 1024;

export const createTruncationError = reason =>
  new AppError('imageTruncated', `Image is incomplete: ${reason}`);

/**
 * Random access to a file through one cached window, because each readBytes
 * call crosses the native bridge as base64.
 */
export async function openFileReader(files, path) {
  const fileInfo = await files.getFileInfo(path);
  if (!fileInfo) {
    throw new AppError('pickerFailed', `No file exists at path "${path}"`);
  }
  const {sizeBytes} = fileInfo;
  let windowOffset = 0;
  let windowBytes = new Uint8Array(0);

  function assertWithinFile(endOffset) {
    if (endOffset > sizeBytes) {
      throw createTruncationError(
        `endOffset ${endOffset} exceeds sizeBytes ${sizeBytes}`,
      );
    }
  }

  /** Rejects for a range past the end of the file. Yields at most MAX_READ_LENGTH bytes. */
  async function readRange(offset, length) {
    assertWithinFile(offset + length);
    const byteCount = Math.min(length, MAX_READ_LENGTH);
    const isCached =
      offset >= windowOffset &&
      offset + byteCount <= windowOffset + windowBytes.length;
    if (!isCached) {
      windowBytes = await files.readBytes(path, {
        offset,
        length: Math.max(byteCount, WINDOW_LENGTH),
      });
      windowOffset = offset;
    }
    const startIndex = offset - windowOffset;
    return windowBytes.subarray(startIndex, startIndex + byteCount);
  }

  return {sizeBytes, assertWithinFile, readRange};
}
