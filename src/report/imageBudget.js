import {MEGABYTE} from '@constants/limits';

const MAX_LONG_EDGE = 1600;
const MIN_LONG_EDGE = 1024;
const FULL_SIZE_PHOTO_COUNT = 24;

// Leaves 1.5 MB of a 14 MB report for text, fonts, logo and map.
const IMAGE_BUDGET_BYTES = 12.5 * MEGABYTE;
const BUDGET_PHOTO_COUNT = 120;

// A detailed scene may take more than an even share of the budget, as long as
// each later photo keeps the minimum share.
const MAX_SHARE = 1.4;
const MIN_SHARE = 0.9;

export const INITIAL_QUALITY = 0.8;
export const MIN_QUALITY = 0.03;

/** Keeps the job's total pixel count constant between the two edge limits. */
export function getLongEdge(photoCount) {
  const scale = Math.min(1, Math.sqrt(FULL_SIZE_PHOTO_COUNT / photoCount));
  return Math.max(MIN_LONG_EDGE, Math.round(MAX_LONG_EDGE * scale));
}

/** JPEG size is roughly proportional to quality, so this converges in a few steps. */
export const getLowerQuality = ({quality, sizeBytes}, maxBytes) =>
  Math.max(MIN_QUALITY, quality * Math.min(0.9, maxBytes / sizeBytes));

/** Divides the bytes among `photoCount` photos. What one leaves goes to the rest. */
export function createImageBudget(photoCount) {
  const shareBytes =
    IMAGE_BUDGET_BYTES / Math.min(photoCount, BUDGET_PHOTO_COUNT);
  let remainingBytes = shareBytes * photoCount;
  let remainingCount = photoCount;

  return {
    getMaxBytes: () =>
      Math.min(
        (MAX_SHARE * remainingBytes) / remainingCount,
        remainingBytes - MIN_SHARE * shareBytes * (remainingCount - 1),
      ),
    recordPhoto(sizeBytes) {
      remainingBytes -= sizeBytes;
      remainingCount -= 1;
    },
  };
}
