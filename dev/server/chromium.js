const fs = require('node:fs');
const path = require('node:path');

const COMMAND_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
];

const INSTALL_PATHS = [
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/snap/bin/chromium',
  '/opt/google/chrome/chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

const LAUNCH_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function isExecutableFile(filePath) {
  try {
    fs.accessSync(filePath, fs.constants.X_OK);
    return fs.statSync(filePath).isFile();
  } catch {
    return false;
  }
}

/** Looks at CHROMIUM_PATH, then on PATH, then in the usual install locations. */
function findChromium() {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  if (CHROMIUM_PATH && !isExecutableFile(CHROMIUM_PATH)) {
    throw new Error(`CHROMIUM_PATH is not an executable: ${CHROMIUM_PATH}`);
  }
  const commandPaths = PATH.split(path.delimiter).flatMap(directory =>
    COMMAND_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath =
    CHROMIUM_PATH || [...commandPaths, ...INSTALL_PATHS].find(isExecutableFile);
  if (!executablePath) {
    throw new Error('Chromium not found: install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** Options for Playwright's `chromium.launch`. */
function getLaunchOptions(extraArguments = []) {
  return {
    executablePath: findChromium(),
    args: [...LAUNCH_ARGUMENTS, ...extraArguments],
  };
}

module.exports = {findChromium, getLaunchOptions};
