import fc from 'fast-check';
import {buildMarkers} from '@report/mapMarkers';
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

const NOTICE = 'Map unavailable offline';
const COORDINATES = '39.781721, -89.650148';
const ADDRESS = '418 Alder Street, Springfield, IL';
const PNG = createPng({width: 64, height: 64});

const exportWithMap = fixture => exportDocument(fixture, {includeMap: true});

afterEach(() => jest.useRealTimers());

test('sends only coordinates, image parameters and the key, which stays out of the report', async () => {
  const fixture = await createReportFixture({
    photos: [
      {label: 'Private'},
      {lat: 39.78173},
      {lat: 39.79},
      {},
      IMPORT_WITHOUT_GPS,
    ],
    deviceState: {mapApiKey: 'secret&key'},
  });
  const {html, pages} = await exportWithMap(fixture);

  expect(fixture.device.getActivity().mapRequests).toEqual([
    'size=640x640&scale=2&markers=label%3AA%7C39.781721%2C-89.650148&markers=label%3AB%7C39.790000%2C-89.650148&key=secret%26key',
  ]);
  expect(html).not.toMatch(/secret|googleapis/);
  expect(findByClass(pages.at(-1), 'map')).toHaveLength(1);
  expect(getTableRows(pages.at(-1))).toEqual([
    ['A', '1–2, 4', COORDINATES],
    ['B', '3', '39.790000, -89.650148'],
    ['–', '5', 'No location'],
  ]);
});

test('any positions give at most 36 distinct markers that hold each photo once', () => {
  const getDegrees = limit =>
    fc.integer({min: -limit * 1e6, max: limit * 1e6}).map(value => value / 1e6);
  const position = fc.record({lat: getDegrees(90), lng: getDegrees(180)});
  fc.assert(
    fc.property(fc.array(position, {maxLength: 300, size: 'max'}), photos => {
      const entries = photos.map((photo, number) => ({photo, number}));
      const markers = buildMarkers(entries);
      const labels = new Set(markers.map(marker => marker.label));

      expect([...labels].join('')).toMatch(
        new RegExp(`^[A-Z0-9]{${markers.length}}$`),
      );
      expect(
        markers.flatMap(marker => marker.photoNumbers).sort((a, b) => a - b),
      ).toEqual([...photos.keys()]);
    }),
    {numRuns: 20},
  );
});

test.each([
  ['a refusal', {status: 403}],
  ['a page that is no image', {bytes: Buffer.from('<html>Sign in</html>')}],
  ['a truncated image', {bytes: PNG.subarray(0, -4)}],
  ['a partial map', {headers: {'x-staticmap-api-warning': 'Invalid marker'}}],
])('%s gives the coordinate table', async (_name, fields) => {
  const fixture = await createReportFixture();
  fixture.services.staticMap.requestImage = () => ({
    response: Promise.resolve({
      status: 200,
      headers: {},
      bytes: PNG,
      ...fields,
    }),
  });
  const {root, text} = await exportWithMap(fixture);

  expect(text).toContain(NOTICE);
  expect(findByClass(root, 'map')).toEqual([]);
  expect(getTableRows(root)).toEqual([['1', '', COORDINATES, '±6 m', ADDRESS]]);
});

test('a request is cancelled after 8 s', async () => {
  jest.useFakeTimers();
  const fixture = await createReportFixture();
  const cancel = jest.fn();
  fixture.services.staticMap.requestImage = () => ({
    response: new Promise(() => {}),
    cancel,
  });
  const result = exportWithMap(fixture);

  await jest.advanceTimersByTimeAsync(7999);
  expect(cancel).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(cancel).toHaveBeenCalledTimes(1);
  expect((await result).text).toContain(NOTICE);
});

test('offline, the table keeps the qualifiers of each stamp', async () => {
  const doubtfulPhoto = {
    isMockLocation: true,
    addressSource: 'last_known',
    fixTimestamp: '2025-03-14T14:38:00.000Z',
  };
  const fixture = await createReportFixture({
    photos: [doubtfulPhoto, IMPORT_WITHOUT_GPS],
    deviceState: {isOnline: false},
  });
  const {root, text} = await exportWithMap(fixture);

  expect(text).toContain(NOTICE);
  expect(getTableRows(root)).toEqual([
    [
      '1',
      '',
      `${COORDINATES}\nfix 4 min old\nSimulated location`,
      '±6 m',
      `Near ${ADDRESS}\nlast known`,
    ],
    ['2', '', 'No location\nImported', '', ''],
  ]);
});

test('a long table repeats its heading row and lists every photo once', async () => {
  const fixture = await createReportFixture({
    photos: repeatPhoto(80),
    deviceState: {isOnline: false},
  });
  const {root} = await exportWithMap(fixture);
  const tables = findByTag(root, 'table');

  expect(tables.map(table => getTexts(findByTag(table, 'th'))[2])).toEqual(
    Array(3).fill('Coordinates'),
  );
  expect(getTableRows(root).map(([number]) => number - 1)).toEqual([
    ...Array(80).keys(),
  ]);
});

test.each([
  ['without a key', {deviceState: {mapApiKey: null}}, true, 1],
  ['without any position', {photos: [IMPORT_WITHOUT_GPS]}, true, 1],
  ['with includeMap false', {}, false, 0],
])(
  '%s there is no request and no offline notice',
  async (_name, options, includeMap, rowCount) => {
    const fixture = await createReportFixture(options);
    const {root, text} = await exportDocument(fixture, {includeMap});

    expect(fixture.device.getActivity().mapRequests).toEqual([]);
    expect(getTableRows(root)).toHaveLength(rowCount);
    expect(text).not.toContain(NOTICE);
  },
);
