import {MINUTE_MS} from '@constants/limits';
import {normalizeHeading} from './heading';
import {getUsableFix} from './position';
import {toIsoString} from './time';

/** Every Photo field that can be absent, with its empty value. */
export const PHOTO_DEFAULTS = {
  takenAt: null,
  tzId: null,
  utcOffsetMin: null,
  lat: null,
  lng: null,
  accuracyM: null,
  fixTimestamp: null,
  isMockLocation: false,
  headingDeg: null,
  headingRef: null,
  address: null,
  street: null,
  addressSource: 'none',
  label: '',
  labelSequenceNumber: 0,
  note: '',
  sha256: null,
  pixelWidth: null,
  pixelHeight: null,
};

/** Turns one sample of the clock and sensors into the locked fields of a capture. */
export function buildMeasuredValues({time, fix, heading}) {
  const usableFix = getUsableFix(fix, time.epochMs);
  return {
    source: 'captured',
    dateSource: 'device',
    takenAt: toIsoString(time.epochMs),
    tzId: time.tzId,
    utcOffsetMin: time.utcOffsetMin,
    lat: usableFix?.lat ?? null,
    lng: usableFix?.lng ?? null,
    accuracyM: usableFix?.accuracyM ?? null,
    fixTimestamp: usableFix && toIsoString(usableFix.timestampMs),
    isMockLocation: Boolean(usableFix?.isMock),
    headingDeg: heading ? normalizeHeading(heading.headingDeg) : null,
    headingRef: heading?.headingRef ?? null,
  };
}

/** Ignores the few seconds by which the network corrects a clock. */
export function isClockBehind(liveCapture, photos) {
  const lastCapture = photos.findLast(photo => photo.source === 'captured');
  return (
    Date.parse(lastCapture?.takenAt) - Date.parse(liveCapture?.takenAt) >
    MINUTE_MS
  );
}

/** Width over height. A capture counts as 3:4 until its pixel size is read. */
export const getAspectRatio = ({pixelWidth, pixelHeight}) =>
  pixelWidth ? pixelWidth / pixelHeight : 3 / 4;

/** The largest size of `aspectRatio` that fits inside `bounds`. */
export function fitSize(aspectRatio, bounds) {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return {width, height: width / aspectRatio};
}
