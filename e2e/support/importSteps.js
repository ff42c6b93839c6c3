import {expect} from '@playwright/test';
import {getControl, tapControls} from './screens';

/** From the Camera screen, creates a job and opens its detail screen. */
export async function openNewJob(page) {
  await tapControls(
    page,
    'jobs-button',
    'new-job-button',
    'jobs-button',
    'job-row',
  );
}

export async function openPicker(page) {
  const fileChooser = page.waitForEvent('filechooser');
  await getControl(page, 'import-button').click();
  return fileChooser;
}

/** The name is always .jpg, as on iOS, whatever `buffer` holds. */
export const toPickedFile = buffer => ({
  name: 'picked.jpg',
  mimeType: 'image/jpeg',
  buffer,
});

/** From Job detail, imports `buffer` and opens it in Photo view. */
export async function importAndOpenPhoto(page, buffer) {
  const thumbnails = getControl(page, 'photo-thumbnail');
  const picker = await openPicker(page);
  const photoCount = await thumbnails.count();
  await picker.setFiles(toPickedFile(buffer));
  await expect(thumbnails).toHaveCount(photoCount + 1);
  await thumbnails.last().click();
  await expect(getControl(page, 'photo-stamp')).toBeVisible();
}
