import { tzOffset } from "@date-fns/tz";
import fc from "fast-check";

import { nextTrigger } from "#/core/time/nextTrigger";
import { DAY_MS, HOUR_MS } from "#/core/time/units";

import cases from "../../fixtures/next-trigger.json";

const zoneNamed = (name) => ({
  offsetAt: (at) => tzOffset(name, new Date(at)) * 60_000,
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
    occurrence: "2027-03-27T23:30",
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

  test("an occurrence that has rung gives way to the one after it", () => {
    holds(({ atMillis, occurrence }, rule, now, zone) => {
      expect(
        nextTrigger({ ...rule, rungOccurrences: [occurrence] }, now, zone),
      ).toEqual(nextTrigger(rule, atMillis, zone));
    });
  });
});
