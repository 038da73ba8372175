import { act, fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { aCode, find, scan } from "../../fakes/codes";
import { anAlarm, hold } from "../../fakes/records";
import {
  activateHold,
  button,
  press,
  questing,
  renderApp,
  ringing,
  shownApp,
} from "../../fakes/shownApp";
import { math, shake } from "../../fakes/steps";

const WAY_OUT = "I can’t do this";
const kitchen = aCode("Kitchen");

function fail() {
  throw new Error("A fault");
}

function failCall({ process }, failing, times = Infinity) {
  process.beforeCall = (name) => {
    if (name === failing && times-- > 0) fail();
  };
}

async function restart(phone) {
  screen.unmount();
  await phone.startApp();
  renderApp(phone);
  await press("Start quest");
}

async function holdPlainly({ wait }, ms) {
  const target = button("Hold to dismiss");
  fireEvent(target, "pressIn");
  await wait(ms - 1);
  await wait(1);
}

function expectHardMath(phone) {
  expect(screen.getByRole("alert")).toHaveTextContent(/hit a fault/);
  expect(screen.getByRole("heading")).toHaveTextContent(/^\d\d × \d\d$/);
  expect(screen.getByText("0 of 5 correct")).toBeOnTheScreen();
  expect(phone.stored("ringSession").swap).toBe("questFailed");
  expect(phone.logged).toMatchObject([{ what: "A quest failed" }]);
}

// React reports each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, "error").mockImplementation());
afterEach(() => void jest.restoreAllMocks());

describe("a quest becomes hard math, with a note, when it throws", () => {
  test("in an effect, and stays so after a restart", async () => {
    const { phone } = await ringing([shake()]);
    failCall(phone, "motion.onSample");
    await press("Start quest");
    expectHardMath(phone);
    await restart(phone);
    expectHardMath(phone);
  });

  test("in a render", async () => {
    const { phone, camera } = await ringing([find("cup")]);
    camera.ObjectLabeller = fail;
    await press("Start quest");
    expectHardMath(phone);
  });

  test.each([
    [
      "a sample",
      shake(),
      ({ phone }) => phone.handset.motion.accelerate(3, { valueOf: fail }),
    ],
    ["a frame", find("cup"), ({ camera }) => camera.view.onLabels(null)],
    ["a scan", scan(kitchen), ({ camera }) => camera.view.onScan(null)],
  ])("on %s", async (_, step, sendNonsense) => {
    const app = await questing([step], { qrCodes: [kitchen] });
    await act(async () => sendNonsense(app));
    await app.wait(0);
    expectHardMath(app.phone);
  });
});

test("if hard math fails too, ten seconds of holding end the step, and the next is its own", async () => {
  const app = await ringing([math("brutal"), shake()]);
  const random = jest.spyOn(Math, "random").mockImplementation(fail);
  await press("Start quest");
  random.mockRestore();

  await holdPlainly(app, 9999);
  fireEvent(button("Hold to dismiss"), "pressOut");
  await app.wait(20_000);
  expect(app.phone.session.currentStep).toBe(0);
  await holdPlainly(app, 10_000);
  expect(screen.getByText("Shake your phone")).toBeOnTheScreen();
});

test("with every screen failing, a whole morning can still be finished", async () => {
  const alarm = anAlarm({
    preAlarmMinutes: 10,
    checkMinutes: 5,
    quests: [hold(), math()],
  });
  const app = await shownApp({ alarms: [alarm] });
  const { phone, wait } = app;
  jest.spyOn(Keyboard, "dismiss").mockImplementation(fail);

  await wait(55 * 60_000);
  await press("Silence");
  expect(phone.sound).toBeNull();
  await wait(5 * 60_000);
  await press("Start quest");
  await holdPlainly(app, 10_000);
  expect(phone.sound.kind).toBe("main");

  // Switch access: activate, wait, and confirm.
  await press("Hold to dismiss");
  await wait(10_000);
  await press("Hold to dismiss");
  expect(phone.sound).toBeNull();
  await press("Done");

  await wait(5 * 60_000);
  expect(screen.getByText("Still up?")).toBeOnTheScreen();
  await holdPlainly(app, 10_000);
  expect(phone.stored("journal")).toMatchObject([{ checks: ["passed"] }]);
});

test.each([
  ["feedback.haptic", Infinity],
  ["scheduler.stopRinging", 1],
  ["scheduler.setIdleDeadline", Infinity],
  ["display.heartbeat", Infinity],
])(
  "%s throwing %d times changes nothing for the sleeper",
  async (call, times) => {
    const { phone, wait } = await ringing([hold(2)]);
    failCall(phone, call, times);
    await press("Start quest");
    await wait(50_000);
    await activateHold();
    await wait(2000);
    await activateHold();
    expect(screen.getByText("Time taken")).toBeOnTheScreen();
    expect(phone.sound).toBeNull();
  },
);

describe("after two deaths on one step", () => {
  async function diedTwice(step) {
    const app = await questing([step, shake()]);
    await restart(app.phone);
    expect(screen.queryByText(WAY_OUT)).toBeNull();
    await restart(app.phone);
    return app;
  }

  test("the way out comes before the camera opens, and only for that step", async () => {
    const { phone, camera } = await diedTwice(find("cup"));
    expect(camera.view).toBeNull();
    await press(WAY_OUT);
    expect(screen.getByText("0 of 10 correct")).toBeOnTheScreen();
    await act(() => phone.send({ type: "stepCompleted" }));
    expect(screen.getByText("Shake your phone")).toBeOnTheScreen();
    expect(screen.queryByText(WAY_OUT)).toBeNull();
  });

  test("the step can be tried again, and keeps its way out", async () => {
    const { camera } = await diedTwice(find("cup"));
    await press("Try it again");
    expect(camera.view).not.toBeNull();
    expect(button(WAY_OUT)).toBeOnTheScreen();
  });

  test("brutal math is not traded for hard", async () => {
    await diedTwice(math("brutal", 10));
    expect(screen.getByRole("heading")).toHaveTextContent(/^\(\d{3} ×/);
    expect(screen.queryByText(WAY_OUT)).toBeNull();
  });
});
