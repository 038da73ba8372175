import { MINUTE_MS } from "#/core/time/units";

import { FakePhone } from "../fakes/FakePhone";
import { anAlarm } from "../fakes/records";

test("a ring that the native hold stopped is recorded, and does not come back with the app", async () => {
  const alarm = anAlarm();
  const phone = await FakePhone.started({ alarms: [alarm] });
  await phone.advanceTo("2027-01-11T07:00Z");
  await phone.send({ type: "questStarted" });
  phone.kill();

  // The stand-in has no native screen. Kotlin's event differs by this flag alone.
  phone.handset.scheduler.stopRinging(alarm.id, 0);
  phone.handset.alarms.state.events.at(-1).lastResort = true;
  await phone.advance(MINUTE_MS);
  await phone.startApp();

  expect(phone.sound).toBeNull();
  expect(phone.callsTo("scheduler.startRinging")).toEqual([]);
  expect(phone.stored("journal")).toMatchObject([{ lastResort: true }]);
});
