import EventEmitter from 'eventemitter3';
import {useEffect, useSyncExternalStore} from 'react';
import {renderScene} from '../browser/imageOperations';
import {addJpegComment} from '../fakes/jpegComment';
import {SCENES} from '../scenes/scenes';
import {FrameImage} from './FrameImage';

const SCENE_IDS = Object.keys(SCENES);
const ADVANCE_DELAY_MS = 700;
const OPTICS_DEBOUNCE_MS = 100;

const frames = new Map();

function getFrame(sceneId, {zoom = 1, isTorchOn = false} = {}) {
  const key = [sceneId, zoom, isTorchOn].join();
  if (!frames.has(key)) {
    frames.set(
      key,
      renderScene({sceneId, zoom, isTorchOn}).then(image => image.bytes),
    );
  }
  return frames.get(key);
}

/**
 * The scene that `cameraSource` names. With `scenes`, the next one follows
 * each capture or burst.
 */
export function createSceneSource(device) {
  const emitter = new EventEmitter();
  let sceneIndex = 0;
  let advanceTimeoutId;

  device.subscribeToKeys(['cameraSource'], () => emitter.emit('change'));

  function subscribeToScene(listener) {
    emitter.on('change', listener);
    return () => emitter.off('change', listener);
  }

  function getSceneId() {
    const {cameraSource} = device.getState();
    return cameraSource in SCENES ? cameraSource : SCENE_IDS[sceneIndex];
  }

  async function advanceScene(optics) {
    const nextIndex = (sceneIndex + 1) % SCENE_IDS.length;
    // Encoded before it is shown, so that no capture waits for it.
    await Promise.all([
      getFrame(SCENE_IDS[nextIndex]),
      getFrame(SCENE_IDS[nextIndex], optics),
    ]);
    sceneIndex = nextIndex;
    emitter.emit('change');
  }

  function LiveImage({zoom, isTorchOn}) {
    const sceneId = useSyncExternalStore(subscribeToScene, getSceneId);
    useEffect(() => {
      const timeoutId = setTimeout(
        () => getFrame(sceneId, {zoom, isTorchOn}),
        OPTICS_DEBOUNCE_MS,
      );
      return () => clearTimeout(timeoutId);
    }, [sceneId, zoom, isTorchOn]);
    return <FrameImage frame={getFrame(sceneId)} />;
  }

  const prepareFrame = optics => getFrame(getSceneId(), optics);

  async function readFrame(optics) {
    const bytes = await prepareFrame(optics);
    clearTimeout(advanceTimeoutId);
    if (device.getState().cameraSource === 'scenes') {
      advanceTimeoutId = setTimeout(advanceScene, ADVANCE_DELAY_MS, optics);
    }
    // A real sensor never returns the same bytes twice.
    return addJpegComment(bytes, crypto.randomUUID());
  }

  return {LiveImage, prepareFrame, readFrame};
}
