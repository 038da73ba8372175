import assert from "node:assert/strict";
import { test } from "node:test";

import { appAt, FIRST_SCREENS, timeStart } from "./firstScreen";
import { readBundle } from "./runtime/Engine";

const MOST_MODULES = { ringing: 480, list: 730 };
const NOT_AT_START =
  /react-native-(reanimated|worklets|svg|vision|nitro|fast-tflite|quick|share|qrcode)|documents\/picker|(Editor|Settings|Quest)Screen/;

const bundle = readBundle();

for (const [screen, { at, words }] of Object.entries(FIRST_SCREENS)) {
  test(`a start to ${screen} runs only what that screen needs`, async () => {
    const { modules } = await timeStart(await appAt(at, bundle), bundle, words);
    assert.deepEqual(
      modules.filter((path) => NOT_AT_START.test(path)),
      [],
    );
    assert.ok(
      modules.length <= MOST_MODULES[screen],
      `${modules.length} modules ran`,
    );
  });
}
