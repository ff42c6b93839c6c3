import {splitGraphemes} from 'unicode-segmenter/grapheme';

// A code unit takes at most 3 UTF-8 bytes, which leaves room for a suffix in 255.
const MAX_BASE_NAME_LENGTH = 70;
const FALLBACK_BASE_NAME = 'Stampline';

// Control codes, direction overrides, and what file systems and URLs reserve.
const RESERVED_PATTERN =
  /[^ -~\u00a0-\uffff]|[\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#]/g;

/** Turns user text into a file name, without extension, that is valid on any system. */
export function toBaseName(text) {
  const cleanText = text
    .replace(RESERVED_PATTERN, ' ')
    .replace(/\.{2,}/g, ' ')
    .replace(/\s+/g, ' ');
  let baseName = '';
  for (const character of splitGraphemes(cleanText)) {
    if (baseName.length + character.length > MAX_BASE_NAME_LENGTH) {
      break;
    }
    baseName += character;
  }
  return baseName.replace(/^[ .]+|[ .]+$/g, '') || FALLBACK_BASE_NAME;
}

export const getFileName = path => path.slice(path.lastIndexOf('/') + 1);

export const getParentDirectory = path => path.slice(0, path.lastIndexOf('/'));

export const getExtension = path => path.slice(path.lastIndexOf('.') + 1);
