import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createStore} from 'idb-keyval';

const createLocalValue = key => ({
  readValue: () => JSON.parse(localStorage.getItem(key)),
  writeValue: value => localStorage.setItem(key, JSON.stringify(value)),
  removeValue: () => localStorage.removeItem(key),
});

// Everything that the preview keeps over a reload.
export const recordStore = createAsyncStorage('stampline');
export const fileDatabase = createStore('stampline-files', 'entries');
export const cameraImageDatabase = createStore('stampline-camera', 'image');
export const savedDevice = createLocalValue('stampline.device');
export const savedCrashEvents = createLocalValue('stampline.crashEvents');
