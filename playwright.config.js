const {defineConfig} = require('@playwright/test');
const {getLaunchOptions} = require('./dev/server/chromium');

const port = Number(process.env.E2E_PORT || 4173);
const baseURL = `http://127.0.0.1:${port}`;
const VITE_CONFIG = '--config dev/vite.config.mjs';

function getLaunchOptionsOrExit() {
  try {
    return getLaunchOptions();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  timeout: 60000,
  expect: {timeout: 10000},
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    launchOptions: getLaunchOptionsOrExit(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npx vite build ${VITE_CONFIG} --logLevel error && npx vite preview ${VITE_CONFIG} --port ${port} --strictPort`,
    env: {PREVIEW_BUILD_NAME: `e2e-${port}`},
    url: baseURL,
    timeout: 180000,
  },
});
