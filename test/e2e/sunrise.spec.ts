import { anAlarm } from "../fakes/records";
import { expect, test } from "./phone";

test.use({ reducedMotion: "no-preference" });

const alarms = [anAlarm({ label: "Gym", preAlarmMinutes: 20 })];

test("check 9: a 10-minute sunrise starts at T−10, and the alarm rings at T", async ({
  phone,
  page,
}) => {
  await phone.start();
  await phone.tap("Add alarm");
  await page
    .getByRole("radiogroup", { name: "Sunrise" })
    .getByRole("radio", { name: "10 min" })
    .click();
  await phone.tap("Save");
  await expect.poll(() => phone.armed("pre")).toEqual(["2027-01-11T06:50Z"]);
  await phone.call("lock");

  await phone.advanceTo("2027-01-11T06:49:55Z");
  expect((await phone.state()).sound).toBeNull();
  await phone.advanceTo("2027-01-11T06:50Z");
  await expect(phone.text("Your alarm rings in 10 min")).toBeVisible();
  expect((await phone.state()).sound).toEqual({ kind: "pre", volume: 1 });
  await expect(page.locator("audio")).toHaveAttribute("src", /sunrise/);

  await phone.advanceTo("2027-01-11T06:59:50Z");
  expect((await phone.state()).sound).toEqual({ kind: "pre", volume: 39 });
  await expect(phone.text("Your alarm rings in 1 min")).toBeVisible();
  await phone.advanceTo("2027-01-11T07:00Z");
  await expect(phone.button("Start quest")).toBeVisible();
  expect((await phone.state()).sound).toEqual({ kind: "main", volume: 80 });
});

test("a tap anywhere silences the sunrise alone, and presses nothing under it", async ({
  phone,
  page,
}) => {
  await phone.start({ alarms });
  const { x, y } = await phone.centreOf(page.getByRole("switch"));
  await phone.advanceTo("2027-01-11T06:45Z");
  await expect(phone.text("Gym rings in 15 min")).toBeVisible();
  await page.touchscreen.tap(x, y);
  await expect(page.getByRole("switch")).toBeChecked();
  expect((await phone.state()).sound).toBeNull();
  await phone.ring();
  await expect(phone.button("Start quest")).toBeVisible();
});

test("after a reboot the light resumes part-way, and a key gives it back", async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 1100, height: 900 });
  await phone.start({ alarms });
  const statusBar = page.locator("[data-brightness]");
  await phone.advanceTo("2027-01-11T06:40Z");
  await expect(statusBar).toHaveAttribute("data-brightness", "1");
  await phone.advanceTo("2027-01-11T06:50Z");
  await phone.reboot();
  await expect(phone.text("Gym rings in 10 min")).toBeVisible();
  await expect(statusBar).toHaveAttribute("data-brightness", /^2[6-9]$/);
  await phone.button(/Tap to silence/).press("Enter");
  await expect(statusBar).toHaveCount(0);
});
