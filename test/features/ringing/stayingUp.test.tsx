import { act, screen } from "@testing-library/react-native";

import { MINUTE_MS } from "#/core/time/units";

import { anAlarm, DAILY, hold } from "../../fakes/records";
import { activateHold, press, shownApp } from "../../fakes/shownApp";

async function holdBySwitch({ wait }, seconds) {
  await activateHold();
  await wait(seconds * 1000);
  await activateHold();
}

async function atQuarterTo(fields) {
  const app = await shownApp({
    alarms: [anAlarm({ repeatDays: DAILY, ...fields })],
  });
  await app.wait(45 * MINUTE_MS);
  return app;
}

async function askedIfStillUp() {
  const app = await atQuarterTo({ checkMinutes: 5 });
  await app.wait(15 * MINUTE_MS);
  await act(() => app.phone.finishChain());
  await app.wait(5 * MINUTE_MS);
  return app;
}

test("an early chain has no idle limit, and a slow one rings on time with its steps kept", async () => {
  const app = await atQuarterTo({
    preAlarmMinutes: 20,
    quests: [hold(), hold()],
  });
  await press("I’m up");
  await holdBySwitch(app, 2);
  await app.wait(50_000);
  expect(screen.queryByText("Still awake?")).toBeNull();
  await act(() => app.phone.advanceTo("2027-01-11T06:59:59Z"));
  expect(app.phone.sound).toBeNull();

  await app.wait(1000);
  await press("Start quest");
  expect(app.phone.sound).toMatchObject({ kind: "main", volume: 80 });
  expect(screen.getByText("Step 2 of 2")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Close" })).toBeNull();
});

test("the explanation goes when its alarm rings, so it cannot finish tomorrow's", async () => {
  const { phone, wait } = await atQuarterTo({ guarded: true });
  await press(/07:00/, "switch");
  expect(screen.getByText(/Your 07:00 alarm is locked/)).toBeOnTheScreen();
  await wait(15 * MINUTE_MS);
  await act(() => phone.finishChain());
  await press("Done");
  expect(screen.queryByRole("button", { name: "I’m up" })).toBeNull();
});

test("“Still up?” counts down, and switch access passes it only after three seconds", async () => {
  const app = await askedIfStillUp();
  await app.wait(18_000);
  expect(screen.getByRole("timer")).toHaveTextContent(/1:42$/);
  await holdBySwitch(app, 2.9);
  expect(app.phone.sound.kind).toBe("check");

  await activateHold();
  await app.wait(3000);
  expect(screen.getByText("Confirm now")).toBeOnTheScreen();
  await activateHold();
  expect(app.phone.sound).toBeNull();
  expect(screen.queryByText("Still up?")).toBeNull();
});

test("a check whose pass the phone did not hear can be held again", async () => {
  const app = await askedIfStillUp();
  const { process } = app.phone;
  process.beforeCall = (name) => {
    if (name === "scheduler.passCheck") throw new Error("Not heard");
  };
  await holdBySwitch(app, 3);
  expect(screen.getByText("Hold to show that you are")).toBeOnTheScreen();
  process.beforeCall = () => {};
  await holdBySwitch(app, 3);
  expect(app.phone.sound).toBeNull();
});

test("a ring after a missed check says why, and the next day's does not", async () => {
  const note = () => screen.queryByText("You missed the wake-up check");
  const { phone, wait } = await askedIfStillUp();
  await wait(2 * MINUTE_MS);
  expect(note()).toBeOnTheScreen();

  await act(() => phone.advanceTo("2027-01-12T07:00Z"));
  expect(screen.getByText("Start quest")).toBeOnTheScreen();
  expect(note()).toBeNull();
});
