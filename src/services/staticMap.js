import {toByteArray} from 'base64-js';
import ReactNativeBlobUtil from 'react-native-blob-util';

const ENDPOINT_URL = 'https://maps.googleapis.com/maps/api/staticmap';

// Without it the library decodes a text body, and base64() throws for any
// character outside Latin-1.
const BINARY_RESPONSE_HEADER = {'RNFB-Response': 'base64'};

function toResponse(blobResponse) {
  const {status, headers} = blobResponse.info();
  const headerEntries = Object.entries(headers ?? {});
  return {
    status,
    headers: Object.fromEntries(
      headerEntries.map(([name, value]) => [name.toLowerCase(), value]),
    ),
    bytes: toByteArray(blobResponse.base64()),
  };
}

export function createStaticMap() {
  return {
    requestImage(queryString) {
      const task = ReactNativeBlobUtil.fetch(
        'GET',
        `${ENDPOINT_URL}?${queryString}`,
        BINARY_RESPONSE_HEADER,
      );
      return {response: task.then(toResponse), cancel: () => task.cancel()};
    },
  };
}
