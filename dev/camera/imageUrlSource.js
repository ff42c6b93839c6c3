import {getMany, setMany} from 'idb-keyval';
import {useSyncExternalStore} from 'react';
import {cameraImageDatabase} from '../browser/stores';
import {FrameImage} from './FrameImage';

/** Stores the bytes too, because a blob URL does not survive a reload. */
async function fetchImage(url) {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`cameraImageUrl returned status ${response.status}`);
  }
  const bytes = new Uint8Array(await response.arrayBuffer());
  await setMany(Object.entries({url, bytes}), cameraImageDatabase);
  return bytes;
}

async function restoreImage(url) {
  const [storedUrl, bytes] = await getMany(
    ['url', 'bytes'],
    cameraImageDatabase,
  );
  return storedUrl === url ? bytes : fetchImage(url);
}

/** Returns the exact bytes at `cameraImageUrl`, fetched when that key is set. */
export function createImageUrlSource(device) {
  let frame;
  const getFrame = () =>
    (frame ??= restoreImage(device.getState().cameraImageUrl));
  const subscribeToPatches = listener => device.addListener('patch', listener);

  subscribeToPatches(({cameraImageUrl}) => {
    if (cameraImageUrl) {
      frame = fetchImage(cameraImageUrl);
    }
  });

  function LiveImage() {
    return (
      <FrameImage frame={useSyncExternalStore(subscribeToPatches, getFrame)} />
    );
  }

  return {LiveImage, prepareFrame: getFrame, readFrame: getFrame};
}
