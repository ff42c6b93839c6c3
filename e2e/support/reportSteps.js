import {expect} from '@playwright/test';
import {openPicker, toPickedFile} from './importSteps';
import {readPdf} from './pdf';
import {
  expectStored,
  getControl,
  tapControls,
  waitForSheetToClose,
} from './screens';

export const PRO_DEVICE = {isProOwned: true};

/** Starts the app at 09:42 on 2025-03-14, captures a job and stays on the camera. */
export async function captureJob(app, photoCount, deviceState = {}) {
  await app.open({clockStartTime: '2025-03-14T14:42:00Z', ...deviceState});
  const photos = await app.capturePhotos(photoCount);
  await expectStored(app, 'jobs').toMatchObject([
    {startStreet: 'Alder Street'},
  ]);
  await expectStored(app, 'settings').toMatchObject({
    isPro: Boolean(deviceState.isProOwned),
  });
  return photos;
}

export const openJob = page => tapControls(page, 'jobs-button', 'job-row');

/** From the Camera screen, edits the last photo and returns. */
export async function describeLastPhoto(page, {label, note}) {
  await tapControls(page, 'last-photo-thumbnail');
  await getControl(page, 'label-input').fill(label);
  await getControl(page, 'note-input').fill(note);
  await tapControls(page, 'back-button');
}

export async function importPhoto(page, bytes) {
  await (await openPicker(page)).setFiles(toPickedFile(bytes));
  await expect(page.getByText('Photo imported.')).toBeVisible();
}

export async function renameJob({app, page}, title) {
  await tapControls(page, 'rename-job-button');
  await getControl(page, 'job-title-input').fill(title);
  await tapControls(page, 'save-title-button');
  await waitForSheetToClose(page);
  await expectStored(app, 'jobs').toMatchObject([{title}]);
}

/** Taps `testIds` in order and resolves to the PDF that is then shared. */
export async function downloadPdf(page, ...testIds) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapControls(page, ...testIds),
  ]);
  return readPdf(download);
}

/** From Job detail, exports after toggling the switches in `switchIds`. */
export const exportPdf = (page, ...switchIds) =>
  downloadPdf(page, 'export-button', ...switchIds, 'generate-button');
