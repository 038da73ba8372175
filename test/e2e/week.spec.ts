import { anAlarm } from "../fakes/records";
import { expect, test } from "./phone";

const MONDAY_EVENING = {
  now: "2027-01-11T21:48Z",
  alarms: [anAlarm({ label: "Work", repeatDays: [1, 2, 3, 4, 5] })],
};

const expectArmed = (phone, ...times) =>
  expect.poll(() => phone.armed()).toEqual(times);

test("one tap skips tomorrow, a double tap no more, and Undo makes it ring", async ({
  phone,
}) => {
  await phone.start(MONDAY_EVENING);
  await expect(phone.text("Tomorrow, 07:00 · Work")).toBeVisible();
  await phone.button("Skip").dblclick({ delay: 60 });
  await expect(phone.text(/^Skips Tue 12 Jan$/)).toBeVisible();
  await expect(phone.button("Tuesday 12 January, skipped")).toBeVisible();
  await expectArmed(phone, "2027-01-13T07:00Z");
  await phone.tap("Undo");
  await expectArmed(phone, "2027-01-12T07:00Z");
  await phone.ring();
  await expect(phone.button("Start quest")).toBeVisible();
});

test("two taps start a nap, which is listed until it is over", async ({
  phone,
}) => {
  await phone.start();
  await phone.tap("Nap");
  await phone.tap(/^20 min/);
  await expect(phone.text("Nap · Rings in 20 min")).toBeVisible();
  await phone.startQuest();
  await phone.hold();
  await phone.tap("Done");
  await expect(phone.text("No alarms yet")).toBeVisible();
});

test("three taps pause a week, four any length, and one resumes", async ({
  phone,
}) => {
  await phone.start(MONDAY_EVENING);
  await phone.tap(/^Tuesday 12/);
  await phone.tap(/^Pause from this day/);
  await phone.tap("Pause");
  await expect(phone.text("Paused Tue 12 Jan – Mon 18 Jan")).toHaveCount(2);
  await expectArmed(phone, "2027-01-19T07:00Z");

  await phone.tap("Friday 15 January, paused");
  await phone.tap(/^Pause from this day/);
  await phone.tap("Wednesday 27 January");
  await phone.tap("Pause");
  await expectArmed(phone, "2027-01-28T07:00Z");

  await phone.tap("Resume");
  await expectArmed(phone, "2027-01-12T07:00Z");
});

test("the day sheet moves, skips, restores and adds", async ({
  phone,
  page,
}) => {
  await phone.start({ ...MONDAY_EVENING, now: "2027-01-11T06:00Z" });
  await phone.tap("Today, 07:00");
  await phone.tap("Move Work");
  await phone.field("Hour").fill("05");
  await phone.tap("Move");
  await expect(page.getByRole("alert")).toContainText("That time has passed");
  await phone.field("Hour").fill("09");
  await phone.call("failWrites", true);
  await phone.tap("Move");
  await expect(page.getByRole("alert")).toContainText("Couldn’t save");
  await phone.call("failWrites", false);
  await phone.tap("Move");
  await expect(phone.text("Moved from 07:00")).toBeVisible();
  await phone.tap("Skip Work");
  await expectArmed(phone, "2027-01-12T07:00Z");
  await phone.tap("Restore Work");
  await expectArmed(phone, "2027-01-11T09:00Z");
  await phone.tap("Close");

  await phone.tap("Saturday 16 January, no alarm");
  await phone.tap("Add an alarm for this day");
  await phone.tap("Save");
  await expectArmed(phone, "2027-01-11T09:00Z", "2027-01-16T07:00Z");
});

test("switching on an alarm whose date is over asks for a new one", async ({
  phone,
  page,
}) => {
  await phone.start({
    alarms: [anAlarm({ label: "Exam", dates: ["2027-01-04"], enabled: false })],
  });
  await page.getByRole("switch", { name: "Exam" }).click();
  await phone.tap("Wednesday 20 January");
  await phone.tap("Done");
  await phone.tap("Save");
  await expect(phone.text("Exam · Wed 20 Jan")).toBeVisible();
  await expectArmed(phone, "2027-01-20T07:00Z");
});
