import uuid from 'react-native-uuid';
import {splitIntoBatches} from '@domain/collections';
import {ignoreError} from '@domain/errors';
import {guardCall} from './guardService';
import {createKeyLocks} from './keyLocks';
import {parseKey} from './keys';
import {isValidRecord, parseRecord} from './schema';

const MAX_BATCH_SIZE = 500;

/**
 * Cached JSON records over the key-value store, with access serialized per key.
 * A missing or unreadable record reads as null.
 */
export function createRecordStore(keyValueStore, events) {
  const cache = new Map();
  const unreadableTexts = new Map();
  const runExclusive = createKeyLocks();

  function cacheText(key, text) {
    const value = text === null ? null : parseRecord(key, text);
    if (value === undefined && !unreadableTexts.has(key)) {
      unreadableTexts.set(key, text);
      events.emit('recordUnreadable', parseKey(key).type);
    }
    cache.set(key, value ?? null);
  }

  async function loadValues(keys) {
    const uncachedKeys = keys.filter(key => !cache.has(key));
    for (const batch of splitIntoBatches(uncachedKeys, MAX_BATCH_SIZE)) {
      const texts = await guardCall('getMany', keyValueStore.getMany(batch));
      batch.forEach(key => cacheText(key, texts[key] ?? null));
    }
    return keys.map(key => cache.get(key));
  }

  /** A write that lands after its timeout may have replaced a newer value. */
  function restoreCachedValues(keys) {
    return runExclusive(keys, () =>
      storeEntries(
        keys.filter(key => cache.has(key)).map(key => [key, cache.get(key)]),
      ),
    );
  }

  async function commitBatch(name, entries, request) {
    try {
      await guardCall(name, request);
    } catch (error) {
      // Any part of the batch may be stored, so the next access reads it again.
      const keys = entries.map(([key]) => key);
      keys.forEach(key => cache.delete(key));
      request.then(() => restoreCachedValues(keys)).catch(ignoreError);
      throw error;
    }
    for (const [key, value] of entries) {
      cache.set(key, value);
      unreadableTexts.delete(key);
    }
  }

  async function writeBatch(entries) {
    const texts = {};
    for (const [key, value] of entries) {
      if (!isValidRecord(key, value)) {
        throw new TypeError(`Value for key "${key}" does not match the schema`);
      }
      if (unreadableTexts.has(key)) {
        const backupKey = `unreadable:${key}:${uuid.v4()}`;
        const text = unreadableTexts.get(key);
        await guardCall('setItem', keyValueStore.setItem(backupKey, text));
      }
      texts[key] = JSON.stringify(value);
    }
    await commitBatch('setMany', entries, keyValueStore.setMany(texts));
  }

  async function storeEntries(entries) {
    const writes = entries.filter(([, value]) => value !== null);
    const removals = entries.filter(([, value]) => value === null);
    for (const batch of splitIntoBatches(writes, MAX_BATCH_SIZE)) {
      await writeBatch(batch);
    }
    for (const batch of splitIntoBatches(removals, MAX_BATCH_SIZE)) {
      const keys = batch.map(([key]) => key);
      await commitBatch('removeMany', batch, keyValueStore.removeMany(keys));
    }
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

  /** Scans every key, so it serves repair only. */
  async function listIds(type) {
    const keys = await guardCall('getAllKeys', keyValueStore.getAllKeys());
    return keys
      .map(parseKey)
      .filter(key => key.type === type)
      .map(key => key.id);
  }

  return {
    readRecords,
    readRecord: async key => (await readRecords([key]))[0],
    updateRecords,
    updateRecord: async (key, updateValue) =>
      (await updateRecords([key], updateValue))[0],
    removeRecords: keys =>
      runExclusive(keys, () => storeEntries(keys.map(key => [key, null]))),
    isUnreadable: key => unreadableTexts.has(key),
    listIds,
  };
}
