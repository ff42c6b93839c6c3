import {createPendingPromise} from '../../../dev/fakes/faults';

export const STORAGE_TIMEOUT_MS = 5000;

/** How much of the call takes effect, and how it then ends. */
const FAULTS = {
  failBefore: {effect: 'none', outcome: 'error'},
  failPartial: {effect: 'partial', outcome: 'error'},
  failAfter: {effect: 'full', outcome: 'error'},
  hangBefore: {effect: 'none', outcome: 'hang'},
  hangAfter: {effect: 'full', outcome: 'hang'},
  landLate: {effect: 'none', outcome: 'late'},
  killBefore: {effect: 'none', outcome: 'kill'},
  killPartial: {effect: 'partial', outcome: 'kill'},
  killAfter: {effect: 'full', outcome: 'kill'},
};

export const FAULT_TYPES = Object.keys(FAULTS);
export const KILL_TYPES = FAULT_TYPES.filter(type => type.startsWith('kill'));
export const FAILURE_TYPES = FAULT_TYPES.filter(
  type => !KILL_TYPES.includes(type),
);

const takeFirstHalf = items => items.slice(0, Math.ceil(items.length / 2));

/** Half a batch, half a file, or the copy of a move across volumes cut short. */
function applyPartialEffect(service, {name, args}, files) {
  const effects = {
    setMany: entries =>
      service.setMany(
        Object.fromEntries(takeFirstHalf(Object.entries(entries))),
      ),
    removeMany: keys => service.removeMany(takeFirstHalf(keys)),
    writeBytes: (path, bytes) => service.writeBytes(path, takeFirstHalf(bytes)),
    moveFile: (sourcePath, targetPath) =>
      files.has(sourcePath) &&
      !files.has(targetPath) &&
      effects.writeBytes(targetPath, files.get(sourcePath)),
  };
  return effects[name]?.(...args);
}

/**
 * Intercepts the key-value and file calls of one app process. A fault is
 * `{type, callIndex, pattern, delayCallCount}`: it hits call number `callIndex`
 * among those whose name and arguments match `pattern`. A `landLate` call lands
 * once its timeout and then `delayCallCount` further calls have passed.
 */
export function createFaultInjector({services, backends}) {
  let faults = [];
  let lateCalls = [];
  const injector = {
    calls: [],
    hangingCalls: [],
    injectedCount: 0,
    isKilled: false,
    onLateCall: null,
    setFaults(nextFaults) {
      faults = nextFaults.map(fault => ({callIndex: 0, ...fault}));
    },
    landLateCalls: (isDue = () => true) => {
      const dueCalls = lateCalls.filter(isDue);
      lateCalls = lateCalls.filter(call => !dueCalls.includes(call));
      return Promise.allSettled(dueCalls.map(call => call.landCall()));
    },
  };

  function takeFault({name, args}) {
    const [fault] = faults
      .filter(({pattern}) => pattern?.test(name + JSON.stringify(args)) ?? true)
      .filter(candidate => candidate.callIndex-- === 0);
    return fault;
  }

  const deferCall = (call, runCall, {delayCallCount = Infinity}) =>
    new Promise(resolve => {
      function landCall() {
        injector.onLateCall?.(call);
        const result = runCall();
        resolve(result);
        return result;
      }
      const dueMs = Date.now() + STORAGE_TIMEOUT_MS;
      lateCalls.push({landCall, dueMs, delayCallCount});
    });

  async function applyFault(service, call, fault) {
    const {effect, outcome} = FAULTS[fault.type];
    const runCall = () => service[call.name](...call.args);
    injector.injectedCount += 1;
    injector.isKilled ||= outcome === 'kill';
    await Promise.allSettled([
      effect === 'full' && runCall(),
      effect === 'partial' && applyPartialEffect(service, call, backends.files),
    ]);
    if (outcome === 'error') {
      throw new Error(`Injected ${fault.type} in ${call.name}`);
    }
    if (outcome === 'hang') {
      injector.hangingCalls.push(call);
    }
    return outcome === 'late'
      ? deferCall(call, runCall, fault)
      : createPendingPromise();
  }

  async function interceptCall(service, call) {
    if (!injector.isKilled && lateCalls.length > 0) {
      await injector.landLateCalls(
        late => Date.now() >= late.dueMs && late.delayCallCount-- === 0,
      );
    }
    if (injector.isKilled) {
      return createPendingPromise();
    }
    injector.calls.push(call);
    const fault = takeFault(call);
    return fault
      ? applyFault(service, call, fault)
      : service[call.name](...call.args);
  }

  for (const serviceName of ['keyValueStore', 'fileSystem']) {
    const service = {...services[serviceName]};
    for (const name of Object.keys(service)) {
      if (typeof service[name] === 'function') {
        services[serviceName][name] = (...args) =>
          interceptCall(service, {serviceName, name, args});
      }
    }
  }
  return injector;
}
