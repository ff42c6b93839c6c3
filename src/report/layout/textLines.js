import {splitGraphemes} from 'unicode-segmenter/grapheme';

// Upper bounds, in em, of a character's width in the phones' system fonts. The
// web view wraps the text itself, into at most as many lines as these give.
const WIDTH_CLASSES = [
  [/[ !',.:;ijl]/, 0.3],
  [/[()Ifrt]/, 0.42],
  [/[%@MWmw]/, 1.02],
  [/[a-z\dà-åç-ÿ]/, 0.62],
  [/[ -~]/, 0.8],
  [/[\u0300-\u036f]|\u200d|\ufe0f/, 0],
  [/[\u0620-\u064a]/, 0.95],
  [/[\u00a0-\u017f\u0370-\u045f\u0590-\u05ff]/, 1.1],
  [/[\u3000-\u9fff\uac00-\ud7af\uff00-\uffef]/, 1.1],
  [/\ufdfd/, 12],
  [/[\u102a\u2e3a\u2e3b\ua9c1-\ua9c5\ufd50-\ufdfc]/, 3.5],
  [/[\u0b94\u0bf5\u0bf8\u0d10\u0d5d\u0d78\u17d8\u1b46\u1b4b]/, 2.4],
  // Historic scripts such as cuneiform, by their high surrogate.
  [/^[\ud800-\ud811]/, 5],
];
const DEFAULT_WIDTH_EM = 1.7;
const BOLD_FACTOR = 1.1;

function getTextWidthEm(text) {
  let widthEm = 0;
  for (const character of text) {
    const widthClass = WIDTH_CLASSES.find(([range]) => range.test(character));
    widthEm += widthClass?.[1] ?? DEFAULT_WIDTH_EM;
  }
  return widthEm;
}

function wrapParagraph(paragraph, maxWidthEm) {
  const lines = [''];
  let lineWidthEm = 0;

  function breakUnlessFits(text) {
    if (lineWidthEm > 0 && lineWidthEm + getTextWidthEm(text) > maxWidthEm) {
      lines.push('');
      lineWidthEm = 0;
    }
  }

  for (const word of paragraph.match(/[^ ]+ *| +/g) ?? []) {
    // As in CSS, a word that exceeds a line starts a new one before it is split.
    breakUnlessFits(word);
    const isTooWide = getTextWidthEm(word) > maxWidthEm;
    for (const piece of isTooWide ? splitGraphemes(word) : [word]) {
      breakUnlessFits(piece);
      lines[lines.length - 1] += piece;
      lineWidthEm += getTextWidthEm(piece);
    }
  }
  return lines;
}

/**
 * Splits `text` into lines that each fit `width`. The last line of a paragraph
 * ends in "\n", so any run of lines joins back into the text as typed.
 */
export function splitLines(text, {fontSize, isBold}, width) {
  const maxWidthEm = width / fontSize / (isBold ? BOLD_FACTOR : 1);
  return (text ? text.split('\n') : []).flatMap(paragraph => {
    const lines = wrapParagraph(paragraph, maxWidthEm);
    return [...lines.slice(0, -1), `${lines.at(-1)}\n`];
  });
}

export const getTextHeight = (text, style, width) =>
  splitLines(text, style, width).length * style.lineHeight;
