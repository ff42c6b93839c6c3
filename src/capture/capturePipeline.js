import uuid from 'react-native-uuid';
import {ignoreError} from '@domain/errors';
import {getPhotoPath} from '@storage/paths';

/** Returns capturePhoto(), which takes one press from the sensor to its stored record. */
export function createCapturePipeline({
  storage,
  jobLifecycle,
  viewfinder,
  sensorQueue,
  captureSaver,
  events,
}) {
  const {journal, settings} = storage;

  function createPendingCapture(label) {
    const id = uuid.v4();
    const fields = {id, label, filePath: getPhotoPath(id, 'jpg')};
    let photo = null;
    let isExposed = false;

    function sampleValues() {
      const jobId = settings.getSettings().currentJobId;
      photo = {...fields, jobId, ...viewfinder.sampleCapture()};
    }

    function confirmExposure() {
      isExposed = true;
      events.emit('exposure');
    }

    function handleExposure() {
      sampleValues();
      journal.writeEntry({photo, temporaryPath: null});
      confirmExposure();
    }

    /** Resolves to the complete journal entry, or to null if the camera failed. */
    async function receiveFile(delivery) {
      const file = await delivery.catch(ignoreError);
      if (!file) {
        journal.removeEntries([id]).catch(ignoreError);
        events.emit('capturesFailed', 1);
        return null;
      }
      const entry = {photo, temporaryPath: file.filePath};
      journal.writeEntry(entry);
      if (!isExposed) {
        confirmExposure();
      }
      return entry;
    }

    return {sampleValues, handleExposure, receiveFile};
  }

  const saveInJob = (entry, jobId) =>
    entry &&
    captureSaver.saveEntry(
      {...entry, photo: {...entry.photo, jobId}},
      'capture',
    );

  /** Resolves once the press is saved, failed, discarded or overdue. Never rejects. */
  return function capturePhoto({label, flashMode}) {
    const capture = createPendingCapture(label);
    // The sensor has its own queue, so slow storage never delays the next exposure.
    const sensorResult = sensorQueue.enqueuePress({
      flashMode,
      onRequest: capture.sampleValues,
      onExposure: capture.handleExposure,
    });
    const pendingEntry = sensorResult.then(
      result => result && capture.receiveFile(result.delivery),
    );
    return jobLifecycle.runInOrder(async () => {
      const job = await jobLifecycle.findCurrentJob().catch(ignoreError);
      const jobId = job?.id ?? null;
      if ((await sensorResult)?.isLate) {
        pendingEntry.then(entry =>
          jobLifecycle.runInOrder(() => saveInJob(entry, jobId)),
        );
      } else {
        await saveInJob(await pendingEntry, jobId);
      }
    });
  };
}
