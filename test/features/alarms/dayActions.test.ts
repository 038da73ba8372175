import { guardedAlarmIdAtom } from "#/atoms/alarms";
import { toastAtom } from "#/atoms/toast";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "#/core/time/units";
import { addDays } from "#/core/time/wallClock";
import { switchAlarmAtom } from "#/features/alarms/services/alarmActions";
import {
  moveRingAtom,
  restoreRingAtom,
  skipRingAtom,
  skipWithUndoAtom,
} from "#/features/alarms/services/dayActions";
import { startNapAtom, waitingNapAtom } from "#/features/alarms/services/nap";
import {
  continued,
  pauseAtom,
  setPauseAtom,
} from "#/features/alarms/services/pause";
import { soonestRingAtom, weekAtom } from "#/features/alarms/services/week";

import { FakePhone } from "../../fakes/FakePhone";
import { anAlarm } from "../../fakes/records";

const WEEKDAYS = { repeatDays: [1, 2, 3, 4, 5] };
const THIS_WEEK = { from: "2027-01-11", through: "2027-01-17" };

const phoneWith = (fields, stored) =>
  FakePhone.started({ alarms: [anAlarm({ id: "a", ...fields })], ...stored });
const ringIn = (phone, days) => phone.store.get(weekAtom)[days].rings[0];
const skipNext = (phone) =>
  phone.act(skipWithUndoAtom, phone.store.get(soonestRingAtom));
const undo = (phone) => phone.store.get(toastAtom).action.onPress();

describe("Skip", () => {
  test("leaves no sunrise, ring or miss that day", async () => {
    const phone = await phoneWith({ ...WEEKDAYS, preAlarmMinutes: 10 });
    await skipNext(phone);
    expect(phone.armed("pre")).toEqual(["2027-01-12T06:50Z"]);
    await phone.advanceTo("2027-01-11T12:00Z");
    expect([phone.session, phone.handset.notifications()]).toEqual([null, []]);
    expect(phone.armed()).toEqual(["2027-01-12T07:00Z"]);
  });

  test.each([
    ["a weekly alarm", WEEKDAYS, true],
    [
      "a rotation",
      { rotation: { start: "2027-01-11", length: 3, on: [0] } },
      true,
    ],
    ["an alarm's last date", { dates: ["2027-01-11"] }, false],
    ["a one-off", {}, false],
  ])(
    "of %s rings once undone, with the app dead",
    async (_, fields, enabled) => {
      const phone = await phoneWith(fields);
      await skipNext(phone);
      expect(phone.alarms).toMatchObject([{ enabled }]);
      expect(phone.armed()).not.toContain("2027-01-11T07:00Z");
      await undo(phone);
      phone.kill();
      await phone.advanceTo("2027-01-11T07:00Z");
      expect(phone.sound).toMatchObject({ volume: 80 });
    },
  );

  test("undone late, does not switch on what was switched off", async () => {
    const phone = await phoneWith(WEEKDAYS);
    await skipNext(phone);
    await phone.act(switchAlarmAtom, "a", false);
    await undo(phone);
    expect(phone.alarms).toMatchObject([{ enabled: false, skips: [] }]);
  });

  test("clears out skips and moves that are long over", async () => {
    const old = { skips: ["2027-01-04"], moves: { "2027-01-05": "09:00" } };
    const phone = await phoneWith({ ...WEEKDAYS, ...old });
    await skipNext(phone);
    const [{ skips, moves }] = phone.stored("alarms");
    expect([skips, moves]).toEqual([["2027-01-11"], {}]);
  });
});

describe("Move", () => {
  test("changes one day, and the usual time changes it back", async () => {
    const phone = await phoneWith(WEEKDAYS);
    await phone.act(moveRingAtom, ringIn(phone, 0), { hour: 9, minute: 5 });
    expect(phone.armed()).toEqual(["2027-01-11T09:05Z"]);
    expect(ringIn(phone, 1).local).toBe("2027-01-12T07:00");
    await phone.act(moveRingAtom, ringIn(phone, 0), { hour: 7, minute: 0 });
    expect(phone.stored("alarms")[0].moves).toEqual({});
  });

  test("refuses a time that has passed", async () => {
    const phone = await phoneWith(WEEKDAYS);
    const now = { hour: 6, minute: 0 };
    const outcome = await phone.store.set(moveRingAtom, ringIn(phone, 0), now);
    expect([outcome, phone.armed()]).toEqual(["passed", ["2027-01-11T07:00Z"]]);
  });

  test("to earlier does not ring twice when another day is skipped", async () => {
    const phone = await phoneWith(WEEKDAYS);
    await phone.act(moveRingAtom, ringIn(phone, 0), { hour: 6, minute: 10 });
    await phone.advanceTo("2027-01-11T06:10Z");
    await phone.finishChain();
    await phone.act(skipRingAtom, ringIn(phone, 2));
    expect(phone.armed()).toEqual(["2027-01-12T07:00Z"]);
  });
});

