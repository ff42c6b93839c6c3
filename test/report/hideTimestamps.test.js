import {getFileName} from '@domain/fileName';
import {erasePdfDates} from '@report/pdfDates';
import {createTestServices} from '../support/createTestServices';
import {exportDocument, findByTag} from './reportDocument';
import {createReportFixture, IMPORT_WITHOUT_GPS} from './reportFixture';

const TIMESTAMP_PATTERN = /202\d|\d\d:\d\d|UTC|Chicago|File date|Imported on/;

const readText = (backends, path) =>
  Buffer.from(backends.files.get(path)).toString('latin1');

test.each([true, false])(
  'with hideTimestamps %s, the text, file name and metadata agree',
  async hideTimestamps => {
    const imports = ['exif', 'file', 'import'].map(dateSource => ({
      ...IMPORT_WITHOUT_GPS,
      dateSource,
    }));
    const fixture = await createReportFixture({
      photos: [{}, ...imports],
      deviceState: {isOnline: false},
    });
    const {text, filePath} = await exportDocument(fixture, {
      hideTimestamps,
      includeMap: true,
    });
    const hasDates = [
      TIMESTAMP_PATTERN.test(text),
      TIMESTAMP_PATTERN.test(getFileName(filePath)),
      /Date|D:2025/.test(readText(fixture.backends, `/data/${filePath}`)),
    ];

    expect(hasDates).toEqual(Array(3).fill(!hideTimestamps));
    expect(text).toContain('39.781721, -89.650148 · ±6 m');
    expect(text).toContain('Imported');
    expect(fixture.readExportLogs()).toMatchObject([{hideTimestamps}]);
  },
);

test.each([
  ['2025-03-14 – Alder Street', 'Alder Street'],
  ['2025-03-14 – Alder Street, unit 4', 'Alder Street, unit 4'],
  ['2025-03-14, unit 4', 'unit 4'],
  ['2025-03-14', 'Job report'],
  ['2025-03-15 09:30 - Roof', 'Roof'],
  ['Smith 2025-03-14 – Alder Street', 'Smith Alder Street'],
  ['Alder Street – 2025-03-14', 'Alder Street'],
  ['Roof (2025-03-14) north', 'Roof north'],
  ['Claim 4410-22-18', 'Claim 4410-22-18'],
  ['2025 Alder Street', '2025 Alder Street'],
])('the title "%s" becomes "%s"', async (title, expected) => {
  const fixture = await createReportFixture({job: {title}});
  const {root, filePath} = await exportDocument(fixture, {
    hideTimestamps: true,
  });

  expect(findByTag(root, 'title')[0].textContent).toBe(expected);
  expect(findByTag(root, 'h1')[0].textContent).toBe(expected);
  expect(getFileName(filePath)).toBe(`${expected}.pdf`);
});

test('labels and notes stay as typed', async () => {
  const fixture = await createReportFixture({
    photos: [{label: '09:00', note: 'Since 2025-03-14'}],
  });
  const {text} = await exportDocument(fixture, {hideTimestamps: true});

  expect(text).toMatch(/09:00\s+Since 2025-03-14/);
});

test.each([
  [
    "<< /CreationDate (D:20250314144200Z00'00') /Title (a) >>",
    /<< +\/Title \(a\) >>/,
  ],
  ["7 0 obj\n(D:20250314144200Z00'00')\nendobj", /7 0 obj null +\nendobj/],
])(
  'erases a date before a long cross-reference table, keeping all offsets (%#)',
  async (info, expected) => {
    const {services, backends} = createTestServices();
    const body = `%PDF-1.3\n${'\xff'.repeat(100000)}\n${info}\n`;
    const pdf = `${body}xref\n${'0000000000 00000 n \n'.repeat(5000)}startxref\n${body.length}\n%%EOF`;
    backends.files.set('/cache/a.pdf', Buffer.from(pdf, 'latin1'));
    await erasePdfDates(services.fileSystem, '/cache/a.pdf');
    const result = readText(backends, '/cache/a.pdf');

    expect(result.slice(100000, body.length)).toMatch(expected);
    expect(result.indexOf('xref')).toBe(body.length);
    expect(result).toHaveLength(pdf.length);
  },
);
