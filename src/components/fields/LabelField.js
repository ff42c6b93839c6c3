import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {TEXT_LIMITS} from '@constants/limits';
import {SPACING, TOUCH_TARGET_SIZE} from '@constants/theme';
import {listRecentLabels, suggestLabels} from '@domain/labelSuggestions';
import {selectJobPhotos} from '@redux/selectors';
import Chip from '../buttons/Chip';
import TextField from './TextField';

/** The label input with suggestions from job `jobId`, except those of `photoId`. */
export default function LabelField({
  jobId,
  photoId,
  onSuggestion,
  onChangeText,
  ...props
}) {
  const {t} = useTranslation();
  const photos = useSelector(state => selectJobPhotos(state, jobId));
  const recentLabels = useMemo(
    () => listRecentLabels(photos, photoId),
    [photos, photoId],
  );
  // Only typed text filters: a label that the field opened with hides no other.
  const [typedText, setTypedText] = useState('');
  const prefix = typedText === props.value ? typedText : '';

  function handleChangeText(text) {
    setTypedText(text);
    onChangeText(text);
  }

  return (
    <View>
      <TextField
        testID="label-input"
        label={t('label.title')}
        placeholder={t('label.placeholder')}
        limit={TEXT_LIMITS.label}
        autoComplete="off"
        onChangeText={handleChangeText}
        {...props}
      />
      {recentLabels.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={styles.suggestions}
          contentContainerStyle={styles.suggestionRow}>
          {suggestLabels(recentLabels, prefix).map(label => (
            <Chip
              key={label}
              testID="label-suggestion"
              text={label}
              style={styles.suggestion}
              onPress={() => onSuggestion(label)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps its height when nothing matches, so typing moves no other control.
  suggestions: {
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: SPACING.sm,
    marginHorizontal: -SPACING.xl,
  },
  suggestion: {maxWidth: 260},
  suggestionRow: {gap: SPACING.sm, paddingHorizontal: SPACING.xl},
});
