import {PLATFORMS, setSuitePlatform} from '../support/libraryMocks/platform';
import {
  renderCameraPreview,
  runAndFlush,
} from '../support/libraryMocks/renderCameraPreview';
import {
  cameraState,
  emitCameraEvent,
  nativeCameraFactory,
  nativeController,
  nativePhotoOutput,
  nativeSession,
  setSensorRunning,
} from '../support/libraryMocks/visionCamera';
import {createCamera} from '@services/camera';

describe.each(PLATFORMS)('on %s', platform => {
  let camera;

  const capturePhoto = options =>
    camera.capturePhoto({flashMode: 'off', onExposure() {}, ...options});

  setSuitePlatform(platform);
  beforeEach(() => {
    camera = createCamera();
  });

  test('captures JPEG, with "speed" on iOS only', async () => {
    await renderCameraPreview(camera);
    expect(
      nativeCameraFactory.createPhotoOutput.mock.lastCall[0],
    ).toMatchObject({
      containerFormat: 'jpeg',
      qualityPrioritization: {android: 'balanced', ios: 'speed'}[platform],
    });
  });

  test('passes the flash mode, and no location for the EXIF', async () => {
    await renderCameraPreview(camera);
    await capturePhoto({flashMode: 'auto'});
    expect(nativePhotoOutput.capturePhotoToFile.mock.lastCall[0]).toEqual({
      flashMode: 'auto',
    });
  });

  test('makes no native capture before the session has started', async () => {
    nativeSession.start.mockResolvedValue();
    const preview = await renderCameraPreview(camera);
    expect(preview.getStatus().state).toBe('stopped');
    await expect(capturePhoto()).rejects.toThrow('"ready"');
    expect(nativePhotoOutput.capturePhotoToFile).not.toHaveBeenCalled();

    await runAndFlush(() => setSensorRunning(true));
    expect(preview.getStatus().state).toBe('ready');
  });

  test('accepts a capture from within the "ready" callback', async () => {
    let capture;
    await renderCameraPreview(camera, {
      onStatusChange({state}) {
        if (state === 'ready') {
          capture = capturePhoto();
        }
      },
    });
    expect(await capture).toEqual({filePath: expect.any(String)});
  });

  test('runs the next capture after a native rejection', async () => {
    await renderCameraPreview(camera);
    nativePhotoOutput.capturePhotoToFile.mockRejectedValueOnce(
      new Error('Camera is closed.'),
    );
    await expect(capturePhoto()).rejects.toThrow('Camera is closed.');
    expect(await capturePhoto()).toEqual({filePath: expect.any(String)});
  });

  test('drops an exposure callback that arrives after the file', async () => {
    await renderCameraPreview(camera);
    const {capturePhotoToFile} = nativePhotoOutput;
    capturePhotoToFile.mockResolvedValueOnce({filePath: '/tmp/photo.jpg'});
    const onExposure = jest.fn();
    await capturePhoto({onExposure});
    capturePhotoToFile.mock.lastCall[1].onWillCapturePhoto();
    expect(onExposure).not.toHaveBeenCalled();
  });

  test.each(['left', 'down', 'right'])(
    'orients the photo "%s" under a rotation lock',
    async orientation => {
      await renderCameraPreview(camera);
      await runAndFlush(() =>
        emitCameraEvent('OrientationChanged', orientation),
      );
      expect(nativePhotoOutput.outputOrientation).toBe(orientation);
    },
  );

  test('uses the default back camera, whose main lens is zoom 1', async () => {
    const preview = await renderCameraPreview(camera);
    expect(nativeSession.configure.mock.lastCall[0]).toMatchObject([
      {input: 'back'},
    ]);
    expect(nativeController.setZoom.mock.calls).toEqual([[1]]);
    expect(preview.getStatus()).toMatchObject(
      {android: {minZoom: 0.6, maxZoom: 8}, ios: {minZoom: 1, maxZoom: 10}}[
        platform
      ],
    );
  });

  test('clamps the zoom, without configuring the session again', async () => {
    const preview = await renderCameraPreview(camera);
    await preview.setProps({zoom: 500});
    expect(cameraState.zoom).toBe(preview.getStatus().maxZoom);
    await preview.setProps({zoom: 0.1});
    expect(cameraState.zoom).toBe(preview.getStatus().minZoom);
    expect(nativeSession.configure).toHaveBeenCalledTimes(1);
  });

  test('restores zoom and torch after a restart', async () => {
    const preview = await renderCameraPreview(camera, {
      zoom: 2,
      isTorchOn: true,
    });
    await preview.setProps({isActive: false});
    expect(cameraState).toMatchObject({zoom: 1, torchMode: 'off'});

    await preview.setProps({isActive: true});
    expect(cameraState).toMatchObject({zoom: 2, torchMode: 'on'});

    await preview.setProps({isTorchOn: false});
    expect(cameraState.torchMode).toBe('off');
  });

  test('sends no torch mode to a device without a torch', async () => {
    cameraState.device = {hasFlash: false, hasTorch: false};
    const preview = await renderCameraPreview(camera, {isTorchOn: true});
    expect(preview.getStatus()).toMatchObject(cameraState.device);
    expect(nativeController.setTorchMode).not.toHaveBeenCalled();
  });

  test('stays ready when zoom, torch and focus requests are rejected', async () => {
    const error = new Error('Cancelled by another request');
    nativeController.setZoom.mockRejectedValue(error);
    nativeController.setTorchMode.mockRejectedValue(error);
    nativeController.focusTo.mockRejectedValue(error);
    const preview = await renderCameraPreview(camera, {
      zoom: 2,
      isTorchOn: true,
    });
    await runAndFlush(() => camera.focusAt({x: 1, y: 1}));
    expect(preview.getStatus().state).toBe('ready');
  });

  test('focuses on a point of the preview', async () => {
    await renderCameraPreview(camera);
    camera.focusAt({x: 120, y: 340});
    expect(nativeController.focusTo.mock.lastCall[0]).toEqual({x: 120, y: 340});
  });

  test('reports "error" on a device without a back camera', async () => {
    cameraState.device = null;
    const preview = await renderCameraPreview(camera);
    expect(preview.getStatus().state).toBe('error');
  });

  test('a restarted session ends an interruption that sent no end event', async () => {
    const preview = await renderCameraPreview(camera);
    await runAndFlush(() => emitCameraEvent('InterruptionStarted', 'unknown'));
    await preview.setProps({isActive: false});
    await preview.setProps({isActive: true});
    expect(preview.getStatus().state).toBe('ready');
  });
});
