import {setImmediate as waitForEventLoop} from 'node:timers/promises';
import {openStore} from '@redux/store';
import {startApp} from '@redux/thunks/appThunks';
import {
  capturePhoto,
  setCameraState,
  startSampling,
} from '@redux/thunks/captureThunks';
import {loadJobs, openJob} from '@redux/thunks/jobThunks';
import {importPickedImage, pickImage} from '@redux/thunks/photoThunks';
import {exportReport} from '@redux/thunks/reportThunks';
import {createTestServices} from '../../support/createTestServices';
import {createFaultInjector} from './faultInjector';
import {hashBytes} from './storedData';

const TIMER_STEP_MS = 1000;
const MAX_WAIT_MS = 120000;

/** Registers the fake timers that every function of this module needs. */
export function installFakeTimers() {
  beforeEach(() =>
    jest.useFakeTimers({
      now: new Date('2025-03-14T14:42:00Z'),
      // p-queue starts its next task with it.
      doNotFake: ['queueMicrotask'],
    }),
  );
  afterEach(() => jest.clearAllTimers());
}

export async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_STEP_MS) {
    jest.advanceTimersByTime(TIMER_STEP_MS);
    await waitForEventLoop();
  }
}

/** Advances time until `promise` settles. Resolves to `{status, value, reason}`. */
async function waitForResult(promise, injector) {
  let result = null;
  Promise.allSettled([promise]).then(([settled]) => (result = settled));
  const deadlineMs = Date.now() + MAX_WAIT_MS;
  await waitForEventLoop();
  while (!result && !injector.isKilled) {
    if (Date.now() > deadlineMs) {
      throw new Error(`The call did not settle within ${MAX_WAIT_MS} ms`);
    }
    await advanceTime(TIMER_STEP_MS);
  }
  return result ?? {status: 'killed'};
}

/** Logs the hash of each camera file, and the device's values at its exposure. */
function recordExposures({services: {camera}, device, backends}) {
  const exposures = [];
  const captureFile = camera.capturePhoto;
  camera.capturePhoto = async options => {
    const {locationFix, headingDeg} = device.getState();
    const {lat, lng, accuracyM} = locationFix;
    const takenAt = new Date().toISOString();
    const file = await captureFile(options);
    exposures.push({
      sha256: hashBytes(backends.files.get(file.filePath)),
      measuredValues: {takenAt, lat, lng, accuracyM, headingDeg},
    });
    return file;
  };
  return exposures;
}

function createActions({queuePickedImage, runThunk}) {
  return {
    capturePhoto: () => runThunk(capturePhoto('off')),
    importImage: (jobId, bytes) =>
      runThunk(async dispatch => {
        queuePickedImage(bytes);
        return dispatch(importPickedImage(jobId, await dispatch(pickImage())));
      }),
    exportJob: jobId =>
      runThunk(
        exportReport({
          jobId,
          includeMap: false,
          signal: new AbortController().signal,
          onProgress() {},
        }),
      ),
    openAllJobs: () =>
      runThunk(async dispatch => {
        for (const job of await dispatch(loadJobs())) {
          await dispatch(openJob(job.id));
        }
      }),
  };
}

/**
 * Starts the real store on the fakes, with the camera running, and waits for
 * recovery. `options` also go to createTestServices(). If the store cannot be
 * opened, `store` is undefined and `launchResult` holds the reason.
 */
export async function launchApp({
  faults = [],
  onCreate,
  onOpen,
  ...options
} = {}) {
  const app = createTestServices(options);
  const injector = createFaultInjector(app);
  const runThunk = thunk => waitForResult(app.store.dispatch(thunk), injector);

  function restartApp(nextOptions) {
    injector.isKilled = true;
    jest.clearAllTimers();
    const {isProOwned} = app.device.getState();
    return launchApp({
      backends: app.backends,
      ...nextOptions,
      deviceState: {isProOwned, ...nextOptions?.deviceState},
    });
  }

  async function startStore() {
    app.store = await openStore(app.services, key => key);
    const context = app.store.dispatch((_dispatch, _getState, extra) => extra);
    app.storage = context.storage;
    onOpen?.(context);
    app.startCamera();
    [startApp(), setCameraState('ready'), startSampling()].forEach(thunk =>
      app.store.dispatch(thunk),
    );
    await context.jobLifecycle.runInOrder(() => {});
  }

  Object.assign(app, createActions({...app, runThunk}), {
    injector,
    runThunk,
    restartApp,
    landLateCalls: () => waitForResult(injector.landLateCalls(), injector),
    exposures: recordExposures(app),
    getState: () => app.store.getState(),
  });
  onCreate?.(app);
  injector.setFaults(faults);
  app.launchResult = await waitForResult(startStore(), injector);
  return app;
}

/**
 * Calls `runScenario(callIndex)` for each index in turn, until it resolves to
 * false because its fault was not reached. Resolves to the number of calls hit.
 */
export async function forEachCallIndex(runScenario) {
  let callIndex = 0;
  while (await runScenario(callIndex)) {
    jest.clearAllTimers();
    callIndex += 1;
  }
  return callIndex;
}
