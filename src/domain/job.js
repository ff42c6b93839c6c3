import {DEFAULT_STAMP_CORNER, DEFAULT_THEME_ID} from '@constants/stampThemes';
import {formatLocalTime, TIME_FORMATS} from './time';

export const DEFAULT_STAMP_STYLE = {
  themeId: DEFAULT_THEME_ID,
  stampCorner: DEFAULT_STAMP_CORNER,
};

export const isJobActive = job => job?.status === 'active';

export const formatJobDate = job =>
  formatLocalTime(job.startedAt, job.startUtcOffsetMin, TIME_FORMATS.date);

export function buildAutomaticTitle(job) {
  const date = formatJobDate(job);
  return job.startStreet ? `${date} – ${job.startStreet}` : date;
}

/** Only a geocoded address has a street, so a last known one never names a job. */
export function findStartStreet(photos) {
  const firstPhoto = photos.find(
    photo => photo.source === 'captured' && photo.street,
  );
  return firstPhoto?.street ?? null;
}

export function buildJob({id, startedAt, startUtcOffsetMin, createdAt}) {
  const start = {startedAt, startUtcOffsetMin, startStreet: null};
  return {
    id,
    title: buildAutomaticTitle(start),
    titleEdited: false,
    ...start,
    status: 'active',
    ...DEFAULT_STAMP_STYLE,
    isNewVisitDismissed: false,
    createdAt,
    updatedAt: createdAt,
  };
}
