import {splitIntoBatches} from '@domain/collections';
import {ignoreError} from '@domain/errors';
import {getJobKey, getPhotoIndexKey, getPhotoKey, KEYS} from './keys';
import {getReportDirectory, PHOTO_DIRECTORY} from './paths';
import {createRecordMap} from './recordMap';

const FILE_BATCH_SIZE = 50;

/** Deletes photos and jobs behind a tombstone, so that a restart can finish the work. */
export function createDeletions({
  records,
  files,
  indexes,
  journal,
  jobs,
  exportLogs,
  deletedIds,
  events,
}) {
  const tombstones = createRecordMap(records, KEYS.tombstones);

  async function deleteFiles(relativePaths) {
    for (const batch of splitIntoBatches(relativePaths, FILE_BATCH_SIZE)) {
      await Promise.all(
        batch.map(path => files.deletePath(files.resolvePath(path))),
      );
    }
  }

  /** An unreadable record has no filePath, but its file is named after its id. */
  async function findFilePaths(photoIds) {
    if (photoIds.length === 0) {
      return [];
    }
    const names = await files.listDirectory(files.resolvePath(PHOTO_DIRECTORY));
    return names
      .filter(name => photoIds.some(id => name.startsWith(`${id}.`)))
      .map(name => `${PHOTO_DIRECTORY}/${name}`);
  }

  async function listJobContents(jobId) {
    const {photos, unreadableIds} = await indexes.readContents(jobId);
    return {
      photoIds: photos.map(photo => photo.id).concat(unreadableIds),
      filePaths: photos
        .map(photo => photo.filePath)
        .concat(await findFilePaths(unreadableIds)),
    };
  }

  function markPhotosDeleted(jobId, photoIds) {
    photoIds.forEach(id => deletedIds.add(id));
    events.emit('photosRemoved', {jobId, photoIds});
  }

  function markJobDeleted({id}) {
    deletedIds.add(id);
    events.emit('jobRemoved', id);
  }

  // Files go first: they free the space that a full database needs for a removal.
  async function purgePhotos(jobId, {photoIds, filePaths}) {
    await deleteFiles(filePaths);
    await journal.removeEntries(photoIds).catch(ignoreError);
    await records.removeRecords(photoIds.map(getPhotoKey));
    markPhotosDeleted(jobId, photoIds);
  }

  async function purgeJob({id}) {
    await deleteFiles([getReportDirectory(id)]);
    await purgePhotos(id, await listJobContents(id));
    await exportLogs.removeExportLogs(id);
    await records.removeRecords([getPhotoIndexKey(id)]);
    await records.removeRecords([getJobKey(id)]);
  }

  const stepsByType = {
    photo: {
      purgeData: ({id, jobId, filePath}) =>
        purgePhotos(jobId, {photoIds: [id], filePaths: [filePath]}),
      removeFromIndex: ({id, jobId}) => indexes.removePhotoIds(jobId, [id]),
      markDeleted: ({id, jobId}) => markPhotosDeleted(jobId, [id]),
    },
    job: {
      purgeData: purgeJob,
      removeFromIndex: ({id}) => jobs.removeJobId(id),
      markDeleted: markJobDeleted,
    },
  };

  async function completeDeletion(tombstone) {
    await stepsByType[tombstone.type].purgeData(tombstone);
    await stepsByType[tombstone.type].removeFromIndex(tombstone);
    await tombstones.removeEntries([tombstone.id]);
  }

  function runDeletion(tombstone) {
    return indexes.runExclusive(async () => {
      // A full disk refuses the tombstone; the purge itself then commits the delete.
      await tombstones
        .writeEntry(tombstone.id, tombstone)
        .catch(() => stepsByType[tombstone.type].purgeData(tombstone));
      stepsByType[tombstone.type].markDeleted(tombstone);
      await completeDeletion(tombstone).catch(ignoreError);
    });
  }

  /** Hides interrupted deletions at once, and completes them in the background. */
  async function resumeDeletions() {
    for (const tombstone of await tombstones.readEntries()) {
      deletedIds.add(tombstone.id);
      indexes
        .runExclusive(() => completeDeletion(tombstone))
        .catch(ignoreError);
    }
  }

  return {
    deletePhoto: ({id, jobId, filePath}) =>
      runDeletion({type: 'photo', id, jobId, filePath}),
    deleteJob: id => runDeletion({type: 'job', id}),
    resumeDeletions,
  };
}
