import {HOUR_MS} from '@constants/limits';
import {buildVisitHistory, detectNewVisit} from '@domain/newVisit';
import {
  addMilliseconds,
  CAPTURE_TIME,
  createPhoto,
  moveNorth,
} from '../support/records';

const NO_FIX = {lat: null, lng: null, accuracyM: null};
const takeAfter = durationMs => ({
  takenAt: addMilliseconds(CAPTURE_TIME, durationMs),
});

function detectVisit(storedFields, liveFields) {
  const photos = storedFields.map((fields, sortIndex) =>
    createPhoto({...fields, sortIndex}),
  );
  return detectNewVisit(buildVisitHistory(photos), createPhoto(liveFields));
}

test('a pause counts from over 8 hours', () => {
  expect(detectVisit([{}], takeAfter(8 * HOUR_MS))).toBeNull();
  expect(detectVisit([{}], takeAfter(8 * HOUR_MS + 1))).toEqual({
    reason: 'time',
    captureCount: 0,
    firstSortIndex: 1,
  });
});

test('a distance counts from over 250 m beyond both accuracies', () => {
  expect(
    detectVisit([NO_FIX, {}], {...moveNorth(295), accuracyM: 40}),
  ).toBeNull();
  expect(
    detectVisit([NO_FIX, {}], {...moveNorth(297), accuracyM: 40}).reason,
  ).toBe('distance');
});

test('the offer stays after further captures, and takes them along', () => {
  const nextDay = takeAfter(20 * HOUR_MS);
  expect(detectVisit([{}, nextDay, nextDay], nextDay)).toMatchObject({
    captureCount: 2,
    firstSortIndex: 1,
  });
  expect(detectVisit([{}, {}, moveNorth(900), NO_FIX], NO_FIX)).toMatchObject({
    captureCount: 2,
    firstSortIndex: 2,
  });
});

test('returning to the site ends the offer', () => {
  expect(detectVisit([{}, moveNorth(900)], {})).toBeNull();
});

test('imports and empty jobs cause no offer', () => {
  const oldImport = {
    source: 'imported',
    ...moveNorth(9000),
    ...takeAfter(-99 * HOUR_MS),
  };
  expect(detectVisit([oldImport], {})).toBeNull();
  expect(detectVisit([], {})).toBeNull();
});
