import {requireNativeModule} from 'expo';

/** Reads the zone natively: Hermes keeps the old offset after a zone change. */
export function createClock() {
  const nativeModule = requireNativeModule('StamplineClock');

  function readTime() {
    const {epochMs, tzId, utcOffsetSeconds} = nativeModule.readTime();
    return {
      epochMs: Math.floor(epochMs),
      tzId,
      utcOffsetMin: Math.round(utcOffsetSeconds / 60),
    };
  }

  return {readTime};
}
