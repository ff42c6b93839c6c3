import {canExportReport, isWatermarkRequired} from '@domain/entitlements';
import {AppError, ignoreError} from '@domain/errors';
import {getParentDirectory} from '@domain/fileName';
import {toIsoString} from '@domain/time';
import {getReportDirectory} from '@storage/paths';

const REPORT_ROOT_DIRECTORY = getParentDirectory(getReportDirectory(''));

// The last report and freeExportsUsed are two records, and cannot be written
// atomically. This prefix lets the second be derived from the first.
const FREE_DIRECTORY_PREFIX = 'free-';

export async function readExistingJob(storage, jobId) {
  const job = await storage.jobs.findJob(jobId);
  if (!job) {
    throw new AppError('jobMissing', `Job "${jobId}" does not exist`);
  }
  return job;
}

const spendFreeExport = storage =>
  storage.settings.updateSettings({freeExportsUsed: 1});

async function hasFreeReport({files, exportLogs}, jobId) {
  const [path] = await exportLogs.loadLastReportPaths(jobId);
  return (
    path?.startsWith(`${getReportDirectory(jobId)}/${FREE_DIRECTORY_PREFIX}`) &&
    (await files.getFileInfo(files.resolvePath(path))) !== null
  );
}

/** Spends the free export if its report was stored but not yet counted. */
export async function settleFreeExport(storage) {
  const {files} = storage;
  const settings = storage.settings.getSettings();
  if (!isWatermarkRequired(settings) || !canExportReport(settings)) {
    return;
  }
  const rootPath = files.resolvePath(REPORT_ROOT_DIRECTORY);
  for (const jobId of await files.listDirectory(rootPath)) {
    if (await hasFreeReport(storage, jobId)) {
      await spendFreeExport(storage);
    }
  }
}

/** The export is committed once it is the last report, even if the log's own write then fails. */
async function commitExport({exportLogs}, exportLog, filePaths) {
  try {
    await exportLogs.insertExportLog(exportLog, filePaths);
  } catch (error) {
    const [lastPath] = await exportLogs.loadLastReportPaths(exportLog.jobId);
    if (lastPath !== filePaths[0]) {
      throw error;
    }
  }
}

async function rollBackExport({files, jobs, exportLogs}, jobId, directory) {
  await files.deletePath(files.resolvePath(directory));
  if (!(await jobs.findJob(jobId))) {
    await files.deletePath(files.resolvePath(getReportDirectory(jobId)));
    await exportLogs.removeExportLogs(jobId);
  }
}

/** Also removes what an interrupted export left in the job's directory. */
async function deleteOtherReports({files}, jobId, keptName) {
  const path = files.resolvePath(getReportDirectory(jobId));
  for (const name of await files.listDirectory(path)) {
    if (name !== keptName) {
      await files.deletePath(`${path}/${name}`);
    }
  }
}

const buildExportLog = ({exportId, services}, report, parts) => ({
  id: exportId,
  jobId: report.job.id,
  createdAt: toIsoString(services.clock.readTime().epochMs),
  watermarked: isWatermarkRequired(report.settings),
  hideTimestamps: report.hideTimestamps,
  pageCount: parts.reduce((total, part) => total + part.pageCount, 0),
});

/**
 * Makes `parts` the job's last report, and resolves to their relative paths.
 * Each export has its own directory, so a failure leaves the previous one intact.
 */
export async function storeReport(context, storage, report, parts) {
  const {files} = storage;
  const exportLog = buildExportLog(context, report, parts);
  const {id, jobId, watermarked} = exportLog;
  const directoryName = watermarked ? `${FREE_DIRECTORY_PREFIX}${id}` : id;
  const directory = `${getReportDirectory(jobId)}/${directoryName}`;
  const filePaths = parts.map(part => `${directory}/${part.fileName}`);
  try {
    await files.makeDirectory(files.resolvePath(directory));
    for (const [index, part] of parts.entries()) {
      await files.moveFile(part.filePath, files.resolvePath(filePaths[index]));
    }
    await commitExport(storage, exportLog, filePaths);
    // Checked last: any later deletion of the job removes all of the above.
    await readExistingJob(storage, jobId);
  } catch (error) {
    await rollBackExport(storage, jobId, directory).catch(ignoreError);
    await readExistingJob(storage, jobId);
    throw error;
  }
  if (watermarked) {
    // After a failure, settleFreeExport() repeats this before the next export.
    await spendFreeExport(storage).catch(ignoreError);
  }
  await deleteOtherReports(storage, jobId, directoryName).catch(ignoreError);
  return filePaths;
}
