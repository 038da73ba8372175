import { act, screen } from "@testing-library/react-native";

import { find } from "../../fakes/codes";
import { anAlarm } from "../../fakes/records";
import { press, shownApp } from "../../fakes/shownApp";

const says = (words) => screen.queryByText(words) !== null;

async function ringingWith(fields) {
  const app = await shownApp({ alarms: [anAlarm(fields)] });
  await app.wait(3_600_000);
  const turnDown = () => act(async () => app.phone.handset.press("volumeDown"));
  return { ...app, turnDown };
}

test("a gentle start is said to be on purpose, and the lock's level waits until it is true", async () => {
  const { phone, wait, turnDown } = await ringingWith({
    gentleStart: true,
    volumeLock: true,
  });
  await turnDown();
  expect(says("Starting gently, on purpose")).toBe(true);
  expect(says("The volume is locked")).toBe(true);
  expect(says(/80%/)).toBe(false);

  await wait(60_000);
  expect(phone.sound.volume).toBe(80);
  expect(says(/gently/)).toBe(false);
  expect(says("Volume locked at 80%")).toBe(true);
});

test("a quiet quest says that it is on purpose, until an idle return ends it", async () => {
  const { phone, wait } = await ringingWith({ quietQuests: true });
  expect(says(/on purpose/)).toBe(false);
  await press("Start quest");
  expect(phone.sound.volume).toBe(16);
  expect(says(/Quiet on purpose/)).toBe(true);

  await wait(60_000);
  await press("Start quest");
  expect(phone.sound.volume).toBe(100);
  expect(says(/on purpose/)).toBe(false);
});

test("full volume is claimed only while it is heard, and promised only if it will be news", async () => {
  const { phone, wait, turnDown } = await ringingWith({});
  await press("Start quest");
  await wait(60_000);
  expect(says(/full volume/i)).toBe(true);

  await turnDown();
  expect(says(/full volume/i)).toBe(false);
  expect(says(/Turned down/)).toBe(true);
  await wait(60_000);
  expect(phone.sound.volume).toBe(100);
  expect(says(/full volume/i)).toBe(true);

  await press("Start quest");
  await wait(50_000);
  expect(says(/This step restarts in 10 s/)).toBe(true);
  expect(says(/full volume/i)).toBe(false);
});

test.each([
  ["Quiet during your call", (handset) => handset.setCall("phone")],
  [
    "Do Not Disturb is muting the sound",
    (handset) => handset.setPermission("doNotDisturb", false),
  ],
])("“%s” takes the place of any level", async (note, interrupt) => {
  const { phone, wait } = await ringingWith({ volumeLock: true });
  await act(async () => interrupt(phone.handset));
  await press("Start quest");
  await wait(50_000);
  expect(says(/full volume/i)).toBe(false);
  await wait(10_000);
  expect(says(note)).toBe(true);
  expect(says(/full volume|%/i)).toBe(false);
});

test("a swap's note gives way to the idle warning, and its step is then tagged as math", async () => {
  const { camera, wait } = await ringingWith({ quests: [find("cup")] });
  await press("Start quest");
  await camera.fail("cameraStalled");
  expect(says(/The camera stopped/)).toBe(true);

  await wait(50_000);
  expect(says("Still awake?")).toBe(true);
  expect(says(/The camera stopped/)).toBe(false);

  await wait(10_000);
  expect(says("Start quest")).toBe(true);
  expect(says("Math")).toBe(true);
  expect(says("Cup")).toBe(false);
});
