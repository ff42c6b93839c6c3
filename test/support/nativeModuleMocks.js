/** An `onAttitude` event per platform: upright, facing true north, calibrated. */
export const NORTH_FACING_ATTITUDES = {
  android: {
    matrix: [1, 0, 0, 0, 0, -1, 0, 1, 0],
    accuracy: 3,
    trueNorthOffsetDeg: 0,
  },
  ios: {
    matrix: [0, -1, 0, 0, 0, 1, -1, 0, 0],
    gravity: [0, -1, 0],
    accuracy: 2,
    trueNorthOffsetDeg: 0,
  },
};

/** The geocoder mock's default result: "418 Alder Street, Springfield, IL". */
export const DEFAULT_PLACEMARK = {
  houseNumber: '418',
  street: 'Alder Street',
  locality: 'Springfield',
  region: 'IL',
  countryCode: 'US',
};

/** A rejection as expo-modules-core delivers it. */
export const createNativeError = code =>
  Object.assign(new Error(`Native call failed with ${code}.`), {code});

/** `emitEvent` and `getListenerCount` are test controls, not native functions. */
function createEventMock() {
  const subscriptions = new Set();
  const findSubscriptions = eventName =>
    [...subscriptions].filter(entry => entry.eventName === eventName);
  return {
    addListener(eventName, listener) {
      const entry = {eventName, listener};
      subscriptions.add(entry);
      return {remove: () => subscriptions.delete(entry)};
    },
    emitEvent(eventName, payload = {}) {
      findSubscriptions(eventName).forEach(({listener}) => listener(payload));
    },
    getListenerCount: eventName => findSubscriptions(eventName).length,
  };
}

/**
 * Registers new mocks of the modules under modules/ where `requireNativeModule`
 * finds them, and returns them by name. Call it before creating an adapter:
 *
 *   const {StamplineShutterKeys} = installNativeModuleMocks();
 *   createShutterKeys().subscribe(listener);
 *   StamplineShutterKeys.emitEvent('onPress');
 */
export function installNativeModuleMocks() {
  const mocks = {
    StamplineBilling: {
      ...createEventMock(),
      getPrice: jest.fn(async () => '$19.99'),
      getPurchases: jest.fn(async () => []),
      restorePurchases: jest.fn(async () => []),
      purchaseProduct: jest.fn(async () => 'purchased'),
      acknowledgePurchase: jest.fn(async () => {}),
    },
    StamplineClock: {
      readTime: jest.fn(() => ({
        epochMs: Date.now(),
        tzId: 'America/Chicago',
        utcOffsetSeconds: -18000,
      })),
    },
    StamplineCompass: {
      ...createEventMock(),
      startUpdates: jest.fn(async () => {}),
      stopUpdates: jest.fn(async () => {}),
    },
    StamplineGeocoder: {
      reverseGeocode: jest.fn(async () => [DEFAULT_PLACEMARK]),
    },
    StamplineShutterKeys: {
      ...createEventMock(),
      isSupported: jest.fn(() => true),
    },
  };
  Object.assign(globalThis.expo.modules, mocks);
  return mocks;
}
