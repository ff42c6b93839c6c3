import {useEffect, useEffectEvent, useSyncExternalStore} from 'react';
import {View} from 'react-native';
import {injectFault} from './faults';

const CAPABILITIES = {hasFlash: true, hasTorch: true, minZoom: 1, maxZoom: 8};

/**
 * `sensor.readFrame({flashMode})` resolves to the bytes of a JPEG, and the
 * optional `sensor.Viewfinder` component draws the live image.
 */
export function createFakeCamera(device, temporaryFiles, sensor) {
  const {activity} = device;
  const {Viewfinder} = sensor;
  const getSensorState = () => device.getState().cameraState;
  const subscribeToSensorState = listener =>
    device.subscribeToKeys(['cameraState'], listener);

  function CameraPreview({
    isActive,
    zoom = 1,
    isTorchOn = false,
    onStatusChange,
    style,
  }) {
    const sensorState = useSyncExternalStore(
      subscribeToSensorState,
      getSensorState,
    );
    const state = isActive ? sensorState : 'stopped';
    const isTorchLit = isTorchOn && state === 'ready';
    const reportStatus = useEffectEvent(status => onStatusChange?.(status));

    useEffect(
      () => (isActive ? device.holdActivityFlag('isCameraRunning') : undefined),
      [isActive],
    );
    useEffect(
      () => (isTorchLit ? device.holdActivityFlag('isTorchOn') : undefined),
      [isTorchLit],
    );
    useEffect(() => {
      activity.cameraZoom = zoom;
    }, [zoom]);
    useEffect(() => {
      reportStatus({state, ...CAPABILITIES});
    }, [state]);

    return (
      <View style={style} testID="camera-preview">
        {Viewfinder && state === 'ready' && (
          <Viewfinder zoom={zoom} isTorchOn={isTorchOn} />
        )}
      </View>
    );
  }

  async function capturePhoto({flashMode = 'off', onExposure} = {}) {
    const state = activity.isCameraRunning ? getSensorState() : 'stopped';
    if (state !== 'ready') {
      throw new Error(`capturePhoto needs state "ready", not "${state}"`);
    }
    const {captureDelayMs} = device.getState();
    const bytes = await sensor.readFrame({flashMode});
    activity.captureCount += 1;
    activity.lastFlashMode = flashMode;
    onExposure?.();
    if (captureDelayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, captureDelayMs));
    }
    return {filePath: await temporaryFiles.writeAsSystem('jpg', bytes)};
  }

  return {
    CameraPreview,
    capturePhoto: injectFault(device, 'camera.capturePhoto', capturePhoto),
    focusAt({x, y}) {
      activity.focusPoint = {x, y};
    },
  };
}
