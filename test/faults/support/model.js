import {
  hashOriginal,
  pickLockedFields,
  readJobs,
  readPhotos,
} from './storedData';

/**
 * What the user may expect of the stored data. A photo or job has a `state`:
 *
 * - `optional`: its creation was not confirmed, so it may or may not appear.
 * - `unsaved`: a capture shown as not saved, which recovery must store.
 * - `stored`: it must be there.
 * - `deleting`: its deletion was not confirmed, so any part of it may be gone.
 * - `deleted`: it must not be there.
 *
 * `allowedValues` lists, per field, the last confirmed value and each later attempt.
 */
export function createModel(backends) {
  const model = {
    backends,
    photos: [],
    jobs: [],
    drafts: new Map(),
    freeExportJobIds: [],
    violations: [],
  };

  function addPhoto({sha256, measuredValues = {}, label = '', ...fields}) {
    model.photos.push({
      sha256,
      lockedValues: measuredValues,
      allowedValues: {label: [label], note: ['']},
      state: 'optional',
      ...fields,
    });
    return model.photos.at(-1);
  }

  /** A photo counts as confirmed once the app has shown it. */
  function observePhoto(record) {
    const sha256 = hashOriginal(backends, record);
    const photo =
      model.photos.find(({id}) => id === record.id) ??
      model.photos.find(other => !other.id && other.sha256 === sha256);
    if (!photo) {
      model.violations.push(`Photo ${record.id} is a duplicate or is damaged`);
      return;
    }
    if (!photo.id) {
      photo.id = record.id;
      photo.state = 'stored';
      photo.lockedValues = {...pickLockedFields(record), ...photo.lockedValues};
    }
    photo.jobId = record.jobId;
  }

  function observeJob({id, themeId, stampCorner}) {
    if (!model.jobs.some(job => job.id === id)) {
      const allowedValues = {
        status: ['active'],
        themeId: [themeId],
        stampCorner: [stampCorner],
      };
      model.jobs.push({id, state: 'stored', lockedValues: {}, allowedValues});
    }
  }

  /** Forgets what lived in memory only, and adopts what the next start will show. */
  function observeRestart() {
    model.drafts.clear();
    model.photos
      .filter(photo => photo.state === 'unsaved' && !photo.isJournaled)
      .forEach(photo => (photo.state = 'optional'));
    readJobs(backends).forEach(observeJob);
    readPhotos(backends).forEach(observePhoto);
  }

  return Object.assign(model, {
    addPhoto,
    observePhoto,
    observeJob,
    observeRestart,
  });
}

export function recordUpdate({allowedValues}, patch, isConfirmed) {
  for (const [name, value] of Object.entries(patch)) {
    allowedValues[name] = isConfirmed
      ? [value]
      : [...allowedValues[name], value];
  }
}
