import {buildJpeg} from '../test/support/imageBuilders';
import {expect, test} from './support/fixtures';
import {
  captureJob,
  describeLastPhoto,
  downloadPdf,
  exportPdf,
  importPhoto,
  openJob,
  PRO_DEVICE,
  renameJob,
} from './support/reportSteps';
import {openNewJob} from './support/importSteps';
import {expectActivity, getControl, tapControls} from './support/screens';

const COORDINATES = '39.781721, -89.650148';
const OFFLINE_NOTICE = 'Map unavailable offline';
const TIMESTAMP_PATTERN = /20\d\d|\d:\d\d|UTC|Chicago/;
const JPEG_WITHOUT_GPS = buildJpeg({
  width: 800,
  height: 600,
  exif: {DateTimeOriginal: '2021:04:11 15:47:53'},
});

const countOccurrences = (text, part) => text.split(part).length - 1;

test('the free export is watermarked, can be shared again and is the only one', async ({
  app,
  page,
}) => {
  await captureJob(app, 3);
  await openJob(page);
  const pdf = await exportPdf(page);

  expect(pdf.fileName).toBe('2025-03-14 – Alder Street.pdf');
  expect(pdf.pages).toHaveLength(3);
  pdf.pages.forEach(({text}, index) => {
    expect(text).toContain('Stampline Free');
    expect(text).toContain(`Page ${index + 1} of 3`);
    expect(text).toContain('are not certified');
  });
  expect(pdf.text).toMatch(/2025-03-14 09:4\d UTC−05:00 \(America\/Chicago\)/);
  expect(countOccurrences(pdf.text, `${COORDINATES} · ±6 m`)).toBe(3);
  expect(pdf.pages[2].text).toContain(`A 1–3 ${COORDINATES}`);
  expect(pdf.bytes.includes((await app.getDeviceState()).mapApiKey)).toBe(
    false,
  );

  const sharedAgain = await downloadPdf(page, 'share-last-report-button');
  expect(sharedAgain.bytes.equals(pdf.bytes)).toBe(true);
  await tapControls(page, 'export-button');
  await expect(getControl(page, 'upgrade-sheet')).toBeVisible();
  await expectActivity(app, {mapRequests: [expect.any(String)]});
  expect(await app.readRecords()).toMatchObject({
    settings: {freeExportsUsed: 1},
    exportLogs: [{watermarked: true, pageCount: 3}],
  });
});

test('two quick taps on Generate give one export', async ({app, page}) => {
  await captureJob(app, 1);
  await openJob(page);
  await tapControls(page, 'export-button');
  await Promise.all([
    page.waitForEvent('download'),
    getControl(page, 'generate-button').dblclick(),
  ]);

  await expect(getControl(page, 'upgrade-sheet')).toHaveCount(0);
  expect(await app.readRecords()).toMatchObject({
    settings: {freeExportsUsed: 1},
    exportLogs: [{watermarked: true}],
  });
});

test('an empty job is refused, and an import without GPS shows its date only', async ({
  app,
  page,
}) => {
  await app.open();
  await openNewJob(page);
  await tapControls(page, 'export-button', 'generate-button');
  await expect(page.getByText('This job has no photos yet.')).toBeVisible();
  await tapControls(page, 'close-sheet-button');
  await importPhoto(page, JPEG_WITHOUT_GPS);
  const pdf = await exportPdf(page);

  expect(pdf.pages[0].text).toContain('2021-04-11 Imported');
  expect(pdf.pages[1].text).toContain('1 No location');
  expect(pdf.text).not.toMatch(/15:47|UTC|\d\.\d{6}|Alder|±/);
});

