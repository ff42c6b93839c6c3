import {ignoreError} from '@domain/errors';
import * as jobEditing from '@jobs/jobEditing';
import {settleFreeExport} from '@report/reportStore';
import {jobSummaryLoaded} from '../slices/jobsSlice';

const createLifecycleThunk =
  name =>
  (...args) =>
  (_dispatch, _getState, {jobLifecycle}) =>
    jobLifecycle[name](...args);

const createEditingThunk =
  editJob =>
  (...args) =>
  (_dispatch, _getState, {storage}) =>
    editJob(storage, ...args);

export const createJob = createLifecycleThunk('createJob');
export const closeJob = createLifecycleThunk('closeJob');
export const reopenJob = createLifecycleThunk('reopenJob');
export const setCurrentJob = createLifecycleThunk('selectJob');
export const startNewVisit = createLifecycleThunk('startNewVisit');

export const deleteJob =
  jobId =>
  (_dispatch, _getState, {storage, jobLifecycle}) => {
    // The job's report can be the only evidence of a free export not yet counted.
    jobLifecycle.runInOrder(() => settleFreeExport(storage)).catch(ignoreError);
    return jobLifecycle.deleteJob(jobId);
  };

export const renameJob = createEditingThunk(jobEditing.renameJob);
export const setJobTheme = createEditingThunk(jobEditing.setJobTheme);
export const setStampCorner = createEditingThunk(jobEditing.setStampCorner);
export const dismissNewVisit = createEditingThunk(jobEditing.dismissNewVisit);

export const loadJobs =
  limit =>
  (_dispatch, _getState, {storage}) =>
    storage.jobs.loadJobs(limit);

export const readJobSummary =
  (jobId, limit) =>
  (_dispatch, _getState, {storage}) =>
    storage.photos.readJobSummary(jobId, limit);

export const loadJobSummary = jobId => async dispatch => {
  const {photoCount, firstPhotos} = await dispatch(readJobSummary(jobId, 1));
  const summary = {photoCount, coverPath: firstPhotos[0]?.filePath ?? null};
  dispatch(jobSummaryLoaded({jobId, summary}));
};

/** Loads a job's photos, then retries in the background whatever they still lack. */
export const openJob =
  jobId =>
  async (_dispatch, _getState, {storage, capture}) => {
    const [photos] = await Promise.all([
      storage.photos.loadPhotos(jobId),
      storage.exportLogs.loadLastReportPaths(jobId),
    ]);
    capture.completePhotos(photos);
    jobEditing.completeAutomaticTitle(storage, jobId).catch(ignoreError);
  };
