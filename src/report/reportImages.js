import {TimeoutError} from 'p-timeout';
import {MEGABYTE, SECOND_MS} from '@constants/limits';
import {AppError} from '@domain/errors';
import {getCompany} from '@domain/stampModel';
import {
  createImageBudget,
  getLongEdge,
  getLowerQuality,
  INITIAL_QUALITY,
  MIN_QUALITY,
} from './imageBudget';

const RESIZE_TIMEOUT_MS = 20 * SECOND_MS;
const WRITE_PROBE_BYTES = MEGABYTE;

// The stamp's logo is small because iOS repeats its data URI for every photo.
const LOGO_LONG_EDGES = {header: 400, stamp: 128};

async function resizeImage(context, request) {
  const extension = request.format === 'png' ? 'png' : 'jpg';
  const image = await context.produceFile(
    {serviceName: 'imageResizer', extension, timeoutMs: RESIZE_TIMEOUT_MS},
    imageResizer => imageResizer.resizeImage(request),
  );
  const {sizeBytes} = await context.runStep(() =>
    context.files.getFileInfo(image.filePath),
  );
  return {...image, sizeBytes, quality: request.quality};
}

async function assertDiskWritable(context) {
  const filePath = context.createFilePath('probe');
  await context.runStep(() =>
    context.files.writeBytes(filePath, new Uint8Array(WRITE_PROBE_BYTES)),
  );
  await context.discardPath(filePath);
}

/** Resolves to the downscaled image, or to `{fault}`, a key under `photo` in the translations. */
async function downscaleFile(context, relativePath, options, retryCount = 1) {
  const sourcePath = context.files.resolvePath(relativePath);
  try {
    return await resizeImage(context, {sourcePath, ...options});
  } catch (error) {
    if (error instanceof TimeoutError || error instanceof AppError) {
      throw error;
    }
  }
  if (!(await context.runStep(() => context.files.getFileInfo(sourcePath)))) {
    return {fault: 'fileMissing'};
  }
  // The resizer also rejects on a full disk or low memory, and neither may
  // turn an intact photo into a placeholder.
  await assertDiskWritable(context);
  return retryCount > 0
    ? downscaleFile(context, relativePath, options, retryCount - 1)
    : {fault: 'cannotShow'};
}

/** Further attempts start from the downscaled copy, so the original is decoded once. */
async function preparePhoto(context, photo, maxLongEdge, maxBytes) {
  const options = {maxLongEdge, format: 'jpeg', quality: INITIAL_QUALITY};
  let image = await downscaleFile(context, photo.filePath, options);
  const oversizedPaths = [];
  while (image.sizeBytes > maxBytes && image.quality > MIN_QUALITY) {
    oversizedPaths.push(image.filePath);
    image = await resizeImage(context, {
      ...options,
      sourcePath: oversizedPaths[0],
      quality: getLowerQuality(image, maxBytes),
    });
  }
  await Promise.all(oversizedPaths.map(context.discardPath));
  return image;
}

async function preparePhotos(context, photos, onProgress) {
  const totalCount = photos.length;
  const maxLongEdge = getLongEdge(totalCount);
  const budget = createImageBudget(totalCount);
  const images = [];
  onProgress?.({completedCount: 0, totalCount});
  for (const photo of photos) {
    const maxBytes = budget.getMaxBytes();
    const image = await preparePhoto(context, photo, maxLongEdge, maxBytes);
    context.throwIfCancelled();
    budget.recordPhoto(image.sizeBytes ?? 0);
    images.push(image);
    onProgress?.({completedCount: images.length, totalCount});
  }
  return images;
}

/** Resolves to null without a usable logo, which leaves the company's name alone. */
async function prepareLogo(context, settings, maxLongEdge) {
  const logoPath = getCompany(settings)?.logoPath;
  if (!logoPath) {
    return null;
  }
  const options = {maxLongEdge, format: 'png', quality: 1};
  const logo = await downscaleFile(context, logoPath, options);
  return logo.fault ? null : logo;
}

/** A report of placeholders alone shows nothing, and must not spend the free export. */
function assertAnyImage(photoImages) {
  if (photoImages.every(image => image.fault)) {
    const isMissing = photoImages.every(image => image.fault === 'fileMissing');
    throw new AppError(
      isMissing ? 'fileMissing' : 'imageUnreadable',
      `None of the ${photoImages.length} photo files can be embedded`,
    );
  }
}

/** Writes a downscaled copy of each photo and of the logo, one at a time. */
export async function prepareImages(context, {photos, settings}, onProgress) {
  let images;
  try {
    images = {
      headerLogo: await prepareLogo(context, settings, LOGO_LONG_EDGES.header),
      stampLogo: await prepareLogo(context, settings, LOGO_LONG_EDGES.stamp),
      photoImages: await preparePhotos(context, photos, onProgress),
    };
  } catch (cause) {
    context.throwIfCancelled();
    const message = `Downscaling failed: ${cause?.message}`;
    throw new AppError('reportImagesFailed', message, {cause});
  }
  assertAnyImage(images.photoImages);
  return images;
}
