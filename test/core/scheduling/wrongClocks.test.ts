import { HOUR_MS, MINUTE_MS } from "#/core/time/units";
import { switchAlarmAtom } from "#/features/alarms/services/alarmActions";

import { FakePhone, settled } from "../../fakes/FakePhone";
import { anAlarm, DAILY } from "../../fakes/records";

const SUNDAY_23H = "2027-01-10T23:00Z";
const MONDAY_7H = "2027-01-11T07:00Z";

const evening = (fields, options) =>
  FakePhone.started({ now: SUNDAY_23H, alarms: [anAlarm(fields)], ...options });

async function setTime(phone, iso) {
  phone.handset.setTime(Date.parse(iso));
  await settled();
}

async function flyTo(phone, zone) {
  phone.handset.changeClock({ zone });
  await settled();
}

async function expectRingAt(phone, iso) {
  await phone.advance(Date.parse(iso) - phone.handset.clock.now() - 1);
  expect(phone.sound).toBeNull();
  await phone.advance(1);
  expect(phone.sound).toMatchObject({ kind: "main", volume: 80 });
}

describe("zones", () => {
  test("across the date line, Monday rings on both mornings", async () => {
    const phone = await evening(
      { repeatDays: DAILY },
      { now: "2027-01-10T17:00Z", zone: "Pacific/Auckland" },
    );
    await expectRingAt(phone, "2027-01-10T18:00Z");
    await phone.finishChain();
    await phone.advance(13 * HOUR_MS);
    await flyTo(phone, "Pacific/Honolulu");
    await expectRingAt(phone, "2027-01-11T17:00Z");
  });

  test("one zone west it rings again only if it is switched off and on", async () => {
    const phone = await evening(
      { repeatDays: DAILY },
      { zone: "Europe/Berlin" },
    );
    await expectRingAt(phone, "2027-01-11T06:00Z");
    await phone.finishChain();
    await flyTo(phone, "Europe/London");
    expect(phone.armed()).toEqual(["2027-01-12T07:00Z"]);
    await phone.act(switchAlarmAtom, phone.alarms[0].id, false);
    await phone.act(switchAlarmAtom, phone.alarms[0].id, true);
    await expectRingAt(phone, MONDAY_7H);
  });

  test("a miss that one zone caused is undone by the next", async () => {
    const phone = await evening({}, { zone: "Europe/Berlin" });
    await flyTo(phone, "Australia/Sydney");
    expect(phone.alarms[0].enabled).toBe(false);
    await flyTo(phone, "Europe/Berlin");
    expect(phone.alarms[0].enabled).toBe(true);
    expect(phone.handset.notifications()).toEqual([]);
    expect(phone.stored("journal")).toEqual([]);
    await expectRingAt(phone, "2027-01-11T06:00Z");
  });
});

describe.each([
  ["a daily alarm", DAILY],
  ["a one-off", []],
])("%s", (_name, repeatDays) => {
  test.each([true, false])(
    "finished on a clock put forward rings once that is put back (app alive: %s)",
    async (isAlive) => {
      const phone = await evening({ repeatDays });
      await setTime(phone, "2027-01-11T06:59Z");
      await phone.advance(MINUTE_MS);
      await phone.finishChain();
      if (!isAlive) phone.kill();
      await setTime(phone, "2027-01-10T23:02Z");
      await expectRingAt(phone, MONDAY_7H);
    },
  );

  test.each(["1970-01-01T00:00Z", "2036-02-07T12:00Z"])(
    "outlives a boot with the clock at %s",
    async (wrong) => {
      const phone = await evening({ repeatDays });
      phone.reboot(0, Date.parse(wrong));
      await phone.startApp();
      await setTime(phone, "2027-01-10T23:02Z");
      expect(phone.handset.notifications()).toEqual([]);
      expect(phone.alarms[0].enabled).toBe(true);
      await expectRingAt(phone, MONDAY_7H);
    },
  );

  test("finished on a clock that is behind rings once that is corrected", async () => {
    const phone = await evening({ repeatDays });
    await setTime(phone, "2027-01-03T06:59Z");
    await phone.advance(MINUTE_MS);
    await phone.finishChain();
    await setTime(phone, "2027-01-10T23:02Z");
    await expectRingAt(phone, MONDAY_7H);
  });

  test("rings once the date and the time are put back, one after the other", async () => {
    const phone = await evening({ repeatDays });
    await setTime(phone, MONDAY_7H);
    await phone.finishChain();
    await setTime(phone, "2027-01-10T07:01Z");
    await setTime(phone, "2027-01-10T23:03Z");
    expect(phone.journal).toEqual([]);
    await expectRingAt(phone, MONDAY_7H);
  });

  test.each(["1970-01-01T06:59Z", "2036-02-07T12:00Z"])(
    "outlives a boot at %s that the next boot corrects",
    async (wrong) => {
      const phone = await evening({ repeatDays });
      phone.reboot(0, Date.parse(wrong));
      await phone.advance(2 * HOUR_MS);
      phone.reboot(0, Date.parse("2027-01-11T01:05Z"));
      expect(phone.handset.notifications()).toEqual([]);
      await expectRingAt(phone, MONDAY_7H);
    },
  );

  test("unanswered in a zone passed through, rings in its own", async () => {
    const phone = await evening({ repeatDays });
    await flyTo(phone, "Asia/Shanghai");
    await phone.advance(HOUR_MS);
    await flyTo(phone, "UTC");
    await expectRingAt(phone, MONDAY_7H);
  });

  test.each([
    ["1970-01-01T00:00Z", "2027-01-11T23:00Z"],
    ["2036-02-07T12:00Z", "2027-01-10T06:30Z"],
  ])("outlives a boot at %s, then a wrong setting of %s", async (boot, set) => {
    const phone = await evening({ repeatDays });
    phone.reboot(0, Date.parse(boot));
    await setTime(phone, set);
    await setTime(phone, "2027-01-10T23:02Z");
    await expectRingAt(phone, MONDAY_7H);
  });

  test("saved in 1970 is not missed when the clock is corrected", async () => {
    const phone = await evening({ repeatDays, enabled: false });
    phone.reboot(0, 0);
    await phone.startApp();
    await phone.act(switchAlarmAtom, phone.alarms[0].id, true);
    await setTime(phone, "2027-01-10T23:02Z");
    expect(phone.handset.notifications()).toEqual([]);
    await expectRingAt(phone, MONDAY_7H);
  });
});

