import {
  PAGE_COUNT_HEADER,
  PDF_ENDPOINT,
  STATIC_MAP_ENDPOINT,
} from '../endpoints.mjs';

const readBody = async response => new Uint8Array(await response.arrayBuffer());

export async function printHtml({html, ...pageSize}) {
  const response = await fetch(
    `${PDF_ENDPOINT}?${new URLSearchParams(pageSize)}`,
    {
      method: 'POST',
      body: new Blob([html], {type: 'text/html'}),
    },
  );
  if (!response.ok) {
    throw new Error(`PDF request failed: ${await response.text()}`);
  }
  return {
    bytes: await readBody(response),
    pageCount: Number(response.headers.get(PAGE_COUNT_HEADER)),
  };
}

export async function fetchMap({queryString, mode, signal}) {
  const response = await fetch(`${STATIC_MAP_ENDPOINT}?${queryString}`, {
    headers: {'x-static-map-mode': mode},
    cache: 'no-store',
    signal,
  });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    bytes: await readBody(response),
  };
}
