import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import {SPACING} from '@constants/theme';
import PhotoThumbnail, {CAPTION_HEIGHT} from './PhotoThumbnail';

const COLUMN_COUNT = 2;

export default function PhotoGrid({
  ref,
  photos,
  selectedIds,
  onPress,
  onLongPress,
}) {
  const {width, height} = useWindowDimensions();
  const edge = Math.floor((width - 2 * SPACING.xl - SPACING.md) / COLUMN_COUNT);
  const rowHeight = edge + CAPTION_HEIGHT;
  return (
    <FlatList
      ref={ref}
      testID="photo-grid"
      data={photos}
      numColumns={COLUMN_COUNT}
      keyExtractor={photo => photo.id}
      renderItem={({item: photo, index}) => (
        <PhotoThumbnail
          photo={photo}
          number={index + 1}
          edge={edge}
          isSelected={selectedIds?.has(photo.id)}
          onPress={onPress}
          onLongPress={onLongPress}
        />
      )}
      getItemLayout={(_photos, index) => ({
        length: rowHeight,
        offset: rowHeight * index,
        index,
      })}
      // Each thumbnail decodes an original, so few are mounted beyond the screen.
      initialNumToRender={Math.max(1, Math.floor(height / rowHeight))}
      maxToRenderPerBatch={2}
      windowSize={3}
      columnWrapperStyle={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: {gap: SPACING.md, paddingHorizontal: SPACING.xl},
});
