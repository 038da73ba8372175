import { anAlarm } from "../fakes/records";
import { shake } from "../fakes/steps";
import { expect, test } from "./phone";
import { shakePhone } from "./sleeper";

test("a keyboard keeps its place when a sheet or a screen closes", async ({
  phone,
  page,
}) => {
  await phone.start();
  await phone.button("Add alarm").press("Enter");
  await phone.button("Add quest").press("Enter");
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.keyboard.press("Tab");
  await expect(phone.button("Close")).toBeFocused();
  for (const opener of ["Add quest", "Add alarm"]) {
    await page.keyboard.down("Escape");
    await expect(phone.button(opener)).toBeVisible();
    await page.keyboard.up("Escape");
    await expect(phone.button(opener)).toBeFocused();
  }
});

test("the widest label leaves Start quest in reach, and Back closes Good morning", async ({
  phone,
}) => {
  await phone.start({
    alarms: [anAlarm({ label: "W".repeat(40), quests: [shake()] })],
  });
  await phone.ring();
  await expect(phone.button("Start quest")).toBeInViewport({ ratio: 1 });
  await phone.tap("Start quest");
  await expect(phone.text("Shake your phone")).toBeVisible();
  await shakePhone(phone, 10);
  await expect(phone.text("Good morning")).toBeVisible();
  await phone.call("press", "back");
  // Sooner than it closes by itself.
  await expect(phone.button("Add alarm")).toBeVisible({ timeout: 5000 });
});

test("an error shows over an open sheet, and stays when it closes", async ({
  phone,
  page,
}) => {
  await phone.start({ alarms: [anAlarm()] });
  await phone.tap("Nap");
  await expect(page.getByRole("dialog")).toBeVisible();
  await phone.call("askForAlarm", { hour: 25 });
  await page.getByRole("alert").click({ trial: true });
  await phone.tap("Close");
  await expect(page.getByRole("alert")).toBeVisible();
});
