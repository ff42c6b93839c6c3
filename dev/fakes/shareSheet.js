import {injectFaults} from './faults';
import {assertCachePath, getFileName} from './paths';

/** `deliverFile({name, mimeType, bytes})` receives each shared file. */
export function createFakeShareSheet(device, temporaryFiles, deliverFile) {
  async function readSharedFile(filePath) {
    assertCachePath(filePath);
    const bytes = await temporaryFiles.readFile(filePath);
    return {name: getFileName(filePath), bytes};
  }

  return injectFaults(device, 'shareSheet', {
    async shareFiles({filePaths, mimeType}) {
      const files = await Promise.all(filePaths.map(readSharedFile));
      device.activity.shares.push({filePaths, mimeType});
      files.forEach(file => deliverFile({...file, mimeType}));
    },
  });
}
