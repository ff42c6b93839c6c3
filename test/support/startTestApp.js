import {openStore} from '@redux/store';
import {startApp} from '@redux/thunks/appThunks';
import {
  capturePhoto,
  setCameraState,
  startSampling,
} from '@redux/thunks/captureThunks';
import {createI18n} from '@translations/createI18n';
import {createTestServices} from './createTestServices';

export const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** The app below its screens, as with the Camera screen in front. Needs Jest's fake timers. */
export async function startTestApp(deviceState, backends) {
  const testServices = createTestServices({deviceState, backends});
  const store = await openStore(testServices.services, createI18n(['en']).t);
  const {dispatch, getState} = store;
  dispatch(startApp());
  testServices.startCamera();
  dispatch(setCameraState('ready'));
  const stopSampling = dispatch(startSampling());
  await advanceTime();

  const readRecords = prefix =>
    [...testServices.backends.records]
      .filter(([key]) => key.startsWith(prefix))
      .map(([, text]) => JSON.parse(text));
  const readPhotos = () => readRecords('photo:');
  const pressShutter = () => dispatch(capturePhoto('off'));

  return {
    ...testServices,
    dispatch,
    getState,
    stopSampling,
    pressShutter,
    readPhotos,
    readJobs: () => readRecords('job:'),
    getToast: () => getState().feedback.toast,
    /** Resolves to the stored record, after the work that needs no timer. */
    async takePhoto() {
      await pressShutter();
      await advanceTime();
      return readPhotos().at(-1);
    },
  };
}
