import fc from "fast-check";

import { upcomingRings } from "#/core/scheduling/upcoming";
import { addDays, dateOf } from "#/core/time/wallClock";
import { monthFrom, weeksOf } from "#/features/alarms/services/months";
import {
  resized,
  ROTATION_PRESETS,
  rotationFrom,
} from "#/features/alarms/services/rotations";
import {
  awaitsDate,
  dayMark,
  firstDateFor,
  skipCount,
  withDayToggled,
} from "#/features/alarms/services/scheduleEdits";

import { anAlarm, DAILY } from "../../fakes/records";
import { aContext } from "./contexts";

/** They span the start of daylight saving in the north, and its end in the south. */
const DAYS = Array.from({ length: 35 }, (_, day) => addDays("2027-03-08", day));
const anyDay = fc.constantFrom(...DAYS);
const someDays = fc.subarray(DAYS, { minLength: 1, maxLength: 6 });

const anyAlarm = fc
  .record(
    {
      hour: fc.constantFrom(0, 2, 7, 23),
      repeatDays: fc.subarray(DAILY, { maxLength: 3 }),
      rotation: fc
        .tuple(fc.constantFrom(...ROTATION_PRESETS), anyDay)
        .map(([preset, day]) => rotationFrom(preset, day)),
      dates: someDays,
      skips: someDays,
      moves: anyDay.map((day) => ({ [day]: "09:30" })),
    },
    { requiredKeys: ["hour"] },
  )
  .map((fields) => anAlarm(fields));

const anyContext = fc
  .record({
    now: fc.constant("2027-03-06T22:00Z"),
    zone: fc.constantFrom(
      "America/Los_Angeles",
      "America/Havana",
      "Europe/Berlin",
      "Pacific/Auckland",
    ),
    pause: fc.option(
      anyDay.map((from) => ({ from, through: addDays(from, 6) })),
    ),
  })
  .map(aContext);

function ringingDays(alarm, context) {
  const days = [];
  for (const { local } of awaitsDate(alarm)
    ? []
    : upcomingRings(alarm, context)) {
    if (dateOf(local) > DAYS.at(-1)) break;
    days.push(dateOf(local));
  }
  return days;
}

test("the grid marks as ringing exactly the days that will ring", () => {
  fc.assert(
    fc.property(anyAlarm, anyContext, (alarm, context) => {
      const marked = DAYS.filter((day) =>
        ["rings", "added", "moved"].includes(dayMark(alarm, day, context)),
      );
      expect(marked).toEqual(
        ringingDays(alarm, context).filter((day) => day >= DAYS[0]),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});

test("a tap flips its own day and no other, and a second tap flips it back", () => {
  fc.assert(
    fc.property(anyAlarm, anyContext, anyDay, (alarm, context, day) => {
      const before = ringingDays(alarm, context);
      const tapped = withDayToggled(alarm, day, context);
      expect(ringingDays(tapped, context)).toEqual(
        before.includes(day)
          ? before.filter((other) => other !== day)
          : [...before, day].sort(),
      );
      expect(
        ringingDays(withDayToggled(tapped, day, context), context),
      ).toEqual(before);
    }),
    { seed: 2, numRuns: 400 },
  );
});

test("each kind of day has its own mark", () => {
  const alarm = anAlarm({
    repeatDays: [1, 2, 3, 4, 5],
    skips: ["2027-01-12", "2027-01-17"],
    moves: { "2027-01-13": "09:00" },
    dates: ["2027-01-16"],
  });
  const context = aContext({
    pause: { from: "2027-01-15", through: "2027-01-17" },
  });
  const week = DAILY.map((day) =>
    dayMark(alarm, addDays("2027-01-11", day), context),
  );
  expect(week).toEqual([
    "rings",
    "skipped",
    "moved",
    "rings",
    "paused",
    "added",
    undefined,
  ]);
  expect(skipCount(alarm, context)).toBe(1);
});

test("adding a date to a one-off keeps its own day", () => {
  expect(
    withDayToggled(anAlarm({ hour: 5 }), "2027-02-01", aContext()).dates,
  ).toEqual(["2027-01-12", "2027-02-01"]);
});

test("today can be chosen only while the alarm's time is ahead", () => {
  expect(firstDateFor(anAlarm({ hour: 7 }), aContext())).toBe("2027-01-11");
  expect(firstDateFor(anAlarm({ hour: 6 }), aContext())).toBe("2027-01-12");
});

test("every other week starts on a Monday, and the other presets at once", () => {
  expect(
    ROTATION_PRESETS.map((preset) => rotationFrom(preset, "2027-01-12").start),
  ).toEqual(["2027-01-12", "2027-01-12", "2027-01-18"]);
});

test("a shorter rotation drops the days past its end", () => {
  expect(resized({ length: 8, on: [0, 2, 7] }, 7).on).toEqual([0, 2]);
});

test("a month is laid out from the phone's first weekday", () => {
  const february = monthFrom("2027-12-31", 2);
  expect(february).toBe("2028-02-01");
  expect(
    [0, 1, 6].map((first) => weeksOf(february, first)[0].indexOf(february)),
  ).toEqual([2, 1, 3]);
  expect(weeksOf(february, 1).at(-1)).toEqual([
    "2028-02-28",
    "2028-02-29",
    ...Array(5).fill(null),
  ]);
});
