import {expect, test} from './support/fixtures';
import {
  expectActivity,
  expectStored,
  setCameraLabel,
  SITE,
  tapButton,
  tapControls,
} from './support/screens';

const GREEN = 'rgb(12, 194, 95)';
const AMBER = 'rgb(255, 152, 0)';
const RED = 'rgb(249, 130, 122)';

async function expectChip(page, text, color) {
  await expect(page.getByTestId('accuracy-chip')).toContainText(text);
  await expect(page.getByTestId('accuracy-chip')).toHaveCSS(
    'background-color',
    color,
  );
}

test('the accuracy chip follows the fix, and turns red by itself', async ({
  app,
  page,
}) => {
  await app.open();
  for (const [accuracyM, text, color] of [
    [6, '±6 m', GREEN],
    [10.4, '±11 m', AMBER],
    [35, '±35 m', AMBER],
    [80, '±80 m', RED],
  ]) {
    await app.setDeviceState({locationFix: {...SITE, accuracyM}});
    await expectChip(page, text, color);
  }
  await app.setDeviceState({
    locationFix: {...SITE, accuracyM: 6, ageMs: 25000},
  });
  await expectChip(page, '±6 m', GREEN);
  await expectChip(page, /Fix 3\d s old/, RED);
});

test('every shutter fires on this screen, and no key does on another', async ({
  app,
  page,
}) => {
  const pressKeys = () =>
    Promise.all(['volumeUp', 'volumeDown', 'camera'].map(app.pressButton));
  await app.open();
  await tapControls(page, 'shutter-button');
  await pressKeys();
  await expectStored(app, 'photos').toHaveLength(4);
  await expectActivity(app, {isScreenKeptOn: true, isCompassWatching: true});

  await tapControls(page, 'jobs-button');
  await expectActivity(app, {
    areShutterKeysSubscribed: false,
    isCameraRunning: false,
    isCompassWatching: false,
    isScreenKeptOn: false,
    isPositionWatching: true,
  });
  await pressKeys();
  await app.setDeviceState({appState: 'background'});
  await expectActivity(app, {isPositionWatching: false, captureCount: 4});
});

test('flash, torch, zoom and focus reach the camera', async ({app, page}) => {
  await app.open();
  await tapControls(page, 'light-button', 'light-button', 'shutter-button');
  await expectActivity(app, {lastFlashMode: 'on', isTorchOn: false});
  await tapControls(page, 'light-button', 'zoom-button');
  await page.mouse.click(120, 300);
  await expectActivity(app, {
    isTorchOn: true,
    cameraZoom: 2,
    focusPoint: {x: 120, y: 300},
  });
});

test('denied location opens the settings from the chip, and recovers', async ({
  app,
  page,
}) => {
  await app.open({locationPermission: 'denied'});
  await expectChip(page, 'No location', RED);
  expect(await app.capturePhotos()).toMatchObject([
    {lat: null, addressSource: 'none'},
  ]);
  await tapControls(page, 'accuracy-chip');
  await expectActivity(app, {openedSettings: ['app']});
  await app.setDeviceState({locationPermission: 'granted'});
  await expectChip(page, '±6 m', GREEN);
});

test('a withdrawn camera permission shows the explainer, and recovers', async ({
  app,
  page,
}) => {
  await app.open();
  await app.capturePhotos();
  await app.setDeviceState({cameraPermission: 'denied'});
  await tapButton(page, 'Open settings');
  await expectActivity(app, {openedSettings: ['app'], isCameraRunning: false});
  await app.setDeviceState({cameraPermission: 'granted'});
  await app.capturePhotos();
});

test('location that is off or approximate says what to do', async ({
  app,
  page,
}) => {
  await app.open({isLocationEnabled: false});
  await expect(page.getByText('Location is off')).toBeVisible();
  await tapButton(page, 'Open settings');
  await app.setDeviceState({
    isLocationEnabled: true,
    locationPermission: 'approximate',
  });
  await expect(page.getByText('Allow precise location')).toBeVisible();
  await tapButton(page, 'Open settings');
  await expectActivity(app, {openedSettings: ['location', 'app']});
});

for (const [cameraState, text] of [
  ['interrupted', 'in use by a call or another app'],
  ['error', 'The camera is not responding'],
]) {
  test(`camera state ${cameraState} shows a message and recovers`, async ({
    app,
    page,
  }) => {
    await app.open({cameraState});
    await expect(page.getByText(text)).toBeVisible();
    await tapControls(page, 'shutter-button');
    await expect(page.getByTestId('toast')).toContainText(
      '1 photo was not taken',
    );
    await app.setDeviceState({cameraState: 'ready'});
    await expect(page.getByText(text)).toBeHidden();
    await app.capturePhotos();
  });
}

test('accepting a new job takes along the photos made since the banner appeared', async ({
  app,
  page,
}) => {
  await app.open();
  const [first] = await app.capturePhotos();
  await setCameraLabel(page, 'Porch');
  await app.setDeviceState({
    locationFix: {lat: 39.8, lng: -89.65, accuracyM: 6},
    geocoderResult: {address: '9 Quarry Road', street: 'Quarry Road'},
  });
  await app.capturePhotos(2);
  await expect(page.getByTestId('new-visit-banner')).toContainText(
    '2 new photos move along',
  );
  await tapButton(page, 'Start new job');

  await expect(page.getByTestId('current-job-button')).toContainText(
    'Quarry Road',
  );
  await expect(page.getByTestId('new-visit-banner')).toBeHidden();
  await expect(page.getByTestId('camera-label-chip')).toContainText(
    'Add label',
  );
  const {jobs, photos} = await app.readRecords();
  expect(jobs.map(job => job.status)).toEqual(['closed', 'active']);
  expect(photos.map(photo => photo.jobId)).toEqual([
    first.jobId,
    jobs[1].id,
    jobs[1].id,
  ]);
});

test('dismissing the banner lasts for that job', async ({app, page}) => {
  await app.open({clockStartTime: '2025-03-14T14:00:00Z'});
  await app.capturePhotos();
  await app.setDeviceState({clockStartTime: '2025-03-15T14:00:00Z'});
  await tapButton(page, 'Keep job');
  await expect(page.getByTestId('new-visit-banner')).toBeHidden();
  await app.restart();
  await expect(page.getByTestId('last-photo-thumbnail')).toBeVisible();
  await expect(page.getByTestId('new-visit-banner')).toBeHidden();
});
