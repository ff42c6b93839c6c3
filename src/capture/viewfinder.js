import {SECOND_MS} from '@constants/limits';
import {buildMeasuredValues} from '@domain/photo';

/** Samples the clock and sensors, both for each exposure and for the live stamp. */
export function createViewfinder({
  services: {clock, compass},
  positionTracker,
  addressResolver,
  events,
}) {
  let heading = null;

  /** Returns the measured and address fields of a capture exposed right now. */
  function sampleCapture() {
    const measuredValues = buildMeasuredValues({
      time: clock.readTime(),
      fix: positionTracker.getFix(),
      heading,
    });
    return {
      ...measuredValues,
      ...addressResolver.getImmediateAddress(measuredValues),
    };
  }

  function publishSample() {
    const liveCapture = sampleCapture();
    events.emit('liveCaptureChanged', {liveCapture});
    addressResolver.refreshLiveAddress(liveCapture);
  }

  function handleFixChange() {
    const fix = positionTracker.getFix();
    if (fix) {
      compass.setPosition({lat: fix.lat, lng: fix.lng});
    }
    publishSample();
  }

  /** Runs the compass and emits `liveCaptureChanged` until the returned function is called. */
  function startSampling() {
    const stopCompass = compass.watchHeading(reading => {
      heading = reading;
      publishSample();
    });
    const timer = setInterval(publishSample, SECOND_MS);
    events.on('fixChanged', handleFixChange);
    events.on('liveAddressResolved', publishSample);
    handleFixChange();
    return () => {
      events.off('fixChanged', handleFixChange);
      events.off('liveAddressResolved', publishSample);
      clearInterval(timer);
      stopCompass();
      heading = null;
      events.emit('liveCaptureChanged', {liveCapture: null});
    };
  }

  return {sampleCapture, startSampling};
}
