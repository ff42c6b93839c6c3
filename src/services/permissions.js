import PQueue from 'p-queue';
import {Linking, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  PERMISSIONS,
  RESULTS,
  check,
  checkLocationAccuracy,
  openSettings,
  requestMultiple,
} from 'react-native-permissions';
import {ignoreError} from '@domain/errors';

const {ANDROID, IOS} = PERMISSIONS;

const CAMERA_PERMISSION = {android: ANDROID.CAMERA, ios: IOS.CAMERA};

// From Android 12, fine location must be requested together with coarse.
const LOCATION_PERMISSIONS = {
  android: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  ios: [IOS.LOCATION_WHEN_IN_USE],
};

async function isGranted(permission) {
  return (await check(permission)) === RESULTS.GRANTED;
}

async function checkCamera() {
  const permission = CAMERA_PERMISSION[Platform.OS];
  return (await isGranted(permission)) ? 'granted' : 'denied';
}

async function checkAndroidLocation() {
  if (await isGranted(ANDROID.ACCESS_FINE_LOCATION)) {
    return 'granted';
  }
  const isCoarseGranted = await isGranted(ANDROID.ACCESS_COARSE_LOCATION);
  return isCoarseGranted ? 'approximate' : 'denied';
}

/**
 * iOS reports every app as blocked while Location Services is off. `granted`
 * then lets the position watch start and report `disabled`, as on Android.
 */
async function checkBlockedIosLocation() {
  // Opens no dialog, because the status is already determined.
  const status = await Geolocation.requestAuthorization('whenInUse');
  return status === 'disabled' ? 'granted' : 'denied';
}

async function checkIosLocation() {
  const status = await check(IOS.LOCATION_WHEN_IN_USE);
  if (status === RESULTS.BLOCKED) {
    return checkBlockedIosLocation();
  }
  // checkLocationAccuracy rejects without a grant.
  if (status !== RESULTS.GRANTED) {
    return 'denied';
  }
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
}

function checkLocation() {
  return Platform.OS === 'ios' ? checkIosLocation() : checkAndroidLocation();
}

function openAppSettings() {
  return openSettings('application');
}

/** iOS has no public link to its location switch. */
function openLocationSettings() {
  return Platform.OS === 'ios'
    ? openAppSettings()
    : Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
}

export function createPermissions() {
  // Android cancels a request that is made while another one's dialog is open.
  const requestQueue = new PQueue({concurrency: 1});

  // Android rejects a request while the app has no activity. The check that
  // follows each request reports the status in that case too.
  function requestPermissions(permissions) {
    return requestQueue
      .add(() => requestMultiple(permissions))
      .catch(ignoreError);
  }

  return {
    checkCamera,
    checkLocation,
    openAppSettings,
    openLocationSettings,
    requestCamera: () =>
      requestPermissions([CAMERA_PERMISSION[Platform.OS]]).then(checkCamera),
    requestLocation: () =>
      requestPermissions(LOCATION_PERMISSIONS[Platform.OS]).then(checkLocation),
  };
}
