import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import Button from '@components/buttons/Button';
import {SPACING} from '@constants/theme';
import {flushPhotoText} from '@redux/thunks/photoThunks';
import {LabelSection, NoteSection} from './FieldSections';
import LabelFieldProvider from './LabelFieldProvider';
import MeasuredValues from './MeasuredValues';
import PhotoPager from './PhotoPager';
import {useFieldScrolling} from './useFieldScrolling';

export default function PhotoEditor({
  photo,
  undoStacks,
  onNextUnlabelled,
  ...pagerProps
}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {scrollProps, contentRef, setFocusedSection} = useFieldScrolling();

  // Unmounting covers a swipe, the previous and next buttons, and going back.
  useEffect(
    () => () => {
      dispatch(flushPhotoText());
    },
    [dispatch],
  );

  return (
    <LabelFieldProvider photo={photo} undoStacks={undoStacks}>
      <ScrollView keyboardShouldPersistTaps="handled" {...scrollProps}>
        <View ref={contentRef} collapsable={false}>
          <PhotoPager photo={photo} {...pagerProps} />
          <View style={styles.form}>
            <LabelSection photo={photo} onFocusChange={setFocusedSection} />
            <NoteSection
              photo={photo}
              undoStacks={undoStacks}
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
    </LabelFieldProvider>
  );
}

const styles = StyleSheet.create({
  form: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
});
