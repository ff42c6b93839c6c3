import {Platform} from 'react-native';
import {createBilling} from '@services/billing';
import {
  createNativeError,
  installNativeModuleMocks,
} from '../support/nativeModuleMocks';

const createPurchases = states =>
  states.map((state, index) => ({
    id: `id-${index}`,
    state,
    isAcknowledged: false,
  }));

let nativeModule, billing;

beforeEach(() => {
  nativeModule = installNativeModuleMocks().StamplineBilling;
  billing = createBilling();
});

describe('getProduct', () => {
  test.each([
    [[], false],
    [['pending'], false],
    [['purchased'], true],
  ])(
    'with purchases %j gives the price and isOwned %s',
    async (states, isOwned) => {
      nativeModule.getPrice.mockResolvedValue('21,99 €');
      nativeModule.getPurchases.mockResolvedValue(createPurchases(states));

      await expect(billing.getProduct()).resolves.toEqual({
        price: '21,99 €',
        isOwned,
      });
      expect(nativeModule.getPrice).toHaveBeenCalledWith(
        'com.stampline.app.pro',
      );
    },
  );
});

describe('buy', () => {
  test.each([
    ['purchased', 'owned'],
    ['pending', 'pending'],
    ['cancelled', 'cancelled'],
  ])(
    'maps %s to %s and leaves acknowledgement to the caller',
    async (state, expected) => {
      nativeModule.purchaseProduct.mockResolvedValue(state);

      await expect(billing.buy()).resolves.toBe(expected);
      expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
    },
  );

  test.each(['unverified', 'revoked', 'unspecified'])(
    'refuses the state %s',
    async state => {
      nativeModule.purchaseProduct.mockResolvedValue(state);

      await expect(billing.buy()).rejects.toMatchObject({code: 'refused'});
    },
  );

  test.each(['ERR_PLAY_1', 'ERR_STOREKIT_CANCELLED'])(
    'maps %s to cancelled',
    async code => {
      nativeModule.purchaseProduct.mockRejectedValue(createNativeError(code));

      await expect(billing.buy()).resolves.toBe('cancelled');
    },
  );

  test.each([
    [['purchased'], 'owned'],
    [['pending'], 'pending'],
    [[], 'refused'],
  ])(
    'after ITEM_ALREADY_OWNED with purchases %j gives %s',
    async (states, expected) => {
      nativeModule.purchaseProduct.mockRejectedValue(
        createNativeError('ERR_PLAY_7'),
      );
      nativeModule.getPurchases.mockResolvedValue(createPurchases(states));

      expect(await billing.buy().catch(error => error.code)).toBe(expected);
    },
  );
});

describe('getOwnership', () => {
  test.each([
    ['android', ['purchased'], 'owned'],
    ['android', ['pending'], 'notOwned'],
    ['android', [], 'notOwned'],
    ['ios', ['revoked', 'purchased'], 'owned'],
    ['ios', ['revoked'], 'notOwned'],
    ['ios', ['unverified'], 'unknown'],
    ['ios', [], 'unknown'],
  ])(
    'on %s with purchases %j gives %s without a prompt',
    async (platform, states, expected) => {
      jest.replaceProperty(Platform, 'OS', platform);
      nativeModule.getPurchases.mockResolvedValue(createPurchases(states));

      await expect(billing.getOwnership()).resolves.toBe(expected);
      expect(nativeModule.restorePurchases).not.toHaveBeenCalled();
    },
  );
});

describe('restore', () => {
  test.each([
    [['purchased'], 'owned'],
    [['pending'], 'notOwned'],
    [['revoked'], 'notOwned'],
    [[], 'notOwned'],
  ])('with purchases %j gives %s', async (states, expected) => {
    nativeModule.restorePurchases.mockResolvedValue(createPurchases(states));

    await expect(billing.restore()).resolves.toBe(expected);
  });

  test('does not report a cancelled or offline sync as notOwned', async () => {
    nativeModule.restorePurchases.mockRejectedValue(
      createNativeError('ERR_STOREKIT_CANCELLED'),
    );

    await expect(billing.restore()).rejects.toMatchObject({
      code: 'unreachable',
    });
  });
});

describe('acknowledgePurchases', () => {
  test('acknowledges only completed, unacknowledged purchases', async () => {
    nativeModule.getPurchases.mockResolvedValue([
      ...createPurchases(['pending', 'purchased', 'unverified']),
      {id: 'earlier', state: 'purchased', isAcknowledged: true},
    ]);

    await billing.acknowledgePurchases();

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['id-1']]);
  });

  test('retries a failed acknowledgement on the next call', async () => {
    nativeModule.getPurchases.mockResolvedValue(createPurchases(['purchased']));
    nativeModule.acknowledgePurchase.mockRejectedValueOnce(
      createNativeError('ERR_PLAY_12'),
    );

    await expect(billing.acknowledgePurchases()).rejects.toMatchObject({
      code: 'unreachable',
    });
    await billing.acknowledgePurchases();

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([
      ['id-0'],
      ['id-0'],
    ]);
  });
});

test.each([
  ['ERR_PLAY_-3', 'unreachable'],
  ['ERR_PLAY_-1', 'unreachable'],
  ['ERR_PLAY_2', 'unreachable'],
  ['ERR_PLAY_12', 'unreachable'],
  ['ERR_STOREKIT_NETWORK', 'unreachable'],
  ['ERR_PLAY_3', 'refused'],
  ['ERR_PLAY_4', 'refused'],
  ['ERR_PLAY_6', 'refused'],
  ['ERR_UNEXPECTED', 'refused'],
])('every call rejects %s as %s', async (nativeCode, code) => {
  const cause = createNativeError(nativeCode);
  for (const name of [
    'getPrice',
    'getPurchases',
    'purchaseProduct',
    'restorePurchases',
  ]) {
    nativeModule[name].mockRejectedValue(cause);
  }

  for (const name of [
    'getProduct',
    'buy',
    'restore',
    'getOwnership',
    'acknowledgePurchases',
  ]) {
    await expect(billing[name]()).rejects.toMatchObject({code, cause});
  }
});

test('reports purchase changes until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = billing.subscribe(listener);
  nativeModule.emitEvent('onPurchasesChanged');
  unsubscribe();
  nativeModule.emitEvent('onPurchasesChanged');

  expect(listener.mock.calls).toEqual([[]]);
});
