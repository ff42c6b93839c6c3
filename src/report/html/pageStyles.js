import {COLORS} from '@constants/theme';
import {
  BLOCK_GAP,
  CELL,
  COLUMN_GAP,
  HEADER,
  PAGE,
  TEXT_GAP,
  TEXT_STYLES,
} from '../layout/metrics';

const PAPER_COLORS = {
  text: COLORS.surface,
  secondaryText: COLORS.border,
  accent: COLORS.button,
  rule: '#D5DAE1',
  tint: '#EEF2F6',
  watermark: 'rgba(140, 146, 156, 0.42)',
};

// System fonts only: iOS prints without waiting for a web font.
const FONT_FAMILY = '"Helvetica Neue", Roboto, Arial, sans-serif';

// High enough to clear the map's bottom edge, whose attribution must stay uncovered.
const WATERMARK_TOP = 410;

const toFont = ({fontSize, lineHeight, isBold}) =>
  `font: ${isBold ? 700 : 400} ${fontSize}px/${lineHeight}px ${FONT_FAMILY};`;

// The page's height follows its width, and a web view whose page is narrower
// than `min-width` scales it down, so no rule depends on the points per pixel.
export const buildPageStyles = paper => `
@page { margin: 0; }
* {
  box-sizing: border-box; min-width: 0; margin: 0; padding: 0;
  font-variant-ligatures: no-common-ligatures !important;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
body {
  min-width: ${paper.width}px; ${toFont(TEXT_STYLES.body)} color: ${PAPER_COLORS.text};
  overflow-wrap: break-word; tab-size: 4; -webkit-text-size-adjust: none;
}
img { display: block; }
h1, h2, p, td, bdi { white-space: pre-wrap; unicode-bidi: plaintext; }
h1 { ${toFont(TEXT_STYLES.title)} }
h2 { ${toFont(TEXT_STYLES.heading)} }
.page {
  position: relative; overflow: hidden; page-break-inside: avoid;
  padding-top: ${((100 * paper.height) / paper.width).toFixed(2)}%;
}
.page + .page { page-break-before: always; }
.content, footer { position: absolute; left: ${PAGE.sideMargin}px; right: ${PAGE.sideMargin}px; }
.content { top: ${PAGE.topMargin}px; }
header, footer { display: flex; justify-content: space-between; align-items: flex-end; }
header {
  padding-bottom: ${HEADER.bottomPadding}px;
  border-bottom: ${HEADER.ruleWidth}px solid ${PAPER_COLORS.accent};
}
footer { bottom: 4px; }
footer, .running { ${toFont(TEXT_STYLES.small)} }
footer, .running, .secondary { color: ${PAPER_COLORS.secondaryText}; }
.running { border-bottom: 1px solid ${PAPER_COLORS.rule}; }
.company {
  flex: none; width: ${HEADER.companyWidth}px; margin-left: ${COLUMN_GAP}px;
  ${toFont(TEXT_STYLES.company)} text-align: right;
}
.company img { margin: 0 0 ${TEXT_GAP}px auto; }
.block { margin-top: ${BLOCK_GAP}px; }
.beside { display: flex; align-items: flex-start; }
.beside .caption { flex: 1; margin-left: ${COLUMN_GAP}px; }
.stacked .caption, .note, .map { margin-top: ${TEXT_GAP}px; }
.map img { margin: 0 auto; }
.frame {
  position: relative; flex: none; display: flex; flex-direction: column;
  outline: 1px solid ${PAPER_COLORS.rule};
}
.picture {
  display: flex; align-items: center; justify-content: center;
  background: ${PAPER_COLORS.tint};
}
.overline, th { ${toFont(TEXT_STYLES.overline)} color: ${PAPER_COLORS.accent}; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td {
  padding: ${CELL.verticalPadding}px ${CELL.sidePadding}px; text-align: left; vertical-align: top;
  border-bottom: ${CELL.ruleWidth}px solid ${PAPER_COLORS.rule};
}
th { background: ${PAPER_COLORS.tint}; }
td { ${toFont(TEXT_STYLES.cell)} }
.watermark {
  position: absolute; top: ${WATERMARK_TOP}px; left: 0; right: 0; transform: rotate(-30deg);
  ${toFont({fontSize: 80, lineHeight: 90, isBold: true})}
  text-align: center; white-space: nowrap; color: ${PAPER_COLORS.watermark};
}
`;
