import pTimeout from 'p-timeout';
import uuid from 'react-native-uuid';
import {SECOND_MS, TEXT_LIMITS} from '@constants/limits';
import {assertEntitled, canUseBranding} from '@domain/entitlements';
import {AppError, ignoreError} from '@domain/errors';
import {normalizeLine} from '@domain/text';
import {inspectImage} from '@importer/inspectImage';
import {getLogoPath} from '@storage/paths';

const LOGO_LONG_EDGE = 384;
const RESIZE_TIMEOUT_MS = 15 * SECOND_MS;

export const setCompanyName =
  text =>
  (_dispatch, _getState, {storage}) =>
    storage.settings.updateSettings({
      companyName: normalizeLine(text, TEXT_LIMITS.companyName),
    });

async function replaceLogo({files, settings}, patch) {
  const previousPath = settings.getSettings().logoPath;
  await settings.updateSettings(patch);
  if (previousPath) {
    await files.deletePath(files.resolvePath(previousPath)).catch(ignoreError);
  }
}

async function resizeLogo(imageResizer, sourcePath) {
  const request = imageResizer.resizeImage({
    sourcePath,
    maxLongEdge: LOGO_LONG_EDGE,
    format: 'png',
    quality: 1,
  });
  try {
    return await pTimeout(request, {milliseconds: RESIZE_TIMEOUT_MS});
  } catch (cause) {
    throw new AppError('imageUnreadable', cause.message, {cause});
  }
}

/** Stores a small upright PNG of the picked file at `pickedPath`, and deletes that file. */
export const setLogo =
  pickedPath =>
  async (_dispatch, _getState, {services, storage}) => {
    const {files, settings} = storage;
    // A new name each time, because image views cache by URI.
    const logoPath = getLogoPath(uuid.v4());
    let obsoletePaths = [pickedPath, files.resolvePath(logoPath)];
    try {
      assertEntitled(canUseBranding(settings.getSettings()), 'branding');
      await inspectImage(files, pickedPath);
      const logo = await resizeLogo(services.imageResizer, pickedPath);
      obsoletePaths.push(logo.filePath);
      await files.storeFile(logo.filePath, logoPath);
      await replaceLogo(storage, {
        logoPath,
        logoAspectRatio: logo.width / logo.height,
      });
      obsoletePaths = [pickedPath];
    } finally {
      await Promise.allSettled(
        obsoletePaths.map(path => files.deletePath(path)),
      );
    }
  };

export const removeLogo =
  () =>
  (_dispatch, _getState, {storage}) =>
    replaceLogo(storage, {logoPath: null});
