const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@dr\\.pogodin',
  '@reduxjs',
  '@?expo',
  'immer',
  'p-queue',
  'p-timeout',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  // p-queue starts its next task in a microtask, which is no timer.
  fakeTimers: {doNotFake: ['queueMicrotask']},
  testTimeout: 60000,
};
