import fc from 'fast-check';
import {createFileDetailsWriter} from '@capture/fileDetails';
import {installFakeTimers} from '../faults/support/appProcess';
import {buildCapture, openStorageWithJobs} from '../faults/support/scenarios';
import {
  findKeysAndPaths,
  hashBytes,
  hashOriginal,
  readPhotos,
} from '../faults/support/storedData';
import {createJpeg} from '../support/createTestServices';

const PHOTO_IDS = ['p0', 'p1', 'p2'];

// Each starts its call and returns `[promise, expected change]`.
const OPERATIONS = {
  editLabel: ({photos}, {id}, label) => [
    photos.updatePhotoText({[id]: {label}}),
    {label},
  ],
  editNote({autosaver}, {id}, note) {
    autosaver.setDraft(id, {note});
    return [autosaver.flushDrafts(), {note}];
  },
  storeAddress({photos}, {id}, address) {
    const patch = {address, street: address, addressSource: 'geocoded'};
    return [photos.updatePhotoAddress(id, patch), patch];
  },
  storeHash: (storage, photo) => [
    createFileDetailsWriter(storage)([photo]),
    {sha256: hashBytes(createOriginal(photo)), ...getPixelSize(photo)},
  ],
  deletePhoto: ({deletions}, photo) => [
    deletions.deletePhoto(photo),
    {isDeleted: true},
  ],
};

const getPixelSize = ({sortIndex}) => ({
  pixelWidth: 8 + sortIndex,
  pixelHeight: 8,
});

function createOriginal(photo) {
  const {pixelWidth, pixelHeight} = getPixelSize(photo);
  return createJpeg({width: pixelWidth, height: pixelHeight});
}

const operationArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom('editLabel', 'editNote', 'storeAddress'),
    fc.constantFrom(...Object.keys(OPERATIONS)),
  ),
  photoIndex: fc.nat(PHOTO_IDS.length - 1),
});

/** Lets `scheduler` choose when each call takes effect, and when it resolves. */
function reorderCalls(keyValueStore, scheduler) {
  for (const [name, runCall] of Object.entries(keyValueStore)) {
    keyValueStore[name] = async (...args) => {
      await scheduler.schedule(Promise.resolve(), name);
      return scheduler.schedule(runCall(...args), `${name} result`);
    };
  }
}

async function checkInterleaving(scheduler, operations) {
  const {storage, services, backends} = await openStorageWithJobs();
  const photos = await Promise.all(
    PHOTO_IDS.map(id => storage.photos.insertPhoto(buildCapture(id, 'a'))),
  );
  photos.forEach(photo =>
    backends.files.set(`/data/${photo.filePath}`, createOriginal(photo)),
  );
  const expectedPhotos = photos.map(photo => ({
    ...photo,
    labelSequenceNumber: expect.any(Number),
  }));
  reorderCalls(services.keyValueStore, scheduler);

  async function runOperation({name, photoIndex}, index) {
    await scheduler.schedule(Promise.resolve(), name);
    const [promise, change] = OPERATIONS[name](
      storage,
      photos[photoIndex],
      `Text ${index}`,
    );
    Object.assign(expectedPhotos[photoIndex], change);
    await promise;
  }
  await scheduler.waitFor(Promise.all(operations.map(runOperation)));

  const keptPhotos = expectedPhotos.filter(photo => !photo.isDeleted);
  const deletedIds = PHOTO_IDS.filter(
    (_id, index) => expectedPhotos[index].isDeleted,
  );
  expect(readPhotos(backends)).toEqual(keptPhotos);
  expect(await scheduler.waitFor(storage.photos.listPhotos('a'))).toEqual(
    keptPhotos,
  );
  expect(findKeysAndPaths(backends, deletedIds)).toEqual([]);
  for (const photo of keptPhotos) {
    expect(hashOriginal(backends, photo)).toBe(
      hashBytes(createOriginal(photo)),
    );
  }
}

installFakeTimers();

test('on a store that reorders calls, the last edit wins and nothing else changes', () =>
  fc.assert(
    fc.asyncProperty(
      fc.scheduler(),
      fc.array(operationArbitrary, {minLength: 2, maxLength: 16, size: 'max'}),
      checkInterleaving,
    ),
    {seed: 1, numRuns: 150},
  ));
