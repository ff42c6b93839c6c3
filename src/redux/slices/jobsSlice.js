import {createSlice, original} from '@reduxjs/toolkit';

export const jobsSlice = createSlice({
  name: 'jobs',
  initialState: {byId: {}, summariesById: {}, lastReportPathsById: {}},
  reducers: {
    jobsChanged(state, {payload: jobs}) {
      state.byId = {
        ...original(state).byId,
        ...Object.fromEntries(jobs.map(job => [job.id, job])),
      };
    },
    jobRemoved(state, {payload: jobId}) {
      delete state.byId[jobId];
      delete state.summariesById[jobId];
      delete state.lastReportPathsById[jobId];
    },
    jobSummaryLoaded(state, {payload: {jobId, summary}}) {
      state.summariesById[jobId] = summary;
    },
    lastReportChanged(state, {payload: {jobId, lastReportPaths}}) {
      state.lastReportPathsById[jobId] = lastReportPaths;
    },
  },
});

export const {jobsChanged, jobRemoved, jobSummaryLoaded, lastReportChanged} =
  jobsSlice.actions;
