module.exports = {
  dependencies: {
    // Only the iOS silent switch needs this library. Android's ringer mode comes from
    // react-native-haptic-feedback.
    "react-native-volume-manager": { platforms: { android: null } },
  },
};
