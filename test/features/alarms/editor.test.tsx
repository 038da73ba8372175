import { act, fireEvent, screen } from "@testing-library/react-native";

import { guardedAlarmIdAtom } from "#/atoms/alarms";
import { MAX_ALARMS } from "#/models/Alarm";

import { anAlarm } from "../../fakes/records";
import { press, shownApp } from "../../fakes/shownApp";

const field = (name) => screen.getByLabelText(name);

async function editing(fields, { others = [], ...stored } = {}) {
  const alarm = anAlarm({ label: "Work", ...fields });
  const app = await shownApp({ alarms: [alarm, ...others], ...stored });
  await press(/^Work/);
  return app;
}

test("at 21:40 on a 12-hour phone, 6 and 30 are tomorrow morning", async () => {
  const { phone } = await shownApp({
    now: "2027-01-11T21:40Z",
    uses24Hours: false,
  });
  await press("Add alarm");
  expect(field("Hour")).toHaveDisplayValue("07");
  fireEvent.changeText(field("Hour"), "6");
  fireEvent.changeText(field("Minute"), "30");
  expect(screen.getByText("Rings in 8 h 50 min")).toBeOnTheScreen();
  expect(screen.getByText("Tomorrow, 6:30 AM")).toBeOnTheScreen();
  await press("Save");
  expect(phone.armed()).toEqual(["2027-01-12T06:30Z"]);
});

test("leaving a time field tidies a good time, and never clamps a bad one", async () => {
  await editing({}, { uses24Hours: false });
  for (const [typed, shown] of [
    [" 18", "06"],
    ["25", "25"],
  ]) {
    fireEvent.changeText(field("Hour"), typed);
    fireEvent(field("Hour"), "blur");
    expect(field("Hour")).toHaveDisplayValue(shown);
    expect(screen.getByRole("radio", { name: "PM" })).toBeChecked();
  }
});

test("leaving Minute never rewrites Hour, whose text may just have been selected", async () => {
  await editing({}, { uses24Hours: false });
  for (const [typed, shown] of [
    ["930", "09"],
    ["030", "00"],
  ]) {
    fireEvent.changeText(field("Hour"), typed);
    expect(field("Hour")).toHaveDisplayValue(shown);
    fireEvent(field("Minute"), "blur");
    expect(field("Hour")).toHaveDisplayValue(shown);
  }
  expect(screen.getByText("Tomorrow, 12:30 AM")).toBeOnTheScreen();
});

test("25 could become 250, so its message waits for a pause in the typing", async () => {
  const { wait } = await editing({});
  fireEvent(field("Hour"), "focus");
  fireEvent.changeText(field("Hour"), "25");
  expect(screen.queryByText(/0 to 23/)).toBeNull();
  await wait(2000);
  expect(screen.getByText(/0 to 23/)).toBeOnTheScreen();
});

test("the options for waking and staying up are saved", async () => {
  const { phone } = await editing({});
  for (const name of [
    "Start gently",
    "Quiet during quests",
    "No backing out",
  ]) {
    await press(name, "switch");
  }
  await press("15 min", "radio");
  await press("Save");
  expect(phone.stored("alarms")).toMatchObject([
    {
      gentleStart: true,
      quietQuests: true,
      guarded: true,
      checkMinutes: 15,
      volumeLock: false,
    },
  ]);
});

test("fields and sounds that this release does not know survive a save", async () => {
  const unknown = { colour: { name: "teal" }, soundId: "gong" };
  const { phone } = await editing(unknown);
  fireEvent.changeText(field("Minute"), "15");
  await press("Save");
  expect(phone.stored("alarms")).toMatchObject([{ minute: 15, ...unknown }]);
});

test("a Save that No backing out refuses keeps the draft, with no error", async () => {
  const { phone } = await editing(
    { guarded: true },
    { now: "2027-01-11T06:45Z" },
  );
  fireEvent.changeText(field("Hour"), "9");
  await press("Save");
  expect(phone.store.get(guardedAlarmIdAtom)).toBe(phone.alarms[0].id);
  await act(async () => phone.store.set(guardedAlarmIdAtom, null));

  expect(field("Hour")).toHaveDisplayValue("9");
  expect(screen.queryByText(/Couldn’t save/)).toBeNull();
  expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
});

describe("Duplicate", () => {
  test("opens a copy, which is stored only by Save", async () => {
    const rotation = { start: "2027-01-12", length: 3, on: [0] };
    const { phone } = await editing({ rotation });
    const [original] = phone.alarms;
    await press("Duplicate");
    expect(screen.queryByLabelText("Delete alarm")).toBeNull();
    expect(phone.alarms).toEqual([original]);

    fireEvent.changeText(field("Hour"), "19");
    await press("Save");
    expect(phone.alarms).toMatchObject([
      original,
      { label: "Work", hour: 19, rotation },
    ]);
    expect(phone.armed()).toEqual(["2027-01-12T07:00Z", "2027-01-12T19:00Z"]);
  });

  test("rings at its own time on a day that the original was moved", async () => {
    const rotation = { start: "2027-01-12", length: 3, on: [0] };
    const { phone } = await editing({
      rotation,
      moves: { "2027-01-12": "06:15" },
    });
    await press("Duplicate");
    fireEvent.changeText(field("Hour"), "19");
    await press("Save");
    expect(phone.armed()).toEqual(["2027-01-12T06:15Z", "2027-01-12T19:00Z"]);
  });

  test("is refused when the list is full", async () => {
    const others = Array.from({ length: MAX_ALARMS - 1 }, () =>
      anAlarm({ enabled: false }),
    );
    await editing({}, { others });
    await press("Duplicate");
    expect(screen.getByText(/holds up to 200 alarms/)).toBeOnTheScreen();
    expect(screen.getByText("Edit alarm")).toBeOnTheScreen();
  });
});
