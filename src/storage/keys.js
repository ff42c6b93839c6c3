export const KEYS = {
  schemaVersion: 'schemaVersion',
  settings: 'settings',
  jobIndex: 'jobIndex',
  journal: 'journal',
  tombstones: 'tombstones',
};

export const getJobKey = jobId => `job:${jobId}`;
export const getPhotoKey = photoId => `photo:${photoId}`;
export const getPhotoIndexKey = jobId => `photoIndex:${jobId}`;
export const getExportIndexKey = jobId => `exportIndex:${jobId}`;
export const getExportLogPrefix = jobId => `exportLog:${jobId}`;
export const getExportLogKey = (jobId, exportId) =>
  `${getExportLogPrefix(jobId)}:${exportId}`;

export function parseKey(key) {
  const [type, id] = key.split(':');
  return {type, id};
}
