import {DEFAULT_DEVICE_STATE} from '../fakes/deviceState';

const {locationFix, geocoderResult, timeZone} = DEFAULT_DEVICE_STATE;

/** Invented addresses at plausible coordinates. */
export const SITES = {
  springfield: {
    position: {lat: locationFix.lat, lng: locationFix.lng},
    geocoderResult,
    timeZone,
  },
  chatham: {
    position: {lat: 39.676214, lng: -89.704472},
    geocoderResult: {
      address: '27 Quarry Lane, Chatham, IL',
      street: 'Quarry Lane',
    },
    timeZone,
  },
  denver: {
    position: {lat: 39.761538, lng: -105.024167},
    geocoderResult: {
      address: '1560 Juniper Court, Denver, CO',
      street: 'Juniper Court',
    },
    timeZone: 'America/Denver',
  },
  madrid: {
    position: {lat: 40.411892, lng: -3.701534},
    geocoderResult: {
      address: 'Calle del Almez 12, Madrid',
      street: 'Calle del Almez',
    },
    timeZone: 'Europe/Madrid',
  },
  adelaide: {
    position: {lat: -34.921417, lng: 138.633052},
    geocoderResult: {
      address: '9 Wattle Parade, Norwood, SA',
      street: 'Wattle Parade',
    },
    timeZone: 'Australia/Adelaide',
  },
};
