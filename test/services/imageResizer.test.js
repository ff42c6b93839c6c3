import fs from 'node:fs';
import {imageState, writeMockImage} from '../support/libraryMocks/expoImage';
import {CACHE_DIRECTORY, DOCUMENT_DIRECTORY} from '../support/libraryMocks/fs';
import {PLATFORMS, setSuitePlatform} from '../support/libraryMocks/platform';
import {createImageResizer} from '@services/imageResizer';

const SOURCE_PATH = `${DOCUMENT_DIRECTORY}/photo #1.jpg`;

const resizeSource = options =>
  createImageResizer().resizeImage({
    sourcePath: SOURCE_PATH,
    maxLongEdge: 1600,
    format: 'jpeg',
    quality: 0.7,
    ...options,
  });

describe.each(PLATFORMS)('on %s', platform => {
  setSuitePlatform(platform);

  describe.each([false, true])('with isAnimated %s', isAnimated => {
    test.each([
      [4000, 3000, {width: 1600, height: 1200}],
      [3000, 4000, {width: 1200, height: 1600}],
      [640, 480, {width: 640, height: 480}],
    ])('resizes %d x %d to %j', async (width, height, expectedSize) => {
      writeMockImage(SOURCE_PATH, {width, height, isAnimated});
      expect(await resizeSource()).toEqual({
        filePath: expect.any(String),
        ...expectedSize,
      });
    });
  });

  test.each(['jpeg', 'png'])('saves %s at the given quality', async format => {
    writeMockImage(SOURCE_PATH, {width: 40, height: 30});
    const {filePath} = await resizeSource({format, quality: 0.5});
    expect(JSON.parse(fs.readFileSync(filePath))).toMatchObject({
      format,
      compress: 0.5,
    });
  });

  test('never holds a photo at full size, and keeps no copy', async () => {
    writeMockImage(SOURCE_PATH, {width: 16000, height: 12000});
    await resizeSource();
    expect(imageState.fullSizeDecodeCount).toBe(0);
    expect(imageState.unreleasedObjects.size).toBe(0);
    expect(imageState.diskCacheUris).toEqual([]);
  });

  test('rejects a missing or undecodable source', async () => {
    await expect(resizeSource()).rejects.toThrow();
    fs.writeFileSync(SOURCE_PATH, 'not an image');
    await expect(resizeSource()).rejects.toThrow();
  });

  test('releases its bitmaps when the write fails', async () => {
    writeMockImage(SOURCE_PATH, {width: 40, height: 30});
    fs.rmdirSync(CACHE_DIRECTORY);
    await expect(resizeSource()).rejects.toThrow();
    expect(imageState.unreleasedObjects.size).toBe(0);
  });
});
