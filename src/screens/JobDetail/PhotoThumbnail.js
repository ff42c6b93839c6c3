import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '@components/basics/AppText';
import Icon from '@components/basics/Icon';
import Touchable from '@components/buttons/Touchable';
import StampedPhoto from '@components/stamp/StampedPhoto';
import {COLORS, RADII, SPACING} from '@constants/theme';
import {fitSize, getAspectRatio} from '@domain/photo';

export const CAPTION_HEIGHT = 40;

/** `isSelected` is undefined outside selection mode. */
function PhotoThumbnail({
  photo,
  number,
  edge,
  isSelected,
  onPress,
  onLongPress,
}) {
  const {t} = useTranslation();
  const bounds = {width: edge, height: edge};
  const isSelectable = isSelected !== undefined;
  const hasNote = photo.note.trim() !== '';
  const label = photo.label || t('label.none');
  const name = t('job.thumbnail', {number, label});
  return (
    <Touchable
      testID="photo-thumbnail"
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      label={hasNote ? `${name}, ${t('job.hasNote')}` : name}
      style={{width: edge}}
      onPress={() => onPress(photo.id)}
      onLongPress={() => onLongPress(photo.id)}>
      <View style={[styles.frame, bounds]}>
        <StampedPhoto
          photo={photo}
          size={fitSize(getAspectRatio(photo), bounds)}
        />
        {isSelectable && (
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.selection,
              isSelected && styles.selected,
            ]}>
            <View style={styles.checkmark}>
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                size="large"
                color={isSelected ? COLORS.accent : COLORS.text}
              />
            </View>
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <AppText
          variant="label"
          color={photo.label ? COLORS.text : COLORS.secondaryText}
          numberOfLines={1}>
          {label}
        </AppText>
        {hasNote && (
          <Icon name="note-text-outline" size="small" color={COLORS.accent} />
        )}
      </View>
    </Touchable>
  );
}

export default memo(PhotoThumbnail);

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: COLORS.surface,
  },
  selection: {
    alignItems: 'flex-end',
    padding: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  selected: {borderColor: COLORS.accent},
  checkmark: {borderRadius: RADII.pill, backgroundColor: COLORS.background},
  caption: {
    height: CAPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
