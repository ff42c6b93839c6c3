import {toByteArray} from 'base64-js';
import {createSensor} from '../camera/sensor';
import {fetchMap, printHtml} from './endpointClients';
import {chooseImage, downloadFile} from './fileDialogs';
import {fileStore} from './fileStore';
import {transcodeImage} from './imageOperations';
import {recordStore, savedCrashEvents} from './stores';

async function rasterizeView(viewRef) {
  // Imported on first use, since it brings html2canvas.
  const {captureRef} = await import('react-native-view-shot');
  const dataUri = await captureRef(viewRef, {
    format: 'jpg',
    quality: 0.9,
    result: 'data-uri',
  });
  const bytes = toByteArray(dataUri.split(',')[1]);
  if (bytes.length === 0) {
    throw new Error('captureView needs a view with a non-zero size');
  }
  return bytes;
}

/** The browser's side of the fakes: the `host` of `createFakeServices`. */
export function createBrowserHost(device) {
  return {
    recordStore,
    fileStore,
    crashLog: {
      readEvents: () => savedCrashEvents.readValue() ?? [],
      writeEvents: savedCrashEvents.writeValue,
    },
    sensor: createSensor(device),
    chooseImage,
    transcodeImage,
    rasterizeView,
    deliverFile: downloadFile,
    printHtml,
    fetchMap,
  };
}
