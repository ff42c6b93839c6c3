import {PAGE} from './metrics';

const LETTER = {pageWidth: 612, pageHeight: 792};
const A4 = {pageWidth: 595, pageHeight: 842};
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

const PIXELS_PER_POINT = 96 / 72;

// A page element of the paper's full height can round up and add an empty page.
const USABLE_HEIGHT_FRACTION = 0.97;

/** `pageWidth` and `pageHeight` are points, and the other sizes CSS pixels. */
export function getPaper(regionCode) {
  const size = LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
  const width = Math.floor(size.pageWidth * PIXELS_PER_POINT);
  const height = Math.floor(
    size.pageHeight * PIXELS_PER_POINT * USABLE_HEIGHT_FRACTION,
  );
  return {
    ...size,
    width,
    height,
    contentWidth: width - 2 * PAGE.sideMargin,
    contentHeight: height - PAGE.topMargin - PAGE.footerHeight,
  };
}
