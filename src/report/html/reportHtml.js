import Mustache from 'mustache';
import {isWatermarkRequired} from '@domain/entitlements';
import {paginateReport} from '../layout/paginate';
import {buildPageStyles} from './pageStyles';
import {buildStampStyles, renderStamp} from './stampHtml';
import {DOCUMENT_TEMPLATE, PARTIALS} from './templates';

// Mustache also escapes "/" and "=", which would copy and enlarge every data URI.
// Without these characters, a value is inert in text and in quoted attributes.
const escapeValue = value =>
  /[&<>"']/.test(value) ? Mustache.escape(value) : value;

function buildEntryView(entry, {stampLogo, translate}) {
  const {number, photo, note, image, frame, stamp} = entry;
  return {
    frame,
    arrangement: entry.isStacked ? 'stacked' : 'beside',
    picture: image.fault ? null : {source: image.source, ...frame.imageSize},
    placeholder: image.fault ? translate(`photo.${image.fault}`) : null,
    stampHtml: renderStamp(stamp, frame, stampLogo),
    overline: translate('report.photoNumber', {number}),
    label: photo.label,
    note,
  };
}

function buildBlockView(block, content) {
  if (block.entry) {
    return {entry: buildEntryView(block.entry, content)};
  }
  if (block.continuation) {
    const {number, note} = block.continuation;
    const overline = content.translate('report.noteContinued', {number});
    return {continuation: {overline, note}};
  }
  return block;
}

/**
 * Builds the HTML of one part. `content.entries` holds `{number, photo, image,
 * stamp}` per photo, and `content.map` is a result of loadMap() or null.
 */
export function buildReportHtml(content) {
  const {title, paper, entries, settings, translate} = content;
  const pages = paginateReport(content);
  const total = pages.length;
  const view = {
    title,
    styles: buildPageStyles(paper) + buildStampStyles(entries[0].stamp.theme),
    disclaimer: translate('report.disclaimer'),
    watermark: isWatermarkRequired(settings) && translate('report.watermark'),
    pages: pages.map((page, index) => ({
      ...page,
      blocks: page.blocks.map(block => buildBlockView(block, content)),
      pageNumber: translate('report.page', {number: index + 1, total}),
    })),
  };
  return Mustache.render(DOCUMENT_TEMPLATE, view, PARTIALS, {
    escape: escapeValue,
  });
}
