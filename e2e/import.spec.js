import {createHash} from 'node:crypto';
import {truncate, writeFile} from 'node:fs/promises';
import {MAX_IMPORT_BYTES} from '../src/constants/limits';
import {
  buildHeic,
  buildJpeg,
  buildPng,
  GPS_TAGS,
} from '../test/support/imageBuilders';
import {expect, test} from './support/fixtures';
import {
  importAndOpenPhoto,
  openNewJob,
  openPicker,
  toPickedFile,
} from './support/importSteps';
import {getControl} from './support/screens';

const SIZE = {width: 800, height: 600};
const EXIF_DATE = '2021:04:11 23:47:53';

async function expectNothingStored(app) {
  expect(await app.listFiles()).toEqual([]);
  expect(
    (await app.readKeys()).filter(key => /photo|journal/i.test(key)),
  ).toEqual([]);
}

test.beforeEach(async ({app, page}) => {
  // The local date is still March 14.
  await app.open({
    clockStartTime: '2025-03-15T02:00:00Z',
    timeZone: 'America/Chicago',
  });
  await openNewJob(page);
});

for (const [name, bytes, expectedDate] of [
  [
    'a capture date',
    buildJpeg({...SIZE, exif: {DateTimeOriginal: EXIF_DATE}}),
    '2021-04-11',
  ],
  [
    'only a modify date',
    buildJpeg({...SIZE, exif: {DateTime: EXIF_DATE}}),
    'File date 2021-04-11',
  ],
  ['no date', buildPng(SIZE), 'Imported on 2025-03-14'],
]) {
  test(`an image with ${name} and no GPS shows only the date and "Imported"`, async ({
    app,
    page,
  }) => {
    await importAndOpenPhoto(page, bytes);

    await expect(getControl(page, 'photo-stamp')).toHaveText(
      new RegExp(`^${expectedDate}\\s*Imported\\s*$`),
    );
    expect((await app.readRecords()).photos).toMatchObject([
      {
        source: 'imported',
        lat: null,
        lng: null,
        address: null,
        addressSource: 'none',
      },
    ]);
  });
}

test('an image with GPS shows its own time, position and address', async ({
  app,
  page,
}) => {
  const address = '2200 Wabash Avenue, Chicago, IL';
  const exif = {
    DateTimeOriginal: EXIF_DATE,
    OffsetTimeOriginal: '+05:45',
    ...GPS_TAGS,
  };
  const bytes = buildJpeg({...SIZE, exif});
  await app.setDeviceState({
    geocoderResult: {address, street: 'Wabash Avenue'},
  });

  await importAndOpenPhoto(page, bytes);

  const stamp = getControl(page, 'photo-stamp');
  await expect(stamp).toContainText(/2021-04-11 23:47\sUTC\+05:45\s*Imported/);
  await expect(stamp).toContainText(address);
  await expect(stamp).toContainText(/41\.853000, -87\.625000\s*$/);
  const {photos, settings} = await app.readRecords();
  expect(settings.lastKnownAddress).not.toBe(address);
  expect(await app.hashOriginalFile(photos[0].id)).toBe(
    createHash('sha256').update(bytes).digest('hex'),
  );
  expect(await app.listFiles()).toHaveLength(1);
});

test('the label and note of an import are saved, and "Imported" stays', async ({
  app,
  page,
}) => {
  const text = {label: 'North wall', note: 'Crack above the door'};
  await importAndOpenPhoto(
    page,
    buildJpeg({...SIZE, exif: {DateTimeOriginal: EXIF_DATE}}),
  );

  await getControl(page, 'label-input').fill(text.label);
  await getControl(page, 'note-input').fill(text.note);

  await expect
    .poll(async () => (await app.readRecords()).photos)
    .toMatchObject([text]);
  await expect(getControl(page, 'photo-stamp')).toContainText(
    /North wall.*Imported/,
  );
});

test('a HEIC file is stored under its own type, whatever its name', async ({
  app,
  page,
}) => {
  await importAndOpenPhoto(
    page,
    buildHeic({...SIZE, exif: {DateTimeOriginal: EXIF_DATE}}),
  );

  await expect(getControl(page, 'photo-stamp')).toContainText('2021-04-11');
  expect(await app.listFiles()).toEqual([expect.stringMatching(/\.heic$/)]);
});

for (const [name, bytes, message] of [
  ['a text file', Buffer.from('Site notes'), 'This file is not an image'],
  [
    'a truncated image',
    buildJpeg(SIZE).subarray(0, -100),
    'This image is incomplete',
  ],
  [
    'an image of 400 megapixels',
    buildJpeg({width: 20000, height: 20000}),
    'The limit is 250 megapixels',
  ],
  ['an empty file', Buffer.alloc(0), 'The picked file could not be opened'],
]) {
  test(`${name} is refused with its cause`, async ({app, page}) => {
    await (await openPicker(page)).setFiles(toPickedFile(bytes));

    await expect(getControl(page, 'toast')).toContainText(message);
    await expectNothingStored(app);
  });
}

test('a file over 100 MB is refused with its cause', async ({
  app,
  page,
}, testInfo) => {
  // Playwright passes at most 50 MB as a buffer.
  const filePath = testInfo.outputPath('large.jpg');
  await writeFile(filePath, buildJpeg(SIZE));
  await truncate(filePath, MAX_IMPORT_BYTES + 1);

  await (await openPicker(page)).setFiles(filePath);

  await expect(getControl(page, 'toast')).toContainText('The limit is 100 MB');
  await expectNothingStored(app);
});

test('an import onto a full disk is refused with its cause', async ({
  app,
  page,
}) => {
  await app.setDeviceState({fileWriteMode: 'error'});

  await (await openPicker(page)).setFiles(toPickedFile(buildJpeg(SIZE)));

  await expect(getControl(page, 'toast')).toContainText(
    'Free some storage space',
  );
  await expectNothingStored(app);
});

test('cancelling the picker is no error, and the next import works', async ({
  app,
  page,
}) => {
  await (await openPicker(page)).element().dispatchEvent('cancel');

  await expect(getControl(page, 'import-button')).toBeEnabled();
  await expectNothingStored(app);
  expect(await getControl(page, 'toast').count()).toBe(0);
  await importAndOpenPhoto(page, buildJpeg(SIZE));
});
