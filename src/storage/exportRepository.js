import {getExportIndexKey, getExportLogKey} from './keys';

const EMPTY_INDEX = {exportIds: [], lastReportPaths: []};

export function createExportRepository({records, events}) {
  const readIndex = async jobId =>
    (await records.readRecord(getExportIndexKey(jobId))) ?? EMPTY_INDEX;

  /** Resolves to the relative paths of the job's last report, one per part. */
  async function loadLastReportPaths(jobId) {
    const {lastReportPaths} = await readIndex(jobId);
    events.emit('lastReportChanged', {jobId, lastReportPaths});
    return lastReportPaths;
  }

  /** Stores `exportLog` and makes `lastReportPaths` the job's last report. */
  async function insertExportLog(exportLog, lastReportPaths) {
    const {id, jobId} = exportLog;
    await records.updateRecord(getExportIndexKey(jobId), index => ({
      exportIds: [...(index ?? EMPTY_INDEX).exportIds, id],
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
