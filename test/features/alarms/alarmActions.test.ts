import { nextRingAtom } from "#/atoms/alarms";
import { toastAtom } from "#/atoms/toast";
import { HOUR_MS } from "#/core/time/units";
import {
  claimRoomAtom,
  deleteAlarmAtom,
  saveAlarmAtom,
  switchAlarmAtom,
} from "#/features/alarms/services/alarmActions";
import { startTestAtom } from "#/features/settings/services/testAlarm";

import { FakePhone } from "../../fakes/FakePhone";
import { anAlarm, DAILY } from "../../fakes/records";

const phoneWith = (fields, now) =>
  FakePhone.started({ now, alarms: [anAlarm({ id: "a", ...fields })] });
const toastOn = (phone) => phone.store.get(toastAtom);
const undo = (phone) => toastOn(phone).action.onPress();

test("Undo leaves an alarm that was off, off", async () => {
  const phone = await phoneWith({ enabled: false });
  await phone.act(deleteAlarmAtom, "a");
  await undo(phone);
  expect(phone.alarms).toMatchObject([{ enabled: false }]);
  expect(phone.armed()).toEqual([]);
});

test("Undo owes no ring for a time that passed while the alarm was deleted", async () => {
  const phone = await phoneWith({}, "2027-01-11T06:59:58Z");
  await phone.act(deleteAlarmAtom, "a");
  await phone.advance(5000);
  await undo(phone);
  expect([phone.sound, phone.armed()]).toEqual([null, ["2027-01-12T07:00Z"]]);
});

test("a draft from before a ring does not make the alarm forget that ring", async () => {
  const phone = await phoneWith();
  const [draft] = phone.alarms;
  await phone.advance(HOUR_MS);
  await phone.finishChain();
  phone.handset.setTime(Date.parse("2027-01-11T06:30Z"));
  await phone.act(saveAlarmAtom, draft);
  expect(phone.armed()).toEqual(["2027-01-12T07:00Z"]);
});

test.each([
  ["a change", (phone) => phone.act(switchAlarmAtom, "a", false)],
  ["the next ring", (phone) => phone.advanceTo("2027-01-12T07:00Z")],
])("%s takes a miss off the row", async (_, happen) => {
  const phone = await phoneWith({ repeatDays: DAILY });
  await phone.advance(2 * HOUR_MS);
  expect(phone.alarms[0].missedAt).toBeDefined();
  await happen(phone);
  expect(phone.alarms[0].missedAt).toBeUndefined();
});

test("the countdown is to the soonest alarm that is on", async () => {
  const phone = await FakePhone.started({
    alarms: [anAlarm({ hour: 5 }), anAlarm({ id: "a" }), anAlarm({ hour: 9 })],
  });
  expect(phone.store.get(nextRingAtom)).toBe(Date.parse("2027-01-11T07:00Z"));
  await phone.act(switchAlarmAtom, "a", false);
  expect(phone.store.get(nextRingAtom)).toBe(Date.parse("2027-01-11T09:00Z"));
});

describe("the limit of 200", () => {
  const phoneHolding = (length) =>
    FakePhone.started({ alarms: Array.from({ length }, () => anAlarm()) });

  test("refuses one more, with the reason", async () => {
    const phone = await phoneHolding(200);
    expect(phone.store.set(claimRoomAtom)).toBe(false);
    expect(toastOn(phone).text).toMatch("200");
  });

  test("does not count the test alarm", async () => {
    const phone = await phoneHolding(199);
    await phone.act(startTestAtom);
    expect(phone.store.set(claimRoomAtom)).toBe(true);
  });

  test("is named when an Undo has taken the place that Save needs", async () => {
    const phone = await phoneHolding(200);
    await phone.act(deleteAlarmAtom, phone.alarms[0].id);
    expect(phone.store.set(claimRoomAtom)).toBe(true);
    await undo(phone);

    expect(await phone.store.set(saveAlarmAtom, anAlarm())).toBe(false);
    expect(toastOn(phone).text).toMatch("200");
    expect(phone.stored("alarms")).toHaveLength(200);
  });
});
