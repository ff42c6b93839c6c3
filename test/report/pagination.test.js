import fc from 'fast-check';
import {TEXT_STYLES} from '@report/layout/metrics';
import {splitLines} from '@report/layout/textLines';
import {createJpeg} from '../support/createTestServices';
import {exportDocument, findByClass, getTexts} from './reportDocument';
import {createReportFixture, repeatPhoto} from './reportFixture';

const PORTRAIT = {bytes: createJpeg({width: 60, height: 80})};
const PANORAMA = {bytes: createJpeg({width: 1600, height: 160})};

const countPhotosPerPage = pages =>
  pages.map(page => findByClass(page, 'frame').length);

test.each([
  ['US', 612, 792],
  ['MX', 612, 792],
  ['ES', 595, 842],
])(
  'region %s prints on %i x %i pt, with pages too short to add an empty one',
  async (regionCode, pageWidth, pageHeight) => {
    const fixture = await createReportFixture({deviceState: {regionCode}});
    const {html} = await exportDocument(fixture);
    const heightPercent = Number(/padding-top: ([\d.]+)%/.exec(html)[1]);

    expect(fixture.pdfRequests).toMatchObject([{pageWidth, pageHeight}]);
    expect(heightPercent / 100 / (pageHeight / pageWidth)).toBeCloseTo(0.97, 2);
  },
);

test.each([
  ['landscape', {}],
  ['portrait', PORTRAIT],
  ['panorama', PANORAMA],
])(
  'five %s photos go two a page, also below the tallest header',
  async (_name, photo) => {
    const fixture = await createReportFixture({
      photos: repeatPhoto(5, {
        ...photo,
        label: 'W'.repeat(40),
        note: 'The tread is cracked. '.repeat(8),
      }),
      job: {title: 'W'.repeat(80)},
      settings: {isPro: true, companyName: 'W'.repeat(60)},
    });

    expect(countPhotosPerPage((await exportDocument(fixture)).pages)).toEqual([
      2, 2, 1,
    ]);
  },
);

test('the stamp of a panorama keeps a legible size', async () => {
  const {root} = await exportDocument(
    await createReportFixture({photos: [PANORAMA]}),
  );
  const style = findByClass(root, 'stamp')[0].getAttribute('style');

  expect(Number(/font-size:([\d.]+)px/.exec(style)[1])).toBeGreaterThan(8.9);
});

test('a note of many lines continues over pages, complete and in order', async () => {
  const note = Array.from({length: 250}, (_, index) => index).join('\n');
  const {root, pages} = await exportDocument(
    await createReportFixture({photos: [{note}]}),
  );
  const chunks = getTexts(findByClass(root, 'note'));

  expect(chunks.join('')).toBe(`${note}\n`);
  expect(chunks).toHaveLength(pages.length);
  expect(
    Math.max(...chunks.map(chunk => chunk.split('\n').length)),
  ).toBeLessThan(50);
  expect(pages[1].textContent).toContain('Photo 1, note continued');
});

test.each([
  ['wide', 'W'.repeat(1000)],
  ['CJK', '漢'.repeat(1000)],
  ['right-to-left', 'سقف '.repeat(249) + 'نافذ'],
  ['emoji', '👩‍🔧'.repeat(1000)],
])(
  '1,000 %s characters go below their photo, complete',
  async (_name, note) => {
    const {root} = await exportDocument(
      await createReportFixture({photos: [{note}]}),
    );

    expect(findByClass(root, 'stacked')).toHaveLength(1);
    expect(getTexts(findByClass(root, 'note')).join('')).toBe(`${note}\n`);
  },
);

test.each([
  [`a${'\n'.repeat(998)}b`, ['a\n\n\nb']],
  ['\n'.repeat(1000), []],
])('line breaks alone never fill a page (%#)', async (note, expected) => {
  const {root, pages} = await exportDocument(
    await createReportFixture({photos: [{note}]}),
  );

  expect(pages).toHaveLength(1);
  expect(getTexts(findByClass(root, 'note'))).toEqual(expected);
});

test('splitLines loses no character and splits no surrogate pair', () => {
  const unit = fc.oneof(
    fc.string({unit: 'grapheme'}),
    fc.constantFrom(' ', '\n', '\t'),
  );
  fc.assert(
    fc.property(
      fc.array(unit, {size: 'medium'}),
      fc.integer({min: 20, max: 720}),
      (pieces, width) => {
        const text = `a${pieces.join('')}`;
        const lines = splitLines(text, TEXT_STYLES.body, width);

        expect(lines.join('')).toBe(`${text}\n`);
        expect(lines.every(line => line.isWellFormed())).toBe(true);
      },
    ),
  );
});
