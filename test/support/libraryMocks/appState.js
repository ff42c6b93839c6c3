import {DeviceEventEmitter} from 'react-native';
import {registerNativeModule} from './registry';

// React Native's preset replaces AppState with a stub that emits nothing.
jest.unmock('react-native/Libraries/AppState/AppState');

registerNativeModule('AppState', {
  getConstants: () => ({initialAppState: 'active'}),
  getCurrentAppState() {},
  addListener() {},
  removeListeners() {},
});

export function emitAppState(state) {
  DeviceEventEmitter.emit('appStateDidChange', {app_state: state});
}

beforeEach(() => emitAppState('active'));
