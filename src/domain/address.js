import {MINUTE_MS} from '@constants/limits';
import {
  getAccuracyLevel,
  getDistanceM,
  hasPosition,
  SITE_RADIUS_M,
} from './position';

const LAST_KNOWN_EXPIRY_MS = 30 * MINUTE_MS;

function isLastKnownAddressValid(photo, settings) {
  if (!settings.lastKnownAddress) {
    return false;
  }
  const ageMs =
    Date.parse(photo.takenAt) - Date.parse(settings.lastKnownAddressAt);
  const position = {
    lat: settings.lastKnownAddressLat,
    lng: settings.lastKnownAddressLng,
  };
  return (
    ageMs >= 0 &&
    ageMs < LAST_KNOWN_EXPIRY_MS &&
    hasPosition(position) &&
    getDistanceM(position, photo) <= SITE_RADIUS_M
  );
}

/** Address fields of a photo for which no address is known. */
export function getEmptyAddress(photo) {
  const addressSource = hasPosition(photo) ? 'coordinates' : 'none';
  return {address: null, street: null, addressSource};
}

/** Address fields that a capture carries until its own lookup succeeds. */
export function getFallbackAddress(photo, settings) {
  if (!hasPosition(photo) || !isLastKnownAddressValid(photo, settings)) {
    return getEmptyAddress(photo);
  }
  const address = settings.lastKnownAddress;
  return {address, street: null, addressSource: 'last_known'};
}

export const toGeocodedAddress = ({address, street}) => ({
  address,
  street: street || null,
  addressSource: 'geocoded',
});

export const needsAddressLookup = photo =>
  hasPosition(photo) && photo.addressSource !== 'geocoded';

export function formatAddress(photo, translate) {
  const isApproximate =
    photo.source === 'captured' && getAccuracyLevel(photo) === 'red';
  return isApproximate
    ? translate('stamp.near', {address: photo.address})
    : photo.address;
}
