import { aCode, scan } from "../fakes/codes";
import { aMorning } from "../fakes/mornings";
import { anAlarm } from "../fakes/records";
import { expect, test } from "./phone";

test("a change of language reaches every open screen, and keeps a draft", async ({
  phone,
  page,
}) => {
  const code = aCode("台所");
  const alarm = { label: "", repeatDays: [1, 3], skips: ["2027-01-13"] };
  await phone.start({
    hours: 12,
    qrCodes: [code],
    alarms: [anAlarm({ ...alarm, quests: [scan(code)] })],
    journal: [aMorning("2027-01-10T07:00", { label: "" })],
  });
  for (const name of ["QR Codes", "Settings", "Alarms"]) {
    await page.getByRole("tab", { name }).click();
  }
  await phone.tap("Mornings");
  await expect(phone.text("This week")).toBeVisible();

  await phone.call("setLocale", "sv-SE,ja-JP");
  await expect(page.locator("#app")).toContainText(/午前7:00.*月、水/);
  // Hidden screens and spoken labels count too.
  const words = await page
    .locator("#app")
    .evaluate((app) => [
      app.textContent,
      ...[...app.querySelectorAll("[aria-label]")].map(
        (view) => view.ariaLabel,
      ),
    ]);
  expect(
    words
      .join()
      .replace(/Roust|QR/g, "")
      .match(/[^,]*[a-z][^,]*/gi),
  ).toBeNull();

  await phone.tap("戻る");
  await phone.tap("追加");
  await phone.field("ラベル").fill("Piscina");
  await phone.call("setLocale", "pt-PT");
  await expect(phone.field("Nome")).toHaveValue("Piscina");
});

test("an alarm rings in English while its translation hangs", async ({
  phone,
  page,
}) => {
  await phone.start({ alarms: [anAlarm()] });
  const held = new Promise((hold) => page.route("**/translation-*", hold));
  await page.goto("/?locale=de-CH", { waitUntil: "commit" });
  await phone.ready();
  await phone.startQuest();
  await (await held).continue();
  await expect(phone.text("Gedrückt halten")).toBeVisible();
});
