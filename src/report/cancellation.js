export class CancelledError extends Error {
  constructor() {
    super('The export was cancelled through its signal');
    this.name = 'CancelledError';
  }
}

/**
 * Makes asynchronous steps abortable. The `signal` option of p-timeout cannot
 * serve: without `signal.reason`, it needs the DOMException global.
 */
export function createCancellation(signal) {
  const pendingRejects = new Set();
  let isEnabled = true;

  function throwIfCancelled() {
    if (isEnabled && signal?.aborted) {
      throw new CancelledError();
    }
  }

  signal?.addEventListener('abort', () => {
    if (isEnabled) {
      pendingRejects.forEach(reject => reject(new CancelledError()));
    }
  });

  /** Settles like `startStep()`, or rejects as soon as `signal` aborts. */
  function runStep(startStep) {
    return new Promise((resolve, reject) => {
      throwIfCancelled();
      pendingRejects.add(reject);
      startStep()
        .then(resolve, reject)
        .then(() => pendingRejects.delete(reject));
    });
  }

  /** Throws if `signal` has aborted, and ignores any later abort. */
  function disableCancellation() {
    throwIfCancelled();
    isEnabled = false;
  }

  return {runStep, throwIfCancelled, disableCancellation};
}
