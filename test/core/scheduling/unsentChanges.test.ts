// A change that the phone refuses leaves it ringing by the alarm's older copy.
import {
  saveAlarmAtom,
  switchAlarmAtom,
} from "#/features/alarms/services/alarmActions";
import { moveRingAtom } from "#/features/alarms/services/dayActions";
import { soonestRingAtom } from "#/features/alarms/services/week";

import { FakePhone, settled } from "../../fakes/FakePhone";
import { anAlarm } from "../../fakes/records";

async function refusingPhone() {
  const phone = await FakePhone.started({ alarms: [anAlarm({ id: "a" })] });
  const refusal = jest
    .spyOn(phone.handset.scheduler, "scheduleExact")
    .mockRejectedValue(new Error());
  async function recover() {
    refusal.mockRestore();
    phone.kill();
    await phone.startApp();
  }
  async function setTime(iso) {
    phone.handset.setTime(Date.parse(iso));
    await settled();
  }
  return { phone, recover, setTime };
}

test("a corrected clock switches a one-off back on, though its save was refused", async () => {
  const { phone, recover, setTime } = await refusingPhone();
  await phone.act(saveAlarmAtom, { ...phone.alarms[0], label: "Exam" });
  await setTime("2027-01-11T12:00Z");
  expect(phone.alarms[0].enabled).toBe(false);

  await setTime("2027-01-11T06:00Z");
  await recover();
  expect(phone.alarms).toMatchObject([{ label: "Exam", enabled: true }]);
  expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
});

test("a corrected clock leaves off a one-off that the user switched off", async () => {
  const { phone, recover, setTime } = await refusingPhone();
  await setTime("2027-01-11T12:00Z");
  await phone.act(switchAlarmAtom, "a", true);
  await phone.act(switchAlarmAtom, "a", false);
  await setTime("2027-01-11T06:00Z");
  await recover();
  expect([phone.alarms[0].enabled, phone.armed()]).toEqual([false, []]);
});

test("a one-off rings at its moved time, though the refused move let it ring sooner", async () => {
  const { phone, recover } = await refusingPhone();
  const ring = phone.store.get(soonestRingAtom);
  await phone.act(moveRingAtom, ring, { hour: 9, minute: 30 });
  await phone.advanceTo("2027-01-11T07:00Z");
  await phone.finishChain();
  await recover();

  await phone.advanceTo("2027-01-11T09:30Z");
  expect(phone.sound).toMatchObject({ kind: "main" });
  await phone.finishChain();
  expect([phone.alarms[0].enabled, phone.armed()]).toEqual([false, []]);
});
