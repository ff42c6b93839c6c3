import pTimeout from 'p-timeout';
import {SECOND_MS} from '@constants/limits';
import {AppError} from '@domain/errors';

const DEFAULT_TIMEOUT_MS = 5 * SECOND_MS;

// These take time in proportion to a file of up to 100 MB.
const TIMEOUTS_MS = {copyFile: 20 * SECOND_MS, hashFile: 20 * SECOND_MS};

/** Turns a failed or hanging storage call named `name` into an AppError. */
export async function guardCall(name, promise) {
  try {
    const milliseconds = TIMEOUTS_MS[name] ?? DEFAULT_TIMEOUT_MS;
    return await pTimeout(promise, {milliseconds});
  } catch (cause) {
    const isRead = /^(get|hash|list|read)/.test(name);
    throw new AppError(
      isRead ? 'readFailed' : 'writeFailed',
      `${name} failed: ${cause?.message}`,
      {cause},
    );
  }
}

/** Applies guardCall() to every function of `service`. */
export function guardService(service) {
  return Object.fromEntries(
    Object.entries(service).map(([name, member]) => [
      name,
      typeof member === 'function'
        ? (...args) => guardCall(name, service[name](...args))
        : member,
    ]),
  );
}
