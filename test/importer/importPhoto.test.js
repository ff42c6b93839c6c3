import {LockedFieldError} from '@domain/errors';
import {openStorage} from '@storage/openStorage';
import {
  buildHeic,
  buildJpeg,
  buildPng,
  GPS_TAGS,
  joinBytes,
} from '../support/imageBuilders';
import {createImportContext} from './createImportContext';

const JPEG_WITH_GPS = buildJpeg({
  exif: {
    DateTimeOriginal: '2021:04:11 15:47:53',
    OffsetTimeOriginal: '+02:00',
    Orientation: 6,
    ...GPS_TAGS,
  },
});

let context;
let storage;

beforeEach(async () => {
  context = await createImportContext({
    deviceState: {clockStartTime: '2025-03-14T14:42:00Z'},
  });
  ({storage} = context);
});

/** Every file, and what a restarted app would find of a photo. */
async function readStoredState() {
  context.device.setState({serviceFaults: {}});
  const {files, records} = context.backends;
  const filePaths = [...files.keys()];
  const photoKeys = [...records.keys()].filter(key =>
    records.get(key).includes('photos/'),
  );
  const {photos} = await openStorage(context.services);
  const {photoCount} = await photos.readJobSummary(context.job.id);
  return {filePaths, photoKeys, photoCount};
}

async function expectCleanFailure(importResult, code) {
  await expect(importResult).rejects.toMatchObject({code});
  expect(await readStoredState()).toEqual({
    filePaths: [],
    photoKeys: [],
    photoCount: 0,
  });
}

describe('a successful import', () => {
  test('stores the measured values of the file, and no others', async () => {
    const photo = await context.importBytes(JPEG_WITH_GPS);

    expect(photo).toMatchObject({
      jobId: context.job.id,
      source: 'imported',
      dateSource: 'exif',
      takenAt: '2021-04-11T13:47:53.000Z',
      utcOffsetMin: 120,
      tzId: null,
      lat: expect.closeTo(41.853, 9),
      lng: -87.625,
      accuracyM: null,
      fixTimestamp: null,
      headingDeg: null,
      addressSource: 'coordinates',
      pixelWidth: 48,
      pixelHeight: 64,
      label: '',
    });
    expect(await storage.photos.listPhotos(context.job.id)).toEqual([photo]);
    await expect(
      storage.photos.updatePhotoText({[photo.id]: {lat: 0}}),
    ).rejects.toThrow(LockedFieldError);
  });

  test.each([
    ['jpg', JPEG_WITH_GPS],
    ['png', buildPng()],
    ['heic', buildHeic()],
  ])(
    'leaves one record and one unchanged .%s file',
    async (extension, bytes) => {
      const photo = await context.importBytes(bytes);

      expect(bytes.equals(context.getStoredBytes(photo))).toBe(true);
      expect(await readStoredState()).toEqual({
        filePaths: [
          storage.files.resolvePath(`photos/${photo.id}.${extension}`),
        ],
        photoKeys: [expect.stringContaining(photo.id)],
        photoCount: 1,
      });
    },
  );

  test('without metadata has the local import date and no position', async () => {
    expect(await context.importBytes(buildPng())).toMatchObject({
      dateSource: 'import',
      takenAt: expect.stringMatching(/^2025-03-14T14:42/),
      utcOffsetMin: -300,
      tzId: 'America/Chicago',
      lat: null,
      lng: null,
      addressSource: 'none',
    });
  });

  test('neither uses nor sets the last known address', async () => {
    await storage.settings.updateSettings({
      lastKnownAddress: '12 Canal Street',
      lastKnownAddressAt: '2021-04-11T13:45:00.000Z',
      lastKnownAddressLat: 41.853,
      lastKnownAddressLng: -87.625,
    });
    const settings = storage.settings.getSettings();

    expect((await context.importBytes(JPEG_WITH_GPS)).address).toBeNull();
    expect(storage.settings.getSettings()).toEqual(settings);
  });

  test('into a closed job leaves it closed', async () => {
    await context.jobLifecycle.closeJob(context.job.id);

    const photo = await context.importBytes(JPEG_WITH_GPS);

    expect(await storage.photos.listPhotos(context.job.id)).toEqual([photo]);
    expect((await storage.jobs.findJob(context.job.id)).status).toBe('closed');
    expect(storage.settings.getSettings().currentJobId).toBeNull();
  });

  test('stands when its journal entry cannot be removed', async () => {
    jest
      .spyOn(storage.journal, 'removeEntries')
      .mockRejectedValue(new Error('Disk full'));

    const photo = await context.importBytes(JPEG_WITH_GPS);

    expect(await storage.photos.findPhoto(photo.id)).toEqual(photo);
    expect(JPEG_WITH_GPS.equals(context.getStoredBytes(photo))).toBe(true);
  });

  test('has a stored journal entry before its file moves', async () => {
    const {storeFile} = storage.files;
    let entries;
    jest
      .spyOn(storage.files, 'storeFile')
      .mockImplementation(async (...args) => {
        entries = await (
          await openStorage(context.services)
        ).journal.readEntries();
        return storeFile(...args);
      });
    const temporaryPath = await context.pickBytes(JPEG_WITH_GPS);

    const photo = await context.importFile(temporaryPath);

    expect(entries).toEqual([
      {
        photo: {...photo, sortIndex: undefined, createdAt: undefined},
        temporaryPath,
      },
    ]);
  });
});

describe('nothing is left behind', () => {
  test.each([
    ['notAnImage', joinBytes('Site notes')],
    ['imageTruncated', JPEG_WITH_GPS.subarray(0, -4)],
    ['imageTooLarge', buildHeic({width: 20000, height: 20000})],
  ])('by a file refused as %s', (code, bytes) =>
    expectCleanFailure(context.importBytes(bytes), code),
  );

  test('when the job is deleted while the file is inspected', async () => {
    const importResult = context.importBytes(JPEG_WITH_GPS);
    context.jobLifecycle.deleteJob(context.job.id);

    await expectCleanFailure(importResult, 'jobMissing');
  });

  test('when the temporary file disappears before the move', async () => {
    const filePath = await context.pickBytes(JPEG_WITH_GPS);
    const {writeEntry} = storage.journal;
    jest.spyOn(storage.journal, 'writeEntry').mockImplementation(entry => {
      context.backends.files.delete(filePath);
      return writeEntry(entry);
    });

    await expectCleanFailure(context.importFile(filePath), 'pickerFailed');
  });

  test.each([
    [{fileWriteMode: 'error'}, 'writeFailed'],
    [{recordWriteMode: 'error'}, 'writeFailed'],
    [{fileWriteMode: 'error', recordWriteMode: 'error'}, 'writeFailed'],
    [{serviceFaults: {'fileSystem.readBytes': 'error'}}, 'readFailed'],
  ])('with device state %j', (deviceState, code) => {
    context.device.setState(deviceState);

    return expectCleanFailure(context.importBytes(JPEG_WITH_GPS), code);
  });

  test.each([false, true])(
    'when the record write fails with isStored %p',
    isStored => {
      const {keyValueStore} = context.services;
      const {setMany} = keyValueStore;
      jest.spyOn(keyValueStore, 'setMany').mockImplementation(async texts => {
        const isRecord = Object.values(texts)[0].includes('"sortIndex"');
        if (isStored || !isRecord) {
          await setMany(texts);
        }
        if (isRecord) {
          throw new Error('Disk full');
        }
      });

      return expectCleanFailure(
        context.importBytes(JPEG_WITH_GPS),
        'writeFailed',
      );
    },
  );
});
