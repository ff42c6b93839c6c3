const MAX_SUGGESTION_COUNT = 5;

// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Other
// combining marks, such as Devanagari vowels, distinguish words and must stay.
const ACCENT_PATTERN = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u0652]/g;

// Upper case folds "ß" and the final sigma, which lower case does not.
const getMatchKey = text =>
  text.trim().toUpperCase().normalize('NFD').replace(ACCENT_PATTERN, '');

/** Distinct labels of `photos`, most recently applied first, in their latest spelling. */
export function listRecentLabels(photos, excludedPhotoId) {
  const labels = photos
    .filter(photo => photo.label !== '' && photo.id !== excludedPhotoId)
    .sort((a, b) => b.labelSequenceNumber - a.labelSequenceNumber)
    .map(photo => photo.label);
  const labelsByKey = new Map();
  for (const label of new Set(labels)) {
    const matchKey = getMatchKey(label);
    if (!labelsByKey.has(matchKey)) {
      labelsByKey.set(matchKey, {label, matchKey});
    }
  }
  return [...labelsByKey.values()];
}

export function suggestLabels(recentLabels, typedText) {
  const prefix = getMatchKey(typedText);
  return recentLabels
    .filter(({matchKey}) => matchKey.startsWith(prefix))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({label}) => label);
}
