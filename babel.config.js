module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: ["react-native-worklets/plugin"],
  env: {
    // Leaves the Paper components that Roust never uses out of the release.
    production: { plugins: ["react-native-paper/babel"] },
  },
};
