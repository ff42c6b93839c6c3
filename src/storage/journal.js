import {ignoreError} from '@domain/errors';
import {createKeyLocks} from './keyLocks';
import {KEYS} from './keys';
import {createRecordMap} from './recordMap';
import {parseRecord} from './schema';

/**
 * Photos whose record is not stored yet, as `{photo, temporaryPath}` entries.
 * When the key-value store refuses an entry it goes to a file, because the same
 * fault will refuse the record, and a restart would then lose the measured values.
 */
export function createJournal({records, files}) {
  const entryMap = createRecordMap(records, KEYS.journal);
  const directory = files.resolvePath('journal');
  const fileEntryIds = new Set();
  const runExclusive = createKeyLocks();
  const getEntryPath = photoId => `${directory}/${photoId}.json`;

  async function writeEntryFile(photoId, entry) {
    const text = JSON.stringify({[photoId]: entry});
    fileEntryIds.add(photoId);
    await files.makeDirectory(directory);
    await files.writeBytes(
      getEntryPath(photoId),
      new TextEncoder().encode(text),
    );
  }

  async function readEntryFile(fileName) {
    const path = `${directory}/${fileName}`;
    const length = (await files.getFileInfo(path))?.sizeBytes;
    if (!length) {
      return [];
    }
    const bytes = await files.readBytes(path, {offset: 0, length});
    const text = new TextDecoder().decode(bytes);
    return Object.values(parseRecord(KEYS.journal, text) ?? {});
  }

  /** Never rejects: a failed journal write must not abort the capture. */
  function writeEntry(entry) {
    return entryMap
      .writeEntry(entry.photo.id, entry)
      .catch(() => writeEntryFile(entry.photo.id, entry))
      .catch(ignoreError);
  }

  async function readEntries() {
    const storedEntries = await entryMap.readEntries();
    const fileNames = await files.listDirectory(directory);
    const fileEntries = (await Promise.all(fileNames.map(readEntryFile)))
      .flat()
      .sort(
        (a, b) => Date.parse(a.photo.takenAt) - Date.parse(b.photo.takenAt),
      );
    fileEntries.forEach(entry => fileEntryIds.add(entry.photo.id));
    const entriesById = new Map();
    for (const entry of [...storedEntries, ...fileEntries]) {
      if (!entriesById.get(entry.photo.id)?.temporaryPath) {
        entriesById.set(entry.photo.id, entry);
      }
    }
    return [...entriesById.values()];
  }

  async function removeEntries(photoIds) {
    await entryMap.removeEntries(photoIds);
    for (const photoId of photoIds.filter(id => fileEntryIds.has(id))) {
      await files.deletePath(getEntryPath(photoId));
      fileEntryIds.delete(photoId);
    }
  }

  return {
    readEntries,
    writeEntry: entry =>
      runExclusive([entry.photo.id], () => writeEntry(entry)),
    removeEntries: photoIds =>
      runExclusive(photoIds, () => removeEntries(photoIds)),
  };
}
