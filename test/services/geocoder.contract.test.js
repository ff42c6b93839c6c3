import {createGeocoder} from '@services/geocoder';
import {createFakeGeocoder} from '../../dev/fakes/geocoder';
import {createSimulatedDevice} from '../../dev/fakes/simulatedDevice';
import {
  createNativeError,
  installNativeModuleMocks,
} from '../support/nativeModuleMocks';

const SCENARIOS = {
  success: {deviceState: {}},
  noStreet: {
    nativeLookup: async () => [{locality: 'Springfield', region: 'IL'}],
    deviceState: {geocoderResult: {address: 'Springfield, IL'}},
  },
  noResult: {nativeLookup: async () => [], deviceState: {geocoderResult: null}},
  offline: {
    nativeLookup: () => Promise.reject(createNativeError('ERR_UNEXPECTED')),
    deviceState: {isOnline: false},
  },
  unavailable: {
    nativeLookup: () =>
      Promise.reject(createNativeError('ERR_GEOCODER_UNAVAILABLE')),
    deviceState: {geocoderMode: 'error'},
  },
  hang: {
    nativeLookup: () => new Promise(() => {}),
    deviceState: {geocoderMode: 'hang'},
  },
};

function createAdapterFixture() {
  const lookupMock =
    installNativeModuleMocks().StamplineGeocoder.reverseGeocode;
  const defaultLookup = lookupMock.getMockImplementation();
  return {
    ...createGeocoder(),
    setScenario: name =>
      lookupMock.mockImplementation(
        SCENARIOS[name].nativeLookup ?? defaultLookup,
      ),
    getRequests: () => lookupMock.mock.calls.map(([lat, lng]) => ({lat, lng})),
  };
}

function createFakeFixture() {
  const device = createSimulatedDevice();
  const defaultState = device.getState();
  return {
    ...createFakeGeocoder(device),
    setScenario: name =>
      device.setState({...defaultState, ...SCENARIOS[name].deviceState}),
    getRequests: () => device.getActivity().geocoderCalls,
  };
}

describe.each([
  ['adapter', createAdapterFixture],
  ['fake', createFakeFixture],
])('geocoder %s', (_, createFixture) => {
  afterEach(() => jest.useRealTimers());

  test('resolves coordinates to one address line and the street without its number', async () => {
    const {reverseGeocode, getRequests} = createFixture();

    await expect(reverseGeocode(39.78, -89.65)).resolves.toStrictEqual({
      address: '418 Alder Street, Springfield, IL',
      street: 'Alder Street',
    });
    expect(getRequests()).toEqual([{lat: 39.78, lng: -89.65}]);
  });

  test('gives a null street where there is none', async () => {
    const {reverseGeocode, setScenario} = createFixture();
    setScenario('noStreet');

    await expect(reverseGeocode(39.78, -89.65)).resolves.toStrictEqual({
      address: 'Springfield, IL',
      street: null,
    });
  });

  test.each(['noResult', 'offline', 'unavailable'])(
    'rejects on %s without retrying',
    async name => {
      const {reverseGeocode, setScenario, getRequests} = createFixture();
      setScenario(name);

      await expect(reverseGeocode(39.78, -89.65)).rejects.toThrow();
      expect(getRequests()).toHaveLength(1);
    },
  );

  test('has no timeout, and a hung lookup does not block the next', async () => {
    jest.useFakeTimers();
    const {reverseGeocode, setScenario} = createFixture();
    const onSettled = jest.fn();
    setScenario('hang');
    reverseGeocode(39.78, -89.65).then(onSettled, onSettled);
    await jest.advanceTimersByTimeAsync(60000);
    setScenario('success');

    await expect(reverseGeocode(39.78, -89.65)).resolves.toMatchObject({
      street: 'Alder Street',
    });
    expect(onSettled).not.toHaveBeenCalled();
  });
});
