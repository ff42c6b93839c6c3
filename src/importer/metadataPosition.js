import {getTagText} from './metadataTags';

const VOID_STATUS = 'V';
const LATITUDE_AXIS = {maxDegrees: 90, signs: {N: 1, S: -1}};
const LONGITUDE_AXIS = {maxDegrees: 180, signs: {E: 1, W: -1}};

const toNumber = rational => rational?.[0] / rational?.[1];

function toDegrees([degrees, minutes, seconds]) {
  // Writers of decimal minutes can leave the seconds as 0/0.
  const secondCount = seconds?.[0] === 0 ? 0 : toNumber(seconds);
  return toNumber(degrees) + toNumber(minutes) / 60 + secondCount / 3600;
}

/** Returns null without a hemisphere: guessing the sign would invent a position. */
function parseCoordinate(valueTag, hemisphereTag, {maxDegrees, signs}) {
  const sign = signs[getTagText(hemisphereTag).charAt(0).toUpperCase()];
  if (!sign || !Array.isArray(valueTag?.value)) {
    return null;
  }
  const degrees = toDegrees(valueTag.value);
  return degrees >= 0 && degrees <= maxDegrees ? sign * degrees : null;
}

/** Returns `{lat, lng}`, or null for GPS that is absent, void, invalid or exactly 0,0. */
export function getMetadataPosition(exif) {
  const lat = parseCoordinate(
    exif.GPSLatitude,
    exif.GPSLatitudeRef,
    LATITUDE_AXIS,
  );
  const lng = parseCoordinate(
    exif.GPSLongitude,
    exif.GPSLongitudeRef,
    LONGITUDE_AXIS,
  );
  const isVoid = getTagText(exif.GPSStatus) === VOID_STATUS;
  const isOrigin = lat === 0 && lng === 0;
  return isVoid || isOrigin || lat === null || lng === null ? null : {lat, lng};
}
