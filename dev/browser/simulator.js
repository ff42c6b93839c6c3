import {scheduleStartupTask} from './startupTasks';
import {hashOriginalFile, readRecords} from './storedRecords';

/** Sets `window.simulator`, also on the page around the phone frame. */
export function publishSimulator(simulator) {
  window.simulator = simulator;
  if (window.frameElement) {
    window.parent.simulator = simulator;
    window.parent.dispatchEvent(new Event('simulatorchange'));
  }
}

function restartApp() {
  // Unset first, so that a caller can wait for the next simulator.
  publishSimulator(undefined);
  window.location.reload();
}

function restartWithTask(name) {
  scheduleStartupTask(name);
  restartApp();
}

/** The automation interface of docs/preview.md. */
export function createSimulator(device, host, services) {
  return {
    services,
    getDeviceState: device.getState,
    setDeviceState(patch) {
      device.setState(patch);
      return host.sensor.waitUntilLoaded();
    },
    subscribeToDeviceState: listener => device.addListener('patch', listener),
    pressButton: device.pressButton,
    raiseError: device.raiseError,
    getActivity: device.getActivity,
    readRecords,
    hashOriginalFile,
    readKeys: () => host.recordStore.getAllKeys(),
    listFiles: host.fileStore.listFiles,
    readCrashEvents: async () => host.crashLog.readEvents(),
    restartApp,
    resetApp: () => restartWithTask('reset'),
    loadSampleJobs: () => restartWithTask('sampleJobs'),
  };
}
