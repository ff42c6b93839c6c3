export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const MEGABYTE = 1000 * 1000;

/** Maximum lengths in grapheme clusters. */
export const TEXT_LIMITS = {label: 40, note: 1000, title: 80, companyName: 60};

export const LOW_DISK_SPACE_BYTES = 200 * MEGABYTE;
export const MAX_IMPORT_BYTES = 100 * MEGABYTE;
export const MAX_IMPORT_PIXELS = 250 * 1000 * 1000;
