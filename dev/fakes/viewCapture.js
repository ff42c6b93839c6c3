import {injectFaults} from './faults';

/** `rasterizeView(viewRef)` resolves to the bytes of a JPEG. */
export function createFakeViewCapture(device, temporaryFiles, rasterizeView) {
  return injectFaults(device, 'viewCapture', {
    async captureView(viewRef) {
      const bytes = await rasterizeView(viewRef);
      return {filePath: await temporaryFiles.writeAsApp('jpg', bytes)};
    },
  });
}
