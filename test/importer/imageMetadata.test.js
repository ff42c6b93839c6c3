import {readImageMetadata} from '@importer/imageMetadata';
import {
  buildExif,
  buildHeic,
  buildJpeg,
  buildJpegSegment,
  buildPng,
  buildPngChunk,
  buildWebp,
  buildXmp,
  GPS_TAGS,
} from '../support/imageBuilders';
import {createImportContext} from './createImportContext';

const EXIF_DATE = '2021:04:11 15:47:53';
const XMP_DATE = '2020-02-29T08:15:30';
const POSITION = {lat: expect.closeTo(41.853, 9), lng: -87.625};

let context;

beforeEach(async () => {
  context = await createImportContext();
});

const readMetadata = async bytes =>
  readImageMetadata(context.storage.files, await context.pickBytes(bytes));

describe.each([
  ['jpg', buildJpeg],
  ['png', buildPng],
  ['webp', buildWebp],
  ['heic', buildHeic],
  ['heic', options => buildHeic({...options, isMetaLast: true})],
  ['avif', options => buildHeic({...options, brand: 'avif'})],
])('container %# (%s)', (extension, buildImage) => {
  test('gives only its type and size without metadata', async () => {
    expect(await readMetadata(buildImage({width: 4033, height: 301}))).toEqual({
      extension,
      pixelWidth: 4033,
      pixelHeight: 301,
      date: null,
      position: null,
    });
  });

  test('gives its EXIF date and position', async () => {
    const exif = {
      DateTimeOriginal: EXIF_DATE,
      OffsetTimeOriginal: '-05:00',
      ...GPS_TAGS,
    };
    expect(
      await readMetadata(buildImage({width: 301, height: 4033, exif})),
    ).toEqual({
      extension,
      pixelWidth: 301,
      pixelHeight: 4033,
      date: {
        dateSource: 'exif',
        takenAt: '2021-04-11T20:47:53.000Z',
        utcOffsetMin: -300,
      },
      position: POSITION,
    });
  });

  test('gives its XMP date', async () => {
    const {date} = await readMetadata(
      buildImage({xmp: {'xmp:CreateDate': XMP_DATE}}),
    );
    expect(date).toEqual({
      dateSource: 'exif',
      takenAt: `${XMP_DATE}.000Z`,
      utcOffsetMin: null,
    });
  });
});

describe('upright size', () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'follows Orientation %i',
    async Orientation => {
      const [pixelWidth, pixelHeight] = Orientation < 5 ? [64, 48] : [48, 64];
      expect(
        await readMetadata(buildJpeg({exif: {Orientation}})),
      ).toMatchObject({pixelWidth, pixelHeight});
    },
  );

  test.each([
    ['an invalid Orientation', 64, buildJpeg({exif: {Orientation: 9}})],
    ['a lossless WebP', 64, buildWebp({isLossless: true})],
    [
      'a HEIC that states one rotation twice',
      48,
      buildHeic({rotationDeg: 270, exif: {Orientation: 6}}),
    ],
    [
      'a HEIC with a stale Orientation',
      64,
      buildHeic({exif: {Orientation: 6}}),
    ],
    ['a HEIC rotated by 180°', 64, buildHeic({rotationDeg: 180})],
  ])('%s is %i px wide', async (_, pixelWidth, bytes) => {
    expect(await readMetadata(bytes)).toMatchObject({
      pixelWidth,
      pixelHeight: 64 + 48 - pixelWidth,
    });
  });

  test('costs one read of 64 KiB for a camera JPEG', async () => {
    const bytes = buildJpeg({
      width: 8000,
      height: 6000,
      exif: {Orientation: 6},
    });
    const readBytes = jest.spyOn(context.services.fileSystem, 'readBytes');
    expect(await readMetadata(bytes)).toMatchObject({
      pixelWidth: 6000,
      pixelHeight: 8000,
    });
    expect(readBytes.mock.calls).toEqual([
      [expect.any(String), {offset: 0, length: 65536}],
    ]);
  });
});

