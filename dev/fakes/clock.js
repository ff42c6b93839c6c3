// Constructing a formatter is too slow for the capture path.
const offsetFormatters = new Map();

export function getUtcOffsetMin(epochMs, timeZone) {
  if (!offsetFormatters.has(timeZone)) {
    offsetFormatters.set(
      timeZone,
      new Intl.DateTimeFormat('en-US', {timeZone, timeZoneName: 'longOffset'}),
    );
  }
  const text = offsetFormatters.get(timeZone).format(epochMs);
  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d+):(\d+)/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function createFakeClock(device) {
  return {
    readTime() {
      const epochMs = device.getEpochMs();
      const tzId = device.getState().timeZone;
      return {epochMs, tzId, utcOffsetMin: getUtcOffsetMin(epochMs, tzId)};
    },
  };
}
