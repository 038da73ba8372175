import { act, screen } from "@testing-library/react-native";

import { aCode, find, scan } from "../../../fakes/codes";
import { press, questing } from "../../../fakes/shownApp";

const kitchen = aCode("Kitchen");

describe.each([scan(kitchen), find("cup")])("the $type quest", (step) => {
  test("works the torch", async () => {
    const { camera } = await questing([step], [kitchen]);
    expect(camera.view.torch).toBe(false);
    await press("Torch", "switch");
    expect(camera.view.torch).toBe(true);
    await press("Torch", "switch");
    expect(camera.view.torch).toBe(false);
  });

  test("gives up on a camera with no picture after 5 seconds", async () => {
    const { phone, camera, wait } = await questing([step], [kitchen]);
    await wait(4999);
    expect(screen.getByText("Opening the camera")).toBeOnTheScreen();
    await wait(1);
    expect(phone.session.swap).toBe("cameraFailed");
    expect(camera.view).toBeNull();
  });
});

test("a camera that opens in time is kept", async () => {
  const { phone, camera, wait } = await questing([find("cup")]);
  await wait(4999);
  await camera.open();
  await wait(30_000);
  expect(phone.session.swap).toBeNull();
});

test("time out of sight does not count against the camera", async () => {
  const { phone, wait } = await questing([find("cup")]);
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

test("a model that fails to load is reported as such", async () => {
  const { phone, camera } = await questing([find("cup")]);
  await camera.open();
  await camera.fail("modelFailed");
  expect(phone.session.swap).toBe("modelFailed");
  expect(phone.sound).not.toBeNull();
});
