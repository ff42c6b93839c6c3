import {drawMasonry, drawSky, drawTreeLine} from './backdrops';
import {createRange, formatHsl} from './painter';

const RIDGE_Y = 215;
const MISSING_TABS = ['9:-0.5', '9:0.5', '10:-1', '10:0', '11:-0.5'];

const getRowY = rowIndex => RIDGE_Y + 12 * rowIndex + 1.05 * rowIndex ** 2;

function formatCorner(rowIndex, column) {
  const y = getRowY(rowIndex);
  return `${480 + column * (52 + (y - RIDGE_Y) * 0.2)} ${y}`;
}

function drawTab(painter, rowIndex, column) {
  const corners = [
    [0, 0],
    [0, 1],
    [1, 1],
    [1, 0],
  ].map(([down, across]) => formatCorner(rowIndex + down, column + across));
  const lightness = painter.getRandom(33, 44);
  const colors = MISSING_TABS.includes(`${rowIndex}:${column}`)
    ? ['#6d4e2c', '#c79c5e', '#bd9154']
    : [-9, 0, 3].map(offset => formatHsl(215, 8, lightness + offset));
  const path = `M${corners.join('L')}z`;
  painter.fillPath(
    path,
    painter.createGradient(
      [0, getRowY(rowIndex), 0, getRowY(rowIndex + 1)],
      colors,
    ),
  );
  painter.strokePath(path, '#15171bb0', 1 + rowIndex / 7);
}

function drawChimney(painter) {
  painter.fillPath('M720 330l150-40 150 60-90 62z', '#0a0c1060');
  painter.fillPath('M700 340l10-36h142l32-26 6 24-30 38z', '#a7afb5');
  drawMasonry(painter, [715, 96, 168, 216], {
    unitSize: [42, 18],
    color: [12, 48, 45],
    mortarColor: '#cdbfae',
  });
  painter.fillBox([847, 96, 36, 216], '#1d0d0878');
  painter.drawPipe('M795 44v44', 52, [18, 55, 28, 62]);
  painter.drawShadowed(4, () =>
    painter.fillBox([705, 80, 188, 18], ['#e2ded5', '#9d998f'], 2),
  );
}

function drawVent(painter) {
  painter.fillPath(
    'M150 372h106l-10 70H112z',
    painter.createGradient([120, 370, 250, 440], ['#c3c9cd', '#7b8389']),
  );
  painter.drawGlow([255, 428, 100, 22], '#000000a0');
  painter.fillPath('M170 372h44l18 44q-40 20-80 0z', '#1f2124');
  painter.drawPipe('M192 280v102', 38, [45, 8, 48, 95]);
  painter.fillEllipse([192, 279, 19, 6], '#2c2c2b');
}

export function drawRoof(painter) {
  drawSky(painter, 1000, 250);
  drawTreeLine(painter, 1000, 262);
  for (const rowIndex of createRange(17, 0, -1)) {
    for (const column of createRange(-11, 10, 1)) {
      drawTab(painter, rowIndex, column + (rowIndex % 2) / 2);
    }
  }
  for (const x of createRange(-10, 1000, 44)) {
    painter.fillBox([x, RIDGE_Y - 12, 43, 16], ['#858a92', '#3d4148'], 3);
  }
  painter.drawSpeckles([0, RIDGE_Y, 1000, 535], 7000, 1.3, [
    '#ffffff30',
    '#00000040',
  ]);
  drawChimney(painter);
  drawVent(painter);
  painter.strokePath(
    'M470 372c130-14 214 30 200 96s-150 92-250 72-128-76-84-122 110-50 190-38',
    '#ffe45cd0',
    5,
  );
  painter.strokePath('M770 560l-84-44m0 0l16 30m-16-30l36-2', '#ffe45cd0', 5);
  painter.drawGlow([120, 120, 760], '#ffe9bd38');
}
