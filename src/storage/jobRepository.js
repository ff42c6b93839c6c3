import {LockedFieldError} from '@domain/errors';
import {buildJob} from '@domain/job';
import {getJobKey, KEYS} from './keys';
import {applyPatch, assertWritable} from './schema';

const WRITABLE_FIELDS = [
  'title',
  'titleEdited',
  'startStreet',
  'status',
  'themeId',
  'stampCorner',
  'isNewVisitDismissed',
];

export function createJobRepository({
  records,
  photos,
  deletedIds,
  events,
  getTimestamp,
}) {
  const isLive = job => job !== null && !deletedIds.has(job.id);

  function publishJobs(jobs) {
    const liveJobs = jobs.filter(isLive);
    events.emit('jobsChanged', liveJobs);
    return liveJobs;
  }

  async function readJobIds() {
    const jobIds = await records.readRecord(KEYS.jobIndex);
    if (!records.isUnreadable(KEYS.jobIndex)) {
      return jobIds ?? [];
    }
    return records.repairRecord(KEYS.jobIndex, await records.listIds('job'));
  }

  async function updateJobIndex(updateIds) {
    const jobIds = await readJobIds();
    await records.updateRecord(KEYS.jobIndex, stored =>
      updateIds(stored ?? jobIds),
    );
  }

  /** Replaces an unreadable job with a closed one, which keeps its photos reachable. */
  async function rebuildJob(id) {
    const [firstPhoto] = await photos.listPhotos(id);
    const createdAt = firstPhoto?.createdAt ?? getTimestamp();
    const startUtcOffsetMin = firstPhoto?.utcOffsetMin ?? 0;
    const job = {
      ...buildJob({id, startedAt: createdAt, startUtcOffsetMin, createdAt}),
      status: 'closed',
    };
    return records.repairRecord(getJobKey(id), job);
  }

  async function readJobs(jobIds) {
    const liveIds = jobIds.filter(id => !deletedIds.has(id));
    const jobs = await records.readRecords(liveIds.map(getJobKey));
    for (const [index, id] of liveIds.entries()) {
      if (records.isUnreadable(getJobKey(id))) {
        jobs[index] = await rebuildJob(id);
      }
    }
    return jobs.filter(isLive);
  }

  const findJob = async jobId => (await readJobs([jobId]))[0] ?? null;

  /** Resolves to every job in order of creation. */
  const listJobs = async () => readJobs(await readJobIds());

  /** Publishes the newest `limit` jobs. The index can hold ids without a record. */
  async function loadJobs(limit = Infinity) {
    const unreadIds = [...(await readJobIds())];
    let jobs = [];
    while (jobs.length < limit && unreadIds.length > 0) {
      jobs = [
        ...(await readJobs(unreadIds.splice(jobs.length - limit))),
        ...jobs,
      ];
    }
    return publishJobs(jobs);
  }

  async function insertJob(job) {
    const key = getJobKey(job.id);
    if ((await records.readRecord(key)) !== null) {
      throw new LockedFieldError('id');
    }
    await updateJobIndex(jobIds => [...jobIds, job.id]);
    publishJobs([await records.updateRecord(key, () => job)]);
  }

  /** `getPatch(job)` runs under the record's lock, so it sees the latest value. */
  async function updateJob(jobId, getPatch) {
    let isChanged = false;
    const updatedJob = await records.updateRecord(getJobKey(jobId), job => {
      if (!isLive(job)) {
        return job;
      }
      const patch = getPatch(job);
      assertWritable(patch, WRITABLE_FIELDS);
      isChanged = applyPatch(job, patch) !== job;
      return isChanged ? {...job, ...patch, updatedAt: getTimestamp()} : job;
    });
    if (isChanged) {
      publishJobs([updatedJob]);
    }
  }

  return {
    findJob,
    listJobs,
    loadJob: async jobId => publishJobs([await findJob(jobId)]),
    loadJobs,
    insertJob,
    updateJob,
    removeJobId: jobId =>
      updateJobIndex(jobIds => jobIds.filter(id => id !== jobId)),
  };
}
