import {createSlice} from '@reduxjs/toolkit';

export const cameraSlice = createSlice({
  name: 'camera',
  initialState: {
    label: '',
    liveCapture: null,
    isBusy: false,
    exposureCount: 0,
    unsavedCount: 0,
    lostCount: 0,
  },
  reducers: {
    cameraChanged: (state, {payload: patch}) => Object.assign(state, patch),
    exposureConfirmed(state) {
      state.exposureCount += 1;
    },
    captureLost(state) {
      state.lostCount += 1;
    },
  },
});

export const {cameraChanged, exposureConfirmed, captureLost} =
  cameraSlice.actions;
