import {MINUTE_MS} from '@constants/limits';
import {SITE} from '../support/records';
import {advanceTime, startTestApp} from '../support/startTestApp';

const NO_LOCATION = {lat: null, accuracyM: null, addressSource: 'none'};

beforeEach(() => jest.useFakeTimers({now: Date.parse('2025-03-14T14:00:00Z')}));
afterEach(() => jest.clearAllTimers());

test('a fix is recorded with its age for 10 minutes in the foreground', async () => {
  const app = await startTestApp();
  app.device.setState({locationFix: null});
  await advanceTime(10 * MINUTE_MS);
  expect(await app.takePhoto()).toMatchObject({
    ...SITE,
    fixTimestamp: '2025-03-14T14:00:00.000Z',
  });
  await advanceTime(1);
  expect(await app.takePhoto()).toMatchObject(NO_LOCATION);
});

test('after the background, a fix counts for 30 s only', async () => {
  const app = await startTestApp();
  app.device.setState({locationFix: null, appState: 'background'});
  expect(app.device.getActivity().isPositionWatching).toBe(false);
  await advanceTime(30000);
  app.device.setState({appState: 'active'});
  expect(await app.takePhoto()).toMatchObject(SITE);
  await advanceTime(1);
  expect(await app.takePhoto()).toMatchObject(NO_LOCATION);
});

test('a cached fix from before the start is not recorded', async () => {
  const app = await startTestApp({
    locationFix: {...SITE, accuracyM: 6, ageMs: 4 * MINUTE_MS},
  });
  expect(await app.takePhoto()).toMatchObject(NO_LOCATION);
});

test('a clock that was set back expires the fix', async () => {
  const app = await startTestApp();
  app.device.setState({
    locationFix: null,
    clockStartTime: '2025-03-14T13:00:00Z',
  });
  expect(await app.takePhoto()).toMatchObject(NO_LOCATION);
});

test('a silent watch restarts before its fix turns red, but a first search runs on', async () => {
  const app = await startTestApp();
  const getStartCount = () => app.device.getActivity().positionWatchStartCount;
  app.device.setState({locationFix: null});
  await advanceTime(20000);
  expect(getStartCount()).toBe(2);
  await advanceTime(MINUTE_MS);
  expect(getStartCount()).toBe(2);
});

test('the location switch is noticed in both directions, also without a fix', async () => {
  const app = await startTestApp({isLocationEnabled: false, locationFix: null});
  await advanceTime(MINUTE_MS);
  expect(app.getState().device.isLocationOff).toBe(true);
  app.device.setState({isLocationEnabled: true});
  await advanceTime(7000);
  expect(app.getState().device.isLocationOff).toBe(false);
});

test('withdrawing the permission discards the fix', async () => {
  const app = await startTestApp();
  app.device.setState({locationPermission: 'denied'});
  expect(await app.takePhoto()).toMatchObject(NO_LOCATION);
  expect(app.device.getActivity().isPositionWatching).toBe(false);
});

test('a mocked fix is flagged', async () => {
  const app = await startTestApp({
    locationFix: {...SITE, accuracyM: 3, isMock: true},
  });
  expect((await app.takePhoto()).isMockLocation).toBe(true);
});

test('a heading from before the compass stopped is not recorded', async () => {
  const app = await startTestApp();
  app.stopSampling();
  expect(await app.takePhoto()).toMatchObject({
    headingDeg: null,
    headingRef: null,
  });
});
