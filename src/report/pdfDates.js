const WINDOW_BYTES = 16 * 1024;
const TRAILER_BYTES = 1024;

// A date is either an entry of the Info dictionary or an object that it refers to.
const DATE_PATTERN = /(\/CreationDate|\/ModDate|obj)\s*\(D:\d{4}[\dZ+'-]*\)/g;

async function readText(files, filePath, offset, length) {
  const bytes = await files.readBytes(filePath, {offset, length});
  return Array.from(bytes, byte => String.fromCharCode(byte)).join('');
}

/** Offset of the cross-reference table, which follows the last object. */
async function findBodyEnd(files, filePath) {
  const {sizeBytes} = await files.getFileInfo(filePath);
  const offset = Math.max(0, sizeBytes - TRAILER_BYTES);
  const trailer = await readText(files, filePath, offset, TRAILER_BYTES);
  return Number(/startxref\s+(\d+)/.exec(trailer)?.[1] ?? sizeBytes);
}

async function eraseWindowDates(files, filePath, offset) {
  const text = await readText(files, filePath, offset, WINDOW_BYTES);
  for (const match of text.matchAll(DATE_PATTERN)) {
    const replacement = match[1] === 'obj' ? 'obj null' : '';
    const bytes = new TextEncoder().encode(replacement.padEnd(match[0].length));
    await files.overwriteBytes(filePath, bytes, offset + match.index);
  }
}

/**
 * Blanks the dates in a PDF's metadata in place, which keeps its offsets valid.
 * Chromium writes the Info dictionary as the first object, and iOS as the last.
 */
export async function erasePdfDates(files, filePath) {
  const bodyEnd = await findBodyEnd(files, filePath);
  await eraseWindowDates(files, filePath, 0);
  await eraseWindowDates(files, filePath, Math.max(0, bodyEnd - WINDOW_BYTES));
}
