import {createSlice} from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    appState: 'active',
    // Null until the first check.
    cameraPermission: null,
    locationPermission: null,
    isLocationOff: false,
    isDiskSpaceLow: false,
  },
  reducers: {
    deviceChanged: (state, {payload: patch}) => Object.assign(state, patch),
  },
});

export const {deviceChanged} = deviceSlice.actions;
