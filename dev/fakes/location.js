const FIX_INTERVAL_MS = 1000;

function getErrorCode({locationPermission, isLocationEnabled}) {
  if (locationPermission === 'denied') {
    return 'permission';
  }
  return isLocationEnabled ? null : 'disabled';
}

export function createFakeLocation(device) {
  const isFixLive = () => device.getSnapshot().fixTimestampMs === null;

  function readFix() {
    const {state, fixTimestampMs} = device.getSnapshot();
    const {lat, lng, accuracyM, isMock = false} = state.locationFix;
    const timestampMs = fixTimestampMs ?? device.getEpochMs();
    return {lat, lng, accuracyM, timestampMs, isMock};
  }

  const affectsWatch = (patch, previousState) =>
    'locationFix' in patch ||
    ('clockStartTime' in patch && isFixLive()) ||
    getErrorCode(previousState) !== getErrorCode(device.getState());

  function watchPosition({onFix, onError}) {
    let intervalId;
    let isFirstDeliveryDue = true;

    function deliverState() {
      isFirstDeliveryDue = false;
      clearInterval(intervalId);
      const code = getErrorCode(device.getState());
      if (code) {
        onError({code});
      } else if (device.getState().locationFix) {
        if (isFixLive()) {
          intervalId = setInterval(() => onFix(readFix()), FIX_INTERVAL_MS);
          // A watch that a test leaves running must not keep Node alive.
          intervalId.unref?.();
        }
        onFix(readFix());
      }
    }

    const unsubscribe = device.addListener('patch', (patch, previousState) => {
      if (affectsWatch(patch, previousState)) {
        deliverState();
      }
    });
    Promise.resolve().then(() => isFirstDeliveryDue && deliverState());
    device.activity.positionWatchStartCount += 1;

    return device.holdActivityFlag('isPositionWatching', () => {
      isFirstDeliveryDue = false;
      clearInterval(intervalId);
      unsubscribe();
    });
  }

  return {watchPosition};
}
