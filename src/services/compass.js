/* global performance */
import {requireNativeModule} from 'expo';
import {getDistance} from 'geolib';
import {Platform} from 'react-native';
import {
  TOP_EDGE,
  getAndroidAxes,
  getCameraBearing,
  getIosAxes,
  getUpperEdge,
} from './compassBearing';

/** Passes every second sample of the 10 Hz sensor, with room for jitter. */
const MIN_READING_INTERVAL_MS = 180;

/** Declination changes by well under a degree over this distance. */
const DECLINATION_RADIUS_M = 10000;

/** `minAccuracy` is the lowest level above "unreliable" or "uncalibrated". */
const PLATFORM_CONVENTIONS = {
  android: {getAxes: getAndroidAxes, minAccuracy: 1},
  ios: {getAxes: getIosAxes, minAccuracy: 0},
};

function getReliableAxes(attitude) {
  const {getAxes, minAccuracy} = PLATFORM_CONVENTIONS[Platform.OS];
  const isReliable =
    attitude.accuracy >= minAccuracy && attitude.matrix.every(Number.isFinite);
  return isReliable ? getAxes(attitude) : null;
}

function createAttitudeConverter() {
  let upperEdge = TOP_EDGE;
  return attitude => {
    const axes = getReliableAxes(attitude);
    if (!axes) {
      return null;
    }
    upperEdge = getUpperEdge(axes, upperEdge);
    const isTrueNorth = Number.isFinite(attitude.trueNorthOffsetDeg);
    const offsetDeg = isTrueNorth ? attitude.trueNorthOffsetDeg : 0;
    return {
      headingDeg: getCameraBearing(axes, upperEdge, offsetDeg),
      headingRef: isTrueNorth ? 'true' : 'magnetic',
    };
  };
}

/** Limits the rate of readings. The loss of a heading passes without delay. */
function throttleReadings(listener) {
  let lastReading;
  let lastReadingAtMs = -Infinity;
  return reading => {
    const nowMs = performance.now();
    const isDue = reading
      ? nowMs - lastReadingAtMs >= MIN_READING_INTERVAL_MS
      : lastReading !== null;
    if (isDue) {
      lastReading = reading;
      lastReadingAtMs = nowMs;
      listener(reading);
    }
  };
}

export function createCompass() {
  const nativeModule = requireNativeModule('StamplineCompass');
  const emitters = new Set();
  let position = null;

  function startSensor() {
    nativeModule
      .startUpdates(position?.lat ?? null, position?.lng ?? null)
      .catch(() => emitters.forEach(emitReading => emitReading(null)));
  }

  function watchHeading(listener) {
    const emitReading = throttleReadings(listener);
    const convertAttitude = createAttitudeConverter();
    const subscription = nativeModule.addListener('onAttitude', attitude =>
      emitReading(convertAttitude(attitude)),
    );
    emitters.add(emitReading);
    startSensor();
    return () => {
      subscription.remove();
      if (emitters.delete(emitReading) && emitters.size === 0) {
        nativeModule.stopUpdates();
      }
    };
  }

  function setPosition({lat, lng}) {
    if (position && getDistance(position, {lat, lng}) < DECLINATION_RADIUS_M) {
      return;
    }
    position = {lat, lng};
    if (emitters.size > 0) {
      startSensor();
    }
  }

  return {watchHeading, setPosition};
}
