import { refusedAlarmIdsAtom } from "#/atoms/alarms";
import { toastAtom } from "#/atoms/toast";
import { HOUR_MS } from "#/core/time/units";
import {
  deleteAlarmAtom,
  saveAlarmAtom,
  switchAlarmAtom,
} from "#/features/alarms/services/alarmActions";
import { definitionOf } from "#/models/Alarm";
import { FIRST_SETTINGS } from "#/models/Settings";

import { FakePhone, settled } from "../../fakes/FakePhone";
import { anAlarm } from "../../fakes/records";

const schedulingCalls = (phone) =>
  phone.process.calls
    .splice(0)
    .map(({ name }) => name)
    .filter((name) => /scheduleExact|cancel|rearm/.test(name));

test("a Monday alarm saved on a Wednesday is armed for Monday", async () => {
  const phone = await FakePhone.started({ now: "2027-01-13T06:00Z" });
  await phone.act(saveAlarmAtom, anAlarm({ id: "a", repeatDays: [1] }));
  expect(phone.armed()).toEqual(["2027-01-18T07:00Z"]);
  expect(phone.stored("alarms")).toMatchObject([
    {
      nextTriggerAt: "2027-01-18T07:00:00.000Z",
      nativeRequestIds: ["a:main"],
    },
  ]);
});

test("an old disabled alarm is armed for its next occurrence when switched on", async () => {
  const alarm = anAlarm({
    enabled: false,
    nextTriggerAt: "2026-03-01T07:00:00.000Z",
  });
  const phone = await FakePhone.started({ alarms: [alarm] });
  await phone.act(switchAlarmAtom, alarm.id, true);
  expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
  await phone.act(switchAlarmAtom, alarm.id, false);
  expect(phone.armed()).toEqual([]);
});

test("07:15 with a sunrise, edited to 08:15, leaves nothing at the old times", async () => {
  const alarm = anAlarm({ minute: 15, preAlarmMinutes: 10 });
  const phone = await FakePhone.started({ alarms: [alarm] });
  await phone.act(saveAlarmAtom, { ...alarm, hour: 8 });
  expect(phone.armed("pre")).toEqual(["2027-01-11T08:05Z"]);
  expect(phone.armed()).toEqual(["2027-01-11T08:15Z"]);
});

test("deleting cancels at once, and Undo restores the alarm whole", async () => {
  const phone = await FakePhone.started({
    alarms: [anAlarm({ id: "a", preAlarmMinutes: 20 })],
  });
  const before = phone.stored("alarms");
  await phone.act(deleteAlarmAtom, "a");
  expect([...phone.armed(), ...phone.armed("pre")]).toEqual([]);

  phone.store.get(toastAtom).action.onPress();
  await settled();
  expect(phone.stored("alarms").map(definitionOf)).toEqual(
    before.map(definitionOf),
  );
  expect(phone.armed("pre")).toEqual(["2027-01-11T06:40Z"]);
});

test("a failed write schedules and shows nothing", async () => {
  const phone = await FakePhone.started();
  phone.handset.failWrites(true);
  await expect(phone.act(saveAlarmAtom, anAlarm())).rejects.toThrow("full");
  expect([phone.armed(), phone.alarms]).toEqual([[], []]);
});

test("a refused request marks its row, and is retried at the next start even if overdue", async () => {
  const phone = await FakePhone.started();
  jest
    .spyOn(phone.handset.scheduler, "scheduleExact")
    .mockRejectedValueOnce(new Error())
    .mockRejectedValueOnce(new Error());
  await phone.act(saveAlarmAtom, anAlarm({ id: "a" }));
  expect(phone.store.get(refusedAlarmIdsAtom)).toEqual(["a"]);

  phone.kill();
  await phone.advanceTo("2027-01-11T07:10Z");
  await phone.startApp();
  expect(phone.store.get(refusedAlarmIdsAtom)).toEqual([]);
  expect(phone.session.state).toBe("ringing");
});

test("only the difference is sent, and a return to the app makes one call", async () => {
  const phone = await FakePhone.started({
    alarms: [anAlarm({ id: "a" }), anAlarm(), anAlarm()],
  });
  schedulingCalls(phone);
  await phone.act(switchAlarmAtom, "a", false);
  expect(schedulingCalls(phone)).toEqual(["scheduler.cancel"]);
  phone.handset.display.resumeApp();
  await settled();
  expect(schedulingCalls(phone)).toEqual(["scheduler.rearm"]);
});

test("saving turns an alarm on: it is written, then scheduled, then shown", async () => {
  const alarm = anAlarm({ enabled: false });
  const phone = await FakePhone.started({ alarms: [alarm] });
  const isOn = () => ({
    stored: phone.stored("alarms")[0].enabled,
    shown: phone.alarms[0].enabled,
  });
  let whenScheduled;
  phone.process.beforeCall = (name) => {
    if (name === "scheduler.scheduleExact") whenScheduled = isOn();
  };
  await phone.act(saveAlarmAtom, alarm);
  expect(whenScheduled).toEqual({ stored: true, shown: false });
  expect(isOn()).toEqual({ stored: true, shown: true });
});

