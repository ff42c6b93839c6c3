// Small image files for Jest and Playwright, so this module uses no import alias.
import {crc32} from 'node:zlib';
import {createJpeg, createPng} from '../../dev/fakes/memory/images';

/** Joins Latin-1 strings, byte arrays and Buffers. */
export const joinBytes = (...parts) =>
  Buffer.concat(parts.map(part => Buffer.from(part, 'latin1')));

function encodeUint(value, byteCount = 4) {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

const encodeUint16 = value => encodeUint(value, 2);
const encodeUintLE = (value, byteCount) =>
  encodeUint(value, byteCount).reverse();

const IMAGE_TAG_IDS = {
  Orientation: 0x112,
  DateTime: 0x132,
  ExifOffset: 0x8769,
  GpsOffset: 0x8825,
};
const EXIF_TAG_IDS = {
  DateTimeOriginal: 0x9003,
  DateTimeDigitized: 0x9004,
  OffsetTime: 0x9010,
  OffsetTimeOriginal: 0x9011,
  OffsetTimeDigitized: 0x9012,
};
const GPS_TAG_IDS = {
  GPSLatitudeRef: 1,
  GPSLatitude: 2,
  GPSLongitudeRef: 3,
  GPSLongitude: 4,
  GPSStatus: 9,
};

/** 41.853000, -87.625000. Each coordinate is three numerator and denominator pairs. */
export const GPS_TAGS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: [41, 1, 51, 1, 1080, 100],
  GPSLongitudeRef: 'W',
  GPSLongitude: [87, 1, 37, 1, 30, 1],
};

function encodeTagValue(name, value) {
  if (typeof value === 'string') {
    return {type: 2, count: value.length + 1, bytes: joinBytes(value, [0])};
  }
  if (Array.isArray(value)) {
    const bytes = joinBytes(...value.map(number => encodeUint(number)));
    return {type: 5, count: value.length / 2, bytes};
  }
  return name === 'Orientation'
    ? {type: 3, count: 1, bytes: encodeUint16(value)}
    : {type: 4, count: 1, bytes: encodeUint(value)};
}

const IFD_LENGTH = 256;

function encodeIfd(tagIds, tags, ifdOffset) {
  const names = Object.keys(tagIds).filter(name => tags[name] !== undefined);
  const ifd = Buffer.alloc(IFD_LENGTH);
  let dataOffset = 6 + names.length * 12;
  ifd.writeUInt16BE(names.length);
  names.forEach((name, index) => {
    const {type, count, bytes} = encodeTagValue(name, tags[name]);
    const field = bytes.length > 4 ? encodeUint(ifdOffset + dataOffset) : bytes;
    const head = [tagIds[name], type].map(encodeUint16);
    joinBytes(...head, encodeUint(count), field).copy(ifd, 2 + index * 12);
    dataOffset += bytes.copy(ifd, dataOffset);
  });
  return ifd;
}

/** A big-endian TIFF block that holds `tags`, named as in the tables above. */
export function buildExif(tags) {
  const offsets = {ExifOffset: 8 + IFD_LENGTH, GpsOffset: 8 + 2 * IFD_LENGTH};
  return joinBytes(
    'MM\0*\0\0\0\x08',
    encodeIfd(IMAGE_TAG_IDS, {...tags, ...offsets}, 8),
    encodeIfd(EXIF_TAG_IDS, tags, offsets.ExifOffset),
    encodeIfd(GPS_TAG_IDS, tags, offsets.GpsOffset),
  );
}

/** XMP without the optional packet wrapper, from `{'xmp:CreateDate': text}`. */
export const buildXmp = properties => `<x:xmpmeta xmlns:x="adobe:ns:meta/">
  <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/"
    xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/"
    xmlns:xmp="http://ns.adobe.com/xap/1.0/"
    ${Object.entries(properties)
      .map(([name, value]) => `${name}="${value}"`)
      .join(' ')}/></rdf:RDF></x:xmpmeta>`;

export const buildJpegSegment = (marker, ...parts) =>
  joinBytes(
    [0xff, marker],
    encodeUint16(joinBytes(...parts).length + 2),
    ...parts,
  );

const XMP_NAMESPACE = 'http://ns.adobe.com/xap/1.0/\0';

/** Inserts `exif` tags, `xmp` properties and raw `segments` after the start marker. */
export const addJpegMetadata = (jpegBytes, {exif, xmp, segments = []}) =>
  joinBytes(
    jpegBytes.subarray(0, 2),
    exif ? buildJpegSegment(0xe1, 'Exif\0\0', buildExif(exif)) : [],
    xmp ? buildJpegSegment(0xe1, XMP_NAMESPACE, buildXmp(xmp)) : [],
    ...segments,
    jpegBytes.subarray(2),
  );

/** A decodable grey JPEG. */
export const buildJpeg = ({width = 64, height = 48, ...metadata} = {}) =>
  addJpegMetadata(createJpeg({width, height}), metadata);

