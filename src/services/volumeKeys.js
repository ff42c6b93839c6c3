/* global performance */
import {VolumeManager} from 'react-native-volume-manager';

/** The library reports changes only, so the volume must stay off its limits. */
const BASELINE_VOLUME = 0.5;
const BASELINE_TOLERANCE = 0.01;

/**
 * A change within this interval of the previous one is key repeat. Within this
 * interval of subscribing, it is the previous subscription's volume restore.
 */
const DEBOUNCE_INTERVAL_MS = 250;

function interceptVolumeKeys(listener, savedVolume) {
  let lastChangeAtMs = performance.now();
  VolumeManager.showNativeVolumeUI({enabled: false});
  VolumeManager.setVolume(BASELINE_VOLUME);
  const subscription = VolumeManager.addVolumeListener(({volume}) => {
    if (Math.abs(volume - BASELINE_VOLUME) < BASELINE_TOLERANCE) {
      return;
    }
    VolumeManager.setVolume(BASELINE_VOLUME);
    const nowMs = performance.now();
    const isNewPress = nowMs - lastChangeAtMs >= DEBOUNCE_INTERVAL_MS;
    lastChangeAtMs = nowMs;
    if (isNewPress) {
      listener();
    }
  });
  return () => {
    subscription.remove();
    VolumeManager.setVolume(savedVolume);
    // Last, because setVolume hides the system's volume indicator again.
    VolumeManager.showNativeVolumeUI({enabled: true});
  };
}

/** Infers key presses from volume changes, on iOS without capture events. */
export function subscribeToVolumeKeys(listener) {
  let isSubscribed = true;
  let releaseKeys = null;
  // Another app's audio deactivates the session, which then reports no changes.
  VolumeManager.setActive(true);
  VolumeManager.getVolume().then(({volume}) => {
    if (isSubscribed) {
      releaseKeys = interceptVolumeKeys(listener, volume);
    }
  });
  return () => {
    isSubscribed = false;
    releaseKeys?.();
    releaseKeys = null;
  };
}
