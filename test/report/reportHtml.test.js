import {STAMP_THEMES} from '@constants/stampThemes';
import {createPng} from '../support/createTestServices';
import {
  exportDocument,
  findByClass,
  findByTag,
  getTableRows,
  getTexts,
} from './reportDocument';
import {
  createReportFixture,
  IMPORT_WITHOUT_GPS,
  repeatPhoto,
} from './reportFixture';

const BRANDING = {companyName: 'Northside Roofing', logoPath: 'logo.png'};

async function exportBrandedReport({isPro, job}) {
  const fixture = await createReportFixture({
    photos: repeatPhoto(3, {label: 'Gutter'}),
    settings: {isPro, ...BRANDING},
    job,
  });
  fixture.backends.files.set(
    '/data/logo.png',
    createPng({width: 64, height: 32}),
  );
  return exportDocument(fixture, {includeMap: true});
}

const getStampLines = stamp =>
  stamp.textContent.replace(/ +/g, ' ').split('\n').filter(Boolean);

test('every Free page has its number, the disclaimer and one watermark, and no branding', async () => {
  const {html, pages, root, text} = await exportBrandedReport({
    isPro: false,
    job: {themeId: 'site'},
  });

  expect(pages).toHaveLength(3);
  pages.forEach((page, index) => {
    expect(page.textContent).toContain(`Page ${index + 1} of 3`);
    expect(page.textContent).toContain('are not certified');
    expect(getTexts(findByClass(page, 'watermark'))).toEqual([
      'Stampline Free',
    ]);
  });
  expect(text).not.toContain(BRANDING.companyName);
  expect(findByTag(root, 'img')).toHaveLength(4);
  expect(html).toContain(STAMP_THEMES.proof.backgroundColor);
  expect(html).not.toContain(STAMP_THEMES.site.backgroundColor);
});

test.each(Object.keys(STAMP_THEMES))(
  'a Pro report in %s has the whole stamp, the company and no watermark',
  async themeId => {
    const {root, html} = await exportBrandedReport({
      isPro: true,
      job: {themeId},
    });
    const [header] = findByTag(root, 'header');
    const [stamp] = findByClass(root, 'stamp');
    const {backgroundColor, outlineColor} = STAMP_THEMES[themeId];

    expect(header.textContent).toMatch(
      /2025-03-14 – Alder Street\s+3 photos\s+Northside Roofing/,
    );
    expect(getStampLines(stamp)).toEqual([
      'Gutter',
      '2025-03-14 09:42 UTC−05:00 (America/Chicago)',
      '418 Alder Street, Springfield, IL',
      '39.781721, -89.650148 · ±6 m · 274° W true',
      'Northside Roofing',
    ]);
    expect(
      [header, stamp].map(element => findByTag(element, 'img').length),
    ).toEqual([1, 1]);
    expect(findByClass(root, 'watermark')).toEqual([]);
    expect(/\.stamp-panel \{[^}]*/.exec(html)[0]).toContain(
      backgroundColor ?? outlineColor,
    );
  },
);

test.each([
  ['tl', 'stamp stamp-top'],
  ['tr', 'stamp stamp-top stamp-right'],
  ['bl', 'stamp stamp-bottom'],
  ['br', 'stamp stamp-bottom stamp-right'],
])('corner %s positions the stamp', async (stampCorner, expected) => {
  const {root} = await exportDocument(
    await createReportFixture({job: {stampCorner}}),
  );

  expect(findByClass(root, 'stamp')[0].getAttribute('class')).toBe(expected);
});

test('a missing logo file leaves the company name', async () => {
  const {root} = await exportDocument(
    await createReportFixture({settings: {isPro: true, ...BRANDING}}),
  );

  expect(getTexts(findByClass(root, 'company'))).toEqual([
    BRANDING.companyName,
  ]);
  expect(findByTag(root, 'img')).toHaveLength(1);
});

test('an import without GPS shows its date and the marker only', async () => {
  const {root} = await exportDocument(
    await createReportFixture({photos: [IMPORT_WITHOUT_GPS]}),
  );

  expect(getStampLines(findByClass(root, 'stamp')[0])).toEqual([
    '2024-11-02 Imported',
  ]);
});

test('backgrounds are forced to print, which iOS otherwise omits', async () => {
  const {html} = await exportDocument(await createReportFixture());

  expect(html).toMatch(
    /\* \{[^}]*-webkit-print-color-adjust: exact; print-color-adjust: exact/,
  );
});

test.each([
  '</title><script>alert(1)</script>',
  "\"><img src=x> 'a' &amp; ../../b",
  '{{title}} {{{styles}}} $t(common.pro) $&',
])('%s stays text everywhere', async text => {
  const fixture = await createReportFixture({
    photos: [{label: text, note: text, address: text}],
    job: {title: text},
    settings: {isPro: true, companyName: text},
    deviceState: {isOnline: false},
  });
  const {root, filePath} = await exportDocument(fixture, {includeMap: true});
  const elements = [
    ...['title', 'h1', 'h2'].map(name => findByTag(root, name)[0]),
    ...['company', 'stamp-label', 'stamp-company', 'note', 'running'].map(
      name => findByClass(root, name)[0],
    ),
  ];

  expect(getTexts(elements)).toEqual(Array(8).fill(text));
  expect(getTableRows(root)).toEqual([
    ['1', text, '39.781721, -89.650148', '±6 m', text],
  ]);
  expect(findByTag(root, 'script')).toEqual([]);
  expect(findByTag(root, 'img')).toHaveLength(1);
  expect(findByTag(root, 'meta')[1].getAttribute('content')).toMatch(
    /^default-src 'none'/,
  );
  expect(filePath).toMatch(
    /^reports\/[\w-]+\/[\w-]+\/[^./\\<>"][^/\\<>"]*\.pdf$/,
  );
});

test('a Spanish report has no English text or untranslated key', async () => {
  const fixture = await createReportFixture({
    photos: [{note: 'x\n'.repeat(40)}, {...IMPORT_WITHOUT_GPS, bytes: null}],
    deviceState: {languageCode: 'es', isOnline: false},
  });
  const {text} = await exportDocument(fixture, {includeMap: true});

  expect(text).toContain('Mapa no disponible sin conexión');
  expect(text).not.toMatch(/Photo|Page|Imported|[a-z]\.[a-z]/);
});