/** A decodable grey 64x48 JPEG in two scans, each with one bit a block. */
export function buildProgressiveJpeg() {
  const baseline = buildJpeg();
  const header = baseline.subarray(0, baseline.indexOf('\xff\xda', 'latin1'));
  header[header.indexOf('\xff\xc0', 'latin1') + 1] = 0xc2;
  const buildScan = (start, end) =>
    joinBytes(
      buildJpegSegment(0xda, [1, 1, 0, start, end, 0]),
      Buffer.alloc(6),
    );
  return joinBytes(header, buildScan(0, 0), buildScan(1, 63), '\xff\xd9');
}

export function buildPngChunk(type, ...parts) {
  const content = joinBytes(type, ...parts);
  const checksum = encodeUint(crc32(content));
  return joinBytes(encodeUint(content.length - 4), content, checksum);
}

const PNG_XMP_PREFIX = 'XML:com.adobe.xmp\0\0\0\0\0';

/** A decodable black PNG. Raw `chunks` and the metadata follow the pixels. */
export function buildPng({width = 64, height = 48, exif, xmp, chunks} = {}) {
  const png = createPng({width, height});
  return joinBytes(
    png.subarray(0, -12),
    chunks ?? [],
    exif ? buildPngChunk('eXIf', buildExif(exif)) : [],
    xmp ? buildPngChunk('iTXt', PNG_XMP_PREFIX, buildXmp(xmp)) : [],
    png.subarray(-12),
  );
}

function buildRiffChunk(type, ...parts) {
  const body = joinBytes(...parts);
  const padding = Buffer.alloc(body.length % 2);
  return joinBytes(type, encodeUintLE(body.length), body, padding);
}

/** A WebP container around `dataLength` bytes that are not decodable. */
export function buildWebp(options = {}) {
  const {
    width = 64,
    height = 48,
    exif,
    xmp,
    isLossless,
    dataLength = 33,
  } = options;
  const data = Buffer.alloc(dataLength);
  const canvasSize = encodeUintLE(width - 1 + (height - 1) * 2 ** 24, 6);
  const losslessSize = encodeUintLE(width - 1 + (height - 1) * 2 ** 14);
  const lossySize = encodeUintLE(width + height * 2 ** 16);
  return buildRiffChunk(
    'RIFF',
    'WEBP',
    exif || xmp ? buildRiffChunk('VP8X', [12, 0, 0, 0], canvasSize) : [],
    isLossless
      ? buildRiffChunk('VP8L', '/', losslessSize, data)
      : buildRiffChunk('VP8 ', '\x10\0\0\x9d\x01\x2a', lossySize, data),
    exif ? buildRiffChunk('EXIF', buildExif(exif)) : [],
    xmp ? buildRiffChunk('XMP ', buildXmp(xmp)) : [],
  );
}

export function buildBox(type, ...parts) {
  const content = joinBytes(type, ...parts);
  return joinBytes(encodeUint(content.length + 4), content);
}

const buildFullBox = (type, ...parts) => buildBox(type, [0, 0, 0, 0], ...parts);

/** The first of `items` is the primary image, which has both properties. */
function buildMetaBox({width, height, rotationDeg}, items, dataOffset) {
  let itemOffset = dataOffset;
  const locations = items.map(({bytes}, index) => {
    const extent = [encodeUint(itemOffset), encodeUint(bytes.length)];
    itemOffset += bytes.length;
    return joinBytes([0, index + 1, 0, 0, 0, 1], ...extent);
  });
  const entries = items.map(({type}, index) =>
    buildBox('infe', [2, 0, 0, 0, 0, index + 1, 0, 0], type, [0]),
  );
  const properties = buildBox(
    'ipco',
    buildFullBox('ispe', encodeUint(width), encodeUint(height)),
    buildBox('irot', [rotationDeg / 90]),
  );
  const associations = buildFullBox('ipma', [0, 0, 0, 1, 0, 1, 2, 1, 0x82]);
  return buildFullBox(
    'meta',
    buildFullBox('pitm', [0, 1]),
    buildFullBox('iinf', [0, items.length], ...entries),
    buildFullBox('iloc', [0x44, 0, 0, items.length], ...locations),
    buildBox('iprp', properties, associations),
  );
}

/** A HEIF container around `dataLength` bytes that are not decodable. */
export function buildHeic(options = {}) {
  const {brand = 'heic', exif, xmp, isMetaLast, dataLength = 33} = options;
  const image = {width: 64, height: 48, rotationDeg: 0, ...options};
  const items = [
    {type: 'hvc1', bytes: Buffer.alloc(dataLength)},
    exif && {
      type: 'Exif',
      bytes: joinBytes('\0\0\0\x06Exif\0\0', buildExif(exif)),
    },
    xmp && {type: 'mime\0application/rdf+xml', bytes: buildXmp(xmp)},
  ].filter(Boolean);
  const ftyp = buildBox('ftyp', brand, '\0\0\0\0mif1', brand);
  const mdat = buildBox('mdat', ...items.map(item => item.bytes));
  const metaLength = isMetaLast ? 0 : buildMetaBox(image, items, 0).length;
  const meta = buildMetaBox(image, items, ftyp.length + metaLength + 8);
  return isMetaLast ? joinBytes(ftyp, mdat, meta) : joinBytes(ftyp, meta, mdat);
}
