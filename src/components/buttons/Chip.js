import {StyleSheet, View} from 'react-native';
import {COLORS, RADII, SPACING, TOUCH_TARGET_SIZE} from '@constants/theme';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';
import Touchable from './Touchable';

/** A pill that is a button with `onPress`, and a readout without it. */
export default function Chip({
  text,
  label = text,
  icon,
  fillColor,
  textVariant = 'label',
  style,
  ...props
}) {
  const color = fillColor ? COLORS.background : COLORS.text;
  const chipStyle = [
    styles.chip,
    fillColor && {backgroundColor: fillColor, borderColor: fillColor},
    style,
  ];
  const content = (
    <>
      {icon && <Icon name={icon} size="small" color={color} />}
      <AppText variant={textVariant} color={color} numberOfLines={1}>
        {text}
      </AppText>
    </>
  );
  return props.onPress ? (
    <Touchable label={label} style={chipStyle} {...props}>
      {content}
    </Touchable>
  ) : (
    <View
      accessible
      role="group"
      aria-label={label}
      style={chipStyle}
      {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
});
