import {DeviceEventEmitter} from 'react-native';
import {isAndroid} from './platform';
import {createMockState, registerNativeModule} from './registry';

export const SETTINGS_CHECK_DURATION_MS = 100;

export const geolocationState = createMockState(() => ({
  hasPermission: true,
  isLocationEnabled: true,
  /** False makes Android's fused provider fail with code 5. */
  areSettingsSatisfied: true,
  currentProvider: null,
  /** Providers that keep GPS on, leaked ones included. */
  runningProviders: new Set(),
}));

function getStartError({hasSettingsCheck}) {
  if (!geolocationState.hasPermission) {
    return {code: 1, message: 'Location permission denied'};
  }
  if (!geolocationState.isLocationEnabled) {
    const message = isAndroid()
      ? 'No location provider available.'
      : 'Location service is turned off';
    return {code: 2, message};
  }
  return hasSettingsCheck && !geolocationState.areSettingsSatisfied
    ? {code: 5, message: 'Location settings are not satisfied.'}
    : null;
}

export function emitPositionError(error) {
  DeviceEventEmitter.emit('geolocationError', error);
}

/** Delivers a position if the current provider has requested updates. */
export function emitPosition({
  timestamp = Date.now(),
  mocked = false,
  ...coords
} = {}) {
  const {currentProvider, runningProviders} = geolocationState;
  if (runningProviders.has(currentProvider)) {
    DeviceEventEmitter.emit('geolocationDidChange', {
      coords: {
        latitude: 39.781721,
        longitude: -89.650148,
        accuracy: 6,
        ...coords,
      },
      timestamp,
      ...(isAndroid() && {mocked, provider: 'fused'}),
    });
  }
}

function startProvider(provider) {
  const isCurrent = provider === geolocationState.currentProvider;
  const error = getStartError(provider);
  if (error && isCurrent) {
    emitPositionError(error);
  }
  // The fused provider requests updates even if it was stopped during its check.
  if (!error && (isCurrent || provider.hasSettingsCheck)) {
    geolocationState.runningProviders.add(provider);
  }
}

/** Mirrors RNFusedLocationModule.java, its providers and RNFusedLocation.swift. */
export const nativeGeolocation = registerNativeModule('RNFusedLocation', {
  async requestAuthorization() {
    if (!geolocationState.isLocationEnabled) {
      return 'disabled';
    }
    return geolocationState.hasPermission ? 'granted' : 'denied';
  },
  startObserving({forceLocationManager}) {
    const provider = {hasSettingsCheck: isAndroid() && !forceLocationManager};
    geolocationState.currentProvider = provider;
    setTimeout(
      () => startProvider(provider),
      provider.hasSettingsCheck ? SETTINGS_CHECK_DURATION_MS : 0,
    );
  },
  stopObserving() {
    geolocationState.runningProviders.delete(geolocationState.currentProvider);
    geolocationState.currentProvider = null;
  },
  addListener() {},
  removeListeners() {},
});
