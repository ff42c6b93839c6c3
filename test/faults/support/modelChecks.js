import {
  findKeysAndPaths,
  hashOriginal,
  readJobPhotos,
  readJobs,
  readPhotos,
  readRecord,
} from './storedData';

function* findRecordViolations(item, record) {
  if (item.state === (record ? 'deleted' : 'stored')) {
    yield record ? 'returned after its deletion' : 'is lost';
  }
  if (!record) {
    return;
  }
  for (const [name, value] of Object.entries(item.lockedValues)) {
    if (record[name] !== value) {
      yield `has locked ${name} ${record[name]}, expected ${value}`;
    }
  }
  for (const [name, values] of Object.entries(item.allowedValues)) {
    if (!values.includes(record[name])) {
      yield `has ${name} "${record[name]}", expected one of "${values}"`;
    }
  }
}

function* findViolations({backends, jobs, photos}) {
  const records = [...readJobs(backends), ...readPhotos(backends)];
  const recordsById = new Map(records.map(record => [record.id, record]));
  if (recordsById.size < records.length) {
    yield 'An index lists a record twice';
  }
  for (const item of [...jobs, ...photos]) {
    const record = recordsById.get(item.id);
    const name = `${item.sha256 ? 'Photo' : 'Job'} ${item.id}`;
    for (const violation of findRecordViolations(item, record)) {
      yield `${name} ${violation}`;
    }
    if (record && item.sha256 && item.state === 'stored') {
      const hashes = [
        hashOriginal(backends, record),
        record.sha256 ?? item.sha256,
      ];
      if (hashes.some(hash => hash !== item.sha256)) {
        yield `${name} has a missing or changed original`;
      }
    }
  }
}

function* findFreeLimitViolations({backends, freeExportJobIds}) {
  const jobs = readJobs(backends);
  if (jobs.filter(job => job.status === 'active').length > 1) {
    yield 'Free has several active jobs';
  }
  if (jobs.some(job => job.themeId !== 'proof')) {
    yield 'Free has a Pro theme';
  }
  if (freeExportJobIds.length > 1) {
    yield 'Free has exported twice';
  }
}

/** Holds after every step, since the process can die at any moment. */
export function expectDurableData(app, model) {
  expect([
    ...model.violations,
    ...findViolations(model),
    ...(app.device.getState().isProOwned ? [] : findFreeLimitViolations(model)),
  ]).toEqual([]);
}

/** Compares the settings, and every job and photo list that Redux has loaded. */
export function expectReduxToMatchStorage({getState, backends}) {
  const {settings, jobs, photos} = getState();
  const storedJobs = readJobs(backends);
  expect(settings).toMatchObject(readRecord(backends, 'settings') ?? {});
  for (const job of Object.values(jobs.byId)) {
    expect(job).toEqual(storedJobs.find(({id}) => id === job.id));
  }
  for (const [jobId, jobPhotos] of Object.entries(photos)) {
    expect(jobPhotos).toEqual(readJobPhotos(backends, jobId));
  }
}

/** Holds after a start without faults, once every job has been opened. */
export function expectCompleteRecovery(app, model) {
  const {backends} = model;
  const items = [...model.jobs, ...model.photos];
  const deletedIds = items
    .filter(item => item.state === 'deleted')
    .map(item => item.id);
  expect({
    unsavedPhotos: items.filter(item => item.state === 'unsaved'),
    unsavedCount: app.getState().camera.unsavedCount,
    jobCount: Object.keys(app.getState().jobs.byId).length,
    // Text that failed to parse is never discarded, not even by a delete.
    deletedData: findKeysAndPaths(backends, deletedIds).filter(
      name => !name.endsWith('.unreadable'),
    ),
    journal: readRecord(backends, 'journal'),
    tombstones: readRecord(backends, 'tombstones'),
  }).toEqual({
    unsavedPhotos: [],
    unsavedCount: 0,
    jobCount: readJobs(backends).length,
    deletedData: [],
    journal: null,
    tombstones: null,
  });
  expectReduxToMatchStorage(app);
}
