import {readFile} from 'node:fs/promises';
import {
  addJpegMetadata,
  buildJpeg,
  buildPng,
  GPS_TAGS,
  joinBytes,
} from '../test/support/imageBuilders';
import {createAppDriver} from './support/appDriver';
import {expect, test} from './support/fixtures';
import {
  drawQuadrantJpeg,
  getColorDistance,
  GRID_SIZE,
  samplePixels,
} from './support/imagePixels';
import {importAndOpenPhoto, openNewJob} from './support/importSteps';
import {getControl} from './support/screens';

const EXIF = {DateTimeOriginal: '2021:04:11 15:47:53', ...GPS_TAGS};
const LARGE_JPEG = buildJpeg({width: 4000, height: 3000, exif: EXIF});
// Allows for JPEG compression and for text antialiasing.
const MAX_COLOR_DISTANCE = 24;

// Red, green, blue and yellow, in reading order.
const UPRIGHT_COLORS = [
  [220, 30, 30],
  [30, 200, 30],
  [40, 90, 250],
  [240, 220, 30],
];

// For each EXIF orientation, the upright quadrant that each stored quadrant holds.
const STORED_QUADRANTS = {
  1: [0, 1, 2, 3],
  2: [1, 0, 3, 2],
  3: [3, 2, 1, 0],
  4: [2, 3, 0, 1],
  5: [0, 2, 1, 3],
  6: [1, 3, 0, 2],
  7: [3, 1, 2, 0],
  8: [2, 0, 3, 1],
};

async function openImportedPhoto({app, page}, bytes) {
  await app.open();
  await openNewJob(page);
  await importAndOpenPhoto(page, bytes);
}

async function requestShare(page, kind) {
  await getControl(page, 'share-button').click();
  await getControl(page, `share-${kind}-button`).click();
}

/** Resolves to the file that reaches the share sheet. `kind` is stamped or original. */
async function sharePhoto(page, kind) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    requestShare(page, kind),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

const shareStampedPixels = async page =>
  samplePixels(page, (await sharePhoto(page, 'stamped')).bytes);

/** `x` and `y` are fractions of the image's width and height. */
const getColorAt = ({cells}, [x, y]) =>
  cells[Math.floor(y * GRID_SIZE) * GRID_SIZE + Math.floor(x * GRID_SIZE)];

for (const [extension, bytes] of [
  ['jpg', joinBytes(LARGE_JPEG, 'a trailer after the end marker')],
  ['png', buildPng({exif: EXIF})],
]) {
  test(`the original .${extension} is shared byte for byte`, async ({
    app,
    page,
  }) => {
    await openImportedPhoto({app, page}, bytes);
    await getControl(page, 'label-input').fill('North wall');
    await sharePhoto(page, 'stamped');

    const file = await sharePhoto(page, 'original');

    expect(file.name.split('.').at(-1)).toBe(extension);
    expect(file.bytes.equals(bytes)).toBe(true);
  });
}

for (const size of [
  {width: 3024, height: 4032},
  {width: 2048, height: 1365},
  {width: 9000, height: 1500},
]) {
  test(`the stamped image of ${size.width}x${size.height} px has a long edge of at least 2,048 px`, async ({
    app,
    page,
  }) => {
    await openImportedPhoto({app, page}, buildJpeg(size));

    const {width, height} = await shareStampedPixels(page);

    expect(Math.max(width, height)).toBeGreaterThanOrEqual(2048);
    expect(height / width).toBeCloseTo(size.height / size.width, 2);
  });
}

for (const [orientation, quadrants] of Object.entries(STORED_QUADRANTS)) {
  test(`the stamped image is upright in EXIF orientation ${orientation}`, async ({
    app,
    page,
  }) => {
    const [width, height] = orientation < 5 ? [1800, 1200] : [1200, 1800];
    const colors = quadrants.map(index => UPRIGHT_COLORS[index]);
    const jpeg = await drawQuadrantJpeg(page, {width, height, colors});
    const exif = {...EXIF, Orientation: Number(orientation)};
    await openImportedPhoto({app, page}, addJpegMetadata(jpeg, {exif}));

    const image = await shareStampedPixels(page);

    expect([image.width, image.height]).toEqual([1800, 1200]);
    const points = [
      [0.01, 0.01],
      [0.99, 0.01],
      [0.01, 0.55],
      [0.99, 0.99],
    ];
    const quadrantColors = points.map(point => getColorAt(image, point));
    expect(getColorDistance(quadrantColors, UPRIGHT_COLORS)).toBeLessThan(
      MAX_COLOR_DISTANCE,
    );
    // The default stamp is a dark card over the blue, bottom left quadrant.
    const [, , blueUnderStamp] = getColorAt(image, [0.1, 0.92]);
    expect(blueUnderStamp).toBeLessThan(170);
  });
}

test('the stamped image has the same pixels at every screen density', async ({
  browser,
}) => {
  const images = [];
  for (const deviceScaleFactor of [1, 2, 3]) {
    const page = await browser.newPage({deviceScaleFactor});
    await openImportedPhoto({app: createAppDriver(page), page}, LARGE_JPEG);
    images.push(await shareStampedPixels(page));
    await page.close();
  }

  const [expected, ...denserImages] = images;
  for (const {width, height, cells} of denserImages) {
    expect([width, height]).toEqual([expected.width, expected.height]);
    expect(getColorDistance(cells, expected.cells)).toBeLessThan(
      MAX_COLOR_DISTANCE,
    );
  }
});

test('a pending label is stored before the stamped image is shared', async ({
  app,
  page,
}) => {
  const label = 'North wall, second floor';
  const downloads = [];
  await openImportedPhoto({app, page}, LARGE_JPEG);
  const unlabelledImage = await shareStampedPixels(page);
  page.on('download', download => downloads.push(download));

  // A refused write keeps the edit pending for longer than the autosave delay.
  await app.setDeviceState({recordWriteMode: 'error'});
  await getControl(page, 'label-input').fill(label);
  await requestShare(page, 'stamped');
  await expect(getControl(page, 'toast')).toContainText('Could not save');
  expect(downloads).toEqual([]);

  await app.setDeviceState({recordWriteMode: 'success'});
  const image = await shareStampedPixels(page);

  expect((await app.readRecords()).photos).toMatchObject([{label}]);
  expect(getColorDistance(image.cells, unlabelledImage.cells)).toBeGreaterThan(
    MAX_COLOR_DISTANCE,
  );
  expect(image).toEqual(await shareStampedPixels(page));
});
