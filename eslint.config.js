const reactNative = require("@react-native/eslint-config/flat");
const importSort = require("eslint-plugin-simple-import-sort");

const features = (...names) => names.map((name) => `features/${name}`);

/** Top to bottom. A folder imports only from the rows below its own. */
const LAYERS = [
  ["app"],
  ["navigation"],
  features("settings", "welcome", "voice"),
  features("alarms", "ringing", "mornings", "backup"),
  features("quests"),
  features("codes", "things", "sounds"),
  features("belongings"),
  ["ui"],
  ["hooks"],
  ["atoms"],
  ["core"],
  ["models"],
];

const STAND_INS = {
  regex: "^(\\.\\./)+(dev|test|bench|scripts)/",
  message: "The app ships without stand-ins, fakes and tools.",
};

const NATIVE_ONLY = {
  regex:
    "/android(/|$)|async-storage|vision-camera|nitro|fast-tflite|quick-crypto|react-native-(share|documents|localize)",
  message: "Only the Android adapters touch native code. Use the device.",
};

function forbid(files, patterns) {
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

function upwardFrom(folder) {
  const row = LAYERS.findIndex((layer) => layer.includes(folder));
  const names = LAYERS.slice(0, row + 1)
    .flat()
    .filter((other) => other !== folder)
    .map((other) => other.replace("features/", "(features/)?"));
  return {
    regex: `^(#/|(\\.\\./)+)(${names.join("|")})(/|$)`,
    caseSensitive: true,
    message: `${folder} imports only from the folders below it.`,
  };
}

function alsoForMts(block) {
  if (!block.files?.includes("**/*.ts")) return block;
  return { ...block, files: [...block.files, "**/*.mts"] };
}

const DEVICE_CLOCK = "Hermes keeps a stale time zone. Use the device's clock.";

module.exports = [
  { ignores: ["android/", "build/", "test-results/"] },
  // There is no Flow here. The preset still loads that plugin, so package.json
  // overrides it with a release that supports ESLint 9.
  ...reactNative.filter((block) => !block.plugins?.["ft-flow"]).map(alsoForMts),
  {
    plugins: { "simple-import-sort": importSort },
    rules: {
      "no-void": "off",
      "simple-import-sort/imports": "error",
      "simple-import-sort/exports": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx,mts}"],
    ignores: ["test/!(phone)/**", "test/*"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
    },
  },
  ...LAYERS.flat().map((folder) =>
    forbid([`src/${folder}/**`], [upwardFrom(folder), STAND_INS, NATIVE_ONLY]),
  ),
  forbid(["src/core/device/android/**"], [upwardFrom("core"), STAND_INS]),
  {
    files: ["src/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        ...[
          "MemberExpression[object.name='Date'][property.name='now']",
          "NewExpression[callee.name='Date'][arguments.length=0]",
          "MemberExpression[property.name=/^get(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$/]",
        ].map((selector) => ({ selector, message: DEVICE_CLOCK })),
        {
          selector: "ImportSpecifier[imported.name='useEffectEvent']",
          message:
            "Under `memo`, React 19.2 never updates it. Use useLatestCallback.",
        },
      ],
    },
  },
];
