import uuid from 'react-native-uuid';
import {buildMeasuredValues} from '@domain/photo';
import {renameJob, updateAutomaticTitle} from '@jobs/jobEditing';
import {createJobLifecycle} from '@jobs/jobLifecycle';
import {openStorage} from '@storage/openStorage';
import {getPhotoPath, PHOTO_DIRECTORY} from '@storage/paths';
import {renderScene} from '../browser/imageOperations';
import {createFakeServices} from '../fakes/createFakeServices';
import {createSimulatedDevice} from '../fakes/simulatedDevice';
import {SAMPLE_JOBS} from './sampleJobs';

const MS_PER_MINUTE = 60000;
const PHOTO_INTERVAL_MS = 157000;
// About 3 m, so that the photos of a job walk across its site.
const POSITION_STEP_DEG = 0.000023;

async function writeOriginal(files, id, {sceneId, zoom}) {
  const {bytes, width, height} = await renderScene({sceneId, zoom});
  const filePath = getPhotoPath(id, 'jpg');
  await files.makeDirectory(files.resolvePath(PHOTO_DIRECTORY));
  await files.writeBytes(files.resolvePath(filePath), bytes);
  const sha256 = await files.hashFile(files.resolvePath(filePath));
  return {filePath, sha256, pixelWidth: width, pixelHeight: height};
}

function buildSiteValues(
  {position, geocoderResult},
  {time, headingDeg, index},
) {
  const fix = {
    lat: position.lat + index * POSITION_STEP_DEG,
    lng: position.lng + (index % 3) * POSITION_STEP_DEG,
    accuracyM: 4 + (index % 4),
    timestampMs: time.epochMs,
  };
  return {
    ...buildMeasuredValues({
      time,
      fix,
      heading: {headingDeg, headingRef: 'true'},
    }),
    ...geocoderResult,
    addressSource: 'geocoded',
  };
}

async function writeJob({storage, clock, setClock}, sample, startMs) {
  setClock(startMs, sample.site.timeZone);
  const {id: jobId} = await createJobLifecycle({storage, clock}).createJob({
    shouldCloseActiveJobs: true,
  });
  for (const [index, photo] of sample.photos.entries()) {
    const {label, note = '', headingDeg} = photo;
    const id = uuid.v4();
    setClock(startMs + (index + 1) * PHOTO_INTERVAL_MS, sample.site.timeZone);
    await storage.photos.insertPhoto({
      id,
      jobId,
      label,
      note,
      ...buildSiteValues(sample.site, {
        time: clock.readTime(),
        headingDeg,
        index,
      }),
      ...(await writeOriginal(storage.files, id, photo)),
    });
  }
  await updateAutomaticTitle(storage, jobId);
  await renameJob(storage, jobId, sample.title ?? '');
}

/** Adds the sample jobs, dated before `nowMs`, and closes any active job. */
export async function writeSampleJobs(host, nowMs) {
  // A device of its own: its clock can go back, and it has no faults set.
  const device = createSimulatedDevice();
  const services = createFakeServices(device, host);
  const context = {
    storage: await openStorage(services),
    clock: services.clock,
    setClock: (epochMs, timeZone) =>
      device.setState({
        clockStartTime: new Date(epochMs).toISOString(),
        timeZone,
      }),
  };
  for (const sample of SAMPLE_JOBS) {
    await writeJob(context, sample, nowMs - sample.ageMin * MS_PER_MINUTE);
  }
}
