import pTimeout from 'p-timeout';
import {SECOND_MS} from '@constants/limits';
import {MAP_SIZE} from './layout/metrics';
import {buildMarkers} from './mapMarkers';

const MAP_TIMEOUT_MS = 8 * SECOND_MS;
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

function buildQueryString(markers, apiKey) {
  return [
    ['size', `${MAP_SIZE.width}x${MAP_SIZE.height}`],
    ['scale', 2],
    ...markers.map(({label, lat, lng}) => [
      'markers',
      `label:${label}|${lat.toFixed(6)},${lng.toFixed(6)}`,
    ]),
    ['key', apiKey],
  ]
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
}

const hasBytesAt = (bytes, offset, expected) =>
  expected.every((byte, index) => bytes[offset + index] === byte);

/** The warning header marks a map that lacks part of the request, such as a marker. */
const isCompleteMap = ({status, headers, bytes}) =>
  status === 200 &&
  !headers['x-staticmap-api-warning'] &&
  hasBytesAt(bytes, 0, PNG_SIGNATURE) &&
  hasBytesAt(bytes, bytes.length - PNG_END.length, PNG_END);

async function downloadMap(context, queryString) {
  let request = null;
  try {
    const response = await context.runStep(() => {
      request = context.services.staticMap.requestImage(queryString);
      return pTimeout(request.response, {milliseconds: MAP_TIMEOUT_MS});
    });
    return isCompleteMap(response) ? response.bytes : null;
  } catch {
    request?.cancel();
    context.throwIfCancelled();
    return null;
  }
}

/**
 * Resolves to `{markers, source}`, or without a map to `{isUnavailable}`, which
 * is true when a request was made and failed.
 */
export async function loadMap(context, entries) {
  const {mapApiKey} = context.services.appConfig;
  const markers = buildMarkers(entries);
  if (!mapApiKey || markers.length === 0) {
    return {isUnavailable: false};
  }
  const bytes = await downloadMap(
    context,
    buildQueryString(markers, mapApiKey),
  );
  if (!bytes) {
    return {isUnavailable: true};
  }
  // Embedded as a file, because the request's URL holds the API key.
  const filePath = context.createFilePath('png');
  await context.runStep(() => context.files.writeBytes(filePath, bytes));
  return {markers, source: await context.getImageSource(filePath)};
}
