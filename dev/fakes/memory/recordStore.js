/** The AsyncStorage 3 interface over `records`, a Map of strings. */
export function createMemoryRecordStore(records) {
  const getValue = key => records.get(key) ?? null;

  function setValue(key, value) {
    if (typeof value !== 'string') {
      throw new TypeError(`Value of key "${key}" must be a string`);
    }
    records.set(key, value);
  }

  return {
    getItem: async key => getValue(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, getValue(key)])),
    getAllKeys: async () => [...records.keys()],
    setItem: async (key, value) => setValue(key, value),
    async setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => setValue(key, value));
    },
    async removeItem(key) {
      records.delete(key);
    },
    async removeMany(keys) {
      keys.forEach(key => records.delete(key));
    },
  };
}
