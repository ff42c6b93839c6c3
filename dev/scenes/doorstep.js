import {drawFoliage} from './backdrops';
import {createRange} from './painter';

const TRIM = ['#e6e4dd', '#faf8f2', '#e3e0d7'];

function drawPorch(painter) {
  for (const y of createRange(-10, 590, 40)) {
    painter.fillBox(
      [0, y, 1000, 40],
      ['#587184', '#7491a5', '#7b98ab', '#819eb1'],
    );
    painter.fillBox([0, y, 1000, 3], '#2c3c49');
  }
  painter.fillBox([0, 590, 1000, 160], ['#6f5238', '#a9825a', '#b48c62']);
  for (const x of createRange(-100, 1100, 6)) {
    const isGap = (x + 100) % 60 === 0;
    painter.strokePath(
      `M${x} 590L${500 + (x - 500) * 1.5} 750`,
      isGap ? '#2d1e10c0' : '#3d291520',
      painter.getRandom(1, 2.6),
    );
  }
  painter.fillBox([0, 572, 1000, 22], TRIM);
}

function drawGlazing(painter, [x, y, width, height], columnCount) {
  painter.fillBox([x, y, width, height], ['#b4d3e6', '#54778c', '#24343d']);
  painter.fillPath(
    `M${x} ${y + height}l${width * 0.5} ${-height}h${width * 0.25}l${-width * 0.5} ${height}z`,
    '#ffffff20',
  );
  for (const index of createRange(1, columnCount - 1, 1)) {
    painter.fillBox(
      [x + (width * index) / columnCount - 3, y, 6, height],
      TRIM,
    );
  }
}

function drawDoor(painter) {
  painter.drawShadowed(8, () => painter.fillBox([340, -10, 320, 604], TRIM));
  painter.fillBox([368, 14, 264, 566], ['#6e1a17', '#a82e26', '#93261f']);
  drawGlazing(painter, [402, 50, 196, 110], 3);
  for (const x of [402, 512]) {
    painter.fillBox([x, 200, 86, 330], ['#7d1f1a', '#8c241e']);
    painter.strokePath(`M${x} 530V200h86`, '#3c0c0a90', 4);
    painter.strokePath(`M${x} 530h86V200`, '#e0736670', 2);
  }
  for (const [y, radius] of [
    [290, 9],
    [330, 13],
  ]) {
    const brass = painter.createRadialGradient(
      [611, y - 4, 18],
      ['#fff1b8', '#b8892c', '#5c4210'],
    );
    painter.drawShadowed(4, () => painter.fillEllipse([615, y, radius], brass));
  }
  painter.fillBox([360, 578, 280, 18], ['#d5d8da', '#6f7477']);
}

function drawFixtures(painter) {
  painter.drawShadowed(8, () => painter.fillBox([40, 70, 220, 300], TRIM));
  drawGlazing(painter, [58, 88, 184, 264], 2);
  painter.fillBox([58, 215, 184, 9], TRIM);
  painter.drawShadowed(10, () =>
    painter.fillPath('M722 96l34-30 34 30-10 86h-48z', '#1b1d20'),
  );
  painter.fillPath('M731 102h50l-8 72h-34z', '#f7d58a');
  painter.drawGlow([756, 138, 90], '#ffe2a080');
  painter.drawShadowed(5, () =>
    painter.fillBox([706, 226, 100, 52], '#1b1d20', 5),
  );
  painter.drawText('418', [756, 264], 34, '#f3eee0');
}

function drawPlanter(painter) {
  painter.drawGlow([880, 660, 120, 22], '#000000b0');
  painter.fillPath(
    'M796 530h128l-18 126q-46 14-92 0z',
    painter.createGradient([796, 0, 924, 0], ['#d98a5a', '#b4602f', '#6e3416']),
  );
  drawFoliage(painter, [860, 470, 84]);
  drawFoliage(painter, [856, 372, 56]);
}

function drawParcel(painter, [x, y, width, height]) {
  painter.drawGlow([x + width * 0.7, y + height, width * 0.9, 20], '#000000b0');
  painter.fillBox([x, y, width, height], ['#cb9c62', '#b5844b']);
  painter.fillPath(`M${x} ${y}l24-22h${width}l-24 22z`, '#e2bb84');
  painter.fillPath(`M${x + width} ${y}l24-22v${height}l-24 22z`, '#8a6134');
  painter.fillPath(
    `M${x + width * 0.6} ${y + 32}v-32l24-22h22l-24 22v32z`,
    '#6d4a2270',
  );
  painter.fillBox([x + 12, y + height - 54, 56, 42], '#f8f6f0', 2);
  painter.strokePath(`M${x + 18} ${y + height - 46}h34m-34 6h24`, '#555', 2);
  for (const offset of createRange(18, 60, 3.5)) {
    painter.fillBox(
      [x + offset, y + height - 33, painter.getRandom(0.8, 2.8), 16],
      '#1a1a1a',
    );
  }
}

export function drawDoorstep(painter) {
  drawPorch(painter);
  drawDoor(painter);
  drawFixtures(painter);
  drawPlanter(painter);
  painter.fillPath('M362 612h276l36 92H326z', '#2a2622');
  painter.fillPath('M372 620h256l28 76H344z', '#8f7040');
  painter.drawSpeckles([366, 622, 268, 72], 900, 1.4, [
    '#00000040',
    '#e5c68c60',
  ]);
  drawParcel(painter, [388, 540, 180, 124]);
  drawParcel(painter, [414, 456, 124, 76]);
  painter.fillBox([0, 0, 1000, 170], ['#0b121a80', '#0b121a00']);
  painter.drawGlow([200, 560, 640, 420], '#ffe3ad38');
}
