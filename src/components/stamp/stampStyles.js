import {lruMemoize} from '@reduxjs/toolkit';
import {StyleSheet} from 'react-native';
import {
  STAMP_LABEL_COLORS,
  STAMP_LINE_HEIGHT,
  STAMP_METRICS,
} from '@constants/stampThemes';
import {FONTS} from '@constants/theme';

const createFont = (fontFamily, fontSize, color) => ({
  fontFamily,
  fontSize,
  lineHeight: fontSize * STAMP_LINE_HEIGHT,
  color,
  flexShrink: 1,
});

function createStampStyles(theme, isTop, isLeft, shortEdge) {
  const size = Object.fromEntries(
    Object.entries(STAMP_METRICS).map(([name, fraction]) => [
      name,
      fraction * shortEdge,
    ]),
  );
  const alignment = isLeft ? 'flex-start' : 'flex-end';
  const textAlign = isLeft ? 'left' : 'right';
  // Thin strokes would leave gaps between the shifted copies of an outline.
  const textFont = theme.outlineColor ? FONTS.strongValue : FONTS.value;
  const row = {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: alignment,
    columnGap: size.gap,
  };
  return StyleSheet.create({
    layer: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      flexDirection: isTop ? 'column-reverse' : 'column',
      justifyContent: 'flex-end',
      alignItems: theme.isBanner ? 'stretch' : alignment,
      padding: theme.isBanner ? 0 : size.margin,
    },
    stamp: {
      maxWidth: '100%',
      flexDirection: isTop ? 'column-reverse' : 'column',
      alignItems: alignment,
      gap: size.gap,
    },
    labelRow: {
      flexDirection: 'row',
      maxWidth: '100%',
      paddingHorizontal: theme.isBanner ? size.margin : 0,
    },
    label: {
      ...row,
      flexShrink: 1,
      paddingHorizontal: size.padding,
      paddingVertical: size.gap / 2,
      borderRadius: size.radius * 2,
      backgroundColor: STAMP_LABEL_COLORS.backgroundColor,
    },
    labelText: createFont(
      FONTS.semiBold,
      size.textSize,
      STAMP_LABEL_COLORS.textColor,
    ),
    panel: {
      maxWidth: '100%',
      alignSelf: theme.isBanner ? 'stretch' : 'auto',
      ...(theme.backgroundColor && {
        paddingHorizontal: theme.isBanner ? size.margin : size.padding,
        paddingVertical: size.padding * 0.75,
        borderRadius: theme.isBanner ? 0 : size.radius,
        backgroundColor: theme.backgroundColor,
      }),
    },
    line: {...row, flexWrap: 'wrap'},
    company: {...row, marginTop: size.gap / 2},
    text: {
      ...createFont(textFont, size.textSize, theme.textColor),
      textAlign,
    },
    strongText: {
      fontFamily: FONTS.strongValue,
      fontSize: size.strongTextSize,
      lineHeight: size.strongTextSize * STAMP_LINE_HEIGHT,
    },
    companyText: {fontFamily: FONTS.semiBold},
    outlineText: {color: theme.outlineColor ?? theme.textColor},
    marker: {
      paddingHorizontal: size.gap,
      borderRadius: size.radius / 2,
      backgroundColor: theme.markerColor,
    },
    markerText: createFont(
      FONTS.strongValue,
      size.markerTextSize,
      theme.markerTextColor,
    ),
    invisible: {opacity: 0},
  });
}

/** Every thumbnail of a grid shares one style sheet. */
export const getStampStyles = lruMemoize(createStampStyles, {maxSize: 8});
