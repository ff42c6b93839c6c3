import en from '@translations/en.json';
import {createReportFixture, repeatPhoto} from './reportFixture';

const toFaultState = (name, fault) => ({serviceFaults: {[name]: fault}});

/** Has only the members that React Native's AbortSignal guarantees. */
function createMinimalController() {
  const listeners = [];
  const signal = {
    aborted: false,
    addEventListener: (_type, listener) => listeners.push(listener),
  };
  function abort() {
    signal.aborted = true;
    listeners.forEach(listener => listener());
  }
  return {signal, abort};
}

function expectNoTrace(fixture) {
  expect(fixture.listFiles('/cache')).toEqual([]);
  expect(fixture.listFiles('/data/reports')).toEqual([]);
  expect(fixture.readExportLogs()).toEqual([]);
  expect(fixture.readFreeExportsUsed()).toBe(0);
}

function delayCall(service, callName, delayMs) {
  const original = service[callName];
  return jest.spyOn(service, callName).mockImplementation(async request => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return original(request);
  });
}

/** Cancels an export once it waits for a service, and advances no timer. */
async function cancelExport(fixture) {
  const {signal, abort} = createMinimalController();
  const result = fixture.exportJob({
    signal,
    includeMap: true,
    hideTimestamps: true,
  });
  await jest.advanceTimersByTimeAsync(0);
  abort();
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [toFaultState('imageResizer.resizeImage', 'error'), 'imageUnreadable'],
  [toFaultState('imageResizer.resizeImage', 'hang'), 'reportImagesFailed'],
  [toFaultState('pdfRenderer.getImageSource', 'error'), 'readFailed'],
  [toFaultState('pdfRenderer.getImageSource', 'hang'), 'readFailed'],
  [toFaultState('pdfRenderer.renderPdf', 'error'), 'pdfFailed'],
  [toFaultState('pdfRenderer.renderPdf', 'hang'), 'pdfTimeout'],
  [toFaultState('fileSystem.makeDirectory', 'hang'), 'writeFailed'],
  [toFaultState('fileSystem.moveFile', 'error'), 'reportImagesFailed'],
  [toFaultState('fileSystem.overwriteBytes', 'error'), 'writeFailed'],
  [{fileWriteMode: 'error'}, 'reportImagesFailed'],
  [{recordWriteMode: 'error'}, 'writeFailed'],
])(
  '%j rejects with %s, costs nothing and can be retried',
  async (state, code) => {
    const fixture = await createReportFixture({photos: repeatPhoto(2)});
    const healthyState = fixture.device.getState();
    fixture.device.setState(state);
    const [{reason}] = await Promise.allSettled([
      fixture.exportJob({includeMap: true, hideTimestamps: true}),
      jest.advanceTimersByTimeAsync(40000),
    ]);

    expect(reason).toMatchObject({name: 'AppError', code});
    expect(en.errors).toHaveProperty(code);
    expectNoTrace(fixture);
    fixture.device.setState(healthyState);
    expect((await fixture.exportJob()).filePaths).toHaveLength(1);
  },
);

test.each([
  'fileSystem.listDirectory',
  'imageResizer.resizeImage',
  'fileSystem.moveFile',
  'pdfRenderer.getImageSource',
  'staticMap.requestImage',
  'pdfRenderer.renderPdf',
  'fileSystem.overwriteBytes',
])('Cancel takes effect at once while %s hangs', async name => {
  const fixture = await createReportFixture();
  fixture.device.setState(toFaultState(name, 'hang'));

  expect(await cancelExport(fixture)).toBeNull();
  await jest.advanceTimersByTimeAsync(0);
  expectNoTrace(fixture);
});

test.each([
  ['imageResizer', 'resizeImage'],
  ['pdfRenderer', 'renderPdf'],
])(
  'a cancelled %s call overlaps no later one, and its late file is deleted',
  async (serviceName, callName) => {
    const fixture = await createReportFixture();
    const call = delayCall(fixture.services[serviceName], callName, 1000);
    await cancelExport(fixture);
    const retry = fixture.exportJob();

    await jest.advanceTimersByTimeAsync(999);
    expect(call).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1001);
    expect((await retry).filePaths).toHaveLength(1);
    expect(fixture.listFiles('/cache')).toEqual([]);
  },
);

test('an export that is cancelled in the queue never starts', async () => {
  const fixture = await createReportFixture({settings: {isPro: true}});
  const renderPdf = delayCall(fixture.services.pdfRenderer, 'renderPdf', 1000);
  const first = fixture.exportJob();

  expect(await cancelExport(fixture)).toBeNull();
  await jest.advanceTimersByTimeAsync(5000);
  expect((await first).filePaths).toHaveLength(1);
  expect(renderPdf).toHaveBeenCalledTimes(1);
});

test('a Cancel during the commit still delivers the report that it spends', async () => {
  const fixture = await createReportFixture();
  delayCall(fixture.services.keyValueStore, 'setMany', 100);
  const {signal, abort} = createMinimalController();
  const result = fixture.exportJob({signal});
  await jest.advanceTimersByTimeAsync(50);
  abort();
  await jest.advanceTimersByTimeAsync(1000);

  expect((await result).filePaths).toHaveLength(1);
  expect(fixture.readFreeExportsUsed()).toBe(1);
});
