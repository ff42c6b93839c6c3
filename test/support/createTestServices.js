import {randomUUID} from 'node:crypto';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {createPendingPromise} from '../../dev/fakes/faults';
import {addJpegComment} from '../../dev/fakes/jpegComment';
import {createMemoryFileStore} from '../../dev/fakes/memory/fileStore';
import {
  createJpeg,
  createPng,
  transcodeImage,
} from '../../dev/fakes/memory/images';
import {printBlankPdf} from '../../dev/fakes/memory/pdf';
import {createMemoryRecordStore} from '../../dev/fakes/memory/recordStore';
import {createSimulatedDevice} from '../../dev/fakes/simulatedDevice';

export {createJpeg, createPng};

export const CAMERA_IMAGE_SIZE = {width: 1200, height: 1600};

const createUniqueJpeg = async () =>
  addJpegComment(createJpeg(CAMERA_IMAGE_SIZE), randomUUID());

/** Everything that survives a restart of the app. */
export function createBackends() {
  return {
    records: new Map(), // key to string
    files: new Map(), // absolute path to Uint8Array
    directories: new Set(),
    modificationTimes: new Map(),
    crashEvents: [],
  };
}

async function fetchMap({mode}) {
  if (mode === 'hang') {
    return createPendingPromise();
  }
  return mode === 'error'
    ? {
        status: 403,
        headers: {'content-type': 'text/plain'},
        bytes: new Uint8Array(),
      }
    : {
        status: 200,
        headers: {'content-type': 'image/png'},
        bytes: createPng({width: 1280, height: 1280}),
      };
}

/**
 * The fakes on in-memory backends. Passing the same `backends` again simulates
 * a restart. The device state is always the defaults plus `deviceState`, so
 * pass `device.getState()` to keep it, a purchase included.
 */
export function createTestServices({
  deviceState = {},
  backends = createBackends(),
  dataDirectory,
} = {}) {
  const device = createSimulatedDevice();
  device.setState(deviceState);
  const pickedImages = [];
  const sharedFiles = [];
  const pdfRequests = [];

  const services = createFakeServices(device, {
    dataDirectory,
    recordStore: createMemoryRecordStore(backends.records),
    fileStore: createMemoryFileStore(backends),
    crashLog: {
      readEvents: () => [...backends.crashEvents],
      writeEvents: events =>
        backends.crashEvents.splice(0, Infinity, ...events),
    },
    sensor: {readFrame: createUniqueJpeg},
    chooseImage: async () => pickedImages.shift() ?? null,
    transcodeImage,
    rasterizeView: createUniqueJpeg,
    deliverFile: file => sharedFiles.push(file),
    async printHtml(request) {
      pdfRequests.push(request);
      return printBlankPdf(request, device.getEpochMs());
    },
    fetchMap,
  });

  return {
    services,
    /** `setState`, `getState`, `pressButton`, `getActivity`, `raiseError`. */
    device,
    backends,
    /** `{name, mimeType, bytes}` of each file that reached the share sheet. */
    sharedFiles,
    /** `{html, pageWidth, pageHeight}` of each `renderPdf` call. */
    pdfRequests,
    /** Sets the bytes of the next pick. With none queued, a pick is cancelled. */
    queuePickedImage: bytes => pickedImages.push(bytes),
    /** Runs the sensor without a mounted CameraPreview. Returns the stop function. */
    startCamera: () => device.holdActivityFlag('isCameraRunning'),
  };
}
