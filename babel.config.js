const PRESET = "module:@react-native/babel-preset";

/** The preset's options in a release, where Hermes runs classes as they are. */
function released(options) {
  const profile = { unstable_transformProfile: "hermes-stable" };
  return { production: { presets: [[PRESET, { ...profile, ...options }]] } };
}

module.exports = {
  presets: [PRESET],
  plugins: ["react-native-worklets/plugin"],
  env: {
    // Leaves the Paper components that Roust never uses out of the release.
    production: { plugins: ["react-native-paper/babel"] },
  },
  // So that a module runs only when it is first used. The last match wins.
  overrides: [
    // Metro inlines every import that Babel leaves to it, default ones included.
    { env: released({ disableImportExportTransform: true }) },
    // But it would run all that a library's index exports again.
    {
      test: /node_modules.*[\\/](index|elements|ReactNativeSVG)\.[jt]sx?$/,
      env: released({ lazyImportExportTransform: () => true }),
    },
    // These two set the UI thread up as a side effect of their imports.
    { test: /react-native-(reanimated|worklets)[\\/]/, env: released({}) },
  ],
};
