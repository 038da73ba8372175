import { screen } from "@testing-library/react-native";

import { aCode, scan } from "../../../fakes/codes";
import { questing } from "../../../fakes/shownApp";

const kitchen = aCode("Kitchen");
const hall = aCode("Hall");
const scanning = (...codes) => questing(codes.map(scan), [kitchen, hall]);

test("only the exact payload passes", async () => {
  const { phone, camera } = await scanning(kitchen);
  const { payload } = kitchen;
  for (const near of [
    hall.payload,
    payload.toUpperCase(),
    `${payload} `,
    payload.slice(0, -1),
    "",
  ]) {
    await camera.showCodes(near);
    expect(screen.getByText("Wrong code")).toBeOnTheScreen();
    expect(phone.sound).not.toBeNull();
  }
  await camera.showCodes(payload);
  expect(phone.sound).toBeNull();
  expect(camera.view).toBeNull();
});

test("the right code passes beside a wrong one, and passes only its own step", async () => {
  const { phone, camera } = await scanning(kitchen, hall);
  await camera.showCodes("a cereal box", kitchen.payload);
  await camera.showCodes(kitchen.payload);
  expect(screen.getByText("Scan Hall")).toBeOnTheScreen();
  expect(phone.sound).not.toBeNull();
});

test("Wrong code stays through missed frames, buzzes once, and then clears", async () => {
  const { phone, camera, wait } = await scanning(kitchen);
  for (let sighting = 0; sighting < 4; sighting += 1) {
    await camera.showCodes(hall.payload);
    await wait(1500);
    expect(screen.getByText("Wrong code")).toBeOnTheScreen();
  }
  expect(phone.haptics).toEqual(["failure"]);
  await wait(500);
  expect(screen.queryByText("Wrong code")).toBeNull();
});

test("a wrong code left in view does not hold off the idle return", async () => {
  const { phone, camera, wait } = await scanning(kitchen);
  await camera.open();
  await wait(59_000);
  await camera.showCodes(hall.payload);
  await wait(1000);
  expect(phone.session.state).toBe("ringing");
});
