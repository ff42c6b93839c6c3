import {createHash} from 'node:crypto';
import {expect, test} from './support/fixtures';

const DESKTOP_VIEWPORT = {width: 1280, height: 900};

const readEpochMs = page =>
  page.evaluate(() => window.simulator.services.clock.readTime().epochMs);

test('a narrow viewport shows the app with no frame or panel', async ({
  app,
  page,
}) => {
  await app.open();
  await expect(page.getByTestId('shutter-button')).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
  await expect(page.getByRole('region', {name: 'Simulator'})).toHaveCount(0);
});

test('device state, records and files survive a reload', async ({
  app,
  page,
}) => {
  const clockStartTime = '2025-03-14T14:42:00Z';
  await app.open({clockStartTime, headingDeg: 10});
  const [photo] = await app.capturePhotos(1);
  const hash = await app.hashOriginalFile(photo.id);
  await app.setDeviceState({headingDeg: 200});
  const earlierEpochMs = await readEpochMs(page);

  await app.restart();

  expect(await app.getDeviceState()).toMatchObject({
    clockStartTime,
    headingDeg: 200,
  });
  const elapsedMs = (await readEpochMs(page)) - earlierEpochMs;
  expect(elapsedMs).toBeGreaterThan(0);
  expect(elapsedMs).toBeLessThan(60000);
  expect((await app.readRecords()).photos).toMatchObject([{id: photo.id}]);
  expect(await app.hashOriginalFile(photo.id)).toBe(hash);
});

test('sample jobs load with their files, and a reset removes everything', async ({
  app,
}) => {
  await app.open({isOnline: false});
  await app.loadSampleJobs();
  const {jobs, photos, settings} = await app.readRecords();
  expect(jobs.map(job => job.status)).toEqual(['closed', 'closed', 'active']);
  expect(settings.currentJobId).toBe(jobs[2].id);
  expect(photos).toHaveLength(13);
  expect(await app.hashOriginalFile(photos[0].id)).toBe(photos[0].sha256);

  await app.resetApp();
  expect(await app.readRecords()).toMatchObject({
    jobs: [],
    photos: [],
    settings: {isPro: false, currentJobId: null},
  });
  expect(await app.listFiles()).toEqual([]);
  expect((await app.getDeviceState()).isOnline).toBe(true);
});

test('a copied file keeps its bytes when the source changes or is deleted', async ({
  app,
  page,
}) => {
  await app.open();
  const result = await page.evaluate(async () => {
    const {fileSystem} = window.simulator.services;
    await fileSystem.makeDirectory('/data/test/source');
    await fileSystem.writeBytes('/data/test/source/a', Uint8Array.of(1, 2, 3));
    await fileSystem.copyFile('/data/test/source/a', '/data/test/source/b');
    await fileSystem.moveFile('/data/test/source/b', '/data/test/copy');
    await fileSystem.overwriteBytes('/data/test/source/a', Uint8Array.of(9), 1);
    await fileSystem.deletePath('/data/test/source');
    return {
      names: await fileSystem.listDirectory('/data/test'),
      bytes: [
        ...(await fileSystem.readBytes('/data/test/copy', {
          offset: 1,
          length: 8,
        })),
      ],
      deletedUri: await fileSystem.getFileUri('/data/test/source/a'),
    };
  });
  expect(result).toEqual({names: ['copy'], bytes: [2, 3], deletedUri: null});
});

test.describe('in a wide viewport', () => {
  test.use({viewport: DESKTOP_VIEWPORT});

  test('the app runs in a phone frame, and buttons and keys fire its shutter', async ({
    app,
    page,
  }) => {
    await app.open();
    const phone = page.frameLocator('iframe');
    expect(await phone.locator('body').boundingBox()).toMatchObject({
      width: 390,
      height: 844,
    });
    await app.capturePhotos(1);
    await page.getByRole('button', {name: 'Volume up'}).click();
    await page.keyboard.press('-');
    await expect
      .poll(async () => (await app.readRecords()).photos)
      .toHaveLength(3);
  });

  test('the panel shares the device state and highlights changed values', async ({
    app,
    page,
  }) => {
    await app.open({isOnline: false});
    const accuracyInput = page.getByLabel('Accuracy (m)');
    await expect(page.getByLabel('Network')).toHaveAttribute(
      'data-changed',
      'true',
    );
    await expect(accuracyInput).toHaveAttribute('data-changed', 'false');

    await accuracyInput.fill('35');
    await accuracyInput.press('Enter');
    await page.getByLabel('Site').selectOption('madrid');
    await expect(accuracyInput).toHaveAttribute('data-changed', 'true');
    expect(await app.getDeviceState()).toMatchObject({
      locationFix: {lat: 40.411892, accuracyM: 35},
      geocoderResult: {street: 'Calle del Almez'},
    });

    await page.getByRole('button', {name: 'Restore defaults'}).click();
    await app.restart();
    await expect(accuracyInput).toHaveValue('6');
    await expect(page.locator('[data-changed=true]')).toHaveCount(0);
  });

  test('the panel refuses an invalid value', async ({app, page}) => {
    await app.open();
    await page.getByLabel('Clock start').fill('yesterday');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toContainText(
      'Invalid clockStartTime',
    );
    expect((await app.getDeviceState()).clockStartTime).toBeNull();
  });

  test('the camera returns the exact bytes of a chosen file after a reload', async ({
    app,
    page,
  }) => {
    await app.open();
    const buffer = await page.screenshot({type: 'jpeg'});
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', {name: 'Use an image file'}).click();
    await (
      await fileChooser
    ).setFiles({name: 'site.jpg', mimeType: 'image/jpeg', buffer});
    await expect(page.getByLabel('Source')).toHaveValue('Image file');
    await app.capturePhotos(1);

    await app.restart();
    const [photo] = await app.capturePhotos(1);
    expect(await app.hashOriginalFile(photo.id)).toBe(
      createHash('sha256').update(buffer).digest('hex'),
    );
  });
});
