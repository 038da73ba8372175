import { HOUR_MS } from "#/core/time/units";
import { deleteAlarmAtom } from "#/features/alarms/services/alarmActions";

import { FakePhone } from "../../fakes/FakePhone";
import { anAlarm } from "../../fakes/records";
import { ringingPhone } from "../../fakes/ringingPhone";

// Without the phone's timers, the app falls back on JavaScript's own.
beforeAll(() => jest.useFakeTimers({ doNotFake: ["setImmediate"] }));

const failing =
  (call, times = Infinity) =>
  (name) => {
    if (name === call && times-- > 0) throw new Error("Broken");
  };

test.each([
  "clock.now",
  "clock.monotonic",
  "clock.offsetAt",
  "clock.after",
  "clock.uses24Hours",
  "clock.firstWeekday",
  "clock.onChange",
  "permissions.granted",
  "display.showOverLockScreen",
  "display.onVisibilityChange",
  "storage.getItem",
  "storage.setItem",
  "scheduler.canScheduleExact",
  "scheduler.onChange",
  "scheduler.ringStatus",
  "scheduler.mirror",
  "scheduler.rearm",
  "scheduler.setIdleDeadline",
  "scheduler.acknowledge",
])(
  "if %s throws, a start by alarm still rings and can be finished",
  async (call) => {
    const phone = await FakePhone.started({ alarms: [anAlarm()] });
    phone.kill();
    await phone.advance(HOUR_MS);
    phone.beforeCall = failing(call);
    await phone.startApp();
    expect(phone.session.state).toBe("ringing");
    await phone.finishChain();
    expect([phone.session.state, phone.sound]).toEqual(["dismissed", null]);
    expect(phone.logged[0].cause.message).toBe("Broken");
    await phone.send({ type: "closed" });
    expect(phone.session).toBeNull();
  },
);

test.each([
  [1, 0],
  [5, 4000],
])("a stop that throws %i times has worked within %i ms", async (times, ms) => {
  const phone = await ringingPhone();
  phone.process.beforeCall = failing("scheduler.stopRinging", times);
  await phone.finishChain();
  await phone.advance(ms);
  expect([phone.session.state, phone.sound]).toEqual(["dismissed", null]);
});

test("a stop that never worked is given again by the next process", async () => {
  const phone = await ringingPhone();
  phone.process.beforeCall = failing("scheduler.stopRinging");
  await phone.finishChain();
  await phone.startApp();
  expect(phone.sound).toBeNull();
});

test.each(["scheduler.mirror", "scheduler.ringStatus"])(
  "if %s throws, alarms are still armed and cancelled",
  async (call) => {
    const phone = new FakePhone({ alarms: [anAlarm({ id: "a" })] });
    phone.beforeCall = failing(call);
    await phone.startApp();
    expect(phone.armed()).toHaveLength(1);
    await phone.act(deleteAlarmAtom, "a");
    expect(phone.armed()).toEqual([]);
  },
);
