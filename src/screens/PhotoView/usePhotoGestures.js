import {useRef, useState} from 'react';
import {Animated} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 50;

const clampValue = (value, min, max) => Math.max(min, Math.min(value, max));

/** Pinch, double tap and pan for an image of `size` centred in `bounds`. Unzoomed, a pan is a swipe. */
export function usePhotoGestures({size, bounds, onPrevious, onNext}) {
  const [isZoomed, setIsZoomed] = useState(false);
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());
  const viewRef = useRef({scale: 1, x: 0, y: 0});

  function applyView(view) {
    const maxX = Math.max(0, (size.width * view.scale - bounds.width) / 2);
    const maxY = Math.max(0, (size.height * view.scale - bounds.height) / 2);
    const x = clampValue(view.x, -maxX, maxX);
    const y = clampValue(view.y, -maxY, maxY);
    viewRef.current = {scale: view.scale, x, y};
    scale.setValue(view.scale);
    offset.setValue({x, y});
  }

  /** Keeps the image point under (`focalX`, `focalY`) where it is. */
  function zoomAt(requestedScale, focalX, focalY) {
    const view = viewRef.current;
    const nextScale = clampValue(requestedScale, 1, MAX_SCALE);
    const growth = nextScale / view.scale - 1;
    applyView({
      scale: nextScale,
      x: view.x - growth * (focalX - bounds.width / 2 - view.x),
      y: view.y - growth * (focalY - bounds.height / 2 - view.y),
    });
  }

  const finishZoom = () => setIsZoomed(viewRef.current.scale > 1);

  function handlePanChange({changeX, changeY, translationX}) {
    const view = viewRef.current;
    if (view.scale > 1) {
      applyView({...view, x: view.x + changeX, y: view.y + changeY});
    } else {
      offset.setValue({x: translationX, y: 0});
    }
  }

  function handlePanEnd({translationX}, isCompleted) {
    applyView(viewRef.current);
    const isSwipe = isCompleted && !isZoomed && viewRef.current.scale === 1;
    if (isSwipe && Math.abs(translationX) >= SWIPE_DISTANCE) {
      (translationX > 0 ? onPrevious : onNext)?.();
    }
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(handlePanChange)
    .onEnd(handlePanEnd);
  if (!isZoomed) {
    // Leaves vertical drags to the scroll view.
    pan
      .maxPointers(1)
      .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
      .failOffsetY([
        -2 * SWIPE_ACTIVATION_DISTANCE,
        2 * SWIPE_ACTIVATION_DISTANCE,
      ]);
  }
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({scaleChange, focalX, focalY}) =>
      zoomAt(viewRef.current.scale * scaleChange, focalX, focalY),
    )
    .onEnd(finishZoom);
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(2 * SWIPE_ACTIVATION_DISTANCE)
    .onStart(({x, y}) => {
      zoomAt(isZoomed ? 1 : DOUBLE_TAP_SCALE, x, y);
      finishZoom();
    });

  return {
    gesture: Gesture.Simultaneous(pan, pinch, doubleTap),
    transform: [...offset.getTranslateTransform(), {scale}],
    isZoomed,
  };
}
