export const createPendingPromise = () => new Promise(() => {});

const createCodedError = (code, message) =>
  Object.assign(new Error(message), {code});

/** Rejects or hangs as `isOnline` and the state key `modeKey` say. */
export async function simulateRequest(device, modeKey) {
  const {isOnline, [modeKey]: mode} = device.getState();
  if (!isOnline) {
    throw createCodedError('unreachable', 'Request failed: isOnline is false');
  }
  if (mode === 'error') {
    throw createCodedError('refused', `Request failed: ${modeKey} is "error"`);
  }
  if (mode === 'hang') {
    await createPendingPromise();
  }
}

/** Makes `asyncFunction` reject or hang while `serviceFaults[name]` is set. */
export function injectFault(device, name, asyncFunction) {
  return (...args) => {
    const fault = device.getState().serviceFaults?.[name];
    if (fault === 'error') {
      return Promise.reject(new Error(`serviceFaults["${name}"] is "error"`));
    }
    return fault === 'hang' ? createPendingPromise() : asyncFunction(...args);
  };
}

/** Applies `injectFault` to each of a service's asynchronous functions. */
export function injectFaults(device, serviceName, asyncFunctions) {
  return Object.fromEntries(
    Object.entries(asyncFunctions).map(([name, asyncFunction]) => [
      name,
      injectFault(device, `${serviceName}.${name}`, asyncFunction),
    ]),
  );
}
