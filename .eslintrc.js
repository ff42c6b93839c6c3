const {SOURCE_DIRECTORIES} = require('./aliases');

const REACT_FREE_DIRECTORIES = SOURCE_DIRECTORIES.slice(
  SOURCE_DIRECTORIES.indexOf('capture'),
  SOURCE_DIRECTORIES.indexOf('domain') + 1,
).filter(name => name !== 'services');

const getDirectoryPatterns = name => [
  `@${name}/*`,
  `../${name}/*`,
  `../../${name}/*`,
  `../../../${name}/*`,
];

const DEV_RESTRICTION = {
  group: ['**/dev/*', 'react-native-web', 'react-dom'],
  message: 'Release code must not depend on the preview.',
};

const SERVICES_RESTRICTION = {
  group: [...getDirectoryPatterns('services'), './services/*'],
  message: 'Only index.js imports adapters. Use the services object.',
};

const REACT_RESTRICTION = {
  group: ['react', 'react-native', 'react-redux', 'react-i18next'],
  message: 'Directories from capture/ to domain/ contain no React code.',
};

function createLayerOverride(directory, index) {
  const patterns = [DEV_RESTRICTION];
  if (index > 0) {
    patterns.push({
      group: SOURCE_DIRECTORIES.slice(0, index).flatMap(getDirectoryPatterns),
      message: `src/${directory} imports only from the directories after it in aliases.js.`,
    });
  }
  if (directory !== 'services') {
    patterns.push(SERVICES_RESTRICTION);
  }
  if (REACT_FREE_DIRECTORIES.includes(directory)) {
    patterns.push(REACT_RESTRICTION);
  }
  return {
    files: [`src/${directory}/**`],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  globals: {TextDecoder: 'readonly', TextEncoder: 'readonly'},
  ignorePatterns: ['build/', 'coverage/', 'android/', 'ios/', '!.*.js'],
  rules: {
    'max-lines': ['error', 500],
    'no-undef': 'error',
    'no-var': 'error',
    'prefer-const': 'error',
  },
  overrides: [
    ...SOURCE_DIRECTORIES.map(createLayerOverride),
    {
      files: ['src/App.js'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: [DEV_RESTRICTION, SERVICES_RESTRICTION]},
        ],
      },
    },
    {
      files: ['index.js'],
      rules: {
        'no-restricted-imports': ['error', {patterns: [DEV_RESTRICTION]}],
      },
      excludedFiles: ['dev/**'],
    },
    {
      files: ['*.mjs'],
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {
      files: ['./*.js', './*.mjs', '{bench,dev,e2e,scripts,test}/**'],
      env: {node: true},
    },
    {files: ['test/**'], env: {jest: true}},
    {files: ['{bench,dev,e2e,scripts}/**'], env: {browser: true}},
  ],
};
