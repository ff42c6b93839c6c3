import {version} from '../../package.json';

export function createFakeAppConfig(device) {
  return {
    version,
    get mapApiKey() {
      return device.getState().mapApiKey;
    },
  };
}
