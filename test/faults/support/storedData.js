import {createHash} from 'node:crypto';
import {DATA_DIRECTORY} from '../../../dev/fakes/paths';

// Reads the backends as docs/data-format.md describes them, and shares no code
// with src/storage, so that a fault there cannot hide itself.

export const LOCKED_FIELDS = [
  'id',
  'filePath',
  'source',
  'dateSource',
  'takenAt',
  'tzId',
  'utcOffsetMin',
  'lat',
  'lng',
  'accuracyM',
  'fixTimestamp',
  'isMockLocation',
  'headingDeg',
  'headingRef',
  'createdAt',
];

export const pickLockedFields = photo =>
  Object.fromEntries(LOCKED_FIELDS.map(name => [name, photo[name]]));

export const hashBytes = bytes =>
  createHash('sha256').update(bytes).digest('hex');

export const readRecord = ({records}, key) =>
  JSON.parse(records.get(key) ?? 'null');

/** Returns null for a missing file. */
export function hashOriginal({files}, {filePath}) {
  const bytes = files.get(`${DATA_DIRECTORY}/${filePath}`);
  return bytes ? hashBytes(bytes) : null;
}

function readLiveRecords(backends, type, ids) {
  const tombstones = readRecord(backends, 'tombstones') ?? {};
  return (ids ?? [])
    .map(id => readRecord(backends, `${type}:${id}`))
    .filter(record => record && !tombstones[record.id]);
}

export const readJobs = backends =>
  readLiveRecords(backends, 'job', readRecord(backends, 'jobIndex'));

export function readJobPhotos(backends, jobId) {
  const index = readRecord(backends, `photoIndex:${jobId}`);
  return readLiveRecords(backends, 'photo', index?.photoIds)
    .filter(photo => photo.jobId === jobId)
    .sort((a, b) => a.sortIndex - b.sortIndex);
}

/** Returns the photos that are reachable through a listed job. */
export const readPhotos = backends =>
  readJobs(backends).flatMap(job => readJobPhotos(backends, job.id));

/** Returns the keys and paths that contain any of `substrings`. */
export const findKeysAndPaths = ({records, files, directories}, substrings) =>
  [...records.keys(), ...files.keys(), ...directories].filter(name =>
    substrings.some(substring => name.includes(substring)),
  );

export const copyBackends = backends => ({
  ...backends,
  records: new Map(backends.records),
  files: new Map(backends.files),
  directories: new Set(backends.directories),
  modificationTimes: new Map(backends.modificationTimes),
});
