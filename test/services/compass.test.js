import {Platform} from 'react-native';
import {createCompass} from '@services/compass';
import {
  NORTH_FACING_ATTITUDES,
  createNativeError,
  installNativeModuleMocks,
} from '../support/nativeModuleMocks';

describe.each([
  ['android', 0],
  ['ios', -1],
])('%s', (platform, unreliableAccuracy) => {
  let nativeModule, compass, listener;

  function emitAttitude(overrides) {
    nativeModule.emitEvent('onAttitude', {
      ...NORTH_FACING_ATTITUDES[platform],
      ...overrides,
    });
  }

  beforeEach(() => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', platform);
    nativeModule = installNativeModuleMocks().StamplineCompass;
    compass = createCompass();
    listener = jest.fn();
  });

  afterEach(() => jest.useRealTimers());

  test.each([
    [null, 0, 'magnetic'],
    [undefined, 0, 'magnetic'],
    [0, 0, 'true'],
    [14.25, 14.25, 'true'],
    [-3.5, 356.5, 'true'],
  ])(
    'with trueNorthOffsetDeg %s, north reads %d° %s',
    (trueNorthOffsetDeg, headingDeg, headingRef) => {
      compass.watchHeading(listener);
      emitAttitude({trueNorthOffsetDeg});

      expect(listener.mock.calls).toEqual([[{headingDeg, headingRef}]]);
    },
  );

  test.each([100, 20])(
    'emits about five readings a second from samples %d ms apart',
    intervalMs => {
      compass.watchHeading(listener);
      for (let elapsedMs = 0; elapsedMs < 10000; elapsedMs += intervalMs) {
        emitAttitude();
        jest.advanceTimersByTime(intervalMs);
      }

      expect(listener.mock.calls.length).toBeGreaterThanOrEqual(50);
      expect(listener.mock.calls.length).toBeLessThanOrEqual(56);
    },
  );

  test('keeps emitting after the device clock is set back', () => {
    compass.watchHeading(listener);
    emitAttitude();
    jest.setSystemTime(Date.now() - 3600000);
    jest.advanceTimersByTime(200);
    emitAttitude();

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['an unreliable sensor', {accuracy: unreliableAccuracy}],
    ['a failed sample', {accuracy: -1, matrix: undefined}],
    ['a matrix of NaN', {matrix: Array(9).fill(NaN)}],
  ])('reports %s as null, immediately and once', (_, overrides) => {
    compass.watchHeading(listener);
    emitAttitude({accuracy: unreliableAccuracy + 1});
    emitAttitude(overrides);
    emitAttitude(overrides);

    expect(listener.mock.calls).toEqual([
      [{headingDeg: 0, headingRef: 'true'}],
      [null],
    ]);
  });

  test('reports a missing sensor as null, except to a stopped watch', async () => {
    nativeModule.startUpdates.mockRejectedValue(
      createNativeError('ERR_COMPASS_UNAVAILABLE'),
    );
    const stoppedListener = jest.fn();
    compass.watchHeading(stoppedListener)();
    compass.watchHeading(listener);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls).toEqual([[null]]);
    expect(stoppedListener).not.toHaveBeenCalled();
  });

  test('stops the sensor with the last watch', () => {
    const stopFirstWatch = compass.watchHeading(listener);
    const stopSecondWatch = compass.watchHeading(listener);
    stopFirstWatch();
    expect(nativeModule.stopUpdates).not.toHaveBeenCalled();

    stopSecondWatch();
    stopSecondWatch();
    emitAttitude();

    expect(nativeModule.stopUpdates).toHaveBeenCalledTimes(1);
    expect(listener).not.toHaveBeenCalled();
  });

  test('keeps a position for the next watch without starting the sensor', () => {
    compass.setPosition({lat: 0, lng: 6.5});
    expect(nativeModule.startUpdates).not.toHaveBeenCalled();

    compass.watchHeading(listener);

    expect(nativeModule.startUpdates.mock.calls).toEqual([[0, 6.5]]);
  });

  test('updates the declination at the first position and after 10 km', () => {
    compass.watchHeading(listener);
    [40, 40.05, 40.1].forEach(lat => compass.setPosition({lat, lng: -89}));

    expect(nativeModule.startUpdates.mock.calls).toEqual([
      [null, null],
      [40, -89],
      [40.1, -89],
    ]);
  });
});
