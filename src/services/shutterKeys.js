import {requireNativeModule} from 'expo';

export function createShutterKeys() {
  const nativeModule = requireNativeModule('StamplineShutterKeys');

  if (!nativeModule.isSupported()) {
    // iOS below 17.2. Loading react-native-volume-manager throws on Android and
    // activates the audio session on iOS, so the import cannot be static.
    return {subscribe: require('./volumeKeys').subscribeToVolumeKeys};
  }

  function subscribe(listener) {
    const subscription = nativeModule.addListener('onPress', () => listener());
    return () => subscription.remove();
  }

  return {subscribe};
}
