import {getAscii, hasPrefix, toDataView} from '../bytes';
import {createTruncationError} from '../fileReader';

const SIGNATURE = '\x89PNG\r\n\x1a\n';
// The keyword, then the flag for uncompressed text.
const XMP_PREFIX = 'XML:com.adobe.xmp\0\0';
const XML_TAG_START = '<'.charCodeAt(0);
const CHUNK_HEADER_LENGTH = 8;
const CHECKSUM_LENGTH = 4;

async function readChunk(reader, offset) {
  const bytes = await reader.readRange(offset, CHUNK_HEADER_LENGTH);
  const bodyLength = toDataView(bytes).getUint32(0);
  return {
    type: getAscii(bytes, 4, 4),
    offset,
    length: CHUNK_HEADER_LENGTH + bodyLength + CHECKSUM_LENGTH,
    bodyOffset: offset + CHUNK_HEADER_LENGTH,
    bodyLength,
  };
}

async function readChunkFields(reader, {type, bodyOffset, bodyLength}) {
  if (type === 'IHDR') {
    const view = toDataView(await reader.readRange(bodyOffset, 8));
    return {width: view.getUint32(0), height: view.getUint32(4)};
  }
  if (type === 'eXIf') {
    return {exifBytes: await reader.readRange(bodyOffset, bodyLength)};
  }
  if (type === 'iTXt') {
    const body = await reader.readRange(bodyOffset, bodyLength);
    if (hasPrefix(body, XMP_PREFIX)) {
      return {xmpBytes: body.subarray(body.indexOf(XML_TAG_START))};
    }
  }
  return {};
}

/** An interrupted download can have its full size and end in zeros. */
function assertValidType({type, offset}) {
  if (!/^[a-z]{4}$/i.test(type)) {
    throw createTruncationError(`no PNG chunk starts at offset ${offset}`);
  }
}

const areEqualDataChunks = (a, b) =>
  a.type === 'IDAT' && b.type === 'IDAT' && a.length === b.length;

/**
 * Encoders write the pixels as one run of small IDAT chunks of equal length,
 * and visiting each would read the whole file. Jumps half of the remaining
 * distance for as long as that lands on another chunk of the run.
 */
async function skipDataChunks(reader, chunk) {
  const remainingLength = reader.sizeBytes - chunk.offset;
  const chunkCount = Math.floor(remainingLength / chunk.length / 2);
  if (chunkCount === 0) {
    return chunk;
  }
  const targetOffset = chunk.offset + chunkCount * chunk.length;
  const targetChunk = await readChunk(reader, targetOffset);
  return areEqualDataChunks(chunk, targetChunk)
    ? skipDataChunks(reader, targetChunk)
    : chunk;
}

/** Reads up to the end chunk, because metadata can follow the pixels. */
async function readHeader(reader) {
  let header = {};
  let chunk = await readChunk(reader, SIGNATURE.length);
  while (chunk.type !== 'IEND') {
    header = {...(await readChunkFields(reader, chunk)), ...header};
    const nextChunk = await readChunk(reader, chunk.offset + chunk.length);
    assertValidType(nextChunk);
    chunk = areEqualDataChunks(chunk, nextChunk)
      ? await skipDataChunks(reader, nextChunk)
      : nextChunk;
  }
  reader.assertWithinFile(chunk.offset + chunk.length);
  return header;
}

export const PNG_FORMAT = {
  extension: 'png',
  matchesSignature: bytes => hasPrefix(bytes, SIGNATURE),
  readHeader,
};
