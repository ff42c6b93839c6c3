import {expect, test} from './support/fixtures';
import {describeLastPhoto, exportPdf, PRO_DEVICE} from './support/reportSteps';
import {
  expectStored,
  pressShutterKey,
  setCameraLabel,
  SITE,
  tapButton,
  tapControls,
} from './support/screens';

const ROOMS =
  'Hall Kitchen Pantry Lounge Study Bathroom Toilet Bedroom Nursery Attic Cellar Garage'.split(
    ' ',
  );
const STREETS = 'Ash Birch Cedar Dogwood Elm Fir Gum Hazel'.split(' ');
const PHOTOS_PER_ROOM = 10;

test.describe.configure({timeout: 300000});

test('a landlord labels 120 photos with 12 entries, and only the report makes requests', async ({
  app,
  page,
  baseURL,
}) => {
  const requestedUrls = [];
  page
    .context()
    .on('request', request =>
      requestedUrls.push(request.url().split('?')[0].replace(baseURL, '')),
    );
  await app.open();
  for (const [index, room] of ROOMS.entries()) {
    await setCameraLabel(page, room);
    await pressShutterKey(page, PHOTOS_PER_ROOM);
    await expectStored(app, 'photos').toHaveLength(
      (index + 1) * PHOTOS_PER_ROOM,
    );
    await tapControls(page, 'last-photo-thumbnail');
    await page.getByTestId('note-input').fill(`Scuff in ${room}.`);
    await tapControls(page, 'back-button');
  }
  await tapControls(page, 'current-job-button');
  const pdf = await exportPdf(page);

  const {photos} = await app.readRecords();
  expect(photos.map(photo => photo.label)).toEqual(
    ROOMS.flatMap(room => Array(PHOTOS_PER_ROOM).fill(room)),
  );
  expect(pdf.text.match(/Scuff in \w+/g)).toEqual(
    ROOMS.map(room => `Scuff in ${room}`),
  );
  const isOwnFile = url => /^(blob:|data:|\/$|\/assets\/)/.test(url);
  expect(requestedUrls.filter(url => !isOwnFile(url))).toEqual([
    '/fake/static-map',
    '/fake/pdf',
  ]);
});

test('a driver on Free gets one job per stop with one extra tap each', async ({
  app,
  page,
}) => {
  await app.open({locationFix: null});
  for (const [index, street] of STREETS.entries()) {
    await app.setDeviceState({
      geocoderResult: {address: `${index + 1} ${street} Road`, street},
      locationFix: {...SITE, lat: SITE.lat + index / 100, accuracyM: 8},
    });
    await app.capturePhotos();
    if (index > 0) {
      await tapButton(page, 'Start new job');
    }
    await expect(page.getByTestId('current-job-button')).toContainText(street);
  }
  const {jobs, photos} = await app.readRecords();
  expect(jobs.map(job => job.startStreet)).toEqual(STREETS);
  expect(photos.map(photo => photo.jobId)).toEqual(jobs.map(job => job.id));
  await tapControls(page, 'current-job-button');
  expect((await exportPdf(page)).text.match(/\d \w+ Road/g)).toContain(
    '8 Hazel Road',
  );
});

test('a roofer with no signal sends a report, and gets addresses once back online', async ({
  app,
  page,
}) => {
  await app.open(PRO_DEVICE);
  await expectStored(app, 'settings').toMatchObject({isPro: true});
  await app.setDeviceState({
    isOnline: false,
    locationFix: {lat: 44.5, lng: -110.25, accuracyM: 4},
    geocoderResult: {address: '7 Ridge Trail', street: 'Ridge Trail'},
  });
  await app.capturePhotos(3);
  await describeLastPhoto(page, {
    label: 'South slope',
    note: 'Five tabs missing.',
  });
  await tapControls(page, 'current-job-button');
  const offlinePdf = await exportPdf(page);
  for (const text of [
    '44.500000, -110.250000',
    'Five tabs missing.',
    'Map unavailable offline',
  ]) {
    expect(offlinePdf.text).toContain(text);
  }
  expect(offlinePdf.text).not.toContain('Alder');

  await app.setDeviceState({isOnline: true});
  const onlinePdf = await exportPdf(page);
  expect(onlinePdf.fileName).toContain('Ridge Trail');
  expect(onlinePdf.text).toContain('7 Ridge Trail');
});
