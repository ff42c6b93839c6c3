import {injectFault} from './faults';

/**
 * `fetchMap({queryString, mode, signal})` answers as `staticMapMode` says, and
 * resolves to `{status, headers, bytes}`.
 */
export function createFakeStaticMap(device, fetchMap) {
  const sendRequest = injectFault(
    device,
    'staticMap.requestImage',
    async (queryString, signal) => {
      const {isOnline, staticMapMode} = device.getState();
      if (!isOnline) {
        throw new Error('Map request failed: isOnline is false');
      }
      return fetchMap({queryString, mode: staticMapMode, signal});
    },
  );

  return {
    requestImage(queryString) {
      device.activity.mapRequests.push(queryString);
      const controller = new AbortController();
      const response = new Promise((resolve, reject) => {
        controller.signal.addEventListener('abort', () =>
          reject(new Error('Map request was cancelled')),
        );
        sendRequest(queryString, controller.signal).then(resolve, reject);
      });
      return {response, cancel: () => controller.abort()};
    },
  };
}
