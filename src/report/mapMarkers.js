import {getDistanceM, hasPosition} from '@domain/position';

// The Maps Static API takes one of these characters as a marker's label.
const MARKER_LABELS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789';
const MIN_RADIUS_M = 10;
const RADIUS_GROWTH_FACTOR = 1.25;

// Pins that are closer than this fraction of the mapped extent hide each other.
const RADIUS_PER_EXTENT = 1 / 25;

function groupByDistance(entries, radiusM) {
  const groups = [];
  for (const entry of entries) {
    const nearbyGroup = groups.find(
      ([first]) => getDistanceM(first.photo, entry.photo) <= radiusM,
    );
    if (nearbyGroup) {
      nearbyGroup.push(entry);
    } else if (groups.length < MARKER_LABELS.length) {
      groups.push([entry]);
    } else {
      return groupByDistance(entries, radiusM * RADIUS_GROWTH_FACTOR);
    }
  }
  return groups;
}

/** A marker has the measured position of its first photo, never an average. */
export function buildMarkers(entries) {
  const located = entries.filter(({photo}) => hasPosition(photo));
  const extentM = Math.max(
    ...located.map(({photo}) => getDistanceM(located[0].photo, photo)),
  );
  const radiusM = Math.max(MIN_RADIUS_M, extentM * RADIUS_PER_EXTENT);
  return groupByDistance(located, radiusM).map((group, index) => ({
    label: MARKER_LABELS[index],
    lat: group[0].photo.lat,
    lng: group[0].photo.lng,
    photoNumbers: group.map(entry => entry.number),
  }));
}

/** Returns "1–3, 7" for the ascending `numbers` 1, 2, 3 and 7. */
export function formatNumberRanges(numbers) {
  const starts = numbers.filter((value, i) => numbers[i - 1] !== value - 1);
  const ends = numbers.filter((value, i) => numbers[i + 1] !== value + 1);
  return starts
    .map((start, i) => (start === ends[i] ? start : `${start}–${ends[i]}`))
    .join(', ');
}
