import assert from "node:assert/strict";

import { aCode, find, scan } from "../fakes/codes";
import { anAlarm, DAILY, hold } from "../fakes/records";
import { math, shake } from "../fakes/steps";
import { BundlePhone } from "./BundlePhone";
import type { Bundle } from "./runtime/Engine";
import { pressFor, shakeIt, showCode, showCup, solve } from "./sleeper";

/** An alarm starts the app with no screen, and it and the next take all five quests. */
export async function wholeMorning(bundle: Bundle): Promise<void> {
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
