import {ActivityIndicator, StyleSheet} from 'react-native';
import {COLORS, RADII, SPACING} from '@constants/theme';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';
import Touchable from './Touchable';

const TEXT_COLORS = {
  filled: COLORS.buttonText,
  outlined: COLORS.accent,
  plain: COLORS.accent,
  destructive: COLORS.background,
};

export default function Button({
  label,
  icon,
  variant = 'filled',
  isBusy = false,
  style,
  ...props
}) {
  const color = TEXT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
      {...props}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size="small" color={color} />
      )}
      <AppText variant="heading" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  filled: {backgroundColor: COLORS.button, borderColor: COLORS.accent},
  outlined: {borderColor: COLORS.accent},
  plain: {borderWidth: 0},
  destructive: {backgroundColor: COLORS.red, borderColor: COLORS.red},
  label: {textAlign: 'center'},
});
