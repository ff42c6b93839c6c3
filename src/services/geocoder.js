import {requireNativeModule} from 'expo';

/** Countries that write "418 Alder Street" and not "Calle Mayor 12". */
const NUMBER_FIRST_COUNTRY_CODES = new Set(
  'AU CA FR GB HK IE IN LU MY NG NZ PH PK PR SG TH US VN ZA'.split(' '),
);

/** What Android's geocoder returns as the name of a road that has none. */
const UNNAMED_ROAD = 'Unnamed Road';

const trimToNull = text => text?.trim() || null;

function formatStreetLine(street, {houseNumber, countryCode}) {
  const parts = NUMBER_FIRST_COUNTRY_CODES.has(countryCode)
    ? [houseNumber, street]
    : [street, houseNumber];
  return parts.map(trimToNull).filter(Boolean).join(' ');
}

/** Returns null for a placemark with neither street nor locality, as at sea. */
function formatPlacemark(placemark) {
  const street =
    placemark.street === UNNAMED_ROAD ? null : trimToNull(placemark.street);
  // Android gives some boroughs, such as Brooklyn, as subLocality only.
  const locality =
    trimToNull(placemark.locality) ?? trimToNull(placemark.subLocality);
  if (!street && !locality) {
    return null;
  }
  const parts = [
    street && formatStreetLine(street, placemark),
    locality,
    trimToNull(placemark.region),
  ];
  // A city can be its own region, as in "Madrid, Madrid".
  return {address: [...new Set(parts.filter(Boolean))].join(', '), street};
}

export function createGeocoder() {
  const nativeModule = requireNativeModule('StamplineGeocoder');

  async function reverseGeocode(lat, lng) {
    const [placemark] = await nativeModule.reverseGeocode(lat, lng);
    const result = placemark && formatPlacemark(placemark);
    if (!result) {
      throw new Error('The platform geocoder returned no street or locality.');
    }
    return result;
  }

  return {reverseGeocode};
}
