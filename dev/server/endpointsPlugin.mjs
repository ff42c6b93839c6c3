import {PDF_ENDPOINT, STATIC_MAP_ENDPOINT} from '../endpoints.mjs';
import {handlePdfRequest} from './pdfEndpoint.mjs';
import {sendResponse} from './responses.mjs';
import {handleStaticMapRequest} from './staticMapEndpoint.mjs';

const createMiddleware = handleRequest => (request, response) =>
  handleRequest(request, response).catch(error =>
    sendResponse(response, {
      status: error.status ?? 500,
      contentType: 'text/plain',
      body: error.message,
    }),
  );

function addEndpoints({middlewares}) {
  middlewares.use(PDF_ENDPOINT, createMiddleware(handlePdfRequest));
  middlewares.use(
    STATIC_MAP_ENDPOINT,
    createMiddleware(handleStaticMapRequest),
  );
}

/** Serves the PDF and static map fakes under both `vite` and `vite preview`. */
export const createFakeEndpointsPlugin = () => ({
  name: 'stampline-fake-endpoints',
  configureServer: addEndpoints,
  configurePreviewServer: addEndpoints,
});
