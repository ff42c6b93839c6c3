import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const temporaryDirectory = fs.mkdtempSync(
  path.join(os.tmpdir(), 'stampline-metro-'),
);

afterAll(() => fs.rmSync(temporaryDirectory, {recursive: true}));

function createCheckout() {
  const directory = fs.mkdtempSync(path.join(temporaryDirectory, 'checkout-'));
  for (const name of ['metro.config.js', 'package.json']) {
    fs.copyFileSync(path.join(PROJECT_ROOT, name), path.join(directory, name));
  }
  fs.symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  return directory;
}

function readCacheVersion(directory, mapApiKey = '') {
  return execFileSync(
    process.execPath,
    ['-p', "require('./metro.config').cacheVersion"],
    {
      cwd: directory,
      env: {...process.env, MAPS_STATIC_API_KEY: mapApiKey},
      encoding: 'utf8',
    },
  );
}

test('cacheVersion is stable within a checkout and differs between two', () => {
  const directory = createCheckout();
  const cacheVersion = readCacheVersion(directory);
  expect(readCacheVersion(directory)).toBe(cacheVersion);
  expect(readCacheVersion(createCheckout())).not.toBe(cacheVersion);
});

test('cacheVersion follows the map key in the environment and in .env', () => {
  const directory = createCheckout();
  const envPath = path.join(directory, '.env');
  fs.writeFileSync(envPath, 'MAPS_STATIC_API_KEY=first');
  const cacheVersion = readCacheVersion(directory);
  expect(readCacheVersion(directory, 'second')).not.toBe(cacheVersion);

  fs.writeFileSync(envPath, 'MAPS_STATIC_API_KEY=second');
  expect(readCacheVersion(directory)).not.toBe(cacheVersion);
});
