import {AppError} from '@domain/errors';
import {AVIF_FORMAT, HEIC_FORMAT} from './formats/heif';
import {JPEG_FORMAT} from './formats/jpeg';
import {PNG_FORMAT} from './formats/png';
import {WEBP_FORMAT} from './formats/webp';

const SIGNATURE_LENGTH = 12;

/**
 * `readHeader(reader)` resolves to the stored `width` and `height` and, where
 * present, `exifBytes`, `xmpBytes` and the container's `rotationDeg`. It rejects
 * for a truncated file, unless the format leaves that to `assertComplete`.
 */
const FORMATS = [
  JPEG_FORMAT,
  PNG_FORMAT,
  WEBP_FORMAT,
  HEIC_FORMAT,
  AVIF_FORMAT,
];

/** Resolves to `{format, header}`. The content decides the format, not the file name. */
export async function identifyImage(reader) {
  const signature = await reader.readRange(
    0,
    Math.min(SIGNATURE_LENGTH, reader.sizeBytes),
  );
  const format = FORMATS.find(entry => entry.matchesSignature(signature));
  if (!format) {
    throw new AppError('notAnImage', 'Signature matches no supported format');
  }
  const header = await format.readHeader(reader);
  if (!header.width || !header.height) {
    throw new AppError(
      'notAnImage',
      `Header has no pixel size: width ${header.width}, height ${header.height}`,
    );
  }
  return {format, header};
}
