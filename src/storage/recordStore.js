import uuid from 'react-native-uuid';
import {createKeyLocks} from './keyLocks';
import {parseKey} from './keys';
import {isValidRecord, parseRecord} from './schema';
import {createTextStore} from './textStore';

function serializeRecord(key, value) {
  if (value !== null && !isValidRecord(key, value)) {
    throw new TypeError(`Value for key "${key}" does not match the schema`);
  }
  return value === null ? null : JSON.stringify(value);
}

/**
 * Cached JSON records over the key-value store, with access serialized per key.
 * A missing or unreadable record reads as null, and a failed write changes nothing.
 */
export function createRecordStore(keyValueStore, events) {
  const textStore = createTextStore(keyValueStore);
  const cache = new Map();
  const unreadableTexts = new Map();
  const runExclusive = createKeyLocks();

  // Frozen, because the next write would store a caller's mutation.
  const cacheValue = (key, value) => cache.set(key, Object.freeze(value));

  async function loadValues(keys) {
    const uncachedKeys = keys.filter(key => !cache.has(key));
    for (const [key, text] of await textStore.readEntries(uncachedKeys)) {
      const value = text === null ? null : parseRecord(key, text);
      if (value === undefined) {
        unreadableTexts.set(key, text);
        events.emit('recordUnreadable', parseKey(key).type);
      }
      cacheValue(key, value ?? null);
    }
    return keys.map(key => cache.get(key));
  }

  async function storeEntries(entries) {
    const textEntries = entries.map(([key, value]) => [
      key,
      serializeRecord(key, value),
    ]);
    for (const [key] of entries) {
      if (unreadableTexts.has(key)) {
        const backupKey = `unreadable:${key}:${uuid.v4()}`;
        await textStore.writeEntries([[backupKey, unreadableTexts.get(key)]]);
      }
    }
    await textStore.writeEntries(textEntries);
    entries.forEach(([key, value]) => commitValue(key, value));
  }

  function commitValue(key, value) {
    cacheValue(key, value);
    unreadableTexts.delete(key);
  }

  const readRecords = keys => runExclusive(keys, () => loadValues(keys));

  /**
   * Replaces each record with `updateValue(value, index)`. Returning null
   * removes it, and returning the same value skips the write.
   */
  function updateRecords(keys, updateValue) {
    return runExclusive(keys, async () => {
      const values = await loadValues(keys);
      const nextValues = values.map(updateValue);
      await storeEntries(
        keys
          .map((key, index) => [key, nextValues[index]])
          .filter(([, value], index) => value !== values[index]),
      );
      return nextValues;
    });
  }

  const updateRecord = async (key, updateValue) =>
    (await updateRecords([key], updateValue))[0];

  /** Replaces an unreadable record. Resolves to its value, also on a full disk. */
  const repairRecord = (key, value) =>
    updateRecord(key, stored => stored ?? value).catch(() => value);

  /** Serves the user's deletes, so it keeps no backup of an unreadable record. */
  function removeRecords(keys) {
    return runExclusive(keys, async () => {
      await loadValues(keys);
      await textStore.writeEntries(keys.map(key => [key, null]));
      keys.forEach(key => commitValue(key, null));
    });
  }

  /** Resolves to what follows `prefix:` in each key. It scans every key, so it serves repair only. */
  async function listIds(prefix) {
    return (await textStore.listKeys())
      .filter(key => key.startsWith(`${prefix}:`))
      .map(key => key.slice(prefix.length + 1));
  }

  return {
    readRecords,
    readRecord: async key => (await readRecords([key]))[0],
    updateRecords,
    updateRecord,
    repairRecord,
    removeRecords,
    isUnreadable: key => unreadableTexts.has(key),
    listIds,
  };
}
