import pTimeout from 'p-timeout';
import {SECOND_MS} from '@constants/limits';
import {AppError} from '@domain/errors';
import {deviceChanged} from '../slices/deviceSlice';

const CHECK_TIMEOUT_MS = 2 * SECOND_MS;

const CAMERA = {
  name: 'cameraPermission',
  check: 'checkCamera',
  request: 'requestCamera',
};
const LOCATION = {
  name: 'locationPermission',
  check: 'checkLocation',
  request: 'requestLocation',
};
const PERMISSIONS = [CAMERA, LOCATION];

export const syncPositionTracking =
  () =>
  (_dispatch, getState, {capture: {positionTracker}}) => {
    const {appState, locationPermission} = getState().device;
    const isAllowed = ['granted', 'approximate'].includes(locationPermission);
    if (isAllowed && appState !== 'background') {
      positionTracker.startTracking();
    } else {
      positionTracker.stopTracking({shouldDiscardFix: !isAllowed});
    }
  };

const setPermission = (name, status) => (dispatch, getState) => {
  if (getState().device[name] !== status) {
    dispatch(deviceChanged({[name]: status}));
    if (name === 'locationPermission') {
      dispatch(syncPositionTracking());
    }
  }
};

/** A check that fails must not lock the camera: the OS still enforces the real status. */
const checkPermission =
  ({name, check}) =>
  async (dispatch, getState, {services}) => {
    const status = await pTimeout(services.permissions[check](), {
      milliseconds: CHECK_TIMEOUT_MS,
    }).catch(() => getState().device[name] ?? 'granted');
    dispatch(setPermission(name, status));
    return status;
  };

/** Never prompts: a prompt backgrounds the app on Android, so it would loop. */
export const checkPermissions = () => dispatch =>
  Promise.all(
    PERMISSIONS.map(permission => dispatch(checkPermission(permission))),
  );

const promptForPermission =
  ({name, request}) =>
  async (dispatch, _getState, {services}) => {
    const status = await services.permissions[request]().catch(() => 'denied');
    dispatch(setPermission(name, status));
    return status;
  };

/** Prompts for each missing permission, one after the other. */
export const requestPermissions = () => async dispatch => {
  for (const permission of PERMISSIONS) {
    if ((await dispatch(checkPermission(permission))) === 'denied') {
      await dispatch(promptForPermission(permission));
    }
  }
};

/** Opens the location switch's page when that is the obstacle, otherwise the app's page. */
export const openSystemSettings =
  () =>
  (_dispatch, getState, {services: {permissions}}) => {
    const {isLocationOff, cameraPermission, locationPermission} =
      getState().device;
    const isDenied = [cameraPermission, locationPermission].includes('denied');
    const request =
      isLocationOff && !isDenied
        ? permissions.openLocationSettings()
        : permissions.openAppSettings();
    return request.catch(cause => {
      throw new AppError('settingsUnavailable', cause.message, {cause});
    });
  };

/** A one-time grant that expired reads as denied, yet the OS still prompts for it. */
export const restoreLocationAccess = () => async (dispatch, getState) => {
  const isDenied = getState().device.locationPermission === 'denied';
  if (
    !isDenied ||
    (await dispatch(promptForPermission(LOCATION))) === 'denied'
  ) {
    await dispatch(openSystemSettings());
  }
};
