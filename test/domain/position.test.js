import fc from 'fast-check';
import {formatHeading, normalizeHeading} from '@domain/heading';
import {
  formatAccuracy,
  formatCoordinates,
  getAccuracyLevel,
  getUsableFix,
} from '@domain/position';
import {createI18n} from '@translations/createI18n';
import {addMilliseconds, CAPTURE_TIME, createPhoto} from '../support/records';

const SEED = {seed: 20250314};

test.each([
  [10, 0, 'green'],
  [10.001, 0, 'amber'],
  [50, 0, 'amber'],
  [50.001, 0, 'red'],
  [null, 0, 'red'],
  [6, 30000, 'green'],
  [6, 30001, 'red'],
  [6, -1, 'red'],
])('accuracy %p m at age %p ms is %s', (accuracyM, ageMs, expected) => {
  const fixTimestamp = addMilliseconds(CAPTURE_TIME, -ageMs);
  expect(getAccuracyLevel(createPhoto({accuracyM, fixTimestamp}))).toBe(
    expected,
  );
});

test('the displayed accuracy has the level of the measured one', () => {
  expect(formatAccuracy(10.4)).toBe('±11 m');
  fc.assert(
    fc.property(fc.integer({min: 1, max: 600}), tenths => {
      const accuracyM = tenths / 10;
      const displayedM = Number(/\d+/.exec(formatAccuracy(accuracyM)));
      expect(getAccuracyLevel(createPhoto({accuracyM: displayedM}))).toBe(
        getAccuracyLevel(createPhoto({accuracyM})),
      );
    }),
    {...SEED, numRuns: 600},
  );
});

test.each([
  [30000, false, true],
  [30001, false, false],
  [600000, true, true],
  [600001, true, false],
  [-1, true, false],
])(
  'a fix of age %p ms with isContinuous %p is usable: %p',
  (ageMs, isContinuous, expected) => {
    expect(getUsableFix({timestampMs: 0, isContinuous}, ageMs) !== null).toBe(
      expected,
    );
  },
);

test('coordinates have six decimals and no negative zero', () => {
  expect(formatCoordinates({lat: -0.0000001, lng: 12.5})).toBe(
    '0.000000, 12.500000',
  );
});

test('a stored heading stays within 0 to 359.9', () => {
  expect([359.96, 359.94, -0.04, -90].map(normalizeHeading)).toEqual([
    0, 359.9, 0, 270,
  ]);
  fc.assert(
    fc.property(fc.double({min: -720, max: 720, noNaN: true}), headingDeg => {
      expect(normalizeHeading(headingDeg)).toBeGreaterThanOrEqual(0);
      expect(normalizeHeading(headingDeg)).toBeLessThanOrEqual(359.9);
    }),
    SEED,
  );
});

test.each([
  [359.9, 'en', '0° N'],
  [274.2, 'en', '274° W'],
  [225, 'es', '225° SO'],
])('heading %p in %s reads %s', (headingDeg, language, expected) => {
  expect(formatHeading(headingDeg, createI18n([language]).t)).toBe(expected);
});
