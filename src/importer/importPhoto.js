import uuid from 'react-native-uuid';
import {getEmptyAddress} from '@domain/address';
import {AppError, ignoreError} from '@domain/errors';
import {PHOTO_DEFAULTS} from '@domain/photo';
import {toIsoString} from '@domain/time';
import {getPhotoPath} from '@storage/paths';
import {inspectImage} from './inspectImage';

/** The picker delivers a new copy, so the file's own date is the time of the import. */
function getImportDate(clock) {
  const {epochMs, tzId, utcOffsetMin} = clock.readTime();
  return {
    dateSource: 'import',
    takenAt: toIsoString(epochMs),
    tzId,
    utcOffsetMin,
  };
}

function buildImportedPhoto({jobId, metadata, clock}) {
  const {extension, pixelWidth, pixelHeight, date, position} = metadata;
  const id = uuid.v4();
  const photo = {
    ...PHOTO_DEFAULTS,
    id,
    jobId,
    filePath: getPhotoPath(id, extension),
    source: 'imported',
    pixelWidth,
    pixelHeight,
    ...(date ?? getImportDate(clock)),
    ...position,
  };
  return {...photo, ...getEmptyAddress(photo)};
}

async function storePhoto({files, journal, photos}, photo, temporaryPath) {
  await journal.writeEntry({photo, temporaryPath});
  if (!(await files.storeFile(temporaryPath, photo.filePath))) {
    throw new AppError(
      'pickerFailed',
      `No file exists at temporaryPath "${temporaryPath}"`,
    );
  }
  const storedPhoto = await photos.insertPhoto(photo);
  // Recovery removes an entry whose record exists, so this cannot fail the import.
  await journal.removeEntries([photo.id]).catch(ignoreError);
  return storedPhoto;
}

async function addPhotoToJob(storage, photo, temporaryPath) {
  if (!(await storage.jobs.findJob(photo.jobId))) {
    throw new AppError('jobMissing', `No job has jobId "${photo.jobId}"`);
  }
  try {
    return await storePhoto(storage, photo, temporaryPath);
  } catch (error) {
    // Removes whichever of the file, journal entry, index entry and record exist.
    await storage.deletions.deletePhoto(photo).catch(ignoreError);
    throw error;
  }
}

/**
 * Moves the picker's temporary file at `filePath` into the job unchanged, and
 * resolves to the stored Photo. A failure leaves nothing, not even that file.
 */
export async function importPhoto(
  {storage, jobLifecycle, clock},
  {jobId, filePath},
) {
  try {
    const metadata = await inspectImage(storage.files, filePath);
    const photo = buildImportedPhoto({jobId, metadata, clock});
    return await jobLifecycle.runInOrder(() =>
      addPhotoToJob(storage, photo, filePath),
    );
  } catch (error) {
    await storage.files.deletePath(filePath).catch(ignoreError);
    throw error;
  }
}
