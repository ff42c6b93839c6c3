import {toBaseName} from '@domain/fileName';
import {formatJobDate} from '@domain/job';

const SEPARATORS = '[\\s,.:;/|·_–—-]*';
const OPTIONAL_TIME = '(?:[ T]\\d{1,2}:\\d{2}(?::\\d{2})?)?';
const ANY_DATE = '\\d{4}-\\d{2}-\\d{2}';

/** Removes a leading date, and the job's own date wherever an edit moved it. */
function removeDates(job) {
  const date = `(?:^${ANY_DATE}|\\b${formatJobDate(job)})(?!\\d)${OPTIONAL_TIME}`;
  return job.title
    .replace(new RegExp(`${SEPARATORS}(?:${date}$|\\(${date}\\))`, 'g'), '')
    .replace(new RegExp(`${date}${SEPARATORS}`, 'g'), '')
    .trim();
}

export function getReportTitle({job, hideTimestamps, translate}) {
  const title = hideTimestamps ? removeDates(job) : job.title;
  return title || translate('report.defaultTitle');
}

/** `partName` is null for a report of one part. */
export const getReportFileName = (title, partName) =>
  `${toBaseName(title)}${partName ? ` (${partName})` : ''}.pdf`;
