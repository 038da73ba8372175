import { HOUR_MS, MINUTE_MS } from "#/core/time/units";
import {
  deleteAlarmAtom,
  saveAlarmAtom,
  switchAlarmAtom,
} from "#/features/alarms/services/alarmActions";
import { startNapAtom } from "#/features/alarms/services/nap";

import { FakePhone, settled } from "../../fakes/FakePhone";
import { anAlarm } from "../../fakes/records";

const alarm = anAlarm({ id: "a" });
const started = (options) => FakePhone.started({ alarms: [alarm], ...options });

/** The action is written, and the app dies before the phone hears of it. */
async function killedWhile(phone, action, ...args) {
  phone.process.beforeCall = (name) => {
    if (/scheduleExact|cancel/.test(name)) phone.kill();
  };
  void phone.act(action, ...args);
  await settled();
}

describe("a kill between the write and the request", () => {
  test("a deleted alarm is cancelled at the next start", async () => {
    const phone = await started();
    await killedWhile(phone, deleteAlarmAtom, "a");
    expect(phone.armed()).toHaveLength(1);
    await phone.startApp();
    expect(phone.armed()).toEqual([]);
  });

  test("an alarm moved earlier is not put off to the next day", async () => {
    const phone = await started();
    await killedWhile(phone, saveAlarmAtom, { ...alarm, hour: 6, minute: 10 });
    await phone.advance(20 * MINUTE_MS);
    await phone.startApp();
    expect(phone.session?.state).toBe("ringing");
  });

  test("an alarm moved later rings then, though its old time rang too", async () => {
    const phone = await started();
    await killedWhile(phone, saveAlarmAtom, { ...alarm, hour: 9 });
    await phone.advance(HOUR_MS);
    await phone.startApp();
    expect(phone.session.alarm.nextLocal).toBe("2027-01-11T07:00");
    await phone.finishChain();
    expect(phone.armed()).toEqual(["2027-01-11T09:00Z"]);
  });

  test("a new alarm still follows the wall clock", async () => {
    const phone = await FakePhone.started();
    await killedWhile(phone, saveAlarmAtom, alarm);
    phone.handset.changeClock({ zone: "America/New_York" });
    await phone.advanceTo("2027-01-11T07:10Z");
    await phone.startApp();
    expect([phone.sound, phone.armed()]).toEqual([null, ["2027-01-11T12:00Z"]]);
  });
});

test.each(["storage.setItem", "scheduler.scheduleExact"])(
  "a one-off moved to 09:00 as it fires, before %s, stays on",
  async (effect) => {
    const phone = await started({ now: "2027-01-11T06:59:59.999Z" });
    phone.process.beforeCall = (name) => {
      if (name === effect) phone.handset.clock.advance(1);
    };
    await phone.act(saveAlarmAtom, { ...alarm, hour: 9 });
    await phone.finishChain();
    expect(phone.armed()).toEqual(["2027-01-11T09:00Z"]);
  },
);

test("a kill during the repair of damaged alarms leaves them armed", async () => {
  const phone = await started();
  phone.disk.set("alarms", "[{");
  phone.beforeCall = (name) => {
    if (name === "scheduler.scheduleExact") phone.kill();
  };
  void phone.startApp();
  await settled();
  phone.beforeCall = () => {};
  await phone.startApp();
  expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
});

test.each([
  ["ring", (phone) => phone.advance(HOUR_MS).then(() => phone.finishChain())],
  ["miss", (phone) => phone.handset.setTime(Date.parse("2027-01-11T09:00Z"))],
])(
  "a %s that could not be stored is not replayed over a later change",
  async (_what, happen) => {
    const phone = await started();
    phone.handset.failWrites(true);
    await happen(phone);
    await settled();
    phone.handset.failWrites(false);
    await phone.store.set(switchAlarmAtom, "a", true);
    phone.kill();
    await phone.startApp();
    expect(phone.armed()).toEqual(["2027-01-12T07:00Z"]);
  },
);

test("a one-off that times out is off and missed, though its session is lost", async () => {
  const phone = await started();
  await phone.advance(HOUR_MS);
  phone.kill();
  await phone.advance(HOUR_MS);
  phone.disk.set("ringSession", "{");
  await phone.startApp();
  expect(phone.alarms).toMatchObject([{ enabled: false }]);
  expect(phone.journal).toMatchObject([{ outcome: "timedOut" }]);
});

test("after a failed re-arm, each alarm is sent again", async () => {
  const phone = await started();
  await phone.startApp();
  expect(phone.callsTo("scheduler.scheduleExact")).toEqual([]);
  jest.spyOn(phone.handset.scheduler, "rearm").mockRejectedValue(new Error());
  phone.handset.display.resumeApp();
  await settled();
  expect(phone.callsTo("scheduler.scheduleExact")).toHaveLength(1);
});

test("a repair that keeps failing does not bring back a silenced sunrise", async () => {
  const alarms = [anAlarm(), anAlarm({ hour: 9, preAlarmMinutes: 10 })];
  const phone = await FakePhone.started({ alarms });
  phone.disk.set("alarms", JSON.stringify([...phone.alarms, { id: "bad" }]));
  phone.handset.failWrites(true);
  await phone.startApp();
  await phone.advanceTo("2027-01-11T07:00Z");
  await phone.finishChain();

  await phone.advanceTo("2027-01-11T08:50Z");
  await phone.advance(1000);
  expect(phone.sound.kind).toBe("pre");
  await phone.send({ type: "sunriseTapped" });
  expect(phone.sound).toBeNull();
});

test("a nap answered in another zone, on a full disk, does not come back", async () => {
  const phone = await FakePhone.started();
  await phone.act(startNapAtom, 20);
  phone.handset.failWrites(true);
  phone.handset.changeClock({ zone: "America/Sao_Paulo" });
  await phone.advanceTo("2027-01-11T06:20Z");
  await phone.finishChain();
  await phone.advanceTo("2027-01-11T06:30Z");
  expect(phone.sound).toBeNull();
});
