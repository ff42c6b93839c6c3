import {injectFaults} from './faults';

function fitSize({width, height}, maxLongEdge) {
  const scale = Math.min(1, maxLongEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/**
 * `transcodeImage(bytes, {getTargetSize, format, quality})` resolves to
 * `{bytes, width, height}`. It passes the upright size to `getTargetSize`.
 */
export function createFakeImageResizer(device, temporaryFiles, transcodeImage) {
  return injectFaults(device, 'imageResizer', {
    async resizeImage({sourcePath, maxLongEdge, format, quality}) {
      const {bytes, width, height} = await transcodeImage(
        await temporaryFiles.readFile(sourcePath),
        {getTargetSize: size => fitSize(size, maxLongEdge), format, quality},
      );
      const extension = format === 'png' ? 'png' : 'jpg';
      const filePath = await temporaryFiles.writeAsApp(extension, bytes);
      return {filePath, width, height};
    },
  });
}
