import {createReportFixture, repeatPhoto, startExporter} from './reportFixture';
import {exportDocument} from './reportDocument';

const FREE_LIMIT = {name: 'FreeLimitError', limit: 'exports'};
const WRITE_CALLS = {
  fileSystem: ['makeDirectory', 'moveFile', 'deletePath'],
  keyValueStore: ['setMany'],
};

/** Awaits `onWrite()` before each write to a file or a record. */
function interceptWrites(services, onWrite) {
  for (const [serviceName, callNames] of Object.entries(WRITE_CALLS)) {
    for (const callName of callNames) {
      const original = services[serviceName][callName];
      services[serviceName][callName] = async (...args) => {
        await onWrite(...args);
        return original(...args);
      };
    }
  }
}

function refuseRecordWrites(services, keyPrefix) {
  const {setMany} = services.keyValueStore;
  return jest
    .spyOn(services.keyValueStore, 'setMany')
    .mockImplementation(entries =>
      Object.keys(entries)[0].startsWith(keyPrefix)
        ? Promise.reject(new Error('Disk is full'))
        : setMany(entries),
    );
}

const copyBackends = backends => ({
  ...backends,
  records: new Map(backends.records),
  files: new Map(backends.files),
  directories: new Set(backends.directories),
});

test('stores the report, its log and the spent free export', async () => {
  const fixture = await createReportFixture({photos: repeatPhoto(3)});
  const progress = [];
  const {filePaths} = await fixture.exportJob({
    includeMap: true,
    onProgress: value => progress.push(value),
  });

  expect(filePaths).toEqual([
    expect.stringMatching(
      `^reports/${fixture.jobId}/[^/]+/2025-03-14 – Alder Street.pdf$`,
    ),
  ]);
  expect(fixture.listFiles('/data/reports')).toEqual([`/data/${filePaths[0]}`]);
  expect(fixture.listFiles('/cache')).toEqual([]);
  expect(
    await fixture.storage.exportLogs.loadLastReportPaths(fixture.jobId),
  ).toEqual(filePaths);
  expect(fixture.readExportLogs()).toEqual([
    {
      id: expect.any(String),
      jobId: fixture.jobId,
      createdAt: expect.stringMatching(/^2025-03-14T14:4/),
      watermarked: true,
      hideTimestamps: false,
      pageCount: 3,
    },
  ]);
  expect(fixture.readFreeExportsUsed()).toBe(1);
  expect(progress).toEqual(
    [0, 1, 2, 3].map(completedCount => ({completedCount, totalCount: 3})),
  );
});

test('two concurrent exports on Free give one report', async () => {
  const fixture = await createReportFixture();
  const [first, second] = await Promise.allSettled([
    fixture.exportJob(),
    fixture.exportJob(),
  ]);

  expect(first.status).toBe('fulfilled');
  expect(second.reason).toMatchObject(FREE_LIMIT);
  expect(fixture.pdfRequests).toHaveLength(1);
  expect(fixture.readFreeExportsUsed()).toBe(1);
});

test('a Pro export replaces the previous report and spends nothing, even after a refund', async () => {
  const fixture = await createReportFixture({settings: {isPro: true}});
  await fixture.exportJob();
  const {filePaths} = await fixture.exportJob();

  expect(fixture.listFiles('/data/reports')).toEqual([`/data/${filePaths[0]}`]);
  await fixture.storage.settings.updateSettings({isPro: false});
  await fixture.exportJob();
  expect(fixture.readExportLogs().map(log => log.watermarked)).toEqual([
    false,
    false,
    true,
  ]);
});

test('ignores edits made after the export started', async () => {
  const fixture = await createReportFixture({photos: [{note: 'Before'}]});
  const [photo] = await fixture.storage.photos.listPhotos(fixture.jobId);
  const {resizeImage} = fixture.services.imageResizer;
  fixture.services.imageResizer.resizeImage = async request => {
    await fixture.storage.photos.updatePhotoText({[photo.id]: {note: 'After'}});
    await fixture.storage.jobs.updateJob(fixture.jobId, () => ({
      title: 'After',
    }));
    return resizeImage(request);
  };
  const {text} = await exportDocument(fixture);

  expect(text).toContain('Before');
  expect(text).not.toContain('After');
});

