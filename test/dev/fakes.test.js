import {act, render} from '@testing-library/react-native';
import {createPng, createTestServices} from '../support/createTestServices';

const BYTES = Uint8Array.from([1, 2, 3]);
const POSITION = {lat: 10, lng: 20, accuracyM: 35};

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function startWatch(services) {
  const listeners = {onFix: jest.fn(), onError: jest.fn()};
  return {...listeners, stop: services.location.watchPosition(listeners)};
}

beforeEach(() => jest.useFakeTimers({now: Date.parse('2025-03-14T14:42:00Z')}));
afterEach(() => jest.useRealTimers());

test('the clock runs on from clockStartTime, with the offset of that date', () => {
  const {services, device} = createTestServices({
    deviceState: {clockStartTime: '2025-01-10T12:00:00Z'},
  });
  jest.advanceTimersByTime(5000);
  expect(services.clock.readTime()).toEqual({
    epochMs: Date.parse('2025-01-10T12:00:05Z'),
    tzId: 'America/Chicago',
    utcOffsetMin: -360,
  });
  device.setState({timeZone: 'Asia/Kathmandu'});
  expect(services.clock.readTime().utcOffsetMin).toBe(345);
  device.setState({timeZone: 'UTC'});
  expect(services.clock.readTime().utcOffsetMin).toBe(0);
});

test('a live fix repeats every second until the watch stops', async () => {
  const {services, device} = createTestServices();
  const watch = startWatch(services);
  expect(watch.onFix).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(2000);
  expect(watch.onFix).toHaveBeenCalledTimes(3);
  watch.stop();
  expect(jest.getTimerCount()).toBe(0);
  expect(device.getActivity().isPositionWatching).toBe(false);
});

test('a fix with ageMs keeps its timestamp in a restarted watch', async () => {
  const {services} = createTestServices({
    deviceState: {locationFix: {...POSITION, ageMs: 40000}},
  });
  const expectedFix = {
    ...POSITION,
    isMock: false,
    timestampMs: Date.now() - 40000,
  };
  for (let index = 0; index < 2; index += 1) {
    const watch = startWatch(services);
    await jest.advanceTimersByTimeAsync(10000);
    expect(watch.onFix.mock.calls).toEqual([[expectedFix]]);
    watch.stop();
  }
});

test('a permission change reaches the watch and reactivates the app', () => {
  const {services, device} = createTestServices();
  const watch = startWatch(services);
  const appStates = [];
  services.appLifecycle.subscribe(state => appStates.push(state));
  device.setState({locationPermission: 'denied'});
  expect(watch.onError).toHaveBeenCalledWith({code: 'permission'});
  expect(appStates).toEqual(['inactive', 'active']);
});

test('the camera captures distinct files, only while its preview is ready', async () => {
  const {services, device} = createTestServices();
  const {CameraPreview, capturePhoto} = services.camera;
  const hashCapture = async () =>
    services.fileSystem.hashFile((await capturePhoto()).filePath);
  await expect(capturePhoto()).rejects.toThrow('stopped');

  const states = [];
  render(
    <CameraPreview isActive onStatusChange={({state}) => states.push(state)} />,
  );
  expect(await hashCapture()).not.toBe(await hashCapture());

  act(() => device.setState({cameraState: 'interrupted'}));
  await expect(capturePhoto()).rejects.toThrow('interrupted');
  expect(states).toEqual(['ready', 'interrupted']);
});

test('write errors spare the sensor file and deletions', async () => {
  const {services, backends, startCamera} = createTestServices({
    deviceState: {fileWriteMode: 'error', recordWriteMode: 'error'},
  });
  const {camera, fileSystem, keyValueStore} = services;
  startCamera();
  backends.records.set('key', 'value');
  const {filePath} = await camera.capturePhoto();
  await expect(fileSystem.moveFile(filePath, '/data/a')).rejects.toThrow(
    'fileWriteMode',
  );
  await expect(fileSystem.writeBytes('/cache/a', BYTES)).rejects.toThrow(
    'fileWriteMode',
  );
  await expect(keyValueStore.setItem('a', 'b')).rejects.toThrow(
    'recordWriteMode',
  );
  await fileSystem.deletePath(filePath);
  await keyValueStore.removeItem('key');
  expect(backends.files.size + backends.records.size).toBe(0);
});

test('the file system keeps its preconditions, and its files over a restart', async () => {
  const {services, backends} = createTestServices();
  await expect(
    services.fileSystem.writeBytes('/data/a/b/c', BYTES),
  ).rejects.toThrow('Parent');
  await services.fileSystem.makeDirectory('/data/a/b');
  await services.fileSystem.writeBytes('/data/a/b/c', BYTES);

  const {fileSystem} = createTestServices({backends}).services;
  await fileSystem.copyFile('/data/a/b/c', '/data/a/d');
  await fileSystem.overwriteBytes('/data/a/d', Uint8Array.of(9), 1);
  await expect(fileSystem.moveFile('/data/a/d', '/data/a/b/c')).rejects.toThrow(
    'already exists',
  );
  expect(await fileSystem.listDirectory('/data/a')).toEqual(['b', 'd']);
  expect(
    await fileSystem.readBytes('/data/a/d', {offset: 1, length: 8}),
  ).toEqual(Uint8Array.of(9, 3));
  expect(backends.files.get('/data/a/b/c')).toEqual(BYTES);
});

test('the resizer reduces, never enlarges, and rejects a non-image', async () => {
  const {services, backends} = createTestServices();
  const resizeImage = (sourcePath, maxLongEdge) =>
    services.imageResizer.resizeImage({
      sourcePath,
      maxLongEdge,
      format: 'jpeg',
    });
  backends.files.set('/data/image', createPng({width: 400, height: 200}));
  backends.files.set('/data/text', BYTES);
  const {filePath} = await resizeImage('/data/image', 100);
  expect(await resizeImage(filePath, 800)).toMatchObject({
    width: 100,
    height: 50,
  });
  await expect(resizeImage('/data/text', 100)).rejects.toThrow();
});

test('serviceFaults fails or hangs the named function', async () => {
  const {services} = createTestServices({
    deviceState: {
      serviceFaults: {
        'billing.restore': 'error',
        'staticMap.requestImage': 'hang',
      },
    },
  });
  await expect(services.billing.restore()).rejects.toThrow('serviceFaults');
  const {response, cancel} = services.staticMap.requestImage('size=640x640');
  await flushPromises();
  cancel();
  await expect(response).rejects.toThrow('cancelled');
});

test('billing notifies subscribers only of changes outside buy()', async () => {
  const {services, device} = createTestServices();
  const listener = jest.fn();
  services.billing.subscribe(listener);
  expect(await services.billing.buy()).toBe('owned');
  expect(listener).not.toHaveBeenCalled();
  device.setState({isProOwned: false});
  expect(listener).toHaveBeenCalledTimes(1);
  expect(await services.billing.getOwnership()).toBe('notOwned');
});
