import {ignoreError} from '@domain/errors';

/** Returns runExclusive(keys, task): tasks that share a key run in call order. */
export function createKeyLocks() {
  const tailsByKey = new Map();

  return function runExclusive(keys, task) {
    const predecessors = new Set(keys.map(key => tailsByKey.get(key)));
    const result = Promise.all([...predecessors]).then(() => task());
    const tail = result.catch(ignoreError).then(() => {
      keys
        .filter(key => tailsByKey.get(key) === tail)
        .forEach(key => tailsByKey.delete(key));
    });
    keys.forEach(key => tailsByKey.set(key, tail));
    return result;
  };
}
