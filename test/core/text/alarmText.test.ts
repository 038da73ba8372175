import { alarmName, repeatText, scheduleText } from "#/core/text/alarmText";

import { anAlarm } from "../../fakes/records";

test.each([
  [[], 0, "Once"],
  [[6, 5, 4, 3, 2, 1, 0], 0, "Every day"],
  [[1, 2, 3, 4, 5], 0, "Weekdays"],
  [[6, 0], 1, "Weekends"],
  [[0, 3], 0, "Sun, Wed"],
  [[0, 3], 1, "Wed, Sun"],
])("the days %j, in a week from day %d, read %s", (days, first, text) => {
  expect(repeatText(days, first)).toBe(text);
});

const rotation = (length, on) => ({
  rotation: { start: "2027-01-01", length, on },
});

test.each([
  ["Once", {}],
  ["Weekends", { repeatDays: [0, 6], dates: ["2027-02-01"] }],
  ["4 on, 4 off", rotation(8, [3, 2, 1, 0])],
  ["2-2-3", rotation(14, [0, 1, 4, 5, 6, 9, 10])],
  ["Every other week", rotation(14, [0, 1, 2, 3, 4])],
  ["3 of every 21 days", rotation(21, [1, 2, 9])],
  ["Every day", rotation(2, [0, 1])],
  ["Mon 1 Feb", { dates: ["2027-01-02", "2027-02-01"] }],
  ["Mon 1 Feb and 1 more", { dates: ["2027-03-01", "2027-02-01"] }],
  ["Mon 1 Mar", { dates: ["2027-02-01", "2027-03-01"], skips: ["2027-02-01"] }],
  ["Sun 3 Jan", { dates: ["2027-01-03", "2027-01-02"] }],
])("on 11 January a schedule reads %s", (text, fields) => {
  expect(scheduleText(anAlarm(fields), 1, "2027-01-11")).toBe(text);
});

test.each([
  ["Gym\u202E", "Gym"],
  ["עבודה", expect.stringContaining("\u2068עבודה\u2069")],
  ["", "07:00"],
])("the label %j cannot reorder the text around its name", (label, name) => {
  expect(alarmName(anAlarm({ label }), true)).toEqual(name);
});
