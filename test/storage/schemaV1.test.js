import {installFakeTimers, launchApp} from '../faults/support/appProcess';
import {
  findKeysAndPaths,
  hashOriginal,
  readRecord,
} from '../faults/support/storedData';
import fixture from '../fixtures/schema-v1.json';
import {createBackends} from '../support/createTestServices';

// The fixture is what version 1.0.0 stored. Never regenerate it: every later
// release must open the same bytes.

const CLOSED_JOB_ID = '9203d0e3-ad95-4552-816c-c30af52ae195';
const CURRENT_JOB_ID = '11f62a79-04d7-4977-a8e6-25068a6acdf0';
const DELETED_PHOTO_ID = 'b3e1d10c-f6a3-48f7-8673-b85f3920295a';
const EXPORT_ID = 'd9eb3d74-31ad-4183-be1a-0bfb02466cba';

const GEOCODED_ADDRESS = {
  address: '418 Alder Street, Springfield, IL',
  street: 'Alder Street',
  addressSource: 'geocoded',
};
const CAPTURE_VALUES = {
  source: 'captured',
  dateSource: 'device',
  tzId: 'America/Chicago',
  utcOffsetMin: -300,
  pixelWidth: 6,
  pixelHeight: 8,
};
const IMPORT_VALUES = {
  source: 'imported',
  accuracyM: null,
  fixTimestamp: null,
  headingDeg: null,
  headingRef: null,
};

let app;

installFakeTimers();

beforeEach(async () => {
  const files = Object.entries(fixture.base64Files).map(([path, text]) => [
    path,
    Uint8Array.from(Buffer.from(text, 'base64')),
  ]);
  app = await launchApp({
    // Offline, so that neither the geocoder nor the store changes a record.
    deviceState: {isOnline: false},
    backends: {
      ...createBackends(),
      records: new Map(Object.entries(fixture.records)),
      files: new Map(files),
    },
  });
  await app.openAllJobs();
});

test('opens without a message', () => {
  expect(app.getState()).toMatchObject({
    feedback: {toast: null},
    camera: {unsavedCount: 0, lostCount: 0},
  });
});

test('reads the settings', () => {
  expect(app.getState().settings).toMatchObject({
    companyName: 'Alder Roofing',
    logoPath: 'logos/7bec2e18-224c-466f-a0b3-639fa5581e82.png',
    logoAspectRatio: 2,
    isPro: true,
    freeExportsUsed: 1,
    lastKnownAddress: '418 Alder Street, Springfield, IL',
    lastKnownAddressAt: '2025-03-14T14:43:52.000Z',
    lastKnownAddressLat: 39.781721,
    lastKnownAddressLng: -89.650148,
    crashReports: false,
    currentJobId: CURRENT_JOB_ID,
  });
});

test('reads the jobs', () => {
  expect(app.getState().jobs.byId).toMatchObject({
    [CLOSED_JOB_ID]: {
      title: 'Unit 4 move-out',
      titleEdited: true,
      startedAt: '2025-03-14T14:42:00.000Z',
      startUtcOffsetMin: -300,
      startStreet: 'Alder Street',
      status: 'closed',
      themeId: 'site',
      stampCorner: 'tr',
      isNewVisitDismissed: false,
      createdAt: '2025-03-14T14:42:00.000Z',
      updatedAt: '2025-03-14T14:44:00.000Z',
    },
    [CURRENT_JOB_ID]: {
      title: '2025-03-14',
      titleEdited: false,
      startedAt: '2025-03-14T14:44:00.000Z',
      startStreet: null,
      status: 'active',
      themeId: 'proof',
      stampCorner: 'bl',
    },
  });
});

test('reads a capture and imports with and without metadata', () => {
  expect(app.getState().photos[CLOSED_JOB_ID]).toMatchObject([
    {
      ...CAPTURE_VALUES,
      ...GEOCODED_ADDRESS,
      id: '686586f4-5f10-4ab9-9880-52d870ba8c3f',
      jobId: CLOSED_JOB_ID,
      filePath: 'photos/686586f4-5f10-4ab9-9880-52d870ba8c3f.jpg',
      takenAt: '2025-03-14T14:42:00.000Z',
      lat: 39.781721,
      lng: -89.650148,
      accuracyM: 6,
      fixTimestamp: '2025-03-14T14:42:00.000Z',
      isMockLocation: false,
      headingDeg: 48,
      headingRef: 'true',
      label: 'Kitchen sink',
      labelSequenceNumber: 1,
      note: 'Leak at the trap.\nSeñal de óxido 💧',
      sha256:
        'b1f2a47e19e9aa049db32daedb628a2266aaa238938b59eae1f0fd5ca841a779',
      sortIndex: 0,
      createdAt: '2025-03-14T14:42:00.000Z',
    },
    {
      ...IMPORT_VALUES,
      ...GEOCODED_ADDRESS,
      dateSource: 'exif',
      takenAt: '2021-04-11T13:47:53.000Z',
      tzId: null,
      utcOffsetMin: 120,
      lat: 41.853,
      lng: -87.625,
      pixelWidth: 8,
      pixelHeight: 16,
    },
    {
      ...IMPORT_VALUES,
      dateSource: 'import',
      takenAt: '2025-03-14T14:43:00.000Z',
      lat: null,
      lng: null,
      address: null,
      addressSource: 'none',
    },
  ]);
});

test('recovers the pending captures from the journal key and the journal files', () => {
  const sharedValues = {
    ...CAPTURE_VALUES,
    lat: 40.116421,
    lng: -88.243383,
    accuracyM: 35,
    isMockLocation: true,
    headingDeg: 181.5,
    headingRef: 'magnetic',
    address: null,
    addressSource: 'coordinates',
  };
  expect(app.getState().photos[CURRENT_JOB_ID]).toMatchObject([
    {...sharedValues, takenAt: '2025-03-14T14:44:00.000Z', label: ''},
    {...sharedValues, takenAt: '2025-03-14T14:46:00.000Z', label: 'Gutter'},
    {...sharedValues, takenAt: '2025-03-14T14:47:00.000Z', label: 'Chimney'},
  ]);
  expect(findKeysAndPaths(app.backends, ['journal'])).toEqual([]);
});

test('completes the pending delete', () => {
  expect(fixture.records.tombstones).toContain(DELETED_PHOTO_ID);
  expect(
    findKeysAndPaths(app.backends, [DELETED_PHOTO_ID, 'tombstones']),
  ).toEqual([]);
});

test('finds each original with its stored hash', () => {
  const photos = Object.values(app.getState().photos).flat();
  const hashes = photos.map(photo => hashOriginal(app.backends, photo));
  expect(hashes.filter(Boolean)).toHaveLength(6);
  expect(photos.map(photo => photo.sha256)).toEqual(hashes);
});

test('keeps the last report, its export log and the backup of unreadable text', () => {
  const path = `reports/${CLOSED_JOB_ID}/free-${EXPORT_ID}/2025-03-14 – Alder Street.pdf`;
  expect(app.getState().jobs.lastReportPathsById[CLOSED_JOB_ID]).toEqual([
    path,
  ]);
  expect(app.backends.files.has(`/data/${path}`)).toBe(true);
  expect(
    readRecord(app.backends, `exportLog:${CLOSED_JOB_ID}:${EXPORT_ID}`),
  ).toEqual({
    id: EXPORT_ID,
    jobId: CLOSED_JOB_ID,
    createdAt: '2025-03-14T14:43:00.000Z',
    watermarked: true,
    hideTimestamps: false,
    pageCount: 2,
  });
  expect([...app.backends.records.values()]).toContain('{"companyName":"Ald');
});
