import {DEFAULT_SETTINGS} from '@storage/settingsRepository';
import {DATA_DIRECTORY} from '../fakes/paths';
import {fileStore} from './fileStore';
import {recordStore} from './stores';

function parseRecord(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

const compareCreationTime = (first, second) =>
  Date.parse(first.createdAt) - Date.parse(second.createdAt);

/** Reads below the services, so no fault applies. Skips unreadable records. */
export async function readRecords() {
  const values = await recordStore.getMany(await recordStore.getAllKeys());
  const listRecords = prefix =>
    Object.keys(values)
      .filter(key => key.startsWith(prefix))
      .map(key => parseRecord(values[key]))
      .filter(Boolean);

  const jobs = listRecords('job:').sort(compareCreationTime);
  const jobIndexes = new Map(jobs.map((job, index) => [job.id, index]));
  const getJobIndex = photo => jobIndexes.get(photo.jobId) ?? jobs.length;
  return {
    jobs,
    photos: listRecords('photo:').sort(
      (first, second) =>
        getJobIndex(first) - getJobIndex(second) ||
        first.sortIndex - second.sortIndex,
    ),
    settings: parseRecord(values.settings) ?? {...DEFAULT_SETTINGS},
    exportLogs: listRecords('exportLog:').sort(compareCreationTime),
  };
}

export async function hashOriginalFile(photoId) {
  const photo = parseRecord(await recordStore.getItem(`photo:${photoId}`));
  if (!photo) {
    throw new Error(`No readable record for photoId "${photoId}"`);
  }
  return fileStore.hashFile(`${DATA_DIRECTORY}/${photo.filePath}`);
}