describe('date', () => {
  const readDate = async metadata =>
    (await readMetadata(buildJpeg(metadata))).date;

  const TAGS_BY_PRIORITY = [
    ['DateTimeOriginal', 'exif', '2001-01-01T10:00:00'],
    ['DateTimeDigitized', 'exif', '2002-01-01T10:00:00'],
    ['exif:DateTimeOriginal', 'exif', '2003-01-01T10:00:00'],
    ['photoshop:DateCreated', 'exif', '2004-01-01T10:00:00'],
    ['xmp:CreateDate', 'exif', '2005-01-01T10:00:00'],
    ['DateTime', 'file', '2006-01-01T10:00:00'],
  ];

  test.each(TAGS_BY_PRIORITY)(
    '%s has dateSource %s and outranks later tags',
    async (tagName, dateSource, text) => {
      const firstIndex = TAGS_BY_PRIORITY.findIndex(
        ([name]) => name === tagName,
      );
      const metadata = {exif: {}, xmp: {}};
      for (const [name, , value] of TAGS_BY_PRIORITY.slice(firstIndex)) {
        metadata[name.includes(':') ? 'xmp' : 'exif'][name] = value;
      }
      expect(await readDate(metadata)).toEqual({
        dateSource,
        takenAt: `${text}.000Z`,
        utcOffsetMin: null,
      });
    },
  );

  test.each([
    '',
    '    :  :     :  :  ',
    '0000:00:00 00:00:00',
    '2021:02:30 10:00:00',
    '2021:04:11 25:00:00',
    '2021:04:11',
    '1970:01:01 00:00:00',
    '2002:12:08 12:00:00',
  ])('"%s" is skipped for the next tag', async DateTimeOriginal => {
    expect(
      await readDate({exif: {DateTimeOriginal, DateTime: EXIF_DATE}}),
    ).toMatchObject({dateSource: 'file', takenAt: '2021-04-11T15:47:53.000Z'});
  });

  test.each([
    ['+05:45', 345, '10:02:53'],
    ['-03:30', -210, '19:17:53'],
    ['-00:00', 0, '15:47:53'],
    ['   :  ', null, '15:47:53'],
    ['+25:00', null, '15:47:53'],
  ])(
    'offset "%s" is utcOffsetMin %p',
    async (OffsetTimeOriginal, utcOffsetMin, utcTime) => {
      const exif = {DateTimeOriginal: EXIF_DATE, OffsetTimeOriginal};
      expect(await readDate({exif})).toMatchObject({
        utcOffsetMin,
        takenAt: `2021-04-11T${utcTime}.000Z`,
      });
    },
  );

  test('does not borrow the offset of a later edit', async () => {
    const exif = {DateTimeOriginal: EXIF_DATE, OffsetTime: '+09:00'};
    expect(await readDate({exif})).toMatchObject({utcOffsetMin: null});
  });

  test.each([
    ['2020-02-29T08:15:30.999999999', '2020-02-29T08:15:30.000Z', null],
    ['2020-02-29T08:15:30Z', '2020-02-29T08:15:30.000Z', 0],
    ['2020-02-29T08:15+13:00', '2020-02-28T19:15:00.000Z', 780],
  ])('XMP %s is %s', async (text, takenAt, utcOffsetMin) => {
    expect(await readDate({xmp: {'xmp:CreateDate': text}})).toMatchObject({
      takenAt,
      utcOffsetMin,
    });
  });

  test('XMP is read inside a packet wrapper', async () => {
    const segment = buildJpegSegment(
      0xe1,
      'http://ns.adobe.com/xap/1.0/\0<?xpacket begin="\xef\xbb\xbf" id="W5M0MpCehiHzreSzNTczkc9d"?>\n',
      buildXmp({'xmp:CreateDate': XMP_DATE}),
      '\n   <?xpacket end="w"?>',
    );
    expect(await readDate({segments: [segment]})).toMatchObject({
      takenAt: `${XMP_DATE}.000Z`,
    });
  });
});

describe('position', () => {
  const readPosition = async tags =>
    (await readMetadata(buildJpeg({exif: {...GPS_TAGS, ...tags}}))).position;
  const ZERO = [0, 1, 0, 1, 0, 1];

  test.each([
    [
      'south and east',
      {GPSLatitudeRef: 'S', GPSLongitudeRef: 'E'},
      -41.853,
      87.625,
    ],
    [
      'under one degree west',
      {GPSLongitude: [0, 1, 4, 1, 30, 1]},
      41.853,
      -0.075,
    ],
    ['on the equator', {GPSLatitude: ZERO}, 0, -87.625],
    [
      'with seconds of 0/0',
      {GPSLatitude: [48, 1, 5325, 100, 0, 0]},
      48.8875,
      -87.625,
    ],
    ['with GPSStatus A', {GPSStatus: 'A'}, 41.853, -87.625],
  ])('is read %s', async (_, tags, lat, lng) => {
    expect(await readPosition(tags)).toEqual({
      lat: expect.closeTo(lat, 9),
      lng: expect.closeTo(lng, 9),
    });
  });

  test.each([
    ['void', {GPSStatus: 'V'}],
    ['exactly 0,0', {GPSLatitude: ZERO, GPSLongitude: ZERO}],
    ['not a number', {GPSLatitude: [0, 0, 0, 0, 0, 0]}],
    ['infinite', {GPSLatitude: [41, 1, 51, 1, 10, 0]}],
    ['over 90° north', {GPSLatitude: [90, 1, 0, 1, 1, 1]}],
    ['over 180° west', {GPSLongitude: [181, 1, 0, 1, 0, 1]}],
    ['without a hemisphere', {GPSLongitudeRef: ''}],
    ['without a longitude', {GPSLongitude: undefined}],
  ])('is null for GPS that is %s', async (_, tags) => {
    expect(await readPosition(tags)).toBeNull();
  });

  test('is read from a PNG whose EXIF keeps the JPEG prefix', async () => {
    const chunks = buildPngChunk('eXIf', 'Exif\0\0', buildExif(GPS_TAGS));
    expect(await readMetadata(buildPng({chunks}))).toMatchObject({
      position: POSITION,
    });
  });
});

test('damaged EXIF and XMP count as no metadata', async () => {
  const segments = [
    buildJpegSegment(0xe1, 'Exif\0\0not a TIFF block'),
    buildJpegSegment(0xe1, 'http://ns.adobe.com/xap/1.0/\0<x:xmpmeta><rdf:'),
  ];
  expect(await readMetadata(buildJpeg({segments}))).toMatchObject({
    pixelWidth: 64,
    date: null,
    position: null,
  });
});
