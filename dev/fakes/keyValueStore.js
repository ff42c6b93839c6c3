import {injectFaults} from './faults';

/** `recordStore` has the interface of an AsyncStorage 3 instance. */
export function createFakeKeyValueStore(device, recordStore) {
  function assertWritable() {
    if (device.getState().recordWriteMode === 'error') {
      throw new Error('Write failed: recordWriteMode is "error"');
    }
  }

  return injectFaults(device, 'keyValueStore', {
    getItem: key => recordStore.getItem(key),
    getMany: keys => recordStore.getMany(keys),
    getAllKeys: () => recordStore.getAllKeys(),
    removeItem: key => recordStore.removeItem(key),
    removeMany: keys => recordStore.removeMany(keys),
    async setItem(key, value) {
      assertWritable();
      await recordStore.setItem(key, value);
    },
    async setMany(entries) {
      assertWritable();
      await recordStore.setMany(entries);
    },
  });
}
