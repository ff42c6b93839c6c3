import {createShutterKeys} from '@services/shutterKeys';
import {installNativeModuleMocks} from '../support/nativeModuleMocks';

jest.mock('react-native-volume-manager', () => {
  throw new Error('react-native-volume-manager is not linked on Android.');
});

test('calls the listener once per press, without loading the volume library', () => {
  const {StamplineShutterKeys} = installNativeModuleMocks();
  const listener = jest.fn();
  createShutterKeys().subscribe(listener);

  StamplineShutterKeys.emitEvent('onPress');
  StamplineShutterKeys.emitEvent('onPress');

  expect(listener.mock.calls).toEqual([[], []]);
});

test('observes the keys only while subscribed', () => {
  const {getListenerCount} = installNativeModuleMocks().StamplineShutterKeys;
  const {subscribe} = createShutterKeys();
  expect(getListenerCount('onPress')).toBe(0);

  const unsubscribe = subscribe(jest.fn());
  expect(getListenerCount('onPress')).toBe(1);

  unsubscribe();
  expect(getListenerCount('onPress')).toBe(0);
});
