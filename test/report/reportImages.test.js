import {randomUUID} from 'node:crypto';
import {getLongEdge} from '@report/imageBudget';
import {exportDocument, findByClass, findByTag} from './reportDocument';
import {createReportFixture, repeatPhoto} from './reportFixture';

const MISSING = {bytes: null};
const UNDECODABLE = {bytes: new Uint8Array([1, 2, 3])};

/** A file's first byte is its detail: 1 encodes to 10 kB at full quality. */
function simulateEncoder({services, backends: {files}}) {
  const activity = {
    sourcePaths: [],
    embeddedBytes: 0,
    activeCount: 0,
    peakCount: 0,
  };
  services.imageResizer.resizeImage = async ({sourcePath, quality}) => {
    activity.sourcePaths.push(sourcePath);
    activity.peakCount = Math.max(activity.peakCount, ++activity.activeCount);
    await new Promise(resolve => setImmediate(resolve));
    const [detail] = files.get(sourcePath);
    const filePath = `/cache/${randomUUID()}.jpg`;
    files.set(
      filePath,
      new Uint8Array(Math.ceil(detail * 10000 * quality ** 0.7)).fill(detail),
    );
    activity.activeCount -= 1;
    return {filePath, width: 1024, height: 768};
  };
  services.pdfRenderer.getImageSource = async filePath => {
    activity.embeddedBytes += files.get(filePath).length;
    return `file://${filePath}`;
  };
  return activity;
}

test.each([
  [1, 1600],
  [24, 1600],
  [40, 1239],
  [120, 1024],
  [1200, 1024],
])('a job of %i photos has a long edge of %i px', (photoCount, expected) => {
  expect(getLongEdge(photoCount)).toBe(expected);
});

test.each([
  ['detailed', () => 90],
  ['detailed first', index => (index < 60 ? 90 : 5)],
  ['detailed last', index => (index < 60 ? 5 : 90)],
  ['mixed', index => 5 + ((index * 37) % 60)],
])(
  '120 photos of %s scenes use the byte budget without exceeding it',
  async (_name, getDetail) => {
    const photos = Array.from({length: 120}, (_, index) => ({
      bytes: Uint8Array.of(getDetail(index)),
    }));
    const fixture = await createReportFixture({photos});
    const activity = simulateEncoder(fixture);
    await fixture.exportJob();

    expect(activity.embeddedBytes).toBeLessThanOrEqual(12.5e6);
    expect(activity.embeddedBytes).toBeGreaterThan(8e6);
    expect(activity.peakCount).toBe(1);
    expect(
      activity.sourcePaths.filter(path => path.startsWith('/data')),
    ).toHaveLength(120);
  },
);

test('a missing or undecodable file keeps its stamp and caption, and names the fault', async () => {
  const fixture = await createReportFixture({
    photos: [{...MISSING, note: 'Loose tile'}, UNDECODABLE, {}],
  });
  const [missing, undecodable, intact] = findByClass(
    (await exportDocument(fixture)).root,
    'block',
  );

  expect(missing.textContent).toMatch(
    /The photo file is missing.*39\.781721.*Photo 1.*Loose tile/s,
  );
  expect(undecodable.textContent).toMatch(
    /This image cannot be shown.*39\.781721.*Photo 2/s,
  );
  expect(
    [missing, undecodable, intact].map(block => findByTag(block, 'img').length),
  ).toEqual([0, 0, 1]);
});

test.each([
  ['fileMissing', [MISSING]],
  ['imageUnreadable', [MISSING, UNDECODABLE]],
])('a job without any usable file rejects with %s', async (code, photos) => {
  const fixture = await createReportFixture({photos});

  await expect(fixture.exportJob()).rejects.toMatchObject({code});
  expect(fixture.readFreeExportsUsed()).toBe(0);
});

test('a disk that fills up midway fails the export instead of dropping photos', async () => {
  const fixture = await createReportFixture({photos: repeatPhoto(2)});
  const onProgress = ({completedCount}) =>
    fixture.device.setState({
      fileWriteMode: completedCount === 1 ? 'error' : 'success',
    });

  await expect(fixture.exportJob({onProgress})).rejects.toMatchObject({
    code: 'reportImagesFailed',
  });
});

test('one transient resizer failure costs no photo', async () => {
  const fixture = await createReportFixture({photos: repeatPhoto(2)});
  jest
    .spyOn(fixture.services.imageResizer, 'resizeImage')
    .mockRejectedValueOnce(new Error('Out of memory'));

  expect(findByTag((await exportDocument(fixture)).root, 'img')).toHaveLength(
    2,
  );
});
