import {StyleSheet, Text} from 'react-native';
import {COLORS, FONTS, MAX_FONT_SCALE, TEXT_SIZES} from '@constants/theme';

export default function AppText({
  variant = 'body',
  color = COLORS.text,
  style,
  ...props
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], {color}, style]}
      {...props}
    />
  );
}

const createVariant = (fontFamily, fontSize) => ({
  fontFamily,
  fontSize,
  lineHeight: Math.round(fontSize * 1.4),
  flexShrink: 1,
});

const styles = StyleSheet.create({
  title: createVariant(FONTS.semiBold, TEXT_SIZES.title),
  heading: createVariant(FONTS.semiBold, TEXT_SIZES.body),
  body: createVariant(FONTS.regular, TEXT_SIZES.body),
  label: createVariant(FONTS.medium, TEXT_SIZES.small),
  caption: createVariant(FONTS.regular, TEXT_SIZES.small),
  value: createVariant(FONTS.value, TEXT_SIZES.body),
  strongValue: createVariant(FONTS.strongValue, TEXT_SIZES.body),
  smallValue: createVariant(FONTS.value, TEXT_SIZES.small),
});
