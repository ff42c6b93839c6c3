import {deleteJob} from '@redux/thunks/jobThunks';
import {deletePhoto} from '@redux/thunks/photoThunks';
import {installFakeTimers} from '../faults/support/appProcess';
import {launchAppWithJobs} from '../faults/support/scenarios';
import {
  findKeysAndPaths,
  pickLockedFields,
  readPhotos,
} from '../faults/support/storedData';

const TRUNCATED_TEXT = '{"note":"Leak under the si';

let app;
let closedJob;
let currentJob;

const getToastKey = () => app.getState().feedback.toast?.messageKey;
const listStoredTexts = () => [...app.backends.records.values()];
const listShownPhotos = () => Object.values(app.getState().photos).flat();

async function restartWithText(key, text, deviceState) {
  app.backends.records.set(key, text);
  app = await app.restartApp({deviceState});
  await app.openAllJobs();
}

installFakeTimers();

beforeEach(async () => {
  ({app, closedJob, currentJob} = await launchAppWithJobs());
});

describe.each([
  ['truncated JSON', TRUNCATED_TEXT, {}],
  ['JSON of another shape', '[7]', {}],
  ['truncated JSON on a full disk', TRUNCATED_TEXT, {recordWriteMode: 'error'}],
])('%s', (_name, text, deviceState) => {
  test.each([
    ['schemaVersion', 'unreadable.other'],
    ['settings', 'unreadable.settings'],
    ['jobIndex', 'unreadable.other'],
    ['job:<id>', 'unreadable.job'],
    ['photoIndex:<id>', 'unreadable.other'],
    ['exportIndex:<id>', 'unreadable.other'],
    ['journal', 'unreadable.other'],
    ['tombstones', 'unreadable.other'],
  ])('in %s is reported, kept, and costs no photo', async (key, messageKey) => {
    await restartWithText(
      key.replace('<id>', currentJob.id),
      text,
      deviceState,
    );

    expect(getToastKey()).toBe(messageKey);
    expect(app.getState().photos).toEqual({
      [closedJob.id]: closedJob.photos,
      [currentJob.id]: currentJob.photos,
    });

    // Between them, these write every type of key.
    app.device.setState({recordWriteMode: 'success'});
    await app.capturePhoto();
    await app.runThunk(deletePhoto(currentJob.photos[0]));
    expect((await app.exportJob(currentJob.id)).status).toBe('fulfilled');
    await app.openAllJobs();
    expect(listShownPhotos()).toHaveLength(6);
    expect(listStoredTexts()).toContain(text);
  });

  test('in a photo costs that record only, and keeps its text and file', async () => {
    const [photo, ...otherPhotos] = currentJob.photos;
    await restartWithText(`photo:${photo.id}`, text, deviceState);

    expect(getToastKey()).toBe('unreadable.photo');
    expect(listShownPhotos()).toEqual([...closedJob.photos, ...otherPhotos]);
    expect(listStoredTexts()).toContain(text);
    expect(app.backends.files.has(`/data/${photo.filePath}`)).toBe(true);
  });
});

test.each([
  ['photo', () => `photo:${currentJob.photos[0].id}`],
  ['exportLog', () => `exportLog:${currentJob.id}`],
  ['exportIndex', () => `exportIndex:${currentJob.id}`],
  ['photoIndex', () => `photoIndex:${currentJob.id}`],
])(
  'deleting a job with an unreadable %s leaves only backups',
  async (_type, getPrefix) => {
    const [key] = findKeysAndPaths(app.backends, [getPrefix()]);
    await restartWithText(key, TRUNCATED_TEXT);

    await app.runThunk(deleteJob(currentJob.id));

    const ids = [currentJob.id, ...currentJob.photos.map(photo => photo.id)];
    expect(
      findKeysAndPaths(app.backends, ids).filter(
        name => !name.startsWith('unreadable:'),
      ),
    ).toEqual([]);
    expect(readPhotos(app.backends)).toEqual(closedJob.photos);
  },
);

test('an unreadable photo is restored from its journal entry', async () => {
  app.injector.setFaults([
    {type: 'killBefore', pattern: /^removeMany.*journal/},
  ]);
  await app.capturePhoto();
  const photo = readPhotos(app.backends).at(-1);

  await restartWithText(`photo:${photo.id}`, TRUNCATED_TEXT);

  expect(app.getState().camera.unsavedCount).toBe(0);
  expect(readPhotos(app.backends).at(-1)).toMatchObject(
    pickLockedFields(photo),
  );
  expect(listStoredTexts()).toContain(TRUNCATED_TEXT);
});

test('an unreadable journal file is reported once and kept', async () => {
  const bytes = Uint8Array.from(Buffer.from(TRUNCATED_TEXT));
  app.backends.files.set('/data/journal/p.json', bytes);

  app = await app.restartApp();
  expect(getToastKey()).toBe('unreadable.other');
  app = await app.restartApp();

  expect(getToastKey()).toBeUndefined();
  expect(app.backends.files.get('/data/journal/p.json.unreadable')).toEqual(
    bytes,
  );
});
