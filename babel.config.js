const {ALIASES} = require('./aliases');

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [
    ['module-resolver', {alias: ALIASES}],
    [
      'module:react-native-dotenv',
      {moduleName: '@env', allowlist: ['MAPS_STATIC_API_KEY'], quiet: true},
    ],
  ],
};
