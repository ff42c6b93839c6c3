import {useEffect, useSyncExternalStore} from 'react';
import {createImageUrlSource} from './imageUrlSource';
import {createSceneSource} from './sceneSource';
import {createWebcamSource} from './webcamSource';
import './viewfinder.css';

/**
 * The camera fake's sensor. Each source has a `LiveImage` component,
 * `readFrame(optics)`, and optionally `prepareFrame(optics)`, which does the
 * slow work before the shutter is pressed.
 */
export function createSensor(device) {
  const imageUrlSource = createImageUrlSource(device);
  const sceneSource = createSceneSource(device);
  const webcamSource = createWebcamSource();
  let optics = {zoom: 1, isTorchOn: false};

  const subscribeToSource = listener =>
    device.subscribeToKeys(['cameraSource', 'cameraImageUrl'], listener);

  function getSource() {
    const {cameraImageUrl, cameraSource} = device.getState();
    if (cameraImageUrl) {
      return imageUrlSource;
    }
    return cameraSource === 'webcam' ? webcamSource : sceneSource;
  }

  function Viewfinder({zoom, isTorchOn}) {
    const {LiveImage} = useSyncExternalStore(subscribeToSource, getSource);
    useEffect(() => {
      optics = {zoom, isTorchOn};
    }, [zoom, isTorchOn]);

    return (
      <div
        className="viewfinder"
        data-torch={isTorchOn}
        style={{'--zoom': zoom}}>
        <LiveImage zoom={zoom} isTorchOn={isTorchOn} />
      </div>
    );
  }

  // A source that fails to load reports it when a capture reads the frame.
  async function waitUntilLoaded() {
    await Promise.allSettled([getSource().prepareFrame?.(optics)]);
  }

  waitUntilLoaded();
  return {
    Viewfinder,
    waitUntilLoaded,
    readFrame: () => getSource().readFrame(optics),
  };
}
