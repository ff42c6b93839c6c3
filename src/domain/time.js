import moment from 'moment';

export const TIME_FORMATS = {
  date: 'YYYY-MM-DD',
  minutes: 'YYYY-MM-DD HH:mm',
  seconds: 'YYYY-MM-DD HH:mm:ss',
};

export const toIsoString = epochMs => new Date(epochMs).toISOString();

/** A negative age means that the clock was set back, so the true age is unknown. */
export const isAgeWithin = (ageMs, maxAgeMs) => ageMs >= 0 && ageMs <= maxAgeMs;

/**
 * Formats `isoTime` at the stored offset, never in the viewing device's zone.
 * The offset is added, because moment's utcOffset() reads values under 16 as hours.
 */
export function formatLocalTime(isoTime, utcOffsetMin, format) {
  return moment
    .utc(Date.parse(isoTime))
    .add(utcOffsetMin ?? 0, 'minutes')
    .format(format);
}

const padNumber = value => String(value).padStart(2, '0');

function formatUtcOffset(utcOffsetMin) {
  const sign = utcOffsetMin < 0 ? '−' : '+';
  const minutes = Math.abs(utcOffsetMin);
  return `UTC${sign}${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`;
}

/** Returns "UTC−05:00 (America/Chicago)", or '' when no offset was recorded. */
export function formatZone({utcOffsetMin, tzId}) {
  if (utcOffsetMin === null) {
    return '';
  }
  const offset = formatUtcOffset(utcOffsetMin);
  return tzId ? `${offset} (${tzId})` : offset;
}
