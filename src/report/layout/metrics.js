// CSS pixels. Pagination and the style sheet both read these, so they agree.

export const PAGE = {sideMargin: 48, topMargin: 44, footerHeight: 36};

export const TEXT_STYLES = {
  title: {fontSize: 22, lineHeight: 28, isBold: true},
  heading: {fontSize: 15, lineHeight: 20, isBold: true},
  company: {fontSize: 13, lineHeight: 17, isBold: true},
  overline: {fontSize: 11, lineHeight: 18, isBold: true},
  body: {fontSize: 12, lineHeight: 18},
  cell: {fontSize: 11, lineHeight: 16},
  small: {fontSize: 10, lineHeight: 14},
};

export const HEADER = {
  companyWidth: 220,
  logoHeight: 40,
  bottomPadding: 10,
  ruleWidth: 2,
};

export const BLOCK_GAP = 20;
export const COLUMN_GAP = 18;
export const TEXT_GAP = 6;

export const CELL = {verticalPadding: 5, sidePadding: 8, ruleWidth: 1};

/** Also the `size` of the map request, so that the image is never cropped. */
export const MAP_SIZE = {width: 640, height: 640};
