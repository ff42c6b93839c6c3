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

// Larger views can come out blank on iOS. Smaller originals are enlarged to the
// minimum, which keeps their stamp legible.
const MAX_LONG_EDGE = 2048;
const MIN_LONG_EDGE = 1024;
const DISPLAY_TIMEOUT_MS = 15 * SECOND_MS;

function getViewSize(photo) {
  const originalEdge =
    Math.max(photo.pixelWidth, photo.pixelHeight) || Infinity;
  const edge = Math.max(MIN_LONG_EDGE, Math.min(originalEdge, MAX_LONG_EDGE));
  const pixels = fitSize(getAspectRatio(photo), {width: edge, height: edge});
  const toDp = length => Math.max(1, Math.round(length)) / PixelRatio.get();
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
