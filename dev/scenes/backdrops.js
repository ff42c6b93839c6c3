import {createRange, formatHsl} from './painter';

export function drawSky(painter, width, height) {
  painter.fillBox([0, 0, width, height], ['#2c6cb8', '#62a3dc', '#d9e9f0']);
  for (const [x, y] of [
    [0.2, 0.22],
    [0.85, 0.36],
    [0.5, 0.62],
    [0.05, 0.7],
  ]) {
    for (let index = 0; index < 22; index += 1) {
      const center = [
        x * width + painter.getRandom(-110, 110),
        y * height + painter.getRandom(-14, 14),
      ];
      painter.drawGlow(
        [...center, painter.getRandom(40, 80), painter.getRandom(12, 30)],
        '#ffffff55',
      );
    }
  }
}

/** A tree crown or shrub, lit from the upper left. */
export function drawFoliage(painter, [x, y, radius], hue = 100) {
  painter.fillEllipse([x, y, radius * 0.8], formatHsl(hue + 15, 32, 17));
  for (let index = 0; index < 320; index += 1) {
    const angle = painter.getRandom(0, 2 * Math.PI);
    const distance = Math.sqrt(painter.getRandom(0, 1));
    const [offsetX, offsetY] = [
      Math.cos(angle) * distance,
      Math.sin(angle) * distance,
    ];
    const lightness = 28 - (offsetX + offsetY) * 8 + painter.getRandom(-6, 6);
    painter.fillEllipse(
      [
        x + offsetX * radius,
        y + offsetY * radius,
        radius / 8,
        radius / 16,
        painter.getRandom(0, 3),
      ],
      formatHsl(hue + painter.getRandom(-12, 12), 36, lightness),
    );
  }
}

export function drawTreeLine(painter, width, baseY) {
  for (const x of createRange(0, width + 40, 64)) {
    const radius = painter.getRandom(46, 76);
    drawFoliage(
      painter,
      [x, baseY - radius * 0.6, radius],
      painter.getRandom(80, 120),
    );
  }
}

/** Bricks or blocks in running bond, clipped to the box. */
export function drawMasonry(
  painter,
  [x, y, width, height],
  {unitSize: [unitWidth, unitHeight], color, mortarColor},
) {
  const [hue, saturation, lightness] = color;
  const joint = 2 + unitHeight / 20;
  painter.fillBox([x, y, width, height], mortarColor);
  createRange(y, y + height - 1, unitHeight).forEach((top, rowIndex) => {
    for (const start of createRange(
      x - ((rowIndex % 2) * unitWidth) / 2,
      x + width - 1,
      unitWidth,
    )) {
      const left = Math.max(start, x);
      const right = Math.min(start + unitWidth - joint, x + width);
      const shade = lightness + painter.getRandom(-4, 4);
      painter.fillBox(
        [left, top, right - left, unitHeight - joint],
        [
          formatHsl(hue, saturation, shade + 2),
          formatHsl(hue, saturation, shade - 2),
        ],
        2,
      );
    }
  });
}
