import {createRange} from './painter';

const PVC = [45, 12, 52, 97];
const COPPER = [20, 62, 22, 72];
const STEEL = [210, 8, 26, 90];
const BRASS = [43, 58, 24, 74];

function drawCabinet(painter) {
  painter.fillBox([0, 0, 750, 1000], ['#5a4028', '#c39d6c', '#b08a5a']);
  for (const x of createRange(60, 690, 5)) {
    const bend = Math.sin(x / 45) * 22 + painter.getRandom(-6, 6);
    painter.strokePath(
      `M${x} 0c${bend} 250 ${-bend} 500 0 760`,
      '#5a38161c',
      painter.getRandom(0.4, 3),
    );
  }
  painter.fillBox([0, 750, 750, 250], ['#a99c84', '#e2d9c6', '#ebe4d4']);
  painter.fillPath(
    'M0 0h70v750l-70 150z',
    painter.createGradient([0, 0, 70, 0], ['#94724a', '#5e4429']),
  );
  painter.fillPath(
    'M750 0h-70v750l70 150z',
    painter.createGradient([750, 0, 680, 0], ['#b08b5c', '#6f5132']),
  );
  painter.fillBox([70, 715, 610, 36], ['#00000000', '#00000045']);
}

function drawNut(painter, [x, y], width, material) {
  painter.drawShadowed(4, () =>
    painter.fillBox([x - width / 2, y, width, width * 0.36], '#555', 4),
  );
  painter.drawPipe(`M${x} ${y}v${width * 0.38}`, width, material);
  for (const angle of createRange(-1.2, 1.2, 0.4)) {
    painter.strokePath(
      `M${x + (Math.sin(angle) * width) / 2} ${y}v${width * 0.28}`,
      '#00000028',
      2.5,
    );
  }
}

function drawSupply(painter, x, bend, handleColor) {
  const hose = `M${x} 470C${x} 350 ${x + bend} 330 ${x + bend} 230S${x} 130 ${x} 60`;
  painter.drawGlow([x + 14, 790, 56, 18], '#00000080');
  painter.fillEllipse([x, 784, 32, 11], '#c9ced2');
  painter.drawShadowedPipe(`M${x} 520v266`, 22, COPPER);
  painter.drawShadowedPipe(hose, 16, STEEL);
  painter.context.setLineDash([1.5, 3]);
  painter.strokePath(hose, '#00000040', 16, 'butt');
  painter.context.setLineDash([]);
  painter.drawShadowedPipe(`M${x} 470v80`, 30, BRASS);
  drawNut(painter, [x, 460], 36, STEEL);
  drawNut(painter, [x, 545], 38, BRASS);
  painter.drawShadowed(8, () =>
    painter.fillEllipse([x, 510, 34, 18, -0.2], handleColor),
  );
  painter.drawGlow([x - 10, 504, 22, 9], '#ffffff90');
  painter.fillEllipse([x, 510, 6], '#d9dde0');
}

function drawDrain(painter) {
  painter.drawShadowed(6, () =>
    painter.fillEllipse(
      [530, 400, 52],
      painter.createGradient([490, 350, 570, 450], ['#f4f6f7', '#7f878d']),
    ),
  );
  painter.fillEllipse([530, 400, 33], '#8f8b7e');
  painter.drawShadowedPipe(
    'M335 230V560a62 66 0 0 0 124 0V462q0-62 74-62',
    58,
    PVC,
  );
  painter.drawShadowedPipe('M335 180v130', 52, STEEL);
  drawNut(painter, [335, 205], 104, STEEL);
  for (const position of [
    [335, 305],
    [335, 490],
    [459, 520],
  ]) {
    drawNut(painter, position, 78, PVC);
  }
}

function drawLeak(painter) {
  const puddle =
    'M300 822c20-26 90-18 130-22s120 6 104 30-50 14-84 30-110 6-116-10-44-12-34-28z';
  painter.drawGlow([415, 832, 220, 72], '#7a4f1cb0');
  painter.fillPath(puddle, '#6d5a3c70');
  painter.strokePath(puddle, '#ffffff60', 1.5);
  painter.drawGlow([396, 826, 46, 10], '#ffffffc0');
  for (const y of [656, 716]) {
    painter.fillPath(`M397 ${y}c12 18 8 25 0 25s-12-7 0-25z`, '#dceef7d0');
  }
}

export function drawSink(painter) {
  drawCabinet(painter);
  drawSupply(painter, 205, -50, '#c5302a');
  drawSupply(painter, 590, 45, '#2261b5');
  drawDrain(painter);
  drawLeak(painter);
  const steel = painter.createGradient(
    [70, 0, 620, 0],
    ['#3e4449', '#aeb6bc', '#79828a', '#596168', '#2b3034'],
  );
  painter.drawShadowed(30, () =>
    painter.fillBox([70, -100, 550, 305], steel, 95),
  );
  painter.fillBox(
    [70, -100, 550, 305],
    ['#000000c0', '#00000050', '#ffffff18', '#00000050'],
    95,
  );
}
