import { nextRingAtom } from "#/atoms/alarms";
import { toastAtom } from "#/atoms/toast";
import { HOUR_MS } from "#/core/time/units";
import {
  claimRoomAtom,
  deleteAlarmAtom,
  saveAlarmAtom,
  switchAlarmAtom,
} from "#/features/alarms/services/alarmActions";
import { startTestAtom } from "#/features/settings/services/testAlarm";

import { FakePhone } from "../../fakes/FakePhone";
import { anAlarm } from "../../fakes/records";

const phoneWith = (fields, now) =>
  FakePhone.started({ now, alarms: [anAlarm({ id: "a", ...fields })] });
const toastOn = (phone) => phone.store.get(toastAtom);

function undo(phone) {
  const { action } = toastOn(phone);
  phone.store.set(toastAtom, null);
  return action.onPress();
}

test("Undo leaves an alarm that was off, off", async () => {
  const phone = await phoneWith({ enabled: false });
  await phone.act(deleteAlarmAtom, "a");
  await undo(phone);
  expect(phone.alarms).toMatchObject([{ enabled: false }]);
  expect(phone.armed()).toEqual([]);
});

test("Undo owes no ring for a time that passed while the alarm was deleted", async () => {
  const phone = await phoneWith({}, "2027-01-11T06:59:58Z");
  await phone.act(deleteAlarmAtom, "a");
  await phone.advance(5000);
  await undo(phone);
  expect([phone.sound, phone.armed()]).toEqual([null, ["2027-01-12T07:00Z"]]);
});

describe("with several deletes", () => {
  const labelsOn = (phone) => phone.stored("alarms").map(({ label }) => label);
  async function afterDeleting(...ids) {
    const alarms = ["Gym", "Class"].map((label, minute) =>
      anAlarm({ id: label, label, minute }),
    );
    const phone = await FakePhone.started({ alarms });
    for (const id of ids) await phone.act(deleteAlarmAtom, id);
    return phone;
  }

  test("Undo restores all that went while its toast was up", async () => {
    const phone = await afterDeleting("Gym", "Class");
    expect(toastOn(phone).text).toBe("Deleted 2 alarms");
    await undo(phone);
    expect(labelsOn(phone)).toEqual(["Gym", "Class"]);
    expect(phone.armed()).toEqual(["2027-01-11T07:00Z", "2027-01-11T07:01Z"]);
  });

  test("Undo leaves one whose own toast had gone", async () => {
    const phone = await afterDeleting("Gym");
    phone.store.set(toastAtom, null);
    await phone.act(deleteAlarmAtom, "Class");
    expect(toastOn(phone).text).toBe("Deleted Class");
    await undo(phone);
    expect(labelsOn(phone)).toEqual(["Class"]);
  });

  test("an Undo that cannot be written is offered again", async () => {
    const phone = await afterDeleting("Gym", "Class");
    phone.handset.failWrites(true);
    await undo(phone);
    expect(toastOn(phone).text).toMatch("Couldn’t save");
    expect(phone.armed()).toEqual([]);
    phone.handset.failWrites(false);
    await undo(phone);
    expect(labelsOn(phone)).toEqual(["Gym", "Class"]);
    expect(phone.armed()).toHaveLength(2);
  });

  test("a delete that cannot be written keeps the earlier one's Undo", async () => {
    const phone = await afterDeleting("Gym");
    phone.handset.failWrites(true);
    await phone.act(deleteAlarmAtom, "Class");
    expect(toastOn(phone).text).toMatch("Couldn’t save");
    phone.handset.failWrites(false);
    await undo(phone);
    expect(labelsOn(phone)).toEqual(["Class", "Gym"]);
  });
});

describe("Save", () => {
  const saved = async (fields, ...extras) => {
    const phone = await FakePhone.started();
    await phone.act(saveAlarmAtom, anAlarm(fields), ...extras);
    return phone;
  };

  test("says when the alarm rings", async () => {
    const phone = await saved({ hour: 5, minute: 30 });
    expect(toastOn(phone).text).toMatch(/23 h 30 min.*Tomorrow, 05:30/);
  });

  test("drops skips, moves and dates that are long over", async () => {
    const phone = await saved({
      repeatDays: [1],
      dates: ["2026-12-24", "2027-02-02"],
      skips: ["2027-01-04", "2027-01-18"],
      moves: { "2026-12-28": "09:00", "2027-01-25": "08:00" },
    });
    const [{ dates, skips, moves }] = phone.stored("alarms");
    expect([dates, skips, moves]).toEqual([
      ["2027-02-02"],
      ["2027-01-18"],
      { "2027-01-25": "08:00" },
    ]);
  });

  test("never turns a dated alarm into a one-off", async () => {
    const phone = await saved({ dates: ["2026-12-24"] });
    expect(phone.alarms).toMatchObject([{ dates: ["2026-12-24"] }]);
    expect(phone.armed()).toEqual([]);
  });

  test("can make an alarm that goes once it is answered", async () => {
    const phone = await saved({}, { disposable: true });
    await phone.advance(HOUR_MS);
    await phone.finishChain();
    expect(phone.stored("alarms")).toEqual([]);
  });
});

test("switching on arms today's usual time, after a moved ring is over", async () => {
  const phone = await phoneWith({ moves: { "2027-01-11": "06:15" } });
  await phone.advanceTo("2027-01-11T06:15Z");
  await phone.finishChain();
  await phone.act(switchAlarmAtom, "a", true);
  expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
});

test("the countdown is to the soonest alarm that is on", async () => {
  const phone = await FakePhone.started({
    alarms: [anAlarm({ hour: 5 }), anAlarm({ id: "a" }), anAlarm({ hour: 9 })],
  });
  expect(phone.store.get(nextRingAtom)).toBe(Date.parse("2027-01-11T07:00Z"));
  await phone.act(switchAlarmAtom, "a", false);
  expect(phone.store.get(nextRingAtom)).toBe(Date.parse("2027-01-11T09:00Z"));
});

describe("the limit of 200", () => {
  const phoneHolding = (length) =>
    FakePhone.started({ alarms: Array.from({ length }, () => anAlarm()) });

  test("refuses one more, with the reason", async () => {
    const phone = await phoneHolding(200);
    expect(phone.store.set(claimRoomAtom)).toBe(false);
    expect(toastOn(phone).text).toMatch("200");
  });

  test("does not count the test alarm", async () => {
    const phone = await phoneHolding(199);
    await phone.act(startTestAtom);
    expect(phone.store.set(claimRoomAtom)).toBe(true);
  });

  test("is named when an Undo has taken the place that Save needs", async () => {
    const phone = await phoneHolding(200);
    await phone.act(deleteAlarmAtom, phone.alarms[0].id);
    expect(phone.store.set(claimRoomAtom)).toBe(true);
    await undo(phone);

    expect(await phone.store.set(saveAlarmAtom, anAlarm())).toBe(false);
    expect(toastOn(phone).text).toMatch("200");
    expect(phone.stored("alarms")).toHaveLength(200);
  });
});
