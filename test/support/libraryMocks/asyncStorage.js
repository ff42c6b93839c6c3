import {createMockState, registerNativeModule} from './registry';

const storageState = createMockState(() => ({databases: {}}));

/** Returns the Map of keys to strings behind `createAsyncStorage(name)`. */
export function getDatabase(name) {
  storageState.databases[name] ??= new Map();
  return storageState.databases[name];
}

/** Mirrors the NativeAsyncStorage specification. */
export const nativeAsyncStorage = registerNativeModule('RNAsyncStorage', {
  getKeys: async name => [...getDatabase(name).keys()],
  getValues: async (name, keys) =>
    keys.map(key => ({key, value: getDatabase(name).get(key) ?? null})),
  async setValues(name, entries) {
    entries.forEach(({key, value}) => getDatabase(name).set(key, value));
    return entries;
  },
  async removeValues(name, keys) {
    keys.forEach(key => getDatabase(name).delete(key));
  },
});
