import {expect, test} from './support/fixtures';
import {
  closeSheet,
  dragHorizontally,
  expectStored,
  getControl,
  tapButton,
  tapControls,
  waitForSheetToClose,
} from './support/screens';

const expectStatuses = (app, statuses) =>
  expectStored(app, 'jobs').toMatchObject(statuses.map(status => ({status})));

test('on Free, New job and Reopen open the Upgrade sheet, which can close the active job', async ({
  app,
  page,
}) => {
  await app.open();
  await app.capturePhotos();
  await tapControls(page, 'jobs-button', 'new-job-button');
  await expect(page.getByTestId('upgrade-sheet')).toBeVisible();
  await expectStatuses(app, ['active']);
  await tapControls(page, 'close-active-job-button', 'jobs-button');
  await expectStatuses(app, ['closed', 'active']);

  await page.getByTestId('job-row').filter({hasText: 'Closed'}).click();
  await tapControls(page, 'reopen-job-button', 'close-active-job-button');
  await expectStatuses(app, ['active', 'closed']);
});

test('on Pro, the user picks which active job receives photos', async ({
  app,
  page,
}) => {
  await app.open({isProOwned: true});
  const [first] = await app.capturePhotos();
  await tapControls(page, 'jobs-button', 'new-job-button', 'jobs-button');
  await expectStatuses(app, ['active', 'active']);
  await page.getByTestId('job-row').nth(1).click();
  await tapControls(page, 'make-current-button', 'back-button', 'back-button');
  expect(await app.capturePhotos()).toMatchObject([{jobId: first.jobId}]);
});

test('a theme and corner redraw every thumbnail and change no original', async ({
  app,
  page,
}) => {
  await app.open();
  const photos = await app.capturePhotos(3);
  const hashOriginals = () =>
    Promise.all(photos.map(photo => app.hashOriginalFile(photo.id)));
  const expectedHashes = await hashOriginals();
  await tapControls(
    page,
    'current-job-button',
    'stamp-style-button',
    'theme-site',
    'buy-button',
  );
  await waitForSheetToClose(page);
  await tapControls(page, 'stamp-style-button', 'theme-site', 'corner-tr');
  await closeSheet(page);

  await expectStored(app, 'jobs').toMatchObject([
    {themeId: 'site', stampCorner: 'tr'},
  ]);
  for (const index of photos.keys()) {
    const thumbnail = page.getByTestId('photo-thumbnail').nth(index);
    const panel = thumbnail.getByText('39.781721').locator('../..');
    await expect(panel).toHaveCSS('background-color', 'rgb(255, 214, 0)');
    const imageBox = await thumbnail.locator('img').boundingBox();
    expect((await panel.boundingBox()).y).toBeCloseTo(imageBox.y, 0);
  }
  expect(await hashOriginals()).toEqual(expectedHashes);
});

test('an edited title is stored however its sheet is closed', async ({
  app,
  page,
}) => {
  await app.open();
  await app.capturePhotos();
  await tapControls(page, 'current-job-button', 'rename-job-button');
  await page.getByTestId('job-title-input').fill('Unit 4B move-out');
  await closeSheet(page);
  await expectStored(app, 'jobs').toMatchObject([
    {title: 'Unit 4B move-out', titleEdited: true},
  ]);
});

test('a job is deleted by swipe or from its screen, after a confirmation', async ({
  app,
  page,
}) => {
  await app.open({isProOwned: true});
  const [keptPhoto] = await app.capturePhotos();
  await tapControls(page, 'jobs-button', 'new-job-button');
  await app.capturePhotos(2);
  await tapControls(page, 'jobs-button');
  await dragHorizontally(getControl(page, 'job-row').first(), -150);
  await tapControls(page, 'swipe-delete-button', 'confirm-delete-button');
  await expectStored(app, 'photos').toMatchObject([{id: keptPhoto.id}]);

  await tapControls(page, 'job-row', 'delete-job-button');
  await tapButton(page, 'Cancel');
  await waitForSheetToClose(page);
  await expectStored(app, 'jobs').toHaveLength(1);
  await tapControls(page, 'delete-job-button', 'confirm-delete-button');
  await expect(
    page.getByText('No jobs yet, take a photo to start one.'),
  ).toBeVisible();
  await expect
    .poll(app.readKeys)
    .toEqual(['jobIndex', 'schemaVersion', 'settings']);
  expect(await app.listFiles()).toEqual([]);
});
