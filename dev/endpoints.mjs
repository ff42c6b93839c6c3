/** Paths that the preview's server answers in place of a device or provider. */
export const PDF_ENDPOINT = '/fake/pdf';
export const STATIC_MAP_ENDPOINT = '/fake/static-map';
export const PAGE_COUNT_HEADER = 'x-page-count';
