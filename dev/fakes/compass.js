export function createFakeCompass(device) {
  function readHeading() {
    const {headingDeg, headingRef} = device.getState();
    if (headingDeg === null) {
      return null;
    }
    const turnCount = Math.floor(headingDeg / 360);
    return {headingDeg: headingDeg - turnCount * 360, headingRef};
  }

  return {
    watchHeading(listener) {
      let isWatching = true;
      const deliverHeading = () => isWatching && listener(readHeading());
      const unsubscribe = device.subscribeToKeys(
        ['headingDeg', 'headingRef'],
        deliverHeading,
      );
      Promise.resolve().then(deliverHeading);

      return device.holdActivityFlag('isCompassWatching', () => {
        isWatching = false;
        unsubscribe();
      });
    },
    setPosition({lat, lng}) {
      device.activity.compassPosition = {lat, lng};
    },
  };
}
