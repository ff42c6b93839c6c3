const FILE_SCHEME = 'file://';

/** Encodes each segment, so that `#`, `?` and `%` stay part of the file name. */
export function toFileUrl(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Converts a library's result, a file URL or already a path, to a path. */
export function toFilePath(urlOrPath) {
  return urlOrPath.startsWith(FILE_SCHEME)
    ? decodeURIComponent(urlOrPath.slice(FILE_SCHEME.length))
    : urlOrPath;
}
