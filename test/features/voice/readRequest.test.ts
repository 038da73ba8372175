import { readRequest } from "#/features/voice/readRequest";

const asked = (extras) => readRequest({ hour: 6, ...extras }).asked;

test("an hour alone is a one-off on that hour, midnight too", () => {
  expect(asked({ hour: 0 })).toEqual({
    hour: 0,
    minute: 0,
    label: "",
    repeatDays: [],
    vibrate: true,
  });
});

test("Android's Sunday is 1", () => {
  expect(asked({ days: [7, 1, 2, 7] }).repeatDays).toEqual([0, 1, 6]);
});

test("with no hour, the rest is kept for the editor", () => {
  expect(readRequest({ message: "Gym", days: [2], vibrate: false })).toEqual({
    type: "noTime",
    details: { label: "Gym", repeatDays: [1], vibrate: false },
  });
});

test.each([
  [{ hour: 24 }, "hour"],
  [{ hour: -1 }, "hour"],
  [{ hour: 6.5 }, "hour"],
  [{ hour: 6, minutes: 60 }, "minutes"],
  [{ minutes: -1 }, "minutes"],
  [{ hour: 6, days: [0] }, "days"],
  [{ hour: 6, days: [2, 8] }, "days"],
])("%j is refused for its %s", (extras, reason) => {
  expect(readRequest(extras)).toEqual({ type: "refused", reason });
});

test.each([
  ["a long one is cut", "x".repeat(500), "x".repeat(40)],
  ["no emoji is cut in two", "👨‍👩‍👧".repeat(41), "👨‍👩‍👧".repeat(40)],
  ["it becomes one line, in NFC", " Cafe\u0301\r\n\0run ", "Café run"],
  ["one with nothing visible is empty", "\u200B\u202E", ""],
  ["piled accents count", `ok a${"\u0301".repeat(2000)}`, "ok"],
])("labels: %s", (_what, message, label) => {
  expect(asked({ message }).label).toBe(label);
});
