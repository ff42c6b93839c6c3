import fc from 'fast-check';
import {toBaseName} from '@domain/fileName';
import {
  countCharacters,
  limitEdit,
  normalizeLabel,
  normalizeNote,
} from '@domain/text';

const FAMILY = '👨‍👩‍👧‍👦';
const anyText = fc.string({unit: 'grapheme', maxLength: 120, size: 'max'});

test.each([
  [FAMILY, 1],
  ['e\u0301', 1],
  ['🇲🇽🇺🇸', 2],
  ['مطبخ', 4],
])('%s counts as %p characters', (text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

test('a label is one trimmed line of at most 40 whole characters', () => {
  expect(normalizeLabel('  Kitchen\r\nsink ')).toBe('Kitchen sink');
  expect(normalizeLabel(FAMILY.repeat(41))).toBe(FAMILY.repeat(40));
});

test('a note keeps its line breaks and markup', () => {
  expect(normalizeNote('<b>one</b>\r\n\r\n two ')).toBe('<b>one</b>\n\n two ');
  expect(normalizeNote('x'.repeat(1001))).toHaveLength(1000);
});

test.each([
  ['', 'abcdefg', 'abcde'],
  ['abcde', 'abXcde', 'abcde'],
  ['ade', 'aXYZde', 'aXYde'],
  ['aaaaa', 'aaaaaa', 'aaaaa'],
  ['de', 'WXYZde', 'WXYde'],
])(
  'editing %p to %p with limit 5 gives %p',
  (previousText, nextText, expected) => {
    expect(limitEdit(previousText, nextText, 5)).toBe(expected);
  },
);

test('an edit never exceeds its limit', () => {
  fc.assert(
    fc.property(anyText, anyText, (previousText, nextText) => {
      const text = limitEdit(normalizeLabel(previousText), nextText, 40);
      expect(countCharacters(text)).toBeLessThanOrEqual(40);
    }),
    {seed: 40},
  );
});

test.each([
  ['2025-03-14 – Calle Ñandú', '2025-03-14 – Calle Ñandú'],
  ['../../a/b: "c" <d>?', 'a b c d'],
  [' .. ', 'Stampline'],
])('title %p gives file name %p', (title, expected) => {
  expect(toBaseName(title)).toBe(expected);
});

test('a file name leaves room for a suffix within 255 bytes', () => {
  expect(Buffer.byteLength(toBaseName('漢'.repeat(200)))).toBeLessThanOrEqual(
    210,
  );
});
