import { act, screen } from "@testing-library/react-native";

import { refusedAlarmIdsAtom } from "#/atoms/alarms";
import { savedAtom } from "#/atoms/saved";

import { anAlarm, hold } from "../fakes/records";
import {
  activateHold,
  button,
  press,
  ringing,
  shownApp,
} from "../fakes/shownApp";

const FAILED = "This screen stopped working";

// React prints each error that a boundary has caught.
beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

/** Puts a value that no screen can draw in an atom. Returns the way to mend it. */
function spoil({ store }, atom, spoilt) {
  const sound = store.get(atom);
  act(() => store.set(atom, spoilt(sound)));
  return () => act(() => store.set(atom, sound));
}

const spoilList = (phone) => spoil(phone, refusedAlarmIdsAtom, () => null);
const spoilSaved = (phone, key) =>
  spoil(phone, savedAtom, (saved) => ({ ...saved, [key]: null }));
const logged = (phone) => phone.logged.map(({ what }) => what);

test("a tab that fails is logged, leaves the others, and can be tried again", async () => {
  const { phone } = await shownApp({ alarms: [anAlarm()] });
  const mend = spoilList(phone);
  expect(screen.getByText(FAILED)).toBeOnTheScreen();
  expect(phone.logged).toEqual([
    { what: "The Alarms screen failed", cause: expect.any(TypeError) },
  ]);

  await press("Settings", "tab");
  expect(screen.getByText("Will it ring?")).toBeOnTheScreen();
  await press("Alarms", "tab");
  await press("Try again");
  expect(screen.getByText(FAILED)).toBeOnTheScreen();

  mend();
  await press("Try again");
  expect(button("Add alarm")).toBeOnTheScreen();
});

test("a pushed screen that fails has a way back", async () => {
  const { phone } = await shownApp();
  await press("Add alarm");
  const mend = spoilSaved(phone, "sounds");
  expect(logged(phone)).toEqual(["The Editor screen failed"]);

  mend();
  await press("Back");
  expect(screen.queryByText(FAILED)).toBeNull();
  expect(button("Add alarm")).toBeOnTheScreen();
});

test("an alarm still rings over a navigator that has failed", async () => {
  const { phone } = await shownApp({ alarms: [anAlarm()] });
  const mend = spoilSaved(phone, "settings");
  expect(logged(phone)).toEqual(["The main screen failed"]);
  mend();
  expect(screen.getByText(FAILED)).toBeOnTheScreen();

  await act(() => phone.advanceTo("2027-01-11T07:00Z"));
  expect(button("Start quest")).toBeOnTheScreen();
  expect(screen.queryByText(FAILED)).toBeNull();
});

test("the hidden list failing in mid-hold takes nothing from the ring", async () => {
  const { phone, wait } = await ringing([hold()]);
  await press("Start quest");
  await activateHold();
  spoilList(phone);
  expect(logged(phone)).toEqual(["The Alarms screen failed"]);
  expect(screen.queryByText(FAILED)).toBeNull();

  await wait(3000);
  await activateHold();
  expect(screen.getByText("Good morning")).toBeOnTheScreen();
  expect(phone.sound).toBeNull();
});
