import {createFakeAppConfig} from './appConfig';
import {createFakeAppLifecycle} from './appLifecycle';
import {createFakeBilling} from './billing';
import {createFakeCamera} from './camera';
import {createFakeClock} from './clock';
import {createFakeCompass} from './compass';
import {createFakeCrashReporter} from './crashReporter';
import {createFakeFileSystem} from './fileSystem';
import {createFakeGeocoder} from './geocoder';
import {createFakeHaptics} from './haptics';
import {createFakeImagePicker} from './imagePicker';
import {createFakeImageResizer} from './imageResizer';
import {createFakeKeepAwake} from './keepAwake';
import {createFakeKeyValueStore} from './keyValueStore';
import {createFakeLocale} from './locale';
import {createFakeLocation} from './location';
import {createFakePdfRenderer} from './pdfRenderer';
import {createFakePermissions} from './permissions';
import {createFakeShareSheet} from './shareSheet';
import {createFakeShutterKeys} from './shutterKeys';
import {createFakeStaticMap} from './staticMap';
import {createTemporaryFiles} from './temporaryFiles';
import {createFakeViewCapture} from './viewCapture';

/**
 * Builds the `services` object of docs/services.md. `host` holds the parts
 * that differ between the browser and Jest; each fake documents its own.
 */
export function createFakeServices(device, host) {
  const files = createTemporaryFiles(device, host.fileStore);
  return {
    appConfig: createFakeAppConfig(device),
    appLifecycle: createFakeAppLifecycle(device),
    clock: createFakeClock(device),
    locale: createFakeLocale(device),
    permissions: createFakePermissions(device),
    camera: createFakeCamera(device, files, host.sensor),
    shutterKeys: createFakeShutterKeys(device),
    location: createFakeLocation(device),
    compass: createFakeCompass(device),
    geocoder: createFakeGeocoder(device),
    haptics: createFakeHaptics(device),
    keepAwake: createFakeKeepAwake(device),
    keyValueStore: createFakeKeyValueStore(device, host.recordStore),
    fileSystem: createFakeFileSystem(
      device,
      host.fileStore,
      host.dataDirectory,
    ),
    imagePicker: createFakeImagePicker(device, files, host.chooseImage),
    imageResizer: createFakeImageResizer(device, files, host.transcodeImage),
    viewCapture: createFakeViewCapture(device, files, host.rasterizeView),
    shareSheet: createFakeShareSheet(device, files, host.deliverFile),
    pdfRenderer: createFakePdfRenderer(device, files, host.printHtml),
    staticMap: createFakeStaticMap(device, host.fetchMap),
    billing: createFakeBilling(device),
    crashReporter: createFakeCrashReporter(device, host.crashLog),
  };
}
