import {ignoreError} from '@domain/errors';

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

  /** Resolves to the Photo, or to null when the entry has no file. */
  async function storeEntry({photo, temporaryPath}) {
    const [storedPhoto, hasFile] = await Promise.all([
      photos.findPhoto(photo.id),
      files.storeFile(temporaryPath, photo.filePath),
    ]);
    if (storedPhoto) {
      // An insert that landed after its timeout was never published.
      await photos.loadPhotos(storedPhoto.jobId);
      return storedPhoto;
    }
    return hasFile ? insertRecord(photo) : null;
  }

  /** Call it from a task of jobLifecycle.runInOrder(). Never rejects. */
  async function saveEntry(entry, purpose) {
    const {id, source} = entry.photo;
    let photo;
    try {
      photo = await storeEntry(entry);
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
