import pTimeout from 'p-timeout';
import {SECOND_MS} from '@constants/limits';
import {getFallbackAddress, needsAddressLookup} from '@domain/address';
import {ignoreError} from '@domain/errors';
import {getDistanceM, hasPosition, SITE_RADIUS_M} from '@domain/position';
import {isAgeWithin} from '@domain/time';
import {updateAutomaticTitle} from '@jobs/jobEditing';
import {
  createAddressLookup,
  REUSE_AGE_MS,
  REUSE_RADIUS_M,
} from './addressLookup';

const MAX_WAIT_MS = 10 * SECOND_MS;

/** Minimum time between live lookups, by the distance moved since the last one. */
function getLiveIntervalMs(distanceM) {
  if (distanceM <= REUSE_RADIUS_M) {
    return REUSE_AGE_MS - 5 * SECOND_MS;
  }
  return (distanceM <= SITE_RADIUS_M ? 15 : 3) * SECOND_MS;
}

/** Decides when photos and the live stamp get an address lookup. */
export function createAddressResolver({services, storage, events}) {
  const {photos, settings} = storage;
  const lookup = createAddressLookup({...services, settings});
  const pendingByPhotoId = new Map();
  let lastLiveCapture = null;
  let isLiveLookupPending = false;

  /** The address fields that need no waiting: a reusable result, or the fallback. */
  function getImmediateAddress(capture) {
    return (
      (hasPosition(capture) && lookup.findRecentAddress(capture)) ||
      getFallbackAddress(capture, settings.getSettings())
    );
  }

  async function updateAddress(photo, purpose) {
    if (needsAddressLookup(photo)) {
      const fields = await lookup.lookUpAddress(photo, purpose);
      if (!fields) {
        return false;
      }
      await photos.updatePhotoAddress(photo.id, fields);
    }
    // The photo can have moved to another job during the lookup.
    const storedPhoto = await photos.findPhoto(photo.id);
    if (storedPhoto?.street) {
      await updateAutomaticTitle(storage, storedPhoto.jobId);
    }
    return true;
  }

  /** Resolves to false when the lookup or its write failed. Never rejects. */
  function resolvePhotoAddress(photo, purpose) {
    if (!pendingByPhotoId.has(photo.id)) {
      const task = updateAddress(photo, purpose)
        .catch(() => false)
        .finally(() => pendingByPhotoId.delete(photo.id));
      pendingByPhotoId.set(photo.id, task);
    }
    return pendingByPhotoId.get(photo.id);
  }

  /** Stops at the first failure, since the phone is then most likely offline. */
  async function retryAddresses(candidatePhotos) {
    for (const {id} of candidatePhotos.filter(needsAddressLookup)) {
      const photo = await photos.findPhoto(id).catch(ignoreError);
      if (photo && !(await resolvePhotoAddress(photo, 'retry'))) {
        return;
      }
    }
  }

  /** Gives `sharedPhotos` up to 10 s to get their addresses. */
  function waitForAddresses(sharedPhotos) {
    const lookups = sharedPhotos.map(photo => pendingByPhotoId.get(photo.id));
    return pTimeout(Promise.all([...lookups, retryAddresses(sharedPhotos)]), {
      milliseconds: MAX_WAIT_MS,
      message: false,
    });
  }

  function isLiveLookupDue(capture) {
    return (
      !lastLiveCapture ||
      !isAgeWithin(
        Date.parse(capture.takenAt) - Date.parse(lastLiveCapture.takenAt),
        getLiveIntervalMs(getDistanceM(lastLiveCapture, capture)),
      )
    );
  }

  async function refreshLiveAddress(capture) {
    if (
      isLiveLookupPending ||
      !hasPosition(capture) ||
      !isLiveLookupDue(capture)
    ) {
      return;
    }
    lastLiveCapture = capture;
    isLiveLookupPending = true;
    await lookup.lookUpAddress(capture, 'live');
    isLiveLookupPending = false;
    events.emit('liveAddressResolved');
  }

  return {
    getImmediateAddress,
    resolvePhotoAddress,
    retryAddresses,
    waitForAddresses,
    refreshLiveAddress,
  };
}
