import {TimeoutError} from 'p-timeout';
import {SECOND_MS} from '@constants/limits';
import {splitIntoBatches} from '@domain/collections';
import {AppError} from '@domain/errors';
import {buildStampModel} from '@domain/stampModel';
import {buildReportHtml} from './html/reportHtml';
import {getPaper} from './layout/paper';
import {loadMap} from './mapImage';
import {erasePdfDates} from './pdfDates';
import {getReportFileName, getReportTitle} from './reportTitle';

const MAX_PART_PHOTO_COUNT = 300;
const MIN_SPLIT_PHOTO_COUNT = 50;

// Android ends a conversion after 30 s with this code. Our own timeout is
// longer, and covers iOS, where a failed conversion never settles.
const ANDROID_TIMEOUT_CODE = 'PDF_CONVERSION_TIMEOUT';
const RENDER_TIMEOUT_MS = 35 * SECOND_MS;
const RENDER_TIMEOUT_PER_PHOTO_MS = 200;

async function addImageSource(context, image) {
  return image?.filePath
    ? {...image, source: await context.getImageSource(image.filePath)}
    : image;
}

/** A source can be a data URI, so they are loaded for one part at a time. */
async function loadEntries(context, report, partEntries) {
  const entries = [];
  for (const entry of partEntries) {
    entries.push({
      ...entry,
      image: await addImageSource(context, entry.image),
      stamp: buildStampModel({...report, photo: entry.photo}),
    });
  }
  return entries;
}

async function renderPdf(context, request, photoCount) {
  const timeoutMs =
    RENDER_TIMEOUT_MS + photoCount * RENDER_TIMEOUT_PER_PHOTO_MS;
  try {
    return await context.produceFile(
      {serviceName: 'pdfRenderer', extension: 'pdf', timeoutMs},
      pdfRenderer => pdfRenderer.renderPdf(request),
    );
  } catch (cause) {
    context.throwIfCancelled();
    const isTimeout =
      cause instanceof TimeoutError || cause?.code === ANDROID_TIMEOUT_CODE;
    throw new AppError(
      isTimeout ? 'pdfTimeout' : 'pdfFailed',
      `renderPdf failed for ${photoCount} photos: ${cause?.message}`,
      {cause},
    );
  }
}

async function renderPart(context, report, partEntries, partName) {
  const entries = await loadEntries(context, report, partEntries);
  const map = report.includeMap ? await loadMap(context, entries) : null;
  const html = buildReportHtml({...report, entries, map, partName});
  const {pageWidth, pageHeight} = report.paper;
  const request = {html, pageWidth, pageHeight};
  const pdf = await renderPdf(context, request, entries.length);
  if (report.hideTimestamps) {
    await context.runStep(() => erasePdfDates(context.files, pdf.filePath));
  }
  return {...pdf, fileName: getReportFileName(report.title, partName)};
}

/** A phone that is too slow for Android's limit gets twice as many parts. */
async function renderEvenParts(context, report, entries, partCount) {
  const partSize = Math.ceil(entries.length / partCount);
  const batches = splitIntoBatches(entries, partSize);
  const total = batches.length;
  const parts = [];
  try {
    for (const batch of batches) {
      const number = parts.length + 1;
      const partName =
        total > 1 ? report.translate('report.part', {number, total}) : null;
      parts.push(await renderPart(context, report, batch, partName));
    }
    return parts;
  } catch (error) {
    const isTooSlow = error.cause?.code === ANDROID_TIMEOUT_CODE;
    if (!isTooSlow || partSize < MIN_SPLIT_PHOTO_COUNT) {
      throw error;
    }
    return renderEvenParts(context, report, entries, partCount * 2);
  }
}

/** Resolves to `{filePath, fileName, pageCount}` for each temporary PDF. */
export async function renderParts(context, report, images) {
  const entries = report.photos.map((photo, index) => ({
    photo,
    number: index + 1,
    image: images.photoImages[index],
  }));
  const sharedContent = {
    ...report,
    title: getReportTitle(report),
    paper: getPaper(context.services.locale.getRegionCode()),
    headerLogo: await addImageSource(context, images.headerLogo),
    stampLogo: await addImageSource(context, images.stampLogo),
  };
  const partCount = Math.ceil(entries.length / MAX_PART_PHOTO_COUNT);
  return renderEvenParts(context, sharedContent, entries, partCount);
}
