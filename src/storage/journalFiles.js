import {ignoreError} from '@domain/errors';
import {KEYS} from './keys';
import {parseRecord} from './schema';

const getFileName = ({photo, temporaryPath}) =>
  temporaryPath ? `${photo.id}.json` : `${photo.id}.exposure.json`;

const compareTakenAt = (a, b) =>
  Date.parse(a.photo.takenAt) - Date.parse(b.photo.takenAt);

/**
 * Journal entries as files. A file write is not atomic, so each state of an
 * entry has its own file, and a complete file is never written again.
 */
export function createJournalFiles({files, events}) {
  const directory = files.resolvePath('journal');
  const isCompleteByName = new Map();

  async function writeEntry(entry) {
    const name = getFileName(entry);
    if (isCompleteByName.get(name)) {
      return;
    }
    const text = JSON.stringify({[entry.photo.id]: entry});
    isCompleteByName.set(name, false);
    await files.makeDirectory(directory);
    await files.writeBytes(
      `${directory}/${name}`,
      new TextEncoder().encode(text),
    );
    isCompleteByName.set(name, true);
  }

  async function readFile(name) {
    const path = `${directory}/${name}`;
    const length = (await files.getFileInfo(path))?.sizeBytes;
    if (!length) {
      return [];
    }
    const bytes = await files.readBytes(path, {offset: 0, length});
    const entryMap = parseRecord(KEYS.journal, new TextDecoder().decode(bytes));
    isCompleteByName.set(name, Boolean(entryMap));
    if (!entryMap) {
      events.emit('recordUnreadable', KEYS.journal);
      await files.moveFile(path, `${path}.unreadable`).catch(ignoreError);
    }
    return Object.values(entryMap ?? {});
  }

  async function readEntries() {
    const names = (await files.listDirectory(directory)).filter(name =>
      name.endsWith('.json'),
    );
    return (await Promise.all(names.map(readFile))).flat().sort(compareTakenAt);
  }

  async function removeEntries(photoIds) {
    for (const name of [...isCompleteByName.keys()]) {
      if (photoIds.some(id => name.startsWith(`${id}.`))) {
        await files.deletePath(`${directory}/${name}`);
        isCompleteByName.delete(name);
      }
    }
  }

  return {writeEntry, readEntries, removeEntries};
}
