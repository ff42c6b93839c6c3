import {
  getDatabase,
  nativeAsyncStorage,
} from '../support/libraryMocks/asyncStorage';
import {createKeyValueStore} from '@services/keyValueStore';

const {getAllKeys, getItem, getMany, removeItem, removeMany, setItem, setMany} =
  createKeyValueStore();

test('stores single values in the "stampline" database', async () => {
  await setItem('settings', '{}');
  expect(getDatabase('stampline').get('settings')).toBe('{}');
  expect(await getItem('settings')).toBe('{}');

  await removeItem('settings');
  expect(await getItem('settings')).toBeNull();
});

test('writes, reads and removes batches', async () => {
  await setMany({a: '1', b: '2', c: '3'});
  await removeMany(['b']);

  expect(await getMany(['a', 'b'])).toEqual({a: '1', b: null});
  expect(await getAllKeys()).toEqual(['a', 'c']);
});

test('rejects when a write fails', async () => {
  nativeAsyncStorage.setValues.mockRejectedValue(new Error('disk is full'));
  await expect(setItem('a', '1')).rejects.toThrow('disk is full');
});
