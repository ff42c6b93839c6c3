import {getErrorMessageKey} from '@domain/errors';
import {deviceChanged} from '../slices/deviceSlice';
import {toastShown} from '../slices/feedbackSlice';
import {refreshOwnership} from './billingThunks';
import {reportCrash} from './crashThunks';
import {
  checkPermissions,
  requestPermissions,
  syncPositionTracking,
} from './permissionThunks';
import {flushPhotoText} from './photoThunks';
import {clearTemporaryFiles} from './shareThunks';

export const showError = error =>
  toastShown({messageKey: getErrorMessageKey(error)});

const handleAppState =
  appState =>
  (dispatch, _getState, {capture}) => {
    dispatch(deviceChanged({appState}));
    if (appState !== 'inactive') {
      dispatch(syncPositionTracking());
    }
    if (appState === 'active') {
      dispatch(checkPermissions());
      dispatch(refreshOwnership());
      capture.checkDiskSpace();
      capture.retryUnsavedCaptures();
    } else {
      dispatch(flushPhotoText());
    }
  };

/** Starts the work that runs on every screen, and returns the function that stops it. */
export const startApp =
  () =>
  (dispatch, _getState, {services, capture, events}) => {
    const {appLifecycle, billing, crashReporter} = services;
    dispatch(deviceChanged({appState: appLifecycle.getState()}));
    capture.recoverCaptures().catch(error => dispatch(showError(error)));
    capture.checkDiskSpace();
    dispatch(requestPermissions());
    dispatch(refreshOwnership());
    dispatch(clearTemporaryFiles());

    events.on('locationDenied', () => dispatch(checkPermissions()));
    const unsubscribeFunctions = [
      appLifecycle.subscribe(appState => dispatch(handleAppState(appState))),
      billing.subscribe(() => dispatch(refreshOwnership())),
      crashReporter.subscribeToErrors((error, {isFatal}) =>
        dispatch(reportCrash(error, isFatal)),
      ),
    ];
    return () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      dispatch(handleAppState('background'));
    };
  };
