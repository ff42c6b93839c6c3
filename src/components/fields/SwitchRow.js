import {StyleSheet, View} from 'react-native';
import {COLORS, RADII, SPACING} from '@constants/theme';
import AppText from '../basics/AppText';
import Touchable from '../buttons/Touchable';

/** The whole row is the switch, because the platform's own is too small for a glove. */
export default function SwitchRow({label, hint, value, onChange, ...props}) {
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      style={styles.row}
      onPress={() => onChange(!value)}
      {...props}>
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {hint && (
          <AppText variant="caption" color={COLORS.secondaryText}>
            {hint}
          </AppText>
        )}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  texts: {flex: 1},
  track: {
    width: 52,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.secondaryText,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    borderColor: COLORS.accent,
    backgroundColor: COLORS.accent,
  },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.secondaryText,
  },
  checkedThumb: {backgroundColor: COLORS.background},
});
