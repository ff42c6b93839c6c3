import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {useEffect} from 'react';
import {View} from 'react-native';
import {createJpeg} from '../../../dev/fakes/memory/images';
import {getTemporaryDirectory} from './fs';
import {isAndroid} from './platform';
import {createMockObject, createMockState} from './registry';

export const SENSOR_IMAGE_SIZE = {width: 3024, height: 4032};
export const SENSOR_JPEG = Buffer.from(createJpeg(SENSOR_IMAGE_SIZE));

export const cameraState = createMockState(() => ({
  device: {hasFlash: true, hasTorch: true},
  isRunning: false,
  zoom: 1,
  torchMode: 'off',
  /** The latest listener of each session event, and of `OrientationChanged`. */
  listeners: {},
}));

export function emitCameraEvent(eventName, payload) {
  cameraState.listeners[eventName]?.(payload);
}

/** Starts or stops the sensor. Stopping resets zoom and torch, as CameraX does. */
export function setSensorRunning(isRunning) {
  if (cameraState.isRunning !== isRunning) {
    Object.assign(cameraState, {isRunning, zoom: 1, torchMode: 'off'});
    emitCameraEvent(isRunning ? 'Started' : 'Stopped');
  }
}

function createSubscriber(eventName) {
  return listener => {
    cameraState.listeners[eventName] = listener;
    return {remove: () => delete cameraState.listeners[eventName]};
  };
}

function getZoomRange() {
  return isAndroid()
    ? {minZoom: 0.6, maxZoom: 8}
    : {minZoom: 1, maxZoom: 123.75};
}

function assertRunning() {
  if (!cameraState.isRunning) {
    throw new Error('Camera is not active.');
  }
}

/** Mirrors HybridCameraController. */
export const nativeController = createMockObject({
  async setZoom(zoom) {
    assertRunning();
    const {minZoom, maxZoom} = getZoomRange();
    if (zoom < minZoom || zoom > maxZoom) {
      throw new Error('`zoom` is out of range!');
    }
    cameraState.zoom = zoom;
  },
  async setTorchMode(torchMode) {
    assertRunning();
    cameraState.torchMode = torchMode;
  },
  async focusTo() {},
  dispose() {},
});

/** Mirrors HybridCameraSession. */
export const nativeSession = createMockObject({
  async configure(connections) {
    if (connections.length > 0 && !cameraState.device) {
      throw new Error('No CameraDevice exists at position "back"!');
    }
    return connections.map(() => ({
      ...nativeController,
      ...getZoomRange(),
      device: cameraState.device,
    }));
  },
  start: () => Promise.resolve().then(() => setSensorRunning(true)),
  stop: () => Promise.resolve().then(() => setSensorRunning(false)),
  addOnStartedListener: createSubscriber('Started'),
  addOnStoppedListener: createSubscriber('Stopped'),
  addOnErrorListener: createSubscriber('Error'),
  addOnInterruptionStartedListener: createSubscriber('InterruptionStarted'),
  addOnInterruptionEndedListener: createSubscriber('InterruptionEnded'),
});

/** Mirrors HybridPhotoOutput.kt and HybridCameraPhotoOutput.swift. */
export const nativePhotoOutput = createMockObject({
  async capturePhotoToFile(settings, callbacks) {
    assertRunning();
    await Promise.resolve();
    callbacks.onWillCapturePhoto?.();
    const filePath = `${getTemporaryDirectory()}/VisionCamera_${randomUUID()}.jpg`;
    fs.writeFileSync(filePath, SENSOR_JPEG);
    return {filePath};
  },
});

export const nativeCameraFactory = createMockObject({
  createCameraSession: async () => nativeSession,
  createPhotoOutput: () =>
    Object.assign(nativePhotoOutput, {outputOrientation: 'up'}),
  createPreviewOutput: () => ({}),
  createDeviceFactory: async () => ({
    cameraDevices: [],
    addOnCameraDevicesChangedListener: createSubscriber('DevicesChanged'),
  }),
  // Under a rotation lock, only the `device` source reports a change.
  createOrientationManager: source => ({
    startOrientationUpdates(listener) {
      if (source === 'device') {
        cameraState.listeners.OrientationChanged = orientation => {
          this.currentOrientation = orientation;
          listener(orientation);
        };
      }
    },
    stopOrientationUpdates() {},
  }),
});

function PreviewView({hybridRef, style}) {
  useEffect(() => {
    hybridRef.f({createMeteringPoint: (x, y) => ({x, y})});
  }, [hybridRef]);
  return <View style={style} />;
}

jest.doMock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: name =>
      name === 'CameraFactory' ? nativeCameraFactory : {},
  },
  callback: f => (typeof f === 'function' ? {f} : f),
  getHostComponent: () => PreviewView,
}));