test('Hide timestamps leaves no date or time in the text, name or metadata', async ({
  app,
  page,
}) => {
  await captureJob(app, 1, PRO_DEVICE);
  await openJob(page);
  await importPhoto(page, JPEG_WITHOUT_GPS);
  await app.setDeviceState({isOnline: false});
  const automatic = await exportPdf(page, 'hide-timestamps-switch');
  await renameJob({app, page}, '2025-03-14 – Alder Street, unit 4');
  const edited = await exportPdf(page);

  for (const [pdf, title] of [
    [automatic, 'Alder Street'],
    [edited, 'Alder Street, unit 4'],
  ]) {
    expect(pdf.fileName).toBe(`${title}.pdf`);
    expect(pdf.info.Title).toBe(title);
    expect(
      /CreationDate|ModDate|\(D:20/.test(pdf.bytes.toString('latin1')),
    ).toBe(false);
    expect(pdf.text).not.toMatch(TIMESTAMP_PATTERN);
    expect(pdf.text).not.toContain('Stampline Free');
    expect(pdf.pages[0].text).toContain(COORDINATES);
    expect(pdf.pages[0].text).toContain('Imported');
    expect(pdf.pages[1].text).toContain(OFFLINE_NOTICE);
  }
});

for (const [condition, deviceState] of Object.entries({
  unreachable: {isOnline: false},
  refused: {staticMapMode: 'error'},
  slow: {staticMapMode: 'hang'},
})) {
  test(`the coordinate table replaces a map that is ${condition}`, async ({
    app,
    page,
  }) => {
    await captureJob(app, 1);
    await openJob(page);
    await app.setDeviceState(deviceState);
    const {text} = (await exportPdf(page)).pages.at(-1);

    expect(text).toContain(OFFLINE_NOTICE);
    expect(text).toContain(`1 ${COORDINATES} ±6 m 418 Alder Street`);
  });
}

test('markup, quotes and ../ appear as typed, with no request and a valid file name', async ({
  app,
  page,
}) => {
  const [title, label, note, companyName] = ['T', 'L', 'N', 'C'].map(
    prefix => `../${prefix} <img src="/x"> 'a' &amp;`,
  );
  await captureJob(app, 1, PRO_DEVICE);
  await describeLastPhoto(page, {label, note});
  await tapControls(page, 'settings-button');
  await getControl(page, 'company-name-input').fill(companyName);
  await tapControls(page, 'back-button');
  await openJob(page);
  await renameJob({app, page}, title);
  await page.evaluate(() => {
    const {pdfRenderer} = window.simulator.services;
    const {renderPdf} = pdfRenderer;
    pdfRenderer.renderPdf = request => {
      window.printedHtml = request.html;
      return renderPdf(request);
    };
  });
  const pdf = await exportPdf(page, 'include-map-switch');

  for (const text of [title, label, note, companyName]) {
    expect(pdf.text).toContain(text);
  }
  expect(pdf.pages).toHaveLength(1);
  expect(pdf.fileName).toBe("T img src= x 'a' &amp;.pdf");
  const html = await page.evaluate(() => window.printedHtml);
  expect(html.match(/(?:src=|href=|url\().{0,6}/g)).toEqual(['src="data:']);
  await expectActivity(app, {mapRequests: []});
});

test('a photo whose file is missing gets a placeholder', async ({
  app,
  page,
}) => {
  const [{filePath}] = await captureJob(app, 2);
  await page.evaluate(path => {
    const {fileSystem} = window.simulator.services;
    return fileSystem.deletePath(`${fileSystem.dataDirectory}/${path}`);
  }, filePath);
  await app.restart();
  await openJob(page);
  const [{text}] = (await exportPdf(page)).pages;

  expect(countOccurrences(text, 'The photo file is missing')).toBe(1);
  expect(countOccurrences(text, COORDINATES)).toBe(2);
});

test('a failed or cancelled export spends nothing and leaves no file', async ({
  app,
  page,
}) => {
  await captureJob(app, 1);
  await openJob(page);
  await app.setDeviceState({serviceFaults: {'pdfRenderer.renderPdf': 'error'}});
  await tapControls(page, 'export-button', 'generate-button');
  await expect(page.getByText('The PDF could not be created.')).toBeVisible();

  await app.setDeviceState({serviceFaults: {'pdfRenderer.renderPdf': 'hang'}});
  await tapControls(page, 'generate-button');
  await expect(page.getByText('Building the PDF…')).toBeVisible();
  await tapControls(page, 'cancel-export-button');

  await expect(getControl(page, 'hide-timestamps-switch')).toBeVisible();
  await expect
    .poll(app.listFiles)
    .toEqual([expect.stringContaining('/photos/')]);
  expect(await app.readRecords()).toMatchObject({
    settings: {freeExportsUsed: 0},
    exportLogs: [],
  });
});

for (const {paper, width, ...locale} of [
  {paper: 'Letter', width: 612, regionCode: 'US', languageCode: 'en'},
  {paper: 'A4', width: 595, regionCode: 'ES', languageCode: 'es'},
]) {
  test(`the longest notes print whole and clear of the footer on ${paper}`, async ({
    app,
    page,
  }) => {
    const label = 'K'.repeat(40);
    await captureJob(app, 1, {...PRO_DEVICE, ...locale});
    for (const note of [
      '@'.repeat(1000),
      '#\n'.repeat(500),
      'QZQ '.repeat(250),
    ]) {
      await describeLastPhoto(page, {label, note});
      await app.capturePhotos(1);
    }
    await openJob(page);
    const pdf = await exportPdf(page);

    expect(
      ['@', '#', 'QZQ', 'K'].map(part => countOccurrences(pdf.text, part)),
    ).toEqual([1000, 500, 250, 3 * 2 * 40]);
    expect((await app.readRecords()).exportLogs).toMatchObject([
      {pageCount: pdf.pages.length},
    ]);
    pdf.pages.forEach((pdfPage, index) => {
      const {text, textItems} = pdfPage;
      const [footerY, lastLineY] = [
        ...new Set(textItems.map(item => item.y)),
      ].sort((a, b) => a - b);
      expect(Math.abs(pdfPage.width - width)).toBeLessThan(1);
      expect(text).toMatch(
        new RegExp(` ${index + 1} (of|de) ${pdf.pages.length}`),
      );
      expect(
        textItems
          .filter(item => item.y === footerY)
          .map(item => item.text)
          .join(''),
      ).toContain('certifi');
      expect(lastLineY - footerY).toBeGreaterThan(15);
      expect(
        Math.max(...textItems.map(item => item.x + item.width)),
      ).toBeLessThan(width - 30);
    });
  });
}
