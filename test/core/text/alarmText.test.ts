import { repeatText } from "#/core/text/alarmText";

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
