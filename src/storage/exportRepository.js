import {getExportIndexKey, getExportLogKey, getExportLogPrefix} from './keys';

export function createExportRepository({records, events}) {
  async function readIndex(jobId) {
    const key = getExportIndexKey(jobId);
    const index = await records.readRecord(key);
    if (!records.isUnreadable(key)) {
      return index ?? {exportIds: [], lastReportPaths: []};
    }
    const exportIds = await records.listIds(getExportLogPrefix(jobId));
    return records.repairRecord(key, {exportIds, lastReportPaths: []});
  }

  /** Resolves to the relative paths of the job's last report, one per part. */
  async function loadLastReportPaths(jobId) {
    const {lastReportPaths} = await readIndex(jobId);
    events.emit('lastReportChanged', {jobId, lastReportPaths});
    return lastReportPaths;
  }

  /** Stores `exportLog` and makes `lastReportPaths` the job's last report. */
  async function insertExportLog(exportLog, lastReportPaths) {
    const {id, jobId} = exportLog;
    const index = await readIndex(jobId);
    await records.updateRecord(getExportIndexKey(jobId), stored => ({
      exportIds: [...(stored ?? index).exportIds, id],
      lastReportPaths,
    }));
    events.emit('lastReportChanged', {jobId, lastReportPaths});
    await records.updateRecord(getExportLogKey(jobId, id), () => exportLog);
  }

  async function removeExportLogs(jobId) {
    const {exportIds} = await readIndex(jobId);
    await records.removeRecords(
      exportIds.map(id => getExportLogKey(jobId, id)),
    );
    await records.removeRecords([getExportIndexKey(jobId)]);
  }

  return {loadLastReportPaths, insertExportLog, removeExportLogs};
}
