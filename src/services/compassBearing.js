/*
 * Vectors are {east, north, up}. The device's axes are x (right edge),
 * y (top edge) and z (out of the screen), so the back camera looks along -z.
 */

const FLAT_TOLERANCE_DEG = 25;
const MIN_FLAT_UP_COMPONENT = Math.cos((FLAT_TOLERANCE_DEG * Math.PI) / 180);
const GRAVITY_TOLERANCE = 0.1;

export const TOP_EDGE = {axis: 'y', sign: 1};

/** Android's row-major matrix holds the axes as columns, in east, north, up. */
export function getAndroidAxes({matrix}) {
  const [x, y, z] = [0, 1, 2].map(column => ({
    east: matrix[column],
    north: matrix[3 + column],
    up: matrix[6 + column],
  }));
  return {x, y, z};
}

/**
 * Core Motion's matrix holds the axes as rows, in north, west, up. Apple does
 * not document that layout, so the result is null unless `gravity` confirms it.
 */
export function getIosAxes({matrix, gravity}) {
  const [x, y, z] = [0, 3, 6].map(rowOffset => ({
    east: -matrix[rowOffset + 1],
    north: matrix[rowOffset],
    up: matrix[rowOffset + 2],
  }));
  const matchesGravity = [x, y, z].every(
    (axis, index) => Math.abs(axis.up + gravity[index]) <= GRAVITY_TOLERANCE,
  );
  return matchesGravity ? {x, y, z} : null;
}

const isFlat = axes => Math.abs(axes.z.up) > MIN_FLAT_UP_COMPONENT;

/** The edge at the top of the picture. A flat phone keeps `previousEdge`. */
export function getUpperEdge(axes, previousEdge) {
  if (isFlat(axes)) {
    return previousEdge;
  }
  const axis = Math.abs(axes.x.up) > Math.abs(axes.y.up) ? 'x' : 'y';
  return {axis, sign: Math.sign(axes[axis].up)};
}

const getBearing = ({east, north}, sign) =>
  (Math.atan2(sign * east, sign * north) * 180) / Math.PI;

/**
 * The back camera's bearing in [0, 360), plus `offsetDeg`. A camera that points
 * at the floor or ceiling has none, so `upperEdge` then gives the direction
 * that the user faces: it points ahead at the floor, and behind at the ceiling.
 */
export function getCameraBearing(axes, upperEdge, offsetDeg) {
  const bearingDeg = isFlat(axes)
    ? getBearing(axes[upperEdge.axis], upperEdge.sign * Math.sign(axes.z.up))
    : getBearing(axes.z, -1);
  return (((bearingDeg + offsetDeg) % 360) + 360) % 360;
}
