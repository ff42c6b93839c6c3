import {
  isScreenKeptOn,
  nativeKeepAwake,
} from '../support/libraryMocks/keepAwake';
import {createKeepAwake} from '@services/keepAwake';

const {keepScreenOn} = createKeepAwake();

test('keeps the screen on until every request is released', () => {
  const releaseFirst = keepScreenOn();
  const releaseSecond = keepScreenOn();

  releaseFirst();
  releaseFirst();
  expect(isScreenKeptOn()).toBe(true);

  releaseSecond();
  expect(isScreenKeptOn()).toBe(false);
});

test('does not pass the lack of an Android activity to the caller', async () => {
  const error = new Error('The current activity is no longer available');
  nativeKeepAwake.activate.mockRejectedValue(error);
  nativeKeepAwake.deactivate.mockRejectedValue(error);

  const releaseScreen = keepScreenOn();
  expect(releaseScreen()).toBeUndefined();
  // Lets an unhandled rejection fail this test.
  await new Promise(setImmediate);
});
