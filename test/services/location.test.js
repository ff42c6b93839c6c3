import {
  SETTINGS_CHECK_DURATION_MS,
  emitPosition,
  emitPositionError,
  geolocationState,
  nativeGeolocation,
} from '../support/libraryMocks/geolocation';
import {PLATFORMS, setSuitePlatform} from '../support/libraryMocks/platform';
import {createLocation} from '@services/location';

const HOUR_MS = 3600000;

let location;
let stopLastWatch;

function startWatch() {
  const listeners = {onFix: jest.fn(), onError: jest.fn()};
  stopLastWatch = location.watchPosition(listeners);
  return {...listeners, stopWatch: stopLastWatch};
}

const finishNativeStart = () =>
  jest.advanceTimersByTime(SETTINGS_CHECK_DURATION_MS + 1);

function startRunningWatch() {
  const watch = startWatch();
  finishNativeStart();
  return watch;
}

const getFixAges = onFix =>
  onFix.mock.calls.map(([fix]) => Date.now() - fix.timestampMs);

beforeEach(() => {
  jest.useFakeTimers();
  location = createLocation();
});
afterEach(() => {
  stopLastWatch();
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
});

describe.each(PLATFORMS)('on %s', platform => {
  setSuitePlatform(platform);

  test('asks for every fix at the best accuracy, without a dialog', () => {
    startWatch();
    expect(nativeGeolocation.startObserving.mock.lastCall[0]).toMatchObject({
      accuracy: {android: 'high', ios: 'best'},
      distanceFilter: 0,
      interval: 1000,
      showLocationDialog: false,
      forceRequestLocation: true,
      forceLocationManager: false,
    });
  });

  test('does not refresh a cached fix that is delivered twice', () => {
    const {onFix} = startRunningWatch();
    emitPosition({timestamp: Date.now() - HOUR_MS});
    emitPosition({timestamp: Date.now() - HOUR_MS});
    expect(getFixAges(onFix)).toEqual([HOUR_MS]);
  });

  test('does not refresh a cached fix after a restart', () => {
    const firstWatch = startRunningWatch();
    emitPosition({timestamp: Date.now() - 2 * HOUR_MS});
    firstWatch.stopWatch();

    const {onFix} = startRunningWatch();
    emitPosition({timestamp: Date.now() - HOUR_MS});
    expect(getFixAges(onFix)).toEqual([HOUR_MS]);
  });

  test('never dates a fix in the future when the device clock is behind', () => {
    const {onFix} = startRunningWatch();
    emitPosition({timestamp: Date.now() + HOUR_MS});
    emitPosition({timestamp: Date.now() + HOUR_MS + 1000});
    expect(getFixAges(onFix)).toEqual([0]);
  });

  test('goes on delivering after the clock is set back', () => {
    const {onFix} = startRunningWatch();
    emitPosition();
    jest.setSystemTime(Date.now() - HOUR_MS);
    emitPosition();
    jest.advanceTimersByTime(1000);
    emitPosition();
    expect(onFix.mock.lastCall[0].timestampMs).toBe(Date.now());
  });

  test.each([0, -1, NaN])('ignores a position with accuracy %d', accuracy => {
    const {onFix} = startRunningWatch();
    emitPosition({accuracy, timestamp: Date.now() - 2 * HOUR_MS});
    emitPosition({timestamp: Date.now() - HOUR_MS});
    expect(getFixAges(onFix)).toEqual([HOUR_MS]);
  });

  test('a restart after 10 s of silence restarts native updates', () => {
    const {stopWatch} = startWatch();
    jest.advanceTimersByTime(10000);
    stopWatch();
    startRunningWatch();
    expect(nativeGeolocation.startObserving).toHaveBeenCalledTimes(2);
    expect(geolocationState.runningProviders.size).toBe(1);
  });

  test('rapid restarts leave one request, and none after the last stop', () => {
    startWatch().stopWatch();
    startWatch().stopWatch();
    const {onFix, stopWatch} = startRunningWatch();
    emitPosition();
    expect(onFix).toHaveBeenCalledTimes(1);
    expect(geolocationState.runningProviders.size).toBe(1);

    stopWatch();
    expect(geolocationState.runningProviders.size).toBe(0);
  });

  test('an immediate stop turns GPS off although no event arrives', () => {
    startWatch().stopWatch();
    jest.runAllTimers();
    expect(geolocationState.runningProviders.size).toBe(0);
  });
});

describe('on android only', () => {
  setSuitePlatform('android');

  test('dates the first fix by its timestamp and later ones on arrival', () => {
    const {onFix} = startRunningWatch();
    emitPosition({timestamp: Date.now() - HOUR_MS + 0.7});
    emitPosition({timestamp: Date.now() - HOUR_MS + 1000});
    expect(getFixAges(onFix)).toEqual([HOUR_MS, 0]);
  });

  test('flags a position from a mock provider', () => {
    const {onFix} = startRunningWatch();
    emitPosition({mocked: true});
    expect(onFix.mock.lastCall[0].isMock).toBe(true);
  });

  // Android pauses timers in the background, where this is the only way to stop.
  test('a watch stopped during the settings check ends at its first fix', () => {
    const {onFix, stopWatch} = startWatch();
    stopWatch();
    finishNativeStart();
    emitPosition();
    expect(onFix).not.toHaveBeenCalled();
    expect(geolocationState.runningProviders.size).toBe(0);
  });

  test('code 5 restarts the watch on LocationManager', () => {
    geolocationState.areSettingsSatisfied = false;
    const {onFix, onError, stopWatch} = startRunningWatch();
    emitPosition();

    expect(nativeGeolocation.startObserving).toHaveBeenLastCalledWith(
      expect.objectContaining({forceLocationManager: true, distanceFilter: 0}),
    );
    expect(onFix).toHaveBeenCalledTimes(1);
    expect(onError).not.toHaveBeenCalled();

    stopWatch();
    expect(geolocationState.runningProviders.size).toBe(0);
  });

  test('an internal error is unavailable', () => {
    const {onError} = startRunningWatch();
    emitPositionError({code: -1, message: 'Internal error occurred'});
    expect(onError.mock.calls).toEqual([[{code: 'unavailable'}]]);
  });
});

describe('on ios only', () => {
  setSuitePlatform('ios');

  test('keeps the age of each of several cached fixes', () => {
    const {onFix} = startRunningWatch();
    emitPosition({timestamp: Date.now() - HOUR_MS + 0.7});
    emitPosition({timestamp: Date.now() - HOUR_MS + 1000});
    expect(getFixAges(onFix)).toEqual([HOUR_MS, HOUR_MS - 1000]);
  });

  test('a transient code 2 is unavailable, and the watch continues', () => {
    const {onFix, onError} = startRunningWatch();
    emitPositionError({
      code: 2,
      message: 'Unable to retrieve location due to a network failure',
    });
    emitPosition();
    expect(onError.mock.calls).toEqual([[{code: 'unavailable'}]]);
    expect(onFix).toHaveBeenCalledTimes(1);
  });
});
