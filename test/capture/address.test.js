import {MINUTE_MS} from '@constants/limits';
import {openJob, renameJob, startNewVisit} from '@redux/thunks/jobThunks';
import {finalizeStamps} from '@redux/thunks/shareThunks';
import {moveNorth} from '../support/records';
import {advanceTime, startTestApp} from '../support/startTestApp';

const QUARRY_ROAD = {address: '9 Quarry Road', street: 'Quarry Road'};

const moveDevice = (app, distanceM) =>
  app.device.setState({locationFix: {...moveNorth(distanceM), accuracyM: 6}});

/** The app with no live lookups, and with a spy in place of the geocoder. */
async function startWithGeocoder(reverseGeocode) {
  const app = await startTestApp({isOnline: false});
  app.stopSampling();
  app.services.geocoder.reverseGeocode = jest.fn(reverseGeocode);
  return {...app, lookUp: app.services.geocoder.reverseGeocode};
}

const resolveAfter = delayMs => () =>
  new Promise(resolve => setTimeout(resolve, delayMs, QUARRY_ROAD));

const rejectLookup = () => Promise.reject(new Error('offline'));

beforeEach(() => jest.useFakeTimers({now: Date.parse('2025-03-14T14:00:00Z')}));
afterEach(() => jest.clearAllTimers());

test.each([
  [3999, 'geocoded'],
  [4001, 'coordinates'],
])('a lookup that takes %p ms ends as %s', async (delayMs, expected) => {
  const app = await startWithGeocoder(resolveAfter(delayMs));
  expect((await app.takePhoto()).addressSource).toBe('coordinates');
  await advanceTime(5000);
  expect(app.readPhotos()[0].addressSource).toBe(expected);
});

test('a result is reused for 60 s within 10 m', async () => {
  const app = await startWithGeocoder(async () => QUARRY_ROAD);
  await app.takePhoto();
  moveDevice(app, 9);
  await advanceTime(MINUTE_MS);
  await app.takePhoto();
  expect(app.lookUp).toHaveBeenCalledTimes(1);
  await advanceTime(1);
  await app.takePhoto();
  moveDevice(app, 20);
  await app.takePhoto();
  expect(app.lookUp).toHaveBeenCalledTimes(3);
});

test('the live stamp looks up about once a minute at rest', async () => {
  const app = await startTestApp();
  await advanceTime(5 * MINUTE_MS);
  expect(app.device.getActivity().geocoderCalls).toHaveLength(6);
  expect(app.getState().camera.liveCapture.addressSource).toBe('geocoded');
});

test('the previous stop’s address is not stamped at the next stop', async () => {
  const app = await startTestApp();
  app.device.setState({isOnline: false});
  moveDevice(app, 400);
  expect(await app.takePhoto()).toMatchObject({
    address: null,
    addressSource: 'coordinates',
  });
});

test('retries use stored coordinates, stop at a failure and set no last known address', async () => {
  const app = await startWithGeocoder(rejectLookup);
  const first = await app.takePhoto();
  moveDevice(app, 50);
  const second = await app.takePhoto();
  moveDevice(app, 9000);
  app.lookUp.mockClear();
  await app.dispatch(openJob(first.jobId));
  await advanceTime();
  expect(app.lookUp).toHaveBeenCalledTimes(1);
  expect(app.readJobs()[0].title).toBe('2025-03-14');

  app.lookUp.mockReset().mockResolvedValue(QUARRY_ROAD);
  await app.dispatch(openJob(first.jobId));
  await advanceTime();
  expect(app.lookUp.mock.calls).toEqual(
    [first, second].map(({lat, lng}) => [lat, lng]),
  );
  expect(app.readJobs()[0].title).toBe('2025-03-14 – Quarry Road');
  expect(app.getState().settings.lastKnownAddress).toBeNull();
});

test('an edited title stays when the address arrives', async () => {
  const app = await startWithGeocoder(resolveAfter(1000));
  const {jobId} = await app.takePhoto();
  await app.dispatch(renameJob(jobId, 'Unit 4B'));
  await advanceTime(1000);
  expect(app.readJobs()[0]).toMatchObject({
    title: 'Unit 4B',
    startStreet: 'Quarry Road',
  });
  await app.dispatch(renameJob(jobId, ' '));
  expect(app.readJobs()[0]).toMatchObject({
    title: '2025-03-14 – Quarry Road',
    titleEdited: false,
  });
});

test('a street moves to the new job with its photo', async () => {
  const app = await startWithGeocoder(rejectLookup);
  const {jobId} = await app.takePhoto();
  moveDevice(app, 900);
  app.lookUp.mockResolvedValue(QUARRY_ROAD);
  const {sortIndex} = await app.takePhoto();
  await app.dispatch(startNewVisit(jobId, sortIndex));
  expect(app.readJobs()).toMatchObject([
    {title: '2025-03-14', status: 'closed'},
    {title: '2025-03-14 – Quarry Road', status: 'active'},
  ]);
});

test('sharing waits at most 10 s for lookups', async () => {
  const app = await startWithGeocoder(() => new Promise(() => {}));
  await Promise.all([1, 2, 3, 4].map(app.pressShutter));
  const handleFinalized = jest.fn();
  app.dispatch(finalizeStamps(app.readPhotos())).then(handleFinalized);
  await advanceTime(9999);
  expect(handleFinalized).not.toHaveBeenCalled();
  expect(app.lookUp).toHaveBeenCalledTimes(3);
  await advanceTime(1);
  expect(handleFinalized).toHaveBeenCalled();
});