describe("a pause", () => {
  test("ends by itself, with every weekday kept", async () => {
    const phone = await phoneWith(WEEKDAYS);
    await phone.act(setPauseAtom, THIS_WEEK);
    phone.reboot(7 * DAY_MS);
    await phone.startApp();
    expect(phone.store.get(pauseAtom)).toBeNull();
    expect(phone.handset.notifications()).toEqual([]);
    for (const day of [18, 19, 20, 21, 22]) {
      await phone.advanceTo(`2027-01-${day}T07:00Z`);
      expect(phone.session.state).toBe("ringing");
      await phone.finishChain();
    }
    expect(phone.stored("alarms")).toMatchObject([WEEKDAYS]);
  });

  test.each([{}, { dates: ["2027-01-11"] }])("spares %j", async (fields) => {
    const phone = await phoneWith(fields);
    await phone.act(setPauseAtom, THIS_WEEK);
    expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
  });

  test("gives one day back on Restore", async () => {
    const phone = await phoneWith(WEEKDAYS);
    await phone.act(setPauseAtom, THIS_WEEK);
    await phone.act(restoreRingAtom, ringIn(phone, 2));
    expect(phone.armed()).toEqual(["2027-01-13T07:00Z"]);
    expect(ringIn(phone, 3).leftOut).toBe("paused");
  });

  test("gives no day back past the limit on dates", async () => {
    const dates = Array.from({ length: 400 }, (_, n) =>
      addDays("2027-02-01", n),
    );
    const phone = await phoneWith({ ...WEEKDAYS, dates });
    await phone.act(setPauseAtom, THIS_WEEK);
    await phone.act(restoreRingAtom, ringIn(phone, 2));
    expect(phone.store.get(toastAtom).text).toMatch("400");
    expect(phone.stored("alarms")[0].dates).toEqual(dates);
  });

  test.each([
    ["2027-01-13", "2027-01-11"],
    ["2027-01-18", "2027-01-11"],
    ["2027-01-19", "2027-01-19"],
    ["2027-01-09", "2027-01-09"],
  ])("from %s, beside this week's, starts on %s", (from, start) => {
    const through = "2027-01-24";
    expect(continued(THIS_WEEK, { from, through })).toEqual({
      from: start,
      through,
    });
  });
});

test.each([
  ["Skip", skipNext],
  [
    "Move",
    (phone) =>
      phone.act(moveRingAtom, ringIn(phone, 0), { hour: 9, minute: 0 }),
  ],
  ["a pause", (phone) => phone.act(setPauseAtom, THIS_WEEK)],
])(
  "%s is refused by a guarded ring, and claims no success",
  async (_, change) => {
    const now = "2027-01-11T06:45Z";
    const phone = await phoneWith({ ...WEEKDAYS, guarded: true }, { now });
    await change(phone);
    expect(phone.store.get(guardedAlarmIdAtom)).toBe("a");
    expect(phone.store.get(toastAtom)).toBeNull();
    expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
  },
);

test("a dated alarm two days overdue gives one notice, and is then off", async () => {
  const phone = await phoneWith({ dates: ["2027-01-11"] });
  phone.reboot(2 * DAY_MS);
  for (let start = 0; start < 3; start += 1) {
    await phone.startApp();
    await phone.advance(DAY_MS);
    expect(phone.handset.notifications()).toEqual(["Missed alarm · 07:00"]);
    expect(phone.stored("journal")).toMatchObject([{ outcome: "missed" }]);
    expect(phone.alarms).toMatchObject([{ enabled: false }]);
    expect([phone.sound, phone.armed()]).toEqual([null, []]);
  }
});

describe("a nap", () => {
  async function napping(...lengths) {
    const phone = await FakePhone.started();
    for (const minutes of lengths) await phone.act(startNapAtom, minutes);
    return phone;
  }

  test("replaces the one before", async () => {
    const phone = await napping(10, 45);
    expect(phone.armed()).toEqual(["2027-01-11T06:45Z"]);
  });

  test("lasts its length whatever the clock does, then removes itself", async () => {
    const phone = await napping(20);
    phone.handset.setTime(phone.handset.clock.now() + 3 * HOUR_MS);
    phone.handset.changeClock({ zone: "Asia/Tokyo" });
    await phone.advance(19 * MINUTE_MS);
    expect(phone.sound).toBeNull();
    expect(phone.store.get(soonestRingAtom).local).toBe("2027-01-11T18:20");
    await phone.advance(MINUTE_MS);
    expect(phone.session.state).toBe("ringing");
    await phone.finishChain();
    expect(phone.stored("alarms")).toEqual([]);
  });

  test("is cancelled by Skip, and comes back on Undo", async () => {
    const phone = await napping(20);
    await skipNext(phone);
    expect(phone.store.get(waitingNapAtom)).toBeUndefined();
    expect(phone.armed()).toEqual([]);
    await undo(phone);
    expect(phone.armed()).toEqual(["2027-01-11T06:20Z"]);
  });
});
