import {expect, test} from './support/fixtures';
import {expectStored, tapButton, tapControls} from './support/screens';

const writeStoredText = (page, key, text) =>
  page.evaluate(
    entry =>
      window.simulator.services.keyValueStore.setItem(entry.key, entry.text),
    {key, text},
  );

/** Waits for the hashes, after which the app writes these records no more. */
async function captureSettledPhotos(app, count) {
  await app.open();
  const photos = await app.capturePhotos(count);
  await expectStored(app, 'photos').toMatchObject(
    photos.map(() => ({sha256: expect.any(String)})),
  );
  return photos;
}

test('an unreadable record is reported and costs no other photo', async ({
  app,
  page,
}) => {
  const [photo] = await captureSettledPhotos(app, 3);
  await writeStoredText(page, `photo:${photo.id}`, '{"id":');
  await app.restart();
  await expect(page.getByTestId('toast')).toContainText(
    'record could not be read',
  );
  await app.capturePhotos();
  await tapControls(page, 'current-job-button');
  await expect(page.getByTestId('photo-thumbnail')).toHaveCount(3);
  expect(await app.listFiles()).toHaveLength(4);
});

test('a missing file is named, and its record can still be deleted', async ({
  app,
  page,
}) => {
  const [, photo] = await captureSettledPhotos(app, 2);
  await page.evaluate(filePath => {
    const {fileSystem} = window.simulator.services;
    return fileSystem.deletePath(`${fileSystem.dataDirectory}/${filePath}`);
  }, photo.filePath);
  await tapControls(page, 'last-photo-thumbnail');
  await expect(page.getByText('The photo file is missing')).toBeVisible();
  await tapControls(page, 'share-button', 'share-stamped-button');
  await expect(page.getByTestId('toast')).toContainText('The file is missing');
  await tapControls(page, 'delete-photo-button', 'confirm-delete-button');
  await expectStored(app, 'photos').toHaveLength(1);
});

test('data of a newer version is refused and left untouched', async ({
  app,
  page,
}) => {
  await captureSettledPhotos(app, 1);
  await writeStoredText(page, 'schemaVersion', '2');
  const expectedRecords = await app.readRecords();
  await app.restart();
  await expect(page.getByText('saved by a newer version')).toBeVisible();
  expect(await app.readRecords()).toEqual(expectedRecords);
});

test('a start that cannot read storage offers Retry', async ({app, page}) => {
  await app.open({serviceFaults: {'keyValueStore.getMany': 'error'}});
  await expect(page.getByText('storage could not be read')).toBeVisible();
  await app.setDeviceState({serviceFaults: {}});
  await tapButton(page, 'Retry');
  await app.capturePhotos();
});

test('on a full disk a change is refused with a message, and a delete frees space', async ({
  app,
  page,
}) => {
  await captureSettledPhotos(app, 2);
  await app.setDeviceState({fileWriteMode: 'error', recordWriteMode: 'error'});
  await tapControls(page, 'current-job-button', 'close-job-button');
  await expect(page.getByTestId('toast')).toContainText(
    'Free some storage space',
  );
  await tapControls(page, 'delete-job-button', 'confirm-delete-button');
  await expectStored(app, 'jobs').toEqual([]);
  expect(await app.listFiles()).toEqual([]);
});

test('after the clock is set back, the camera says so and photos keep their order', async ({
  app,
  page,
}) => {
  const [first] = await captureSettledPhotos(app, 1);
  await app.setDeviceState({clockStartTime: '2020-01-01T12:00:00Z'});
  await expect(page.getByText('clock is behind your last photo')).toBeVisible();
  const [second] = await app.capturePhotos();
  await expectStored(app, 'photos').toMatchObject([
    {id: first.id},
    {id: second.id},
  ]);
  await tapControls(page, 'last-photo-thumbnail');
  await expect(page.getByTestId('photo-stamp')).toContainText(
    '2020-01-01 06:00',
  );
});
