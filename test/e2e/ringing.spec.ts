import { anAlarm, hold } from "../fakes/records";
import { expect, test } from "./phone";

test.use({ reducedMotion: "no-preference" });

test("check 1: a first alarm, two minutes ahead, rings aloud on time", async ({
  phone,
  page,
}) => {
  await phone.start();
  await expect(phone.text("No alarms yet")).toBeVisible();
  await phone.tap("Add alarm");
  await phone.field("Hour").fill("6");
  await phone.field("Minute").fill("2");
  await expect(phone.text("Hold for 3 seconds")).toBeVisible();
  await phone.tap("Save");
  await expect(page.getByRole("switch")).toHaveCount(1);
  await expect(phone.text(/^2 min$/)).toBeVisible();

  await phone.advanceTo("2027-01-11T06:01:58Z");
  expect((await phone.state()).sound).toBeNull();
  await phone.tap("Start quest");
  await expect(page.locator("audio")).toHaveJSProperty("paused", false);
  await expect(page.locator("audio")).toHaveJSProperty("duration", 2);
  await expect(phone.text("Step 1 of 1")).toBeVisible();
  await phone.hold();
  await expect(phone.text("Good morning")).toBeVisible();
  await expect(page.locator("audio")).toHaveJSProperty("paused", true);
});

test("check 2: it rings over the lock screen, with no snooze and no way to the list", async ({
  phone,
  page,
}) => {
  await phone.start({ alarms: [anAlarm()] });
  await phone.call("lock");
  await expect(phone.button("Add alarm")).toBeHidden();
  await phone.ring();
  await expect(page.getByRole("main").getByRole("button")).toHaveText([
    "Start quest",
  ]);
  await expect(page.getByText(/snooze/i)).toHaveCount(0);

  await phone.tap("Start quest");
  await phone.hold();
  await phone.tap("Done");
  await expect(phone.button("Unlock")).toBeVisible();
  await expect(phone.button("Add alarm")).toBeHidden();
});

test("check 11: an idle minute returns to ringing at full volume", async ({
  phone,
}) => {
  await phone.start({ alarms: [anAlarm()] });
  await phone.startQuest();
  await phone.call("advance", 46_000);
  await phone.text("Still awake?").click();
  await expect(phone.text("Still awake?")).toBeHidden();
  await phone.call("advance", 46_000);
  await expect(phone.text(/Full volume in 1\d s/)).toBeVisible();
  await phone.call("advance", 14_000);
  await expect(phone.button("Start quest")).toBeVisible();
  expect((await phone.state()).sound).toEqual({ kind: "main", volume: 100 });
});

test("check 12: a one-off turns off when it is dismissed", async ({
  phone,
  page,
}) => {
  await phone.start({ alarms: [anAlarm()] });
  await phone.startQuest();
  await phone.hold();
  await phone.call("advance", 10_000);
  await expect(page.getByRole("switch")).not.toBeChecked();
  expect(await phone.armed()).toEqual([]);
});

test("Back, Escape, Home, the notification, a double tap, a kill and a reboot stop nothing", async ({
  phone,
  page,
}) => {
  await phone.start({ alarms: [anAlarm({ quests: [hold(), hold()] })] });
  await phone.ring();
  await phone.button("Start quest").dblclick();
  await phone.hold();
  await phone.call("press", "back");
  await page.keyboard.press("Escape");
  await phone.call("press", "home");
  await expect(phone.text("Step 2 of 2")).toBeVisible();

  await phone.call("setPermission", "returnAfterHome", false);
  await phone.call("press", "home");
  await phone.tap("Alarm · 07:00");
  await expect(phone.text("Step 2 of 2")).toBeVisible();
  for (const fault of ["kill", "reboot"]) {
    await phone[fault]();
    await phone.tap("Start quest");
    await expect(phone.text("Step 2 of 2")).toBeVisible();
    expect((await phone.state()).sound).toEqual({ kind: "main", volume: 80 });
  }
});

test("with notifications and full screen denied, opening the app shows the ring", async ({
  phone,
}) => {
  await phone.start({ alarms: [anAlarm()] });
  await phone.call("setPermission", "notifications", false);
  await phone.call("setPermission", "fullScreen", false);
  await phone.call("lock");
  await phone.ring();
  expect((await phone.state()).sound).not.toBeNull();
  await phone.tap("Unlock");
  await expect(phone.button("Start quest")).toBeVisible();
});

test("an open editor keeps its draft through a ring", async ({ phone }) => {
  await phone.start({ alarms: [anAlarm()] });
  await phone.tap("Add alarm");
  await phone.field("Label").fill("Half typed");
  await phone.startQuest();
  await expect(phone.button("Save")).toBeHidden();
  await phone.hold();
  await phone.tap("Done");
  await expect(phone.field("Label")).toHaveValue("Half typed");
});

test("an hour unanswered is a missed alarm, in the shade and on its row", async ({
  phone,
}) => {
  await phone.start({ alarms: [anAlarm()] });
  await phone.ring();
  await phone.call("advance", 3_600_000);
  expect(await phone.state()).toMatchObject({
    sound: null,
    notifications: ["Missed alarm · 07:00"],
  });
  await expect(phone.text("Missed · Today, 07:00")).toBeVisible();
});
