import fc from 'fast-check';
import {
  TOP_EDGE,
  getAndroidAxes,
  getCameraBearing,
  getIosAxes,
  getUpperEdge,
} from '@services/compassBearing';

function rotateAxes(first, second, angleDeg) {
  const cos = Math.cos((angleDeg * Math.PI) / 180);
  const sin = Math.sin((angleDeg * Math.PI) / 180);
  return [
    first.map((value, index) => value * cos + second[index] * sin),
    second.map((value, index) => value * cos - first[index] * sin),
  ];
}

/** The device's x, y and z as [east, north, up]. Pitch is positive upward. */
function createPose({yawDeg, pitchDeg = 0, rollDeg = 0}) {
  const [ahead, right] = rotateAxes([0, 1, 0], [1, 0, 0], yawDeg);
  const [camera, top] = rotateAxes(ahead, [0, 0, 1], pitchDeg);
  return [...rotateAxes(right, top, rollDeg), camera.map(value => -value)];
}

const READ_AXES = {
  android: pose =>
    getAndroidAxes({
      matrix: [0, 1, 2].flatMap(row => pose.map(axis => axis[row])),
    }),
  ios: pose =>
    getIosAxes({
      matrix: pose.flatMap(([east, north, up]) => [north, -east, up]),
      gravity: pose.map(axis => -axis[2]),
    }),
};

function expectBearing(actualDeg, expectedDeg) {
  expect(actualDeg).toBeGreaterThanOrEqual(0);
  expect(actualDeg).toBeLessThan(360);
  expect(((actualDeg - expectedDeg + 900) % 360) - 180).toBeCloseTo(0, 6);
}

// Literal matrices, so that an error shared with createPose cannot cancel out.
test.each([
  [
    'upright, north',
    0,
    [1, 0, 0, 0, 0, -1, 0, 1, 0],
    [0, -1, 0, 0, 0, 1, -1, 0, 0],
    [0, -1, 0],
  ],
  [
    'upright, east',
    90,
    [0, 0, -1, -1, 0, 0, 0, 1, 0],
    [-1, 0, 0, 0, 0, 1, 0, 1, 0],
    [0, -1, 0],
  ],
  [
    'flat, top edge north',
    0,
    [1, 0, 0, 0, 1, 0, 0, 0, 1],
    [0, -1, 0, 1, 0, 0, 0, 0, 1],
    [0, 0, -1],
  ],
  [
    'flat, top edge west',
    270,
    [0, -1, 0, 1, 0, 0, 0, 0, 1],
    [1, 0, 0, 0, 1, 0, 0, 0, 1],
    [0, 0, -1],
  ],
])(
  'reads both platforms’ matrices for %s as %d°',
  (_, expectedDeg, androidMatrix, iosMatrix, gravity) => {
    expectBearing(
      getCameraBearing(getAndroidAxes({matrix: androidMatrix}), TOP_EDGE, 0),
      expectedDeg,
    );
    expectBearing(
      getCameraBearing(getIosAxes({matrix: iosMatrix, gravity}), TOP_EDGE, 0),
      expectedDeg,
    );
  },
);

test('refuses an iOS matrix that contradicts gravity', () => {
  const transposedMatrix = [0, 0, -1, -1, 0, 0, 0, 1, 0];

  expect(
    getIosAxes({matrix: transposedMatrix, gravity: [0, -1, 0]}),
  ).toBeNull();
});

describe.each(['android', 'ios'])('%s', platform => {
  const getAxes = angles => READ_AXES[platform](createPose(angles));

  describe.each([0, 90, 180, 270])('facing %d°', yawDeg => {
    test.each([
      ['upright', {}],
      ['in landscape left', {rollDeg: 90}],
      ['in landscape right', {rollDeg: -90}],
      ['upside down', {rollDeg: 180}],
      ['tilted up', {pitchDeg: 60}],
      ['tilted down and rolled', {pitchDeg: -50, rollDeg: 35}],
      ['pointing at the floor', {pitchDeg: -90}],
      ['pointing at the ceiling', {pitchDeg: 90}],
    ])('%s', (_, angles) => {
      expectBearing(
        getCameraBearing(getAxes({yawDeg, ...angles}), TOP_EDGE, 0),
        yawDeg,
      );
    });
  });

  test.each([0, 90, 180, 270])(
    'at roll %d°, tilting to the floor and ceiling keeps the bearing',
    rollDeg => {
      let upperEdge = TOP_EDGE;
      for (const pitchDeg of [0, -64, -66, -90, -100, 0, 64, 66, 90, 100]) {
        const axes = getAxes({yawDeg: 40, pitchDeg, rollDeg});
        upperEdge = getUpperEdge(axes, upperEdge);
        expectBearing(getCameraBearing(axes, upperEdge, 0), 40);
      }
    },
  );

  test('gives yaw plus the offset for any pose that is not flat', () => {
    const generateAngle = limit =>
      fc.double({min: -limit, max: limit, noNaN: true});
    const poses = fc.record({
      yawDeg: generateAngle(180),
      pitchDeg: generateAngle(64),
      rollDeg: generateAngle(180),
    });

    fc.assert(
      fc.property(poses, generateAngle(30), (angles, offsetDeg) => {
        expectBearing(
          getCameraBearing(getAxes(angles), TOP_EDGE, offsetDeg),
          angles.yawDeg + offsetDeg,
        );
      }),
    );
  });
});
