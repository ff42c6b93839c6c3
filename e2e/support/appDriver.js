import {expect} from '@playwright/test';

const FORWARDED_CALLS = [
  'setDeviceState',
  'getDeviceState',
  'pressButton',
  'getActivity',
  'readRecords',
  'hashOriginalFile',
  'readKeys',
  'listFiles',
  'readCrashEvents',
];

/** `window.simulator` from the test's side, plus starting and capturing. */
export function createAppDriver(page) {
  const waitForSimulator = () =>
    page.waitForFunction(() => Boolean(window.simulator));

  const callSimulator = (name, argument) =>
    page.evaluate(call => window.simulator[call.name](call.argument), {
      name,
      argument,
    });

  const readPhotos = async () => (await callSimulator('readRecords')).photos;

  async function restartThrough(name) {
    // Unset here and called later, so that the reload cannot interrupt evaluate().
    await page.evaluate(callName => {
      setTimeout(window.simulator[callName]);
      window.simulator = undefined;
    }, name);
    await waitForSimulator();
  }

  async function capturePhoto() {
    await page.waitForFunction(() => {
      const activity = window.simulator.getActivity();
      return activity.isCameraRunning && activity.areShutterKeysSubscribed;
    });
    const knownIds = new Set((await readPhotos()).map(photo => photo.id));
    const findNewPhoto = async () =>
      (await readPhotos()).find(photo => !knownIds.has(photo.id));
    await callSimulator('pressButton', 'camera');
    await expect
      .poll(findNewPhoto, {message: 'a new Photo record', intervals: [25]})
      .toBeDefined();
    return findNewPhoto();
  }

  return {
    ...Object.fromEntries(
      FORWARDED_CALLS.map(name => [
        name,
        argument => callSimulator(name, argument),
      ]),
    ),

    /** Loads the preview, with `deviceState` applied before the app starts. */
    async open(deviceState = {}) {
      await page.goto(
        `/?deviceState=${encodeURIComponent(JSON.stringify(deviceState))}`,
      );
      await waitForSimulator();
    },

    /** Ends the app without warning, and starts it again. */
    async restart() {
      await page.reload();
      await waitForSimulator();
    },

    resetApp: () => restartThrough('resetApp'),
    loadSampleJobs: () => restartThrough('loadSampleJobs'),

    /** Needs the Camera screen in front. Resolves to the new Photo records. */
    async capturePhotos(count = 1) {
      const photos = [];
      while (photos.length < count) {
        photos.push(await capturePhoto());
      }
      return photos;
    },
  };
}
