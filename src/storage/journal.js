import {ignoreError} from '@domain/errors';
import {createJournalFiles} from './journalFiles';
import {createKeyLocks} from './keyLocks';
import {KEYS} from './keys';
import {createRecordMap} from './recordMap';

/**
 * Photos whose record is not stored yet, as `{photo, temporaryPath}` entries.
 * When the key-value store refuses an entry it goes to a file, because the same
 * fault will refuse the record, and a restart would then lose the measured values.
 */
export function createJournal({records, files, events}) {
  const entryMap = createRecordMap(records, KEYS.journal);
  const entryFiles = createJournalFiles({files, events});
  const runExclusive = createKeyLocks();

  /** Never rejects: a failed journal write must not abort the capture. */
  function writeEntry(entry) {
    return entryMap
      .writeEntry(entry.photo.id, entry)
      .catch(() => entryFiles.writeEntry(entry))
      .catch(ignoreError);
  }

  async function readEntries() {
    const storedEntries = await entryMap.readEntries();
    const fileEntries = await entryFiles.readEntries();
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
    await entryFiles.removeEntries(photoIds);
  }

  return {
    readEntries,
    writeEntry: entry =>
      runExclusive([entry.photo.id], () => writeEntry(entry)),
    waitForWrites: photoId => runExclusive([photoId], () => {}),
    removeEntries: photoIds =>
      runExclusive(photoIds, () => removeEntries(photoIds)),
  };
}
