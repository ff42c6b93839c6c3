import {DEFAULT_THEME_ID} from '@constants/stampThemes';
import {FreeLimitError} from './errors';

const FREE_ACTIVE_JOB_COUNT = 1;
const FREE_EXPORT_COUNT = 1;

export const canActivateJob = (settings, activeJobCount) =>
  settings.isPro || activeJobCount < FREE_ACTIVE_JOB_COUNT;

export const canUseTheme = (settings, themeId) =>
  settings.isPro || themeId === DEFAULT_THEME_ID;

export const canExportReport = settings =>
  settings.isPro || settings.freeExportsUsed < FREE_EXPORT_COUNT;

export const canUseBranding = settings => settings.isPro;

export const isWatermarkRequired = settings => !settings.isPro;

/** A job keeps its Pro theme after a refund, but is drawn in the default one. */
export const getEffectiveThemeId = (settings, themeId) =>
  canUseTheme(settings, themeId) ? themeId : DEFAULT_THEME_ID;

/** `limit` is `activeJobs`, `themes`, `exports` or `branding`. */
export function assertEntitled(isEntitled, limit) {
  if (!isEntitled) {
    throw new FreeLimitError(limit);
  }
}
