export function createFakeShutterKeys(device) {
  return {
    subscribe: listener =>
      device.holdActivityFlag(
        'areShutterKeysSubscribed',
        device.addListener('buttonPress', listener),
      ),
  };
}
