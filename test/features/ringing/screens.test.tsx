import { act, screen } from "@testing-library/react-native";

import { t } from "#/core/i18n";

import { hold } from "../../fakes/records";
import { activateHold, press, questing, ringing } from "../../fakes/shownApp";
import { math, shake } from "../../fakes/steps";

async function awayForFiveSeconds({ phone, wait }) {
  const { display } = phone.handset;
  await act(async () => display.setAppOpen(false));
  await wait(5000);
  await act(async () => display.setAppOpen(true));
}

test("12 shakes of 20 outlast five seconds in the background", async () => {
  const app = await questing([shake(20)]);
  act(() => {
    for (let swing = 1; swing <= 12; swing += 1)
      app.phone.handset.motion.accelerate(3, swing * 250);
  });
  await awayForFiveSeconds(app);
  expect(
    screen.getByRole("progressbar", { name: "Shakes" }),
  ).toHaveAccessibilityValue({ now: 12, max: 20 });
});

test("half an answer outlasts five seconds in the background", async () => {
  const app = await questing([math("hard")]);
  const problem = () => screen.getByRole("heading").props.children;
  const asked = problem();
  await press("4");
  await press("2");
  await awayForFiveSeconds(app);
  expect(problem()).toBe(asked);
  expect(screen.getByText("42")).toBeOnTheScreen();
});

test("a notice counts down the last 15 idle seconds", async () => {
  const { wait } = await questing([hold()]);
  const notice = (seconds) =>
    screen.queryByText(t("ringing.idle.detail", { seconds }));
  await wait(44_999);
  expect(notice(16)).toBeNull();
  await wait(1);
  expect(notice(15)).toBeOnTheScreen();
  await wait(14_000);
  expect(notice(1)).toBeOnTheScreen();
});

test("a hold begun late in an idle minute is input, and ticks each second", async () => {
  const { phone, wait } = await questing([hold(10)]);
  await wait(58_000);
  await activateHold();
  for (let second = 1; second < 10; second += 1) await wait(1000);
  expect(phone.session.state).toBe("questing");
  expect(phone.haptics).toEqual(["failure", ...Array(10).fill("tick")]);
});

test("Good morning gives the time from the first ring, and stays ten seconds", async () => {
  const { wait } = await ringing([hold(2)]);
  await wait(70_000);
  await press("Start quest");
  await activateHold();
  await wait(2000);
  await activateHold();
  await wait(9999);
  expect(screen.getByText(/^1\smin\s12\ss$/)).toBeOnTheScreen();
  await wait(1);
  expect(screen.queryByText("Good morning")).toBeNull();
  expect(screen.getByRole("switch")).not.toBeChecked();
});
