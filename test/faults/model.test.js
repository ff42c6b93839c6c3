import fc from 'fast-check';
import {flushPhotoText} from '@redux/thunks/photoThunks';
import {setCompanyName} from '@redux/thunks/settingsThunks';
import {createBackends} from '../support/createTestServices';
import {advanceTime, installFakeTimers, launchApp} from './support/appProcess';
import {FAULT_TYPES, STORAGE_TIMEOUT_MS} from './support/faultInjector';
import {createModel, recordUpdate} from './support/model';
import {
  expectCompleteRecovery,
  expectDurableData,
  expectReduxToMatchStorage,
} from './support/modelChecks';
import {COMMANDS} from './support/modelCommands';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 100);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TEST_TIMEOUT_MS = 60000 + RUN_COUNT * 1000;

const DISK_STATES = {
  writable: {recordWriteMode: 'success', fileWriteMode: 'success'},
  databaseFull: {recordWriteMode: 'error', fileWriteMode: 'success'},
  diskFull: {recordWriteMode: 'error', fileWriteMode: 'error'},
};

const chooseWeighted = weightsByValue =>
  fc.oneof(
    ...Object.entries(weightsByValue).map(([value, weight]) => ({
      arbitrary: fc.constant(value),
      weight,
    })),
  );

// Most commands make a few calls, and an export or a burst makes dozens.
const faultArbitrary = fc.record({
  type: fc.constantFrom(...FAULT_TYPES),
  callIndex: fc.oneof(fc.nat(3), fc.nat(12), fc.nat(50)),
  delayCallCount: fc.oneof(fc.nat(3), fc.nat(40)),
});

const stepArbitrary = fc.record({
  command: chooseWeighted({
    ...Object.fromEntries(Object.keys(COMMANDS).map(name => [name, 2])),
    capturePhotos: 8,
    editText: 4,
    restartApp: 3,
    buyPro: 1,
  }),
  choice: fc.nat(999),
  diskState: chooseWeighted({writable: 14, databaseFull: 1, diskFull: 1}),
  faults: fc.array(faultArbitrary, {maxLength: 2}),
  // These apply to the start that follows a kill.
  recoveryFaults: fc.array(faultArbitrary, {maxLength: 1}),
});

function createRunner() {
  const model = createModel(createBackends());
  const shownPhotos = [];
  let app = null;
  let hasLateWrite = false;

  function subscribeToEvents({events}) {
    events.on('photosChanged', photos => shownPhotos.push(...photos));
    events.on('jobsChanged', jobs => jobs.forEach(model.observeJob));
  }

  function setConditions({faults = [], diskState = 'writable'}) {
    app.injector.setFaults(faults);
    app.device.setState(DISK_STATES[diskState]);
  }

  // Excludes a second fault between a late write and its rollback: a known limit.
  function handleLateCall({name}) {
    if (name === 'setMany' || name === 'removeMany') {
      hasLateWrite = true;
      setConditions({});
    }
  }

  async function restartApp({faults, diskState = 'writable'}) {
    model.observeRestart();
    await (app?.restartApp ?? launchApp)({
      backends: model.backends,
      deviceState: DISK_STATES[diskState],
      faults,
      onOpen: subscribeToEvents,
      onCreate(nextApp) {
        app = nextApp;
        app.injector.onLateCall = handleLateCall;
      },
    });
  }

  function confirmSavedText() {
    if (app.store && app.getState().feedback.saveStatus === 'saved') {
      model.drafts.forEach((patch, photo) => recordUpdate(photo, patch, true));
      model.drafts.clear();
    }
  }

  async function runStep(step) {
    if (step.command === 'restartApp') {
      await restartApp(step);
    } else {
      setConditions(step);
      await COMMANDS[step.command]({app, model, choice: step.choice});
    }
    setConditions({});
    while (hasLateWrite) {
      hasLateWrite = false;
      await advanceTime(STORAGE_TIMEOUT_MS);
    }
    shownPhotos.splice(0).forEach(model.observePhoto);
    confirmSavedText();
    expectDurableData(app, model);
    if (app.injector.isKilled || !app.store) {
      await runStep({command: 'restartApp', faults: step.recoveryFaults});
    }
  }

  async function verifyRecovery() {
    await runStep({command: 'waitForTimeouts'});
    await app.landLateCalls();
    await app.runThunk(flushPhotoText());
    // Any write repeats a rollback that failed.
    await app.runThunk(setCompanyName('Alder Roofing'));
    expectReduxToMatchStorage(app);
    await runStep({command: 'retryCaptures'});
    // A path whose delete can still land takes no file until the restart below.
    if (!app.injector.hangingCalls.some(call => call.name === 'deletePath')) {
      expect(app.getState().camera.unsavedCount).toBe(0);
    }
    await runStep({command: 'restartApp'});
    await runStep({command: 'openAllJobs'});
    expectCompleteRecovery(app, model);
  }

  return {runStep, verifyRecovery};
}

installFakeTimers();

test(
  `${RUN_COUNT} random sequences with faults lose no confirmed data`,
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {minLength: 1, maxLength: 30, size: 'max'}),
        async steps => {
          jest.clearAllTimers();
          const runner = createRunner();
          for (const step of [{command: 'restartApp'}, ...steps]) {
            await runner.runStep(step);
          }
          await runner.verifyRecovery();
        },
      ),
      {numRuns: RUN_COUNT, seed: SEED, includeErrorInReport: true},
    ),
  TEST_TIMEOUT_MS,
);
