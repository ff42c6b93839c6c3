import {readFileSync} from 'node:fs';
import path from 'node:path';
import {getExtension} from '@domain/fileName';
import {formatLocalTime} from '@domain/time';
import {openStorage} from '@storage/openStorage';
import {createImportContext} from './createImportContext';

// A directory of real photos, with their values in expected.json.
const CORPUS_DIRECTORY = process.env.PHOTO_CORPUS_DIRECTORY;

const readCorpusFile = name => readFileSync(path.join(CORPUS_DIRECTORY, name));

const matchCoordinate = degrees =>
  degrees === null ? null : expect.closeTo(degrees, 5);

function getExpectedDate({localDateTime, dateTag, utcOffsetMin}) {
  if (localDateTime === null) {
    return {dateSource: 'import'};
  }
  const dateSource = dateTag === 'ModifyDate' ? 'file' : 'exif';
  return {dateSource, localDateTime, utcOffsetMin, tzId: null};
}

function defineCorpusTests(expected) {
  let context;
  let bytes;
  let photo;

  beforeEach(async () => {
    context = await createImportContext();
    bytes = readCorpusFile(expected.file);
    photo = await context.importBytes(bytes);
  });

  test('gives the expected date, position, upright size and type', () => {
    expect({
      ...photo,
      localDateTime: formatLocalTime(
        photo.takenAt,
        photo.utcOffsetMin,
        'YYYY-MM-DDTHH:mm:ss',
      ),
      extension: getExtension(photo.filePath),
    }).toMatchObject({
      ...getExpectedDate(expected),
      lat: matchCoordinate(expected.lat),
      lng: matchCoordinate(expected.lng),
      pixelWidth: expected.width,
      pixelHeight: expected.height,
      extension: expected.format.replace('jpeg', 'jpg'),
    });
  });

  test('takes a label and a note, and keeps its bytes', async () => {
    const text = {label: 'North wall', note: 'Crack above the door'};
    await context.storage.photos.updatePhotoText({[photo.id]: text});

    const reopenedStorage = await openStorage(context.services);
    expect(await reopenedStorage.photos.findPhoto(photo.id)).toEqual({
      ...photo,
      ...text,
      labelSequenceNumber: 1,
    });
    expect(bytes.equals(context.getStoredBytes(photo))).toBe(true);
  });
}

if (CORPUS_DIRECTORY) {
  describe.each(JSON.parse(readCorpusFile('expected.json')))(
    '$file',
    expected => defineCorpusTests(expected),
  );
} else {
  test.todo('set PHOTO_CORPUS_DIRECTORY to import a corpus of real photos');
}
