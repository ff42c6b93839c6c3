import {Platform} from 'react-native';

export const PLATFORMS = ['android', 'ios'];

export const isAndroid = () => Platform.OS === 'android';

/** Sets `Platform.OS` for each test of the enclosing `describe` block. */
export function setSuitePlatform(platform) {
  let replacedProperty;
  beforeEach(() => {
    replacedProperty = jest.replaceProperty(Platform, 'OS', platform);
  });
  afterEach(() => replacedProperty.restore());
}
