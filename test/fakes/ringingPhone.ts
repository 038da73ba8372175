import { FakePhone } from "./FakePhone";
import { anAlarm } from "./records";

/** A phone at 07:00 with one alarm for each set of fields, or a plain one. */
export async function ringingPhone(...fields) {
  const phone = await FakePhone.started({
    alarms: (fields.length ? fields : [{}]).map(anAlarm),
  });
  await phone.advanceTo("2027-01-11T07:00Z");
  return phone;
}
