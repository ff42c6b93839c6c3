import {isUtf8} from 'node:buffer';
import {registerNativeModule} from './registry';

/** A request stays pending until the test completes or fails it. */
export const nativeBlobUtil = registerNativeModule('ReactNativeBlobUtil', {
  getConstants: () => ({}),
  fetchBlob() {},
  fetchBlobForm() {},
  cancelRequest() {},
  addListener() {},
  removeListeners() {},
});

export function getLastRequest() {
  const [, taskId, method, url, headers, , callback] =
    nativeBlobUtil.fetchBlob.mock.lastCall;
  return {taskId, method, url, headers, callback};
}

/** Mirrors ReactNativeBlobUtilReq.java: valid UTF-8 is text unless told otherwise. */
export function completeLastRequest({status, headers, body}) {
  const request = getLastRequest();
  const isBase64Forced = request.headers['RNFB-Response'] === 'base64';
  const encoding = isUtf8(body) && !isBase64Forced ? 'utf8' : 'base64';
  request.callback(null, encoding, body.toString(encoding), {status, headers});
}
