import {compareSortIndex} from '@domain/collections';
import {ignoreError, LockedFieldError} from '@domain/errors';
import {PHOTO_DEFAULTS} from '@domain/photo';
import {normalizeLabel, normalizeNote} from '@domain/text';
import {getPhotoKey} from './keys';
import {applyPatch, assertWritable} from './schema';

const TEXT_FIELDS = ['label', 'note'];
const ADDRESS_FIELDS = ['address', 'street', 'addressSource'];
const WRITE_ONCE_FIELDS = ['sha256', 'pixelWidth', 'pixelHeight'];

/** Photo records. A field outside the lists above never changes after the insert. */
export function createPhotoRepository({
  records,
  indexes,
  deletedIds,
  events,
  getTimestamp,
}) {
  const loadedJobIds = new Set();
  let lastLabelSequenceNumber = 0;

  const isLive = photo =>
    photo !== null && !deletedIds.has(photo.id) && !deletedIds.has(photo.jobId);

  function publishPhotos(photos) {
    const livePhotos = photos.filter(isLive);
    events.emit('photosChanged', livePhotos);
    return livePhotos;
  }

  async function findPhoto(photoId) {
    const photo = await records.readRecord(getPhotoKey(photoId));
    return isLive(photo) ? photo : null;
  }

  async function isPhotoDeleted(photoId) {
    const photo = await records.readRecord(getPhotoKey(photoId));
    return deletedIds.has(photoId) || deletedIds.has(photo?.jobId);
  }

  async function readIndexedPhotos(jobId) {
    const {photos, staleIds} = await indexes.readContents(jobId);
    return {photos: photos.filter(isLive).sort(compareSortIndex), staleIds};
  }

  const listPhotos = async jobId => (await readIndexedPhotos(jobId)).photos;

  function pruneIndex(jobId) {
    return indexes.runExclusive(async () => {
      const {staleIds} = await readIndexedPhotos(jobId);
      await indexes.removePhotoIds(jobId, staleIds);
    });
  }

  /** Like listPhotos(), and publishes the result. */
  async function loadPhotos(jobId) {
    const {photos, staleIds} = await readIndexedPhotos(jobId);
    lastLabelSequenceNumber = photos.reduce(
      (maximum, photo) => Math.max(maximum, photo.labelSequenceNumber),
      lastLabelSequenceNumber,
    );
    loadedJobIds.add(jobId);
    events.emit('photosLoaded', {jobId, photos});
    if (staleIds.length > 0) {
      pruneIndex(jobId).catch(ignoreError);
    }
    return photos;
  }

  /** Resolves to `{photoCount, firstPhotos}`, reading at most `limit` records. */
  async function readJobSummary(jobId, limit = 1) {
    const indexedIds = await indexes.readPhotoIds(jobId);
    const photoIds = indexedIds.filter(id => !deletedIds.has(id));
    const firstPhotos = (
      await records.readRecords(photoIds.slice(0, limit).map(getPhotoKey))
    ).filter(photo => photo?.jobId === jobId);
    return {photoCount: photoIds.length, firstPhotos};
  }

  /** The counter continues from the job's own records, so a save writes no second key. */
  async function loadLabelSequence(jobId) {
    if (!loadedJobIds.has(jobId)) {
      await loadPhotos(jobId);
    }
  }

  function applyText(photo, {label, note}) {
    const patch = {};
    if (label !== undefined) {
      patch.label = normalizeLabel(label);
      patch.labelSequenceNumber = patch.label ? ++lastLabelSequenceNumber : 0;
    }
    if (note !== undefined) {
      patch.note = normalizeNote(note);
    }
    return applyPatch(photo, patch);
  }

  function insertPhoto(fields) {
    const {id, jobId} = fields;
    const key = getPhotoKey(id);
    return indexes.runExclusive(async () => {
      // An unreadable record counts as unused, so that its journal entry restores it.
      const isUsed = (await records.readRecord(key)) !== null;
      if (isUsed || deletedIds.has(id)) {
        throw new LockedFieldError('id');
      }
      if (fields.label) {
        await loadLabelSequence(jobId);
      }
      const sortIndex = await indexes.appendPhotoIds(jobId, [id]);
      const photo = applyText(
        {...PHOTO_DEFAULTS, ...fields, sortIndex, createdAt: getTimestamp()},
        fields,
      );
      await records.updateRecord(key, () => photo);
      publishPhotos([photo]);
      return photo;
    });
  }

  /** Skips deleted photos, so that a late result cannot bring one back. */
  async function updatePhotos(photoIds, updatePhoto) {
    return publishPhotos(
      await records.updateRecords(photoIds.map(getPhotoKey), (photo, index) =>
        isLive(photo) ? updatePhoto(photo, index) : photo,
      ),
    );
  }

  /** `patchesById` maps photo ids to `{label, note}`; either can be left out. */
  async function updatePhotoText(patchesById) {
    const photoIds = Object.keys(patchesById);
    photoIds.forEach(id => assertWritable(patchesById[id], TEXT_FIELDS));
    // Exclusive, so that edits keep their call order across the reads below.
    return indexes.runExclusive(async () => {
      const photos = await records.readRecords(photoIds.map(getPhotoKey));
      const jobIds = photos.filter(isLive).map(photo => photo.jobId);
      await Promise.all([...new Set(jobIds)].map(loadLabelSequence));
      return updatePhotos(photoIds, photo =>
        applyText(photo, patchesById[photo.id]),
      );
    });
  }

  async function updatePhotoAddress(photoId, patch) {
    assertWritable(patch, ADDRESS_FIELDS);
    await updatePhotos([photoId], photo => applyPatch(photo, patch));
  }

  async function setPhotoFileDetails(photoId, patch) {
    assertWritable(patch, WRITE_ONCE_FIELDS);
    await updatePhotos([photoId], photo => {
      const writableFields = WRITE_ONCE_FIELDS.filter(
        name => photo[name] === null || photo[name] === patch[name],
      );
      assertWritable(patch, writableFields);
      return applyPatch(photo, patch);
    });
  }

  function movePhotosToJob(photoIds, sourceJobId, jobId) {
    return indexes.runExclusive(async () => {
      if (sourceJobId === jobId) {
        return;
      }
      const firstSortIndex = await indexes.appendPhotoIds(jobId, photoIds);
      await updatePhotos(photoIds, (photo, index) => ({
        ...photo,
        jobId,
        sortIndex: firstSortIndex + index,
      }));
      events.emit('photosRemoved', {jobId: sourceJobId, photoIds});
      await indexes.removePhotoIds(sourceJobId, photoIds).catch(ignoreError);
    });
  }

  return {
    findPhoto,
    isPhotoDeleted,
    listPhotos,
    // Exclusive, so that an insert cannot fall between the read and its event.
    loadPhotos: jobId => indexes.runExclusive(() => loadPhotos(jobId)),
    readJobSummary,
    insertPhoto,
    updatePhotoText,
    updatePhotoAddress,
    setPhotoFileDetails,
    movePhotosToJob,
  };
}
