import { ringFlowShowsAtom } from "../../../src/atoms/ring";
import { HOUR_MS, MINUTE_MS } from "../../../src/core/time/units";
import { saveAlarmAtom } from "../../../src/features/alarms/services/alarmActions";
import { FakePhone } from "../../fakes/FakePhone";
import { anAlarm, hold } from "../../fakes/records";
import { ringingPhone } from "../../fakes/ringingPhone";

test("the session keeps the chain that its alarm had when it fired", async () => {
  const quests = [hold(10), hold(10)];
  const phone = await ringingPhone({ quests });
  await phone.act(saveAlarmAtom, { ...phone.alarms[0], quests: [hold(2)] });
  await phone.startApp();
  expect(phone.session.alarm.quests).toEqual(quests);
});

test("a late edit does not quieten a ring, even one whose session is lost", async () => {
  const phone = await ringingPhone();
  await phone.act(saveAlarmAtom, { ...phone.alarms[0], volume: 0 });
  phone.disk.set("ringSession", "{");
  await phone.startApp();
  expect(phone.sound.volume).toBe(80);
});

test("neither a clock change nor a reboot moves the timeout", async () => {
  const phone = await ringingPhone();
  await phone.advance(20 * MINUTE_MS);
  phone.handset.setTime(Date.parse("2027-01-11T12:00Z"));
  phone.reboot(2 * HOUR_MS);
  await phone.startApp();
  await phone.advance(40 * MINUTE_MS - 1);
  expect(phone.session.state).toBe("ringing");
  await phone.advance(1);
  expect(phone.session.state).toBe("timedOut");
});

test("the timeout never strikes during a quest", async () => {
  const phone = await ringingPhone();
  await phone.send({ type: "questStarted" });
  for (let inputs = 0; inputs < 100; inputs += 1) {
    await phone.advance(59_000);
    await phone.send({ type: "input" });
  }
  expect([phone.session.state, phone.sound.volume]).toEqual(["questing", 80]);
});

test("full volume lasts through a restart, and ends with its session", async () => {
  const phone = await ringingPhone({ volume: 0 }, { volume: 35 });
  await phone.send({ type: "questStarted" });
  expect(phone.sound.volume).toBe(0);
  await phone.advance(MINUTE_MS);
  phone.reboot();
  await phone.startApp();
  expect(phone.sound.volume).toBe(100);
  await phone.finishChain();
  expect(phone.sound.volume).toBe(35);
});

test("only the ringing flow shows over the lock screen", async () => {
  const phone = await FakePhone.started({ alarms: [anAlarm()] });
  const { display } = phone.handset;
  display.setLocked(true);
  await phone.advance(HOUR_MS);
  await phone.finishChain();
  expect(display.foreground()).toBe("app");
  await phone.send({ type: "closed" });
  expect(phone.store.get(ringFlowShowsAtom)).toBe(false);
  expect(display.foreground()).toBe("lockScreen");
});

test("with its session lost, the screen still follows the alarm that is heard", async () => {
  const phone = await ringingPhone(
    { id: "first" },
    { id: "second", minute: 1 },
  );
  phone.kill();
  await phone.advance(MINUTE_MS);
  phone.disk.set("ringSession", "{");
  await phone.startApp();
  expect(phone.session).toMatchObject({
    alarmId: "first",
    waiting: [{ id: "second" }],
  });
});
