const MAX_FRAME_COUNT = 30;
const FRAME_PATTERN = /^\s+at (?:([\w$.<> ]+) \()?.*:(\d+:\d+)\)?$/;

function listStackFrames(error) {
  return String(error?.stack ?? '')
    .replace(String(error?.message), '')
    .split('\n')
    .map(line => FRAME_PATTERN.exec(line))
    .filter(Boolean)
    .slice(0, MAX_FRAME_COUNT)
    .map(([, name = 'anonymous', position]) => `${name} ${position}`);
}

/**
 * Keeps only the error's class and code positions. The message is dropped
 * whole, because it can quote a coordinate, address, label or note.
 */
export function buildCrashEvent({error, isFatal, appVersion, occurredAt}) {
  return {
    occurredAt,
    appVersion,
    isFatal,
    errorName: /^[A-Za-z]*Error$/.test(error?.name) ? error.name : 'Error',
    stackFrames: listStackFrames(error),
  };
}
