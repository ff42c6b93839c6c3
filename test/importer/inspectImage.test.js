import fc from 'fast-check';
import {MAX_IMPORT_BYTES, MEGABYTE} from '@constants/limits';
import {inspectImage} from '@importer/inspectImage';
import {
  buildBox,
  buildHeic,
  buildJpeg,
  buildJpegSegment,
  buildPng,
  buildPngChunk,
  buildProgressiveJpeg,
  buildWebp,
  GPS_TAGS,
  joinBytes,
} from '../support/imageBuilders';
import {createImportContext} from './createImportContext';

const SIGNATURE_LENGTH = 12;
const METADATA = {
  exif: GPS_TAGS,
  xmp: {'xmp:CreateDate': '2020-02-29T08:15:30'},
};
const THUMBNAIL = buildJpeg({width: 8, height: 16});
const SAMSUNG_TRAILER = 'Image_UTC_Data1486666298000SEFHSEFT';
const VIDEO = joinBytes(
  buildBox('ftyp', 'mp42'),
  buildBox('mdat', Buffer.alloc(300000, 0xd9)),
);

const IMAGES = Object.entries({
  JPEG: buildJpeg(METADATA),
  'JPEG with a thumbnail': buildJpeg({
    segments: [buildJpegSegment(0xe0, 'JFXX\0\x10', THUMBNAIL)],
  }),
  'progressive JPEG': buildProgressiveJpeg(),
  PNG: buildPng(METADATA),
  'plain WebP': buildWebp(),
  'extended WebP': buildWebp(METADATA),
  HEIC: buildHeic(METADATA),
  'HEIC that ends in its meta box': buildHeic({...METADATA, isMetaLast: true}),
  AVIF: buildHeic({brand: 'avif'}),
});

let context;

beforeEach(async () => {
  context = await createImportContext();
});

/** Resolves to the pixel size as "64x48", or to the error's code. */
const getOutcome = bytes =>
  context.inspectBytes(bytes).then(
    ({pixelWidth, pixelHeight}) => `${pixelWidth}x${pixelHeight}`,
    error => error.code ?? error.stack,
  );

describe.each(IMAGES)('%s', (_, bytes) => {
  test('is accepted whole, and with padding or a trailer', async () => {
    for (const trailer of [
      [],
      Buffer.alloc(5000),
      VIDEO,
      THUMBNAIL,
      SAMSUNG_TRAILER,
    ]) {
      expect(await getOutcome(joinBytes(bytes, trailer))).toBe('64x48');
    }
  });

  test('is refused as truncated at every shorter length', async () => {
    for (let length = SIGNATURE_LENGTH; length < bytes.length; length++) {
      expect([length, await getOutcome(bytes.subarray(0, length))]).toEqual([
        length,
        'imageTruncated',
      ]);
    }
  });

  test('with any bytes overwritten is accepted or refused with a cause', () => {
    const edits = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), {
      minLength: 1,
    });
    return fc.assert(
      fc.asyncProperty(edits, async entries => {
        const damagedBytes = Object.assign(
          Buffer.from(bytes),
          Object.fromEntries(entries),
        );
        expect(await getOutcome(damagedBytes)).toMatch(
          /^(\d+x\d+|notAnImage|imageTruncated|imageTooLarge)$/,
        );
      }),
    );
  });
});

describe('JPEG', () => {
  test('may lack its end marker before a Samsung trailer', async () => {
    const bytes = joinBytes(buildJpeg().subarray(0, -2), SAMSUNG_TRAILER);
    expect(await getOutcome(bytes)).toBe('64x48');
  });

  test('may have fill and stray bytes between its segments', async () => {
    const bytes = buildJpeg({exif: GPS_TAGS, segments: ['\0\0stray\xff\xff']});
    expect(await getOutcome(bytes)).toBe('64x48');
  });

  test('may have megabytes of segments before its frame', async () => {
    const segment = buildJpegSegment(
      0xe1,
      'http://ns.adobe.com/xmp/extension/\0',
      Buffer.alloc(65000),
    );
    expect(
      await getOutcome(buildJpeg({segments: Array(40).fill(segment)})),
    ).toBe('64x48');
  });

  test('may have its end marker across the boundary of two reads', async () => {
    expect(await getOutcome(joinBytes(buildJpeg(), Buffer.alloc(4095)))).toBe(
      '64x48',
    );
  });
});

