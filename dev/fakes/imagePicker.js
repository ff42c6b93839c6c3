import {injectFaults} from './faults';

/** `chooseImage()` resolves to the file's bytes, or `null` when cancelled. */
export function createFakeImagePicker(device, temporaryFiles, chooseImage) {
  return injectFaults(device, 'imagePicker', {
    async pickImage() {
      const bytes = await chooseImage();
      if (bytes === null) {
        return null;
      }
      if (bytes.length === 0) {
        throw new Error('The picker delivered an empty file');
      }
      // As on iOS, the extension says nothing about the content.
      return {filePath: await temporaryFiles.writeAsSystem('jpg', bytes)};
    },
  });
}
