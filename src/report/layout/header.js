import {fitSize} from '@domain/photo';
import {getCompany} from '@domain/stampModel';
import {COLUMN_GAP, HEADER, TEXT_GAP, TEXT_STYLES} from './metrics';
import {getTextHeight} from './textLines';

const LOGO_BOUNDS = {width: HEADER.companyWidth, height: HEADER.logoHeight};
const RULE_HEIGHT = HEADER.bottomPadding + HEADER.ruleWidth;

const joinDetails = details => details.filter(Boolean).join(' · ');

function layOutCompany({settings, headerLogo}) {
  const name = getCompany(settings)?.name ?? '';
  const logo = headerLogo && {
    source: headerLogo.source,
    ...fitSize(headerLogo.width / headerLogo.height, LOGO_BOUNDS),
  };
  const height =
    (logo ? logo.height + TEXT_GAP : 0) +
    getTextHeight(name, TEXT_STYLES.company, HEADER.companyWidth);
  return name || logo ? {name, logo, height} : null;
}

/** The first page's header: title, photo count, part and company. */
export function layOutHeader(content) {
  const {title, entries, partName, paper, translate} = content;
  const company = layOutCompany(content);
  const titleWidth =
    paper.contentWidth - (company ? HEADER.companyWidth + COLUMN_GAP : 0);
  const summary = joinDetails([
    translate('common.photoCount', {count: entries.length}),
    partName,
  ]);
  const textHeight =
    getTextHeight(title, TEXT_STYLES.title, titleWidth) +
    getTextHeight(summary, TEXT_STYLES.body, titleWidth);
  const height = Math.max(textHeight, company?.height ?? 0) + RULE_HEIGHT;
  return {title, summary, company, height};
}

/** The header of every later page, which identifies a page that is printed alone. */
export function layOutRunningHeader({title, partName, paper}) {
  const text = joinDetails([title, partName]);
  const textHeight = getTextHeight(text, TEXT_STYLES.small, paper.contentWidth);
  return {text, height: textHeight + RULE_HEIGHT};
}
