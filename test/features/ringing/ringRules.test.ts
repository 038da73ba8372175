import { ringFlowShowsAtom } from "#/atoms/ring";
import { HOUR_MS, MINUTE_MS } from "#/core/time/units";
import { saveAlarmAtom } from "#/features/alarms/services/alarmActions";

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
  phone.reboot(59 * MINUTE_MS);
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
  const phone = await ringingPhone({ volume: 0 }, { minute: 5, volume: 35 });
  await phone.send({ type: "questStarted" });
  expect(phone.sound.volume).toBe(0);
  await phone.advance(MINUTE_MS);
  phone.reboot();
  await phone.startApp();
  expect(phone.sound.volume).toBe(100);
  await phone.finishChain();
  await phone.advance(4 * MINUTE_MS);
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

test("a late camera failure does not make the way out cheaper", async () => {
  const phone = await ringingPhone();
  await phone.send({ type: "questStarted" });
  await phone.send({ type: "stepSwapped", reason: "gaveUp" });
  await phone.send({ type: "stepSwapped", reason: "cameraFailed" });
  expect(phone.session.swap).toBe("gaveUp");
});

test("sleeping through the ring brings the way out no nearer", async () => {
  const phone = await ringingPhone();
  await phone.advance(10 * MINUTE_MS);
  await phone.send({ type: "questStarted" });
  expect(phone.session.stepMs).toBe(0);
});

test("the time taken includes what rang before the app started", async () => {
  const phone = await FakePhone.started({ alarms: [anAlarm()] });
  phone.reboot();
  await phone.advanceTo("2027-01-11T07:05Z");
  await phone.startApp();
  await phone.finishChain();
  expect(phone.session.ringMs).toBe(5 * MINUTE_MS);
});

test("one Good morning's timer does not close the next", async () => {
  const phone = await ringingPhone({}, { minute: 1 });
  for (const ms of [55_000, 5000]) {
    await phone.advance(ms);
    await phone.finishChain();
  }
  await phone.advance(9999);
  expect(phone.session?.state).toBe("dismissed");
});

test("a restart during a quest is an entry into ringing, with its own hour", async () => {
  const phone = await ringingPhone();
  await phone.send({ type: "questStarted" });
  await phone.startApp();
  await phone.advance(HOUR_MS - 1);
  expect([phone.session.state, phone.sound.volume]).toEqual(["ringing", 80]);
  await phone.advance(1);
  expect(phone.session.state).toBe("timedOut");
});

test("a start by alarm covers the lock screen at once", async () => {
  const phone = await ringingPhone();
  await phone.startApp();
  expect(phone.callsTo("display.showOverLockScreen")).toEqual([[true]]);
});
