import {readFile} from 'node:fs/promises';
import {getDocumentProxy} from 'unpdf';

/** `text` has single spaces for all white space. An item's `x` and `y` are points from the bottom left. */
async function readPage(pdf, pageNumber) {
  const page = await pdf.getPage(pageNumber);
  const {items} = await page.getTextContent();
  const [, , width, height] = page.view;
  return {
    width,
    height,
    text: items
      .map(item => item.str + (item.hasEOL ? ' ' : ''))
      .join('')
      .replace(/\s+/g, ' '),
    textItems: items
      .filter(item => item.str.trim() !== '')
      .map(item => ({
        text: item.str,
        x: item.transform[4],
        y: item.transform[5],
        width: item.width,
      })),
  };
}

/** Parses the PDF of a Playwright download. */
export async function readPdf(download) {
  const bytes = await readFile(await download.path());
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = await Promise.all(
    Array.from({length: pdf.numPages}, (_, index) => readPage(pdf, index + 1)),
  );
  const {info} = await pdf.getMetadata();
  await pdf.destroy();
  return {
    fileName: download.suggestedFilename(),
    bytes,
    info,
    pages,
    text: pages.map(page => page.text).join('\n'),
  };
}
