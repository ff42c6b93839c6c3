import {DOMParser, onErrorStopParsing} from '@xmldom/xmldom';
import ExifReader from 'exifreader';
import {concatBytes, hasPrefix} from './bytes';

const EXIF_PREFIX = 'Exif\0\0';
const XMP_PACKET_HEADER = '<?xpacket begin=""?>';

const EXIF_TAG_NAMES = [
  'Orientation',
  'DateTimeOriginal',
  'OffsetTimeOriginal',
  'DateTimeDigitized',
  'OffsetTimeDigitized',
  'DateTime',
  'OffsetTime',
  'GPSStatus',
  'GPSLatitude',
  'GPSLatitudeRef',
  'GPSLongitude',
  'GPSLongitudeRef',
];

/** Damaged metadata counts as none, since the pixels are still usable. */
function loadTags(bytes, options) {
  try {
    return ExifReader.load(bytes, options);
  } catch {
    return {};
  }
}

export function parseExifTags(exifBytes) {
  if (!exifBytes) {
    return {};
  }
  // Some PNG and WebP writers keep the JPEG prefix before the TIFF header.
  const tiffOffset = hasPrefix(exifBytes, EXIF_PREFIX) ? EXIF_PREFIX.length : 0;
  return loadTags(exifBytes.subarray(tiffOffset), {
    includeTags: {exif: EXIF_TAG_NAMES},
  });
}

export function parseXmpTags(xmpBytes) {
  if (!xmpBytes) {
    return {};
  }
  // ExifReader recognizes XMP by the packet header, which an image may omit.
  const packetHeader = new TextEncoder().encode(XMP_PACKET_HEADER);
  return loadTags(concatBytes(packetHeader, xmpBytes), {
    includeTags: {xmp: true},
    domParser: new DOMParser({onError: onErrorStopParsing}),
  });
}

/** An EXIF value is an array of strings, and an XMP value is a string. */
export const getTagText = tag => String([tag?.value].flat()[0] ?? '').trim();
