import {registerExpoModule} from './registry';

export const nativeHaptics = registerExpoModule('ExpoHaptics', {
  async impactAsync() {},
});
