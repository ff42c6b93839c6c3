import {NativeModules} from 'react-native';

/*
 * Each mock in this directory replaces a library's native half, so that the
 * library's own JavaScript runs in the tests. Libraries look their native half
 * up when they load: import a mock before the adapter that uses it.
 */

/** Wraps each function in a `jest.fn` that is restored before every test. */
export function createMockObject(members) {
  const entries = Object.entries(members).map(([name, member]) => {
    if (typeof member !== 'function') {
      return [name, member];
    }
    const mockFunction = jest.fn(member);
    beforeEach(() => {
      mockFunction.mockReset().mockImplementation(member);
    });
    return [name, mockFunction];
  });
  return Object.fromEntries(entries);
}

/** Returns a mutable object that is reset before every test. */
export function createMockState(createDefaults) {
  const state = createDefaults();
  beforeEach(() => {
    Object.assign(state, createDefaults());
  });
  return state;
}

export function registerNativeModule(name, members) {
  const value = createMockObject(members);
  // jest-expo defines some of these names as getters.
  Object.defineProperty(NativeModules, name, {value, configurable: true});
  return value;
}

export function registerExpoModule(name, members) {
  globalThis.expo.modules[name] = createMockObject(members);
  return globalThis.expo.modules[name];
}
