import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';
import {Platform} from 'react-native';
import {Camera, usePhotoOutput} from 'react-native-vision-camera';
import {ignoreError} from '@domain/errors';

// iOS offers digital zoom beyond 100x, which leaves no usable detail.
const MAX_ZOOM = 10;

const UNKNOWN_CAPABILITIES = {
  hasFlash: false,
  hasTorch: false,
  minZoom: 1,
  maxZoom: 1,
};

const IDLE_SESSION = {isRunning: false, isInterrupted: false, hasFailed: false};

function readCapabilities(controller) {
  if (!controller) {
    return UNKNOWN_CAPABILITIES;
  }
  const {device, minZoom, maxZoom} = controller;
  return {
    hasFlash: device.hasFlash,
    hasTorch: device.hasTorch,
    minZoom,
    maxZoom: Math.min(maxZoom, MAX_ZOOM),
  };
}

function getCameraState({session, isActive, controller}) {
  if (session.hasFailed) {
    return 'error';
  }
  if (!isActive) {
    return 'stopped';
  }
  if (session.isInterrupted) {
    return 'interrupted';
  }
  return session.isRunning && controller ? 'ready' : 'stopped';
}

/** Returns the native session's flags, and the Camera props that update them. */
function useSessionEvents() {
  const [session, setSession] = useState(IDLE_SESSION);
  const eventHandlers = useMemo(() => {
    const updateSession = changes =>
      setSession(previous => ({...previous, ...changes}));
    return {
      onStarted: () => setSession({...IDLE_SESSION, isRunning: true}),
      onStopped: () => updateSession({isRunning: false}),
      onInterruptionStarted: () => updateSession({isInterrupted: true}),
      onInterruptionEnded: () => updateSession({isInterrupted: false}),
      onError: () => updateSession({hasFailed: true}),
    };
  }, []);
  return [session, eventHandlers];
}

/**
 * Sets zoom and torch on the controller. Camera's props for them are sent
 * before the session runs, are not sent again after a restart, and report a
 * superseded request to onError, where it looks like a failed session.
 */
function useCameraControls({readyController, capabilities, zoom, isTorchOn}) {
  const {hasTorch, minZoom, maxZoom} = capabilities;
  const clampedZoom = Math.min(Math.max(zoom, minZoom), maxZoom);

  useEffect(() => {
    readyController?.setZoom(clampedZoom).catch(ignoreError);
  }, [readyController, clampedZoom]);

  useEffect(() => {
    if (readyController && hasTorch) {
      readyController.setTorchMode(isTorchOn ? 'on' : 'off').catch(ignoreError);
    }
  }, [readyController, hasTorch, isTorchOn]);
}

/**
 * The camera service's CameraPreview. `readySessionRef` holds
 * `{cameraHandle, photoOutput}` while the state is `ready`, and null otherwise.
 */
export default function VisionCameraPreview({
  isActive,
  zoom = 1,
  isTorchOn = false,
  onStatusChange,
  style,
  readySessionRef,
}) {
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    // On Android `speed` enables zero shutter lag, which corrupts some photos.
    qualityPrioritization: Platform.OS === 'ios' ? 'speed' : 'balanced',
  });
  const [cameraHandle, setCameraHandle] = useState(null);
  const [session, eventHandlers] = useSessionEvents();

  const controller = cameraHandle?.controller;
  const capabilities = useMemo(
    () => readCapabilities(controller),
    [controller],
  );
  const state = getCameraState({session, isActive, controller});
  const readyController = state === 'ready' ? controller : null;

  useCameraControls({readyController, capabilities, zoom, isTorchOn});
  useImperativeHandle(
    readySessionRef,
    () => (state === 'ready' ? {cameraHandle, photoOutput} : null),
    [state, cameraHandle, photoOutput],
  );

  const reportStatus = useEffectEvent(status => onStatusChange(status));
  useEffect(() => {
    reportStatus({state, ...capabilities});
  }, [state, capabilities]);

  // `back` selects the wide-angle lens on iOS and the logical camera on Android,
  // so zoom 1 is the main lens on both. On an iOS multi-lens device it would be
  // the ultra-wide lens. The `device` orientation follows the accelerometer and
  // ignores the rotation lock.
  return (
    <Camera
      ref={setCameraHandle}
      device="back"
      orientationSource="device"
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="cover"
      style={style}
      {...eventHandlers}
    />
  );
}
