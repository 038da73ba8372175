import { act, screen } from "@testing-library/react-native";

import { find } from "../../fakes/codes";
import { hold } from "../../fakes/records";
import { press, questing } from "../../fakes/shownApp";
import { shake } from "../../fakes/steps";

/** One swing at the end of each five seconds. */
async function swing({ phone, wait }, g, seconds) {
  for (let passed = 0; passed < seconds; passed += 5) {
    await wait(5000);
    act(() => phone.handset.motion.accelerate(g));
  }
}

test("a minute of shaking at 2.3 g keeps the quest open, and asks for more", async () => {
  const app = await questing([shake()]);
  await swing(app, 2.3, 65);
  expect(screen.getByText("Shake harder")).toBeOnTheScreen();
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 0 });
  expect(app.phone.sound.volume).toBe(80);

  await swing(app, 3, 5);
  expect(screen.queryByText("Shake harder")).toBeNull();
});

test("hard shakes never ask for more on their way up or down", async () => {
  const { phone, wait } = await questing([shake()]);
  for (let atMs = 0; atMs < 1500; atMs += 20) {
    const g = 1 + 2 * Math.sin((Math.PI * atMs) / 500) ** 2;
    act(() => phone.handset.motion.accelerate(g));
    await wait(20);
    expect(screen.queryByText("Shake harder")).toBeNull();
  }
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 3 });
});

test("effort counts for three minutes a step, and an idle return adds none", async () => {
  const app = await questing([shake(), shake()]);
  const { phone } = app;
  await swing(app, 2.3, 180 + 55);
  expect(phone.session.state).toBe("questing");
  await swing(app, 2.3, 5);
  expect(phone.session.state).toBe("ringing");

  await press("Start quest");
  await swing(app, 2.3, 60);
  await press("Start quest");
  await swing(app, 3, 50);
  await swing(app, 2.3, 90);
  expect(phone.session).toMatchObject({ state: "questing", currentStep: 1 });
});

test("the idle notice buzzes once, and says that the step restarts", async () => {
  const { phone, wait } = await questing([hold()]);
  await wait(44_999);
  expect(phone.haptics).toEqual([]);
  await wait(1);
  await wait(5000);
  expect(screen.getByText(/in 10 s, and this step restarts/)).toBeOnTheScreen();
  expect(phone.haptics).toEqual(["failure"]);
});

test("the torch stays lit through an idle return, and is off at the next step", async () => {
  const { phone, camera, wait } = await questing([find("cup"), find("cup")]);
  await press("Torch", "switch");
  while (phone.session.state === "questing") {
    await camera.showFrames({});
    await wait(4000);
  }
  await press("Start quest");
  expect(camera.view.torch).toBe(true);
  await act(() => phone.send({ type: "stepCompleted" }));
  expect(camera.view.torch).toBe(false);
});

test("after 30 seconds a line says when the way out comes, counting earlier tries", async () => {
  const { wait } = await questing([shake()]);
  await wait(29_999);
  expect(screen.queryByText(/way out/)).toBeNull();
  await wait(1);
  expect(screen.getByText(/way out comes in 2:30/)).toBeOnTheScreen();
  await wait(90_000);
  await press("Start quest");
  expect(screen.getByText(/way out comes in 2:00/)).toBeOnTheScreen();
});
