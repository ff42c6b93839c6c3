import {getDistance} from 'geolib';
import {MINUTE_MS, SECOND_MS} from '@constants/limits';
import {isAgeWithin} from './time';

const GREEN_ACCURACY_M = 10;
const AMBER_ACCURACY_M = 50;
const FRESH_FIX_AGE_MS = 30 * SECOND_MS;
const MAX_FIX_AGE_MS = 10 * MINUTE_MS;

/** Positions within this distance count as the same site. */
export const SITE_RADIUS_M = 250;

export const hasPosition = photo => photo.lat !== null && photo.lng !== null;

export function getDistanceM(from, to) {
  return getDistance([from.lng, from.lat], [to.lng, to.lat], 0.1);
}

const isFixFresh = fixAgeMs => isAgeWithin(fixAgeMs, FRESH_FIX_AGE_MS);

/**
 * Returns `fix` if a capture at `nowMs` may record it, otherwise null.
 * `fix.isContinuous` states that the app has been in the foreground since it was measured.
 */
export function getUsableFix(fix, nowMs) {
  if (!fix) {
    return null;
  }
  const maxAgeMs = fix.isContinuous ? MAX_FIX_AGE_MS : FRESH_FIX_AGE_MS;
  return isAgeWithin(nowMs - fix.timestampMs, maxAgeMs) ? fix : null;
}

/** Age of the fix at exposure, or null for a photo without a device fix. */
export function getFixAgeMs({takenAt, fixTimestamp}) {
  return fixTimestamp && Date.parse(takenAt) - Date.parse(fixTimestamp);
}

export function getAccuracyLevel(photo) {
  const {accuracyM} = photo;
  if (
    accuracyM === null ||
    accuracyM > AMBER_ACCURACY_M ||
    !isFixFresh(getFixAgeMs(photo))
  ) {
    return 'red';
  }
  return accuracyM > GREEN_ACCURACY_M ? 'amber' : 'green';
}

// Rounding first keeps -0.0000001 from printing as "-0.000000".
const formatDegrees = degrees => Number(degrees.toFixed(6)).toFixed(6);

export const formatCoordinates = ({lat, lng}) =>
  `${formatDegrees(lat)}, ${formatDegrees(lng)}`;

/** Rounds up, so that the number never claims a better level than the fix has. */
export const formatAccuracy = accuracyM => `±${Math.ceil(accuracyM)} m`;

export function formatAge(ageMs) {
  return ageMs < MINUTE_MS
    ? `${Math.ceil(ageMs / SECOND_MS)} s`
    : `${Math.floor(ageMs / MINUTE_MS)} min`;
}

/** Returns the formatted age of a fix over 30 s old, otherwise null. */
export function formatStaleFixAge(photo) {
  const fixAgeMs = getFixAgeMs(photo);
  return fixAgeMs === null || isFixFresh(fixAgeMs) ? null : formatAge(fixAgeMs);
}
