import {clear} from 'idb-keyval';
import {
  cameraImageDatabase,
  fileDatabase,
  recordStore,
  savedCrashEvents,
  savedDevice,
} from './stores';

const TASK_KEY = 'stampline.startupTask';

/**
 * Schedules `reset` or `sampleJobs` for the next start. They run before the
 * app mounts, so that they cannot race with its writes.
 */
export function scheduleStartupTask(name) {
  sessionStorage.setItem(TASK_KEY, name);
}

export function takeStartupTask() {
  const name = sessionStorage.getItem(TASK_KEY);
  sessionStorage.removeItem(TASK_KEY);
  return name;
}

export async function clearStorage() {
  savedDevice.removeValue();
  savedCrashEvents.removeValue();
  await Promise.all([
    recordStore.clear(),
    clear(fileDatabase),
    clear(cameraImageDatabase),
  ]);
}
