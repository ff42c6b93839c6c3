import {BLOCK_GAP, COLUMN_GAP, TEXT_GAP, TEXT_STYLES} from './metrics';
import {layOutFrame} from './photoFrame';
import {getTextHeight, splitLines} from './textLines';

const PHOTOS_PER_PAGE = 2;
const MIN_NOTE_LINE_COUNT = 3;

const {body, heading, overline} = TEXT_STYLES;

/** Keeps at most two empty lines in a row, so that white space cannot fill a page. */
const collapseEmptyLines = note =>
  note
    .split(/[\n-\r\u0085\u2028\u2029]/)
    .map(line => line.trimEnd())
    .join('\n')
    .replace(/^\n+|\n+$/g, '')
    .replace(/\n{4,}/g, '\n\n\n');

/** Height of a caption's number and label, with the gap above its note. */
const getHeadingHeight = (label, width) =>
  overline.lineHeight + getTextHeight(label, heading, width) + TEXT_GAP;

/** Adds a block with as many of `lines` as fit below `topHeight`, and returns the rest. */
function addNoteLines(pageList, lines, topHeight, createBlock) {
  const minLineCount = Math.min(lines.length, MIN_NOTE_LINE_COUNT);
  pageList.reserveHeight(topHeight + minLineCount * body.lineHeight);
  const freeHeight = pageList.getFreeHeight() - topHeight;
  const pageLines = lines.slice(0, Math.floor(freeHeight / body.lineHeight));
  pageList.addBlock(
    createBlock(pageLines.join('')),
    topHeight + pageLines.length * body.lineHeight,
  );
  return lines.slice(pageLines.length);
}

/** Puts the caption below the photo, from where its note can run over pages. */
function addStackedEntry(pageList, entry, width) {
  let lines = addNoteLines(
    pageList,
    splitLines(entry.note, body, width),
    Math.ceil(entry.frame.height) +
      TEXT_GAP +
      getHeadingHeight(entry.photo.label, width),
    note => ({entry: {...entry, note, isStacked: true}}),
  );
  while (lines.length > 0) {
    lines = addNoteLines(
      pageList,
      lines,
      getHeadingHeight('', width),
      note => ({continuation: {number: entry.number, note}}),
    );
  }
}

function addEntry(pageList, entry, contentWidth) {
  const {frame, photo, note} = entry;
  const captionWidth = contentWidth - frame.width - COLUMN_GAP;
  const isCaptionBeside =
    !frame.isPanorama &&
    getHeadingHeight(photo.label, captionWidth) +
      getTextHeight(note, body, captionWidth) <=
      frame.height;
  if (isCaptionBeside) {
    pageList.addBlock({entry: {...entry, isStacked: false}}, frame.height);
  } else {
    addStackedEntry(pageList, entry, contentWidth);
  }
}

/** Adds every photo to the empty `pageList`, at a size of which two fit its first page. */
export function addPhotoBlocks(pageList, {entries, paper: {contentWidth}}) {
  const maxHeight =
    Math.floor((pageList.getFreeHeight() - BLOCK_GAP) / PHOTOS_PER_PAGE) - 1;
  for (const entry of entries) {
    const photoBlocks = pageList.pages.at(-1).filter(block => block.entry);
    if (photoBlocks.length === PHOTOS_PER_PAGE) {
      pageList.startPage();
    }
    const frame = layOutFrame(entry, {contentWidth, maxHeight});
    const note = collapseEmptyLines(entry.photo.note);
    addEntry(pageList, {...entry, frame, note}, contentWidth);
  }
}
