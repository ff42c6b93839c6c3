import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {AppRegistry} from 'react-native';
import {
  fireEvent,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import './support/libraryMocks';
import {getDatabase} from './support/libraryMocks/asyncStorage';
import {DOCUMENT_DIRECTORY} from './support/libraryMocks/fs';
import {
  emitPosition,
  geolocationState,
} from './support/libraryMocks/geolocation';
import {permissionState} from './support/libraryMocks/permissions';
import {PLATFORMS, setSuitePlatform} from './support/libraryMocks/platform';
import {runAndFlush} from './support/libraryMocks/renderCameraPreview';
import {
  SENSOR_IMAGE_SIZE,
  SENSOR_JPEG,
  cameraState,
} from './support/libraryMocks/visionCamera';
import {
  NORTH_FACING_ATTITUDES,
  installNativeModuleMocks,
} from './support/nativeModuleMocks';

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});

const {StamplineCompass, StamplineShutterKeys} = installNativeModuleMocks();

// The entry creates its services as it loads, so it must follow the mocks.
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');
const [appKey, getRootComponent] = registerComponent.mock.lastCall;

const readStoredPhotos = () =>
  [...getDatabase('stampline')]
    .filter(([key]) => key.startsWith('photo:'))
    .map(([, value]) => JSON.parse(value));

async function launchApp() {
  const RootComponent = getRootComponent();
  await renderAsync(<RootComponent />);
  await waitFor(() => {
    expect(cameraState.isRunning).toBe(true);
    expect(geolocationState.runningProviders.size).toBe(1);
  });
}

/** Resolves to the only record, once its address and hash are stored too. */
function waitForCompletePhoto() {
  return waitFor(() => {
    const photos = readStoredPhotos();
    expect(photos).toMatchObject([
      {addressSource: 'geocoded', sha256: expect.any(String)},
    ]);
    return photos[0];
  });
}

test('registers the root component under the name that the native projects load', () => {
  expect(appKey).toBe('main');
});

describe.each(PLATFORMS)('a fresh install on %s', platform => {
  setSuitePlatform(platform);

  test('a volume key stores the original with its measured values', async () => {
    await launchApp();
    await runAndFlush(() => {
      emitPosition({latitude: 41.878114, longitude: -87.629798, accuracy: 4});
      StamplineCompass.emitEvent(
        'onAttitude',
        NORTH_FACING_ATTITUDES[platform],
      );
    });

    const pressedAtMs = Date.now();
    await runAndFlush(() => StamplineShutterKeys.emitEvent('onPress'));
    const photo = await waitForCompletePhoto();

    expect(photo).toMatchObject({
      source: 'captured',
      tzId: 'America/Chicago',
      utcOffsetMin: -300,
      lat: 41.878114,
      lng: -87.629798,
      accuracyM: 4,
      headingDeg: 0,
      headingRef: 'true',
      address: '418 Alder Street, Springfield, IL',
      pixelWidth: SENSOR_IMAGE_SIZE.width,
      pixelHeight: SENSOR_IMAGE_SIZE.height,
    });
    expect(Date.parse(photo.takenAt)).toBeGreaterThanOrEqual(pressedAtMs);
    expect(Date.parse(photo.takenAt)).toBeLessThanOrEqual(Date.now());
    expect(getDatabase('stampline').has(`job:${photo.jobId}`)).toBe(true);
    expect(fs.readFileSync(`${DOCUMENT_DIRECTORY}/${photo.filePath}`)).toEqual(
      SENSOR_JPEG,
    );
    expect(photo.sha256).toBe(
      createHash('sha256').update(SENSOR_JPEG).digest('hex'),
    );
    expect(screen.getByTestId('shutter-button')).toBeOnTheScreen();
  });

  test('with approximate location, the shutter stores the coarse fix', async () => {
    permissionState.refusedPermissions = [
      'android.permission.ACCESS_FINE_LOCATION',
    ];
    permissionState.locationAccuracy = 'reduced';
    await launchApp();
    await runAndFlush(() => emitPosition({accuracy: 2000}));

    fireEvent.press(screen.getByTestId('shutter-button'));

    expect(await waitForCompletePhoto()).toMatchObject({
      accuracyM: 2000,
      headingDeg: null,
    });
  });
});
