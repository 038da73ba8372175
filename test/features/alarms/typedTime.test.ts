import { storedTime } from "#/core/time/wallClock";
import {
  nearestTime,
  readTime,
  runsIntoMinutes,
  tidied,
  toTyped,
  typedInHour,
  typedInMinute,
  USUAL_TIME,
} from "#/features/alarms/services/typedTime";

const fields = (uses24Hours) => toTyped(USUAL_TIME, uses24Hours);
const result = (typed) =>
  readTime(typed) && storedTime(readTime(tidied(typed)));

const pasted = (text, uses24Hours = true) =>
  result(typedInHour(fields(uses24Hours), text));

/** Key by key from Hour, whose text is selected, following the focus. */
function keyed(text, uses24Hours = true) {
  let typed = { ...fields(uses24Hours), hour: "" };
  let isInMinute = false;
  for (const key of text) {
    if (isInMinute) {
      typed = typedInMinute(typed, typed.minute + key);
    } else {
      isInMinute = runsIntoMinutes(typed.hour + key);
      typed = typedInHour(typed, typed.hour + key);
    }
  }
  return result(typed);
}

test.each([
  ["7", "07:00"],
  [" 7 ", "07:00"],
  ["18", "18:00"],
  ["0745", "07:45"],
  ["930", "09:30"],
  ["130", "01:30"],
  ["230", "02:30"],
  ["1305", "13:05"],
  ["2359", "23:59"],
  ["0030", "00:30"],
  ["21:05", "21:05"],
  ["8.15", "08:15"],
  ["8,15", "08:15"],
  ["7h30", "07:30"],
  ["7 30", "07:30"],
  ["๐๖๓๐", "06:30"],
  ["６：３０", "06:30"],
])("'%s' is %s, typed or pasted, on either clock", (text, time) => {
  for (const enter of [keyed, pasted]) {
    expect([enter(text, true), enter(text, false)]).toEqual([time, time]);
  }
});

test("every time of day can be typed as four digits", () => {
  for (let minutes = 0; minutes < 24 * 60; minutes += 1) {
    const time = storedTime({
      hour: Math.floor(minutes / 60),
      minute: minutes % 60,
    });
    expect(keyed(time.replace(":", ""))).toBe(time);
  }
});

test("every script's decimal digits are read", () => {
  const scripts = Intl.supportedValuesOf("numberingSystem")
    .map(
      (numberingSystem) =>
        new Intl.NumberFormat("en", { numberingSystem, useGrouping: false }),
    )
    .filter(({ format }) => /^\p{Nd}$/u.test(format(1)));
  expect(scripts.length).toBeGreaterThan(60);
  for (const { format } of scripts) {
    expect([1958, 2047, 630].map((digits) => keyed(format(digits)))).toEqual([
      "19:58",
      "20:47",
      "06:30",
    ]);
  }
});

test.each([
  ["6:30 PM", "18:30"],
  ["12:15 a.m.", "00:15"],
])("a pasted '%s' is %s", (text, time) => {
  expect([pasted(text, true), pasted(text, false)]).toEqual([time, time]);
});

test.each([
  "25",
  "24",
  "6a",
  "",
  "-1",
  "1e1",
  "0x7",
  "1 2",
  "175",
  "2460",
  "7:60",
  "07455",
  "²",
])("'%s' is no time, and is not made into one", (text) => {
  expect([keyed(text), pasted(text)]).toEqual([null, null]);
});

test.each([
  ["12", "am", 0],
  ["12", "pm", 12],
  ["7", "pm", 19],
  ["18", "am", 18],
  ["0", "pm", 0],
])("the hour %s %s is %d", (text, period, hour) => {
  expect(readTime({ hour: text, minute: "30", period })).toEqual({
    hour,
    minute: 30,
  });
});

test("the dial starts from whichever half was typed", () => {
  expect(nearestTime({ hour: "9", minute: "", period: "pm" })).toEqual({
    hour: 21,
    minute: 0,
  });
  expect(nearestTime({ hour: "", minute: "45", period: null })).toEqual({
    hour: 7,
    minute: 45,
  });
});
