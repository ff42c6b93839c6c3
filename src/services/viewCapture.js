import {captureRef} from 'react-native-view-shot';
import {toFilePath} from './fileUrl';

// No `width` or `height`: they are points on iOS and pixels on Android.
const CAPTURE_OPTIONS = {
  format: 'jpg',
  quality: 0.9,
  result: 'tmpfile',
  // iOS's default method resolves with a blank image for a large view.
  useRenderInContext: true,
};

export function createViewCapture() {
  return {
    async captureView(viewRef) {
      return {filePath: toFilePath(await captureRef(viewRef, CAPTURE_OPTIONS))};
    },
  };
}
