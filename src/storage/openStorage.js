import EventEmitter from 'eventemitter3';
import {AppError, ignoreError} from '@domain/errors';
import {toIsoString} from '@domain/time';
import {createDeletions} from './deletions';
import {createExportRepository} from './exportRepository';
import {createFileStore} from './fileStore';
import {createJobRepository} from './jobRepository';
import {createJournal} from './journal';
import {KEYS} from './keys';
import {createPhotoIndexes} from './photoIndexes';
import {createPhotoRepository} from './photoRepository';
import {createRecordStore} from './recordStore';
import {SCHEMA_VERSION} from './schema';
import {createSettingsRepository} from './settingsRepository';
import {createTextAutosaver} from './textAutosaver';

function createRepositories({records, fileSystem, clock, events}) {
  const context = {
    records,
    events,
    files: createFileStore(fileSystem),
    indexes: createPhotoIndexes({records}),
    deletedIds: new Set(),
    getTimestamp: () => toIsoString(clock.readTime().epochMs),
  };
  const photos = createPhotoRepository(context);
  const jobs = createJobRepository({...context, photos});
  const journal = createJournal(context);
  const exportLogs = createExportRepository(context);
  return {
    files: context.files,
    settings: createSettingsRepository(context),
    photos,
    jobs,
    journal,
    exportLogs,
    deletions: createDeletions({...context, journal, jobs, exportLogs}),
    autosaver: createTextAutosaver({photos, events}),
  };
}

/** Reads only what the shutter needs. Changes are published on `events`. */
export async function openStorage(
  {keyValueStore, fileSystem, clock},
  events = new EventEmitter(),
) {
  const records = createRecordStore(keyValueStore, events);
  // One round trip fills the cache for every read below but the current job.
  const [schemaVersion] = await records.readRecords([
    KEYS.schemaVersion,
    KEYS.settings,
    KEYS.tombstones,
    KEYS.journal,
  ]);
  if (schemaVersion > SCHEMA_VERSION) {
    throw new AppError(
      'newerSchema',
      `Stored schemaVersion ${schemaVersion} exceeds ${SCHEMA_VERSION}`,
    );
  }
  // An absent version reads as 1, so a full disk does not prevent the start.
  records
    .updateRecord(KEYS.schemaVersion, () => SCHEMA_VERSION)
    .catch(ignoreError);

  const storage = createRepositories({records, fileSystem, clock, events});
  await storage.deletions.resumeDeletions();
  await storage.settings.loadSettings();
  const {currentJobId} = storage.settings.getSettings();
  if (currentJobId) {
    await storage.jobs.loadJob(currentJobId);
  }
  return storage;
}
