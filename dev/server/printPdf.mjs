import {getLaunchOptions} from './chromium.js';

const POINTS_PER_INCH = 72;
const LOAD_TIMEOUT_MS = 120000;
// Request interception does not cover preconnect and DNS prefetch hints.
const NO_NETWORK_ARGUMENT = '--host-resolver-rules=MAP * ~NOTFOUND';

async function countPages(bytes) {
  const {getDocumentProxy} = await import('unpdf');
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pageCount = pdf.numPages;
  await pdf.destroy();
  return pageCount;
}

/** Prints `html` with scripts and network off. Page sizes are in points. */
export async function printPdf({html, pageWidth, pageHeight}) {
  // Imported on first use, to keep it out of the server's start-up time.
  const {chromium} = await import('@playwright/test');
  const browser = await chromium.launch(
    getLaunchOptions([NO_NETWORK_ARGUMENT]),
  );
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.route('**/*', route => route.abort());
    await page.setContent(html, {timeout: LOAD_TIMEOUT_MS});
    // As on Android, backgrounds print only with `print-color-adjust: exact`.
    const bytes = await page.pdf({
      width: `${pageWidth / POINTS_PER_INCH}in`,
      height: `${pageHeight / POINTS_PER_INCH}in`,
    });
    return {bytes, pageCount: await countPages(bytes)};
  } finally {
    await browser.close();
  }
}
