const alias = require("./scripts/sourceAlias");

const transformed = [
  "@?react-native",
  "@react-navigation",
  "color",
  "unicode-segmenter",
];

module.exports = {
  preset: "@react-native/jest-preset",
  roots: ["<rootDir>/test"],
  testMatch: ["**/*.test.ts?(x)"],
  moduleNameMapper: { [alias.pattern]: alias.target },
  maxWorkers: 2,
  // On a cold cache, the first test to draw a screen also compiles React Native.
  testTimeout: 180_000,
  resolver: "react-native-reanimated/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  transform: {
    "\\.ttf$": "@react-native/jest-preset/jest/assetFileTransformer.js",
  },
  transformIgnorePatterns: [`node_modules/(?!${transformed.join("|")})`],
};
