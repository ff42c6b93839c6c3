import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// Names the database file: another name would hide every existing record.
const DATABASE_NAME = 'stampline';

export function createKeyValueStore() {
  return createAsyncStorage(DATABASE_NAME);
}
