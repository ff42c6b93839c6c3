import {finalizeStamps} from './shareThunks';

/** Resolves to `{filePaths}`, or to null when `options.signal` is aborted. */
export const exportReport =
  options =>
  async (dispatch, _getState, {storage, jobLifecycle, reportExporter}) => {
    const {jobId, signal} = options;
    // Reading in order includes the captures that are still being saved.
    const preparation = jobLifecycle
      .runInOrder(() => storage.photos.listPhotos(jobId))
      .then(photos => dispatch(finalizeStamps(photos)));
    await Promise.race([
      preparation,
      new Promise(resolve => signal.addEventListener('abort', resolve)),
    ]);
    return signal.aborted ? null : reportExporter.exportReport(options);
  };
