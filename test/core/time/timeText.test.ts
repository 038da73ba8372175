import {
  countdownText,
  dayText,
  durationText,
  timeText,
} from "#/core/time/timeText";
import { DAY_MS } from "#/core/time/units";
import { localTime } from "#/core/time/wallClock";

test.each([
  ["2027-01-10T23:00:01Z", "7 h"],
  ["2027-01-10T23:01:00Z", "6 h 59 min"],
  ["2027-01-11T05:59:30Z", "1 min"],
  ["2027-01-11T06:00:00Z", "1 min"],
  ["2027-01-09T04:55:00Z", "2 d 1 h 5 min"],
])("an alarm at 06:00, seen at %s, is in %s", (now, text) => {
  expect(countdownText(Date.parse("2027-01-11T06:00Z") - Date.parse(now))).toBe(
    text,
  );
});

test.each([
  [108_000, "1 min 48 s"],
  [200, "1 s"],
  [3_660_000, "1 h 1 min"],
])("%d ms taken reads %s", (ms, text) => {
  expect(durationText(ms)).toBe(text);
});

test.each([
  [0, "12:05 AM", "00:05"],
  [12, "12:05 PM", "12:05"],
  [19, "7:05 PM", "19:05"],
])("hour %d reads %s or %s", (hour, twelve, twentyFour) => {
  expect(timeText({ hour, minute: 5 }, false)).toBe(twelve);
  expect(timeText({ hour, minute: 5 }, true)).toBe(twentyFour);
});

test.each([
  [-2, "Saturday"],
  [-1, "Yesterday"],
  [0, "Today"],
  [1, "Tomorrow"],
  [6, "Sunday"],
  [7, "Monday 18 January"],
])("%d days from a Monday is %s", (days, text) => {
  const [time, today] = [days, 0].map((ahead) =>
    localTime(Date.parse("2027-01-11T06:00Z") + ahead * DAY_MS, {
      offsetAt: () => 0,
    }),
  );
  expect(dayText(time, today)).toBe(text);
});
