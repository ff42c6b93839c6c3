import {get} from 'idb-keyval';
import {createSimulatedDevice} from '../fakes/simulatedDevice';
import {cameraImageDatabase, savedDevice} from './stores';

// A photo's data URL exceeds the localStorage quota. The camera keeps it in
// IndexedDB, and the snapshot keeps only the scheme.
const DATA_SCHEME = 'data:';

function saveSnapshot({state, ...times}) {
  const cameraImageUrl = state.cameraImageUrl?.startsWith(DATA_SCHEME)
    ? DATA_SCHEME
    : state.cameraImageUrl;
  savedDevice.writeValue({...times, state: {...state, cameraImageUrl}});
}

async function loadSnapshot() {
  const snapshot = savedDevice.readValue();
  if (snapshot?.state.cameraImageUrl === DATA_SCHEME) {
    snapshot.state.cameraImageUrl =
      (await get('url', cameraImageDatabase)) ?? null;
  }
  return snapshot;
}

/** Reads `?deviceState=<JSON>` and removes it, so that it applies only once. */
function takeUrlPatch() {
  const url = new URL(window.location.href);
  const patchJson = url.searchParams.get('deviceState');
  url.searchParams.delete('deviceState');
  window.history.replaceState(null, '', url);
  return JSON.parse(patchJson) ?? {};
}

/** The simulated device, saved synchronously at each change. */
export async function openPersistentDevice() {
  const device = createSimulatedDevice(await loadSnapshot());
  device.addListener('patch', () => saveSnapshot(device.getSnapshot()));
  device.setState(takeUrlPatch());
  return device;
}