test.each([
  ['emptyJob', {}],
  ['jobMissing', {jobId: 'unknown'}],
])('rejects with %s', async (code, options) => {
  const fixture = await createReportFixture({photos: []});

  await expect(fixture.exportJob(options)).rejects.toMatchObject({code});
  expect(fixture.readFreeExportsUsed()).toBe(0);
});

test('a failed commit keeps the previous report', async () => {
  const fixture = await createReportFixture({settings: {isPro: true}});
  const {filePaths} = await fixture.exportJob();
  refuseRecordWrites(fixture.services, 'exportIndex');

  await expect(fixture.exportJob()).rejects.toMatchObject({
    code: 'writeFailed',
  });
  expect(fixture.listFiles('/data/reports')).toEqual([`/data/${filePaths[0]}`]);
  expect(
    await fixture.storage.exportLogs.loadLastReportPaths(fixture.jobId),
  ).toEqual(filePaths);
});

test.each(['exportLog', 'settings'])(
  'a failed %s write still delivers exactly one free report',
  async keyPrefix => {
    const fixture = await createReportFixture();
    const setMany = refuseRecordWrites(fixture.services, keyPrefix);
    const {filePaths} = await fixture.exportJob();
    setMany.mockRestore();

    await expect(fixture.exportJob()).rejects.toMatchObject(FREE_LIMIT);
    expect(fixture.listFiles('/data/reports')).toEqual([
      `/data/${filePaths[0]}`,
    ]);
    expect(fixture.readFreeExportsUsed()).toBe(1);
  },
);

test('after a kill at any write, the free export is spent if and only if its report exists', async () => {
  const fixture = await createReportFixture();
  const {jobId} = fixture;
  const killStates = [];
  interceptWrites(fixture.services, () =>
    killStates.push(copyBackends(fixture.backends)),
  );
  await fixture.exportJob();

  const outcomes = new Set();
  for (const backends of killStates) {
    const restarted = await startExporter({backends});
    const readLastPaths = () =>
      restarted.storage.exportLogs.loadLastReportPaths(jobId);
    const hadReport = (await readLastPaths()).length > 0;
    const [retry] = await Promise.allSettled([restarted.exportReport({jobId})]);
    outcomes.add(hadReport);

    expect(retry.reason?.name).toBe(hadReport ? 'FreeLimitError' : undefined);
    expect(restarted.listFiles('/data/reports')).toEqual([
      `/data/${(await readLastPaths())[0]}`,
    ]);
    expect(restarted.readFreeExportsUsed()).toBe(1);
  }
  expect(outcomes).toEqual(new Set([false, true]));
});

test('an uncounted free report is counted at start, before its job can be deleted', async () => {
  const fixture = await createReportFixture();
  refuseRecordWrites(fixture.services, 'settings');
  await fixture.exportJob();
  expect(fixture.readFreeExportsUsed()).toBe(0);

  await startExporter({backends: fixture.backends});
  await new Promise(resolve => setTimeout(resolve));
  expect(fixture.readFreeExportsUsed()).toBe(1);
});

test('deleting the job before any write of the export leaves nothing behind', async () => {
  let rejectionCount = 0;
  for (
    let writeIndex = 0, writeCount = 1;
    writeIndex < writeCount;
    writeIndex++
  ) {
    const fixture = await createReportFixture({settings: {isPro: true}});
    let deletion;
    writeCount = 0;
    interceptWrites(fixture.services, async () => {
      if (writeCount++ === writeIndex) {
        deletion = fixture.jobLifecycle.deleteJob(fixture.jobId);
        await new Promise(resolve => setTimeout(resolve));
      }
    });
    const [{reason}] = await Promise.allSettled([fixture.exportJob()]);
    if (!deletion) {
      break;
    }
    await deletion;
    rejectionCount += reason ? 1 : 0;

    expect([undefined, 'jobMissing']).toContain(reason && String(reason.code));
    expect(fixture.listFiles('/')).toEqual([]);
    const names = [
      ...fixture.backends.records.keys(),
      ...fixture.backends.directories,
    ];
    expect(names.filter(name => name.includes(fixture.jobId))).toEqual([]);
  }
  expect(rejectionCount).toBeGreaterThan(4);
});
