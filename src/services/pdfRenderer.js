import {readFile} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import {toFileUrl} from './fileUrl';

// iOS defaults to a 10 pt margin and beige paper. `shouldPrintBackgrounds` would
// call WKWebView off the main thread, so the HTML sets `print-color-adjust`.
const IOS_PAGE_OPTIONS = {padding: 0, bgColor: '#FFFFFF'};

/**
 * Android's web view takes at most 15 MB of HTML, so it gets file URLs. The iOS
 * one has the app bundle as its fixed base URL, so it gets data URIs.
 */
async function getImageSource(filePath) {
  if (Platform.OS === 'android') {
    return toFileUrl(filePath);
  }
  const mimeType = filePath.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return `data:${mimeType};base64,${await readFile(filePath, 'base64')}`;
}

export function createPdfRenderer({fileSystem}) {
  async function renderPdf({html, pageWidth, pageHeight}) {
    const {filePath, numberOfPages} = await generatePDF({
      ...IOS_PAGE_OPTIONS,
      html,
      width: pageWidth,
      height: pageHeight,
      // Android loads file URLs only into a page that has one as its base.
      baseURL: toFileUrl(`${fileSystem.cacheDirectory}/`),
    });
    // iOS resolves even when it could not write the file.
    const fileInfo = await fileSystem.getFileInfo(filePath);
    if (!fileInfo?.sizeBytes) {
      throw new Error(`PDF at filePath "${filePath}" is missing or empty.`);
    }
    return {filePath, pageCount: Number(numberOfPages)};
  }

  return {getImageSource, renderPdf};
}
