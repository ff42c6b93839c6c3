import uuid from 'react-native-uuid';
import {assertDiskWritable} from './fileSystem';
import {CACHE_DIRECTORY} from './paths';

/**
 * File access for the other fakes. It bypasses the `fileSystem` service, as
 * native modules do, so a fault or a spy there affects only the app's calls.
 */
export function createTemporaryFiles(device, fileStore) {
  async function writeAsSystem(extension, bytes) {
    const filePath = `${CACHE_DIRECTORY}/${uuid.v4()}.${extension}`;
    await fileStore.writeFile(filePath, bytes, device.getEpochMs());
    return filePath;
  }

  return {
    /** Resolves to the new file's path, in any `fileWriteMode`. */
    writeAsSystem,
    /** The same, but rejects when `fileWriteMode` is `error`. */
    async writeAsApp(extension, bytes) {
      assertDiskWritable(device);
      return writeAsSystem(extension, bytes);
    },
    readFile: path => fileStore.readFile(path),
  };
}
