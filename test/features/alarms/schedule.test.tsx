import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { addDays } from "#/core/time/wallClock";

import { anAlarm } from "../../fakes/records";
import { button, press, shownApp } from "../../fakes/shownApp";

async function openSchedule(fields, stored) {
  const alarm = anAlarm({ label: "Work", ...fields });
  const { phone } = await shownApp({ alarms: [alarm], ...stored });
  await press(/^Work/);
  await press(/^Schedule/);
  return phone;
}

async function save() {
  await press("Done");
  await press("Save");
}

test("a rotation is silent until its Day 1, on the grid and on the phone", async () => {
  const phone = await openSchedule({ repeatDays: [1] });
  await press("Rotation", "radio");
  await press(/^Day 1 is/);
  await press("Wednesday 27 January");
  expect(
    screen
      .getAllByLabelText(/, rings$/)
      .map(({ props }) => props.accessibilityLabel.match(/\d+/)[0]),
  ).toEqual(["27", "28", "29", "30"]);
  await save();

  expect(phone.alarms[0]).toMatchObject({
    repeatDays: [],
    rotation: { start: "2027-01-27", length: 8, on: [0, 1, 2, 3] },
  });
  await act(() => phone.advanceTo("2027-01-19T07:00Z"));
  expect(phone.sound).toBeNull();
  expect(phone.armed()).toEqual(["2027-01-27T07:00Z"]);
});

test("looking at the other kinds loses neither weekdays nor a pattern", async () => {
  const phone = await openSchedule({ repeatDays: [2, 4] });
  await press("Rotation", "radio");
  await press("Day 6", "checkbox");
  await press("Dates", "radio");
  await press("Rotation", "radio");
  expect(screen.getByLabelText("Day 6")).toBeChecked();
  await press("Weekly", "radio");
  await save();
  expect(phone.alarms[0].repeatDays).toEqual([2, 4]);
  expect(phone.stored("alarms")[0]).not.toHaveProperty("rotation");
});

test("a pattern grows to 56 days and no further", async () => {
  await openSchedule({
    rotation: { start: "2027-01-11", length: 49, on: [0] },
  });
  await press("Add a week");
  expect(screen.getByLabelText("Day 56")).not.toBeChecked();
  expect(button("More days")).toBeDisabled();
  expect(screen.queryByLabelText("Add a week")).toBeNull();
});

test("past days are disabled, and dates reach two years ahead", async () => {
  await openSchedule({ dates: ["2029-01-05"] });
  expect(button("Thursday 11 January")).toBeEnabled();
  expect(button("Friday 12 January")).toBeDisabled();
  expect(button("Next month")).toBeDisabled();
  screen.unmount();

  await openSchedule({});
  expect(button("Sunday 10 January")).toBeDisabled();
  expect(button("Monday 11 January, rings")).toBeEnabled();
  expect(button("Previous month")).toBeDisabled();
});

test("the 401st date is refused, and past ones take no place", async () => {
  const ahead = Array.from({ length: 399 }, (_, day) =>
    addDays("2027-01-20", day),
  );
  const phone = await openSchedule({ dates: ["2027-01-02", ...ahead] });
  await press("Tuesday 12 January");
  await press("Wednesday 13 January");
  expect(screen.getByText(/holds up to 400 dates/)).toBeOnTheScreen();
  await save();
  expect(phone.alarms[0].dates).toEqual(["2027-01-12", ...ahead]);
});

test("a saved one-off keeps its own day under Dates", async () => {
  const phone = await openSchedule({});
  await press("Dates", "radio");
  await press("Friday 22 January");
  await save();
  expect(phone.alarms[0].dates).toEqual(["2027-01-11", "2027-01-22"]);
});

test("an alarm whose last date is removed is refused, and stays as it was", async () => {
  const phone = await openSchedule({ dates: ["2027-01-22"] });
  await press("Friday 22 January, rings");
  await save();
  expect(screen.getByText(/No date is chosen/)).toBeOnTheScreen();
  expect(phone.armed()).toEqual(["2027-01-22T07:00Z"]);
});

test("an alarm for today needs a time that is still ahead", async () => {
  const { phone } = await shownApp({
    now: "2027-01-11T12:00Z",
    alarms: [anAlarm()],
  });
  await press(/^Today/);
  await press("Add an alarm for this day");
  await press("Save");
  expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText("Hour"), "1530");
  await press("Save");
  expect(phone.alarms[1].dates).toEqual(["2027-01-11"]);
  expect(phone.armed()).toContain("2027-01-11T15:30Z");
});

test("a dated alarm with no date left asks for one, and Save switches it on", async () => {
  const spent = anAlarm({ dates: ["2027-01-04"], enabled: false });
  const { phone } = await shownApp({ alarms: [spent] });
  await press("07:00", "switch");
  expect(
    within(screen.getByLabelText("Schedule")).getByText("Pick a new date"),
  ).toBeOnTheScreen();
  await press("Monday 25 January");
  await save();
  expect(phone.alarms).toMatchObject([
    { enabled: true, dates: ["2027-01-25"] },
  ]);
  expect(phone.armed()).toEqual(["2027-01-25T07:00Z"]);
});
