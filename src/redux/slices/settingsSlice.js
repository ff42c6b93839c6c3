import {createSlice} from '@reduxjs/toolkit';
import {DEFAULT_SETTINGS} from '@storage/settingsRepository';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (_state, {payload}) => payload,
  },
});

export const {settingsChanged} = settingsSlice.actions;
