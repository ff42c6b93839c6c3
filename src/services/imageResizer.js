import {Image} from 'expo-image';
import {ImageManipulator} from 'expo-image-manipulator';
import {Platform} from 'react-native';
import {ignoreError} from '@domain/errors';
import {toFilePath, toFileUrl} from './fileUrl';

/** `trackObject` receives each native object that the caller must release. */
async function renderWithinLimit(sourceUrl, maxLongEdge, trackObject) {
  // expo-image downsamples while it decodes. The manipulator would decode at
  // full size, which takes 200 MB for a 50 MP image.
  const decodedImage = trackObject(
    await Image.loadAsync(sourceUrl, {
      maxWidth: maxLongEdge,
      maxHeight: maxLongEdge,
    }),
  );
  // Android cannot manipulate an animated drawable, but can load its first frame.
  const isAnimatedDrawable =
    Platform.OS === 'android' && decodedImage.isAnimated;
  const source = isAnimatedDrawable ? sourceUrl : decodedImage;
  const context = trackObject(ImageManipulator.manipulate(source));
  const image = trackObject(await context.renderAsync());
  if (Math.max(image.width, image.height) <= maxLongEdge) {
    return image;
  }
  context.resize(
    image.width >= image.height ? {width: maxLongEdge} : {height: maxLongEdge},
  );
  return trackObject(await context.renderAsync());
}

async function resizeImage({sourcePath, maxLongEdge, format, quality}) {
  const nativeObjects = [];
  function trackObject(nativeObject) {
    nativeObjects.push(nativeObject);
    return nativeObject;
  }

  try {
    const sourceUrl = toFileUrl(sourcePath);
    const image = await renderWithinLimit(sourceUrl, maxLongEdge, trackObject);
    const {uri, width, height} = await image.saveAsync({
      format,
      compress: quality,
    });
    return {filePath: toFilePath(uri), width, height};
  } finally {
    nativeObjects.forEach(nativeObject => nativeObject.release());
    // loadAsync always uses the disk cache, where a copy would outlive its photo.
    await Image.clearDiskCache().catch(ignoreError);
  }
}

export function createImageResizer() {
  return {resizeImage};
}
