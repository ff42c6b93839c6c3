import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {ignoreError} from '@domain/errors';

export function createKeepAwake() {
  let requestCount = 0;

  return {
    keepScreenOn() {
      // One tag per request, so that a release does not end another request.
      requestCount += 1;
      const tag = `stampline-${requestCount}`;
      // Both calls reject on Android while the app has no activity.
      activateKeepAwakeAsync(tag).catch(ignoreError);
      return () => {
        deactivateKeepAwake(tag).catch(ignoreError);
      };
    },
  };
}
