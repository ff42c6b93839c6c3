import {selectCurrentJobId} from './selectors';
import {
  cameraChanged,
  captureLost,
  exposureConfirmed,
} from './slices/cameraSlice';
import {deviceChanged} from './slices/deviceSlice';
import {saveStatusChanged, toastShown} from './slices/feedbackSlice';
import {jobRemoved, jobsChanged, lastReportChanged} from './slices/jobsSlice';
import {photosChanged, photosLoaded, photosRemoved} from './slices/photosSlice';
import {settingsChanged} from './slices/settingsSlice';

const getUnreadableMessageKey = type =>
  `unreadable.${['photo', 'job', 'settings'].includes(type) ? type : 'other'}`;

const ACTIONS_BY_EVENT = {
  settingsChanged,
  jobsChanged,
  jobRemoved,
  lastReportChanged,
  photosLoaded,
  photosChanged,
  photosRemoved,
  saveStatusChanged,
  recordUnreadable: type =>
    toastShown({messageKey: getUnreadableMessageKey(type)}),
  liveCaptureChanged: cameraChanged,
  sensorBusyChanged: cameraChanged,
  unsavedCountChanged: cameraChanged,
  exposure: exposureConfirmed,
  captureLost,
  captureDelayed: () => toastShown({messageKey: 'camera.captureDelayed'}),
  captureSaveFailed: () => toastShown({messageKey: 'camera.saveFailed'}),
  capturesFailed: count =>
    toastShown({messageKey: 'camera.captureFailed', count}),
  locationSwitchChanged: deviceChanged,
  diskSpaceChecked: deviceChanged,
};

/** A label belongs to one visit, but survives the first capture creating its job. */
function clearLabelOnJobChange(store) {
  let jobId = null;
  store.subscribe(() => {
    const previousJobId = jobId;
    jobId = selectCurrentJobId(store.getState());
    if (previousJobId !== null && previousJobId !== jobId) {
      store.dispatch(cameraChanged({label: ''}));
    }
  });
}

/** The one subscriber that copies storage and capture events into Redux. */
export function connectEvents(events, store) {
  for (const [name, createAction] of Object.entries(ACTIONS_BY_EVENT)) {
    events.on(name, payload => store.dispatch(createAction(payload)));
  }
  clearLabelOnJobChange(store);
}
