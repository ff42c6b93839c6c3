import {STAMP_THEMES} from '@constants/stampThemes';
import {formatAddress} from './address';
import {canUseBranding, getEffectiveThemeId} from './entitlements';
import {formatHeading} from './heading';
import {
  formatAccuracy,
  formatCoordinates,
  formatStaleFixAge,
  hasPosition,
} from './position';
import {formatLocalTime, formatZone, TIME_FORMATS} from './time';

const createLine = (id, {strongText = '', text = '', markers = []}) => ({
  id,
  strongText,
  text,
  markers: markers.filter(Boolean),
});

function buildTimeText(photo, translate) {
  const hasTime =
    photo.source === 'captured' ||
    (hasPosition(photo) && photo.dateSource !== 'import');
  const date = formatLocalTime(
    photo.takenAt,
    photo.utcOffsetMin,
    hasTime ? TIME_FORMATS.minutes : TIME_FORMATS.date,
  );
  const isCaptureDate = ['device', 'exif'].includes(photo.dateSource);
  return {
    strongText: isCaptureDate
      ? date
      : translate(`stamp.date.${photo.dateSource}`, {date}),
    text: hasTime ? formatZone(photo) : '',
  };
}

function buildTimeLine(photo, translate, hideTimestamps) {
  const hasDate = !hideTimestamps && photo.takenAt !== null;
  return createLine('time', {
    ...(hasDate && buildTimeText(photo, translate)),
    markers: [photo.source === 'imported' && translate('stamp.imported')],
  });
}

function buildAddressLine(photo, translate) {
  return createLine('address', {
    text: photo.address ? formatAddress(photo, translate) : '',
    markers: [
      photo.addressSource === 'last_known' && translate('stamp.lastKnown'),
    ],
  });
}

function buildPositionLine(photo, translate) {
  const staleFixAge = formatStaleFixAge(photo);
  const parts = [
    hasPosition(photo)
      ? formatCoordinates(photo)
      : photo.source === 'captured' && translate('stamp.noLocation'),
    photo.accuracyM !== null && formatAccuracy(photo.accuracyM),
    photo.headingDeg !== null &&
      translate(`stamp.heading.${photo.headingRef}`, {
        heading: formatHeading(photo.headingDeg, translate),
      }),
  ];
  return createLine('position', {
    text: parts.filter(Boolean).join(' · '),
    markers: [
      staleFixAge && translate('stamp.fixAge', {age: staleFixAge}),
      photo.isMockLocation && translate('stamp.simulatedLocation'),
    ],
  });
}

/** Returns `{name, logoPath, logoAspectRatio}`, or null when there is no branding to show. */
export function getCompany(settings) {
  const {companyName: name, logoPath, logoAspectRatio} = settings;
  return canUseBranding(settings) && (name || logoPath)
    ? {name, logoPath, logoAspectRatio}
    : null;
}

/**
 * Holds every rule about what a stamp says. A line is `strongText`, a space,
 * `text`, then one badge per marker. The renderers only draw the result.
 */
export function buildStampModel({
  photo,
  job,
  settings,
  translate,
  hideTimestamps = false,
}) {
  return {
    theme: STAMP_THEMES[getEffectiveThemeId(settings, job.themeId)],
    isTop: job.stampCorner.startsWith('t'),
    isLeft: job.stampCorner.endsWith('l'),
    label: photo.label,
    lines: [
      buildTimeLine(photo, translate, hideTimestamps),
      buildAddressLine(photo, translate),
      buildPositionLine(photo, translate),
    ].filter(line => line.strongText || line.text || line.markers.length > 0),
    company: getCompany(settings),
  };
}
