import {setCrashReports, shareCrashLog} from '@redux/thunks/crashThunks';
import {advanceTime, startTestApp} from '../support/startTestApp';

const createError = () =>
  new TypeError('Kitchen sink, 39.781721\n    at Alder Street (unit:4:18)');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('nothing is recorded without consent', async () => {
  const app = await startTestApp();
  await app.device.raiseError(createError());
  expect(app.backends.crashEvents).toEqual([]);
});

test('an event holds code positions and none of the user’s data', async () => {
  const app = await startTestApp();
  await app.dispatch(setCrashReports(true));
  await app.device.raiseError(createError(), {isFatal: true});
  await app.device.raiseError('418 Alder Street');
  await app.dispatch(shareCrashLog());
  await advanceTime();
  const log = Buffer.from(app.sharedFiles[0].bytes).toString();
  expect(JSON.parse(log)).toMatchObject([
    {errorName: 'TypeError', isFatal: true},
    {errorName: 'Error', stackFrames: []},
  ]);
  expect(log).toMatch(/createError \d+:\d+/);
  expect(log).not.toMatch(/Kitchen|39\.781721|Alder/);
});

test('withdrawing consent empties the log', async () => {
  const app = await startTestApp();
  await app.dispatch(setCrashReports(true));
  await app.device.raiseError(createError());
  await app.dispatch(setCrashReports(false));
  expect(app.backends.crashEvents).toEqual([]);
});
