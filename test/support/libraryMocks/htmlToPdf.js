import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {getTemporaryDirectory} from './fs';
import {registerNativeModule} from './registry';

/** Both platforms report `numberOfPages` as a string. */
export const nativeHtmlToPdf = registerNativeModule('HtmlToPdf', {
  async convert() {
    const filePath = `${getTemporaryDirectory()}/PDF_${randomUUID()}.pdf`;
    fs.writeFileSync(filePath, '%PDF-1.4');
    return {filePath, numberOfPages: '3', base64: ''};
  },
});
