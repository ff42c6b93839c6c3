import {useEffectEvent, useLayoutEffect} from 'react';
import {useDispatch} from 'react-redux';
import {useServices} from '@providers/ServicesProvider';
import {capturePhoto, startSampling} from '@redux/thunks/captureThunks';

/** Runs the compass, the wake lock and the shutter keys, and returns pressShutter(). */
export function useCameraSession({isVisible, areKeysEnabled, flashMode}) {
  const {keepAwake, shutterKeys} = useServices();
  const dispatch = useDispatch();
  const pressShutter = () => dispatch(capturePhoto(flashMode));
  const handleKeyPress = useEffectEvent(pressShutter);

  // Layout effects, so that the keys work from the first frame that shows the shutter.
  useLayoutEffect(
    () => (isVisible ? dispatch(startSampling()) : undefined),
    [dispatch, isVisible],
  );
  useLayoutEffect(
    () => (isVisible ? keepAwake.keepScreenOn() : undefined),
    [keepAwake, isVisible],
  );
  useLayoutEffect(
    () =>
      areKeysEnabled
        ? shutterKeys.subscribe(() => handleKeyPress())
        : undefined,
    [shutterKeys, areKeysEnabled],
  );

  return pressShutter;
}
