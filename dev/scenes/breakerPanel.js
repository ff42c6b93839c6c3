import {drawMasonry} from './backdrops';
import {createRange} from './painter';

const CONDUIT = [210, 6, 32, 88];
const WIRES = [
  [0, 0, 3, 30],
  [2, 72, 22, 56],
  [0, 0, 3, 30],
  [45, 10, 52, 95],
];

function drawEnclosure(painter) {
  for (const [x, width] of [
    [250, 26],
    [375, 54],
    [470, 26],
    [520, 26],
  ]) {
    painter.drawShadowedPipe(`M${x} -10V190`, width, CONDUIT);
    painter.drawPipe(`M${x} 150v34`, width + 12, CONDUIT);
    painter.fillBox(
      [x - width / 2 - 10, 70, width + 20, 14],
      ['#dfe3e6', '#7b8288'],
      4,
    );
  }
  painter.drawShadowedPipe('M500 780v70q0 60 60 60h200', 26, CONDUIT);
  painter.drawShadowed(26, () =>
    painter.fillBox([165, 180, 420, 610], ['#b9c0c5', '#868e94'], 8),
  );
  painter.fillBox(
    [181, 196, 388, 578],
    ['#343a3f', '#6c747b', '#757d84', '#5b636a'],
    3,
  );
  painter.drawShadowed(8, () =>
    painter.fillBox([276, 290, 198, 450], '#17191c', 6),
  );
}

function drawCircuit(painter, side, rowIndex) {
  const y = 396 + rowIndex * 33;
  const railX = 375 + side * (122 + rowIndex * 6.5);
  const wire = `M${375 + side * 92} ${y + 15}Q${railX} ${y + 18} ${railX} ${y - 22}V300C${railX} 240 ${375 + side * (112 + rowIndex * 2)} 250 ${375 + side * (112 + rowIndex * 2)} 197`;
  painter.drawPipe(wire, 5.5, WIRES[rowIndex % WIRES.length]);
  const x = 330 + side * 47;
  painter.fillBox([x, y, 90, 30], ['#45494f', '#25282c'], 3);
  painter.fillBox([x + 27 - side * 18, y + 7, 36, 16], '#0b0c0e', 2);
  painter.fillBox(
    [x + 37 - side * 27, y + 6, 16, 18],
    rowIndex === 3 ? ['#ff7a45', '#c53d12'] : ['#8c9299', '#42464b'],
    2,
  );
  painter.drawText(
    ['20', '15', '20', '30'][rowIndex % 4],
    [x + 45 + side * 22, y + 20],
    13,
    '#e8e8e4',
  );
}

function drawMainBreaker(painter) {
  painter.drawShadowedPipe('M364 197c0 44-32 44-32 104', 19, WIRES[0]);
  painter.drawShadowedPipe('M386 197c0 44 32 44 32 104', 19, WIRES[1]);
  for (const x of [332, 418]) {
    painter.fillBox([x - 17, 284, 34, 30], ['#eef0f1', '#8b9298'], 3);
    painter.fillEllipse([x, 298, 7], '#4c5257');
  }
  painter.fillBox([296, 314, 158, 72], ['#484c52', '#23262a'], 5);
  painter.fillBox([330, 346, 90, 28], ['#e2483a', '#9a2118'], 4);
  painter.drawText('MAIN', [375, 337], 15, '#f0f0ec');
  painter.drawText('200 A', [375, 366], 16, '#ffffff');
}

function drawInspectionTag(painter) {
  painter.strokePath('M556 560q-14 30-8 66', '#efe9d8', 2);
  painter.drawTransformed([0.99, 0.14, -0.14, 0.99, 548, 612], () => {
    painter.drawShadowed(8, () =>
      painter.fillPath('M-24 0h48l22 24v116h-92V24z', '#f6cb2f'),
    );
    painter.fillEllipse([0, 15, 5], '#5d5530');
    painter.fillBox([-40, 34, 80, 24], '#1d1d1b');
    painter.drawText('TESTED', [0, 51], 15, '#f6cb2f');
    createRange(82, 122, 20).forEach(y =>
      painter.strokePath(`M-36 ${y}h72`, '#1d1d1b90', 1),
    );
    painter.strokePath(
      'M-28 98c10-26 8 12 18-6s6 8 16-2 10 4 22-4',
      '#1d3d8f',
      1.6,
    );
  });
}

export function drawBreakerPanel(painter) {
  drawMasonry(painter, [0, 0, 750, 1000], {
    unitSize: [280, 135],
    color: [38, 9, 68],
    mortarColor: '#8a867d',
  });
  painter.drawSpeckles([0, 0, 750, 1000], 4000, 1.8, [
    '#00000026',
    '#ffffff38',
  ]);
  drawEnclosure(painter);
  for (const rowIndex of createRange(0, 9, 1)) {
    drawCircuit(painter, -1, rowIndex);
    drawCircuit(painter, 1, rowIndex);
  }
  drawMainBreaker(painter);
  drawInspectionTag(painter);
  painter.drawGlow([180, 160, 620], '#fff0cf30');
}
