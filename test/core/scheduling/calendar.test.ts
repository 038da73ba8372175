import fc from "fast-check";

import { calendarOf, localRings } from "#/core/scheduling/calendar";
import { nextRing, upcomingRings } from "#/core/scheduling/upcoming";
import { DAY_MS, HOUR_MS, toIso } from "#/core/time/units";
import { dateOn } from "#/core/time/wallClock";

import calendars from "../../fixtures/calendars.json";
import cases from "../../fixtures/next-trigger.json";
import schedules from "../../fixtures/schedules.json";
import { zoneNamed } from "../../phone/zones";
import { flatCalendar } from "../../simulation/trace";

const nextTrigger = (rule, now, zone) =>
  nextRing(rule, { now, zone, journal: [] });

function takeWhile(items, isWanted) {
  const taken = [];
  for (const item of items) {
    if (!isWanted(item, taken.length)) break;
    taken.push(item);
  }
  return taken;
}

test.each(schedules)("$zone: $what", ({ zone, now, alarm, pause, next }) => {
  const rings = upcomingRings(alarm, {
    now: Date.parse(now),
    zone: zoneNamed(zone),
    pause,
    journal: [],
  });
  const firstSix = takeWhile(rings, (_due, index) => index < 6);
  expect(firstSix.map(({ atMillis }) => toIso(atMillis))).toEqual(next);
});

test("Kotlin is tested on the calendars that these schedules compile to", () => {
  expect(
    schedules.map(({ alarm, pause }) => flatCalendar(calendarOf(alarm, pause))),
  ).toEqual(calendars);
});

test("any rotation rings on just the days that its rule names", () => {
  const day = fc.integer({ min: 0, max: 99 });
  const dates = fc.uniqueArray(day.map(dateOn));
  const rotations = fc.integer({ min: 2, max: 56 }).chain((length) =>
    fc.record({
      length: fc.constant(length),
      on: fc.uniqueArray(fc.nat(length - 1), { minLength: 1 }),
    }),
  );
  const changes = fc.record({ added: dates, skips: dates, moved: dates });
  const holds = (cycle, start, { added, skips, moved }, from, days) => {
    const rotation = { ...cycle, start: dateOn(start) };
    const moves = Object.fromEntries(moved.map((date) => [date, "04:15"]));
    const pause = { from: dateOn(from), through: dateOn(from + days) };
    const expected = Array.from({ length: 100 }, (_, each) => each)
      .filter(
        (each) =>
          added.includes(dateOn(each)) ||
          (each >= start &&
            cycle.on.includes((each - start) % cycle.length) &&
            (each < from || each > from + days)),
      )
      .map(dateOn)
      .filter((date) => !skips.includes(date))
      .map((date) => `${date}T${moves[date] ?? "07:00"}`);
    const alarm = { hour: 7, minute: 0, repeatDays: [], rotation };
    const calendar = calendarOf(
      { ...alarm, dates: added, skips, moves },
      pause,
    );
    expect(
      takeWhile(localRings(calendar, 0), (local) => local < dateOn(100)),
    ).toEqual(expected);
  };
  fc.assert(fc.property(rotations, day, changes, day, fc.nat(30), holds));
});

test.each(cases)("$zone: $what", ({ zone, now, expected, ...rule }) => {
  const { atMillis } = nextTrigger(rule, Date.parse(now), zoneNamed(zone));
  expect(new Date(atMillis).toISOString()).toBe(expected);
});

test("a 23:30 that the clock skips rings after midnight", () => {
  const rule = { hour: 23, minute: 30, repeatDays: [6] };
  const justAfterTheChange = Date.parse("2027-03-28T01:10Z");
  expect(
    nextTrigger(rule, justAfterTheChange, zoneNamed("America/Nuuk")),
  ).toEqual({
    local: "2027-03-27T23:30",
    atMillis: Date.parse("2027-03-28T01:30Z"),
  });
});

describe("for any rule, instant and zone", () => {
  const holds = (check) =>
    fc.assert(
      fc.property(
        fc.record({
          hour: fc.nat(23),
          minute: fc.nat(59),
          repeatDays: fc.uniqueArray(fc.nat(6)),
        }),
        fc.noBias(
          fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2037, 0) }),
        ),
        fc
          .constantFrom(...new Set(cases.map(({ zone }) => zone)))
          .map(zoneNamed),
        (rule, now, zone) =>
          check(nextTrigger(rule, now, zone), rule, now, zone),
      ),
      { numRuns: 500 },
    );

  test("the trigger is ahead, by a week at most", () => {
    holds(({ atMillis }, rule, now) => {
      expect(atMillis).toBeGreaterThan(now);
      expect(atMillis - now).toBeLessThanOrEqual(
        (rule.repeatDays.length ? 7 : 1) * DAY_MS + HOUR_MS,
      );
    });
  });

  test("the wall clock then shows the set time, unless it skipped that time", () => {
    holds(({ atMillis }, rule, _now, zone) => {
      const wall = (offset) =>
        new Date(atMillis + offset).toISOString().slice(11, 16);
      const set = [rule.hour, rule.minute]
        .map((n) => String(n).padStart(2, "0"))
        .join(":");
      expect(
        [atMillis, atMillis - DAY_MS].map(zone.offsetAt).map(wall),
      ).toContain(set);
    });
  });

  test("asking again just before it gives the same trigger", () => {
    holds((trigger, rule, _now, zone) => {
      expect(nextTrigger(rule, trigger.atMillis - 1, zone)).toEqual(trigger);
    });
  });
});
