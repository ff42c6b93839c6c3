import {fromByteArray} from 'base64-js';
import {injectFaults} from './faults';
import {assertCachePath} from './paths';

const MIME_TYPES = {jpg: 'image/jpeg', png: 'image/png'};

/** `printHtml({html, pageWidth, pageHeight})` resolves to `{bytes, pageCount}`. */
export function createFakePdfRenderer(device, temporaryFiles, printHtml) {
  return injectFaults(device, 'pdfRenderer', {
    async getImageSource(filePath) {
      assertCachePath(filePath);
      const mimeType = MIME_TYPES[filePath.split('.').pop()];
      if (!mimeType) {
        throw new Error(`filePath must end in .jpg or .png: ${filePath}`);
      }
      const bytes = await temporaryFiles.readFile(filePath);
      return `data:${mimeType};base64,${fromByteArray(bytes)}`;
    },
    async renderPdf({html, pageWidth, pageHeight}) {
      const {bytes, pageCount} = await printHtml({html, pageWidth, pageHeight});
      return {
        filePath: await temporaryFiles.writeAsApp('pdf', bytes),
        pageCount,
      };
    },
  });
}