test("a clock at 1970 erases no history and revives no one-off", async () => {
  const phone = await evening({});
  await expectRingAt(phone, MONDAY_7H);
  await phone.finishChain();
  phone.reboot(0, 0);
  await phone.startApp();
  expect(phone.armed()).toEqual([]);
  expect(phone.stored("journal")).toMatchObject([{ outcome: "answered" }]);
});

test("a ring that was left far ahead does not hold a daily alarm back", async () => {
  const phone = await evening({ repeatDays: DAILY });
  await expectRingAt(phone, MONDAY_7H);
  await phone.finishChain();
  await setTime(phone, SUNDAY_23H);
  await phone.advanceTo("2027-01-11T06:55Z");
  await setTime(phone, "2027-01-11T06:00Z");
  await setTime(phone, "2027-01-11T06:56Z");
  await phone.startApp();
  await expectRingAt(phone, MONDAY_7H);
});

test("putting the clock forward a second time is no correction", async () => {
  const phone = await evening({ repeatDays: DAILY });
  await setTime(phone, "2027-01-11T22:00Z");
  await setTime(phone, SUNDAY_23H);
  await expectRingAt(phone, MONDAY_7H);
  await phone.finishChain();
  await setTime(phone, "2027-01-12T06:00Z");
  expect(phone.journal).toMatchObject([{ outcome: "answered" }]);
});

test("a one-off that goes unanswered a day early still rings on its date", async () => {
  const phone = await evening({}, { now: "2027-01-10T08:00Z" });
  await flyTo(phone, "America/New_York");
  await expectRingAt(phone, "2027-01-10T12:00Z");
  await expectRingAt(phone, "2027-01-11T12:00Z");
});

test("a one-off that removed itself under a wrong clock comes back", async () => {
  const phone = await evening({ disposable: true });
  await setTime(phone, MONDAY_7H);
  await phone.finishChain();
  expect(phone.alarms).toEqual([]);
  await setTime(phone, "2027-01-10T23:02Z");
  expect(phone.alarms).toMatchObject([{ enabled: true }]);
  await expectRingAt(phone, MONDAY_7H);
});

test("a wake-up check outlasts a boot with the clock a year ahead", async () => {
  const phone = await evening({ checkMinutes: 10 });
  await expectRingAt(phone, MONDAY_7H);
  await phone.finishChain();
  await phone.reboot(365 * 24 * HOUR_MS);
  await setTime(phone, "2027-01-11T07:02Z");

  await phone.advance(9 * MINUTE_MS);
  expect(phone.sound).toMatchObject({ kind: "check" });
  await phone.advance(2 * MINUTE_MS);
  expect(phone.sound).toMatchObject({ kind: "main", volume: 80 });
});

describe("a dated alarm", () => {
  const dates = ["2027-01-11", "2027-01-20"];

  test("keeps its later date, though the clock was ahead for days", async () => {
    const phone = await evening({ dates });
    await setTime(phone, "2030-01-01T12:00Z");
    await phone.advance(72 * HOUR_MS);
    expect(phone.alarms[0].enabled).toBe(false);
    await setTime(phone, "2027-01-13T23:00Z");
    expect(phone.alarms[0].enabled).toBe(true);
    await expectRingAt(phone, "2027-01-20T07:00Z");
  });

  test("stays off when the clock goes back, once its last date has rung", async () => {
    const phone = await evening({ dates: ["2027-01-11"] });
    await expectRingAt(phone, MONDAY_7H);
    await phone.finishChain();
    await setTime(phone, "2027-01-01T00:00Z");
    expect(phone.armed()).toEqual([]);
  });

  test("that was missed stays off in 1970", async () => {
    const phone = await evening({ dates });
    await setTime(phone, "2027-02-01T12:00Z");
    await setTime(phone, "1970-01-01T00:00Z");
    expect(phone.armed()).toEqual([]);
  });
});

test("a ring that is undone takes its lapsed wake-up check along", async () => {
  const phone = await evening({ checkMinutes: 10 });
  await setTime(phone, MONDAY_7H);
  await phone.finishChain();
  await phone.reboot(3 * HOUR_MS);
  await setTime(phone, "2027-01-11T02:00Z");
  await setTime(phone, "2027-01-11T06:00Z");
  expect(phone.handset.alarms.state.checks).toEqual([]);
});
