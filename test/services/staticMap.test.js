import {
  completeLastRequest,
  getLastRequest,
  nativeBlobUtil,
} from '../support/libraryMocks/blobUtil';
import {createStaticMap} from '@services/staticMap';

const QUERY_STRING = 'size=640x640&markers=label%3AA%7C39.78%2C-89.65&key=test';

const {requestImage} = createStaticMap();

test('sends the query to the Maps Static API without encoding it again', () => {
  requestImage(QUERY_STRING);
  expect(getLastRequest()).toMatchObject({
    method: 'GET',
    url: `https://maps.googleapis.com/maps/api/staticmap?${QUERY_STRING}`,
  });
});

test('resolves to the status, lower-case headers and bytes', async () => {
  const {response} = requestImage(QUERY_STRING);
  completeLastRequest({
    status: 200,
    headers: {'Content-Type': 'image/png', 'X-Staticmap-API-Warning': 'Marker'},
    body: Buffer.of(0x89, 0x50, 0x4e, 0x47),
  });
  expect(await response).toEqual({
    status: 200,
    headers: {'content-type': 'image/png', 'x-staticmap-api-warning': 'Marker'},
    bytes: Uint8Array.of(0x89, 0x50, 0x4e, 0x47),
  });
});

test('resolves for an error status with a UTF-8 body and no headers', async () => {
  const body = Buffer.from('The key “test” is invalid.');
  const {response} = requestImage(QUERY_STRING);
  completeLastRequest({status: 403, body});
  expect(await response).toEqual({
    status: 403,
    headers: {},
    bytes: Uint8Array.from(body),
  });
});

test('rejects on a network error', async () => {
  const {response} = requestImage(QUERY_STRING);
  getLastRequest().callback('Unable to resolve host');
  await expect(response).rejects.toThrow('Unable to resolve host');
});

test('cancel ends the native request and rejects the response', async () => {
  const {response, cancel} = requestImage(QUERY_STRING);
  cancel();
  await expect(response).rejects.toThrow('canceled');
  expect(nativeBlobUtil.cancelRequest.mock.lastCall[0]).toBe(
    getLastRequest().taskId,
  );
});

test('cancel does nothing after the response', async () => {
  const {response, cancel} = requestImage(QUERY_STRING);
  completeLastRequest({status: 200, body: Buffer.of()});
  await response;
  cancel();
  expect(nativeBlobUtil.cancelRequest).not.toHaveBeenCalled();
});
