import {injectFaults} from './faults';

export function fitSize({width, height}, maxLongEdge) {
  const scale = Math.min(1, maxLongEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/**
 * `transcodeImage(bytes, {maxLongEdge, format, quality})` resolves to
 * `{bytes, width, height}`, upright and sized by `fitSize`.
 */
export function createFakeImageResizer(device, temporaryFiles, transcodeImage) {
  return injectFaults(device, 'imageResizer', {
    async resizeImage({sourcePath, maxLongEdge, format, quality}) {
      const {bytes, width, height} = await transcodeImage(
        await temporaryFiles.readFile(sourcePath),
        {maxLongEdge, format, quality},
      );
      const extension = format === 'png' ? 'png' : 'jpg';
      const filePath = await temporaryFiles.writeAsApp(extension, bytes);
      return {filePath, width, height};
    },
  });
}
