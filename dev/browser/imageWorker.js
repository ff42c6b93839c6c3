import {fitSize} from '../fakes/imageResizer';
import {drawScene} from '../scenes/drawScene';

const SCENE_QUALITY = 0.88;

async function encodeCanvas(canvas, format, quality) {
  const {width, height} = canvas;
  const blob = await canvas.convertToBlob({type: `image/${format}`, quality});
  // Frees the pixels now, not at the next garbage collection.
  canvas.width = 0;
  return {bytes: new Uint8Array(await blob.arrayBuffer()), width, height};
}

const OPERATIONS = {
  renderScene: options =>
    encodeCanvas(drawScene(options), 'jpeg', SCENE_QUALITY),

  async transcodeImage({bytes, maxLongEdge, format, quality}) {
    const bitmap = await createImageBitmap(new Blob([bytes]));
    try {
      const {width, height} = fitSize(bitmap, maxLongEdge);
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.imageSmoothingQuality = 'medium';
      context.drawImage(bitmap, 0, 0, width, height);
      return await encodeCanvas(context.canvas, format, quality);
    } finally {
      bitmap.close();
    }
  },
};

self.onmessage = async ({data: {name, options}, ports: [replyPort]}) => {
  try {
    const image = await OPERATIONS[name](options);
    replyPort.postMessage({image}, [image.bytes.buffer]);
  } catch (error) {
    replyPort.postMessage({errorMessage: `${name} failed: ${error.message}`});
  }
};
