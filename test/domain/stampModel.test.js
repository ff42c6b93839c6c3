import {STAMP_THEMES} from '@constants/stampThemes';
import {buildStampModel} from '@domain/stampModel';
import {DEFAULT_SETTINGS} from '@storage/settingsRepository';
import {createI18n} from '@translations/createI18n';
import {
  addMilliseconds,
  CAPTURE_TIME,
  createJobRecord,
  createPhoto,
} from '../support/records';

const ADDRESS = {address: '418 Alder Street', addressSource: 'geocoded'};
const NO_FIX = {lat: null, lng: null, accuracyM: null, fixTimestamp: null};
const IMPORT = {
  source: 'imported',
  dateSource: 'exif',
  tzId: null,
  utcOffsetMin: null,
  accuracyM: null,
  fixTimestamp: null,
};

const buildModel = (
  fields,
  {job, settings, language = 'en', hideTimestamps} = {},
) =>
  buildStampModel({
    photo: createPhoto(fields),
    job: createJobRecord(job),
    settings: {...DEFAULT_SETTINGS, ...settings},
    translate: createI18n([language]).t,
    hideTimestamps,
  });

const getLines = (...args) =>
  buildModel(...args).lines.map(({strongText, text, markers}) =>
    [strongText, text, ...markers.map(marker => `[${marker}]`)]
      .filter(Boolean)
      .join(' '),
  );

test('a capture shows every measured value, and its coordinates once', () => {
  expect(getLines({...ADDRESS, headingDeg: 274, headingRef: 'true'})).toEqual([
    '2025-03-14 09:42 UTC−05:00 (America/Chicago)',
    '418 Alder Street',
    '39.781721, -89.650148 · ±6 m · 274° W true',
  ]);
  expect(getLines({addressSource: 'coordinates'}).slice(1)).toEqual([
    '39.781721, -89.650148 · ±6 m',
  ]);
});

test.each([
  [330, 'Asia/Kolkata', '2025-03-14 20:12 UTC+05:30 (Asia/Kolkata)'],
  [-210, 'America/St_Johns', '2025-03-14 11:12 UTC−03:30 (America/St_Johns)'],
  [0, 'Europe/London', '2025-03-14 14:42 UTC+00:00 (Europe/London)'],
  [825, 'Pacific/Chatham', '2025-03-15 04:27 UTC+13:45 (Pacific/Chatham)'],
])(
  'offset %p is used as stored, in both languages',
  (utcOffsetMin, tzId, expected) => {
    expect(getLines({utcOffsetMin, tzId})[0]).toBe(expected);
    expect(getLines({utcOffsetMin, tzId}, {language: 'es'})[0]).toBe(expected);
  },
);

test('a stale, mocked fix with a last known address carries each marker', () => {
  const fields = {
    ...ADDRESS,
    addressSource: 'last_known',
    fixTimestamp: addMilliseconds(CAPTURE_TIME, -250000),
    isMockLocation: true,
  };
  expect(getLines(fields).slice(1)).toEqual([
    'Near 418 Alder Street [last known]',
    '39.781721, -89.650148 · ±6 m [fix 4 min old] [Simulated location]',
  ]);
});

test('a capture without a fix says so and keeps its heading', () => {
  expect(getLines({...NO_FIX, headingDeg: 0, headingRef: 'magnetic'})[1]).toBe(
    'No location · 0° N magnetic',
  );
});

test('an address is not read as a translation template', () => {
  const address = '$t(jobs.title) {{address}} <b>&';
  expect(getLines({address, accuracyM: 80})[1]).toBe(`Near ${address}`);
});

test.each([
  ['exif', '2025-03-14 [Imported]'],
  ['file', 'File date 2025-03-14 [Imported]'],
  ['import', 'Imported on 2025-03-14 [Imported]'],
])(
  'an import without GPS and with dateSource %s shows the date alone',
  (dateSource, expected) => {
    expect(getLines({...IMPORT, ...NO_FIX, dateSource})).toEqual([expected]);
  },
);

test('an import with GPS and no offset shows no zone', () => {
  expect(getLines({...IMPORT, ...ADDRESS})).toEqual([
    '2025-03-14 14:42 [Imported]',
    '418 Alder Street',
    '39.781721, -89.650148',
  ]);
});

test('hideTimestamps keeps the location lines and the Imported marker', () => {
  expect(getLines(IMPORT, {hideTimestamps: true})).toEqual([
    '[Imported]',
    '39.781721, -89.650148',
  ]);
});

test('the company and a Pro theme apply only with isPro', () => {
  const job = {themeId: 'site', stampCorner: 'tr'};
  const settings = {companyName: 'Northside', logoPath: 'logos/a.png'};
  expect(buildModel({}, {job, settings})).toMatchObject({
    theme: STAMP_THEMES.proof,
    company: null,
    isTop: true,
    isLeft: false,
  });
  expect(
    buildModel({}, {job, settings: {...settings, isPro: true}}),
  ).toMatchObject({
    theme: STAMP_THEMES.site,
    company: {name: 'Northside', logoPath: 'logos/a.png'},
  });
});
