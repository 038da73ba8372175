import { DAY_MS, HOUR_MS, MINUTE_MS } from "#/core/time/units";

import { DAILY } from "../../fakes/records";
import { ringingPhone } from "../../fakes/ringingPhone";

test("a loud alarm is heard at once over a silent one", async () => {
  const phone = await ringingPhone(
    { volume: 0 },
    { minute: 5, volume: 100, soundId: "siren" },
  );
  expect(phone.sound.volume).toBe(0);
  await phone.advance(5 * MINUTE_MS);
  expect(phone.sound).toMatchObject({ volume: 100, file: "siren" });
});

test("a lowered volume is back after a minute, without JavaScript", async () => {
  const phone = await ringingPhone();
  phone.kill();
  for (let press = 0; press < 8; press += 1) phone.handset.press("volumeDown");
  await phone.advance(MINUTE_MS - 1);
  expect(phone.sound.volume).toBe(1);
  await phone.advance(1);
  expect(phone.sound.volume).toBe(80);
});

test.each([
  ["internet", 80],
  ["phone", 11],
])("two minutes into a %s call, the volume is %i", async (call, volume) => {
  const phone = await ringingPhone();
  phone.handset.setCall(call);
  expect(phone.sound.volume).toBe(11);
  await phone.advance(2 * MINUTE_MS);
  expect(phone.sound.volume).toBe(volume);
});

test("five unanswered alarms take one hour, and are five misses", async () => {
  const phone = await ringingPhone({}, {}, {}, {}, {});
  await phone.advance(HOUR_MS - 1);
  expect(phone.sound).not.toBeNull();
  await phone.advance(1);
  expect(phone.sound).toBeNull();
  expect(phone.handset.notifications()).toHaveLength(5);
  expect(phone.stored("journal").map(({ reason }) => reason)).toEqual(
    Array(5).fill("unanswered"),
  );
});

test("a ring cut off for three days is one miss", async () => {
  const phone = await ringingPhone({ repeatDays: DAILY });
  phone.reboot(3 * DAY_MS + 2 * HOUR_MS);
  await phone.startApp();
  expect(phone.sound).toBeNull();
  expect(phone.stored("journal")).toMatchObject([
    { outcome: "missed", reason: "phoneOff" },
  ]);
});
