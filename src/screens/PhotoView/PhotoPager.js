import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import IconButton from '@components/buttons/IconButton';
import StampedPhoto from '@components/stamp/StampedPhoto';
import {COLORS, SPACING} from '@constants/theme';
import {fitSize, getAspectRatio} from '@domain/photo';
import {normalizeLabel} from '@domain/text';
import {useLabelField} from './LabelFieldProvider';
import {usePhotoGestures} from './usePhotoGestures';

const WINDOW_HEIGHT_FRACTION = 0.44;
const MIN_HEIGHT = 180;

function LiveStampedPhoto({photo, ...props}) {
  const label = normalizeLabel(useLabelField().text);
  return <StampedPhoto photo={{...photo, label}} {...props} />;
}

export default function PhotoPager({photo, onPrevious, onNext}) {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  // One height for every photo, so that the buttons and fields never move.
  const bounds = {
    width,
    height: Math.max(MIN_HEIGHT, Math.round(height * WINDOW_HEIGHT_FRACTION)),
  };
  const size = fitSize(getAspectRatio(photo), bounds);
  const {gesture, transform, isZoomed} = usePhotoGestures({
    size,
    bounds,
    onPrevious,
    onNext,
  });
  return (
    <View style={styles.pager}>
      <GestureDetector
        gesture={gesture}
        touchAction={isZoomed ? 'none' : 'pan-y'}>
        <View
          testID="photo-pager"
          collapsable={false}
          style={[styles.viewport, bounds]}>
          <Animated.View style={[styles.content, {transform}]}>
            <LiveStampedPhoto
              photo={photo}
              size={size}
              stampTestID="photo-stamp"
              oversampling={isZoomed ? 3 : 1}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        testID="previous-photo-button"
        isFilled
        icon="chevron-left"
        label={t('photo.previous')}
        disabled={!onPrevious}
        style={styles.previousButton}
        onPress={onPrevious}
      />
      <IconButton
        testID="next-photo-button"
        isFilled
        icon="chevron-right"
        label={t('photo.next')}
        disabled={!onNext}
        style={styles.nextButton}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {justifyContent: 'center', backgroundColor: COLORS.imageBackground},
  viewport: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  content: {pointerEvents: 'none'},
  previousButton: {position: 'absolute', left: SPACING.xs},
  nextButton: {position: 'absolute', right: SPACING.xs},
});
