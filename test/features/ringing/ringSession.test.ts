import { HOUR_MS, MINUTE_MS } from "#/core/time/units";
import {
  deleteAlarmAtom,
  switchAlarmAtom,
} from "#/features/alarms/services/alarmActions";

import { FakePhone } from "../../fakes/FakePhone";
import { anAlarm, DAILY, hold } from "../../fakes/records";
import { ringingPhone } from "../../fakes/ringingPhone";

async function atSecondStep() {
  const phone = await ringingPhone({ quests: [hold(), hold(), hold()] });
  await phone.send({ type: "questStarted" });
  await phone.send({ type: "stepCompleted" });
  return phone;
}

test("the last step stops the sound, turns a one-off off and times the ring", async () => {
  const phone = await ringingPhone();
  await phone.advance(20_000);
  phone.handset.setTime(Date.parse("2027-01-11T12:00Z"));
  await phone.finishChain();
  expect(phone.sound).toBeNull();
  expect(phone.session).toMatchObject({ state: "dismissed", ringMs: 20_000 });
  expect(phone.stored("alarms")).toMatchObject([
    { enabled: false, nextTriggerAt: null },
  ]);
  expect(phone.handset.alarms.state.events).toEqual([]);
  await phone.advance(10_000);
  expect(phone.session).toBeNull();
});

test("a step cannot complete twice, or before Start", async () => {
  const phone = await ringingPhone({ quests: [hold(), hold()] });
  await phone.send({ type: "stepCompleted" });
  expect(phone.session.currentStep).toBe(0);
  await phone.send({ type: "questStarted" });
  await phone.send({ type: "stepCompleted", step: 0 });
  await phone.send({ type: "stepCompleted", step: 0 });
  expect(phone.session).toMatchObject({ state: "questing", currentStep: 1 });
});

test("a minute after the last input it rings at full volume, keeping finished steps", async () => {
  const phone = await atSecondStep();
  await phone.advance(40_000);
  await phone.send({ type: "input" });
  phone.handset.setTime(Date.parse("2027-01-11T09:00Z"));
  await phone.advance(59_999);
  expect([phone.session.state, phone.sound.volume]).toEqual(["questing", 80]);
  await phone.advance(1);
  expect(phone.session).toMatchObject({ state: "ringing", currentStep: 1 });
  await phone.send({ type: "questStarted" });
  expect(phone.sound.volume).toBe(100);
});

test("the timeout counts from the last entry into ringing", async () => {
  const phone = await ringingPhone();
  await phone.advance(HOUR_MS - 1000);
  await phone.send({ type: "questStarted" });
  await phone.advance(MINUTE_MS + HOUR_MS - 1);
  expect(phone.session.state).toBe("ringing");
  await phone.advance(1);
  expect(phone.stored("ringSession").state).toBe("timedOut");
  expect(phone.sound).toBeNull();
  expect(phone.handset.notifications()).toEqual(["Missed alarm · 07:00"]);
  expect(phone.alarms[0].enabled).toBe(false);
});

test("an alarm found due after its last ring was cut off gets a full hour", async () => {
  const phone = await ringingPhone({ repeatDays: DAILY });
  await phone.advance(59 * MINUTE_MS);
  phone.reboot(23 * HOUR_MS + 10 * MINUTE_MS);
  await phone.advance(HOUR_MS - 1);
  expect(phone.sound.kind).toBe("main");
  await phone.advance(1);
  expect(phone.sound).toBeNull();
});

test("a second alarm's chain follows the first, and the time taken covers both", async () => {
  const phone = await ringingPhone(
    { id: "first" },
    { id: "second", minute: 1, soundId: "siren" },
  );
  await phone.advance(30_000);
  await phone.send({ type: "questStarted" });
  await phone.advance(30_000);
  expect([phone.session.alarmId, phone.sound.file]).toEqual(["first", "pulse"]);
  await phone.finishChain();
  expect(phone.session).toMatchObject({ alarmId: "second", state: "ringing" });
  expect(phone.sound.file).toBe("siren");
  await phone.finishChain();
  expect([phone.sound, phone.armed()]).toEqual([null, []]);
  expect(phone.session.ringMs).toBe(MINUTE_MS);
});

test.each(["kill", "reboot"])(
  "after a %s, ringing resumes at the same step",
  async (fault) => {
    const phone = await atSecondStep();
    phone[fault]();
    await phone.startApp();
    expect(phone.session).toMatchObject({ state: "ringing", currentStep: 1 });
    expect(phone.sound.volume).toBe(80);
  },
);

test.each([
  ["session", (phone) => phone.disk.set("ringSession", "{")],
  ["phone's own record", (phone) => (phone.handset.alarms.state.ring = null)],
])("a ring outlives the loss of the %s", async (_what, lose) => {
  const phone = await atSecondStep();
  phone.kill();
  lose(phone);
  await phone.startApp();
  expect([phone.session.state, phone.sound.kind]).toEqual(["ringing", "main"]);
  await phone.finishChain();
  expect(phone.sound).toBeNull();
});

test("a finished chain stops the sound for good though no write works", async () => {
  const phone = await atSecondStep();
  phone.handset.failWrites(true);
  await phone.finishChain();
  expect(phone.sound).toBeNull();
  phone.handset.failWrites(false);
  await phone.startApp();
  expect([phone.sound, phone.session, phone.armed()]).toEqual([null, null, []]);
  expect(phone.stored("alarms")[0].enabled).toBe(false);
});

test.each([
  ["Delete", deleteAlarmAtom],
  ["the toggle", switchAlarmAtom],
])(
  "%s landing as the alarm fires leaves neither a sound nor a quest",
  async (_name, action) => {
    const phone = await FakePhone.started({ alarms: [anAlarm({ id: "a" })] });
    phone.process.beforeCall = (name) => {
      if (name === "scheduler.cancel") phone.handset.clock.advance(HOUR_MS);
    };
    await phone.act(action, "a", false);
    expect(phone.session).toBeNull();
    expect([phone.sound, phone.armed()]).toEqual([null, []]);
  },
);

test("a muted phone rings at the alarm's volume, and is muted again afterwards", async () => {
  const phone = await FakePhone.started({ alarms: [anAlarm()] });
  phone.handset.memory.volumeStep = 1;
  await phone.advance(HOUR_MS);
  expect(phone.sound.volume).toBe(80);
  await phone.finishChain();
  expect(phone.handset.memory.volumeStep).toBe(1);
});
