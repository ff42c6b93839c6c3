import {createTestServices} from '../support/createTestServices';
import {setSuitePlatform} from '../support/libraryMocks/platform';
import {
  renderCameraPreview,
  runAndFlush,
} from '../support/libraryMocks/renderCameraPreview';
import {
  cameraState,
  emitCameraEvent,
  nativePhotoOutput,
  setSensorRunning,
} from '../support/libraryMocks/visionCamera';
import {createCamera} from '@services/camera';
import {createFileSystem} from '@services/fileSystem';

function createAdapterHarness() {
  return {
    camera: createCamera(),
    fileSystem: createFileSystem(),
    isSensorRunning: () => cameraState.isRunning,
    getCaptureCount: () =>
      nativePhotoOutput.capturePhotoToFile.mock.calls.length,
    startInterruption() {
      setSensorRunning(false);
      emitCameraEvent('InterruptionStarted', 'unknown');
    },
    endInterruption() {
      emitCameraEvent('InterruptionEnded');
      setSensorRunning(true);
    },
    failSession() {
      setSensorRunning(false);
      emitCameraEvent('Error', new Error('Encountered a fatal Camera error!'));
    },
    // A native failure belongs to its session and ends with it.
    clearFailure() {},
  };
}

function createFakeHarness() {
  const {services, device} = createTestServices();
  return {
    camera: services.camera,
    fileSystem: services.fileSystem,
    isSensorRunning: () => device.getActivity().isCameraRunning,
    getCaptureCount: () => device.getActivity().captureCount,
    startInterruption: () => device.setState({cameraState: 'interrupted'}),
    endInterruption: () => device.setState({cameraState: 'ready'}),
    failSession: () => device.setState({cameraState: 'error'}),
    clearFailure: () => device.setState({cameraState: 'ready'}),
  };
}

describe.each([
  ['Android adapter', 'android', createAdapterHarness],
  ['iOS adapter', 'ios', createAdapterHarness],
  ['fake', 'ios', createFakeHarness],
])('camera contract: %s', (name, platform, createHarness) => {
  let harness;

  function requestCapture(onExposure = () => {}) {
    const {capturePhoto} = harness.camera;
    return capturePhoto({flashMode: 'off', onExposure});
  }

  async function expectCaptureRejected() {
    const onExposure = jest.fn();
    await expect(requestCapture(onExposure)).rejects.toThrow('"ready"');
    expect(onExposure).not.toHaveBeenCalled();
    expect(harness.getCaptureCount()).toBe(0);
  }

  setSuitePlatform(platform);
  beforeEach(() => {
    harness = createHarness();
  });

  test('reports its status once per change', async () => {
    const preview = await renderCameraPreview(harness.camera);
    expect(preview.getStatus()).toEqual({
      state: 'ready',
      hasFlash: true,
      hasTorch: true,
      minZoom: expect.any(Number),
      maxZoom: expect.any(Number),
    });

    preview.onStatusChange.mockClear();
    await preview.setProps({zoom: 2});
    expect(preview.onStatusChange).not.toHaveBeenCalled();
  });

  test('captures a complete JPEG into a new file, after one exposure', async () => {
    await renderCameraPreview(harness.camera);
    const onExposure = jest.fn();
    const {filePath} = await requestCapture(onExposure);
    expect(onExposure).toHaveBeenCalledTimes(1);

    const bytes = await harness.fileSystem.readBytes(filePath, {
      offset: 0,
      length: 1e8,
    });
    expect(filePath).toMatch(/^\//);
    expect([...bytes.slice(0, 2), ...bytes.slice(-2)]).toEqual([
      0xff, 0xd8, 0xff, 0xd9,
    ]);
    expect((await requestCapture()).filePath).not.toBe(filePath);
  });

  test('runs the sensor only while active', async () => {
    const preview = await renderCameraPreview(harness.camera, {
      isActive: false,
    });
    expect(preview.getStatus().state).toBe('stopped');
    expect(harness.isSensorRunning()).toBe(false);

    await preview.setProps({isActive: true});
    expect(preview.getStatus().state).toBe('ready');
    expect(harness.isSensorRunning()).toBe(true);

    await preview.setProps({isActive: false});
    expect(preview.getStatus().state).toBe('stopped');
    expect(harness.isSensorRunning()).toBe(false);
    await expectCaptureRejected();
  });

  test('rejects a capture and ignores focus without a mounted preview', async () => {
    await expectCaptureRejected();
    const preview = await renderCameraPreview(harness.camera);
    await preview.unmount();

    await expectCaptureRejected();
    expect(harness.isSensorRunning()).toBe(false);
    expect(() => harness.camera.focusAt({x: 1, y: 1})).not.toThrow();
  });

  test('rejects a capture during an interruption, then recovers', async () => {
    const preview = await renderCameraPreview(harness.camera);
    await runAndFlush(harness.startInterruption);
    expect(preview.getStatus().state).toBe('interrupted');
    await expectCaptureRejected();

    await runAndFlush(harness.endInterruption);
    expect(preview.getStatus().state).toBe('ready');
    await requestCapture();
    expect(harness.getCaptureCount()).toBe(1);
  });

  test('rejects a capture after an error, and recovers by remounting', async () => {
    const failedPreview = await renderCameraPreview(harness.camera);
    await runAndFlush(harness.failSession);
    expect(failedPreview.getStatus().state).toBe('error');
    await expectCaptureRejected();

    await failedPreview.unmount();
    harness.clearFailure();
    const preview = await renderCameraPreview(harness.camera);
    expect(preview.getStatus().state).toBe('ready');
    await requestCapture();
    expect(harness.getCaptureCount()).toBe(1);
  });
});
