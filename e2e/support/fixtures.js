import {expect, test as baseTest} from '@playwright/test';
import {createAppDriver} from './appDriver';

// Chromium itself logs every error status, and `staticMapMode` asks for this one.
const MAP_REFUSAL_PATTERN =
  /Failed to load resource.* 403 .*\/fake\/static-map/;

function collectProblems(page) {
  const problems = [];
  page.on('pageerror', error =>
    problems.push(`pageerror: ${error.stack || error.message}`),
  );
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      problems.push(
        `${message.type()}: ${message.text()} at ${message.location().url}`,
      );
    }
  });
  return problems;
}

export const test = baseTest.extend({
  /** Drives the preview. Any console error, warning or page error fails the test. */
  app: async ({page}, provideFixture) => {
    const problems = collectProblems(page);
    const allowedPatterns = [MAP_REFUSAL_PATTERN];

    await provideFixture({
      ...createAppDriver(page),
      /** Exempts the messages that match `pattern`, or all without one. */
      allowConsoleMessages: (pattern = /./) => allowedPatterns.push(pattern),
    });

    const isUnexpected = problem =>
      !allowedPatterns.some(pattern => pattern.test(problem));
    expect(problems.filter(isUnexpected), 'console and page errors').toEqual(
      [],
    );
  },
});

export {expect};
