import {createSlice} from '@reduxjs/toolkit';

export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState: {toast: null, saveStatus: 'saved'},
  reducers: {
    /** A repeat of the visible toast adds to its `count`, so a burst reports its total. */
    toastShown(state, {payload: {tone = 'error', messageKey, count}}) {
      const isRepeat = count && state.toast?.messageKey === messageKey;
      const totalCount = isRepeat ? state.toast.count + count : count;
      state.toast = {tone, messageKey, count: totalCount};
    },
    toastHidden(state) {
      state.toast = null;
    },
    saveStatusChanged(state, {payload: saveStatus}) {
      state.saveStatus = saveStatus;
      if (saveStatus === 'failed') {
        state.toast = {tone: 'error', messageKey: 'photo.saveFailed'};
      }
    },
  },
});

export const {toastShown, toastHidden, saveStatusChanged} =
  feedbackSlice.actions;
