import { changeCodesAtom, savedSettingsAtom } from "#/atoms/saved";
import { HOUR_MS } from "#/core/time/units";
import { saveAlarmAtom } from "#/features/alarms/services/alarmActions";

import { FakePhone, settled } from "../../fakes/FakePhone";
import { anAlarm, hold } from "../../fakes/records";
import stored from "../../fixtures/stored-1.0.0.json";

/** Returns the way to make reads work again. */
async function startUnableToRead(phone, onlyKey) {
  const get = phone.disk.get.bind(phone.disk);
  const failing = jest.spyOn(phone.disk, "get").mockImplementation((key) => {
    if (onlyKey && key !== onlyKey) return get(key);
    throw new Error("I/O error");
  });
  await phone.startApp();
  return () => failing.mockRestore();
}

test("nothing is cancelled or replaced while reads fail", async () => {
  const phone = await FakePhone.started({ alarms: [anAlarm()] });
  const before = phone.disk.get("alarms");
  const mend = await startUnableToRead(phone);
  expect(phone.trouble.unread).toContain("alarms");
  await expect(phone.act(saveAlarmAtom, anAlarm())).rejects.toThrow("I/O");
  mend();
  expect(phone.disk.get("alarms")).toBe(before);
  expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
});

test("the list shows what the phone holds, until a return to the app reads again", async () => {
  const { settings } = stored;
  const phone = await FakePhone.started({
    alarms: [anAlarm(), anAlarm({ enabled: false })],
    settings,
  });
  const mend = await startUnableToRead(phone);
  expect(phone.alarms).toMatchObject([{ enabled: true }]);
  mend();
  phone.handset.display.resumeApp();
  await settled();
  expect(phone.alarms).toHaveLength(2);
  expect(phone.store.get(savedSettingsAtom)).toEqual(settings);
});

test("a save adds to what could not be read at the start", async () => {
  const [kitchen] = stored.qrCodes;
  const phone = await FakePhone.started({
    alarms: [anAlarm({ id: "old", enabled: false })],
    qrCodes: [kitchen],
  });
  const mend = await startUnableToRead(phone);
  mend();
  await phone.act(saveAlarmAtom, anAlarm({ id: "new" }));
  const hall = { ...kitchen, id: "hall" };
  await phone.store.get(changeCodesAtom)((codes) => [...codes, hall]);
  expect(phone.stored("alarms")).toMatchObject([{ id: "old" }, { id: "new" }]);
  expect(phone.stored("qrCodes")).toEqual([kitchen, hall]);
});

test("on a start by alarm, an unread alarm rings its own chain", async () => {
  const quests = [hold(9), hold(8)];
  const phone = await FakePhone.started({ alarms: [anAlarm({ quests })] });
  phone.kill();
  await phone.advance(HOUR_MS);
  await startUnableToRead(phone);
  expect(phone.session.alarm.quests).toEqual(quests);
});

test("with no chain in the mirror, it takes its own once that is read", async () => {
  const quests = [hold(9), hold(8)];
  const phone = await FakePhone.started({ alarms: [anAlarm({ quests })] });
  phone.kill();
  phone.handset.alarms.state.mirror[0].alarm.definition = "{}";
  await phone.advance(HOUR_MS);
  const mend = await startUnableToRead(phone);
  expect(phone.session.alarm.quests).toHaveLength(1);
  mend();
  await phone.advance(1000);
  expect(phone.session.alarm.quests).toEqual(quests);
});

test.each(["qrCodes", "alarms", "ringSession"])(
  "a read of %s that hangs holds ringing back for under 2 seconds",
  async (hanging) => {
    const phone = await FakePhone.started({ alarms: [anAlarm()] });
    await phone.advance(HOUR_MS);
    phone.extraParts.storage = {
      getItem: (key) =>
        new Promise((resolve) => {
          if (key !== hanging) resolve(phone.disk.get(key) ?? null);
        }),
      setItem: async (key, value) => void phone.disk.set(key, value),
    };
    const starting = phone.startApp();
    await settled();
    await phone.advance(1999);
    await starting;
    await phone.finishChain();
    expect(phone.sound).toBeNull();
  },
);

test("a ring that timed out behind an unread session is missed, and over", async () => {
  const phone = await FakePhone.started({ alarms: [anAlarm()] });
  await phone.advance(HOUR_MS);
  phone.kill();
  await phone.advance(HOUR_MS);
  const mend = await startUnableToRead(phone);
  mend();
  await phone.startApp();
  expect([phone.sound, phone.armed()]).toEqual([null, []]);
  expect(phone.journal).toMatchObject([{ outcome: "timedOut" }]);
});

test("a pause holds while the settings are unread", async () => {
  const pause = { from: "2027-01-11", through: "2027-01-17" };
  const phone = await FakePhone.started({
    alarms: [anAlarm({ repeatDays: [1] })],
    settings: { ...stored.settings, pause },
  });
  await startUnableToRead(phone, "settings");
  expect(phone.armed()).toEqual(["2027-01-18T07:00Z"]);
});

test("history is not migrated into a journal that is unread", async () => {
  const phone = new FakePhone({ alarms: [stored.alarms[2]], zone: "CET" });
  (await startUnableToRead(phone, "journal"))();
  await phone.startApp();
  expect(phone.journal).toMatchObject([{ outcome: "missed" }]);
});
