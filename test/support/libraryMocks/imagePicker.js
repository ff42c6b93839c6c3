import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {pathToFileURL} from 'node:url';
import {getTemporaryDirectory} from './fs';
import {isAndroid} from './platform';
import {registerNativeModule} from './registry';

export const nativeImagePicker = registerNativeModule('ImagePicker', {
  launchImageLibrary: (options, callback) => callback({didCancel: true}),
});

/** Answers the next launch with the result of `createResponse()`. */
export function queuePickerResponse(createResponse) {
  nativeImagePicker.launchImageLibrary.mockImplementationOnce(
    (options, callback) => callback(createResponse()),
  );
}

function writeCopy(content) {
  const prefix = isAndroid() ? 'rn_image_picker_lib_temp_' : '';
  const path = `${getTemporaryDirectory()}/${prefix}${randomUUID()}.jpg`;
  fs.writeFileSync(path, content);
  return path;
}

/** Mirrors Utils.getResponseMap, which copies twice, and mapImageToAsset. */
export function createAssetResponse({content, width = 40, height = 30}) {
  const uri = pathToFileURL(writeCopy(content)).href;
  if (isAndroid()) {
    writeCopy(content);
  }
  return {assets: [{uri, width, height, fileSize: content.length}]};
}
