import {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, TextInput, View} from 'react-native';
import {
  COLORS,
  FONTS,
  MAX_FONT_SCALE,
  RADII,
  SPACING,
  TEXT_SIZES,
  TOUCH_TARGET_SIZE,
} from '@constants/theme';
import {countCharacters, limitEdit} from '@domain/text';
import AppText from '../basics/AppText';

// Android opens no keyboard for an input that is focused before its sheet's window is.
const ANDROID_FOCUS_DELAY_MS = 150;

/** A labelled input that holds at most `limit` grapheme clusters. */
export default function TextField({
  label,
  value,
  limit,
  accessory,
  autoFocus = false,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [cutText, setCutText] = useState(null);
  const characterCount = useMemo(() => countCharacters(value), [value]);
  const inputRef = useRef(null);
  const isFocusDelayed = autoFocus && Platform.OS === 'android';

  useEffect(() => {
    if (!isFocusDelayed) {
      return undefined;
    }
    const timer = setTimeout(
      () => inputRef.current?.focus(),
      ANDROID_FOCUS_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isFocusDelayed]);

  function handleChangeText(nextText) {
    const text = limitEdit(value, nextText, limit);
    setCutText(text === nextText ? null : text);
    onChangeText(text);
  }

  function handleFocusChange(hasFocus) {
    setIsFocused(hasFocus);
    (hasFocus ? onFocus : onBlur)?.();
  }

  return (
    <View style={styles.field}>
      <View style={styles.caption}>
        {cutText === value ? (
          <AppText role="alert" variant="label" color={COLORS.amber}>
            {t('common.textCut', {limit})}
          </AppText>
        ) : (
          <>
            <AppText variant="label">{label}</AppText>
            <AppText variant="smallValue" color={COLORS.secondaryText}>
              {`${characterCount}/${limit}`}
            </AppText>
          </>
        )}
      </View>
      <View style={[styles.box, isFocused && styles.focusedBox]}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          autoFocus={autoFocus && !isFocusDelayed}
          value={value}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={COLORS.secondaryText}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onChangeText={handleChangeText}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          {...inputProps}
        />
        {accessory}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.xs},
  caption: {flexDirection: 'row', justifyContent: 'space-between'},
  box: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  focusedBox: {borderColor: COLORS.accent},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    color: COLORS.text,
    fontFamily: FONTS.regular,
    fontSize: TEXT_SIZES.body,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    height: 124,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
});
