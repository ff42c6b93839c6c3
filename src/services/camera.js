import {createRef} from 'react';
import {ignoreError} from '@domain/errors';
import VisionCameraPreview from './VisionCameraPreview';

async function captureToFile(photoOutput, {flashMode, onExposure}) {
  // Native callbacks are queued separately from the promise's result.
  let isExposurePending = true;
  function onWillCapturePhoto() {
    if (isExposurePending) {
      isExposurePending = false;
      onExposure?.();
    }
  }

  try {
    const {filePath} = await photoOutput.capturePhotoToFile(
      {flashMode},
      {onWillCapturePhoto},
    );
    return {filePath};
  } finally {
    isExposurePending = false;
  }
}

export function createCamera() {
  const readySessionRef = createRef();

  return {
    CameraPreview(props) {
      return (
        <VisionCameraPreview {...props} readySessionRef={readySessionRef} />
      );
    },

    async capturePhoto(options) {
      // On iOS, a capture on an inactive connection can crash in native code.
      if (!readySessionRef.current) {
        throw new Error('capturePhoto requires the camera state "ready".');
      }
      return captureToFile(readySessionRef.current.photoOutput, options);
    },

    focusAt({x, y}) {
      // Rejects on a fixed-focus lens, and when a newer request replaces it.
      readySessionRef.current?.cameraHandle.focusTo({x, y}).catch(ignoreError);
    },
  };
}
