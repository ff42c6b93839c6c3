import {LOW_DISK_SPACE_BYTES} from '@constants/limits';
import {ignoreError} from '@domain/errors';
import {createAddressResolver} from './addressResolver';
import {createCapturePipeline} from './capturePipeline';
import {createCaptureSaver} from './captureSaver';
import {createFileDetailsWriter} from './fileDetails';
import {createPositionTracker} from './positionTracker';
import {createSensorQueue} from './sensorQueue';
import {createViewfinder} from './viewfinder';

/** Assembles the parts of this directory. Their results are published on `events`. */
export function createCapture(context) {
  const {services, storage, events} = context;
  const positionTracker = createPositionTracker({...services, events});
  const addressResolver = createAddressResolver(context);
  const viewfinder = createViewfinder({
    ...context,
    positionTracker,
    addressResolver,
  });
  const sensorQueue = createSensorQueue({camera: services.camera, events});
  const completeFileDetails = createFileDetailsWriter(storage);

  async function checkDiskSpace() {
    const freeBytes = await storage.files.getFreeBytes().catch(ignoreError);
    const isDiskSpaceLow = freeBytes < LOW_DISK_SPACE_BYTES;
    events.emit('diskSpaceChecked', {isDiskSpaceLow});
  }

  const captureSaver = createCaptureSaver({
    ...context,
    onSaved(photo, purpose) {
      addressResolver.resolvePhotoAddress(photo, purpose);
      completeFileDetails([photo]);
      checkDiskSpace();
    },
  });

  events.on('exposure', () => services.haptics.playTick());

  return {
    positionTracker,
    startSampling: viewfinder.startSampling,
    setCameraState: sensorQueue.setCameraState,
    capturePhoto: createCapturePipeline({
      ...context,
      viewfinder,
      sensorQueue,
      captureSaver,
    }),
    recoverCaptures: captureSaver.recoverCaptures,
    retryUnsavedCaptures: captureSaver.retryUnsavedCaptures,
    checkDiskSpace,
    completeFileDetails,
    waitForAddresses: addressResolver.waitForAddresses,
    /** Retries whatever `photos` still lack: address, hash and pixel size. */
    completePhotos: photos =>
      Promise.all([
        addressResolver.retryAddresses(photos),
        completeFileDetails(photos),
      ]),
  };
}
