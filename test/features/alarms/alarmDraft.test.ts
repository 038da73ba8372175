import {
  alarmOf,
  blankAlarm,
  differs,
  draftOf,
  errorsOf,
  finished,
  newDraft,
  withFields,
  withTime,
} from "#/features/alarms/services/alarmDraft";
import {
  typedInHour,
  typedInMinute,
  withPeriod,
} from "#/features/alarms/services/typedTime";
import { FIRST_SETTINGS } from "#/models/Settings";

import { aCode, find, scan } from "../../fakes/codes";
import { anAlarm, DAILY } from "../../fakes/records";
import { aContext } from "./contexts";

const MORNING = aContext();
const EVENING = aContext({ now: "2027-01-11T21:40Z" });

const blank = () => blankAlarm({ now: () => EVENING.now }, FIRST_SETTINGS);
const errors = (fields) => errorsOf(anAlarm(fields), [], [], MORNING);
const typing = (draft, text, context = EVENING) =>
  withTime(draft, typedInHour(draft.time, text), context);
const hourOf = (draft) => alarmOf(draft, EVENING).hour;

test("a new alarm is once at 07:00, with every option off", () => {
  expect(blank()).toEqual({
    id: expect.any(String),
    createdAt: "2027-01-11T21:40:00.000Z",
    hour: 7,
    minute: 0,
    label: "",
    enabled: true,
    repeatDays: [],
    soundId: FIRST_SETTINGS.defaultSoundId,
    volume: 80,
    vibrate: true,
    preAlarmMinutes: 0,
    volumeLock: false,
    quests: [{ id: expect.any(String), type: "simple", holdSeconds: 3 }],
  });
});

describe("on a 12-hour phone at 21:40", () => {
  const fresh = () => newDraft(blank(), false);

  test.each([
    ["630", 6],
    ["940", 9],
    ["941", 21],
    ["955", 21],
    ["956", 9],
    ["1215", 0],
    ["2105", 21],
  ])("a new alarm typed as %s is in hour %d", (text, hour) => {
    expect(hourOf(typing(fresh(), text))).toBe(hour);
  });

  test("a guess at PM ends with another time, a weekday or a date", () => {
    const soon = typing(fresh(), "945");
    expect(hourOf(typing(soon, "630"))).toBe(6);
    expect(hourOf(withFields(soon, { repeatDays: [1] }))).toBe(9);
    expect(hourOf(withFields(soon, { dates: ["2027-02-01"] }))).toBe(9);
    expect(hourOf(withFields(soon, { label: "Tea" }))).toBe(21);
  });

  test("the PM of a typed 18 outlasts new minutes", () => {
    const draft = typing(fresh(), "1805");
    expect(draft.time).toMatchObject({ hour: "06", period: "pm" });
    expect(
      hourOf(withTime(draft, typedInMinute(draft.time, "20"), EVENING)),
    ).toBe(18);
  });

  test("a period that was touched, or saved, stays", () => {
    const touching = (period) =>
      withTime(fresh(), withPeriod(fresh().time, period), EVENING);
    expect(hourOf(typing(touching("am"), "945"))).toBe(9);
    expect(hourOf(typing(touching("pm"), "630"))).toBe(18);
    expect(
      hourOf(typing(draftOf(anAlarm({ hour: 19 }), false, EVENING), "630")),
    ).toBe(18);
  });
});

describe("changing the time", () => {
  const retimed = (fields, text, context = MORNING) =>
    alarmOf(
      typing(draftOf(anAlarm(fields), true, context), text, context),
      context,
    );
  const exceptions = {
    repeatDays: [1, 2],
    dates: ["2027-01-16"],
    skips: ["2027-01-11", "2027-01-12"],
  };

  test("keeps the dates and the skips after today", () => {
    expect(retimed(exceptions, "800")).toMatchObject({
      dates: ["2027-01-16"],
      skips: ["2027-01-12"],
    });
  });

  test("to the same time keeps today's skip", () => {
    expect(retimed(exceptions, "700")).toMatchObject(exceptions);
  });

  test("ends today's move, unless that would leave today silent", () => {
    const moves = { "2027-01-11": "09:00", "2027-01-12": "10:00" };
    const moved = { repeatDays: DAILY, moves };
    expect(retimed(moved, "800").moves).toEqual({ "2027-01-12": "10:00" });
    expect(retimed(moved, "500").moves).toEqual(moves);
  });

  test("ends a one-off's move, which would hide the new time", () => {
    expect(
      retimed({ moves: { "2027-01-12": "10:00" } }, "800", EVENING).moves,
    ).toBeUndefined();
  });
});

test.each([
  [" Gym ", "Gym"],
  ["Cafe\u0301", "Caf\u00E9"],
  ["\u200D", ""],
  ["\u3164 \u202E", ""],
])("the label %j is stored as %j", (label, stored) => {
  expect(finished(anAlarm({ label })).label).toBe(stored);
});

test("a label is measured as it is read, up to 1,000 code units", () => {
  expect(errors({ label: `  ${"👨‍👩‍👧".repeat(40)} ` }).label).toBeUndefined();
  expect(errors({ label: "x".repeat(41) }).label).toMatch("40 characters");
  expect(errors({ label: `e${"\u0301".repeat(1000)}` }).label).toMatch(
    "40 characters",
  );
});

test("volume 0 needs vibration", () => {
  expect(errors({ volume: 0 }).volume).toBeUndefined();
  expect(errors({ volume: 0, vibrate: false }).volume).toMatch(
    "nothing would wake you",
  );
});

test.each([scan(aCode("Deleted")), find("unicorn")])(
  "a $type step needs a target that exists",
  (step) => {
    expect(errors({ quests: [find("cup"), step] }).quests).toEqual(
      expect.any(String),
    );
  },
);

test.each([
  [{ dates: [] }, "No date is chosen"],
  [{ hour: 5, dates: ["2027-01-11"] }, "That time has passed"],
  [{ dates: ["2027-01-12"], skips: ["2027-01-12"] }, "is skipped"],
  [
    { rotation: { start: "2027-01-11", length: 8, on: [] } },
    "No day of the rotation",
  ],
])("the schedule %j is refused with its reason", (fields, reason) => {
  expect(errors(fields).schedule).toMatch(reason);
});

test("an option that is off again is no change", () => {
  const alarm = anAlarm();
  expect(differs({ ...alarm, guarded: false, checkMinutes: 0 }, alarm)).toBe(
    false,
  );
  expect(differs({ ...alarm, volume: 0 }, alarm)).toBe(true);
});
