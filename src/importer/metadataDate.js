import moment from 'moment';
import {getTagText} from './metadataTags';

const MAX_UTC_OFFSET_MIN = 14 * 60;

// EXIF and ISO 8601 notation, which editors mix. A value without a time of day
// does not match, because the stamp would show an invented 00:00.
const DATE_TIME_PATTERN =
  /^(\d{4})[:/-](\d\d)[:/-](\d\d)[ T](\d\d:\d\d)(?::(\d\d)(?:\.\d+)?)?(Z|[+-][\d:]+)?$/;
const UTC_OFFSET_PATTERN = /^([+-])(\d\d):?([0-5]\d)$/;

// Written in place of a date: the Unix epoch, and a constant of some Android cameras.
const PLACEHOLDER_TIMES = ['1970-01-01T00:00:00', '2002-12-08T12:00:00'];

function parseUtcOffset(text) {
  const match = UTC_OFFSET_PATTERN.exec(text === 'Z' ? '+00:00' : text);
  if (!match) {
    return null;
  }
  const [, sign, hours, minutes] = match;
  const offsetMin = Number(hours) * 60 + Number(minutes);
  if (offsetMin > MAX_UTC_OFFSET_MIN) {
    return null;
  }
  return sign === '-' && offsetMin > 0 ? -offsetMin : offsetMin;
}

/** A date with no stated offset is stored as if it were UTC. */
function parseDate(dateTag, offsetTag) {
  const match = DATE_TIME_PATTERN.exec(getTagText(dateTag));
  if (!match) {
    return null;
  }
  const [, year, month, day, time, seconds = '00', offsetText] = match;
  const localText = `${year}-${month}-${day}T${time}:${seconds}`;
  const localTime = moment.utc(localText, moment.ISO_8601, true);
  if (!localTime.isValid() || PLACEHOLDER_TIMES.includes(localText)) {
    return null;
  }
  const utcOffsetMin = parseUtcOffset(offsetText ?? getTagText(offsetTag));
  return {
    takenAt: localTime.subtract(utcOffsetMin ?? 0, 'minutes').toISOString(),
    utcOffsetMin,
  };
}

const getExifCaptureDate = exif =>
  parseDate(exif.DateTimeOriginal, exif.OffsetTimeOriginal) ??
  parseDate(exif.DateTimeDigitized, exif.OffsetTimeDigitized);

const getXmpCaptureDate = xmp =>
  parseDate(xmp.DateTimeOriginal) ??
  parseDate(xmp.DateCreated) ??
  parseDate(xmp.CreateDate);

/**
 * Returns `{dateSource, takenAt, utcOffsetMin}`, or null without a valid date.
 * `getXmpTags` is called only when `exif` has no capture date: parsing XML is slow.
 */
export function getMetadataDate(exif, getXmpTags) {
  const captureDate =
    getExifCaptureDate(exif) ?? getXmpCaptureDate(getXmpTags());
  if (captureDate) {
    return {dateSource: 'exif', ...captureDate};
  }
  const modifyDate = parseDate(exif.DateTime, exif.OffsetTime);
  return modifyDate && {dateSource: 'file', ...modifyDate};
}
