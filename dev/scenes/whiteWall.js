import {createRange} from './painter';

const SOFT_SHADOW = '#00000028';

function drawCrack(painter, [x, y], segmentCount, width) {
  const segments = createRange(1, segmentCount, 1).map(
    () => `l${painter.getRandom(-4, 13)} ${painter.getRandom(3, 14)}`,
  );
  const path = `M${x} ${y}${segments.join('')}`;
  painter.strokePath(path, '#0000000c', width * 5);
  painter.strokePath(path, '#77736b', width);
}

function drawWindow(painter) {
  painter.drawShadowed(
    7,
    () => painter.fillBox([-20, -20, 290, 300], '#fdfdfc'),
    SOFT_SHADOW,
  );
  painter.fillBox([-20, -20, 252, 266], '#e4e5e4');
  painter.fillBox([-20, -20, 238, 252], ['#dcecf9', '#ffffff']);
  painter.strokePath('M90 0v232M0 90h218', '#eeeeec', 10, 'butt');
  painter.drawShadowed(
    9,
    () => painter.fillBox([-20, 262, 310, 22], ['#ffffff', '#ecebe7'], 4),
    SOFT_SHADOW,
  );
}

function drawOutlet(painter) {
  painter.drawShadowed(
    4,
    () => painter.fillBox([500, 690, 66, 104], '#fdfdfb', 6),
    SOFT_SHADOW,
  );
  for (const y of [704, 746]) {
    painter.fillBox([514, y, 38, 34], '#efeee9', 13);
    painter.strokePath(`M526 ${y + 9}v9m14-9v9m-7 8v1`, '#55534e', 3);
  }
}

/** Nearly white: the hardest background for a stamp. */
export function drawWhiteWall(painter) {
  painter.fillBox([0, 0, 750, 1000], ['#fbfaf8', '#f7f6f2', '#f3f1ec']);
  painter.drawSpeckles([0, 0, 750, 880], 3000, 1.6, ['#00000006', '#ffffff80']);
  drawCrack(painter, [266, 282], 42, 1.5);
  drawCrack(painter, [268, 284], 14, 0.7);
  drawWindow(painter);
  drawOutlet(painter);
  painter.drawShadowed(
    1.5,
    () =>
      painter.fillPath(
        'M410 410l86-22 2 9 4 7-1 8 3 6-86 22-4-9 1-7-4-7z',
        '#4c93dc',
      ),
    SOFT_SHADOW,
  );
  painter.fillBox([0, 880, 750, 12], ['#d9d7d1', '#ffffff']);
  painter.fillBox([0, 892, 750, 62], ['#ffffff', '#f4f3ef']);
  painter.fillBox([0, 954, 750, 46], ['#d8d1c4', '#efe9de', '#f1ece2']);
}
