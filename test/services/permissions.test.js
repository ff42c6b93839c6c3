import {Linking} from 'react-native';
import {
  geolocationState,
  nativeGeolocation,
} from '../support/libraryMocks/geolocation';
import {
  nativePermissions,
  permissionState,
} from '../support/libraryMocks/permissions';
import {PLATFORMS, setSuitePlatform} from '../support/libraryMocks/platform';
import {createPermissions} from '@services/permissions';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const IOS_LOCATION = 'ios.permission.LOCATION_WHEN_IN_USE';

const permissions = createPermissions();

describe.each(PLATFORMS)('on %s', platform => {
  const cameraPermission = `${platform}.permission.CAMERA`;
  setSuitePlatform(platform);

  test('a check never opens a dialog', async () => {
    expect(await permissions.checkCamera()).toBe('denied');
    expect(await permissions.checkLocation()).toBe('denied');
    expect(nativePermissions.request).not.toHaveBeenCalled();
  });

  test('an accepted request grants that permission only', async () => {
    expect(await permissions.requestCamera()).toBe('granted');
    expect(await permissions.checkLocation()).toBe('denied');
    expect(await permissions.requestLocation()).toBe('granted');
  });

  test('a refused request is denied', async () => {
    permissionState.refusedPermissions = [
      cameraPermission,
      FINE_LOCATION,
      COARSE_LOCATION,
      IOS_LOCATION,
    ];
    expect(await permissions.requestCamera()).toBe('denied');
    expect(await permissions.requestLocation()).toBe('denied');
  });

  test('a restricted camera is denied', async () => {
    permissionState.statuses[cameraPermission] = 'unavailable';
    expect(await permissions.requestCamera()).toBe('denied');
  });

  test('a request that cannot open its dialog is denied', async () => {
    nativePermissions.request.mockRejectedValue(
      new Error('E_INVALID_ACTIVITY'),
    );
    expect(await permissions.requestCamera()).toBe('denied');
  });

  test('a second request waits for the first dialog', async () => {
    let closeDialog;
    nativePermissions.request.mockReturnValueOnce(
      new Promise(resolve => (closeDialog = resolve)),
    );
    permissions.requestCamera();
    const locationRequest = permissions.requestLocation();
    await new Promise(setImmediate);
    expect(nativePermissions.request.mock.calls).toEqual([[cameraPermission]]);

    closeDialog('denied');
    expect(await locationRequest).toBe('granted');
  });

  test('openAppSettings opens the app page, and rejects if it cannot', async () => {
    await permissions.openAppSettings();
    expect(nativePermissions.openSettings).toHaveBeenCalledWith('application');

    nativePermissions.openSettings.mockRejectedValue(new Error('No activity'));
    await expect(permissions.openAppSettings()).rejects.toThrow('No activity');
  });
});

describe('on android only', () => {
  setSuitePlatform('android');

  test('fine and coarse location are requested in one call', async () => {
    const requestMultiple = jest.spyOn(
      require('react-native-permissions'),
      'requestMultiple',
    );
    await permissions.requestLocation();
    expect(requestMultiple.mock.calls).toEqual([
      [[FINE_LOCATION, COARSE_LOCATION]],
    ]);
    requestMultiple.mockRestore();
  });

  test('coarse location alone is approximate, not denied', async () => {
    permissionState.refusedPermissions = [FINE_LOCATION];
    expect(await permissions.requestLocation()).toBe('approximate');
  });

  test('openLocationSettings opens the location switch', async () => {
    await permissions.openLocationSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });
});

describe('on ios only', () => {
  setSuitePlatform('ios');

  test('reduced accuracy is approximate', async () => {
    permissionState.locationAccuracy = 'reduced';
    expect(await permissions.requestLocation()).toBe('approximate');
  });

  test('Location Services switched off is not a denial', async () => {
    await permissions.requestLocation();
    geolocationState.isLocationEnabled = false;
    expect(await permissions.checkLocation()).toBe('granted');
  });

  test('a refusal is denied again once Location Services is on', async () => {
    permissionState.statuses[IOS_LOCATION] = 'blocked';
    geolocationState.hasPermission = false;
    geolocationState.isLocationEnabled = false;
    await permissions.checkLocation();
    geolocationState.isLocationEnabled = true;
    expect(await permissions.checkLocation()).toBe('denied');
  });

  test('an undetermined status skips requestAuthorization, which would prompt', async () => {
    await permissions.checkLocation();
    expect(nativeGeolocation.requestAuthorization).not.toHaveBeenCalled();
  });

  test('openLocationSettings opens the app page', async () => {
    await permissions.openLocationSettings();
    expect(nativePermissions.openSettings).toHaveBeenCalledWith('application');
  });
});
