import { anAlarm } from "../fakes/records";
import { expect, test } from "./phone";

test("an assistant sets an alarm, is refused, and opens the editor", async ({
  phone,
}) => {
  await phone.start();
  await phone.call("askForAlarm", { hour: 6, minutes: 30, message: "Gym" });
  await expect(phone.text(/^Rings in 30 min/)).toBeVisible();
  await expect(phone.text("Gym").first()).toBeVisible();

  await phone.call("askForAlarm", { hour: 25 });
  await expect(phone.text("The hour must be from 0 to 23")).toBeVisible();

  await phone.call("askForAlarm", { message: "Market", days: [1] });
  await expect(phone.field("Label")).toHaveValue("Market");
  await phone.tap("Save");
  await expect
    .poll(() => phone.armed())
    .toEqual(["2027-01-11T06:30Z", "2027-01-17T07:00Z"]);
});

test("requests during a ring outlast a kill, and are applied once", async ({
  phone,
}) => {
  await phone.start({ alarms: [anAlarm()] });
  await phone.ring();
  await phone.call("askForAlarm", { hour: 9 });
  await phone.call("askForAlarm", { message: "Market" });
  await phone.kill();
  await phone.tap("Start quest");
  expect(await phone.armed()).toEqual(["2027-01-11T09:00Z"]);

  await phone.hold();
  await phone.tap("Done");
  await expect(phone.field("Label")).toHaveValue("Market");

  await phone.kill();
  await expect(phone.text("09:00").first()).toBeVisible();
  await expect(phone.field("Label")).toBeHidden();
  expect(await phone.stored("alarms")).toHaveLength(2);
});
