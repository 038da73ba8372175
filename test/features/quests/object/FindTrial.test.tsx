import { act, screen } from "@testing-library/react-native";

import { anAlarm } from "../../../fakes/records";
import { press, shownApp } from "../../../fakes/shownApp";

async function inTheBuilder() {
  const app = await shownApp({ alarms: [anAlarm()] });
  await press("Add alarm");
  await press("Add quest");
  await press(/Object/);
  return app;
}

test("a trial looks for the object just picked, then frees the camera", async () => {
  const { phone, camera } = await inTheBuilder();
  await press("Plant", "radio");
  expect(camera.view).toBeNull();
  await press("Try it now");
  await camera.showFrames({ "potted plant": 0.8 }, { "potted plant": 0.8 });

  expect(screen.getByText("Plant recognised")).toBeOnTheScreen();
  expect(camera.view).toBeNull();
  expect(phone.session).toBeNull();
});

test("a trial explains a missing permission, and opens once it is given", async () => {
  const { phone, camera } = await inTheBuilder();
  await act(async () => phone.handset.setPermission("camera", false));
  await press("Try it now");
  expect(camera.view).toBeNull();
  await press("Allow camera");
  expect(camera.view).not.toBeNull();
});

test("a trial says what failed, and can be tried again", async () => {
  const { camera, wait } = await inTheBuilder();
  await press("Try it now");
  await camera.fail("modelFailed");
  expect(screen.getByText("Recognition didn’t start")).toBeOnTheScreen();
  await press("Try again");
  await wait(5000);
  expect(screen.getByText("The camera didn’t open")).toBeOnTheScreen();
});

test("a real alarm takes the camera from a trial", async () => {
  const { phone, camera } = await inTheBuilder();
  await press("Try it now");
  await camera.open();
  await act(() => phone.advanceTo("2027-01-11T07:00Z"));
  expect(camera.view).toBeNull();
});
