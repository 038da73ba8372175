import { closeDamageNoticeAtom, savedSettingsAtom } from "#/atoms/saved";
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
    expect(phone.trouble.notices).toMatchObject([{ key: "alarms" }]);
  },
);

test.each(["qrCodes", "settings", "journal"])(
  "a damaged %s is backed up, and reported until the notice is closed",
  async (key) => {
    const phone = await FakePhone.started({ [key]: "[1" });
    await phone.startApp();
    expect(phone.trouble.notices).toMatchObject([{ key, lost: null }]);
    await phone.store.get(closeDamageNoticeAtom)();
    await phone.startApp();
    expect(phone.trouble.notices).toEqual([]);
    expect(phone.disk.get(`${key}_backup`)).toBe("[1");
  },
);

const HARD_MATH = { type: "math", difficulty: "hard", problemCount: 5 };
const ROTA = { start: "2027-02-01", length: 8, on: [0] };

test.each([
  [{ preAlarmMinutes: 15 }, { preAlarmMinutes: 0 }],
  [{ enabled: "no" }, { enabled: true }],
  [{ repeatDays: [9] }, { repeatDays: DAILY }],
  [{ dates: ["2027-02-30"] }, { repeatDays: DAILY }],
  [{ rotation: { ...ROTA, on: [8] } }, { repeatDays: DAILY }],
  [{ rotation: ROTA, repeatDays: [3] }, { repeatDays: DAILY }],
  [{ repeatDays: DAILY, spent: true }, { enabled: true }],
  [{ volume: 0, vibrate: false }, { volume: 80 }],
  [{ nextTriggerAt: "+275760-09-13T00:00:00.000Z" }, {}],
  [
    { quests: [hold(4), { type: "dance" }] },
    { quests: [{ holdSeconds: 4 }, HARD_MATH] },
  ],
  [{ quests: [] }, { quests: [HARD_MATH] }],
])("an alarm with %j is kept, and armed", async (bad, mended) => {
  const quests = [hold(9)];
  const phone = await FakePhone.started({
    alarms: [anAlarm({ quests, ...bad })],
  });
  expect(phone.stored("alarms")).toMatchObject([{ quests, ...mended }]);
  expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
  expect(phone.trouble.notices).toMatchObject([{ lost: 0, mended: 1 }]);
});

test("an unknown field is no damage, and survives a save", async () => {
  const phone = await FakePhone.started({
    alarms: [anAlarm({ colour: "red" })],
  });
  await phone.act(saveAlarmAtom, { ...phone.alarms[0], hour: 8 });
  expect(phone.stored("alarms")).toMatchObject([{ hour: 8, colour: "red" }]);
  expect(phone.trouble.notices).toEqual([]);
});

test("repeated damage keeps both the newest backup and the fullest", async () => {
  const phone = new FakePhone();
  for (const damaged of ['[{"id":"a","hour":7', "[{", "["]) {
    phone.disk.set("alarms", damaged);
    await phone.startApp();
  }
  expect(phone.disk.get("alarms_backup")).toBe("[");
  expect(phone.disk.get("alarms_fullest_backup")).toBe('[{"id":"a","hour":7');
});

test("a session that contradicts itself is damage, and its ring can be stopped", async () => {
  const phone = await FakePhone.started({ alarms: [anAlarm()] });
  await phone.advanceTo("2027-01-11T07:00Z");
  const session = { ...phone.stored("ringSession"), alarmId: "another" };
  phone.disk.set("ringSession", JSON.stringify(session));
  await phone.startApp();
  await phone.finishChain();
  expect(phone.sound).toBeNull();
  expect(phone.stored("ringSession_backup")).toEqual(session);
});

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

test("an alarm lost to damage comes back whole from the phone", async () => {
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
  expect(phone.session.alarm.quests).toEqual(alarm.quests);
  expect(phone.trouble.notices).toMatchObject([{ recovered: 1 }]);
  await phone.finishChain();
  expect(phone.sound).toBeNull();
  expect(phone.alarms[0]).toMatchObject({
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
