import {randomUUID} from 'node:crypto';
import {createJobLifecycle} from '@jobs/jobLifecycle';
import {createReportExporter} from '@report/exportReport';
import {openStorage} from '@storage/openStorage';
import {getPhotoPath} from '@storage/paths';
import {createI18n} from '@translations/createI18n';
import {createJpeg, createTestServices} from '../support/createTestServices';

const CAPTURE_TIME = '2025-03-14T14:42:00.000Z';

const CAPTURE = {
  source: 'captured',
  dateSource: 'device',
  takenAt: CAPTURE_TIME,
  fixTimestamp: CAPTURE_TIME,
  tzId: 'America/Chicago',
  utcOffsetMin: -300,
  lat: 39.781721,
  lng: -89.650148,
  accuracyM: 6,
  headingDeg: 274,
  headingRef: 'true',
  address: '418 Alder Street, Springfield, IL',
  addressSource: 'geocoded',
};

export const IMPORT_WITHOUT_GPS = {
  ...Object.fromEntries(Object.keys(CAPTURE).map(name => [name, null])),
  source: 'imported',
  dateSource: 'exif',
  takenAt: '2024-11-02T18:30:00.000Z',
  addressSource: 'none',
};

export const repeatPhoto = (count, fields = {}) => Array(count).fill(fields);

/** Starts storage and the exporter on the fakes. Reusing `options.backends` is a restart. */
export async function startExporter(options) {
  const environment = createTestServices(options);
  const {services, backends} = environment;
  const storage = await openStorage(services);
  const translate = createI18n(services.locale.getLanguageCodes()).t;
  return {
    ...environment,
    ...createReportExporter({services, storage, translate}),
    storage,
    jobLifecycle: createJobLifecycle({storage, clock: services.clock}),
    listFiles: prefix =>
      [...backends.files.keys()].filter(path => path.startsWith(prefix)),
    readExportLogs: () =>
      [...backends.records]
        .filter(([key]) => key.startsWith('exportLog:'))
        .map(([, text]) => JSON.parse(text)),
    readFreeExportsUsed: () =>
      JSON.parse(backends.records.get('settings')).freeExportsUsed,
  };
}

async function insertPhoto(
  {storage, backends},
  jobId,
  {bytes = createJpeg({width: 80, height: 60}), ...fields},
) {
  const id = randomUUID();
  const filePath = getPhotoPath(id, 'jpg');
  if (bytes) {
    backends.files.set(storage.files.resolvePath(filePath), bytes);
  }
  await storage.photos.insertPhoto({
    ...CAPTURE,
    ...fields,
    id,
    jobId,
    filePath,
  });
}

/** One job. Each of `photos` overrides a capture's fields, and its `bytes` can be null for no file. */
export async function createReportFixture({
  photos = [{}],
  job = {},
  settings = {},
  deviceState = {},
} = {}) {
  const fixture = await startExporter({
    deviceState: {clockStartTime: CAPTURE_TIME, ...deviceState},
  });
  const {storage, jobLifecycle, exportReport} = fixture;
  const {id: jobId} = await jobLifecycle.createJob();
  await storage.settings.updateSettings(settings);
  await storage.jobs.updateJob(jobId, () => ({
    title: '2025-03-14 – Alder Street',
    ...job,
  }));
  for (const photo of photos) {
    await insertPhoto(fixture, jobId, photo);
  }
  const exportJob = options =>
    exportReport({jobId, hideTimestamps: false, includeMap: false, ...options});
  return {...fixture, jobId, exportJob};
}
