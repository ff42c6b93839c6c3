import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {CACHE_DIRECTORY} from './fs';
import {isAndroid} from './platform';
import {createMockState, registerExpoModule} from './registry';

export const imageState = createMockState(() => ({
  unreleasedObjects: new Set(),
  diskCacheUris: [],
  fullSizeDecodeCount: 0,
}));

/** Writes a file that this mock decodes: its upright size, as JSON. */
export function writeMockImage(path, {width, height, isAnimated = false}) {
  fs.writeFileSync(path, JSON.stringify({width, height, isAnimated}));
}

const decodeImage = uri =>
  JSON.parse(fs.readFileSync(fileURLToPath(uri), 'utf8'));

const scaleSize = ({width, height}, factor) => ({
  width: Math.round(width * factor),
  height: Math.round(height * factor),
});

function createSharedObject(members) {
  const sharedObject = {
    ...members,
    release: () => imageState.unreleasedObjects.delete(sharedObject),
  };
  imageState.unreleasedObjects.add(sharedObject);
  return sharedObject;
}

/** Mirrors ImageLoadTask.kt and ImageLoader.swift. */
registerExpoModule('ExpoImage', {
  async loadAsync({uri}, {maxWidth, maxHeight}) {
    const image = decodeImage(uri);
    const factor = Math.min(
      1,
      maxWidth / image.width,
      maxHeight / image.height,
    );
    imageState.diskCacheUris.push(uri);
    return createSharedObject({...image, ...scaleSize(image, factor)});
  },
  async clearDiskCache() {
    imageState.diskCacheUris = [];
    return true;
  },
});

function loadSource(source) {
  if (typeof source === 'string') {
    imageState.fullSizeDecodeCount += 1;
    return decodeImage(source);
  }
  if (isAndroid() && source.isAnimated) {
    throw new Error('The drawable cannot be converted to a bitmap');
  }
  return source;
}

/** The saved file holds the image's size and the save options, as JSON. */
function createImageRef({width, height}) {
  return createSharedObject({
    width,
    height,
    async saveAsync(options) {
      const path = `${CACHE_DIRECTORY}/${randomUUID()}.${options.format}`;
      fs.writeFileSync(path, JSON.stringify({width, height, ...options}));
      return {uri: pathToFileURL(path).href, width, height, base64: null};
    },
  });
}

/** Mirrors ImageManipulatorModule. */
registerExpoModule('ExpoImageManipulator', {
  manipulate(source) {
    let size = loadSource(source);
    return createSharedObject({
      resize({width, height}) {
        size = scaleSize(
          size,
          width ? width / size.width : height / size.height,
        );
      },
      renderAsync: async () => createImageRef(size),
    });
  },
});
