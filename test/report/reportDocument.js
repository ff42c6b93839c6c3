import {DOMParser} from '@xmldom/xmldom';

export const findByClass = (element, className) =>
  Array.from(element.getElementsByClassName(className));

export const findByTag = (element, tagName) =>
  Array.from(element.getElementsByTagName(tagName));

export const getTexts = elements =>
  elements.map(element => element.textContent);

export const getTableRows = element =>
  findByTag(element, 'tr')
    .map(row => getTexts(findByTag(row, 'td')))
    .filter(cells => cells.length > 0);

export function parseReport({html}) {
  const root = new DOMParser().parseFromString(
    html,
    'text/html',
  ).documentElement;
  const pages = findByClass(root, 'page');
  return {html, root, pages, text: getTexts(pages).join('')};
}

/** Exports the fixture's job and parses the HTML that reached the renderer. */
export async function exportDocument(fixture, options) {
  const {filePaths} = await fixture.exportJob(options);
  return {
    ...parseReport(fixture.pdfRequests.at(-1)),
    filePath: filePaths.at(-1),
  };
}
