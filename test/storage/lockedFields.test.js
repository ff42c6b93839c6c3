import fc from 'fast-check';
import {LockedFieldError} from '@domain/errors';
import {openStorage} from '@storage/openStorage';
import {installFakeTimers} from '../faults/support/appProcess';
import {buildCapture, openStorageWithJobs} from '../faults/support/scenarios';
import {LOCKED_FIELDS, readRecord} from '../faults/support/storedData';

const WRITE_ONCE_FIELDS = ['sha256', 'pixelWidth', 'pixelHeight'];
const WRITABLE_FIELDS = {
  updatePhotoText: ['label', 'note'],
  updatePhotoAddress: ['address', 'street', 'addressSource'],
  setPhotoFileDetails: WRITE_ONCE_FIELDS,
};
const ALL_FIELDS = [
  ...LOCKED_FIELDS,
  ...Object.values(WRITABLE_FIELDS).flat(),
  'jobId',
  'sortIndex',
  'labelSequenceNumber',
];

const callUpdate = (photos, name, patch) =>
  name === 'updatePhotoText'
    ? photos.updatePhotoText({p: patch})
    : photos[name]('p', patch);

const buildUpdateArbitrary = ([name, writableFields]) =>
  fc.record({
    name: fc.constant(name),
    patch: fc.dictionary(
      fc.oneof(
        fc.constantFrom(...writableFields),
        fc.constantFrom(...ALL_FIELDS),
      ),
      fc.constantFrom('first', 'second'),
      {minKeys: 1, maxKeys: 3},
    ),
  });

const callArbitrary = fc.oneof(
  ...Object.entries(WRITABLE_FIELDS).map(buildUpdateArbitrary),
  fc.record({
    name: fc.constantFrom('insertPhoto', 'movePhotosToJob', 'openStorage'),
  }),
);

async function expectLockedField(promise, fieldName) {
  await expect(promise).rejects.toBeInstanceOf(LockedFieldError);
  await expect(promise).rejects.toMatchObject({
    fieldName,
    message: expect.stringContaining(`"${fieldName}"`),
  });
}

async function openStorageWithPhoto() {
  const context = await openStorageWithJobs();
  const photo = await context.storage.photos.insertPhoto(
    buildCapture('p', 'a'),
  );
  return {...context, photo};
}

/** Runs one call, and resolves to the fields that it must have changed. */
async function runCall(context, photo, {name, patch}) {
  const {photos} = context.storage;
  const jobId = photo.jobId === 'a' ? 'b' : 'a';
  if (name === 'openStorage') {
    context.storage = await openStorage(context.services);
    return {};
  }
  if (name === 'insertPhoto') {
    await expectLockedField(
      photos.insertPhoto({...buildCapture('p', jobId), lat: 1}),
      'id',
    );
    return {};
  }
  if (name === 'movePhotosToJob') {
    await photos.movePhotosToJob(['p'], photo.jobId, jobId);
    return {jobId, sortIndex: expect.any(Number)};
  }
  const fields = Object.keys(patch);
  const isRewritten = field =>
    WRITE_ONCE_FIELDS.includes(field) &&
    ![null, patch[field]].includes(photo[field]);
  const lockedField =
    fields.find(field => !WRITABLE_FIELDS[name].includes(field)) ??
    fields.find(isRewritten);
  if (lockedField) {
    await expectLockedField(callUpdate(photos, name, patch), lockedField);
    return {};
  }
  await callUpdate(photos, name, patch);
  return {...patch, labelSequenceNumber: expect.any(Number)};
}

installFakeTimers();

test('no sequence of repository calls changes a locked field', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(callArbitrary, {maxLength: 20, size: 'max'}),
      async calls => {
        const context = await openStorageWithPhoto();
        const expectedPhoto = {...context.photo};
        for (const call of calls) {
          Object.assign(
            expectedPhoto,
            await runCall(context, expectedPhoto, call),
          );
          expect(readRecord(context.backends, 'photo:p')).toEqual(
            expectedPhoto,
          );
        }
      },
    ),
    {seed: 1, numRuns: 150},
  ));

test.each(Object.keys(WRITABLE_FIELDS))(
  '%s rejects each locked field by name',
  async name => {
    const {storage, backends, photo} = await openStorageWithPhoto();
    for (const field of LOCKED_FIELDS) {
      await expectLockedField(
        callUpdate(storage.photos, name, {[field]: null}),
        field,
      );
    }
    expect(readRecord(backends, 'photo:p')).toEqual(photo);
  },
);

test.each(WRITE_ONCE_FIELDS)(
  '%s cannot be cleared once written',
  async field => {
    const {photos} = (await openStorageWithPhoto()).storage;
    await photos.setPhotoFileDetails('p', {
      sha256: 'ab',
      pixelWidth: 3,
      pixelHeight: 4,
    });
    await expectLockedField(
      photos.setPhotoFileDetails('p', {[field]: null}),
      field,
    );
  },
);

test('the second of two concurrent inserts under one id is rejected', async () => {
  const {storage, backends} = await openStorageWithJobs();
  const insertAt = lat =>
    storage.photos.insertPhoto({...buildCapture('p', 'a'), lat});
  await Promise.all([insertAt(1), expectLockedField(insertAt(2), 'id')]);
  expect(readRecord(backends, 'photo:p').lat).toBe(1);
});

test('the id of a deleted photo cannot be inserted again', async () => {
  const {storage, photo} = await openStorageWithPhoto();
  await storage.deletions.deletePhoto(photo);
  await expectLockedField(storage.photos.insertPhoto({...photo, lat: 1}), 'id');
});

test('a mutation of a returned photo is not stored by the next edit', async () => {
  const {storage, backends} = await openStorageWithPhoto();
  Reflect.set(await storage.photos.findPhoto('p'), 'lat', 1);
  await storage.photos.updatePhotoText({p: {note: 'Leak'}});
  expect(readRecord(backends, 'photo:p')).toMatchObject({
    lat: 39.781721,
    note: 'Leak',
  });
});
