import {openFileReader} from './fileReader';
import {identifyImage} from './imageFormat';
import {getMetadataDate} from './metadataDate';
import {getMetadataPosition} from './metadataPosition';
import {parseExifTags, parseXmpTags} from './metadataTags';

const TRANSPOSING_ORIENTATIONS = [5, 6, 7, 8];

/** HEIC repeats its container's rotation in EXIF, and decoders apply only the first. */
function getUprightSize({width, height, rotationDeg}, exif) {
  const isTransposed =
    rotationDeg === undefined
      ? TRANSPOSING_ORIENTATIONS.includes(exif.Orientation?.value)
      : rotationDeg % 180 !== 0;
  return isTransposed
    ? {pixelWidth: height, pixelHeight: width}
    : {pixelWidth: width, pixelHeight: height};
}

/** Returns `{extension, pixelWidth, pixelHeight, date, position}`; the last two can be null. */
export function buildImageMetadata({format, header}) {
  const exif = parseExifTags(header.exifBytes);
  return {
    extension: format.extension,
    ...getUprightSize(header, exif),
    date: getMetadataDate(exif, () => parseXmpTags(header.xmpBytes)),
    position: getMetadataPosition(exif),
  };
}

/** Applies no import limit, and reads a JPEG only up to its first scan. */
export async function readImageMetadata(files, absolutePath) {
  const reader = await openFileReader(files, absolutePath);
  return buildImageMetadata(await identifyImage(reader));
}
