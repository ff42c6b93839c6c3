import {HOUR_MS} from '@constants/limits';
import {getDistanceM, hasPosition, SITE_RADIUS_M} from './position';

const MAX_CAPTURE_INTERVAL_MS = 8 * HOUR_MS;

const INITIAL_HISTORY = {
  origin: null,
  lastTimeMs: null,
  timeSplitIndex: Infinity,
  distanceSplitIndex: Infinity,
};

const isOffSite = (origin, capture) =>
  getDistanceM(origin, capture) - origin.accuracyM - capture.accuracyM >
  SITE_RADIUS_M;

function appendCapture(history, capture, index) {
  const next = {...history, lastTimeMs: Date.parse(capture.takenAt)};
  if (
    history.lastTimeMs !== null &&
    next.lastTimeMs - history.lastTimeMs > MAX_CAPTURE_INTERVAL_MS
  ) {
    next.timeSplitIndex = index;
  }
  if (hasPosition(capture)) {
    next.origin = history.origin ?? capture;
    next.distanceSplitIndex = isOffSite(next.origin, capture)
      ? Math.min(history.distanceSplitIndex, index)
      : Infinity;
  }
  return next;
}

/** Scans a job's photos once, so that detectNewVisit() is cheap at each fix. */
export function buildVisitHistory(photos) {
  const captures = photos.filter(photo => photo.source === 'captured');
  return {
    ...captures.reduce(appendCapture, INITIAL_HISTORY),
    captures,
    nextSortIndex: (photos.at(-1)?.sortIndex ?? -1) + 1,
  };
}

/**
 * Tells whether a capture with `measuredValues` would belong to another visit.
 * Returns null, or the reason, the sortIndex at which that visit starts and its
 * capture count. It is derived from the records, so it survives a restart.
 */
export function detectNewVisit(history, measuredValues) {
  const {timeSplitIndex, distanceSplitIndex} = appendCapture(
    history,
    measuredValues,
    history.captures.length,
  );
  const splitIndex = Math.min(timeSplitIndex, distanceSplitIndex);
  if (splitIndex === Infinity) {
    return null;
  }
  return {
    reason: distanceSplitIndex === Infinity ? 'time' : 'distance',
    captureCount: history.captures.length - splitIndex,
    firstSortIndex:
      history.captures[splitIndex]?.sortIndex ?? history.nextSortIndex,
  };
}
