import {createGeocoder} from '@services/geocoder';
import {
  DEFAULT_PLACEMARK,
  installNativeModuleMocks,
} from '../support/nativeModuleMocks';

function geocodePlacemarks(placemarks) {
  installNativeModuleMocks().StamplineGeocoder.reverseGeocode.mockResolvedValue(
    placemarks,
  );
  return createGeocoder().reverseGeocode(39.78, -89.65);
}

test.each([
  [
    'a null house number (Android)',
    {houseNumber: null},
    'Alder Street, Springfield, IL',
  ],
  [
    'an absent region (iOS)',
    {region: undefined},
    '418 Alder Street, Springfield',
  ],
  [
    'a borough without a locality',
    {locality: null, subLocality: 'Brooklyn', region: 'NY'},
    '418 Alder Street, Brooklyn, NY',
  ],
  [
    'a neighborhood inside a locality',
    {subLocality: 'Downtown'},
    '418 Alder Street, Springfield, IL',
  ],
])('formats %s', async (_, overrides, address) => {
  await expect(
    geocodePlacemarks([{...DEFAULT_PLACEMARK, ...overrides}]),
  ).resolves.toEqual({address, street: 'Alder Street'});
});

test('puts the number last in Spain, and names a city that is its own region once', async () => {
  const placemark = {
    houseNumber: '12',
    street: 'Calle Mayor',
    locality: 'Madrid',
    region: 'Madrid',
    countryCode: 'ES',
  };

  await expect(geocodePlacemarks([placemark])).resolves.toEqual({
    address: 'Calle Mayor 12, Madrid',
    street: 'Calle Mayor',
  });
});

test.each([null, ' ', 'Unnamed Road'])(
  'drops the street %j and its house number',
  async street => {
    await expect(
      geocodePlacemarks([{...DEFAULT_PLACEMARK, street}]),
    ).resolves.toEqual({address: 'Springfield, IL', street: null});
  },
);

test('uses the first of several placemarks', async () => {
  const result = await geocodePlacemarks([
    DEFAULT_PLACEMARK,
    {...DEFAULT_PLACEMARK, street: 'Birch Lane'},
  ]);

  expect(result.street).toBe('Alder Street');
});

test('rejects a placemark that has only a region', async () => {
  await expect(
    geocodePlacemarks([{region: 'Nevada', countryCode: 'US'}]),
  ).rejects.toThrow('no street or locality');
});
