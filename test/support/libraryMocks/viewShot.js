import {pathToFileURL} from 'node:url';
import {getTemporaryDirectory} from './fs';
import {isAndroid} from './platform';
import {registerNativeModule} from './registry';

/** Android resolves to a file URL, and iOS to a path. */
export const nativeViewShot = registerNativeModule('RNViewShot', {
  async captureRef(viewTag, {format}) {
    const path = `${getTemporaryDirectory()}/snapshot ${viewTag}.${format}`;
    return isAndroid() ? pathToFileURL(path).href : path;
  },
});
