import {nativeHaptics} from '../support/libraryMocks/haptics';
import {createHaptics} from '@services/haptics';

const {playTick} = createHaptics();

test('plays one impact', () => {
  playTick();
  expect(nativeHaptics.impactAsync.mock.calls).toEqual([['medium']]);
});

test('does not pass a native failure to the caller', async () => {
  nativeHaptics.impactAsync.mockRejectedValue(new Error('No vibrator'));
  expect(playTick()).toBeUndefined();
  // Lets an unhandled rejection fail this test.
  await new Promise(setImmediate);
});
