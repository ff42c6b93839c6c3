import {retryUnsavedCaptures} from '@redux/thunks/captureThunks';
import {deleteJob} from '@redux/thunks/jobThunks';
import {deletePhoto} from '@redux/thunks/photoThunks';
import {
  forEachCallIndex,
  installFakeTimers,
  launchApp,
} from './support/appProcess';
import {FAILURE_TYPES, KILL_TYPES} from './support/faultInjector';
import {
  findKeysAndPaths,
  hashOriginal,
  readJobs,
  readPhotos,
  readRecord,
} from './support/storedData';

/** Pro, because no limit would then hide a duplicated job. */
async function launchAppWithCaptures(captureCount) {
  const app = await launchApp({deviceState: {isProOwned: true}});
  for (let index = 0; index < captureCount; index += 1) {
    await app.capturePhoto();
  }
  app.device.setState({headingDeg: 271});
  return app;
}

async function captureWithFaults(faults, earlierCount = 1) {
  const app = await launchAppWithCaptures(earlierCount);
  app.injector.setFaults(faults);
  await app.capturePhoto();
  return app;
}

/** Expects exactly one record and one original per exposure, in order, in one job. */
function expectSavedExposures({backends, getState}, exposures) {
  expect(
    readPhotos(backends).map(photo => ({
      sha256: hashOriginal(backends, photo),
      measuredValues: photo,
    })),
  ).toMatchObject(exposures);
  expect(findKeysAndPaths(backends, ['photo:'])).toHaveLength(exposures.length);
  expect(findKeysAndPaths(backends, ['/photos/'])).toHaveLength(
    exposures.length,
  );
  expect(readJobs(backends)).toHaveLength(Math.min(exposures.length, 1));
  expect(getState().camera.unsavedCount).toBe(0);
}

installFakeTimers();

describe.each([
  ['a fresh install', 0],
  ['an existing job', 1],
])('a capture in %s', (_name, earlierCount) => {
  test.each(KILL_TYPES)(
    'is recovered or reported after %s at each call',
    async type => {
      const callCount = await forEachCallIndex(async callIndex => {
        const app = await captureWithFaults([{type, callIndex}], earlierCount);
        const {backends, exposures} = app;
        const [entry] = Object.values(readRecord(backends, 'journal') ?? {});
        const isFileKnown =
          Boolean(entry?.temporaryPath) ||
          findKeysAndPaths(backends, ['/photos/']).length > earlierCount;

        const restartedApp = await app.restartApp();

        expectSavedExposures(
          restartedApp,
          isFileKnown ? exposures : exposures.slice(0, earlierCount),
        );
        expect(restartedApp.getState().camera.lostCount).toBe(
          entry && !isFileKnown ? 1 : 0,
        );
        expect(readRecord(backends, 'journal')).toBeNull();
        return app.injector.injectedCount > 0;
      });
      expect(callCount).toBeGreaterThan(6);
    },
  );

  test.each(KILL_TYPES)(
    'survives %s at each call of its recovery',
    async type => {
      const callCount = await forEachCallIndex(async callIndex => {
        const app = await captureWithFaults(
          [{type: 'killPartial', pattern: /^moveFile/}],
          earlierCount,
        );
        const recoveringApp = await app.restartApp({
          faults: [{type, callIndex}],
        });

        const restartedApp = await recoveringApp.restartApp();

        expectSavedExposures(restartedApp, app.exposures);
        expect(restartedApp.getState().camera.lostCount).toBe(0);
        return recoveringApp.injector.injectedCount > 0;
      });
      expect(callCount).toBeGreaterThan(10);
    },
  );

  test.each(FAILURE_TYPES)(
    'is saved by Retry after %s at each call',
    async type => {
      const callCount = await forEachCallIndex(async callIndex => {
        const app = await captureWithFaults([{type, callIndex}], earlierCount);
        const {camera, feedback} = app.getState();
        if (readPhotos(app.backends).length === earlierCount) {
          expect(camera.unsavedCount).toBe(1);
          expect(feedback.toast.messageKey).toBe('camera.saveFailed');
        }
        app.injector.setFaults([]);

        await app.runThunk(retryUnsavedCaptures());
        await app.landLateCalls();

        expectSavedExposures(app, app.exposures);
        return app.injector.injectedCount > 0;
      });
      expect(callCount).toBeGreaterThan(6);
    },
  );

  test.each(['recordWriteMode', 'fileWriteMode'])(
    'stays retryable across a restart while %s is error',
    async modeKey => {
      const app = await launchAppWithCaptures(earlierCount);
      app.device.setState({[modeKey]: 'error'});
      await app.capturePhoto();
      expect(app.getState().camera.unsavedCount).toBe(1);

      const restartedApp = await app.restartApp({
        deviceState: {[modeKey]: 'error'},
      });
      expect(restartedApp.getState().camera.unsavedCount).toBe(1);
      restartedApp.device.setState({[modeKey]: 'success'});
      await restartedApp.runThunk(retryUnsavedCaptures());

      expectSavedExposures(restartedApp, app.exposures);
      expect(findKeysAndPaths(app.backends, ['/journal/', '/cache/'])).toEqual(
        [],
      );
    },
  );
});

