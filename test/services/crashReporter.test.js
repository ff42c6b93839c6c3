import {nativeAsyncStorage} from '../support/libraryMocks/asyncStorage';
import {createCrashReporter} from '@services/crashReporter';
import {createKeyValueStore} from '@services/keyValueStore';

const error = new Error('Uncaught');

let defaultHandler;
let crashReporter;

const createReporter = () =>
  createCrashReporter({keyValueStore: createKeyValueStore()});

beforeEach(() => {
  defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  crashReporter = createReporter();
});

describe('event log', () => {
  test('keeps the newest 50 of concurrent events across a restart', async () => {
    const events = Array.from({length: 55}, (_, index) => ({index}));
    await Promise.all(events.map(crashReporter.recordEvent));
    expect(await createReporter().readEvents()).toEqual(events.slice(5));
  });

  test('clearEvents also removes an event that is still being written', async () => {
    await Promise.all([
      crashReporter.recordEvent({index: 0}),
      crashReporter.clearEvents(),
    ]);
    expect(await crashReporter.readEvents()).toEqual([]);
  });

  test('a failed write rejects and does not block the next', async () => {
    nativeAsyncStorage.setValues.mockRejectedValueOnce(
      new Error('disk is full'),
    );
    await expect(crashReporter.recordEvent({index: 0})).rejects.toThrow(
      'disk is full',
    );
    await crashReporter.recordEvent({index: 1});
    expect(await crashReporter.readEvents()).toEqual([{index: 1}]);
  });
});

describe('uncaught errors', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('a non-fatal error is forwarded at once, and not logged by the adapter', async () => {
    const listener = jest.fn();
    crashReporter.subscribeToErrors(listener);
    ErrorUtils.reportError(error);

    expect(listener.mock.calls).toEqual([[error, {isFatal: false}]]);
    expect(defaultHandler.mock.calls).toEqual([[error, false]]);
    expect(await crashReporter.readEvents()).toEqual([]);
  });

  test.each([
    [300, 300],
    [60000, 1000],
  ])(
    'a listener that takes %d ms delays a fatal error by %d ms',
    async (listenerDurationMs, expectedDelayMs) => {
      crashReporter.subscribeToErrors(
        () => new Promise(resolve => setTimeout(resolve, listenerDurationMs)),
      );
      ErrorUtils.reportFatalError(error);
      await jest.advanceTimersByTimeAsync(expectedDelayMs - 1);
      expect(defaultHandler).not.toHaveBeenCalled();

      await jest.advanceTimersByTimeAsync(1);
      expect(defaultHandler.mock.calls).toEqual([[error, true]]);
    },
  );

  test('a listener that throws does not replace the fatal error', async () => {
    crashReporter.subscribeToErrors(() => {
      throw new Error('Listener failed');
    });
    ErrorUtils.reportFatalError(error);
    await jest.advanceTimersByTimeAsync(0);
    expect(defaultHandler.mock.calls).toEqual([[error, true]]);
  });

  test('after unsubscribing, a fatal error is forwarded at once', () => {
    const listener = jest.fn();
    crashReporter.subscribeToErrors(listener)();
    ErrorUtils.reportFatalError(error);

    expect(listener).not.toHaveBeenCalled();
    expect(defaultHandler.mock.calls).toEqual([[error, true]]);
  });
});
