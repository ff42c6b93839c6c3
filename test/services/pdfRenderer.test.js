import fs from 'node:fs';
import {fileURLToPath} from 'node:url';
import {CACHE_DIRECTORY} from '../support/libraryMocks/fs';
import {nativeHtmlToPdf} from '../support/libraryMocks/htmlToPdf';
import {PLATFORMS, setSuitePlatform} from '../support/libraryMocks/platform';
import {createFileSystem} from '@services/fileSystem';
import {createPdfRenderer} from '@services/pdfRenderer';

const A4_REQUEST = {html: '<p>Report</p>', pageWidth: 595, pageHeight: 842};

const {getImageSource, renderPdf} = createPdfRenderer({
  fileSystem: createFileSystem(),
});

describe.each(PLATFORMS)('on %s', platform => {
  setSuitePlatform(platform);

  test('resolves to the file and a numeric page count', async () => {
    const {filePath, pageCount} = await renderPdf(A4_REQUEST);
    expect(fs.readFileSync(filePath, 'utf8')).toMatch(/^%PDF/);
    expect(pageCount).toBe(3);
  });

  test('prints on white paper of the given size, without margins', async () => {
    await renderPdf(A4_REQUEST);
    expect(nativeHtmlToPdf.convert.mock.lastCall[0]).toMatchObject({
      html: A4_REQUEST.html,
      width: 595,
      height: 842,
      padding: 0,
      bgColor: '#FFFFFF',
    });
  });
});

describe('on android only', () => {
  setSuitePlatform('android');

  test('refers to an image by a file URL under the base URL', async () => {
    const imagePath = `${CACHE_DIRECTORY}/photo #1.jpg`;
    const source = await getImageSource(imagePath);
    await renderPdf(A4_REQUEST);
    const [{baseURL}] = nativeHtmlToPdf.convert.mock.lastCall;

    expect(fileURLToPath(source)).toBe(imagePath);
    expect(fileURLToPath(baseURL)).toBe(`${CACHE_DIRECTORY}/`);
  });

  test('rejects when the conversion times out', async () => {
    const error = Object.assign(new Error('Timed out'), {
      code: 'PDF_CONVERSION_TIMEOUT',
    });
    nativeHtmlToPdf.convert.mockRejectedValue(error);
    await expect(renderPdf(A4_REQUEST)).rejects.toBe(error);
  });
});

describe('on ios only', () => {
  setSuitePlatform('ios');

  test.each([
    ['photo.jpg', 'data:image/jpeg;base64,/wCA'],
    ['logo.png', 'data:image/png;base64,/wCA'],
  ])('refers to %s by a data URI', async (fileName, expectedSource) => {
    const imagePath = `${CACHE_DIRECTORY}/${fileName}`;
    fs.writeFileSync(imagePath, Uint8Array.of(255, 0, 128));
    expect(await getImageSource(imagePath)).toBe(expectedSource);
  });

  test('omits the option that calls WKWebView off the main thread', async () => {
    await renderPdf(A4_REQUEST);
    const [options] = nativeHtmlToPdf.convert.mock.lastCall;
    expect(options).not.toHaveProperty('shouldPrintBackgrounds');
  });

  test('rejects when the library resolves without having written the file', async () => {
    nativeHtmlToPdf.convert.mockResolvedValue({
      filePath: `${CACHE_DIRECTORY}/unwritten.pdf`,
      numberOfPages: '1',
    });
    await expect(renderPdf(A4_REQUEST)).rejects.toThrow('missing or empty');
  });
});
