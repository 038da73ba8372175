import assert from "node:assert/strict";
import { test } from "node:test";

import { wholeMorning } from "./morning";
import { readBundle } from "./runtime/Engine";

test("an alarm starts the app with no screen, and all five quests work", () =>
  wholeMorning(readBundle()));

/** What is broken, the bundle's text before and after, and the failure to expect. */
const BREAKAGES = [
  [
    "the scheduler's arguments are swapped",
    "scheduleExact(atMillis, kind,",
    "scheduleExact(kind, atMillis,",
    /The alarm is silent/,
  ],
  [
    "the lock screen is never covered",
    "native.showOverLockScreen(on)",
    "undefined",
    /The lock screen hides/,
  ],
  [
    "the sensor is never started",
    "native.start()",
    "undefined",
    /Found no Good morning/,
  ],
  [
    "a failed haptic is logged",
    "native.haptic(",
    "native.buzz(",
    /feedback.haptic failed/,
  ],
  [
    "the scanner reads the wrong field",
    "payload: rawValue",
    "payload: format",
    /Found no \/\^Step 2/,
  ],
  [
    "an adapter goes online",
    "native.haptic(kind)",
    "fetch('https://roust.invalid')",
    /A network request/,
  ],
  [
    "an adapter needs what Hermes lacks",
    "native.uses24Hours()",
    "new Intl.ListFormat()",
    /ListFormat is not a constructor/,
  ],
] as const;

for (const [what, before, after, failure] of BREAKAGES) {
  test(`that morning fails when ${what}`, async () => {
    const broken = readBundle(undefined, (source) => {
      assert.ok(source.includes(before), `The bundle has no ${before}`);
      return source.replaceAll(before, after);
    });
    await assert.rejects(wholeMorning(broken), failure);
  });
}
