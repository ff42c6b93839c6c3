import {VolumeManager} from 'react-native-volume-manager';
import {createShutterKeys} from '@services/shutterKeys';
import {installNativeModuleMocks} from '../support/nativeModuleMocks';

jest.mock('react-native-volume-manager', () => ({VolumeManager: {}}));

const VOLUME_STEP = 1 / 16;
const EVENT_DELAY_MS = 20;

let audio, listener, shutterKeys;

/** As VolumeManager.m: an event follows a change only, and needs an active session. */
function changeVolume(requestedVolume) {
  const volume = Math.min(1, Math.max(0, requestedVolume));
  if (volume !== audio.volume && audio.isSessionActive) {
    setTimeout(
      () => audio.listeners.forEach(onChange => onChange({volume})),
      EVENT_DELAY_MS,
    );
  }
  audio.volume = volume;
}

Object.assign(VolumeManager, {
  getVolume: async () => ({volume: audio.volume}),
  async setActive(isActive) {
    audio.isSessionActive = isActive;
  },
  async setVolume(volume) {
    audio.isIndicatorEnabled = false;
    changeVolume(volume);
  },
  async showNativeVolumeUI({enabled}) {
    audio.isIndicatorEnabled = enabled;
  },
  addVolumeListener(onChange) {
    audio.listeners.add(onChange);
    return {remove: () => audio.listeners.delete(onChange)};
  },
});

async function subscribeAndSettle() {
  const unsubscribe = shutterKeys.subscribe(listener);
  await jest.advanceTimersByTimeAsync(300);
  return unsubscribe;
}

function pressKey(direction, delayMs = 300) {
  changeVolume(audio.volume + direction * VOLUME_STEP);
  jest.advanceTimersByTime(delayMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  audio = {
    volume: 0.75,
    isSessionActive: true,
    isIndicatorEnabled: true,
    listeners: new Set(),
  };
  listener = jest.fn();
  installNativeModuleMocks().StamplineShutterKeys.isSupported.mockReturnValue(
    false,
  );
  shutterKeys = createShutterKeys();
});

afterEach(() => jest.useRealTimers());

test.each([
  ['up at the maximum', 1, 1],
  ['down at the minimum', 0, -1],
])('fires once for each press of volume %s', async (_, volume, direction) => {
  audio.volume = volume;
  await subscribeAndSettle();

  for (let pressCount = 1; pressCount <= 20; pressCount++) {
    pressKey(direction);
    expect(listener).toHaveBeenCalledTimes(pressCount);
  }
});

test('ignores key repeat', async () => {
  await subscribeAndSettle();
  for (let repeatCount = 0; repeatCount < 20; repeatCount++) {
    pressKey(1, 100);
  }

  expect(listener).toHaveBeenCalledTimes(1);
});

test('restores the volume, the indicator and the keys on unsubscribe', async () => {
  const unsubscribe = await subscribeAndSettle();
  expect(audio.isIndicatorEnabled).toBe(false);

  unsubscribe();
  pressKey(1);

  expect(audio).toMatchObject({
    volume: 0.75 + VOLUME_STEP,
    isIndicatorEnabled: true,
  });
  expect(listener).not.toHaveBeenCalled();
});

test('changes nothing when unsubscribed before the volume is read', async () => {
  shutterKeys.subscribe(listener)();
  await jest.advanceTimersByTimeAsync(300);

  expect(audio).toMatchObject({volume: 0.75, isIndicatorEnabled: true});
  expect(audio.listeners.size).toBe(0);
});

test('does not count the volume restore as a press after resubscribing', async () => {
  const unsubscribe = await subscribeAndSettle();
  unsubscribe();
  await subscribeAndSettle();

  expect(listener).not.toHaveBeenCalled();
});

test('reactivates the audio session after another app played audio', async () => {
  const unsubscribe = await subscribeAndSettle();
  unsubscribe();
  audio.isSessionActive = false;
  await subscribeAndSettle();

  pressKey(1);

  expect(listener).toHaveBeenCalledTimes(1);
});
