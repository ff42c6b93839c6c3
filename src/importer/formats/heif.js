import ExifReader from 'exifreader';
import {concatBytes, getAscii, toDataView} from '../bytes';
import {createTruncationError} from '../fileReader';

const BOX_HEADER_LENGTH = 8;
const REQUIRED_BOX_TYPES = ['ftyp', 'meta', 'mdat'];
// Values of a box's length field that stand for something else.
const LENGTH_TO_END_OF_FILE = 0;
const LENGTH_IN_64_BITS = 1;

async function readBox(reader, offset) {
  const bytes = await reader.readRange(offset, BOX_HEADER_LENGTH);
  let length = toDataView(bytes).getUint32(0);
  if (length === LENGTH_TO_END_OF_FILE) {
    length = reader.sizeBytes - offset;
  } else if (length === LENGTH_IN_64_BITS) {
    const view = toDataView(
      await reader.readRange(offset + BOX_HEADER_LENGTH, 8),
    );
    length = view.getUint32(0) * 2 ** 32 + view.getUint32(4);
  }
  return {type: getAscii(bytes, 4, 4), offset, length};
}

/** Only the required boxes must fit in the file: a vendor's trailer need not be a box. */
async function readRequiredBoxes(reader) {
  const boxes = {};
  let offset = 0;
  while (offset + BOX_HEADER_LENGTH <= reader.sizeBytes) {
    const box = await readBox(reader, offset);
    offset += Math.max(box.length, BOX_HEADER_LENGTH);
    if (REQUIRED_BOX_TYPES.includes(box.type)) {
      reader.assertWithinFile(offset);
      boxes[box.type] ??= box;
    }
  }
  const missingType = REQUIRED_BOX_TYPES.find(type => !boxes[type]);
  if (missingType) {
    throw createTruncationError(`box "${missingType}" is missing`);
  }
  return boxes;
}

async function readItem(reader, metadataRange, type) {
  const block = metadataRange?.blocks.find(entry => entry.type === type);
  return block && reader.readRange(block.start, block.end - block.start);
}

/** An Exif item starts with the offset of its TIFF header. */
const getExifBytes = item =>
  item?.length > 4 ? item.subarray(4 + toDataView(item).getUint32(0)) : null;

/** The meta box locates the Exif and XMP items, which can lie anywhere in the file. */
async function readHeader(reader) {
  const {ftyp, meta} = await readRequiredBoxes(reader);
  const {file, metadataRange} = ExifReader.load(
    concatBytes(
      await reader.readRange(ftyp.offset, ftyp.length),
      await reader.readRange(meta.offset, meta.length),
    ),
    {expanded: true, includeOffsets: true, includeTags: {file: true}},
  );
  return {
    width: file['Image Width']?.value,
    height: file['Image Height']?.value,
    rotationDeg: file.Rotation?.value ?? 0,
    exifBytes: getExifBytes(await readItem(reader, metadataRange, 'exif')),
    xmpBytes: await readItem(reader, metadataRange, 'xmp'),
  };
}

const createFormat = (extension, brands) => ({
  extension,
  matchesSignature: bytes =>
    getAscii(bytes, 4, 4) === 'ftyp' && brands.includes(getAscii(bytes, 8, 4)),
  readHeader,
});

export const HEIC_FORMAT = createFormat('heic', ['heic', 'heix', 'mif1']);
export const AVIF_FORMAT = createFormat('avif', ['avif']);
