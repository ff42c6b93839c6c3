import {
  buyPro,
  refreshOwnership,
  restorePro,
} from '@redux/thunks/billingThunks';
import {
  closeJob,
  createJob,
  reopenJob,
  setJobTheme,
} from '@redux/thunks/jobThunks';
import {setLogo} from '@redux/thunks/settingsThunks';
import {advanceTime, startTestApp} from '../support/startTestApp';

const isPro = app => app.getState().settings.isPro;

async function returnToApp(app) {
  app.device.setState({appState: 'background'});
  app.device.setState({appState: 'active'});
  await advanceTime();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each([
  [{billingMode: 'cancelled'}, 'cancelled'],
  [{billingMode: 'pending'}, 'pending'],
  [{billingMode: 'error'}, 'storeRefused'],
  [{billingMode: 'hang'}, 'storeTimeout'],
  [{isOnline: false}, 'storeUnreachable'],
])(
  'buying with %p ends as %s and leaves isPro false',
  async (deviceState, expected) => {
    const app = await startTestApp(deviceState);
    const outcome = app.dispatch(buyPro()).catch(error => error.code);
    await advanceTime(10000);
    expect(await outcome).toBe(expected);
    expect(isPro(app)).toBe(false);
  },
);

test('the timeout pauses under the store’s dialog', async () => {
  const app = await startTestApp();
  app.services.billing.buy = () =>
    new Promise(resolve => setTimeout(resolve, 90000, 'owned'));
  const outcome = app.dispatch(buyPro());
  app.device.setState({appState: 'background'});
  await advanceTime(90000);
  expect(await outcome).toBe('owned');
});

test('a purchase made while closed is picked up, and a failed acknowledgement is retried', async () => {
  const app = await startTestApp({
    isProOwned: true,
    serviceFaults: {'billing.acknowledgePurchases': 'error'},
  });
  expect(isPro(app)).toBe(true);
  app.device.setState({serviceFaults: {}});
  await returnToApp(app);
  expect(app.device.getActivity().acknowledgementCount).toBe(1);
});

test('Pro works offline, and ends with a refund', async () => {
  const {backends} = await startTestApp({isProOwned: true});
  const app = await startTestApp({isOnline: false}, backends);
  await expect(app.dispatch(restorePro())).rejects.toMatchObject({
    code: 'storeUnreachable',
  });
  expect(isPro(app)).toBe(true);
  app.device.setState({isOnline: true});
  await returnToApp(app);
  expect(isPro(app)).toBe(false);
});

test('a query that began before a purchase does not revoke it', async () => {
  const app = await startTestApp();
  app.services.billing.getOwnership = () =>
    new Promise(resolve => setTimeout(resolve, 1000, 'notOwned'));
  app.dispatch(refreshOwnership());
  await app.dispatch(buyPro());
  await advanceTime(1000);
  expect(isPro(app)).toBe(true);
});

test('the Free limits hold below the screens', async () => {
  const app = await startTestApp();
  const closedJob = await app.dispatch(createJob());
  await app.dispatch(closeJob(closedJob.id));
  const results = await Promise.allSettled(
    [
      createJob(),
      createJob(),
      reopenJob(closedJob.id),
      setJobTheme(closedJob.id, 'site'),
      setLogo('/cache/logo.png'),
    ].map(thunk => app.dispatch(thunk)),
  );
  expect(results.map(result => result.reason?.limit)).toEqual([
    undefined,
    'activeJobs',
    'activeJobs',
    'themes',
    'branding',
  ]);
});
