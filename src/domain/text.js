import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';
import {TEXT_LIMITS} from '@constants/limits';

/** The one definition of length for counters, fields and storage. */
export const countCharacters = text => countGraphemes(text);

// A grapheme cluster has at least one code unit, so short text needs no segmentation.
const isWithinLimit = (text, limit) =>
  text.length <= limit || countCharacters(text) <= limit;

const splitCharacters = text => Array.from(splitGraphemes(text));

function truncateText(text, limit) {
  return isWithinLimit(text, limit)
    ? text
    : splitCharacters(text).slice(0, limit).join('');
}

function countCommonPrefix(left, right) {
  const index = left.findIndex((value, offset) => value !== right[offset]);
  return index === -1 ? left.length : index;
}

/**
 * Applies `limit` to an edit by cutting the inserted part, so that typing or
 * pasting in the middle of a full field never removes the words after it.
 */
export function limitEdit(previousText, nextText, limit) {
  if (isWithinLimit(nextText, limit)) {
    return nextText;
  }
  const previous = splitCharacters(previousText);
  const next = splitCharacters(nextText);
  const prefixLength = countCommonPrefix(previous, next);
  const suffixLength = countCommonPrefix(
    previous.slice(prefixLength).reverse(),
    next.slice(prefixLength).reverse(),
  );
  return [
    ...next.slice(0, limit - suffixLength),
    ...next.slice(next.length - suffixLength),
  ].join('');
}

export function normalizeLine(text, limit) {
  const line = text.replace(/[\t-\r\u0085\u2028\u2029]+/g, ' ').trim();
  return truncateText(line, limit).trim();
}

export const normalizeLabel = text => normalizeLine(text, TEXT_LIMITS.label);

export const normalizeNote = text =>
  truncateText(text.replace(/\r\n?/g, '\n'), TEXT_LIMITS.note);
