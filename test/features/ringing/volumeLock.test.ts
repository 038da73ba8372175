import { ringSoundAtom } from "#/atoms/ring";
import { attemptText, lockText } from "#/features/ringing/services/";

import { settled } from "../../fakes/FakePhone";
import { ringingPhone } from "../../fakes/ringingPhone";

const ringing = (...alarms) =>
  ringingPhone(...alarms.map((fields) => ({ volumeLock: true, ...fields })));

async function turnDown(phone) {
  phone.handset.press("volumeDown");
  await settled();
  const { title, detail } = attemptText(phone.store.get(ringSoundAtom));
  return [phone.sound.volume, title, detail];
}

test("each attempt is undone, counted and explained; the third goes to 100", async () => {
  const phone = await ringing({ volume: 80 });
  expect(lockText(phone.store.get(ringSoundAtom))).toBe("Volume locked at 80%");
  for (const answer of [
    [80, "Volume is back at 80%", "2 more tries and it’s 100%."],
    [80, "Volume is back at 80%", "One more try and it’s 100%."],
    [100, "Volume raised to 100%", "You turned it down 3 times."],
    [100, "Volume is back at 100%", "You turned it down 4 times."],
  ]) {
    expect(await turnDown(phone)).toEqual(answer);
  }
  expect(lockText(phone.store.get(ringSoundAtom))).toBe(
    "Volume locked at 100% after 4 tries",
  );
  expect(phone.stored("ringSession").volumeLowerAttempts).toBe(4);

  await phone.finishChain();
  expect(phone.handset.memory.volumeStep).toBe(50);
});

test("an idle return is no attempt, and the lock then holds 100", async () => {
  const phone = await ringing({});
  await phone.send({ type: "questStarted" });
  await phone.advance(60_000);
  expect(phone.session.volumeLowerAttempts).toBe(0);
  expect(await turnDown(phone)).toEqual([
    100,
    "Volume is back at 100%",
    "It can’t be turned down.",
  ]);
});

test("the third attempt makes a vibration-only alarm sound", async () => {
  const phone = await ringing({ volume: 0 });
  await turnDown(phone);
  await turnDown(phone);
  expect(lockText(phone.store.get(ringSoundAtom))).toBe(
    "Volume locked, vibration only",
  );
  expect(phone.sound.volume).toBe(0);
  await turnDown(phone);
  expect(phone.sound.volume).toBe(100);
});

test("the count outlives a reboot, and holds for a waiting alarm", async () => {
  const phone = await ringing({}, { minute: 1, volume: 60 });
  await turnDown(phone);
  await turnDown(phone);
  phone.reboot(60_000);
  await phone.startApp();
  await turnDown(phone);
  expect(phone.sound.volume).toBe(100);

  await phone.finishChain();
  expect(await turnDown(phone)).toEqual([
    100,
    "Volume is back at 100%",
    "You turned it down 4 times.",
  ]);
});

test("with the lock off, the volume can be lowered, after a restart too", async () => {
  const phone = await ringing({ volumeLock: false });
  await phone.startApp();
  phone.handset.press("volumeDown");
  await phone.advance(5000);
  expect(phone.sound.volume).toBeLessThan(80);
  expect(phone.session.volumeLowerAttempts).toBe(0);
});
