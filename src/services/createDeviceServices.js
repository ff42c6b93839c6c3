import {createAppConfig} from './appConfig';
import {createAppLifecycle} from './appLifecycle';
import {createBilling} from './billing';
import {createCamera} from './camera';
import {createClock} from './clock';
import {createCompass} from './compass';
import {createCrashReporter} from './crashReporter';
import {createFileSystem} from './fileSystem';
import {createGeocoder} from './geocoder';
import {createHaptics} from './haptics';
import {createImagePicker} from './imagePicker';
import {createImageResizer} from './imageResizer';
import {createKeepAwake} from './keepAwake';
import {createKeyValueStore} from './keyValueStore';
import {createLocale} from './locale';
import {createLocation} from './location';
import {createPdfRenderer} from './pdfRenderer';
import {createPermissions} from './permissions';
import {createShareSheet} from './shareSheet';
import {createShutterKeys} from './shutterKeys';
import {createStaticMap} from './staticMap';
import {createViewCapture} from './viewCapture';

/** Creates the phone's implementation of every service in docs/services.md. */
export function createDeviceServices() {
  const fileSystem = createFileSystem();
  const keyValueStore = createKeyValueStore();

  return {
    appConfig: createAppConfig(),
    appLifecycle: createAppLifecycle(),
    billing: createBilling(),
    camera: createCamera(),
    clock: createClock(),
    compass: createCompass(),
    crashReporter: createCrashReporter({keyValueStore}),
    fileSystem,
    geocoder: createGeocoder(),
    haptics: createHaptics(),
    imagePicker: createImagePicker({fileSystem}),
    imageResizer: createImageResizer(),
    keepAwake: createKeepAwake(),
    keyValueStore,
    locale: createLocale(),
    location: createLocation(),
    pdfRenderer: createPdfRenderer({fileSystem}),
    permissions: createPermissions(),
    shareSheet: createShareSheet(),
    shutterKeys: createShutterKeys(),
    staticMap: createStaticMap(),
    viewCapture: createViewCapture(),
  };
}
