import {useCallback, useEffect, useRef, useState} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import StampedPhoto from '@components/stamp/StampedPhoto';
import {SECOND_MS} from '@constants/limits';
import {COLORS} from '@constants/theme';
import {fitSize, getAspectRatio} from '@domain/photo';
import {getCompany} from '@domain/stampModel';
import {useAction} from '@hooks/useAction';
import {toastShown} from '@redux/slices/feedbackSlice';
import {shareStampedView} from '@redux/thunks/shareThunks';

// Larger views can come out blank on iOS. A panorama may be longer, and a small
// original is enlarged, so that the stamp stays legible on both.
const LONG_EDGE = 2048;
const PANORAMA_LONG_EDGE = 4096;
const PANORAMA_ELONGATION = 4;
const MIN_LONG_EDGE = 1024;
// A whole number of dp at densities 2 and 3, where a fraction leaves a blank edge.
const PIXEL_STEP = 6;
const DISPLAY_TIMEOUT_MS = 15 * SECOND_MS;

const toDp = length =>
  (Math.ceil(length / PIXEL_STEP) * PIXEL_STEP) / PixelRatio.get();

function getViewSize(photo) {
  const aspectRatio = getAspectRatio(photo);
  const isPanorama =
    Math.max(aspectRatio, 1 / aspectRatio) >= PANORAMA_ELONGATION;
  const maxEdge = isPanorama ? PANORAMA_LONG_EDGE : LONG_EDGE;
  const originalEdge = Math.max(photo.pixelWidth, photo.pixelHeight) || maxEdge;
  const edge = Math.max(MIN_LONG_EDGE, Math.min(originalEdge, maxEdge));
  const pixels = fitSize(aspectRatio, {width: edge, height: edge});
  return {width: toDp(pixels.width), height: toDp(pixels.height)};
}

/** Draws `photo` off screen at full size, shares a JPEG of it, then calls `onDone`. */
export default function StampedImageExporter({photo, onDone}) {
  const runAction = useAction();
  const viewRef = useRef(null);
  const isFinishingRef = useRef(false);
  const hasLogo = useSelector(state =>
    Boolean(getCompany(state.settings)?.logoPath),
  );
  const [isPhotoShown, setIsPhotoShown] = useState(false);
  const [isLogoSettled, setIsLogoSettled] = useState(!hasLogo);

  const finishExport = useCallback(
    action => {
      if (!isFinishingRef.current) {
        isFinishingRef.current = true;
        runAction(action).then(onDone);
      }
    },
    [runAction, onDone],
  );
  const failExport = useCallback(
    code => finishExport(toastShown({messageKey: `errors.${code}`})),
    [finishExport],
  );

  useEffect(() => {
    const timer = setTimeout(
      () => failExport('stampFailed'),
      DISPLAY_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [failExport]);

  useEffect(() => {
    if (isPhotoShown && isLogoSettled) {
      finishExport(shareStampedView(photo, viewRef));
    }
  }, [finishExport, photo, isPhotoShown, isLogoSettled]);

  const size = getViewSize(photo);
  return (
    <View
      ref={viewRef}
      aria-hidden
      collapsable={false}
      style={[styles.offscreen, size, {left: -Math.ceil(size.width)}]}>
      <StampedPhoto
        photo={photo}
        size={size}
        // iOS sizes its decode before the EXIF rotation, which would blur a portrait photo.
        oversampling={Math.min(2, Math.max(1, size.height / size.width))}
        contentFit={photo.pixelWidth ? 'cover' : 'contain'}
        cachePolicy="none"
        onDisplay={() => setIsPhotoShown(true)}
        onFailure={failExport}
        onLogoSettled={() => setIsLogoSettled(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: {
    position: 'absolute',
    bottom: 0,
    backgroundColor: COLORS.imageBackground,
  },
});
