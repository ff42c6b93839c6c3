const {createHash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

/**
 * Metro's cache is shared between checkouts, and its key omits what Babel
 * inlines: this checkout's alias paths and the map key.
 */
function getCacheVersion() {
  const envFileContents = fs
    .readdirSync(__dirname)
    .filter(name => /^\.env(\.|$)/.test(name))
    .map(name => [name, fs.readFileSync(path.join(__dirname, name), 'utf8')]);
  const inputs = [__dirname, process.env.MAPS_STATIC_API_KEY, envFileContents];
  return createHash('sha256').update(JSON.stringify(inputs)).digest('hex');
}

module.exports = {
  ...getDefaultConfig(__dirname),
  cacheVersion: getCacheVersion(),
};