describe('a move that is not atomic', () => {
  test('is completed when both copies are whole', async () => {
    const app = await captureWithFaults([
      {type: 'killBefore', pattern: /^moveFile/},
    ]);
    const [sourcePath, targetPath] = app.injector.calls.at(-1).args;
    app.backends.files.set(targetPath, app.backends.files.get(sourcePath));

    expectSavedExposures(await app.restartApp(), app.exposures);
    expect(app.backends.files.has(sourcePath)).toBe(false);
  });

  test('is reported, with its half file kept, when the OS has cleared the source', async () => {
    const app = await captureWithFaults([
      {type: 'killPartial', pattern: /^moveFile/},
    ]);
    const [sourcePath, targetPath] = app.injector.calls.at(-1).args;
    app.backends.files.delete(sourcePath);

    expect((await app.restartApp()).getState().camera.lostCount).toBe(1);
    expect(readPhotos(app.backends)).toHaveLength(1);
    expect(app.backends.files.has(targetPath)).toBe(true);
  });

  test.each([0, 1, 2, 3])(
    'is saved when it lands %i calls after its timeout',
    async delayCallCount => {
      const app = await captureWithFaults([
        {type: 'landLate', pattern: /^moveFile/, delayCallCount},
      ]);
      await app.runThunk(retryUnsavedCaptures());
      expectSavedExposures(app, app.exposures);
    },
  );

  test('is completed at the next start when the delete of its half file hangs', async () => {
    const app = await captureWithFaults([
      {type: 'failPartial', pattern: /^moveFile/},
      {type: 'hangBefore', pattern: /^deletePath/},
    ]);
    expect(app.getState().camera.unsavedCount).toBe(1);
    expectSavedExposures(await app.restartApp(), app.exposures);
  });

  test('keeps the original when the delete of its half file lands late', async () => {
    const app = await captureWithFaults([
      {type: 'failPartial', pattern: /^moveFile/},
      {type: 'landLate', pattern: /^deletePath/},
    ]);
    await app.runThunk(retryUnsavedCaptures());
    await app.landLateCalls();
    await app.runThunk(retryUnsavedCaptures());
    expectSavedExposures(app, app.exposures);
  });
});

test('a kill in any journal file write leaves the capture saved or reported', async () => {
  const writeCount = await forEachCallIndex(async callIndex => {
    const app = await launchAppWithCaptures(0);
    app.device.setState({recordWriteMode: 'error'});
    // Skips the first write, before which nothing can know of the capture.
    app.injector.setFaults([
      {type: 'killPartial', pattern: /^writeBytes/, callIndex: callIndex + 1},
    ]);
    await app.capturePhoto();
    await app.runThunk(retryUnsavedCaptures());
    const movedCount = findKeysAndPaths(app.backends, ['/photos/']).length;

    const restartedApp = await app.restartApp();

    expectSavedExposures(restartedApp, app.exposures.slice(0, movedCount));
    expect(restartedApp.getState().camera.lostCount).toBe(1 - movedCount);
    return app.injector.injectedCount > 0;
  });
  expect(writeCount).toBeGreaterThan(0);
});

test('a journal entry that outlives its deleted photo does not bring it back', async () => {
  const app = await captureWithFaults([
    {type: 'failBefore', pattern: /^removeMany.*journal/},
  ]);
  app.injector.setFaults([{type: 'killAfter', pattern: /tombstones/}]);
  await app.runThunk(deletePhoto(readPhotos(app.backends)[1]));

  const restartedApp = await app.restartApp();

  expectSavedExposures(restartedApp, app.exposures.slice(0, 1));
  expect(restartedApp.getState().camera.lostCount).toBe(0);
});

test('an unsaved capture whose job is deleted is saved in a new job', async () => {
  const app = await captureWithFaults([
    {type: 'failBefore', pattern: /^setMany.*photoIndex/},
  ]);
  await app.runThunk(deleteJob(readJobs(app.backends)[0].id));
  await app.runThunk(retryUnsavedCaptures());
  expectSavedExposures(app, app.exposures.slice(1));
});

test('a capture is shown as not saved only once its journal entry is stored', async () => {
  const app = await captureWithFaults([
    {type: 'hangBefore', pattern: /^setMany.*journal/},
    {type: 'failBefore', pattern: /^getMany.*photo:/},
  ]);
  expect(app.getState().camera.unsavedCount).toBe(1);
  expectSavedExposures(await app.restartApp(), app.exposures);
});
