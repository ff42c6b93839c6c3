import {assertEntitled, canExportReport} from '@domain/entitlements';
import {AppError, ignoreError} from '@domain/errors';
import {createKeyLocks} from '@storage/keyLocks';
import {CancelledError, createCancellation} from './cancellation';
import {createExportContext} from './exportContext';
import {prepareImages} from './reportImages';
import {renderParts} from './reportParts';
import {readExistingJob, settleFreeExport, storeReport} from './reportStore';

const EXPORT_LOCK = ['export'];

async function readSnapshot(storage, jobId) {
  const settings = storage.settings.getSettings();
  assertEntitled(canExportReport(settings), 'exports');
  const [job, photos] = await Promise.all([
    readExistingJob(storage, jobId),
    storage.photos.listPhotos(jobId),
  ]);
  if (photos.length === 0) {
    throw new AppError('emptyJob', `Job "${jobId}" has no photos`);
  }
  return {job, photos, settings};
}

/** Create it once, at start: it also completes a free export that a kill interrupted. */
export function createReportExporter({services, storage, translate}) {
  const runExclusive = createKeyLocks();
  runExclusive(EXPORT_LOCK, () => settleFreeExport(storage)).catch(ignoreError);

  async function buildReport(context, options) {
    const {jobId, hideTimestamps = false, includeMap, onProgress} = options;
    await context.runStep(() => settleFreeExport(storage));
    const snapshot = await context.runStep(() => readSnapshot(storage, jobId));
    const report = {...snapshot, hideTimestamps, includeMap, translate};
    await context.createDirectory();
    const images = await prepareImages(context, report, onProgress).catch(
      async error => {
        // Deleting the job removes its files, and is then the cause to name.
        await context.runStep(() => readExistingJob(storage, jobId));
        throw error;
      },
    );
    return {report, parts: await renderParts(context, report, images)};
  }

  async function runExport(cancellation, options) {
    const context = createExportContext({
      services,
      files: storage.files,
      cancellation,
      runExclusive,
    });
    try {
      const {report, parts} = await buildReport(context, options);
      cancellation.disableCancellation();
      return {filePaths: await storeReport(context, storage, report, parts)};
    } finally {
      await context.deleteDirectory();
    }
  }

  /**
   * Resolves to `{filePaths}`, one per part and relative to the data directory,
   * or to null when `options.signal` aborts before the report is being stored.
   */
  async function exportReport(options) {
    const cancellation = createCancellation(options.signal);
    try {
      return await cancellation.runStep(() =>
        runExclusive(EXPORT_LOCK, () => runExport(cancellation, options)),
      );
    } catch (error) {
      if (error instanceof CancelledError) {
        return null;
      }
      throw error;
    }
  }

  return {exportReport};
}
