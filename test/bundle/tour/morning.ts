// Every screen around a ring. A new one joins here.
import assert from "node:assert/strict";

import { SECOND_MS } from "#/core/time/units";

import { aCode, scan } from "../../fakes/codes";
import { anAlarm, DAILY } from "../../fakes/records";
import { holdFor, shakeIt, showCode, solve } from "../sleeper";
import { scenario } from "./scenario";

const kitchen = aCode("Kitchen");
const withAlarm = (fields: object): object => ({
  alarms: [anAlarm({ label: "Work", repeatDays: DAILY, ...fields })],
  qrCodes: [kitchen],
});

scenario(
  "the sunrise, and I'm up",
  withAlarm({ preAlarmMinutes: 20 }),
  async (phone) => {
    await phone.waitUntil("06:45");
    await phone.see(/^Work rings in/);
    await phone.tap(/^I’m up/);
    await holdFor(phone, 2);
    await phone.see("Good morning");
    assert.deepEqual(phone.armed(), ["2027-01-12T07:00"]);
  },
);

scenario("No backing out", withAlarm({ guarded: true }), async (phone) => {
  await phone.waitUntil("06:45");
  await phone.tap(/^07:00 .*Work · /, "Delete alarm", "Let it ring");
  assert.deepEqual(phone.armed(), ["2027-01-11T07:00"]);
});

scenario(
  "Still up?, and Mornings",
  withAlarm({ checkMinutes: 5 }),
  async (phone) => {
    await phone.tap("Mornings");
    await phone.see("No mornings yet");
    await phone.waitUntil("07:00");
    await phone.tap("Start quest");
    await holdFor(phone, 2);
    await phone.tap("Done");
    await phone.waitUntil("07:06");
    await phone.see("Still up?");
    await holdFor(phone, 3);
    assert.equal(phone.sound, null);
    await phone.see(/check passed/);
    await phone.tap("Clear mornings", "Clear");
    await phone.see("No mornings yet");
  },
);

scenario(
  "a wrong code, and the way out",
  withAlarm({ quests: [scan(kitchen)] }),
  async (phone) => {
    await phone.waitUntil("07:00");
    await phone.tap("Start quest");
    await showCode(phone, "Another code");
    await phone.see("Wrong code");
    // Moving about keeps the quest open until the way out comes.
    for (let halfMinutes = 0; halfMinutes < 6; halfMinutes += 1) {
      await phone.wait(30 * SECOND_MS);
      await shakeIt(phone, 5);
    }
    await phone.tap(/^I can’t do this/);
    await phone.see("You swapped this step for hard math.");
    await solve(phone);
    await phone.see(/^1 of/);
  },
);
