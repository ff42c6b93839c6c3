import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Chip from '@components/buttons/Chip';
import IconButton from '@components/buttons/IconButton';
import {COLORS, RADII, SPACING} from '@constants/theme';
import {setCameraLabel} from '@redux/thunks/captureThunks';

const LIGHT_ICONS = {
  off: 'flash-off',
  auto: 'flash-auto',
  on: 'flash',
  torch: 'flashlight',
};

/** Light, label and zoom, just above the shutter and within a thumb's reach. */
export default function CaptureOptions({controls, onEditLabel}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const label = useSelector(state => state.camera.label);
  const hasLabel = label !== '';
  const zoomText = `${Number(controls.zoom.toFixed(1))}×`;
  return (
    <View style={styles.row}>
      <IconButton
        testID="light-button"
        isFilled
        icon={LIGHT_ICONS[controls.lightMode]}
        color={controls.lightMode === 'off' ? COLORS.text : COLORS.amber}
        label={t(`camera.light.${controls.lightMode}`)}
        disabled={!controls.hasLight}
        onPress={controls.cycleLightMode}
      />
      <View style={[styles.labelGroup, hasLabel && styles.activeLabelGroup]}>
        <Chip
          testID="camera-label-chip"
          icon={hasLabel ? 'tag' : 'tag-plus-outline'}
          text={label || t('camera.addLabel')}
          label={t(hasLabel ? 'camera.editLabel' : 'camera.addLabel', {label})}
          style={[styles.labelChip, hasLabel && styles.activeLabelChip]}
          onPress={onEditLabel}
        />
        {hasLabel && (
          <IconButton
            testID="clear-camera-label-button"
            icon="close"
            label={t('label.clear')}
            onPress={() => dispatch(setCameraLabel(''))}
          />
        )}
      </View>
      <Chip
        testID="zoom-button"
        text={zoomText}
        label={t('camera.zoom', {value: zoomText})}
        textVariant="strongValue"
        style={styles.zoomChip}
        onPress={controls.cycleZoom}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  labelGroup: {
    flexDirection: 'row',
    flexShrink: 1,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  activeLabelGroup: {borderColor: COLORS.accent},
  labelChip: {flexShrink: 1, borderWidth: 0},
  activeLabelChip: {paddingRight: 0},
  zoomChip: {paddingHorizontal: SPACING.xs},
});
