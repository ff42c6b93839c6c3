import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import IconButton from '@components/buttons/IconButton';
import LabelField from '@components/fields/LabelField';
import TextField from '@components/fields/TextField';
import {TEXT_LIMITS} from '@constants/limits';
import {COLORS} from '@constants/theme';
import {useLabelField} from './LabelFieldProvider';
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

export function LabelSection({photo, onFocusChange}) {
  const field = useLabelField();
  return (
    <FieldSection
      as={LabelField}
      name="label"
      field={field}
      jobId={photo.jobId}
      photoId={photo.id}
      onSuggestion={field.replaceText}
      onFocusChange={onFocusChange}
    />
  );
}

export function NoteSection({photo, undoStacks, onFocusChange}) {
  const {t} = useTranslation();
  const field = usePhotoField(photo, 'note', undoStacks);
  return (
    <FieldSection
      as={TextField}
      name="note"
      field={field}
      testID="note-input"
      multiline
      label={t('photo.note')}
      placeholder={t('photo.notePlaceholder')}
      limit={TEXT_LIMITS.note}
      onFocusChange={onFocusChange}
    />
  );
}
