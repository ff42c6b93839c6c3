import {ignoreError} from '@domain/errors';
import {inspectImage} from '@importer/inspectImage';

/**
 * Turns journal entries into stored photos. Every step is safe to repeat, so a
 * new capture, a retry and recovery at start share one path.
 */
export function createCaptureSaver({storage, jobLifecycle, events, onSaved}) {
  const {files, jobs, journal, photos} = storage;
  const unsavedEntries = new Map();

  function publishUnsavedCount() {
    events.emit('unsavedCountChanged', {unsavedCount: unsavedEntries.size});
  }

  function removeEntry(photoId) {
    if (unsavedEntries.delete(photoId)) {
      publishUnsavedCount();
    }
    journal.removeEntries([photoId]).catch(ignoreError);
  }

  async function insertRecord(photo) {
    const job =
      (photo.jobId && (await jobs.findJob(photo.jobId))) ||
      (await jobLifecycle.resolveCaptureJob(photo));
    return photos.insertPhoto({...photo, jobId: job.id});
  }

  async function isFileTruncated({filePath}) {
    try {
      await inspectImage(files, files.resolvePath(filePath));
      return false;
    } catch (error) {
      if (error.code === 'readFailed') {
        throw error;
      }
      return error.code === 'imageTruncated';
    }
  }

  /** Resolves to the Photo, or to null when the entry has no complete file. */
  async function storeEntry({photo, temporaryPath}, purpose) {
    // Recovery finds a moved or half-moved file only through its journal entry.
    const storedPhoto = await photos
      .findPhoto(photo.id)
      .finally(() => journal.waitForWrites(photo.id));
    if (storedPhoto) {
      return storedPhoto;
    }
    const isFileComplete =
      (await files.storeFile(temporaryPath, photo.filePath)) &&
      // The OS can clear the source of an interrupted move from the cache.
      !(purpose === 'retry' && (await isFileTruncated(photo)));
    return isFileComplete ? insertRecord(photo) : null;
  }

  /** Call it from a task of jobLifecycle.runInOrder(). Never rejects. */
  async function saveEntry(entry, purpose) {
    const {id, source} = entry.photo;
    let photo;
    try {
      photo = await storeEntry(entry, purpose);
    } catch {
      unsavedEntries.set(id, entry);
      publishUnsavedCount();
      events.emit('captureSaveFailed');
      // The earlier journal writes may have failed with it.
      journal.writeEntry(entry);
      return;
    }
    removeEntry(id);
    if (photo) {
      onSaved(photo, purpose);
    } else if (source === 'captured') {
      events.emit('captureLost');
    }
  }

  async function saveEntries(entries) {
    for (const entry of entries) {
      // An entry outlives its photo when its removal failed or was interrupted.
      if (await photos.isPhotoDeleted(entry.photo.id).catch(ignoreError)) {
        removeEntry(entry.photo.id);
      } else {
        await saveEntry(entry, 'retry');
      }
    }
  }

  /** Must be called before the first press, whose entry it would take for an old one. */
  function recoverCaptures() {
    const entries = journal.readEntries();
    return jobLifecycle.runInOrder(async () => saveEntries(await entries));
  }

  return {
    saveEntry,
    recoverCaptures,
    retryUnsavedCaptures: () =>
      jobLifecycle.runInOrder(() => saveEntries([...unsavedEntries.values()])),
  };
}
