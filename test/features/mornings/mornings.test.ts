import { stopwatchText } from "#/core/time/timeText";
import { fieldsOf } from "#/core/time/wallClock";
import { morningsAtom, usualTime } from "#/features/mornings/services/mornings";
import {
  dueText,
  outcomeText,
  periodText,
} from "#/features/mornings/services/morningText";

import { FakePhone } from "../../fakes/FakePhone";
import { aMorning } from "../../fakes/mornings";

const UTC = { offsetAt: () => 0 };
const THURSDAY = "2027-01-14T05:30";
const reading = (firstWeekday) => ({
  local: fieldsOf("2027-01-14T09:00"),
  uses24Hours: false,
  firstWeekday,
});

test.each([
  [{}, "Up at 5:31"],
  [
    { dozes: 1, swaps: 2 },
    "Up at 5:31 · dozed off once · 2 steps swapped for math",
  ],
  [
    { checks: ["failed", "failed", "passed"] },
    "Up at 5:31 · slept through 2 checks · check passed",
  ],
  [{ lastResort: true }, "Up at 5:31 · stopped with the emergency hold"],
  [{ outcome: "early", upAt: "2027-01-14T05:17:00Z" }, "Up 13 min early"],
  [{ outcome: "missed" }, "Missed"],
  [{ outcome: "missed", reason: "phoneOff" }, "Missed: the phone was off"],
  [{ outcome: "missed", reason: "stopped" }, "Missed: Roust had been stopped"],
  [{ outcome: "timedOut", reason: "muted" }, "Missed: Do Not Disturb muted it"],
  [
    { outcome: "timedOut", reason: "unanswered", checks: ["failed"] },
    "Missed: nobody answered · slept through a check",
  ],
])("%j reads “%s”", (fields, text) => {
  expect(outcomeText(aMorning(THURSDAY, fields), false, UTC)).toBe(text);
});

test("a morning keeps its own times after a flight", () => {
  const tokyo = { offsetAt: () => 9 * 3_600_000 };
  expect(outcomeText(aMorning(THURSDAY), true, tokyo)).toBe("Up at 05:31");
});

test.each([
  ["2027-01-14", 1, "This week", "Today"],
  ["2027-01-11", 1, "This week", "Mon"],
  ["2027-01-10", 0, "This week", "Sun"],
  ["2027-01-10", 1, "Last week", "Sun"],
  ["2027-01-04", 1, "Last week", "Mon"],
  ["2027-01-03", 1, "January 2027", "Sun 3 Jan"],
  ["2031-06-02", 1, "June 2031", "Mon 2 Jun"],
])(
  "%s, with weeks from day %i, is under %s as %s",
  (date, first, period, day) => {
    const morning = aMorning(`${date}T05:30`);
    expect(periodText(morning, reading(first))).toBe(period);
    expect(dueText(morning, reading(first))).toBe(`${day}, 5:30 AM · Days`);
  },
);

test("the usual time ignores misses, and one very slow morning", () => {
  const taking = (...times) =>
    times.map((takenMs) => aMorning(THURSDAY, { takenMs }));
  const miss = aMorning(THURSDAY, { outcome: "timedOut" });
  expect(usualTime([...taking(9, 3000, 100), miss])).toBe(100);
  expect(usualTime(taking(10, 20))).toBe(15);
  expect(usualTime([miss])).toBeUndefined();
});

test.each([
  [52_000, "0:52"],
  [59_600, "1:00"],
  [3_725_000, "1:02:05"],
])("%i ms reads %s", (ms, text) => {
  expect(stopwatchText(ms)).toBe(text);
});

test("mornings are listed by when they were due, without test alarms", async () => {
  const journal = [
    aMorning("2027-01-09T07:00"),
    aMorning("2027-01-08T07:00", { outcome: "missed" }),
    aMorning("2027-01-10T21:00", { purpose: "test" }),
    aMorning("2027-01-10T14:00", { purpose: "nap" }),
  ];
  const { store } = await FakePhone.started({ journal });
  expect(store.get(morningsAtom)).toEqual([journal[3], journal[0], journal[1]]);
});
