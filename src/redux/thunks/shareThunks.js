import pTimeout from 'p-timeout';
import uuid from 'react-native-uuid';
import {SECOND_MS} from '@constants/limits';
import {AppError, ignoreError} from '@domain/errors';
import {getExtension, getFileName, toBaseName} from '@domain/fileName';
import {EXPORT_DIRECTORY} from '@report/exportContext';
import {selectJob, selectJobPhotos} from '../selectors';
import {toastShown} from '../slices/feedbackSlice';
import {flushPhotoText} from './photoThunks';

const VIEW_CAPTURE_TIMEOUT_MS = 15 * SECOND_MS;
const SHARE_DIRECTORY = 'share';
const TEMPORARY_DIRECTORIES = [SHARE_DIRECTORY, EXPORT_DIRECTORY];

const MIME_TYPES = {
  jpg: 'image/jpeg',
  json: 'application/json',
  pdf: 'application/pdf',
};

/** Runs at start and not after a share, because the receiving app can read a copy late. */
export const clearTemporaryFiles =
  () =>
  (_dispatch, _getState, {storage: {files}}) => {
    for (const name of TEMPORARY_DIRECTORIES) {
      files.deletePath(`${files.cacheDirectory}/${name}`).catch(ignoreError);
    }
  };

/**
 * Has each item's `writeFile(path)` create its file in the cache, the only
 * directory that Android can share from, and opens the share sheet.
 */
export const shareFiles =
  items =>
  async (dispatch, _getState, {services, storage: {files}}) => {
    const directory = `${files.cacheDirectory}/${SHARE_DIRECTORY}/${uuid.v4()}`;
    const filePaths = items.map(item => `${directory}/${item.fileName}`);
    await files.makeDirectory(directory);
    await Promise.all(
      items.map((item, index) => item.writeFile(filePaths[index])),
    );
    const extension = getExtension(filePaths[0]);
    const mimeType = MIME_TYPES[extension] ?? `image/${extension}`;
    // Not awaited: on iOS the promise can stay pending.
    services.shareSheet
      .shareFiles({filePaths, mimeType})
      .catch(() => dispatch(toastShown({messageKey: 'errors.shareFailed'})));
  };

function createCopyItem(files, relativePath, fileName) {
  const sourcePath = files.resolvePath(relativePath);
  async function writeFile(path) {
    if (!(await files.getFileInfo(sourcePath))) {
      throw new AppError('fileMissing', 'The file to share does not exist');
    }
    await files.copyFile(sourcePath, path);
  }
  return {fileName, writeFile};
}

function getPhotoBaseName(state, {id, jobId}) {
  const index = selectJobPhotos(state, jobId).findIndex(
    photo => photo.id === id,
  );
  return `${toBaseName(selectJob(state, jobId).title)} ${index + 1}`;
}

/** Stores pending edits and waits for addresses, so that stamps are final. */
export const finalizeStamps =
  photos =>
  async (_dispatch, _getState, {storage, capture}) => {
    await storage.autosaver.flushDrafts();
    await capture.waitForAddresses(photos);
  };

/** Resolves to the record of `photo` with its final stamp and size, or to null once deleted. */
export const loadFinalPhoto =
  photo =>
  async (dispatch, _getState, {storage, capture}) => {
    await dispatch(finalizeStamps([photo]));
    if (photo.pixelWidth === null) {
      await capture.completeFileDetails([photo]);
    }
    return storage.photos.findPhoto(photo.id);
  };

export const shareOriginal =
  photo =>
  async (dispatch, getState, {storage}) => {
    // The original holds no text, so a failed save must not prevent rescuing it.
    await dispatch(flushPhotoText());
    const fileName = `${getPhotoBaseName(getState(), photo)} original.${getExtension(photo.filePath)}`;
    await dispatch(
      shareFiles([createCopyItem(storage.files, photo.filePath, fileName)]),
    );
  };

/** Shares a JPEG of the view at `viewRef`, which shows `photo` with its stamp. */
export const shareStampedView =
  (photo, viewRef) =>
  async (dispatch, getState, {services, storage}) => {
    const {filePath} = await pTimeout(
      services.viewCapture.captureView(viewRef),
      {milliseconds: VIEW_CAPTURE_TIMEOUT_MS},
    ).catch(cause => {
      throw new AppError('stampFailed', cause.message, {cause});
    });
    const fileName = `${getPhotoBaseName(getState(), photo)}.jpg`;
    const writeFile = path => storage.files.moveFile(filePath, path);
    await dispatch(shareFiles([{fileName, writeFile}])).finally(() =>
      storage.files.deletePath(filePath).catch(ignoreError),
    );
  };

export const shareReport =
  relativePaths =>
  (dispatch, _getState, {storage}) =>
    dispatch(
      shareFiles(
        relativePaths.map(path =>
          createCopyItem(storage.files, path, getFileName(path)),
        ),
      ),
    );
