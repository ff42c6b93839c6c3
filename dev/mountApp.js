import {useEffect} from 'react';
import {AppRegistry} from 'react-native';
import App from '../src/App';
import {createBrowserHost} from './browser/browserHost';
import {suppressClickAfterDrag} from './browser/dragClickSuppression';
import {openPersistentDevice} from './browser/persistentDevice';
import {createSimulator, publishSimulator} from './browser/simulator';
import {clearStorage, takeStartupTask} from './browser/startupTasks';
import {createFakeServices} from './fakes/createFakeServices';

function PreviewRoot({simulator}) {
  useEffect(() => publishSimulator(simulator), [simulator]);
  return <App services={simulator.services} />;
}

function forwardUncaughtErrors(device) {
  window.addEventListener('error', event =>
    device.raiseError(event.error ?? new Error(event.message)),
  );
}

export async function mountApp() {
  const startupTask = takeStartupTask();
  if (startupTask === 'reset') {
    await clearStorage();
  }
  const device = await openPersistentDevice();
  const host = createBrowserHost(device);
  if (startupTask === 'sampleJobs') {
    const {writeSampleJobs} = await import('./samples/writeSampleJobs');
    await writeSampleJobs(host, device.getEpochMs());
  }
  const simulator = createSimulator(
    device,
    host,
    createFakeServices(device, host),
  );

  forwardUncaughtErrors(device);
  suppressClickAfterDrag();
  AppRegistry.registerComponent('main', () => PreviewRoot);
  AppRegistry.runApplication('main', {
    rootTag: document.getElementById('root'),
    initialProps: {simulator},
  });
}
