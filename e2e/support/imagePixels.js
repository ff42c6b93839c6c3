// Node has no image codec, so these functions encode and decode in the page.

/** Resolves to a JPEG of four solid quadrants, with `colors` in reading order. */
export async function drawQuadrantJpeg(page, {width, height, colors}) {
  const dataUrl = await page.evaluate(
    ([size, fillStyles]) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      context.scale(size.width / 2, size.height / 2);
      fillStyles.forEach((fillStyle, index) => {
        context.fillStyle = fillStyle;
        context.fillRect(index % 2, Math.floor(index / 2), 1, 1);
      });
      return canvas.toDataURL('image/jpeg', 0.95);
    },
    [{width, height}, colors.map(channels => `rgb(${channels})`)],
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

export const GRID_SIZE = 32;

/** Resolves to the pixel size and `cells`, the mean [r, g, b] of each cell of a square grid. */
export function samplePixels(page, bytes) {
  return page.evaluate(
    async ([base64, gridSize]) => {
      const response = await fetch(`data:image/jpeg;base64,${base64}`);
      const bitmap = await createImageBitmap(await response.blob());
      const context = new OffscreenCanvas(gridSize, gridSize).getContext('2d');
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, gridSize, gridSize);
      const {data} = context.getImageData(0, 0, gridSize, gridSize);
      const cells = Array.from({length: gridSize ** 2}, (_, index) => [
        ...data.subarray(index * 4, index * 4 + 3),
      ]);
      return {width: bitmap.width, height: bitmap.height, cells};
    },
    [bytes.toString('base64'), GRID_SIZE],
  );
}

/** The largest difference of one channel, from 0 to 255, between two lists of colors. */
export function getColorDistance(colors, otherColors) {
  const otherChannels = otherColors.flat();
  return Math.max(
    ...colors
      .flat()
      .map((channel, index) => Math.abs(channel - otherChannels[index])),
  );
}
