import { act, fireEvent, screen } from "@testing-library/react-native";

import { aCode, find, scan } from "../../../fakes/codes";
import { hold } from "../../../fakes/records";
import {
  button,
  press,
  questing,
  renderApp,
  ringing,
} from "../../../fakes/shownApp";
import { answerTo, math, shake } from "../../../fakes/steps";

const wayOut = () => screen.queryByRole("button", { name: "I can’t do this" });
const counter = () => screen.getByRole("progressbar", { name: "Shakes" });

function solve() {
  const problem = screen.getByRole("heading").props.children;
  for (const key of [...String(answerTo(problem)), "Submit"]) {
    fireEvent.press(button(key));
  }
}

async function struggle(phone, seconds) {
  for (let left = seconds; left > 0; left -= 50) {
    await act(() => phone.send({ type: "input" }));
    await act(() => phone.advance(Math.min(left, 50) * 1000));
  }
}

test.each([
  ["cameraDenied", find("cup"), ({ memory }) => (memory.grants.camera = false)],
  ["noAccelerometer", shake(), ({ motion }) => (motion.fitted = false)],
  ["targetGone", scan(aCode("Deleted")), () => {}],
  ["targetGone", find("unicorn"), () => {}],
])("%s swaps the step before it shows", async (reason, step, breakIt) => {
  const { phone, camera } = await ringing([step]);
  breakIt(phone.handset);
  await press("Start quest");

  expect(screen.getByRole("alert")).toHaveTextContent(/hard math instead/);
  expect(screen.getByText("0 of 5 correct")).toBeOnTheScreen();
  expect(phone.stored("ringSession").swap).toBe(reason);
  expect(camera.wasUsed).toBe(false);
  expect(phone.callsTo("motion.onSample")).toEqual([]);
  expect(phone.callsTo("permissions.prompt")).toEqual([]);
});

test("only five right answers end a swapped step, and the next is its own again", async () => {
  const { phone, camera } = await questing([find("cup"), math("easy", 2)]);
  const { view } = camera;
  const cup = [{ label: "Cup", confidence: 1 }];
  act(() => view.onFailure("modelFailed"));
  act(() => [cup, cup].forEach((frame) => view.onLabels(frame)));

  for (let correct = 0; correct < 5; correct += 1) {
    expect(screen.getByText(`${correct} of 5 correct`)).toBeOnTheScreen();
    solve();
  }
  expect(screen.getByText("0 of 2 correct")).toBeOnTheScreen();
  expect(screen.queryByRole("alert")).toBeNull();
  expect(phone.session).toMatchObject({ currentStep: 1, swap: null });
});

test("each step waits its own three minutes for a way out, and a hold gets none", async () => {
  const { phone } = await questing([shake(), shake(), hold()]);
  for (let step = 0; step < 2; step += 1) {
    await struggle(phone, 179);
    expect(wayOut()).toBeNull();
    await act(() => phone.advance(1000));
    expect(wayOut()).toBeOnTheScreen();
    await act(() => phone.send({ type: "stepCompleted" }));
  }
  await struggle(phone, 200);
  expect(wayOut()).toBeNull();
});

test("time on a step without input survives a restart", async () => {
  const { phone } = await questing([shake()]);
  await struggle(phone, 181);
  screen.unmount();
  await phone.startApp();
  renderApp(phone);
  fireEvent.press(button("Start quest"));
  expect(wayOut()).toBeOnTheScreen();
});

test("a burst of samples ends one step once, and its last swing starts no other", async () => {
  const { phone } = await questing([shake(), shake()]);
  const { motion } = phone.handset;
  act(() => {
    for (let swing = 1; swing <= 12; swing += 1)
      motion.accelerate(3, swing * 250);
  });
  act(() => motion.accelerate(3, 12 * 250 + 20));

  expect(phone.session.currentStep).toBe(1);
  expect(counter()).toHaveAccessibilityValue({ now: 0 });
  expect(phone.haptics).toEqual(["success"]);
});

test("a shake ticks, and other samples neither render nor hold off the idle return", async () => {
  const { phone } = await questing([shake()]);
  const { motion } = phone.handset;
  await act(() => phone.advance(30_000));
  act(() => motion.accelerate(3));
  act(() => motion.accelerate(3));
  await act(() => phone.advance(20_000));
  const { onLayout } = counter().props;
  act(() => motion.accelerate(1.5));

  // Any render would have made a new handler.
  expect(counter().props.onLayout).toBe(onLayout);
  expect(phone.haptics).toEqual(["tick"]);
  await act(() => phone.advance(39_999));
  expect(phone.session.state).toBe("questing");
  await act(() => phone.advance(1));
  expect(phone.session.state).toBe("ringing");
});

test("the accelerometer runs only while a Shake step is in sight", async () => {
  const { phone } = await questing([math(), shake()]);
  const { motion } = phone.handset;
  expect(motion.isRunning()).toBe(false);
  solve();
  for (const inSight of [true, false, true]) {
    await act(async () => phone.handset.display.setAppOpen(inSight));
    expect(motion.isRunning()).toBe(inSight);
  }
  await act(() => phone.advance(60_000));
  expect(motion.isRunning()).toBe(false);
});

test("typing renders no key of the pad again", async () => {
  const { phone } = await questing([math("brutal")]);
  const { children } = button("5").props;
  await act(() => phone.advance(10_000));
  fireEvent.press(button("4"));
  fireEvent.press(button("2"));

  expect(screen.getByText("42")).toBeOnTheScreen();
  expect(button("5").props.children).toBe(children);
});

test("a Math step never opens with the problem that ended the last", async () => {
  const random = jest.spyOn(Math, "random").mockReturnValue(0);
  await questing([math(), math()]);
  expect(screen.getByRole("heading")).toHaveTextContent("1 + 1");

  fireEvent.press(button("2"));
  const submit = button("Submit");
  random.mockReturnValue(0.5).mockReturnValueOnce(0).mockReturnValueOnce(0);
  fireEvent.press(submit);
  random.mockRestore();
  expect(screen.getByRole("heading")).toHaveTextContent("11 + 11");
});
