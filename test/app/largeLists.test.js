import {fireEvent, screen} from '@testing-library/react-native';
import {closeJob} from '@redux/thunks/jobThunks';
import {createTestServices} from '../support/createTestServices';
import {startTestApp} from '../support/startTestApp';
import {advanceTime, pressControl, renderApp} from './renderApp';

/** Stores closed jobs, and returns the services of the next start. */
async function storeClosedJobs(jobCount, photosPerJob) {
  const app = await startTestApp();
  for (let index = 0; index < jobCount; index++) {
    await Promise.all(Array.from({length: photosPerJob}, app.pressShutter));
    await app.dispatch(closeJob(app.getState().settings.currentJobId));
  }
  await advanceTime();
  jest.clearAllTimers();
  return createTestServices({backends: app.backends});
}

beforeEach(() => jest.useFakeTimers());

test('the Job list reads further jobs at its end, and skips ids without a record', async () => {
  const testServices = await storeClosedJobs(60, 1);
  const {records} = testServices.backends;
  const staleIds = Array.from({length: 70}, (_, index) => `stale-${index}`);
  records.set(
    'jobIndex',
    JSON.stringify([...JSON.parse(records.get('jobIndex')), ...staleIds]),
  );
  await renderApp(testServices);
  await pressControl('jobs-button');
  const list = screen.getByTestId('job-list');
  expect(list.props.data).toHaveLength(50);
  await advanceTime(500, () => fireEvent(list, 'endReached'));
  expect(list.props.data).toHaveLength(60);
});

test('a job shows its first photos before the rest is read, and a tap on one opens it', async () => {
  const testServices = await storeClosedJobs(1, 30);
  const {keyValueStore} = testServices.services;
  const {getMany} = keyValueStore;
  keyValueStore.getMany = keys =>
    keys.length > 12
      ? new Promise(resolve => setTimeout(resolve, 3000, getMany(keys)))
      : getMany(keys);
  await renderApp(testServices);
  await pressControl('jobs-button');
  await pressControl('job-row');
  expect(screen.getByText('30 photos · Closed')).toBeOnTheScreen();
  await advanceTime(3000, () =>
    fireEvent.press(screen.getAllByTestId('photo-thumbnail')[1]),
  );
  expect(screen.getByText('Photo 2 of 30')).toBeOnTheScreen();
});
