import {Painter} from './painter';
import {SCENES} from './scenes';

const PIXELS_PER_UNIT = 2;

/** Returns an OffscreenCanvas of the scene, as the lens would see it. */
export function drawScene({sceneId, zoom = 1, isTorchOn = false}) {
  const {width, height, draw, vignetteColor = '#00000050'} = SCENES[sceneId];
  const canvas = new OffscreenCanvas(
    width * PIXELS_PER_UNIT,
    height * PIXELS_PER_UNIT,
  );
  const painter = new Painter(
    canvas.getContext('2d', {willReadFrequently: true}),
  );
  const [x, y] = [width / 2, height / 2];
  const lens = [x, y, Math.hypot(x, y)];

  painter.context.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
  painter.drawTransformed(
    [zoom, 0, 0, zoom, x * (1 - zoom), y * (1 - zoom)],
    () => draw(painter),
  );
  painter.fillBox(
    [0, 0, width, height],
    painter.createRadialGradient(lens, [
      '#00000000',
      '#00000000',
      vignetteColor,
    ]),
  );
  if (isTorchOn) {
    painter.drawGlow(lens, '#fff6dc66');
  }
  return canvas;
}
