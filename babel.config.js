const ANIMATION_LIBRARIES =
  /node_modules[\\/]react-native-(reanimated|worklets)[\\/]/;

module.exports = (api) => ({
  presets: ["module:@react-native/babel-preset"],
  env: { production: { plugins: ["react-native-paper/babel"] } },
  overrides: [
    {
      // Jest has no UI runtime, and these libraries' own worklets dominate a cold test run.
      exclude: api.env("test") ? ANIMATION_LIBRARIES : undefined,
      plugins: ["react-native-worklets/plugin"],
    },
  ],
});
