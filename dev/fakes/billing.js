import {injectFaults, simulateRequest} from './faults';

const PRICE = '$29.99';

export function createFakeBilling(device) {
  const contactStore = () => simulateRequest(device, 'billingMode');
  let isBuying = false;

  async function queryOwnership() {
    await contactStore();
    return device.getState().isProOwned ? 'owned' : 'notOwned';
  }

  const functions = {
    async getProduct() {
      await contactStore();
      return {price: PRICE, isOwned: device.getState().isProOwned};
    },
    async buy() {
      await contactStore();
      const {billingMode} = device.getState();
      if (billingMode === 'pending' || billingMode === 'cancelled') {
        return billingMode;
      }
      isBuying = true;
      device.setState({isProOwned: true});
      isBuying = false;
      return 'owned';
    },
    restore: queryOwnership,
    getOwnership: async () =>
      device.getState().isOnline ? queryOwnership() : 'unknown',
    async acknowledgePurchases() {
      await contactStore();
      device.activity.acknowledgementCount += 1;
    },
  };

  return {
    ...injectFaults(device, 'billing', functions),
    subscribe: listener =>
      device.subscribeToKeys(['isProOwned'], () => isBuying || listener()),
  };
}
