import { clockReadingAtom } from "#/atoms/clock";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "#/core/time/units";
import { saveAlarmAtom } from "#/features/alarms/services/alarmActions";

import { FakePhone, settled } from "../../fakes/FakePhone";
import { anAlarm, DAILY } from "../../fakes/records";

const daily = (options) =>
  FakePhone.started({ alarms: [anAlarm({ repeatDays: DAILY })], ...options });

test("a daily alarm dismissed at 07:00:04 is silent until tomorrow", async () => {
  const phone = await daily();
  await phone.advanceTo("2027-01-11T07:00:04Z");
  await phone.finishChain();
  await phone.advanceTo("2027-01-12T06:59:59Z");
  expect(phone.sound).toBeNull();
  await phone.advance(1000);
  expect(phone.session.state).toBe("ringing");
});

test("07:00 set in Berlin rings once, at 07:00 in London", async () => {
  const phone = await daily({
    now: "2027-01-10T22:00Z",
    zone: "Europe/Berlin",
  });
  phone.kill();
  phone.handset.changeClock({ zone: "Europe/London" });
  await phone.advanceTo("2027-01-11T06:30Z");
  await phone.startApp();
  expect(phone.sound).toBeNull();
  expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
});

test("an occurrence rings once though the clock slips back a little, but a later time is new", async () => {
  const phone = await daily();
  await phone.advance(HOUR_MS);
  await phone.finishChain();
  phone.handset.setTime(Date.parse("2027-01-11T06:55Z"));
  await settled();
  expect(phone.armed()).toEqual(["2027-01-12T07:00Z"]);
  await phone.act(saveAlarmAtom, { ...phone.alarms[0], minute: 30 });
  expect(phone.armed()).toEqual(["2027-01-11T07:30Z"]);
});

test("a clock set years ahead and put right again loses no morning", async () => {
  const phone = await daily();
  phone.handset.setTime(Date.parse("2031-05-05T12:00Z"));
  await settled();
  phone.handset.setTime(Date.parse("2027-01-11T06:05Z"));
  await settled();
  expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
});

test.each([
  [59, "ringing", 0],
  [60, undefined, 1],
])("a clock that jumps %d minutes past it", async (minutes, state, missed) => {
  const phone = await daily();
  phone.handset.setTime(Date.parse("2027-01-11T07:00Z") + minutes * MINUTE_MS);
  await settled();
  expect(phone.session?.state).toBe(state);
  expect(phone.handset.memory.missedNotices).toHaveLength(missed);
  expect(phone.armed()).toEqual(["2027-01-12T07:00Z"]);
});

test("after days switched off, it reports the miss and rings this morning's", async () => {
  const phone = await daily();
  phone.reboot(3 * DAY_MS + 80 * MINUTE_MS);
  await phone.startApp();
  expect(phone.handset.notifications()).toEqual([
    "Alarm · 07:00",
    "Missed alarm · 07:00",
  ]);
  expect(phone.session.state).toBe("ringing");
});

test("a missed one-off turns off, and the journal says when it was due", async () => {
  const phone = await FakePhone.started({ alarms: [anAlarm()] });
  phone.reboot(3 * HOUR_MS);
  await phone.startApp();
  expect(phone.alarms).toMatchObject([{ enabled: false }]);
  expect(phone.journal).toMatchObject([
    { outcome: "missed", reason: "phoneOff", local: "2027-01-11T07:00" },
  ]);
  expect(phone.armed()).toEqual([]);
});

test("it rings after a reboot though the app never starts", async () => {
  const phone = await daily({ now: "2027-01-11T03:00Z" });
  phone.reboot();
  await phone.advanceTo("2027-01-11T07:00Z");
  expect(phone.sound).toMatchObject({ kind: "main", volume: 80 });
});

test("a repeating alarm arms its next occurrence as it fires, without the app", async () => {
  const phone = await daily();
  phone.kill();
  await phone.advance(HOUR_MS);
  expect(phone.armed()).toEqual(["2027-01-12T07:00Z"]);
});

test.each([
  ["skips rings at 03:30", "2027-03-28T01:30Z", "2027-03-29T00:30Z"],
  ["repeats rings the first time", "2027-10-31T00:30Z", "2027-11-01T01:30Z"],
])("a 02:30 that daylight saving %s, and once", async (_what, due, next) => {
  const phone = await FakePhone.started({
    now: `${due.slice(0, 10)}T00:00Z`,
    zone: "Europe/Berlin",
    alarms: [anAlarm({ hour: 2, minute: 30, repeatDays: DAILY })],
  });
  expect(phone.armed()).toEqual([due]);
  await phone.advanceTo(due);
  await phone.finishChain();
  expect(phone.armed()).toEqual([next]);
});

test("a flight east across the alarm's time rings it on landing", async () => {
  const phone = await daily({ now: "2027-01-11T06:20Z" });
  phone.handset.changeClock({ zone: "Europe/Berlin" });
  await settled();
  expect(phone.session.state).toBe("ringing");
});

test("an open app does not wait for an inexact alarm that is held back", async () => {
  const phone = await daily({ now: "2027-01-11T06:59Z" });
  const { clock, alarms } = phone.handset;
  phone.handset.setPermission("exactAlarms", false);
  await settled();
  // The phone replaces its own wake-up with one that never comes.
  jest.spyOn(clock, "after").mockReturnValueOnce(() => {});
  alarms.run("tick");
  await phone.advance(MINUTE_MS);
  expect(phone.session.state).toBe("ringing");
});

test("the screens' clock moves on the minute, and follows the phone's settings", async () => {
  const phone = await daily({ now: "2027-01-11T06:00:45Z" });
  const reading = () => phone.store.get(clockReadingAtom);
  await phone.advance(14_999);
  expect(reading().local.minute).toBe(0);
  await phone.advance(1);
  expect(reading().local.minute).toBe(1);
  phone.handset.memory.firstWeekday = 1;
  phone.handset.changeClock({ uses24Hours: false });
  expect(reading()).toMatchObject({ uses24Hours: false, firstWeekday: 1 });
});
