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
export const getExportLogKey = (jobId, exportId) =>
  `exportLog:${jobId}:${exportId}`;

export function parseKey(key) {
  const [type, id] = key.split(':');
  return {type, id};
}
