import {readFile} from 'node:fs/promises';
import {createHttpError, sendResponse} from './responses.mjs';

const SAMPLE_MAP_URL = new URL('./sample-map.png', import.meta.url);

export async function handleStaticMapRequest(request, response) {
  const mode = request.headers['x-static-map-mode'];
  if (mode === 'hang') {
    // The connection stays open until the client's timeout closes it.
    return;
  }
  if (mode === 'error') {
    throw createHttpError(403, 'Map refused: staticMapMode is "error"');
  }
  sendResponse(response, {
    contentType: 'image/png',
    body: await readFile(SAMPLE_MAP_URL),
  });
}
