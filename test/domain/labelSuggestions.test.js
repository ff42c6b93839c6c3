import {listRecentLabels, suggestLabels} from '@domain/labelSuggestions';

/** `labels` are in the order in which they were applied. */
function getSuggestions(labels, typedText, excludedPhotoId) {
  const photos = labels.map((label, index) => ({
    id: `photo-${index}`,
    label,
    labelSequenceNumber: index + 1,
  }));
  return suggestLabels(listRecentLabels(photos, excludedPhotoId), typedText);
}

test('offers the five most recent distinct labels before anything is typed', () => {
  expect(getSuggestions([...'ABCDEF', '', 'B'], '')).toEqual([...'BFEDC']);
});

test('matches by prefix only', () => {
  expect(getSuggestions(['Kitchen sink', 'Skirting'], 'Ki')).toEqual([
    'Kitchen sink',
  ]);
});

test.each([
  ['Baño', ' BAN '],
  ['Salon', 'saló'],
  ['Straße', 'strass'],
  ['Κουζίνα', 'κουζι'],
  ['مَطبخ', 'مط'],
  ['주방', '주'],
])('%s matches %p', (label, typedText) => {
  expect(getSuggestions([label, 'Other'], typedText)).toEqual([label]);
});

test('spellings of one label count once, as last used', () => {
  expect(getSuggestions(['salon', 'SALÓN', 'Salón'], '')).toEqual(['Salón']);
});

test('leaves out the text of the edited photo', () => {
  expect(getSuggestions(['Kitchen', 'Kit'], 'Ki', 'photo-1')).toEqual([
    'Kitchen',
  ]);
});
