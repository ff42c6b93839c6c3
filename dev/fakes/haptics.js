export function createFakeHaptics(device) {
  return {
    playTick() {
      device.activity.hapticCount += 1;
    },
  };
}
