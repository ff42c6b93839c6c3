import {loadJobSummary} from '@redux/thunks/jobThunks';
import {getFileUri} from '@redux/thunks/photoThunks';
import {openStorage} from '@storage/openStorage';
import {
  advanceTime,
  installFakeTimers,
  launchApp,
} from '../faults/support/appProcess';
import {createFaultInjector} from '../faults/support/faultInjector';
import {
  buildCapture,
  launchAppWithJobs,
  openStorageWithJobs,
} from '../faults/support/scenarios';
import {
  copyBackends,
  findKeysAndPaths,
  readJobPhotos,
} from '../faults/support/storedData';

const listCallNames = app => app.injector.calls.map(call => call.name);

function moveDirectories(backends, renamePath) {
  return {
    ...backends,
    files: new Map(
      [...backends.files].map(([path, bytes]) => [renamePath(path), bytes]),
    ),
    directories: new Set([...backends.directories].map(renamePath)),
  };
}

installFakeTimers();

test('a fresh install stores schemaVersion 1', async () => {
  expect((await launchApp()).backends.records.get('schemaVersion')).toBe('1');
});

test('a normal start reads no photo, and normal use scans no keys', async () => {
  const scenario = await launchAppWithJobs();
  const app = await scenario.app.restartApp();
  const readKeys = app.injector.calls
    .filter(call => call.name === 'getMany')
    .flatMap(call => call.args[0]);
  expect(readKeys).toEqual([
    'schemaVersion',
    'settings',
    'tombstones',
    'journal',
    `job:${scenario.currentJob.id}`,
  ]);

  await app.capturePhoto();
  await app.runThunk(loadJobSummary(scenario.closedJob.id));
  await app.openAllJobs();

  expect([...listCallNames(scenario.app), ...listCallNames(app)]).not.toContain(
    'getAllKeys',
  );
});

test('a newer schemaVersion is refused and left untouched', async () => {
  const {app} = await launchAppWithJobs();
  app.backends.records.set('schemaVersion', '2');
  app.backends.records.set('settings', '{"company":{"name":"Alder Roofing"}}');
  const expectedBackends = copyBackends(app.backends);

  const refusedApp = await app.restartApp();
  await advanceTime(10000);

  expect(refusedApp.launchResult.reason.code).toBe('newerSchema');
  expect(listCallNames(refusedApp)).toEqual(['getMany']);
  expect(app.backends).toEqual(expectedBackends);
});

test('photos, reports and a pending capture survive a move of the data directory', async () => {
  const {app, currentJob} = await launchAppWithJobs();
  app.device.setState({recordWriteMode: 'error'});
  await app.capturePhoto();

  const movedApp = await app.restartApp({
    dataDirectory: '/moved',
    backends: moveDirectories(app.backends, path =>
      path.replace(/^\/data/, '/moved'),
    ),
  });
  await movedApp.openAllJobs();

  const {photos, jobs} = movedApp.getState();
  const paths = [
    ...photos[currentJob.id].map(photo => photo.filePath),
    ...jobs.lastReportPathsById[currentJob.id],
  ];
  expect(paths).toHaveLength(5);
  for (const path of paths) {
    expect(await movedApp.store.dispatch(getFileUri(path))).toBe(
      `file:///moved/${path}`,
    );
  }
});

test('reads, writes and removals of 1,001 photos use batches of at most 500 keys', async () => {
  const fakes = await openStorageWithJobs();
  const photoIds = Array.from({length: 1001}, (_, index) => `p${index}`);
  await Promise.all(
    photoIds.map(id => fakes.storage.photos.insertPhoto(buildCapture(id, 'a'))),
  );
  const {calls} = createFaultInjector(fakes);
  const {photos, deletions} = await openStorage(fakes.services);

  await photos.movePhotosToJob(photoIds, 'a', 'b');
  expect(readJobPhotos(fakes.backends, 'b').map(photo => photo.id)).toEqual(
    photoIds,
  );
  await deletions.deleteJob('b');

  expect(findKeysAndPaths(fakes.backends, ['photo:'])).toEqual([]);
  for (const name of ['getMany', 'setMany', 'removeMany']) {
    const batchSizes = calls
      .filter(call => call.name === name)
      .map(call => Object.keys(call.args[0]).length);
    expect(batchSizes.filter(size => size >= 500)).toEqual([500, 500]);
  }
});
