import {getFallbackAddress} from '@domain/address';
import {
  addMilliseconds,
  CAPTURE_TIME,
  createPhoto,
  moveNorth,
  SITE,
} from '../support/records';

const createSettings = ageMs => ({
  lastKnownAddress: '418 Alder Street',
  lastKnownAddressAt: addMilliseconds(CAPTURE_TIME, -ageMs),
  lastKnownAddressLat: SITE.lat,
  lastKnownAddressLng: SITE.lng,
});

test.each([
  [1799999, 0, 'last_known', '418 Alder Street'],
  [1800000, 0, 'coordinates', null],
  [-1, 0, 'coordinates', null],
  [0, 250, 'last_known', '418 Alder Street'],
  [0, 250.2, 'coordinates', null],
])(
  'an address %p ms old and %p m away gives %s',
  (ageMs, distanceM, addressSource, address) => {
    expect(
      getFallbackAddress(
        createPhoto(moveNorth(distanceM)),
        createSettings(ageMs),
      ),
    ).toEqual({address, street: null, addressSource});
  },
);

test('a capture without a fix takes no address', () => {
  expect(
    getFallbackAddress(createPhoto({lat: null, lng: null}), createSettings(0)),
  ).toEqual({address: null, street: null, addressSource: 'none'});
});
