import {Platform} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';

const WATCH_OPTIONS = {
  accuracy: {android: 'high', ios: 'best'},
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 500,
  showLocationDialog: false,
  forceRequestLocation: true,
};

const SETTINGS_CHECK_TIMEOUT_MS = 5000;

// iOS uses POSITION_UNAVAILABLE for transient errors too. Only this differs.
const IOS_DISABLED_MESSAGE = 'Location service is turned off';

function toErrorCode({code, message}) {
  if (code === PositionError.PERMISSION_DENIED) {
    return 'permission';
  }
  const isDisabled =
    code === PositionError.POSITION_UNAVAILABLE &&
    (Platform.OS === 'android' || message === IOS_DISABLED_MESSAGE);
  return isDisabled ? 'disabled' : 'unavailable';
}

/**
 * A cached position must keep its timestamp. iOS can deliver several, and uses
 * the device clock. Android's providers can use GPS time, which can differ from
 * it, so there every position after the first is dated on arrival.
 */
function getMeasurementTimeMs({timestamp, isFirst, nowMs}) {
  if (isFirst) {
    return Math.floor(timestamp);
  }
  return Platform.OS === 'ios' ? Math.min(Math.floor(timestamp), nowMs) : nowMs;
}

/**
 * Returns a function that converts each position of one native watch to a fix,
 * or to null if it is unusable.
 */
function createFixConverter() {
  let previousTimestamp = null;

  return ({coords, timestamp, mocked = false}) => {
    if (!(coords.accuracy > 0)) {
      return null;
    }
    const nowMs = Date.now();
    const isFirst = previousTimestamp === null;
    const isRepeated = !isFirst && timestamp <= previousTimestamp;
    const timestampMs = getMeasurementTimeMs({timestamp, isFirst, nowMs});
    previousTimestamp = timestamp;
    // The age of a first position that is dated in the future is unknown.
    if (isRepeated || timestampMs > nowMs) {
      return null;
    }
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      timestampMs,
      isMock: mocked,
    };
  };
}

/** Starts native updates and returns the function that stops them. */
function startNativeWatch({onFix, onError}) {
  const convertPosition = createFixConverter();
  let watchId;

  function handlePosition(position) {
    const fix = convertPosition(position);
    if (fix) {
      onFix(fix);
    }
  }

  function startProvider({forceLocationManager}) {
    function handleError(error) {
      const hasFailedSettingsCheck =
        error.code === PositionError.SETTINGS_NOT_SATISFIED;
      if (hasFailedSettingsCheck && !forceLocationManager) {
        // The check can fail in airplane mode. LocationManager has no check.
        Geolocation.clearWatch(watchId);
        startProvider({forceLocationManager: true});
      } else {
        onError({code: toErrorCode(error)});
      }
    }
    watchId = Geolocation.watchPosition(handlePosition, handleError, {
      ...WATCH_OPTIONS,
      forceLocationManager,
    });
  }

  startProvider({forceLocationManager: false});
  return () => Geolocation.clearWatch(watchId);
}

/**
 * Android checks the location settings asynchronously before it requests
 * updates, and a watch that is cleared during the check leaves GPS on until the
 * process ends. The native watch therefore outlives its subscriber until its
 * first event or SETTINGS_CHECK_TIMEOUT_MS, and a new subscriber takes it over.
 */
export function createLocation() {
  let subscriber = null;
  let stopNativeWatch = null;
  let settingsCheckTimer = null;

  function stopUnusedWatch() {
    if (subscriber === null && settingsCheckTimer === null) {
      stopNativeWatch?.();
      stopNativeWatch = null;
    }
  }

  function finishSettingsCheck() {
    clearTimeout(settingsCheckTimer);
    settingsCheckTimer = null;
    stopUnusedWatch();
  }

  function startWatch() {
    stopNativeWatch = startNativeWatch({
      onFix(fix) {
        finishSettingsCheck();
        subscriber?.onFix(fix);
      },
      onError(error) {
        finishSettingsCheck();
        subscriber?.onError(error);
      },
    });
    if (Platform.OS === 'android') {
      settingsCheckTimer = setTimeout(
        finishSettingsCheck,
        SETTINGS_CHECK_TIMEOUT_MS,
      );
    }
  }

  function watchPosition({onFix, onError}) {
    const newSubscriber = {onFix, onError};
    subscriber = newSubscriber;
    if (stopNativeWatch === null) {
      startWatch();
    }
    return () => {
      if (subscriber === newSubscriber) {
        subscriber = null;
        stopUnusedWatch();
      }
    };
  }

  return {watchPosition};
}
