const path = require('path');

/** Directories of src/, in import order: each imports only from those after it. */
const SOURCE_DIRECTORIES = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'providers',
  'redux',
  'capture',
  'importer',
  'report',
  'jobs',
  'storage',
  'services',
  'domain',
  'constants',
  'translations',
  'assets',
];

/** One import alias per directory, shared by Babel and Vite. */
const ALIASES = Object.fromEntries(
  SOURCE_DIRECTORIES.map(name => [
    `@${name}`,
    path.join(__dirname, 'src', name),
  ]),
);

module.exports = {ALIASES, SOURCE_DIRECTORIES};
