import Mustache from 'mustache';
import {
  STAMP_LABEL_COLORS,
  STAMP_LINE_HEIGHT,
  STAMP_METRICS,
} from '@constants/stampThemes';

const {textSize, strongTextSize, markerTextSize, outlineWidth} = STAMP_METRICS;
const {margin, padding, gap, radius, logoSize, logoMaxWidth} = STAMP_METRICS;

const OUTLINE_SHADOW_COUNT = 8;

const TAG_ICON =
  '<svg viewBox="0 0 12 12"><path fill-rule="evenodd" d="M1 1h5l5.5 5.5-5 5L1 6zM3.5 2.5a1 1 0 100 2 1 1 0 000-2z"/></svg>';

const STAMP_TEMPLATE = `
<div class="stamp {{classNames}}" style="font-size:{{fontSize}}px">
{{#label}}<div class="stamp-label-row"><div class="stamp-label">${TAG_ICON}<bdi>{{label}}</bdi></div></div>{{/label}}
<div class="stamp-panel">
{{#lines}}
<div>{{#strongText}}<b>{{.}}</b> {{/strongText}}{{#text}}<bdi>{{.}}</bdi>{{/text}}{{#markers}} <span class="stamp-marker">{{.}}</span>{{/markers}}</div>
{{/lines}}
{{#company}}
<div class="stamp-company">{{#logo}}<img src="{{source}}" alt="">{{/logo}}{{#name}}<bdi>{{.}}</bdi>{{/name}}</div>
{{/company}}
</div>
</div>`;

// The stamp's font size follows the image, so every other size is in em.
const toEm = fraction => `${(fraction / textSize).toFixed(3)}em`;

/** Sharp shadows stay text in the PDF, whereas a stroke or a blur adds tens of kB per stamp. */
function buildOutlineStyle(color) {
  const shadows = Array.from({length: OUTLINE_SHADOW_COUNT}, (_, index) => {
    const angle = (2 * Math.PI * index) / OUTLINE_SHADOW_COUNT;
    return `${toEm(outlineWidth * Math.cos(angle))} ${toEm(outlineWidth * Math.sin(angle))} ${color}`;
  });
  return `font-weight: 700; text-shadow: ${shadows.join(', ')};`;
}

function buildPanelStyle({isBanner, backgroundColor, outlineColor}) {
  const verticalPadding = toEm(0.75 * padding);
  const shape = isBanner
    ? `flex: 1; padding: ${verticalPadding} ${toEm(margin)};`
    : `margin: 0 ${toEm(margin)}; border-radius: ${toEm(radius)};
       padding: ${backgroundColor ? `${verticalPadding} ${toEm(padding)}` : 0};`;
  const outline = outlineColor ? buildOutlineStyle(outlineColor) : '';
  return `${shape} ${outline} background: ${backgroundColor ?? 'none'};`;
}

/** The stamp lies above the watermark, which must not obscure a measured value. */
export const buildStampStyles = theme => `
.stamp {
  position: absolute; z-index: 1; left: 0; right: 0; display: flex;
  margin: ${theme.isBanner ? 0 : toEm(margin)} 0;
  line-height: ${STAMP_LINE_HEIGHT}; color: ${theme.textColor};
}
.stamp-top { top: 0; order: -1; }
.stamp-bottom { bottom: 0; }
.stamp-adjacent { position: relative; }
.stamp-right, .stamp-right div { justify-content: flex-end; text-align: right; }
.stamp-panel { font-weight: 500; ${buildPanelStyle(theme)} }
.stamp-panel b { font-size: ${toEm(strongTextSize)}; }
.stamp-marker {
  display: inline-block; padding: 0 ${toEm(gap)}; border-radius: ${toEm(radius / 2)};
  font-size: ${toEm(markerTextSize)}; font-weight: 700; text-shadow: none;
  color: ${theme.markerTextColor}; background: ${theme.markerColor};
}
.stamp-label-row {
  position: absolute; left: 0; right: 0; display: flex;
  padding: ${toEm(gap)} ${toEm(margin)};
}
.stamp-top .stamp-label-row { top: 100%; }
.stamp-bottom .stamp-label-row { bottom: 100%; }
.stamp-label, .stamp-company { display: flex; align-items: center; font-weight: 700; }
.stamp-label {
  padding: ${toEm(gap / 2)} ${toEm(padding)}; border-radius: ${toEm(2 * radius)};
  color: ${STAMP_LABEL_COLORS.textColor}; background: ${STAMP_LABEL_COLORS.backgroundColor};
}
.stamp-label svg { flex: none; width: 1em; height: 1em; fill: currentColor; }
.stamp-company { margin-top: ${toEm(gap / 2)}; }
.stamp-company img {
  flex: none; height: ${toEm(logoSize)}; max-width: ${toEm(logoMaxWidth)}; object-fit: contain;
}
.stamp svg + bdi, .stamp img + bdi { margin-left: ${toEm(gap)}; }
`;

/** Draws `stamp`, a result of buildStampModel(), as text over the photo's frame. */
export function renderStamp(stamp, {stampEdge, isStampAdjacent}, logo) {
  const classNames = [
    stamp.isTop ? 'stamp-top' : 'stamp-bottom',
    !stamp.isLeft && 'stamp-right',
    isStampAdjacent && 'stamp-adjacent',
  ];
  return Mustache.render(STAMP_TEMPLATE, {
    ...stamp,
    logo,
    classNames: classNames.filter(Boolean).join(' '),
    fontSize: (stampEdge * textSize).toFixed(2),
  });
}