test.each([
  { label: "Gym" },
  { repeatDays: [1] },
  { soundId: "siren" },
  { volume: 35 },
  { vibrate: false },
  { volumeLock: true },
])("%j reaches the phone, though the trigger stays", async (change) => {
  const alarm = anAlarm();
  const phone = await FakePhone.started({ alarms: [alarm] });
  await phone.act(saveAlarmAtom, { ...alarm, ...change });
  const [{ alarm: copy }] = phone.handset.alarms.state.mirror;
  const [soundId] = copy.sounds;
  expect({ ...copy, soundId, repeatDays: copy.cycle.on }).toMatchObject(change);
});

test("a refused cancel marks its row, and is retried on return", async () => {
  const phone = await FakePhone.started({ alarms: [anAlarm({ id: "a" })] });
  jest
    .spyOn(phone.handset.scheduler, "cancel")
    .mockRejectedValueOnce(new Error())
    .mockRejectedValueOnce(new Error());
  await phone.act(switchAlarmAtom, "a", false);
  expect(phone.store.get(refusedAlarmIdsAtom)).toEqual(["a"]);

  phone.handset.display.resumeApp();
  await settled();
  expect([phone.store.get(refusedAlarmIdsAtom), phone.armed()]).toEqual([
    [],
    [],
  ]);
});

test.each([
  ["siren", "siren"],
  ["bugle", "pulse"],
])(
  "with %s as the default, an unknown sound plays %s",
  async (defaultSoundId, file) => {
    const phone = await FakePhone.started({
      alarms: [anAlarm({ soundId: "gong" })],
      settings: { ...FIRST_SETTINGS, defaultSoundId },
    });
    await phone.advance(HOUR_MS);
    expect(phone.sound.file).toBe(file);
  },
);

test("an alarm that has not moved stays the same object, so its row is not redrawn", async () => {
  const phone = await FakePhone.started({
    alarms: [anAlarm(), anAlarm({ id: "a" })],
  });
  const [untouched] = phone.alarms;
  await phone.act(switchAlarmAtom, "a", false);
  phone.handset.display.resumeApp();
  await settled();
  expect(phone.alarms[0]).toBe(untouched);
});

test("an alarm whose request armed and then rejected is silent once deleted", async () => {
  const phone = await FakePhone.started();
  const { scheduler } = phone.handset;
  const arm = scheduler.scheduleExact.bind(scheduler);
  scheduler.scheduleExact = (...values) =>
    arm(...values).then(() => Promise.reject(new Error("Too late")));
  await phone.act(saveAlarmAtom, anAlarm({ id: "a" }));
  await phone.act(deleteAlarmAtom, "a");
  phone.kill();
  await phone.advance(HOUR_MS);
  expect(phone.sound).toBeNull();
});

test("a deleted alarm that the phone will not cancel is silenced as it fires", async () => {
  const phone = await FakePhone.started({
    alarms: [anAlarm({ id: "a", preAlarmMinutes: 30 })],
  });
  jest.spyOn(phone.handset.scheduler, "cancel").mockRejectedValue(new Error());
  await phone.act(deleteAlarmAtom, "a");
  await phone.startApp();
  await phone.advance(HOUR_MS - 1);
  expect(phone.sound).toBeNull();
  await phone.advance(1);
  expect([phone.sound, phone.session, phone.journal]).toEqual([null, null, []]);
});

test("a refused request is retried unasked", async () => {
  const phone = await FakePhone.started();
  jest
    .spyOn(phone.handset.scheduler, "scheduleExact")
    .mockRejectedValueOnce(new Error())
    .mockRejectedValueOnce(new Error());
  await phone.act(saveAlarmAtom, anAlarm());
  await phone.advance(1000);
  expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
});

test("a write that hangs fails after 10 seconds, and blocks no later one", async () => {
  const phone = new FakePhone();
  const setItem = jest.fn(
    async (key, value) => void phone.disk.set(key, value),
  );
  const getItem = async (key) => phone.disk.get(key) ?? null;
  phone.extraParts.storage = { getItem, setItem };
  await phone.startApp();
  setItem.mockReturnValueOnce(new Promise(() => {}));
  const saving = phone.act(saveAlarmAtom, anAlarm()).catch(String);
  await settled();
  await phone.advance(10_000);
  expect(await saving).toMatch("No answer");
  await phone.act(saveAlarmAtom, anAlarm({ hour: 9 }));
  expect(phone.armed()).toEqual(["2027-01-11T09:00Z"]);
});

test("a request that fails once is armed without waiting for a timer", async () => {
  const phone = await FakePhone.started();
  jest
    .spyOn(phone.handset.scheduler, "scheduleExact")
    .mockRejectedValueOnce(new Error());
  await phone.act(saveAlarmAtom, anAlarm());
  expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
});
