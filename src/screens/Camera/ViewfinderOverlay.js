import {useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {View as AnimatedView} from 'react-native-animatable';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useSelector} from 'react-redux';
import Stamp from '@components/stamp/Stamp';
import {COLORS, RADII} from '@constants/theme';
import {useLayoutSize} from '@hooks/useLayoutSize';
import {useServices} from '@providers/ServicesProvider';
import {selectCurrentJobId} from '@redux/selectors';

const FOCUS_RING_SIZE = 72;

function LiveStamp({width, height}) {
  const capture = useSelector(state => state.camera.liveCapture);
  const label = useSelector(state => state.camera.label);
  const jobId = useSelector(selectCurrentJobId);
  const photo = useMemo(
    () => ({...capture, label, jobId}),
    [capture, label, jobId],
  );
  return (
    capture && (
      <Stamp
        testID="live-stamp"
        photo={photo}
        width={width}
        height={height}
        imageShortEdge={width}
      />
    )
  );
}

function ExposureFlash() {
  const exposureCount = useSelector(state => state.camera.exposureCount);
  const [shownCount, setShownCount] = useState(exposureCount);
  return (
    exposureCount > shownCount && (
      <AnimatedView
        key={exposureCount}
        testID="exposure-flash"
        animation="fadeOut"
        duration={250}
        style={[StyleSheet.absoluteFill, styles.flash]}
        onAnimationEnd={() => setShownCount(exposureCount)}
      />
    )
  );
}

/** The visible part of the preview: live stamp, tap to focus and pinch to zoom. */
export default function ViewfinderOverlay({zoom, onZoom}) {
  const {camera} = useServices();
  const [size, handleLayout] = useLayoutSize();
  const [focusRing, setFocusRing] = useState(null);
  const startZoomRef = useRef(zoom);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({x, y, absoluteX, absoluteY}) => {
      // The preview fills the window, so window coordinates are its own.
      camera.focusAt({x: absoluteX, y: absoluteY});
      setFocusRing({
        left: x - FOCUS_RING_SIZE / 2,
        top: y - FOCUS_RING_SIZE / 2,
      });
    });
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => {
      startZoomRef.current = zoom;
    })
    .onUpdate(({scale}) => onZoom(startZoomRef.current * scale));

  return (
    <GestureDetector gesture={Gesture.Race(pinch, tap)}>
      <View
        testID="viewfinder"
        collapsable={false}
        style={styles.overlay}
        onLayout={handleLayout}>
        {size && <LiveStamp {...size} />}
        {focusRing && (
          <AnimatedView
            key={`${focusRing.left},${focusRing.top}`}
            testID="focus-ring"
            animation="fadeOut"
            delay={600}
            duration={400}
            style={[styles.focusRing, focusRing]}
            onAnimationEnd={({finished}) => finished && setFocusRing(null)}
          />
        )}
        <ExposureFlash />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  overlay: {flex: 1, overflow: 'hidden'},
  // A dark fill inside a white frame shows on both white and black scenes.
  flash: {
    borderWidth: 6,
    borderColor: COLORS.shutter,
    backgroundColor: COLORS.backdrop,
  },
  focusRing: {
    position: 'absolute',
    width: FOCUS_RING_SIZE,
    height: FOCUS_RING_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: COLORS.amber,
  },
});
