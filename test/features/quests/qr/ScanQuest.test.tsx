import { screen } from "@testing-library/react-native";

import { aCode, scan } from "../../../fakes/codes";
import { questing } from "../../../fakes/shownApp";

const kitchen = aCode("Kitchen");
const hall = aCode("Hall");
const scanning = (...codes) =>
  questing(codes.map(scan), { qrCodes: [kitchen, hall] });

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

test("a product passes in another spelling, and its neighbour does not", async () => {
  const tea = { ...aCode("Tea"), payload: "04252614", format: "upc-e" };
  const { phone, camera } = await questing([scan(tea)], { qrCodes: [tea] });
  await camera.showCodes({ payload: "0042100005271", format: "ean-13" });
  expect(screen.getByText("Wrong code")).toBeOnTheScreen();
  await camera.showCodes({ payload: "0042100005264", format: "ean-13" });
  expect(phone.sound).toBeNull();
});

test("trying one wrong code after another keeps the quest open", async () => {
  const { phone, camera, wait } = await scanning(kitchen);
  await camera.open();
  for (const payload of ["cereal", "milk", "cereal"]) {
    await wait(40_000);
    await camera.showCodes(payload);
  }
  await wait(40_000);
  expect(phone.session.state).toBe("questing");
});

test("wrong codes left in view do not hold off the idle return", async () => {
  const { phone, camera, wait } = await scanning(kitchen);
  await camera.showCodes("cereal", "milk");
  await wait(30_000);
  await camera.showCodes("milk");
  await wait(29_000);
  await camera.showCodes("milk", "cereal");
  await wait(1000);
  expect(phone.session.state).toBe("ringing");
});
