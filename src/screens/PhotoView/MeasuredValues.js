import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '@components/basics/AppText';
import Card from '@components/layout/Card';
import {COLORS, SPACING} from '@constants/theme';
import {formatAddress} from '@domain/address';
import {formatHeading} from '@domain/heading';
import {
  formatAccuracy,
  formatAge,
  formatCoordinates,
  getFixAgeMs,
  hasPosition,
} from '@domain/position';
import {formatLocalTime, formatZone, TIME_FORMATS} from '@domain/time';

const joinLines = (...lines) => lines.filter(Boolean).join('\n');

function formatTimeValue(photo) {
  const {takenAt, utcOffsetMin} = photo;
  return (
    takenAt &&
    joinLines(
      formatLocalTime(takenAt, utcOffsetMin, TIME_FORMATS.seconds),
      formatZone(photo),
    )
  );
}

function formatPositionValue(photo, t) {
  return hasPosition(photo)
    ? joinLines(
        formatCoordinates(photo),
        photo.isMockLocation && t('stamp.simulatedLocation'),
      )
    : t('stamp.noLocation');
}

function formatHeadingValue({headingDeg, headingRef, source}, t) {
  if (headingDeg === null) {
    return source === 'captured' && t('measured.notMeasured');
  }
  const heading = formatHeading(headingDeg, t);
  return t(`measured.headingValue.${headingRef}`, {heading});
}

/** Pairs of a key under `measured` and its text. A value that does not apply has no row. */
function listRows(photo, t) {
  const hasFix = photo.accuracyM !== null;
  return [
    [`date.${photo.dateSource}`, formatTimeValue(photo)],
    ['coordinates', formatPositionValue(photo, t)],
    ['accuracy', hasFix && formatAccuracy(photo.accuracyM)],
    ['fixAge', hasFix && formatAge(getFixAgeMs(photo))],
    ['heading', formatHeadingValue(photo, t)],
    ['address', photo.address && formatAddress(photo, t)],
    [
      'addressSource',
      hasPosition(photo) && t(`measured.source.${photo.addressSource}`),
    ],
    ['hash', photo.sha256 ?? t('measured.notComputed')],
  ].filter(([, value]) => value);
}

function MeasuredValues({photo}) {
  const {t} = useTranslation();
  return (
    <Card
      testID="measured-values"
      icon="lock"
      title={t(`measured.${photo.source}`)}>
      {listRows(photo, t).map(([key, value]) => (
        <View key={key} style={styles.row}>
          <AppText variant="caption" color={COLORS.secondaryText}>
            {t(`measured.${key}`)}
          </AppText>
          <AppText
            selectable
            variant={key === 'hash' ? 'smallValue' : 'value'}
            style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

export default memo(MeasuredValues);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md},
  value: {flexGrow: 1, maxWidth: '100%', textAlign: 'right'},
});
