import {expect} from '@playwright/test';

/** Earlier screens of the stack stay mounted with the same test ids. */
export const getVisible = (page, testId) =>
  page.getByTestId(testId).filter({visible: true});

/** From the Camera screen, creates a job and opens its detail screen. */
export async function openNewJob(page) {
  await getVisible(page, 'jobs-button').click();
  await getVisible(page, 'new-job-button').click();
  await getVisible(page, 'jobs-button').click();
  await getVisible(page, 'job-row').click();
}

export async function openPicker(page) {
  const fileChooser = page.waitForEvent('filechooser');
  await getVisible(page, 'import-button').click();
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
  const thumbnails = getVisible(page, 'photo-thumbnail');
  const picker = await openPicker(page);
  const photoCount = await thumbnails.count();
  await picker.setFiles(toPickedFile(buffer));
  await expect(thumbnails).toHaveCount(photoCount + 1);
  await thumbnails.last().click();
  await expect(getVisible(page, 'photo-stamp')).toBeVisible();
}
