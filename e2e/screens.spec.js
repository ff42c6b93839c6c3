import {auditScreen} from './support/audit';
import {expect, test} from './support/fixtures';
import {closeSheet, setCameraLabel, SITE, tapControls} from './support/screens';

const LONG_LABEL = 'Upstairs bathroom, behind the wash basin';
const LONG_TITLE =
  'Move-out inspection of the upper flat at 1200 North Lake Shore Boulevard West';
const LONG_ADDRESS = {
  address:
    '12000 Avenida General Francisco de Paula Santander, San Cristóbal de las Casas, Chiapas',
  street: 'Alder Street',
};
const TRANSITION_MS = 450;

async function visitEmptyStates({app, page, checkScreen}) {
  await checkScreen('camera-empty');
  await tapControls(page, 'jobs-button');
  await checkScreen('jobs-empty');
  await tapControls(page, 'new-job-button', 'current-job-button');
  await checkScreen('job-empty');
  await tapControls(page, 'export-button', 'generate-button');
  await checkScreen('export-error');
  await closeSheet(page);
  await tapControls(page, 'rename-job-button');
  await page.getByTestId('job-title-input').fill(LONG_TITLE);
  await checkScreen('job-title');
  await closeSheet(page);
  await tapControls(page, 'back-button');
  await app.setDeviceState({cameraPermission: 'denied'});
  await checkScreen('camera-denied');
  await app.setDeviceState({cameraPermission: 'granted'});
}

async function visitPhotoView({app, page, checkScreen}) {
  await app.capturePhotos();
  await setCameraLabel(page, LONG_LABEL);
  await app.capturePhotos(2);
  await checkScreen('camera');
  await tapControls(page, 'camera-label-chip');
  await checkScreen('camera-label');
  await closeSheet(page);
  await tapControls(page, 'last-photo-thumbnail');
  await checkScreen('photo');
  await page.getByTestId('note-input').fill('Damp patch. '.repeat(90));
  await page.getByTestId('measured-values').scrollIntoViewIfNeeded();
  await checkScreen('photo-values');
  await tapControls(page, 'share-button');
  await checkScreen('photo-share');
  await closeSheet(page);
  await tapControls(page, 'back-button');
}

async function visitJobScreens({app, page, checkScreen}) {
  async function checkSheet(testId, name) {
    await tapControls(page, testId);
    await checkScreen(name);
    await closeSheet(page);
  }

  await tapControls(page, 'jobs-button');
  await checkScreen('jobs');
  await checkSheet('new-job-button', 'upgrade');
  await tapControls(page, 'job-row');
  await checkScreen('job');
  await checkSheet('stamp-style-button', 'job-style');
  await checkSheet('delete-job-button', 'job-delete');
  await app.setDeviceState({serviceFaults: {'pdfRenderer.renderPdf': 'hang'}});
  await tapControls(page, 'export-button');
  await checkScreen('export');
  await checkSheet('generate-button', 'export-progress');
  await tapControls(page, 'select-button', 'photo-thumbnail');
  await checkScreen('job-selection');
  await tapControls(page, 'clear-label-button');
  await checkScreen('job-undo');
  await tapControls(page, 'back-button', 'back-button', 'settings-button');
  await checkScreen('settings');
  await tapControls(page, 'crash-reports-switch');
  await checkScreen('settings-privacy');
  await tapControls(page, 'back-button');
}

async function visitCameraNotices({app, page, checkScreen}) {
  await app.setDeviceState({
    locationFix: {...SITE, lat: 39.9, accuracyM: 35, isMock: true},
  });
  await app.capturePhotos();
  await checkScreen('camera-new-visit');
  await page
    .getByTestId('new-visit-banner')
    .getByRole('button')
    .first()
    .click();
  await expect(page.getByTestId('new-visit-banner')).toBeHidden();
  await app.setDeviceState({isLocationEnabled: false, fileWriteMode: 'error'});
  await tapControls(page, 'shutter-button');
  await checkScreen('camera-errors');
}

for (const languageCode of ['en', 'es']) {
  for (const viewport of [
    {width: 320, height: 568},
    {width: 430, height: 932},
  ]) {
    test(`every screen is accessible in ${languageCode} at ${viewport.width} dp`, async ({
      app,
      page,
    }, testInfo) => {
      test.setTimeout(300000);
      let screenCount = 0;

      async function checkScreen(name) {
        await page.waitForTimeout(TRANSITION_MS);
        const number = String(++screenCount).padStart(2, '0');
        await page.screenshot({
          path: testInfo.outputPath(`${number}-${name}.png`),
        });
        await auditScreen(page, name, [LONG_LABEL, LONG_TITLE]);
      }

      await page.setViewportSize(viewport);
      await app.open({languageCode, geocoderResult: LONG_ADDRESS});
      const context = {app, page, checkScreen};
      await visitEmptyStates(context);
      await visitPhotoView(context);
      await visitJobScreens(context);
      await visitCameraNotices(context);
    });
  }
}
