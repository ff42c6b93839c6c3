import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';

const WCAG_TAGS = [
  'wcag2a',
  'wcag2aa',
  'wcag2aaa',
  'wcag21a',
  'wcag21aa',
  'wcag22aa',
  'best-practice',
];

/** Runs in the page. Lists small or unnamed controls, and clipped text. */
function findLayoutProblems() {
  const root = document.querySelector('[aria-modal]') ?? document.body;
  const listVisible = selector =>
    [...root.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const isInScrollingRow = element =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInScrollingRow(element.parentElement));

  const problems = [];
  for (const control of listVisible(
    'button, input, textarea, [aria-checked]',
  )) {
    const {width, height} = control.getBoundingClientRect();
    if (!control.ariaLabel || Math.min(width, height) < 47.9) {
      problems.push(`control "${control.ariaLabel}" is ${width} x ${height}`);
    }
  }
  for (const text of listVisible('div[dir]')) {
    const {left, right} = text.getBoundingClientRect();
    const isOffScreen =
      (left < -1 || right > innerWidth + 1) && !isInScrollingRow(text);
    const isCut =
      text.scrollWidth > text.clientWidth + 1 ||
      text.scrollHeight > text.clientHeight + 3;
    if (isOffScreen || isCut) {
      problems.push(`text "${text.textContent}" is clipped`);
    }
  }
  return problems;
}

/**
 * Checks the visible screen with axe, including 7:1 contrast, and for layout problems.
 * Each of `userTexts` may end in an ellipsis; the app's own text may not.
 */
export async function auditScreen(page, name, userTexts) {
  const {violations} = await new AxeBuilder({page})
    .withTags(WCAG_TAGS)
    .analyze();
  const layoutProblems = await page.evaluate(findLayoutProblems);
  expect
    .soft(
      [
        ...violations.map(
          ({id, nodes}) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`,
        ),
        ...layoutProblems.filter(
          problem =>
            !userTexts.some(text => problem === `text "${text}" is clipped`),
        ),
      ],
      name,
    )
    .toEqual([]);
}
