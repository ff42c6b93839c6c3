import {createTestServices} from '../support/createTestServices';
import {
  emitPosition,
  geolocationState,
} from '../support/libraryMocks/geolocation';
import {setSuitePlatform} from '../support/libraryMocks/platform';
import {createLocation} from '@services/location';

const FIX = {lat: -33.856784, lng: 151.215297, accuracyM: 35};
const FIX_INTERVAL_MS = 1000;

function createAdapterHarness() {
  const {lat: latitude, lng: longitude, accuracyM: accuracy} = FIX;
  setInterval(
    () => emitPosition({latitude, longitude, accuracy}),
    FIX_INTERVAL_MS,
  );
  return {
    location: createLocation(),
    setAccess: ({hasPermission = true, isLocationEnabled = true}) =>
      Object.assign(geolocationState, {hasPermission, isLocationEnabled}),
  };
}

function createFakeHarness() {
  const {services, device} = createTestServices({
    deviceState: {locationFix: FIX},
  });
  return {
    location: services.location,
    setAccess: ({hasPermission = true, isLocationEnabled = true}) =>
      device.setState({
        locationPermission: hasPermission ? 'granted' : 'denied',
        isLocationEnabled,
      }),
  };
}

describe.each([
  ['Android adapter', 'android', createAdapterHarness],
  ['iOS adapter', 'ios', createAdapterHarness],
  ['fake', 'ios', createFakeHarness],
])('location contract: %s', (name, platform, createHarness) => {
  let harness;
  let stopLastWatch;

  function startWatch() {
    const {watchPosition} = harness.location;
    const listeners = {onFix: jest.fn(), onError: jest.fn()};
    stopLastWatch = watchPosition(listeners);
    return {...listeners, stopWatch: stopLastWatch};
  }

  const waitForUpdate = () => jest.advanceTimersByTimeAsync(FIX_INTERVAL_MS);

  setSuitePlatform(platform);
  beforeEach(() => {
    jest.useFakeTimers();
    harness = createHarness();
  });
  afterEach(() => {
    stopLastWatch();
    jest.runOnlyPendingTimers();
    jest.useRealTimers();
  });

  test('keeps delivering fixes, dated on the device clock', async () => {
    const {onFix, onError} = startWatch();
    expect(onFix).not.toHaveBeenCalled();

    await waitForUpdate();
    await waitForUpdate();
    expect(onFix).toHaveBeenLastCalledWith({
      ...FIX,
      timestampMs: Date.now(),
      isMock: false,
    });
    expect(onError).not.toHaveBeenCalled();
  });

  test.each([
    ['permission', {hasPermission: false}],
    ['disabled', {isLocationEnabled: false}],
  ])('reports "%s" and recovers after a restart', async (code, access) => {
    harness.setAccess(access);
    const failedWatch = startWatch();
    expect(failedWatch.onError).not.toHaveBeenCalled();

    await waitForUpdate();
    expect(failedWatch.onError.mock.calls).toEqual([[{code}]]);
    expect(failedWatch.onFix).not.toHaveBeenCalled();

    failedWatch.stopWatch();
    harness.setAccess({});
    const {onFix} = startWatch();
    await waitForUpdate();
    expect(onFix).toHaveBeenCalledWith(expect.objectContaining(FIX));
  });

  test.each([true, false])(
    'calls no listener after a stop, with isLocationEnabled %s',
    async isLocationEnabled => {
      harness.setAccess({isLocationEnabled});
      const {onFix, onError, stopWatch} = startWatch();
      stopWatch();
      await waitForUpdate();
      expect(onFix).not.toHaveBeenCalled();
      expect(onError).not.toHaveBeenCalled();
    },
  );

  test('a repeated stop does not end the next watch', async () => {
    const {stopWatch} = startWatch();
    await waitForUpdate();
    stopWatch();
    const {onFix} = startWatch();
    stopWatch();
    await waitForUpdate();
    expect(onFix).toHaveBeenCalledWith(expect.objectContaining(FIX));
  });
});
