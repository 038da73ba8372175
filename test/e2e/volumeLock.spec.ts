import { anAlarm } from "../fakes/records";
import { expect, test } from "./phone";

async function turnDown(phone) {
  await phone.call("press", "volumeDown");
  return (await phone.state()).sound.volume;
}

test("check 8: the lock puts the volume back to 80, and to 100 on the third press", async ({
  phone,
  page,
}) => {
  await phone.start();
  await phone.tap("Add alarm");
  await page.getByRole("switch", { name: "Hardcore volume lock" }).click();
  await phone.tap("Save");
  await phone.ring();
  await expect(phone.text("Volume locked at 80%")).toBeVisible();

  expect(await turnDown(phone)).toBe(80);
  await expect(page.getByRole("alert")).toHaveText("Volume is back at 80%");
  expect(await turnDown(phone)).toBe(80);
  await expect(phone.text("One more try")).toBeVisible();
  expect(await turnDown(phone)).toBe(100);
  await expect(page.getByRole("alert")).toHaveText("Volume raised to 100%");

  await phone.call("advance", 4000);
  await expect(page.getByRole("alert")).toHaveCount(0);
  await expect(phone.text("Volume locked at 100% after 3 tries")).toBeVisible();
  expect((await phone.stored("ringSession")).volumeLowerAttempts).toBe(3);
});

test("a quest says what the lock did, and a hold carries on through it", async ({
  phone,
  page,
}) => {
  await phone.start({ alarms: [anAlarm({ volumeLock: true })] });
  await phone.startQuest();
  await phone.button("Hold to dismiss").hover();
  await page.mouse.down();
  await turnDown(phone);
  await expect(phone.text("Volume is back at 80%")).toBeVisible();
  await expect(phone.text("Good morning")).toBeVisible();
});

test("with the lock off, the volume goes down and nothing is said", async ({
  phone,
}) => {
  await phone.start({ alarms: [anAlarm()] });
  await phone.ring();
  expect(await turnDown(phone)).toBeLessThan(80);
  await expect(phone.button("Start quest")).toBeVisible();
  await expect(phone.text("Volume")).toHaveCount(0);
});
