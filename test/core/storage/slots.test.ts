import { savedSettingsAtom, storageDamagedAtom } from "#/atoms/saved";
import {
  deleteAlarmAtom,
  saveAlarmAtom,
} from "#/features/alarms/services/alarmActions";
import { FIRST_SETTINGS } from "#/models/Settings";

import { FakePhone } from "../../fakes/FakePhone";
import { anAlarm, DAILY, hold } from "../../fakes/records";

test.each(['[{"id":"a","hour"', "null", "{}", '[{"id":"a"}]', ""])(
  "alarms holding '%s' starts empty, keeps a backup and says so",
  async (alarms) => {
    const phone = await FakePhone.started({ alarms });
    expect(phone.alarms).toEqual([]);
    expect(phone.disk.get("alarms_backup")).toBe(alarms);
    expect(phone.store.get(storageDamagedAtom)).toBe(true);
  },
);

test.each(["qrCodes", "settings", "ringSession"])(
  "a damaged %s is backed up and reported once",
  async (key) => {
    const phone = await FakePhone.started({ [key]: "[1" });
    expect(phone.store.get(storageDamagedAtom)).toBe(true);
    await phone.startApp();
    expect(phone.store.get(storageDamagedAtom)).toBe(false);
    expect(phone.disk.get(`${key}_backup`)).toBe("[1");
  },
);

test("one bad record or field does not cost the good ones", async () => {
  const phone = await FakePhone.started({
    alarms: [anAlarm({ hour: 25 }), anAlarm({ label: "Good" })],
    settings: {
      defaultQuests: [],
      defaultSoundId: "siren",
      onboardingDone: true,
    },
  });
  expect(phone.alarms).toMatchObject([{ label: "Good" }]);
  expect(phone.store.get(savedSettingsAtom)).toEqual({
    ...FIRST_SETTINGS,
    defaultSoundId: "siren",
    onboardingDone: true,
  });
});

test("a one-off whose trigger cannot be read is armed again", async () => {
  const alarm = anAlarm({
    id: "a",
    nextTriggerAt: "soon",
    nativeRequestIds: ["a:main"],
    rungOccurrences: ["2027-01-04T07:00"],
  });
  const phone = await FakePhone.started({ alarms: [alarm] });
  expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
});

test("an alarm lost to damage stays armed, rings the default chain and rejoins the list", async () => {
  const alarm = anAlarm({
    label: "Shift",
    repeatDays: DAILY,
    quests: [hold(9)],
  });
  const phone = await FakePhone.started({ alarms: [alarm] });
  phone.disk.set("alarms", "[{");
  await phone.startApp();
  await phone.act(saveAlarmAtom, anAlarm({ hour: 9 }));
  await phone.startApp();
  expect(phone.armed()).toEqual(["2027-01-11T07:00Z", "2027-01-11T09:00Z"]);

  await phone.advanceTo("2027-01-11T07:00Z");
  expect(phone.session.alarm.quests).toEqual(FIRST_SETTINGS.defaultQuests);
  await phone.finishChain();
  expect(phone.sound).toBeNull();
  expect(phone.alarms[1]).toMatchObject({
    label: "Shift",
    repeatDays: DAILY,
    enabled: true,
  });
});

test("an alarm that has rejoined the list stays deleted once it is deleted", async () => {
  const phone = await FakePhone.started({
    alarms: [anAlarm({ id: "a", repeatDays: DAILY })],
  });
  phone.disk.set("alarms", "[{");
  await phone.startApp();
  await phone.advanceTo("2027-01-11T07:00Z");
  await phone.act(deleteAlarmAtom, "a");
  await phone.startApp();
  expect([phone.alarms, phone.armed()]).toEqual([[], []]);
});

test("a damaged value is not replaced until it is backed up", async () => {
  const phone = new FakePhone({ alarms: "[{" });
  const set = phone.disk.set.bind(phone.disk);
  jest.spyOn(phone.disk, "set").mockImplementation((key, value) => {
    if (key === "alarms_backup") throw new Error("I/O error");
    return set(key, value);
  });
  await phone.startApp();
  await expect(phone.act(saveAlarmAtom, anAlarm())).rejects.toThrow("I/O");
  expect(phone.disk.get("alarms")).toBe("[{");
});

test("a second record with the same id goes to the backup", async () => {
  const alarms = [anAlarm({ id: "a" }), anAlarm({ id: "a", hour: 9 })];
  const phone = await FakePhone.started({ alarms });
  expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
  expect(phone.stored("alarms_backup")).toEqual(alarms);
});

test("a session whose alarm is gone resumes within the default chain", async () => {
  const phone = await FakePhone.started({
    ringSession: {
      id: "ring",
      alarmId: "gone",
      startedAt: "2027-01-11T05:55:00.000Z",
      state: "questing",
      currentStep: 3,
      volumeLowerAttempts: 0,
    },
  });
  expect(phone.session).toMatchObject({
    currentStep: 0,
    alarm: { quests: FIRST_SETTINGS.defaultQuests },
  });
  expect(phone.sound).not.toBeNull();
  await phone.finishChain();
  expect(phone.sound).toBeNull();
});
