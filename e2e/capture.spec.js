import {createHash} from 'node:crypto';
import {expect, test} from './support/fixtures';
import {
  expectActivity,
  expectStored,
  pressShutterKey,
  SITE,
  tapButton,
  tapControls,
} from './support/screens';

const ADDRESS = '418 Alder Street, Springfield, IL';

async function openLastStamp(page) {
  await tapControls(page, 'last-photo-thumbnail');
  return page.getByTestId('photo-stamp');
}

test('volume-up on a fresh install saves a photo, creates a job and stays on the camera', async ({
  app,
  page,
}) => {
  await app.open();
  await pressShutterKey(page, 1);
  await expect(
    page.getByTestId('last-photo-thumbnail').locator('img'),
  ).toBeVisible();
  await expect(page.getByTestId('shutter-button')).toBeVisible();
  const {jobs, photos} = await app.readRecords();
  expect(jobs).toMatchObject([{status: 'active'}]);
  expect(photos).toMatchObject([
    {jobId: jobs[0].id, source: 'captured', ...SITE},
  ]);
  await expectActivity(app, {hapticCount: 1});
});

test('the stored original is the camera’s file, also after a restart', async ({
  app,
  page,
}) => {
  await app.open();
  const bytes = await page.screenshot({type: 'jpeg'});
  const expectedHash = createHash('sha256').update(bytes).digest('hex');
  await app.setDeviceState({
    cameraImageUrl: `data:image/jpeg;base64,${bytes.toString('base64')}`,
  });
  const [photo] = await app.capturePhotos();
  await app.restart();
  await expect(await openLastStamp(page)).toContainText(ADDRESS);
  await expect(page.getByTestId('measured-values')).toContainText(expectedHash);
  expect(await app.hashOriginalFile(photo.id)).toBe(expectedHash);
});

test('offline, an address from 10 minutes ago is stamped at once', async ({
  app,
  page,
}) => {
  await app.open({clockStartTime: '2025-03-14T14:00:00Z'});
  await expectStored(app, 'settings').toMatchObject({
    lastKnownAddress: ADDRESS,
  });
  await app.setDeviceState({
    isOnline: false,
    clockStartTime: '2025-03-14T14:10:00Z',
  });
  expect(await app.capturePhotos()).toMatchObject([
    {address: ADDRESS, addressSource: 'last_known'},
  ]);
  await expect(await openLastStamp(page)).toContainText(`${ADDRESS}last known`);
});

test('offline with no last known address, the stamp shows the coordinates', async ({
  app,
  page,
}) => {
  await app.open({isOnline: false});
  expect(await app.capturePhotos()).toMatchObject([
    {address: null, addressSource: 'coordinates'},
  ]);
  await expect(await openLastStamp(page)).toContainText(
    '39.781721, -89.650148',
  );
});

test('a later change of zone changes no stamp', async ({app, page}) => {
  await app.open({clockStartTime: '2025-03-15T04:30:00Z'});
  await app.capturePhotos();
  await app.setDeviceState({timeZone: 'Asia/Kolkata'});
  await expect(page.getByTestId('live-stamp')).toContainText(
    'UTC+05:30 (Asia/Kolkata)',
  );
  await expect(page.getByTestId('current-job-button')).toContainText(
    '2025-03-14 – Alder Street',
  );
  await expect(await openLastStamp(page)).toContainText(
    '2025-03-14 23:30 UTC−05:00 (America/Chicago)',
  );
});

test('30 quick presses give 30 photos, in order, in one job', async ({
  app,
  page,
}) => {
  await app.open();
  await pressShutterKey(page, 30);
  await expectStored(app, 'photos').toHaveLength(30);
  const {jobs, photos} = await app.readRecords();
  const times = photos.map(photo => photo.takenAt);
  expect(jobs).toHaveLength(1);
  expect(times).toEqual(times.toSorted());
});

test('captures finish after the user has left the screen', async ({
  app,
  page,
}) => {
  await app.open({captureDelayMs: 700});
  await pressShutterKey(page, 3);
  await tapControls(page, 'jobs-button');
  await expect(page.getByTestId('job-row')).toContainText('3 photos');
  await expectActivity(app, {isCameraRunning: false});
});

test('low disk space warns and still saves', async ({app, page}) => {
  await app.open();
  await app.setDeviceState({fileWriteMode: 'lowDiskSpace'});
  await app.capturePhotos();
  await expect(page.getByText('Storage space is low')).toBeVisible();
});

for (const key of ['fileWriteMode', 'recordWriteMode']) {
  test(`a failure of ${key} is shown, and Retry or a restart saves the photo`, async ({
    app,
    page,
  }) => {
    async function failCapture() {
      await app.setDeviceState({[key]: 'error'});
      await pressShutterKey(page, 1);
      await expect(page.getByTestId('toast')).toContainText(
        'could not be saved',
      );
      await expect(page.getByTestId('unsaved-notice')).toContainText(
        '1 photo not saved',
      );
      await app.setDeviceState({[key]: 'success'});
    }

    await app.open();
    await failCapture();
    await tapButton(page, 'Retry');
    await expect(page.getByTestId('unsaved-notice')).toBeHidden();
    await failCapture();
    await app.restart();
    await expectStored(app, 'photos').toHaveLength(2);
  });
}

test('a capture whose file never arrived is reported at the next start', async ({
  app,
  page,
}) => {
  await app.open({captureDelayMs: 30000});
  await pressShutterKey(page, 1);
  await expect.poll(app.readKeys).toContain('journal');
  await app.restart();
  await expect(page.getByText('1 photo was interrupted')).toBeVisible();
});
