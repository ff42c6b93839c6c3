import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import Button from '@components/buttons/Button';
import IconButton from '@components/buttons/IconButton';
import LabelField from '@components/fields/LabelField';
import TextField from '@components/fields/TextField';
import {TEXT_LIMITS} from '@constants/limits';
import {COLORS, SPACING} from '@constants/theme';
import {normalizeLabel} from '@domain/text';
import {flushPhotoText} from '@redux/thunks/photoThunks';
import MeasuredValues from './MeasuredValues';
import PhotoPager from './PhotoPager';
import {useFieldScrolling} from './useFieldScrolling';
import {usePhotoField} from './usePhotoField';

function FieldSection({as: Field, name, field, onFocusChange, ...props}) {
  const {t} = useTranslation();
  const sectionRef = useRef(null);
  return (
    <View ref={sectionRef} collapsable={false}>
      <Field
        value={field.text}
        accessory={
          field.undoEdit && (
            <IconButton
              testID={`undo-${name}-button`}
              icon="undo"
              color={COLORS.accent}
              label={t(`photo.undo.${name}`)}
              onPress={field.undoEdit}
            />
          )
        }
        onChangeText={field.typeText}
        onFocus={() => {
          field.closeEdit();
          onFocusChange(sectionRef.current);
        }}
        onBlur={() => {
          field.saveText();
          onFocusChange(null);
        }}
        {...props}
      />
    </View>
  );
}

export default function PhotoEditor({
  photo,
  undoStacks,
  onNextUnlabelled,
  ...pagerProps
}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const labelField = usePhotoField(photo, 'label', undoStacks);
  const noteField = usePhotoField(photo, 'note', undoStacks);
  const {scrollProps, contentRef, setFocusedSection} = useFieldScrolling();
  const shownPhoto = useMemo(
    () => ({...photo, label: normalizeLabel(labelField.text)}),
    [photo, labelField.text],
  );

  // Unmounting covers a swipe, the previous and next buttons, and going back.
  useEffect(
    () => () => {
      dispatch(flushPhotoText());
    },
    [dispatch],
  );

  return (
    <ScrollView keyboardShouldPersistTaps="handled" {...scrollProps}>
      <View ref={contentRef} collapsable={false}>
        <PhotoPager photo={shownPhoto} {...pagerProps} />
        <View style={styles.form}>
          <FieldSection
            as={LabelField}
            name="label"
            field={labelField}
            jobId={photo.jobId}
            photoId={photo.id}
            onSuggestion={labelField.replaceText}
            onFocusChange={setFocusedSection}
          />
          <FieldSection
            as={TextField}
            name="note"
            field={noteField}
            testID="note-input"
            multiline
            label={t('photo.note')}
            placeholder={t('photo.notePlaceholder')}
            limit={TEXT_LIMITS.note}
            onFocusChange={setFocusedSection}
          />
          {onNextUnlabelled && (
            <Button
              testID="next-unlabelled-button"
              variant="outlined"
              icon="tag-arrow-right-outline"
              label={t('photo.nextUnlabelled')}
              onPress={onNextUnlabelled}
            />
          )}
          <MeasuredValues photo={photo} />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  form: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
});
