import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Chip from '@components/buttons/Chip';
import {COLORS} from '@constants/theme';
import {formatHeading} from '@domain/heading';
import {
  formatAccuracy,
  formatStaleFixAge,
  getAccuracyLevel,
  hasPosition,
} from '@domain/position';
import {useAction} from '@hooks/useAction';
import {restoreLocationAccess} from '@redux/thunks/permissionThunks';

// The three colours are almost equally bright, so each level has its own icon.
const LEVEL_ICONS = {
  green: 'crosshairs-gps',
  amber: 'alert-outline',
  red: 'crosshairs-off',
};

function getAccuracyText(capture, t) {
  if (!capture || !hasPosition(capture)) {
    return t('stamp.noLocation');
  }
  const age = formatStaleFixAge(capture);
  return age ? t('camera.staleFix', {age}) : formatAccuracy(capture.accuracyM);
}

export function AccuracyChip() {
  const {t} = useTranslation();
  const runAction = useAction();
  const text = useSelector(({camera}) =>
    getAccuracyText(camera.liveCapture, t),
  );
  const level = useSelector(({camera: {liveCapture}}) =>
    liveCapture ? getAccuracyLevel(liveCapture) : 'red',
  );
  const isRestricted = useSelector(
    ({device}) =>
      device.isLocationOff ||
      ['denied', 'approximate'].includes(device.locationPermission),
  );
  return (
    <Chip
      testID="accuracy-chip"
      text={text}
      label={t(`camera.accuracy.${level}`, {value: text})}
      icon={LEVEL_ICONS[level]}
      fillColor={COLORS[level]}
      textVariant="strongValue"
      {...(isRestricted && {
        accessibilityHint: t('common.openSettings'),
        onPress: () => runAction(restoreLocationAccess()),
      })}
    />
  );
}

export function HeadingChip() {
  const {t} = useTranslation();
  const headingDeg = useSelector(
    state => state.camera.liveCapture?.headingDeg ?? null,
  );
  const value = headingDeg === null ? null : formatHeading(headingDeg, t);
  return (
    <Chip
      testID="heading-chip"
      text={value ?? '—'}
      label={value ? t('camera.heading', {value}) : t('camera.noHeading')}
      icon={value ? 'compass-outline' : 'compass-off-outline'}
      textVariant="strongValue"
    />
  );
}
