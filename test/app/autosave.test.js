import {closeJob} from '@redux/thunks/jobThunks';
import {
  editPhotoText,
  getPhotoText,
  setPhotoLabels,
} from '@redux/thunks/photoThunks';
import {advanceTime, startTestApp} from '../support/startTestApp';

let app;
let photo;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startTestApp();
  photo = await app.takePhoto();
});
afterEach(() => jest.clearAllTimers());

test('continuous typing is stored within 500 ms, as one record per save', async () => {
  const setMany = jest.spyOn(app.services.keyValueStore, 'setMany');
  for (let length = 1; length <= 20; length++) {
    app.dispatch(editPhotoText(photo.id, {note: 'x'.repeat(length)}));
    await advanceTime(100);
    expect(app.readPhotos()[0].note.length).toBeGreaterThan(length - 5);
  }
  expect(
    new Set(setMany.mock.calls.flatMap(([texts]) => Object.keys(texts))),
  ).toEqual(new Set([`photo:${photo.id}`]));
});

test('backgrounding stores an edit at once, also in a closed job', async () => {
  await app.dispatch(closeJob(photo.jobId));
  app.dispatch(editPhotoText(photo.id, {label: 'Hall '}));
  app.device.setState({appState: 'background'});
  await advanceTime();
  expect(app.readPhotos()[0].label).toBe('Hall');
});

test('a failed save keeps the text, says so and retries', async () => {
  app.device.setState({recordWriteMode: 'error'});
  app.dispatch(editPhotoText(photo.id, {note: 'Cracked'}));
  await advanceTime(10000);
  expect(app.getState().feedback.saveStatus).toBe('failed');
  expect(app.dispatch(getPhotoText(photo)).note).toBe('Cracked');
  app.device.setState({recordWriteMode: 'success'});
  await advanceTime(2000);
  expect(app.readPhotos()[0].note).toBe('Cracked');
  expect(app.getState().feedback.saveStatus).toBe('saved');
});

test('label recency continues after a restart', async () => {
  const second = await app.takePhoto();
  await app.dispatch(setPhotoLabels({[second.id]: 'Bath'}));
  jest.clearAllTimers();
  const restartedApp = await startTestApp({}, app.backends);
  await restartedApp.dispatch(setPhotoLabels({[photo.id]: 'Hall'}));
  const [hall, bath] = restartedApp.readPhotos();
  expect(hall.labelSequenceNumber).toBeGreaterThan(bath.labelSequenceNumber);
});
