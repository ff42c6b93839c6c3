import {injectFaults, simulateRequest} from './faults';

export function createFakeGeocoder(device) {
  return injectFaults(device, 'geocoder', {
    async reverseGeocode(lat, lng) {
      const {geocoderResult} = device.getState();
      device.activity.geocoderCalls.push({lat, lng});
      await simulateRequest(device, 'geocoderMode');
      if (!geocoderResult?.address) {
        throw new Error('geocoderResult has no address');
      }
      return {
        address: geocoderResult.address,
        street: geocoderResult.street || null,
      };
    },
  });
}
