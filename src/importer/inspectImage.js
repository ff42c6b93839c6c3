import {MAX_IMPORT_BYTES, MAX_IMPORT_PIXELS} from '@constants/limits';
import {AppError} from '@domain/errors';
import {openFileReader} from './fileReader';
import {identifyImage} from './imageFormat';
import {buildImageMetadata} from './imageMetadata';

/**
 * Resolves to the metadata of a picked file. Rejects with the AppError code
 * pickerFailed, fileTooLarge, notAnImage, imageTooLarge or imageTruncated.
 */
export async function inspectImage(files, absolutePath) {
  const reader = await openFileReader(files, absolutePath);
  if (reader.sizeBytes > MAX_IMPORT_BYTES) {
    throw new AppError(
      'fileTooLarge',
      `sizeBytes ${reader.sizeBytes} exceeds ${MAX_IMPORT_BYTES}`,
    );
  }
  const {format, header} = await identifyImage(reader);
  const pixelCount = header.width * header.height;
  if (pixelCount > MAX_IMPORT_PIXELS) {
    throw new AppError(
      'imageTooLarge',
      `pixelCount ${pixelCount} exceeds ${MAX_IMPORT_PIXELS}`,
    );
  }
  await format.assertComplete?.(reader, header);
  return buildImageMetadata({format, header});
}
