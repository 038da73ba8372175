import { act, screen } from "@testing-library/react-native";

import { aCode, find, scan } from "../../../fakes/codes";
import { press } from "../../../fakes/shownApp";
import { questing } from "../../../fakes/shownApp";
import { aThing, findThing } from "../../../fakes/things";

const kitchen = aCode("Kitchen");
const kettle = aThing("Kettle");
const atCamera = (quests) =>
  questing(quests, { qrCodes: [kitchen], things: [kettle] });

/** Two seconds of samples at 100 Hz, with a pause after them. */
async function sway({ phone, wait }, g, hertz) {
  const { motion, clock } = phone.handset;
  await act(async () => {
    for (let ms = 0; ms < 2000; ms += 10)
      motion.accelerate(
        1 + g * Math.sin((2 * Math.PI * hertz * ms) / 1000),
        clock.monotonic() + ms,
      );
  });
  await wait(20_000);
}

describe.each([
  ["a code", scan(kitchen)],
  ["a cup", find("cup")],
  ["an own thing", findThing(kettle)],
])("looking for %s", (_, step) => {
  test("works the torch", async () => {
    const { camera } = await atCamera([step]);
    expect(camera.view.torch).toBe(false);
    await press("Torch", "switch");
    expect(camera.view.torch).toBe(true);
    await press("Torch", "switch");
    expect(camera.view.torch).toBe(false);
  });

  test("gives up on a camera with no picture after 5 seconds", async () => {
    const { phone, camera, wait } = await atCamera([step]);
    await wait(4999);
    expect(screen.getByText("Opening the camera")).toBeOnTheScreen();
    await wait(1);
    expect(phone.session.swap).toBe("cameraFailed");
    expect(camera.view).toBeNull();
  });

  test("gives up on a camera that stalls later, with a note", async () => {
    const { phone, camera, wait } = await atCamera([step]);
    await camera.open();
    await wait(22_000);
    await camera.stall();
    await wait(4999);
    expect(phone.session.swap).toBeNull();
    await wait(1);
    expect(screen.getByText(/The camera stopped/)).toBeOnTheScreen();
    expect(screen.getByText("0 of 5 correct")).toBeOnTheScreen();
  });

  test.each([
    ["walking keeps the quest open", 0.25, 1.8, "questing"],
    ["the phone's own vibration does not", 0.6, 170, "ringing"],
  ])("%s", async (_what, g, hertz, state) => {
    const app = await atCamera([step]);
    await app.camera.open();
    for (let round = 0; round < 4; round++) await sway(app, g, hertz);
    expect(app.phone.session).toMatchObject({ state, swap: null });
  });

  test("finds the torch as it was after an idle return", async () => {
    const { camera, wait } = await atCamera([step]);
    await camera.open();
    await press("Torch", "switch");
    await wait(60_000);
    expect(camera.view).toBeNull();
    await press("Start quest");
    expect(camera.view.torch).toBe(true);
  });
});

test("a camera that opens in time is kept", async () => {
  const { phone, camera, wait } = await atCamera([find("cup")]);
  await wait(4999);
  await camera.open();
  await wait(30_000);
  expect(phone.session.swap).toBeNull();
});

test("time out of sight does not count against the camera", async () => {
  const { phone, wait } = await atCamera([find("cup")]);
  const { display } = phone.handset;
  await wait(2000);
  act(() => display.setAppOpen(false));
  await wait(20_000);
  await act(async () => display.setAppOpen(true));
  await wait(1000);
  await act(async () => display.resumeApp());
  await wait(1999);
  expect(phone.session.swap).toBeNull();
  await wait(1);
  expect(phone.session.swap).toBe("cameraFailed");
});

test("a short stall costs nothing, however often it comes", async () => {
  const { phone, camera, wait } = await atCamera([find("cup")]);
  for (let round = 0; round < 3; round++) {
    await camera.open();
    await camera.stall();
    await wait(4000);
  }
  expect(phone.session.swap).toBeNull();
});

test("a faulty accelerometer does not cost the camera step", async () => {
  const { phone, camera } = await atCamera([scan(kitchen), find("cup")]);
  jest.spyOn(phone.handset.motion, "onSample").mockImplementation(() => {
    throw new Error("No sensor service");
  });
  await camera.showCodes(kitchen.payload);
  await camera.showFrames({ cup: 1 }, { cup: 1 });
  expect(phone.handset.motion.onSample).toHaveBeenCalled();
  expect(phone.session.state).toBe("dismissed");
});

test.each([find("cup"), findThing(kettle)])(
  "tells the camera which way is up for $objectClass",
  async (step) => {
    const { phone, camera, wait } = await atCamera([step]);
    expect(camera.view).toMatchObject({ quarterTurns: 0, periodMs: 1000 });
    await wait(2000);
    act(() => phone.handset.motion.turn(3));
    expect(camera.view.quarterTurns).toBe(3);
  },
);

test("a model that fails to load is reported as such", async () => {
  const { phone, camera } = await atCamera([find("cup")]);
  await camera.open();
  await camera.fail("modelFailed");
  expect(phone.session.swap).toBe("modelFailed");
  expect(phone.sound).not.toBeNull();
});
