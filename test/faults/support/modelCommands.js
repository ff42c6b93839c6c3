import {randomUUID} from 'node:crypto';
import {buyPro} from '@redux/thunks/billingThunks';
import * as captureThunks from '@redux/thunks/captureThunks';
import * as jobThunks from '@redux/thunks/jobThunks';
import * as photoThunks from '@redux/thunks/photoThunks';
import {addJpegComment} from '../../../dev/fakes/jpegComment';
import {createJpeg} from '../../support/createTestServices';
import {advanceTime} from './appProcess';
import {recordUpdate} from './model';
import {hashBytes} from './storedData';

// Each command receives `{app, model, choice}`, where the integer `choice`
// selects its target and its values.

const isFulfilled = result => result.status === 'fulfilled';
const isListed = ({state}) => state === 'stored' || state === 'deleting';
const chooseItem = (items, choice) => items[choice % items.length];

const withJob = runCommand => context => {
  const job = chooseItem(context.model.jobs.filter(isListed), context.choice);
  return job && runCommand({...context, job});
};

async function capturePhotos({app, model, choice}) {
  const label = chooseItem(['', `Room ${choice}`], choice);
  const isJournaled = app.device.getState().fileWriteMode !== 'error';
  app.device.setState({
    headingDeg: choice % 360,
    locationFix: {lat: choice / 100, lng: -89.65, accuracyM: 6},
    geocoderMode: choice % 5 === 0 ? 'error' : 'success',
  });
  app.store.dispatch(captureThunks.setCameraLabel(label));
  const result = await app.runThunk(dispatch =>
    Promise.all(
      Array.from({length: 1 + (choice % 3)}, () =>
        dispatch(captureThunks.capturePhoto('off')),
      ),
    ),
  );
  const state = isFulfilled(result) ? 'unsaved' : 'optional';
  for (const exposure of app.exposures.splice(0)) {
    model.addPhoto({...exposure, label, state, isJournaled});
  }
}

async function importImage({app, model, job}) {
  const bytes = addJpegComment(createJpeg({width: 8, height: 8}), randomUUID());
  const photo = model.addPhoto({sha256: hashBytes(bytes)});
  if (isFulfilled(await app.importImage(job.id, bytes))) {
    photo.state = 'stored';
  }
}

async function editText({app, model, choice}) {
  const photos = model.photos.filter(isListed);
  const patch = {[chooseItem(['label', 'note'], choice)]: `Text ${choice % 7}`};
  for (const photo of photos.slice(choice % photos.length).slice(0, 3)) {
    app.store.dispatch(photoThunks.editPhotoText(photo.id, patch));
    model.drafts.set(photo, {...model.drafts.get(photo), ...patch});
    recordUpdate(photo, patch, false);
  }
  await app.runThunk(photoThunks.flushPhotoText());
}

async function updateJob({app, job}, patch, thunk) {
  recordUpdate(job, patch, isFulfilled(await app.runThunk(thunk)));
}

function restyleJob(context) {
  const {job, choice} = context;
  const themeId = chooseItem(['proof', 'site', 'minimal'], choice);
  const stampCorner = chooseItem(['tl', 'tr', 'bl', 'br'], choice);
  return choice % 5 < 2
    ? updateJob(context, {themeId}, jobThunks.setJobTheme(job.id, themeId))
    : updateJob(
        context,
        {stampCorner},
        jobThunks.setStampCorner(job.id, stampCorner),
      );
}

function chooseActivationOptions({model, choice}) {
  const shouldCloseActiveJobs = choice % 3 > 0;
  if (shouldCloseActiveJobs) {
    model.jobs.forEach(job => recordUpdate(job, {status: 'closed'}, false));
  }
  return {shouldCloseActiveJobs};
}

async function deleteItems(app, thunk, items) {
  const state = isFulfilled(await app.runThunk(thunk)) ? 'deleted' : 'deleting';
  items.forEach(item => (item.state = state));
}

function deletePhoto({app, model, choice}) {
  const photo = chooseItem(model.photos.filter(isListed), choice);
  const record = {...photo?.lockedValues, jobId: photo?.jobId};
  return photo && deleteItems(app, photoThunks.deletePhoto(record), [photo]);
}

function deleteJob({app, model, job}) {
  // A delete must work on a full disk, where it can remove an uncounted report.
  if (!app.getState().settings.freeExportsUsed) {
    model.freeExportJobIds = model.freeExportJobIds.filter(id => id !== job.id);
  }
  return deleteItems(app, jobThunks.deleteJob(job.id), [
    job,
    ...model.photos.filter(photo => isListed(photo) && photo.jobId === job.id),
  ]);
}

async function exportJob({app, model, job}) {
  const {isProOwned} = app.device.getState();
  if (isFulfilled(await app.exportJob(job.id)) && !isProOwned) {
    model.freeExportJobIds.push(job.id);
  }
}

export const COMMANDS = {
  capturePhotos,
  editText,
  deletePhoto,
  importImage: withJob(importImage),
  restyleJob: withJob(restyleJob),
  deleteJob: withJob(deleteJob),
  exportJob: withJob(exportJob),
  closeJob: withJob(context =>
    updateJob(context, {status: 'closed'}, jobThunks.closeJob(context.job.id)),
  ),
  reopenJob: withJob(context =>
    updateJob(
      context,
      {status: 'active'},
      jobThunks.reopenJob(context.job.id, chooseActivationOptions(context)),
    ),
  ),
  startNewVisit: withJob(context =>
    updateJob(
      context,
      {status: 'closed'},
      jobThunks.startNewVisit(context.job.id, context.choice % 3),
    ),
  ),
  createJob: context =>
    context.app.runThunk(jobThunks.createJob(chooseActivationOptions(context))),
  openAllJobs: ({app}) => app.openAllJobs(),
  retryCaptures: ({app}) => app.runThunk(captureThunks.retryUnsavedCaptures()),
  buyPro: ({app}) => app.runThunk(buyPro()),
  waitForTimeouts: () => advanceTime(6000),
};
