import {deleteJob} from '@redux/thunks/jobThunks';
import {deletePhoto} from '@redux/thunks/photoThunks';
import {forEachCallIndex, installFakeTimers} from './support/appProcess';
import {FAULT_TYPES} from './support/faultInjector';
import {expectReduxToMatchStorage} from './support/modelChecks';
import {launchAppWithJobs} from './support/scenarios';
import {
  copyBackends,
  findKeysAndPaths,
  hashBytes,
  readJobs,
  readPhotos,
} from './support/storedData';

const FULL_DISK = {recordWriteMode: 'error', fileWriteMode: 'error'};

let template;

const listIds = job => [job.id, ...job.photos.map(photo => photo.id)];

const readContents = (backends, ids) =>
  findKeysAndPaths(backends, ids).map(name => [
    name,
    backends.records.get(name) ?? hashBytes(backends.files.get(name) ?? ''),
  ]);

const launchCopy = deviceState =>
  template.app.restartApp({
    backends: copyBackends(template.app.backends),
    deviceState,
  });

const TARGETS = {
  job: job => ({id: job.id, ids: listIds(job), thunk: deleteJob(job.id)}),
  photo: ({photos: [photo]}) => ({
    id: photo.id,
    ids: [photo.id],
    thunk: deletePhoto(photo),
  }),
};

const isListed = (backends, id) =>
  [...readJobs(backends), ...readPhotos(backends)].some(
    record => record.id === id,
  );

function expectOnlyTargetDeleted({backends}, {ids}) {
  const keptIds = [
    ...listIds(template.closedJob),
    ...template.currentJob.photos.map(photo => photo.id),
  ].filter(id => !ids.includes(id));
  expect(findKeysAndPaths(backends, [...ids, 'tombstones'])).toEqual([]);
  expect(readContents(backends, keptIds)).toEqual(
    readContents(template.app.backends, keptIds),
  );
  expect(keptIds.filter(id => isListed(backends, id))).toEqual(keptIds);
}

installFakeTimers();

beforeEach(async () => {
  template = await launchAppWithJobs();
});

test('the job under test has every type of key and file', () => {
  const names = findKeysAndPaths(
    template.app.backends,
    listIds(template.currentJob),
  );
  for (const part of [
    'job:',
    'photoIndex:',
    'photo:',
    'exportIndex:',
    'exportLog:',
    '.jpg',
    '.png',
    '.pdf',
  ]) {
    expect(names).toContainEqual(expect.stringContaining(part));
  }
});

describe.each(Object.keys(TARGETS))('deleting a %s', targetType => {
  const getTarget = () => TARGETS[targetType](template.currentJob);

  /** Interrupts the delete at each call, restarts and calls `checkRestart(app, result)`. */
  async function interruptEachCall(type, deviceState, checkRestart) {
    const callCount = await forEachCallIndex(async callIndex => {
      const app = await launchCopy(deviceState);
      app.injector.setFaults([{type, callIndex}]);
      const result = await app.runThunk(getTarget().thunk);
      await app.landLateCalls();
      await checkRestart(await app.restartApp({deviceState}), result);
      return app.injector.injectedCount > 0;
    });
    expect(callCount).toBeGreaterThan(4);
  }

  test.each([
    ['with free space', {}],
    ['on a full disk', FULL_DISK],
  ])(
    'removes its keys and files and no others, %s',
    async (_name, deviceState) => {
      const app = await launchCopy(deviceState);
      await app.openAllJobs();

      const result = await app.runThunk(getTarget().thunk);

      expect(result.status).toBe('fulfilled');
      expectOnlyTargetDeleted(app, getTarget());
      expectReduxToMatchStorage(app);
    },
  );

  test.each(FAULT_TYPES)('is all or nothing after %s at each call', type =>
    interruptEachCall(type, {}, (app, result) => {
      const {id, ids} = getTarget();
      if (result.status !== 'fulfilled' && isListed(app.backends, id)) {
        expect(readContents(app.backends, ids)).toEqual(
          readContents(template.app.backends, ids),
        );
      } else {
        expectOnlyTargetDeleted(app, getTarget());
      }
    }),
  );

  // A full disk refuses the tombstone, so nothing can resume the delete by itself.
  test.each(['killPartial', 'killAfter', 'failPartial'])(
    'on a full disk stays listed until it is complete, after %s at each call',
    type =>
      interruptEachCall(type, FULL_DISK, async (app, result) => {
        if (
          result.status !== 'fulfilled' &&
          isListed(app.backends, getTarget().id)
        ) {
          await app.runThunk(getTarget().thunk);
        }
        expectOnlyTargetDeleted(app, getTarget());
      }),
  );
});

test('a job whose delete failed on a full disk no longer shows its removed photos', async () => {
  const app = await launchCopy(FULL_DISK);
  const jobId = template.currentJob.id;
  await app.openAllJobs();
  app.injector.setFaults([{type: 'failBefore', pattern: /^removeMany.*"job:/}]);

  const result = await app.runThunk(deleteJob(jobId));

  expect(result.reason.code).toBe('writeFailed');
  expect(app.getState().photos[jobId]).toEqual([]);
});
