import {TimeoutError} from 'p-timeout';
import {splitIntoBatches} from '@domain/collections';
import {ignoreError} from '@domain/errors';
import {guardCall} from './guardService';
import {createKeyLocks} from './keyLocks';

const MAX_BATCH_SIZE = 500;

/**
 * The key-value store with batching and rollback. A rejected call can have
 * stored any part of its batch, and a timed-out one can still land. Both are
 * undone here, so callers can treat a failed write as one that changed nothing.
 */
export function createTextStore(keyValueStore) {
  const confirmedTexts = new Map();
  // Keys whose stored text may differ from their confirmed text.
  const dirtyKeys = new Set();
  const runExclusive = createKeyLocks();

  async function fetchEntries(keys) {
    const entries = [];
    for (const batch of splitIntoBatches(keys, MAX_BATCH_SIZE)) {
      const texts = await guardCall('getMany', keyValueStore.getMany(batch));
      entries.push(...batch.map(key => [key, texts[key] ?? null]));
    }
    return entries;
  }

  async function sendBatch(name, entries) {
    const keys = entries.map(([key]) => key);
    const request = keyValueStore[name](
      name === 'setMany' ? Object.fromEntries(entries) : keys,
    );
    try {
      await guardCall(name, request);
    } catch (error) {
      if (error.cause instanceof TimeoutError) {
        request.catch(ignoreError).then(() => scheduleRollback(keys));
      }
      throw error;
    }
  }

  async function sendEntries(entries) {
    const writes = entries.filter(([, text]) => text !== null);
    const removals = entries.filter(([, text]) => text === null);
    for (const batch of splitIntoBatches(writes, MAX_BATCH_SIZE)) {
      await sendBatch('setMany', batch);
    }
    for (const batch of splitIntoBatches(removals, MAX_BATCH_SIZE)) {
      await sendBatch('removeMany', batch);
    }
  }

  /** Compares first, so that it needs no write after a full disk refused one. */
  async function rollBackKeys(keys) {
    const getConfirmedText = key => confirmedTexts.get(key) ?? null;
    keys.forEach(key => dirtyKeys.add(key));
    await sendEntries(
      (await fetchEntries(keys))
        .filter(([key, text]) => text !== getConfirmedText(key))
        .map(([key]) => [key, getConfirmedText(key)]),
    );
    keys.forEach(key => dirtyKeys.delete(key));
  }

  function scheduleRollback(keys) {
    keys.forEach(key => dirtyKeys.add(key));
    runExclusive(keys, () => rollBackKeys(keys)).catch(ignoreError);
  }

  function completeRollbacks() {
    const keys = [...dirtyKeys];
    return runExclusive(keys, () =>
      rollBackKeys(keys.filter(key => dirtyKeys.has(key))),
    );
  }

  function confirmEntries(entries) {
    entries.forEach(([key, text]) => confirmedTexts.set(key, text));
    return entries;
  }

  /** Stores `[key, text]` entries, where a null text removes the key. */
  async function writeEntries(entries) {
    // The caller relies on every earlier failed write having changed nothing.
    await completeRollbacks();
    const keys = entries.map(([key]) => key);
    await runExclusive(keys, async () => {
      try {
        await sendEntries(entries);
      } catch (error) {
        scheduleRollback(keys);
        throw error;
      }
      confirmEntries(entries);
    });
  }

  return {
    /** Resolves to `[key, text]` entries. Read a key once, before its first write. */
    readEntries: async keys => confirmEntries(await fetchEntries(keys)),
    writeEntries,
    listKeys: () => guardCall('getAllKeys', keyValueStore.getAllKeys()),
  };
}
