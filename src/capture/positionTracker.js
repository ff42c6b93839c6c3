import {SECOND_MS} from '@constants/limits';
import {getDistanceM} from '@domain/position';
import {isAgeWithin} from '@domain/time';

// iOS can go silent at rest, so the watch restarts well before its fix turns red.
const SILENCE_RESTART_MS = 10 * SECOND_MS;
// A receiver without network assistance needs a long uninterrupted search.
const ACQUISITION_RESTART_MS = 90 * SECOND_MS;
// A watch that failed to start never recovers by itself.
const DISABLED_RESTART_MS = 5 * SECOND_MS;
const DISABLED_CONFIRMATION_MS = 2 * SECOND_MS;
const MAX_DELIVERY_DELAY_MS = 2 * SECOND_MS;

/** Keeps the latest fix. Emits `fixChanged`, `locationSwitchChanged` and `locationDenied`. */
export function createPositionTracker({location, clock, events}) {
  let fix = null;
  let stopWatch = null;
  let trackingStartMs = 0;
  let restartTimer = null;
  let confirmationTimer = null;
  let isSwitchOff = false;

  function setFix(nextFix) {
    fix = nextFix;
    events.emit('fixChanged');
  }

  function setSwitchOff(isOff) {
    clearTimeout(confirmationTimer);
    if (isOff !== isSwitchOff) {
      isSwitchOff = isOff;
      events.emit('locationSwitchChanged', {isLocationOff: isOff});
    }
  }

  function scheduleRestart(delayMs) {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(restartWatch, delayMs);
  }

  /** A cached fix from before this foreground period can be from another site. */
  function isFromThisVisit(cachedFix) {
    return (
      cachedFix.timestampMs >= trackingStartMs ||
      (fix?.isContinuous === true &&
        getDistanceM(fix, cachedFix) <= fix.accuracyM)
    );
  }

  function handleFix(nextFix) {
    const nowMs = clock.readTime().epochMs;
    const isLive = isAgeWithin(
      nowMs - nextFix.timestampMs,
      MAX_DELIVERY_DELAY_MS,
    );
    if (isLive) {
      scheduleRestart(SILENCE_RESTART_MS);
    }
    setSwitchOff(false);
    setFix({...nextFix, isContinuous: isLive || isFromThisVisit(nextFix)});
  }

  function handleError({code}) {
    if (code === 'unavailable') {
      return;
    }
    setFix(null);
    scheduleRestart(DISABLED_RESTART_MS);
    setSwitchOff(code === 'disabled');
    if (code === 'permission') {
      events.emit('locationDenied');
    }
  }

  function restartWatch() {
    stopWatch?.();
    scheduleRestart(ACQUISITION_RESTART_MS);
    if (isSwitchOff) {
      // Nothing reports that the switch is on again, except the absence of an error.
      confirmationTimer = setTimeout(
        () => setSwitchOff(false),
        DISABLED_CONFIRMATION_MS,
      );
    }
    stopWatch = location.watchPosition({
      onFix: handleFix,
      onError: handleError,
    });
  }

  /** Starts the watch, or restarts it after a change of permission or focus. */
  function startTracking() {
    if (!stopWatch) {
      trackingStartMs = clock.readTime().epochMs;
    }
    clearTimeout(confirmationTimer);
    restartWatch();
  }

  function stopTracking({shouldDiscardFix = false} = {}) {
    clearTimeout(restartTimer);
    clearTimeout(confirmationTimer);
    stopWatch?.();
    stopWatch = null;
    setFix(fix && !shouldDiscardFix ? {...fix, isContinuous: false} : null);
  }

  return {startTracking, stopTracking, getFix: () => fix};
}
