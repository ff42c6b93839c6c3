import {drawSky, drawTreeLine} from './backdrops';
import {createRange, formatHsl} from './painter';

// The house is modelled in metres: x across the gable, y up, z away.
const HALF_WIDTH = 2.4;
const DEPTH = 6;
const STOREY_HEIGHT = 2.6;
const EAVES_HEIGHT = 2 * STOREY_HEIGHT;
const RIDGE_HEIGHT = 7;
const YAW = 0.5;

function projectPoint([x, y, z]) {
  const distance = 10.5 + z * Math.cos(YAW) - x * Math.sin(YAW);
  const scale = 720 / distance;
  const screenX = 325 + (x * Math.cos(YAW) + z * Math.sin(YAW)) * scale;
  return {position: `${screenX} ${580 - (y - 1.3) * scale}`, scale};
}

const createPath = points =>
  `M${points.map(point => projectPoint(point).position).join('L')}`;

function drawTimber(painter, [start, end, thickness = 0.1], shade = 0) {
  const width =
    (thickness * (projectPoint(start).scale + projectPoint(end).scale)) / 2;
  const path = createPath([start, end]);
  const lightness = painter.getRandom(66, 76) - shade;
  painter.strokePath(path, formatHsl(28, 45, lightness - 30), width, 'butt');
  painter.drawTransformed([1, 0, 0, 1, -width * 0.2, -width * 0.2], () =>
    painter.strokePath(
      path,
      formatHsl(37, 66 - shade, lightness),
      width * 0.6,
      'butt',
    ),
  );
}

/** `locatePoint(offset, y)` maps the wall's plane. An opening is `[start, end, sill]`. */
function listWallTimbers(locatePoint, length, openings = []) {
  const createPost = (offset, bottom, top) => [
    locatePoint(offset, bottom),
    locatePoint(offset, top),
  ];
  const createRail = (start, end, y, thickness) => [
    locatePoint(start, y),
    locatePoint(end, y),
    thickness,
  ];
  const studs = createRange(length, 0, -0.4).flatMap(offset => {
    const opening = openings.find(
      ([start, end]) => offset > start + 0.1 && offset < end - 0.1,
    );
    return opening
      ? [
          createPost(offset, 0, opening[2]),
          createPost(offset, 2.05, STOREY_HEIGHT),
        ]
      : [createPost(offset, 0, STOREY_HEIGHT)];
  });
  return [
    ...studs,
    ...openings.flatMap(([start, end, sill]) => [
      createRail(start, end, sill),
      createRail(start, end, 2.05, 0.22),
    ]),
    createRail(0, length, 0.04),
    createRail(-0.05, length + 0.05, STOREY_HEIGHT - 0.1, 0.26),
  ];
}

function drawStorey(painter, floorY, frontOpenings) {
  const listGable = (z, openings) =>
    listWallTimbers(
      (offset, y) => [offset - HALF_WIDTH, floorY + y, z],
      2 * HALF_WIDTH,
      openings,
    );
  const listSide = (x, openings) =>
    listWallTimbers((offset, y) => [x, floorY + y, offset], DEPTH, openings);
  const walls = [
    [listGable(DEPTH), 24],
    [listSide(-HALF_WIDTH), 20],
    [listSide(HALF_WIDTH, [[2, 3.6, 0.9]]), 9],
    [listGable(0, frontOpenings), 0],
  ];
  for (const [timbers, shade] of walls) {
    timbers.forEach(timber => drawTimber(painter, timber, shade));
  }
}

function drawTrusses(painter) {
  for (const z of createRange(DEPTH, 0, -0.75)) {
    const ridge = [0, RIDGE_HEIGHT, z];
    for (const side of [-1, 1]) {
      const joint = [side * 0.8, EAVES_HEIGHT, z];
      const timbers = [
        [joint, ridge, 0.08],
        [joint, [side * 1.4, 6, z], 0.08],
        [
          [0, EAVES_HEIGHT, z],
          [side * HALF_WIDTH, EAVES_HEIGHT, z],
        ],
        [ridge, [side * 2.85, 5, z], 0.15],
      ];
      timbers.forEach(timber => drawTimber(painter, timber, z * 3));
    }
  }
}

