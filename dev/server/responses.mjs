export const createHttpError = (status, message) =>
  Object.assign(new Error(message), {status});

export function sendResponse(
  response,
  {status = 200, contentType, headers, body},
) {
  response.writeHead(status, {
    'content-type': contentType,
    'cache-control': 'no-store',
    ...headers,
  });
  response.end(body);
}
