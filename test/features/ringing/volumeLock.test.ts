import { settled } from "../../fakes/FakePhone";
import { ringingPhone } from "../../fakes/ringingPhone";

const ringing = (...alarms) =>
  ringingPhone(...alarms.map((fields) => ({ volumeLock: true, ...fields })));

async function turnDown(phone) {
  phone.handset.press("volumeDown");
  await settled();
  return phone.sound.volume;
}

test("each attempt is undone and counted; the third goes to 100", async () => {
  const phone = await ringing({ volume: 80 });
  for (const volume of [80, 80, 100, 100]) {
    expect(await turnDown(phone)).toEqual(volume);
  }
  expect(phone.stored("ringSession").volumeLowerAttempts).toBe(4);

  await phone.finishChain();
  expect(phone.handset.memory.volumeStep).toBe(50);
});

test("an idle return is no attempt, and the lock then holds 100", async () => {
  const phone = await ringing({});
  await phone.send({ type: "questStarted" });
  await phone.advance(60_000);
  expect(phone.session.volumeLowerAttempts).toBe(0);
  expect(await turnDown(phone)).toEqual(100);
});

test("the third attempt makes a vibration-only alarm sound", async () => {
  const phone = await ringing({ volume: 0 });
  await turnDown(phone);
  await turnDown(phone);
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
  expect(await turnDown(phone)).toEqual(100);
});

test("with the lock off, the volume can be lowered, after a restart too", async () => {
  const phone = await ringing({ volumeLock: false });
  await phone.startApp();
  phone.handset.press("volumeDown");
  await phone.advance(5000);
  expect(phone.sound.volume).toBeLessThan(80);
  expect(phone.session.volumeLowerAttempts).toBe(0);
});
