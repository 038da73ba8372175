import assert from "node:assert/strict";
import { test } from "node:test";

import { aCode, find, scan } from "../fakes/codes";
import { anAlarm, DAILY, hold } from "../fakes/records";
import { math, shake } from "../fakes/steps";
import { BundlePhone } from "./BundlePhone";
import { type Bundle, readBundle } from "./runtime/Engine";
import { pressFor, shakeIt, showCode, showCup, solve } from "./sleeper";

/** An alarm starts the app with no screen, and it and the next take all five quests. */
async function wholeMorning(bundle: Bundle): Promise<void> {
  const kitchen = aCode("Kitchen");
  const alarms = [
    anAlarm({ repeatDays: DAILY, quests: [hold(2), math(), shake(10)] }),
    anAlarm({ minute: 30, quests: [scan(kitchen), find("cup")] }),
  ];
  const phone = new BundlePhone(bundle, { alarms, qrCodes: [kitchen] });
  const { display } = phone.handset;
  await phone.open();
  phone.kill();
  display.setLocked(true);

  await phone.waitUntil("07:00");
  assert.ok(phone.sound, "The alarm is silent");
  await phone.start();
  assert.equal(phone.stored("ringSession").state, "ringing");
  assert.deepEqual(phone.views(), []);

  await phone.open();
  assert.equal(display.foreground(), "app", "The lock screen hides the alarm");
  await phone.tap("Start quest");
  await pressFor(phone, 1.9);
  await phone.see(/^Step 1 of 3/);
  await pressFor(phone, 2.1);
  await solve(phone);
  await shakeIt(phone, 9);
  assert.ok(phone.sound, "The alarm stopped early");
  await shakeIt(phone, 1);
  await phone.see("Good morning");
  assert.equal(phone.sound, null, "The alarm still sounds");
  assert.deepEqual(phone.callsTo("haptic").at(-1), ["success"]);
  await phone.tap("Done");
  assert.equal(display.foreground(), "lockScreen");

  await phone.waitUntil("07:30");
  await phone.tap("Start quest");
  await showCode(phone, "Another code");
  await phone.see(/^Wrong code/);
  await showCode(phone, kitchen.payload);
  await phone.see(/^Step 2 of 2/);
  await showCup(phone);
  await phone.see("Good morning");
  assert.equal(phone.sound, null, "The alarm still sounds");
  assert.equal(phone.app.nitro.isCameraRunning, false);
  assert.deepEqual(phone.armed(), ["2027-01-12T07:00"]);
  phone.putDown();
}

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
  [
    "a view is left to be flattened",
    "collapsable: false",
    "collapsable: true",
    /Android flattens/,
  ],
  [
    "a worklet calls an ordinary function",
    "interpolate.__workletHash",
    "interpolate.unmarked",
    /Tried to synchronously call/,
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
