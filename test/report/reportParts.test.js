import {getFileName} from '@domain/fileName';
import {createPng} from '../support/createTestServices';
import {
  findByClass,
  getTableRows,
  getTexts,
  parseReport,
} from './reportDocument';
import {createReportFixture, repeatPhoto} from './reportFixture';

function limitAndroidPageCount({pdfRenderer}, maxPageCount) {
  const {renderPdf} = pdfRenderer;
  const error = Object.assign(new Error('Timed out'), {
    code: 'PDF_CONVERSION_TIMEOUT',
  });
  pdfRenderer.renderPdf = request =>
    parseReport(request).pages.length > maxPageCount
      ? Promise.reject(error)
      : renderPdf(request);
}

test('301 photos give two complete parts, logged as one export', async () => {
  const fixture = await createReportFixture({photos: repeatPhoto(301)});
  const getImageSource = jest.spyOn(
    fixture.services.pdfRenderer,
    'getImageSource',
  );
  const renderPdf = jest.spyOn(fixture.services.pdfRenderer, 'renderPdf');
  const {filePaths} = await fixture.exportJob({includeMap: true});
  const parts = fixture.pdfRequests.map(parseReport);

  expect(filePaths.map(getFileName)).toEqual([
    '2025-03-14 – Alder Street (Part 1 of 2).pdf',
    '2025-03-14 – Alder Street (Part 2 of 2).pdf',
  ]);
  expect(parts[0].text).toContain('151 photos · Part 1 of 2');
  expect(parts[1].text).toContain('150 photos · Part 2 of 2');
  expect(parts.map(({root}) => getTableRows(root)[0][1])).toEqual([
    '1–151',
    '152–301',
  ]);
  expect(
    parts.flatMap(({root}) => getTexts(findByClass(root, 'overline'))),
  ).toEqual(Array.from({length: 301}, (_, index) => `Photo ${index + 1}`));
  expect(fixture.readExportLogs()).toMatchObject([{pageCount: 77 + 76}]);

  // Only the first part's photos and map are in memory when it is rendered.
  const [firstRenderOrder] = renderPdf.mock.invocationCallOrder;
  expect(
    getImageSource.mock.invocationCallOrder.filter(
      order => order < firstRenderOrder,
    ),
  ).toHaveLength(152);
});

test('the Android HTML of 300 photos with the longest text stays under 15 MB', async () => {
  const fixture = await createReportFixture({
    photos: repeatPhoto(300, {label: '"'.repeat(40), note: '"\n'.repeat(500)}),
    settings: {isPro: true, companyName: '"'.repeat(60), logoPath: 'logo.png'},
    job: {title: '"'.repeat(80)},
    deviceState: {isOnline: false},
  });
  fixture.backends.files.set(
    '/data/logo.png',
    createPng({width: 512, height: 512}),
  );
  fixture.services.pdfRenderer.getImageSource = async path =>
    `file:///data/user/0/com.stampline.app${path}`;
  await fixture.exportJob({includeMap: true});

  expect(fixture.pdfRequests).toHaveLength(1);
  const [{html}] = fixture.pdfRequests;
  expect(html.includes('base64')).toBe(false);
  expect(Buffer.byteLength(html)).toBeLessThan(15e6);
});

test('a part that exceeds the Android time limit is split, without resizing again', async () => {
  const fixture = await createReportFixture({photos: repeatPhoto(120)});
  const resizeImage = jest.spyOn(fixture.services.imageResizer, 'resizeImage');
  limitAndroidPageCount(fixture.services, 20);

  expect((await fixture.exportJob()).filePaths).toHaveLength(4);
  expect(resizeImage).toHaveBeenCalledTimes(120);
  expect(fixture.readExportLogs()).toMatchObject([{pageCount: 60}]);
});

test('splitting ends with pdfTimeout when even small parts time out', async () => {
  const fixture = await createReportFixture({photos: repeatPhoto(60)});
  limitAndroidPageCount(fixture.services, 0);

  await expect(fixture.exportJob()).rejects.toMatchObject({code: 'pdfTimeout'});
});
