import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import {extractText} from 'unpdf';
import {expect, test} from './support/fixtures';

const LETTER = {pageWidth: 612, pageHeight: 792};
const PRINT_URL = `/fake/pdf?${new URLSearchParams(LETTER)}`;

const readPageTexts = async bytes =>
  (await extractText(new Uint8Array(bytes))).text;

test('HTML prints to a PDF that the share sheet downloads', async ({
  app,
  page,
}) => {
  await app.open();
  const download = page.waitForEvent('download');
  const html = '<p>First</p><p style="break-before: page">Second</p>';
  const pageCount = await page.evaluate(
    async printRequest => {
      const {pdfRenderer, shareSheet} = window.simulator.services;
      const pdf = await pdfRenderer.renderPdf(printRequest);
      await shareSheet.shareFiles({
        filePaths: [pdf.filePath],
        mimeType: 'application/pdf',
      });
      return pdf.pageCount;
    },
    {html, ...LETTER},
  );

  expect(pageCount).toBe(2);
  const bytes = await readFile(await (await download).path());
  expect(await readPageTexts(bytes)).toEqual(['First', 'Second']);
});

test('the PDF endpoint refuses other origins and a missing page size', async ({
  request,
  baseURL,
}) => {
  const getStatus = async (headers, url = PRINT_URL) =>
    (await request.post(url, {headers, data: 'Text'})).status();

  expect(await getStatus({})).toBe(403);
  expect(await getStatus({origin: 'http://other.invalid'})).toBe(403);
  expect(
    await getStatus({origin: 'http://other.invalid', host: 'other.invalid'}),
  ).toBe(403);
  expect(await getStatus({origin: baseURL}, '/fake/pdf')).toBe(400);
});

test('the PDF endpoint runs no script and opens no connection', async ({
  request,
  baseURL,
}) => {
  let connectionCount = 0;
  const server = createServer((_, response) => response.end());
  server.on('connection', () => (connectionCount += 1));
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const html = `<p>Static</p>
    <img alt="" src="http://127.0.0.1:${server.address().port}/image.png">
    <script>document.body.textContent = 'Scripted';</script>`;

  const response = await request.post(PRINT_URL, {
    headers: {origin: baseURL},
    data: html,
  });
  server.close();

  expect(await readPageTexts(await response.body())).toEqual(['Static']);
  expect(connectionCount).toBe(0);
});

for (const [deviceState, expectedResult] of [
  [{staticMapMode: 'success'}, '200 image/png'],
  [{staticMapMode: 'error'}, '403 text/plain'],
  [{staticMapMode: 'hang'}, 'cancelled'],
  [{isOnline: false}, 'isOnline is false'],
]) {
  test(`a map request follows ${JSON.stringify(deviceState)}`, async ({
    app,
    page,
  }) => {
    await app.open(deviceState);
    const timeoutMs = deviceState.staticMapMode === 'hang' ? 500 : 30000;
    const result = await page.evaluate(delayMs => {
      const {response, cancel} =
        window.simulator.services.staticMap.requestImage('size=640x640');
      setTimeout(cancel, delayMs);
      return response.then(
        ({status, headers}) => `${status} ${headers['content-type']}`,
        error => error.message,
      );
    }, timeoutMs);
    expect(result).toContain(expectedResult);
  });
}
