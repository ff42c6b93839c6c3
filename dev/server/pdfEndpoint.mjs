import {text as readText} from 'node:stream/consumers';
import {PAGE_COUNT_HEADER} from '../endpoints.mjs';
import {printPdf} from './printPdf.mjs';
import {createHttpError, sendResponse} from './responses.mjs';

const LOOPBACK_HOST_PATTERN = /^(127\.0\.0\.1|localhost)(:\d+)?$/;
// The largest page that PDF allows, in points.
const MAX_PAGE_SIZE = 14400;

// The host is checked too, since DNS rebinding makes any name same-origin.
const isSameOrigin = ({host, origin}) =>
  LOOPBACK_HOST_PATTERN.test(host) && origin === `http://${host}`;

const isPageSize = size =>
  Number.isInteger(size) && size > 0 && size <= MAX_PAGE_SIZE;

async function readPrintRequest(request) {
  const {searchParams} = new URL(request.url, request.headers.origin);
  const pageWidth = Number(searchParams.get('pageWidth'));
  const pageHeight = Number(searchParams.get('pageHeight'));
  if (![pageWidth, pageHeight].every(isPageSize)) {
    throw createHttpError(
      400,
      'Query must have integer pageWidth and pageHeight',
    );
  }
  return {html: await readText(request), pageWidth, pageHeight};
}

export async function handlePdfRequest(request, response) {
  if (!isSameOrigin(request.headers)) {
    throw createHttpError(403, 'Origin must be the preview itself');
  }
  const {bytes, pageCount} = await printPdf(await readPrintRequest(request));
  sendResponse(response, {
    contentType: 'application/pdf',
    headers: {[PAGE_COUNT_HEADER]: pageCount},
    body: bytes,
  });
}
