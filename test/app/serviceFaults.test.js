import {screen} from '@testing-library/react-native';
import {ActivityIndicator, Platform} from 'react-native';
import {createTestServices} from '../support/createTestServices';
import {buildJpeg} from '../support/imageBuilders';
import {advanceTime, pressControl, renderApp} from './renderApp';

// Longer than the longest timeout in the app.
const SETTLE_LIMIT_MS = 300000;
const SETTLE_STEP_MS = 5000;

const ASYNC_FUNCTIONS = {
  billing: 'getProduct buy restore getOwnership acknowledgePurchases',
  camera: 'capturePhoto',
  crashReporter: 'readEvents',
  fileSystem:
    'makeDirectory moveFile copyFile deletePath getFileInfo listDirectory readBytes writeBytes overwriteBytes hashFile getFreeBytes getFileUri',
  geocoder: 'reverseGeocode',
  imagePicker: 'pickImage',
  imageResizer: 'resizeImage',
  keyValueStore: 'getMany setMany removeMany',
  pdfRenderer: 'getImageSource renderPdf',
  permissions: 'checkCamera checkLocation',
  shareSheet: 'shareFiles',
  staticMap: 'requestImage',
  viewCapture: 'captureView',
};

const FAULTS = Object.entries(ASYNC_FUNCTIONS).flatMap(([service, names]) =>
  names.split(' ').flatMap(name => [
    [`${service}.${name}`, 'error'],
    [`${service}.${name}`, 'hang'],
  ]),
);

// A control that a fault has made unavailable is skipped.
const FLOW =
  `shutter-button last-photo-thumbnail share-button share-stamped-button
  share-button share-original-button back-button jobs-button job-row import-button
  export-button hide-timestamps-switch generate-button close-sheet-button back-button
  back-button settings-button restore-purchase-button upgrade-button buy-button
  close-sheet-button pick-logo-button crash-reports-switch send-crash-log-button
  back-button`.split(/\s+/);

const isBusy = () =>
  screen.UNSAFE_root.findAll(
    ({type, props}) =>
      type === ActivityIndicator ||
      props.role === 'progressbar' ||
      props.text === 'Preparing the photo…',
  ).length > 0;

/** Images never load under Jest, so this reports them as a phone would. */
function displayImages() {
  screen.UNSAFE_root.findAll(
    ({props}) => props.recyclingKey && props.onDisplay,
  ).forEach(image => image.props.onDisplay());
}

async function waitUntilIdle() {
  for (let waitedMs = 0; isBusy(); waitedMs += SETTLE_STEP_MS) {
    expect(waitedMs).toBeLessThan(SETTLE_LIMIT_MS);
    await advanceTime(SETTLE_STEP_MS, displayImages);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  // Android needs no native dismissal event to close a sheet.
  jest.replaceProperty(Platform, 'OS', 'android');
});

test.each(FAULTS)(
  'with %s set to %s, no screen stays busy and the shutter works',
  async (name, fault) => {
    const serviceFaults = {[name]: fault};
    // Storage that cannot be read at the start has its own screen, with Retry.
    const isStartAffected = /^(permissions|billing|geocoder)/.test(name);
    const app = createTestServices({
      deviceState: isStartAffected ? {serviceFaults} : {},
    });
    await renderApp(app, SETTLE_STEP_MS);
    await pressControl('shutter-button');
    app.device.setState({serviceFaults});
    [1, 2].forEach(() => app.queuePickedImage(buildJpeg()));

    for (const testID of FLOW) {
      if (screen.queryByTestId(testID)) {
        await pressControl(testID);
        await waitUntilIdle();
      }
    }

    const expectedCount = name === 'camera.capturePhoto' ? 2 : 3;
    app.device.setState({serviceFaults: {}});
    await pressControl('shutter-button');
    await advanceTime(60000, () =>
      app.device.setState({appState: 'background'}),
    );
    await advanceTime(0, () => app.device.setState({appState: 'active'}));
    const photoKeys = [...app.backends.records.keys()].filter(key =>
      key.startsWith('photo:'),
    );
    expect(
      photoKeys.filter(key =>
        app.backends.records.get(key).includes('"captured"'),
      ),
    ).toHaveLength(expectedCount);
  },
);
