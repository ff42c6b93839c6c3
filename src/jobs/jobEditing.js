import {TEXT_LIMITS} from '@constants/limits';
import {assertEntitled, canUseTheme} from '@domain/entitlements';
import {buildAutomaticTitle, findStartStreet} from '@domain/job';
import {normalizeLine} from '@domain/text';

/** An empty `text` returns the job to its automatic title. */
export function renameJob(storage, jobId, text) {
  const title = normalizeLine(text, TEXT_LIMITS.title);
  return storage.jobs.updateJob(jobId, job => {
    if (title === '') {
      return {title: buildAutomaticTitle(job), titleEdited: false};
    }
    return title === job.title ? {} : {title, titleEdited: true};
  });
}

export async function updateAutomaticTitle(storage, jobId) {
  const startStreet = findStartStreet(await storage.photos.listPhotos(jobId));
  await storage.jobs.updateJob(jobId, job => ({
    startStreet,
    title: job.titleEdited
      ? job.title
      : buildAutomaticTitle({...job, startStreet}),
  }));
}

/** Names a job whose address arrived but whose title was never written. */
export async function completeAutomaticTitle(storage, jobId) {
  if ((await storage.jobs.findJob(jobId))?.startStreet === null) {
    await updateAutomaticTitle(storage, jobId);
  }
}

export async function setJobTheme(storage, jobId, themeId) {
  assertEntitled(
    canUseTheme(storage.settings.getSettings(), themeId),
    'themes',
  );
  await storage.jobs.updateJob(jobId, () => ({themeId}));
}

export const setStampCorner = (storage, jobId, stampCorner) =>
  storage.jobs.updateJob(jobId, () => ({stampCorner}));

export const dismissNewVisit = (storage, jobId) =>
  storage.jobs.updateJob(jobId, () => ({isNewVisitDismissed: true}));
