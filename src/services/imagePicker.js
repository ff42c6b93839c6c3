import {launchImageLibrary} from 'react-native-image-picker';
import {ignoreError} from '@domain/errors';
import {toFilePath} from './fileUrl';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  selectionLimit: 1,
  // A lower quality or another mode re-encodes the image and drops its EXIF.
  quality: 1,
  assetRepresentationMode: 'current',
  // `true` asks for photo library permission on iOS.
  includeExtra: false,
};

// Android writes each pick to the cache twice, under this prefix.
const COPY_NAME_PREFIX = 'rn_image_picker_lib_temp_';

async function listCopyPaths({cacheDirectory, listDirectory}) {
  const names = await listDirectory(cacheDirectory);
  return names
    .filter(name => name.startsWith(COPY_NAME_PREFIX))
    .map(name => `${cacheDirectory}/${name}`);
}

async function deleteOtherCopies(fileSystem, keptPaths) {
  for (const path of await listCopyPaths(fileSystem)) {
    if (!keptPaths.includes(path)) {
      await fileSystem.deletePath(path);
    }
  }
}

async function launchPicker(fileSystem) {
  const {didCancel, errorCode, errorMessage, assets} =
    await launchImageLibrary(PICKER_OPTIONS);
  if (didCancel) {
    return null;
  }
  if (!assets?.length) {
    throw new Error(`Image picker failed: ${errorMessage ?? errorCode}`);
  }
  const [{uri, width, fileSize}] = assets;
  const filePath = toFilePath(uri);
  // Both platforms report a failed load or copy as an asset without content.
  if (!(width > 0 && fileSize > 0)) {
    await fileSystem.deletePath(filePath).catch(ignoreError);
    throw new Error(
      `Image picker delivered no image: width ${width}, fileSize ${fileSize}.`,
    );
  }
  return {filePath};
}

async function pickSingleCopy(fileSystem) {
  // The result of an earlier pick has the same prefix and belongs to its caller.
  const keptPaths = await listCopyPaths(fileSystem);
  try {
    const image = await launchPicker(fileSystem);
    keptPaths.push(image?.filePath);
    return image;
  } finally {
    await deleteOtherCopies(fileSystem, keptPaths).catch(ignoreError);
  }
}

export function createImagePicker({fileSystem}) {
  let isOpen = false;

  return {
    async pickImage() {
      // A second launch, as from a double tap, would leave the first unsettled.
      if (isOpen) {
        return null;
      }
      isOpen = true;
      try {
        return await pickSingleCopy(fileSystem);
      } finally {
        isOpen = false;
      }
    },
  };
}
