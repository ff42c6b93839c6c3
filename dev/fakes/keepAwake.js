export function createFakeKeepAwake(device) {
  return {keepScreenOn: () => device.holdActivityFlag('isScreenKeptOn')};
}
