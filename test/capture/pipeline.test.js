import {createHash} from 'node:crypto';
import {
  retryUnsavedCaptures,
  setCameraLabel,
  setCameraState,
} from '@redux/thunks/captureThunks';
import {closeJob, deleteJob, openJob} from '@redux/thunks/jobThunks';
import {moveNorth} from '../support/records';
import {advanceTime, startTestApp} from '../support/startTestApp';

beforeEach(() => jest.useFakeTimers({now: Date.parse('2025-03-15T04:30:00Z')}));
afterEach(() => jest.clearAllTimers());

test('a capture at 23:30 in Chicago is stored whole, in a job named for the local date', async () => {
  const app = await startTestApp({headingDeg: 359.96});
  const photo = await app.takePhoto();
  const bytes = app.backends.files.get(
    `${app.services.fileSystem.dataDirectory}/${photo.filePath}`,
  );
  expect(photo).toMatchObject({
    takenAt: '2025-03-15T04:30:00.000Z',
    tzId: 'America/Chicago',
    utcOffsetMin: -300,
    lat: 39.781721,
    accuracyM: 6,
    headingDeg: 0,
    addressSource: 'geocoded',
    pixelWidth: 1200,
    pixelHeight: 1600,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  });
  expect(app.readJobs()).toMatchObject([{title: '2025-03-14 – Alder Street'}]);
});

test('30 quick presses give 30 photos, in order, in one job', async () => {
  const app = await startTestApp({captureDelayMs: 400});
  const labels = Array.from({length: 30}, (_, index) => `Press ${index}`);
  for (const label of labels) {
    app.dispatch(setCameraLabel(label));
    app.pressShutter();
  }
  await advanceTime(30 * 400);
  expect(app.readPhotos()).toMatchObject(
    labels.map((label, sortIndex) => ({label, sortIndex})),
  );
  expect(app.readJobs()).toHaveLength(1);
  expect(app.device.getActivity().hapticCount).toBe(30);
});

test('values are sampled at each exposure, not at the press or the arrival of the file', async () => {
  const app = await startTestApp({captureDelayMs: 2000, headingDeg: 10});
  app.pressShutter();
  app.pressShutter();
  await advanceTime(1000);
  app.device.setState({
    headingDeg: 200,
    timeZone: 'Asia/Kolkata',
    locationFix: {...moveNorth(500), accuracyM: 35},
  });
  await advanceTime(3000);
  expect(app.readPhotos()).toMatchObject([
    {
      takenAt: '2025-03-15T04:30:00.000Z',
      headingDeg: 10,
      accuracyM: 6,
      utcOffsetMin: -300,
    },
    {
      takenAt: '2025-03-15T04:30:02.000Z',
      headingDeg: 200,
      accuracyM: 35,
      utcOffsetMin: 330,
    },
  ]);
});

test('a camera that reports no exposure gets the values of the request', async () => {
  const app = await startTestApp({captureDelayMs: 2000});
  const {capturePhoto} = app.services.camera;
  app.services.camera.capturePhoto = () => capturePhoto({});
  app.pressShutter();
  await advanceTime(2000);
  expect(app.readPhotos()).toMatchObject([
    {takenAt: '2025-03-15T04:30:00.000Z'},
  ]);
  expect(app.device.getActivity().hapticCount).toBe(1);
});

test('a stall of 5 s discards the waiting presses, and the late file is saved', async () => {
  const app = await startTestApp({captureDelayMs: 9000});
  [1, 2, 3].forEach(app.pressShutter);
  await advanceTime(4999);
  expect(app.getToast()).toBeNull();
  await advanceTime(1);
  expect(app.getToast()).toMatchObject({
    messageKey: 'camera.captureFailed',
    count: 2,
  });
  await advanceTime(60000);
  expect(app.readPhotos()).toMatchObject([
    {takenAt: '2025-03-15T04:30:00.000Z'},
  ]);
});

test('presses that wait through a suspension never fire', async () => {
  const app = await startTestApp({captureDelayMs: 100});
  [1, 2].forEach(app.pressShutter);
  await advanceTime(50);
  jest.setSystemTime(Date.now() + 600000);
  await advanceTime(1000);
  expect(app.readPhotos()).toHaveLength(1);
  expect(app.getToast()).toMatchObject({
    messageKey: 'camera.captureFailed',
    count: 1,
  });
});

test('a press waits for a camera that is starting', async () => {
  const app = await startTestApp();
  app.dispatch(setCameraState('stopped'));
  app.pressShutter();
  await advanceTime(800);
  expect(app.device.getActivity().captureCount).toBe(0);
  app.dispatch(setCameraState('ready'));
  await advanceTime();
  expect(app.readPhotos()).toHaveLength(1);
});

test('a rejected capture is reported, and the next one runs', async () => {
  const app = await startTestApp({cameraState: 'interrupted'});
  await app.takePhoto();
  expect(app.getToast()).toMatchObject({
    messageKey: 'camera.captureFailed',
    count: 1,
  });
  expect(app.readJobs()).toEqual([]);
  app.device.setState({cameraState: 'ready'});
  await app.takePhoto();
  expect(app.readPhotos()).toHaveLength(1);
});

test.each(['fileWriteMode', 'recordWriteMode'])(
  'Retry after a failure of %s keeps the values of the exposure',
  async key => {
    const app = await startTestApp({[key]: 'error'});
    await app.takePhoto();
    expect(app.getState().camera.unsavedCount).toBe(1);
    expect(app.getToast().messageKey).toBe('camera.saveFailed');
    await advanceTime(60000);
    app.device.setState({[key]: 'success'});
    await app.dispatch(retryUnsavedCaptures());
    expect(app.getState().camera.unsavedCount).toBe(0);
    expect(app.readPhotos()).toMatchObject([
      {takenAt: '2025-03-15T04:30:00.000Z'},
    ]);
  },
);

test('job changes keep their order among the presses', async () => {
  const app = await startTestApp();
  const {jobId} = await app.takePhoto();
  app.device.setState({captureDelayMs: 300});
  app.pressShutter();
  app.dispatch(closeJob(jobId));
  app.pressShutter();
  await advanceTime(600);
  expect(app.readPhotos().map(photo => photo.jobId === jobId)).toEqual([
    true,
    true,
    false,
  ]);
});

test('a late file never lands in a job that was deleted meanwhile', async () => {
  const app = await startTestApp();
  const {jobId} = await app.takePhoto();
  app.device.setState({captureDelayMs: 9000});
  app.pressShutter();
  app.dispatch(deleteJob(jobId));
  await advanceTime(9000);
  const [job] = app.readJobs();
  expect(job.id).not.toBe(jobId);
  expect(app.readPhotos()).toMatchObject([{jobId: job.id}]);
});

test('the label survives the first capture and clears when its job closes', async () => {
  const app = await startTestApp();
  app.dispatch(setCameraLabel('Roof'));
  const {jobId} = await app.takePhoto();
  expect(app.getState().camera.label).toBe('Roof');
  await app.dispatch(closeJob(jobId));
  expect(app.getState().camera.label).toBe('');
});

test('a failed hash is retried when the job is opened', async () => {
  const app = await startTestApp({
    serviceFaults: {'fileSystem.hashFile': 'error'},
  });
  const photo = await app.takePhoto();
  expect(photo).toMatchObject({sha256: null, pixelWidth: 1200});
  app.device.setState({serviceFaults: {}});
  await app.dispatch(openJob(photo.jobId));
  await advanceTime();
  expect(app.readPhotos()[0].sha256).toMatch(/^[0-9a-f]{64}$/);
});
