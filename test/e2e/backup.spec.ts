import { readFileSync } from "node:fs";

import { aCode, scan } from "../fakes/codes";
import { anAlarm, DAILY } from "../fakes/records";
import { expect, test } from "./phone";

const FROZEN = readFileSync("test/fixtures/backup-version-1.json", "utf8");

const openSettings = (page) =>
  page.getByRole("tab", { name: "Settings" }).click();

test("on a new phone, weeks later and in another zone, the old printout stops the alarm", async ({
  phone,
  page,
}) => {
  const kitchen = aCode("Kitchen");
  await phone.start({
    zone: "Europe/Berlin",
    qrCodes: [kitchen],
    alarms: [
      anAlarm({ hour: 8, repeatDays: DAILY, quests: [scan(kitchen)] }),
      anAlarm({ hour: 9 }),
    ],
  });
  await openSettings(page);
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    phone.tap(/^Back up/),
  ]);
  expect(download.suggestedFilename()).toBe("roust-backup-2027-01-11.json");
  await expect(phone.text("Last saved 11 Jan")).toBeVisible();

  await page.addInitScript(() => localStorage.clear());
  await page.goto("/?now=2027-02-20T23:10:00Z&zone=Asia/Tokyo&hours=24");
  await phone.chooseFile(/^Restore/, readFileSync(await download.path()));
  await expect(page.getByRole("dialog")).toContainText(
    /11 January 2027.*2 alarms.*1 code/,
  );
  expect(await phone.stored("alarms")).toBeNull();
  await phone.tap("Restore");
  await expect(phone.text("Backup restored")).toBeVisible();
  await phone.tap("Continue");

  expect(await phone.armed()).toEqual(["2027-02-21T23:00Z"]);
  expect(await phone.state()).toMatchObject({ sound: null, notifications: [] });
  await phone.startQuest();
  await expect(phone.text("Scan Kitchen").first()).toBeVisible();
  await phone.call("showCode", kitchen.payload);
  await expect(phone.text("Good morning")).toBeVisible();
});

test("a useless file or a failed write is explained, and the next try works", async ({
  phone,
  page,
}) => {
  const alert = page.getByRole("dialog").getByRole("alert");
  await phone.start();
  await openSettings(page);
  await phone.chooseFile("Restore", FROZEN.slice(0, 500));
  await expect(alert).toHaveText(/cut off/);
  await phone.chooseFile("Choose another file", '{"alarms":[]}');
  await expect(alert).toHaveText("This isn’t a Roust backup");

  const fromNotepad = `\uFEFF${FROZEN.replaceAll("\n", "\r\n")}`;
  await phone.chooseFile(
    "Choose another file",
    Buffer.from(fromNotepad, "utf16le"),
    "backup (1).txt",
  );
  await expect(
    phone.text("Brass band. Klaxon plays until you do"),
  ).toBeVisible();
  await phone.call("failWrites", true);
  await phone.tap("Restore");
  await expect(alert).toHaveText(/Couldn’t finish/);
  await phone.call("failWrites", false);
  await phone.tap("Restore");
  await page.getByRole("tab", { name: "Alarms" }).click();
  await expect(phone.text("Frühschicht ☀️").first()).toBeVisible();
});
