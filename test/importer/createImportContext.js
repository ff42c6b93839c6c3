import {importPhoto} from '@importer/importPhoto';
import {inspectImage} from '@importer/inspectImage';
import {createJobLifecycle} from '@jobs/jobLifecycle';
import {openStorage} from '@storage/openStorage';
import {createTestServices} from '../support/createTestServices';

/** Storage on the fakes with one active job, and shortcuts through the picker. */
export async function createImportContext(options) {
  const testServices = createTestServices(options);
  const {services, backends, queuePickedImage} = testServices;
  const {clock} = services;
  const storage = await openStorage(services);
  const jobLifecycle = createJobLifecycle({storage, clock});
  const job = await jobLifecycle.createJob();

  async function pickBytes(bytes) {
    queuePickedImage(bytes);
    return (await services.imagePicker.pickImage()).filePath;
  }

  const importFile = filePath =>
    importPhoto({storage, jobLifecycle, clock}, {jobId: job.id, filePath});

  return {
    ...testServices,
    storage,
    jobLifecycle,
    job,
    pickBytes,
    importFile,
    importBytes: async bytes => importFile(await pickBytes(bytes)),
    inspectBytes: async bytes =>
      inspectImage(storage.files, await pickBytes(bytes)),
    getStoredBytes: photo =>
      backends.files.get(storage.files.resolvePath(photo.filePath)),
  };
}
