import {geolocationState} from './geolocation';
import {isAndroid} from './platform';
import {createMockState, registerNativeModule} from './registry';

const IOS_LOCATION = 'ios.permission.LOCATION_WHEN_IN_USE';

export const permissionState = createMockState(() => ({
  /** Status by permission name. A missing one has not been requested. */
  statuses: {},
  /** The permissions that the user refuses in the system dialog. */
  refusedPermissions: [],
  locationAccuracy: 'full',
}));

/** Mirrors RNPermissionsModuleImpl.kt and the iOS permission handlers. */
export const nativePermissions = registerNativeModule('RNPermissions', {
  async check(permission) {
    if (permission === IOS_LOCATION && !geolocationState.isLocationEnabled) {
      return 'blocked';
    }
    const status = permissionState.statuses[permission] ?? 'denied';
    return isAndroid() && status === 'blocked' ? 'denied' : status;
  },

  async request(permission) {
    const isRefused = permissionState.refusedPermissions.includes(permission);
    permissionState.statuses[permission] ??= isRefused ? 'blocked' : 'granted';
    return permissionState.statuses[permission];
  },

  async checkLocationAccuracy() {
    const {statuses, locationAccuracy} = permissionState;
    if (statuses[IOS_LOCATION] !== 'granted') {
      throw new Error("Location permission hasn't been requested first");
    }
    return locationAccuracy;
  },

  openSettings: async () => true,
});
