import {act, fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {createTestServices} from '../support/createTestServices';
import {advanceTime, pressControl, renderApp} from './renderApp';

const getVisibleModals = () =>
  screen.UNSAFE_getAllByType(Modal).filter(modal => modal.props.visible);

/** Closes the visible sheet through `testID`, and returns a function that reports its dismissal as iOS does. */
async function closeSheetWith(testID) {
  const {onDismiss} = getVisibleModals()[0].props;
  await pressControl(testID);
  return async () => {
    act(onDismiss);
    await advanceTime();
  };
}

beforeEach(() => jest.useFakeTimers());

test('on iOS a second sheet opens only after the first is dismissed', async () => {
  await renderApp();
  for (const testID of [
    'shutter-button',
    'current-job-button',
    'stamp-style-button',
  ]) {
    await pressControl(testID);
  }
  const reportDismissal = await closeSheetWith('theme-site');
  expect(getVisibleModals()).toEqual([]);
  await reportDismissal();
  expect(getVisibleModals()).toHaveLength(1);
  expect(screen.getByTestId('upgrade-sheet')).toBeOnTheScreen();
});

test('on iOS sharing waits until the sheet is dismissed', async () => {
  const {sharedFiles} = await renderApp();
  for (const testID of [
    'shutter-button',
    'last-photo-thumbnail',
    'share-button',
  ]) {
    await pressControl(testID);
  }
  const reportDismissal = await closeSheetWith('share-original-button');
  expect(sharedFiles).toEqual([]);
  await reportDismissal();
  expect(sharedFiles).toMatchObject([{mimeType: 'image/jpeg'}]);
});

test('a render error leads back to a working camera', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  const testServices = createTestServices();
  const {camera} = testServices.services;
  const {CameraPreview} = camera;
  camera.CameraPreview = () => {
    throw new Error('render failed');
  };
  await renderApp(testServices);
  camera.CameraPreview = CameraPreview;
  fireEvent.press(screen.getByRole('button', {name: 'Back to the camera'}));
  await advanceTime();
  await pressControl('shutter-button');
  expect(screen.getByTestId('last-photo-thumbnail')).toBeOnTheScreen();
  consoleError.mockRestore();
});
