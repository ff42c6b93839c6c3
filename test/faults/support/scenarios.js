import {createJob} from '@redux/thunks/jobThunks';
import {openStorage} from '@storage/openStorage';
import {buildJob} from '@domain/job';
import {createPng, createTestServices} from '../../support/createTestServices';
import {launchApp} from './appProcess';
import {readJobPhotos, readJobs} from './storedData';

const START_TIME = '2025-03-14T14:42:00.000Z';

/** The fields of a capture, as insertPhoto() receives them. */
export const buildCapture = (id, jobId) => ({
  id,
  jobId,
  filePath: `photos/${id}.jpg`,
  source: 'captured',
  dateSource: 'device',
  takenAt: START_TIME,
  tzId: 'America/Chicago',
  utcOffsetMin: -300,
  lat: 39.781721,
  lng: -89.650148,
  accuracyM: 6,
  fixTimestamp: START_TIME,
  headingDeg: 48,
  headingRef: 'true',
  addressSource: 'coordinates',
});

/** Opens storage without the app, on empty jobs `a` and `b`. */
export async function openStorageWithJobs() {
  const fakes = createTestServices();
  const storage = await openStorage(fakes.services);
  for (const id of ['a', 'b']) {
    await storage.jobs.insertJob(
      buildJob({
        id,
        startedAt: START_TIME,
        startUtcOffsetMin: -300,
        createdAt: START_TIME,
      }),
    );
  }
  return {...fakes, storage};
}

/** A closed job and the current one, each with two captures, an import and a report. */
export async function launchAppWithJobs() {
  const app = await launchApp({deviceState: {isProOwned: true}});
  for (let jobIndex = 0; jobIndex < 2; jobIndex += 1) {
    const {value: job} = await app.runThunk(
      createJob({shouldCloseActiveJobs: true}),
    );
    await app.capturePhoto();
    await app.capturePhoto();
    await app.importImage(job.id, createPng({width: 8, height: 8}));
    await app.exportJob(job.id);
  }
  const [closedJob, currentJob] = readJobs(app.backends).map(({id}) => ({
    id,
    photos: readJobPhotos(app.backends, id),
  }));
  return {app, closedJob, currentJob};
}
