import { anAlarm } from "../fakes/records";
import { expect, test } from "./phone";
import { scaleText } from "./textScale";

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

test("with the lock off, the volume goes down and no level is stated", async ({
  phone,
}) => {
  await phone.start({ alarms: [anAlarm()] });
  await phone.ring();
  expect(await turnDown(phone)).toBeLessThan(80);
  await expect(phone.button("Start quest")).toBeVisible();
  await expect(phone.text("Volume")).toHaveCount(0);
});

for (const scale of [1, 2]) {
  test(`at 320×568 and ${scale * 100}% text, the notices, the clock and the countdown are all readable`, async ({
    phone,
    page,
  }) => {
    async function expectApart(...parts) {
      let bottom = 0;
      for (const part of parts) {
        await expect(part).toBeInViewport({ ratio: 0.99 });
        const { y, height } = await part.boundingBox();
        expect(y).toBeGreaterThanOrEqual(bottom - 0.5);
        bottom = y + height;
      }
    }
    await page.setViewportSize({ width: 320, height: 568 });
    await scaleText(page, scale);
    await phone.start({ alarms: [anAlarm({ volumeLock: true })] });
    await phone.ring();
    await expect(phone.text("Volume locked")).toBeVisible();
    await turnDown(phone);
    const notice = phone.text("Volume is back at 80%");
    await expectApart(phone.text("07:00"), notice, phone.button("Start quest"));

    await phone.tap("Start quest");
    await phone.call("advance", 45_000);
    await turnDown(phone);
    await expectApart(
      phone.text(/^07:0\d$/),
      phone.text("Still awake?"),
      phone.text("Full volume in"),
      notice,
      page.getByRole("timer"),
      phone.button("Hold to dismiss"),
    );
  });
}
