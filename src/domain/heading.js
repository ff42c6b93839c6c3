const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

/** Wraps after rounding to 0.1°, so that 359.96 becomes 0 and not 360. */
export function normalizeHeading(headingDeg) {
  const tenths = Math.round(headingDeg * 10);
  return (((tenths % 3600) + 3600) % 3600) / 10;
}

/** Returns "274° W". */
export function formatHeading(headingDeg, translate) {
  const degrees = Math.round(headingDeg) % 360;
  const point = COMPASS_POINTS[Math.round(degrees / 45) % 8];
  return `${degrees}° ${translate(`compass.${point}`)}`;
}