test.each([
  ['JPEG', buildJpeg()],
  ['PNG', buildPng()],
])('a %s download that ends in zeros is truncated', async (_, bytes) => {
  expect(
    await getOutcome(joinBytes(bytes.subarray(0, -12), Buffer.alloc(12))),
  ).toBe('imageTruncated');
});

test.each([
  ['text', joinBytes('Site notes')],
  ['one byte', joinBytes([0xff])],
  ['a PDF', joinBytes('%PDF-1.7\n', buildJpeg())],
  ['a video', VIDEO],
  ['a WAV file', joinBytes('RIFF\x04\0\0\0WAVE')],
  ['a JPEG of no width', buildJpeg({width: 0})],
])('%s is not an image', async (_, bytes) => {
  expect(await getOutcome(bytes)).toBe('notAnImage');
});

test('a missing file is a picker failure', async () => {
  const {files} = context.storage;
  await expect(
    inspectImage(files, `${files.cacheDirectory}/missing.jpg`),
  ).rejects.toMatchObject({code: 'pickerFailed'});
});

test('the pixel limit is 250 megapixels', async () => {
  expect(await getOutcome(buildJpeg({width: 25000, height: 10000}))).toBe(
    '25000x10000',
  );
  expect(await getOutcome(buildJpeg({width: 25000, height: 10001}))).toBe(
    'imageTooLarge',
  );
});

describe('large files', () => {
  const DATA_LENGTH = 30 * MEGABYTE;
  let readBytes;

  beforeEach(() => {
    readBytes = jest.spyOn(context.services.fileSystem, 'readBytes');
  });

  const getReadLengths = () =>
    readBytes.mock.calls.map(([, {length}]) => length);

  function buildLargeJpeg(sizeBytes) {
    const bytes = Buffer.alloc(sizeBytes);
    buildJpeg(METADATA).subarray(0, -2).copy(bytes);
    bytes.set([0xff, 0xd9], sizeBytes - 2);
    return bytes;
  }

  function buildLargePng() {
    const chunk = buildPngChunk('IDAT', Buffer.alloc(8192));
    const chunkCount = Math.floor(DATA_LENGTH / chunk.length);
    return buildPng({
      ...METADATA,
      chunks: Buffer.alloc(chunkCount * chunk.length, chunk),
    });
  }

  test('one byte over 100 MB is refused without a read', async () => {
    expect(await getOutcome(buildLargeJpeg(MAX_IMPORT_BYTES + 1))).toBe(
      'fileTooLarge',
    );
    expect(readBytes).not.toHaveBeenCalled();
  });

  test.each([
    ['JPEG', () => buildLargeJpeg(MAX_IMPORT_BYTES)],
    ['PNG', buildLargePng],
    ['WebP', () => buildWebp({...METADATA, dataLength: DATA_LENGTH})],
    ['HEIC', () => buildHeic({...METADATA, dataLength: DATA_LENGTH})],
  ])(
    'a %s gives its metadata from under 1 MB of reads',
    async (_, buildImage) => {
      expect(await context.inspectBytes(buildImage())).toMatchObject({
        date: {takenAt: '2020-02-29T08:15:30.000Z'},
        position: {lng: -87.625},
      });
      expect(
        getReadLengths().reduce((sum, length) => sum + length),
      ).toBeLessThan(MEGABYTE);
    },
  );

  test('a truncated JPEG is searched in reads of at most 1 MiB', async () => {
    expect(await getOutcome(buildLargeJpeg(DATA_LENGTH).subarray(0, -1))).toBe(
      'imageTruncated',
    );
    expect(Math.max(...getReadLengths())).toBe(2 ** 20);
  });

  test('a PNG cut inside its run of data chunks is truncated', async () => {
    expect(await getOutcome(buildLargePng().subarray(0, DATA_LENGTH / 2))).toBe(
      'imageTruncated',
    );
  });
});
