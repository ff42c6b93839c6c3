import {
  closeJob,
  createJob,
  setStampCorner,
  startNewVisit,
} from '@redux/thunks/jobThunks';
import {deletePhoto, setPhotoLabels} from '@redux/thunks/photoThunks';
import {setCompanyName} from '@redux/thunks/settingsThunks';
import {advanceTime, installFakeTimers, launchApp} from './support/appProcess';
import {expectReduxToMatchStorage} from './support/modelChecks';
import {findKeysAndPaths, readJobs, readPhotos} from './support/storedData';

const PHOTO_WRITE = /^setMany\[\{"photo:/;
const JOB_WRITE = /^setMany\[\{"job:/;
const FAILED_ROLLBACK = [
  {type: 'failAfter', pattern: JOB_WRITE},
  {type: 'failBefore', pattern: JOB_WRITE, callIndex: 1},
];

let app;
let job;
let photos;

const readLabels = () => readPhotos(app.backends).map(photo => photo.label);

const labelAllPhotos = label =>
  app.runThunk(
    setPhotoLabels(Object.fromEntries(photos.map(({id}) => [id, label]))),
  );

installFakeTimers();

beforeEach(async () => {
  app = await launchApp();
  await app.capturePhoto();
  await app.capturePhoto();
  await app.openAllJobs();
  [job] = readJobs(app.backends);
  photos = readPhotos(app.backends);
});

describe('a partly written batch', () => {
  test('is undone, reported and then written again', async () => {
    app.injector.setFaults([{type: 'failPartial', pattern: PHOTO_WRITE}]);
    await labelAllPhotos('Roof');
    expect(app.getState().feedback.saveStatus).toBe('failed');
    expect(readLabels()).toEqual(['', '']);

    await advanceTime(2000);

    expect(app.getState().feedback.saveStatus).toBe('saved');
    expect(readLabels()).toEqual(['Roof', 'Roof']);
  });

  test('of a move leaves each photo in exactly one job after a kill', async () => {
    app.injector.setFaults([{type: 'killPartial', pattern: PHOTO_WRITE}]);
    await app.runThunk(startNewVisit(job.id, 0));

    app = await app.restartApp();
    await app.openAllJobs();

    const state = app.getState();
    expect(state.photos).toMatchObject({
      [job.id]: [{id: photos[1].id}],
      [state.settings.currentJobId]: [{id: photos[0].id}],
    });
  });
});

describe('a write that is stored but not confirmed', () => {
  test.each(['failAfter', 'hangAfter'])(
    'changes nothing after %s',
    async type => {
      app.injector.setFaults([{type, pattern: JOB_WRITE}]);

      const result = await app.runThunk(closeJob(job.id));

      expect(result.reason.code).toBe('writeFailed');
      expect(readJobs(app.backends)).toEqual([job]);
      expectReduxToMatchStorage(app);
    },
  );

  test('is undone before the next write when its rollback failed', async () => {
    app.injector.setFaults(FAILED_ROLLBACK);
    await app.runThunk(closeJob(job.id));
    expect(readJobs(app.backends)[0].status).toBe('closed');

    await app.runThunk(setCompanyName('Alder Roofing'));

    expect(readJobs(app.backends)).toEqual([job]);
  });

  test('is undone when the user then confirms the old value', async () => {
    app.injector.setFaults(FAILED_ROLLBACK);
    await app.runThunk(setStampCorner(job.id, 'tr'));
    await app.runThunk(setStampCorner(job.id, job.stampCorner));
    expect(readJobs(app.backends)).toEqual([job]);
  });
});

describe('a write that lands after its timeout', () => {
  test('does not replace a newer edit', async () => {
    app.injector.setFaults([{type: 'landLate', pattern: PHOTO_WRITE}]);
    await labelAllPhotos('Old');
    await labelAllPhotos('New');
    await app.landLateCalls();
    expect(readLabels()).toEqual(['New', 'New']);
  });

  test('does not bring back a deleted photo', async () => {
    app.injector.setFaults([{type: 'landLate', pattern: PHOTO_WRITE}]);
    await labelAllPhotos('Roof');
    await app.runThunk(deletePhoto(photos[0]));
    await app.landLateCalls();
    expect(findKeysAndPaths(app.backends, [photos[0].id])).toEqual([]);
  });

  test('does not drop newer photos from an index whose last write failed', async () => {
    const pattern = /^setMany\[\{"photoIndex:/;
    app.injector.setFaults([
      {type: 'landLate', pattern},
      {type: 'failBefore', pattern, callIndex: 2},
    ]);
    await app.capturePhoto();
    await app.capturePhoto();
    await app.capturePhoto();

    await app.landLateCalls();

    expect(readPhotos(app.backends)).toHaveLength(3);
    expect(readPhotos((await app.restartApp()).backends)).toHaveLength(5);
  });
});

test('a new job that cannot become current is not created', async () => {
  await app.runThunk(closeJob(job.id));
  app.injector.setFaults([
    {type: 'failBefore', pattern: /^setMany\[\{"settings/},
  ]);

  const result = await app.runThunk(createJob());

  expect(result.reason.code).toBe('writeFailed');
  expect(readJobs(app.backends)).toHaveLength(1);
});