function drawUpperFloor(painter) {
  const y = STOREY_HEIGHT - 0.05;
  const corners = [
    [-HALF_WIDTH, y, 0],
    [HALF_WIDTH, y, 0],
    [HALF_WIDTH, y, DEPTH],
    [-HALF_WIDTH, y, DEPTH],
  ];
  painter.fillPath(createPath(corners), '#5d4126');
  for (const z of createRange(DEPTH, 0, -0.6)) {
    drawTimber(
      painter,
      [[-HALF_WIDTH, y - 0.1, z], [HALF_WIDTH, y - 0.1, z], 0.05],
      26,
    );
  }
}

function drawSlab(painter) {
  const [x, back] = [HALF_WIDTH + 0.15, DEPTH + 0.15];
  painter.drawGlow([450, 690, 360, 60], '#20140bcc');
  painter.fillPath(
    createPath([
      [-x, 0, -0.2],
      [x, 0, -0.2],
      [x, 0, back],
      [-x, 0, back],
    ]),
    '#a9a69e',
  );
  painter.fillPath(
    createPath([
      [-x, 0, -0.2],
      [x, 0, -0.2],
      [x, -0.35, -0.2],
      [-x, -0.35, -0.2],
    ]),
    '#cfccc3',
  );
  painter.fillPath(
    createPath([
      [x, 0, -0.2],
      [x, 0, back],
      [x, -0.35, back],
      [x, -0.35, -0.2],
    ]),
    '#85837e',
  );
}

function drawGround(painter) {
  painter.fillBox([0, 590, 750, 410], ['#b49a73', '#96754f', '#6b4f34']);
  painter.fillBox([0, 588, 750, 36], ['#5c7a37', '#7f8f4a00']);
  for (const ratio of createRange(0, 1, 0.03)) {
    for (const x of [520 - 150 * ratio ** 2, 640 + 30 * ratio ** 2]) {
      const size = 12 + 26 * ratio;
      painter.strokePath(
        `M${x} ${735 + 280 * ratio ** 1.6}l${size} ${size / 5}l${size} ${-size / 8}`,
        '#3d2a1830',
        2 + 5 * ratio,
      );
    }
  }
  painter.drawSpeckles([0, 625, 750, 375], 2200, 2, ['#3d2a1860', '#e3d2b470']);
  painter.drawSpeckles([0, 780, 750, 220], 160, 5, ['#4a382590', '#bba98c']);
}

function drawLumberStack(painter) {
  painter.drawTransformed([1, 0.12, 0, 1, 255, 764], () =>
    painter.drawGlow([0, 0, 190, 24], '#20140bee'),
  );
  for (const y of createRange(-0.5, -0.2, 0.1)) {
    for (const z of [-2.9, -3.1, -3.3]) {
      drawTimber(
        painter,
        [
          [-0.7, y, z],
          [painter.getRandom(2, 2.15), y, z],
        ],
        3,
      );
    }
  }
}

function drawCone(painter) {
  const orange = painter.createGradient(
    [495, 0, 555, 0],
    ['#ff9447', '#f2600f', '#a83a06'],
  );
  painter.drawGlow([550, 836, 90, 18], '#20140bcc');
  painter.fillPath('M476 828l24-12h58l18 12v9h-100z', '#25262a');
  painter.fillPath('M519 704q7-4 14 0l25 118q-32 12-64 0z', orange);
  painter.fillPath('M512.5 735q13 4 27 0l5.5 26q-19 6-38 0z', '#f3f1ea');
  painter.fillPath('M503.5 778q22 6 45 0l3.5 15q-26 8-52 0z', '#e6e3db');
}

export function drawFraming(painter) {
  drawSky(painter, 750, 600);
  drawTreeLine(painter, 750, 590);
  drawGround(painter);
  drawSlab(painter);
  drawTrusses(painter);
  drawStorey(painter, STOREY_HEIGHT, [
    [0.8, 2, 0.9],
    [2.8, 4, 0.9],
  ]);
  drawUpperFloor(painter);
  drawStorey(painter, 0, [
    [0.4, 2.4, 0.8],
    [3.2, 4.4, 0.04],
  ]);
  drawLumberStack(painter);
  drawCone(painter);
}
