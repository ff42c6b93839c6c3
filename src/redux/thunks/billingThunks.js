import {SECOND_MS} from '@constants/limits';
import {AppError, ignoreError} from '@domain/errors';

const STORE_TIMEOUT_MS = 10 * SECOND_MS;

/** Rejects after a timeout that runs only while the app is active, not under the store's dialog. */
function limitStoreWait(promise, appLifecycle) {
  let timer = null;
  let unsubscribe = null;
  const timeout = new Promise((_resolve, reject) => {
    const error = new AppError(
      'storeTimeout',
      `Billing did not settle within ${STORE_TIMEOUT_MS} ms`,
    );
    function restartTimer(appState) {
      clearTimeout(timer);
      if (appState === 'active') {
        timer = setTimeout(() => reject(error), STORE_TIMEOUT_MS);
      }
    }
    unsubscribe = appLifecycle.subscribe(restartTimer);
    restartTimer(appLifecycle.getState());
  });
  return Promise.race([promise, timeout]).finally(() => {
    clearTimeout(timer);
    unsubscribe();
  });
}

function throwStoreError(cause) {
  const code = cause.code === 'refused' ? 'storeRefused' : 'storeUnreachable';
  throw new AppError(code, cause.message, {cause});
}

/** Stores the ownership that `request` resolves to, even if it comes after the timeout. */
async function applyOwnership(request, {services, storage: {settings}}) {
  // A query that began before a purchase must not revoke that purchase.
  const wasPro = settings.getSettings().isPro;
  const ownership = await request.catch(throwStoreError);
  if (ownership === 'owned') {
    await settings.updateSettings({isPro: true});
    // A failure is retried at the next query, well within Play's three days.
    services.billing.acknowledgePurchases().catch(ignoreError);
  } else if (ownership === 'notOwned' && wasPro) {
    await settings.updateSettings({isPro: false});
  }
  return ownership;
}

const createOwnershipThunk = name => () => (_dispatch, _getState, context) => {
  const {billing, appLifecycle} = context.services;
  return limitStoreWait(applyOwnership(billing[name](), context), appLifecycle);
};

export const buyPro = createOwnershipThunk('buy');

export const restorePro = createOwnershipThunk('restore');

/** Picks up purchases and refunds made elsewhere. Offline it changes nothing. */
export const refreshOwnership = () => (_dispatch, _getState, context) =>
  applyOwnership(context.services.billing.getOwnership(), context).catch(
    ignoreError,
  );

export const loadProduct =
  () =>
  (_dispatch, _getState, {services: {billing, appLifecycle}}) =>
    limitStoreWait(billing.getProduct().catch(throwStoreError), appLifecycle);
