import {hasPrefix, toDataView} from '../bytes';
import {createTruncationError, MAX_READ_LENGTH} from '../fileReader';

const MARKER_PREFIX = 0xff;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const APP1 = 0xe1;
// Baseline, extended and progressive: the frame types that phones decode.
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const SEARCH_LENGTH = 4096;

const APP1_PREFIXES = {
  exifBytes: 'Exif\0\0',
  xmpBytes: 'http://ns.adobe.com/xap/1.0/\0',
};

const isMarkerStart = (byte, index, bytes) =>
  byte === MARKER_PREFIX &&
  bytes[index + 1] > 0 &&
  bytes[index + 1] < MARKER_PREFIX;

/** Skips fill and stray bytes between segments, as decoders do. */
async function findMarkerOffset(reader, startOffset) {
  let offset = startOffset;
  while (offset + 1 < reader.sizeBytes) {
    const length = Math.min(SEARCH_LENGTH, reader.sizeBytes - offset);
    const bytes = await reader.readRange(offset, length);
    const index = bytes.findIndex(isMarkerStart);
    if (index >= 0) {
      return offset + index;
    }
    offset += length - 1;
  }
  throw createTruncationError(`no JPEG marker follows offset ${startOffset}`);
}

async function readSegment(reader, startOffset) {
  const offset = await findMarkerOffset(reader, startOffset);
  const view = toDataView(await reader.readRange(offset, 4));
  return {
    marker: view.getUint8(1),
    bodyOffset: offset + 4,
    bodyLength: Math.max(view.getUint16(2) - 2, 0),
  };
}

async function readSegmentFields(reader, {marker, bodyOffset, bodyLength}) {
  if (FRAME_MARKERS.includes(marker)) {
    const view = toDataView(await reader.readRange(bodyOffset, 5));
    return {height: view.getUint16(1), width: view.getUint16(3)};
  }
  if (marker !== APP1) {
    return {};
  }
  const body = await reader.readRange(bodyOffset, bodyLength);
  return Object.fromEntries(
    Object.entries(APP1_PREFIXES)
      .filter(([, prefix]) => hasPrefix(body, prefix))
      .map(([name, prefix]) => [name, body.subarray(prefix.length)]),
  );
}

/** Reads up to the first scan. The first segment of each kind applies. */
async function readHeader(reader) {
  let header = {};
  let segment = await readSegment(reader, 2);
  while (segment.marker !== START_OF_SCAN) {
    header = {...(await readSegmentFields(reader, segment)), ...header};
    segment = await readSegment(
      reader,
      segment.bodyOffset + segment.bodyLength,
    );
  }
  return {...header, scanOffset: segment.bodyOffset};
}

function hasEndMarker(bytes) {
  let index = bytes.indexOf(END_OF_IMAGE, 1);
  while (index > 0 && bytes[index - 1] !== MARKER_PREFIX) {
    index = bytes.indexOf(END_OF_IMAGE, index + 1);
  }
  return index > 0;
}

/** A Samsung panorama has no end marker: this trailer directly follows its scan. */
async function hasSamsungTrailer(reader) {
  return hasPrefix(await reader.readRange(reader.sizeBytes - 4, 4), 'SEFT');
}

/**
 * Scan data escapes every 0xFF, and thumbnails precede `scanOffset`. So the
 * bytes of an end marker after it are the image's own or lie in a trailer, and
 * either proves the image whole. A backward search finds them in a few reads.
 */
async function assertComplete(reader, {scanOffset}) {
  if (await hasSamsungTrailer(reader)) {
    return;
  }
  let endOffset = reader.sizeBytes;
  let length = SEARCH_LENGTH;
  while (endOffset > scanOffset + 1) {
    const offset = Math.max(endOffset - length, scanOffset);
    if (hasEndMarker(await reader.readRange(offset, endOffset - offset))) {
      return;
    }
    // The overlap of one byte finds a marker that spans two ranges.
    endOffset = offset + 1;
    length = Math.min(length * 16, MAX_READ_LENGTH);
  }
  throw createTruncationError(`no end marker follows scanOffset ${scanOffset}`);
}

export const JPEG_FORMAT = {
  extension: 'jpg',
  matchesSignature: bytes => hasPrefix(bytes, '\xff\xd8\xff'),
  readHeader,
  assertComplete,
};
