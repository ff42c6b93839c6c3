import {requireNativeModule} from 'expo';
import {Platform} from 'react-native';

/** The non-consumable's id in both App Store Connect and Play Console. */
const PRODUCT_ID = 'com.stampline.app.pro';

/** ERR_PLAY_<n> carries a BillingResponseCode. Any other code is `refused`. */
const FAILURE_BY_NATIVE_CODE = {
  'ERR_PLAY_-3': 'unreachable', // SERVICE_TIMEOUT
  'ERR_PLAY_-1': 'unreachable', // SERVICE_DISCONNECTED
  ERR_PLAY_1: 'cancelled', // USER_CANCELED
  ERR_PLAY_2: 'unreachable', // SERVICE_UNAVAILABLE
  ERR_PLAY_7: 'alreadyOwned', // ITEM_ALREADY_OWNED
  ERR_PLAY_12: 'unreachable', // NETWORK_ERROR
  ERR_STOREKIT_CANCELLED: 'cancelled',
  ERR_STOREKIT_NETWORK: 'unreachable',
};

const BUY_RESULT_BY_STATE = {
  purchased: 'owned',
  pending: 'pending',
  cancelled: 'cancelled',
};

function createBillingError(cause) {
  const failure = FAILURE_BY_NATIVE_CODE[cause.code];
  // Offline, AppStore.sync() reports a cancellation instead of a network error.
  const isUnreachable = failure === 'unreachable' || failure === 'cancelled';
  return Object.assign(new Error(cause.message, {cause}), {
    code: isUnreachable ? 'unreachable' : 'refused',
  });
}

const mapErrors = operation => () =>
  operation().catch(cause => Promise.reject(createBillingError(cause)));

const hasState = (purchases, state) =>
  purchases.some(purchase => purchase.state === state);

function deriveOwnership(purchases) {
  if (hasState(purchases, 'purchased')) {
    return 'owned';
  }
  // Play omits a refunded purchase. StoreKit lists it as revoked, and its empty
  // list can be an empty offline cache.
  const isConclusive =
    Platform.OS === 'android' || hasState(purchases, 'revoked');
  return isConclusive ? 'notOwned' : 'unknown';
}

export function createBilling() {
  const nativeModule = requireNativeModule('StamplineBilling');
  const getPurchases = () => nativeModule.getPurchases(PRODUCT_ID);
  const getOwnership = async () => deriveOwnership(await getPurchases());

  async function getProduct() {
    const price = await nativeModule.getPrice(PRODUCT_ID);
    return {price, isOwned: (await getOwnership()) === 'owned'};
  }

  async function recoverPurchaseState(error) {
    const failure = FAILURE_BY_NATIVE_CODE[error.code];
    if (failure === 'cancelled') {
      return 'cancelled';
    }
    if (failure === 'alreadyOwned') {
      // Play also gives this answer while an earlier payment is pending.
      return (await getPurchases())[0]?.state;
    }
    throw error;
  }

  async function buy() {
    const state = await nativeModule
      .purchaseProduct(PRODUCT_ID)
      .catch(recoverPurchaseState);
    if (!BUY_RESULT_BY_STATE[state]) {
      throw new Error(`Purchase of ${PRODUCT_ID} ended in state ${state}.`);
    }
    return BUY_RESULT_BY_STATE[state];
  }

  async function restore() {
    const purchases = await nativeModule.restorePurchases(PRODUCT_ID);
    return hasState(purchases, 'purchased') ? 'owned' : 'notOwned';
  }

  async function acknowledgePurchases() {
    for (const {id, state, isAcknowledged} of await getPurchases()) {
      if (state === 'purchased' && !isAcknowledged) {
        await nativeModule.acknowledgePurchase(id);
      }
    }
  }

  function subscribe(listener) {
    const subscription = nativeModule.addListener('onPurchasesChanged', () =>
      listener(),
    );
    return () => subscription.remove();
  }

  return {
    getProduct: mapErrors(getProduct),
    buy: mapErrors(buy),
    restore: mapErrors(restore),
    getOwnership: mapErrors(getOwnership),
    acknowledgePurchases: mapErrors(acknowledgePurchases),
    subscribe,
  };
}
