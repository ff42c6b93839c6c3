import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {isJobActive} from '@domain/job';

const NO_PHOTOS = [];

export const selectJob = (state, jobId) => state.jobs.byId[jobId];

export function selectCurrentJob(state) {
  const job = selectJob(state, state.settings.currentJobId);
  return isJobActive(job) ? job : null;
}

export const selectCurrentJobId = state => selectCurrentJob(state)?.id ?? null;

export const selectJobsNewestFirst = createSelector(
  state => state.jobs.byId,
  jobsById =>
    Object.values(jobsById).sort((a, b) =>
      a.createdAt < b.createdAt ? 1 : -1,
    ),
);

export const selectJobPhotos = (state, jobId) =>
  state.photos[jobId] ?? NO_PHOTOS;

export const selectCurrentPhotos = state =>
  selectJobPhotos(state, selectCurrentJobId(state));

/** Returns a new `{photoCount, coverPath}` object, or undefined before it is read. */
export function selectJobSummary(state, jobId) {
  const photos = state.photos[jobId];
  return photos
    ? {photoCount: photos.length, coverPath: photos[0]?.filePath ?? null}
    : state.jobs.summariesById[jobId];
}

const getStampSettings = lruMemoize(
  (isPro, companyName, logoPath, logoAspectRatio) => ({
    isPro,
    companyName,
    logoPath,
    logoAspectRatio,
  }),
);

/** Only the settings that a stamp shows, so that other changes redraw no stamp. */
export const selectStampSettings = ({settings}) =>
  getStampSettings(
    settings.isPro,
    settings.companyName,
    settings.logoPath,
    settings.logoAspectRatio,
  );
