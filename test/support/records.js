import {buildJob} from '@domain/job';
import {PHOTO_DEFAULTS} from '@domain/photo';

export const SITE = {lat: 39.781721, lng: -89.650148};
export const CAPTURE_TIME = '2025-03-14T14:42:17.000Z';

// geolib measures on a sphere of 6,378,137 m.
const METERS_PER_DEGREE = (Math.PI * 6378137) / 180;

export const moveNorth = (distanceM, position = SITE) => ({
  ...position,
  lat: position.lat + distanceM / METERS_PER_DEGREE,
});

export const addMilliseconds = (isoTime, durationMs) =>
  new Date(Date.parse(isoTime) + durationMs).toISOString();

export const createPhoto = fields => ({
  ...PHOTO_DEFAULTS,
  id: 'photo-1',
  jobId: 'job-1',
  source: 'captured',
  dateSource: 'device',
  takenAt: CAPTURE_TIME,
  tzId: 'America/Chicago',
  utcOffsetMin: -300,
  ...SITE,
  accuracyM: 6,
  fixTimestamp: fields?.takenAt ?? CAPTURE_TIME,
  sortIndex: 0,
  ...fields,
});

export const createJobRecord = fields => ({
  ...buildJob({
    id: 'job-1',
    startedAt: CAPTURE_TIME,
    startUtcOffsetMin: -300,
    createdAt: CAPTURE_TIME,
  }),
  ...fields,
});
