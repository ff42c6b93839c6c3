import {AppError, ignoreError} from '@domain/errors';
import {importPhoto} from '@importer/importPhoto';

export const editPhotoText =
  (photoId, patch) =>
  (_dispatch, _getState, {storage}) =>
    storage.autosaver.setDraft(photoId, patch);

/** Returns a photo's label and note, including edits that are not stored yet. */
export const getPhotoText =
  ({id, label, note}) =>
  (_dispatch, _getState, {storage}) => ({
    label,
    note,
    ...storage.autosaver.getDraft(id),
  });

/** Never rejects: the autosaver reports a failure and retries by itself. */
export const flushPhotoText =
  () =>
  (_dispatch, _getState, {storage}) =>
    storage.autosaver.flushDrafts().catch(ignoreError);

/** `labelsById` maps photo ids to their new labels. */
export const setPhotoLabels = labelsById => dispatch => {
  for (const [photoId, label] of Object.entries(labelsById)) {
    dispatch(editPhotoText(photoId, {label}));
  }
  return dispatch(flushPhotoText());
};

export const deletePhoto =
  photo =>
  (_dispatch, _getState, {storage}) =>
    storage.deletions.deletePhoto(photo);

/** Resolves to the picked file's temporary path, or to null when cancelled. */
export const pickImage =
  () =>
  async (_dispatch, _getState, {services}) => {
    try {
      return (await services.imagePicker.pickImage())?.filePath ?? null;
    } catch (cause) {
      throw new AppError('pickerFailed', cause.message, {cause});
    }
  };

export const importPickedImage =
  (jobId, filePath) =>
  async (_dispatch, _getState, {services, storage, jobLifecycle, capture}) => {
    const photo = await importPhoto(
      {storage, jobLifecycle, clock: services.clock},
      {jobId, filePath},
    );
    capture.completePhotos([photo]);
    return photo;
  };

export const getFileUri =
  relativePath =>
  (_dispatch, _getState, {storage: {files}}) =>
    files.getFileUri(files.resolvePath(relativePath)).catch(() => null);
