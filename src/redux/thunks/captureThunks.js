import {normalizeLabel} from '@domain/text';
import {cameraChanged} from '../slices/cameraSlice';

export const capturePhoto =
  flashMode =>
  (_dispatch, getState, {capture}) =>
    capture.capturePhoto({flashMode, label: getState().camera.label});

export const retryUnsavedCaptures =
  () =>
  (_dispatch, _getState, {capture}) =>
    capture.retryUnsavedCaptures();

export const setCameraState =
  state =>
  (_dispatch, _getState, {capture}) =>
    capture.setCameraState(state);

export const startSampling =
  () =>
  (_dispatch, _getState, {capture}) =>
    capture.startSampling();

export const setCameraLabel = text =>
  cameraChanged({label: normalizeLabel(text)});
