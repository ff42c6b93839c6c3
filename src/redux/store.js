import {combineSlices, configureStore} from '@reduxjs/toolkit';
import EventEmitter from 'eventemitter3';
import {createCapture} from '@capture/createCapture';
import {createJobLifecycle} from '@jobs/jobLifecycle';
import {createReportExporter} from '@report/exportReport';
import {openStorage} from '@storage/openStorage';
import {connectEvents} from './connectEvents';
import {cameraSlice} from './slices/cameraSlice';
import {deviceSlice} from './slices/deviceSlice';
import {feedbackSlice} from './slices/feedbackSlice';
import {jobsSlice} from './slices/jobsSlice';
import {photosSlice} from './slices/photosSlice';
import {settingsSlice} from './slices/settingsSlice';

const reducer = combineSlices(
  cameraSlice,
  deviceSlice,
  feedbackSlice,
  jobsSlice,
  photosSlice,
  settingsSlice,
);

/** Opens storage and resolves to the store. Thunks receive `context` as their third argument. */
export async function openStore(services, translate) {
  const context = {services, translate, events: new EventEmitter()};
  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        // Both checks walk every loaded photo at each compass reading.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  connectEvents(context.events, store);
  context.storage = await openStorage(services, context.events);
  context.jobLifecycle = createJobLifecycle({
    storage: context.storage,
    clock: services.clock,
  });
  context.capture = createCapture(context);
  context.reportExporter = createReportExporter(context);
  return store;
}
