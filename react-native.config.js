module.exports = {
  dependencies: {
    // Only iOS below 17.2 uses it. On Android, modules/shutter-keys has the keys.
    'react-native-volume-manager': {platforms: {android: null}},
  },
};
