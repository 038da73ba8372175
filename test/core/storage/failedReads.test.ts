import {
  changeCodesAtom,
  savedSettingsAtom,
  storageDamagedAtom,
} from "#/atoms/saved";
import { DAY_MS, HOUR_MS } from "#/core/time/units";
import { saveAlarmAtom } from "#/features/alarms/services/alarmActions";
import { FIRST_SETTINGS } from "#/models/Settings";

import { FakePhone, settled } from "../../fakes/FakePhone";
import { anAlarm, DAILY, hold } from "../../fakes/records";
import stored from "../../fixtures/stored-1.0.0.json";

/** Returns the way to make reads work again. */
async function startUnableToRead(phone) {
  const failing = jest.spyOn(phone.disk, "get").mockImplementation(() => {
    throw new Error("I/O error");
  });
  await phone.startApp();
  return () => failing.mockRestore();
}

test("nothing is cancelled or replaced while reads fail", async () => {
  const phone = await FakePhone.started({ alarms: [anAlarm()] });
  const before = phone.disk.get("alarms");
  const mend = await startUnableToRead(phone);
  expect(phone.store.get(storageDamagedAtom)).toBe(true);
  await expect(phone.act(saveAlarmAtom, anAlarm())).rejects.toThrow("I/O");
  mend();
  expect(phone.disk.get("alarms")).toBe(before);
  expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
});

test("a return to the app reads again", async () => {
  const { settings } = stored;
  const phone = await FakePhone.started({ alarms: [anAlarm()], settings });
  const mend = await startUnableToRead(phone);
  expect(phone.alarms).toEqual([]);
  mend();
  phone.handset.display.resumeApp();
  await settled();
  expect(phone.alarms).toHaveLength(1);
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

test("an unread alarm rings the default chain, and keeps its own", async () => {
  const quests = [hold(9)];
  const phone = await FakePhone.started({
    alarms: [anAlarm({ repeatDays: DAILY, quests })],
  });
  const mend = await startUnableToRead(phone);
  mend();
  await phone.advance(HOUR_MS);
  expect(phone.session.alarm.quests).toEqual(FIRST_SETTINGS.defaultQuests);
  await phone.finishChain();
  await phone.advance(DAY_MS);
  expect(phone.session.alarm.quests).toEqual(quests);
});

test("a ring that timed out behind an unread session is missed, and over", async () => {
  const phone = await FakePhone.started({ alarms: [anAlarm()] });
  await phone.advance(HOUR_MS);
  phone.kill();
  await phone.advance(HOUR_MS);
  const mend = await startUnableToRead(phone);
  mend();
  await phone.startApp();
  expect([phone.sound, phone.armed()]).toEqual([null, []]);
  expect(phone.alarms[0].missedAt).toBe("2027-01-11T07:00:00.000Z");
});
