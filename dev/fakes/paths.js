export const DATA_DIRECTORY = '/data';
export const CACHE_DIRECTORY = '/cache';

export const getParentPath = path => path.slice(0, path.lastIndexOf('/'));
export const getFileName = path => path.slice(path.lastIndexOf('/') + 1);
export const isCachePath = path => path.startsWith(`${CACHE_DIRECTORY}/`);

export function assertCachePath(path) {
  if (!isCachePath(path)) {
    throw new Error(`Path is outside cacheDirectory: ${path}`);
  }
}
