import {getAscii, hasPrefix, toDataView} from '../bytes';
import {createTruncationError} from '../fileReader';

const FILE_HEADER_LENGTH = 12;
const CHUNK_HEADER_LENGTH = 8;

/** Reads a little-endian bit field that starts `bitOffset` bits into `view`. */
function getBits(view, bitOffset, bitCount) {
  const byteOffset = Math.min(Math.floor(bitOffset / 8), view.byteLength - 4);
  const shift = bitOffset - byteOffset * 8;
  const word = view.getUint32(byteOffset, true);
  return Math.floor(word / 2 ** shift) % 2 ** bitCount;
}

// ExifReader reports a size for VP8X only, which a plain WebP does not have.
const SIZE_FIELDS = {
  VP8X: {widthBit: 32, heightBit: 56, bitCount: 24, bias: 1},
  VP8L: {widthBit: 8, heightBit: 22, bitCount: 14, bias: 1},
  'VP8 ': {widthBit: 48, heightBit: 64, bitCount: 14, bias: 0},
};

const METADATA_FIELDS = {EXIF: 'exifBytes', 'XMP ': 'xmpBytes'};

async function readSize(reader, offset, {widthBit, heightBit, bitCount, bias}) {
  const length = Math.ceil((heightBit + bitCount) / 8);
  const view = toDataView(await reader.readRange(offset, length));
  return {
    width: getBits(view, widthBit, bitCount) + bias,
    height: getBits(view, heightBit, bitCount) + bias,
  };
}

async function readChunk(reader, offset) {
  const bytes = await reader.readRange(offset, CHUNK_HEADER_LENGTH);
  const type = getAscii(bytes, 0, 4);
  if (!/^[ -~]{4}$/.test(type)) {
    throw createTruncationError(`no WebP chunk starts at offset ${offset}`);
  }
  return {
    type,
    bodyOffset: offset + CHUNK_HEADER_LENGTH,
    bodyLength: toDataView(bytes).getUint32(4, true),
  };
}

async function readChunkFields(reader, {type, bodyOffset, bodyLength}) {
  if (type in SIZE_FIELDS) {
    return readSize(reader, bodyOffset, SIZE_FIELDS[type]);
  }
  return type in METADATA_FIELDS
    ? {[METADATA_FIELDS[type]]: await reader.readRange(bodyOffset, bodyLength)}
    : {};
}

/** The first size applies: VP8X states the canvas, and precedes the frames. */
async function readHeader(reader) {
  const riffChunk = await readChunk(reader, 0);
  const endOffset = riffChunk.bodyOffset + riffChunk.bodyLength;
  reader.assertWithinFile(endOffset);
  let header = {};
  let offset = FILE_HEADER_LENGTH;
  while (offset + CHUNK_HEADER_LENGTH <= endOffset) {
    const chunk = await readChunk(reader, offset);
    header = {...(await readChunkFields(reader, chunk)), ...header};
    // Chunks are padded to an even length.
    offset = chunk.bodyOffset + chunk.bodyLength + (chunk.bodyLength % 2);
  }
  return header;
}

export const WEBP_FORMAT = {
  extension: 'webp',
  matchesSignature: bytes =>
    hasPrefix(bytes, 'RIFF') && getAscii(bytes, 8, 4) === 'WEBP',
  readHeader,
};
