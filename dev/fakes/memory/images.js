import {crc32, deflateSync} from 'node:zlib';
import ExifReader from 'exifreader';
import {fitSize} from '../imageResizer';

const encodeUint16 = value => [Math.floor(value / 256), value % 256];
const encodeUint32 = value => [
  ...encodeUint16(Math.floor(value / 65536)),
  ...encodeUint16(value % 65536),
];

const encodeJpegSegment = (marker, body) => [
  0xff,
  marker,
  ...encodeUint16(body.length + 2),
  ...body,
];

/** A valid, uniformly grey JPEG. Each 8x8 block takes two bits. */
export function createJpeg({width, height}) {
  const oneCodeHuffmanTable = [1, ...Array(16).fill(0)];
  const blockCount = Math.ceil(width / 8) * Math.ceil(height / 8);
  const frameSize = [...encodeUint16(height), ...encodeUint16(width)];
  const header = [
    ...[0xff, 0xd8],
    ...encodeJpegSegment(0xe0, [
      ...Buffer.from('JFIF\0\x01\x01\0\0\x01\0\x01\0\0'),
    ]),
    ...encodeJpegSegment(0xdb, [0, ...Array(64).fill(1)]),
    ...encodeJpegSegment(0xc0, [8, ...frameSize, 1, 1, 0x11, 0]),
    ...encodeJpegSegment(0xc4, [0x00, ...oneCodeHuffmanTable]),
    ...encodeJpegSegment(0xc4, [0x10, ...oneCodeHuffmanTable]),
    ...encodeJpegSegment(0xda, [1, 1, 0, 0, 63, 0]),
  ];
  const bytes = new Uint8Array(header.length + Math.ceil(blockCount / 4) + 2);
  bytes.set(header);
  bytes.set([0xff, 0xd9], bytes.length - 2);
  return bytes;
}

function encodePngChunk(type, body) {
  const content = Buffer.concat([Buffer.from(type), Buffer.from(body)]);
  return [
    ...encodeUint32(body.length),
    ...content,
    ...encodeUint32(crc32(content)),
  ];
}

/** A valid, black PNG with one bit a pixel. */
export function createPng({width, height}) {
  const rows = Buffer.alloc(height * (1 + Math.ceil(width / 8)));
  const size = [...encodeUint32(width), ...encodeUint32(height)];
  return Uint8Array.from([
    ...Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    ...encodePngChunk('IHDR', [...size, 1, 0, 0, 0, 0]),
    ...encodePngChunk('IDAT', deflateSync(rows)),
    ...encodePngChunk('IEND', []),
  ]);
}

/** Reads the header of a JPEG or PNG. Throws for any other content. */
export function readUprightSize(bytes) {
  const tags = ExifReader.load(Buffer.from(bytes), {
    expanded: true,
    excludeTags: {xmp: true},
  });
  const header = tags.pngFile ?? tags.file;
  const width = header?.['Image Width']?.value;
  const height = header?.['Image Height']?.value;
  if (!width || !height) {
    throw new Error('Image cannot be decoded: its header has no size');
  }
  const isTransposed = tags.exif?.Orientation?.value >= 5;
  return isTransposed ? {width: height, height: width} : {width, height};
}

/** Node has no image decoder, so the result is a blank image of the right size. */
export async function transcodeImage(bytes, {maxLongEdge, format}) {
  const size = fitSize(readUprightSize(bytes), maxLongEdge);
  return {
    ...size,
    bytes: format === 'png' ? createPng(size) : createJpeg(size),
  };
}
