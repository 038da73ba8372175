import { manyMornings } from "../fakes/mornings";
import { anAlarm, DAILY } from "../fakes/records";
import { shake } from "../fakes/steps";
import { expect, test } from "./phone";
import { shakePhone } from "./sleeper";

const TODAY = "2027-01-11T07:00Z";
const TOMORROW = "2027-01-12T07:00Z";
const MINUTE = 60_000;

const daily = (fields) => ({
  alarms: [
    anAlarm({
      label: "Gym",
      repeatDays: DAILY,
      quests: [shake(10)],
      ...fields,
    }),
  ],
});

const heard = async (phone) => (await phone.state()).sound;

const explanation = ({ page }) =>
  page.getByRole("dialog", { name: "No backing out" });

async function finishChain(phone) {
  await expect(phone.text("Shake your phone")).toBeVisible();
  await shakePhone(phone, 10);
  await expect(phone.text("Good morning")).toBeVisible();
}

test("I’m up changes nothing if closed, and if finished leaves only tomorrow's ring", async ({
  phone,
}) => {
  await phone.start(daily({ preAlarmMinutes: 20, guarded: true }));
  await phone.advanceTo("2027-01-11T06:45Z");
  await expect(phone.text("Tap to silence")).toBeVisible();
  for (const close of [
    () => phone.tap("Close"),
    () => phone.call("press", "back"),
  ]) {
    await phone.tap("I’m up");
    await expect(phone.text("Finish before 07:00")).toBeVisible();
    expect(await heard(phone)).toBeNull();
    await close();
    await expect(phone.button("Add alarm")).toBeVisible();
    expect(await phone.armed()).toEqual([TODAY]);
  }

  await phone.tap("I’m up");
  await finishChain(phone);
  await phone.tap("Done");
  await phone.tap("Mornings");
  await expect(phone.text("Up 15 min early")).toBeVisible();
  await phone.tap("Clear mornings");
  await phone.tap("Clear");
  await expect(phone.text("No mornings yet")).toBeVisible();

  await phone.reboot();
  await phone.advanceTo("2027-01-11T07:30Z");
  expect(await phone.state()).toMatchObject({ sound: null, notifications: [] });
  expect(await phone.armed("pre")).toEqual(["2027-01-12T06:40Z"]);
  await phone.advanceTo(TOMORROW);
  await expect(phone.button("Start quest")).toBeVisible();
});

test("No backing out explains a switch, a swipe, Skip, a pause and an edit, and offers I’m up", async ({
  phone,
  page,
}) => {
  async function expectRefusal() {
    await expect(explanation(phone)).toContainText("07:00 alarm is locked");
    expect(await phone.armed()).toEqual([TODAY]);
  }
  await phone.start(daily({ guarded: true }));
  await phone.advanceTo("2027-01-11T06:31Z");

  await page.getByRole("switch").click();
  await expectRefusal();
  await phone.tap("Let it ring");
  await expect(page.getByRole("switch")).toBeChecked();

  await phone.swipeAway("Every day");
  await expectRefusal();
  await phone.call("press", "back");

  await phone.tap(/^Today, 07:00/);
  await phone.tap(/^Skip Gym/);
  await expectRefusal();
  await phone.tap("Let it ring");
  await phone.tap(/^Pause from this day/);
  await phone.tap("Pause");
  await expectRefusal();
  await phone.kill();

  await phone.text("Every day").click();
  await phone.field("Hour").fill("9");
  await phone.tap("Save");
  await expectRefusal();
  await explanation(phone).getByRole("button", { name: "I’m up" }).click();
  await finishChain(phone);
  await phone.tap("Done");
  await expect(explanation(phone)).toBeHidden();
  expect(await phone.armed()).toEqual([TOMORROW]);
});

test("a wake-up check outlives its alarm and a reboot, rings again if ignored, and a finger passes it", async ({
  phone,
  page,
}) => {
  await phone.start(daily({ checkMinutes: 5 }));
  await phone.startQuest();
  await finishChain(phone);
  await expect(phone.text("Wake-up check at 07:05")).toBeVisible();
  await phone.tap("Done");
  await page.getByRole("switch").click();
  await expect(page.getByRole("switch")).not.toBeChecked();
  await phone.reboot();
  await phone.call("lock");

  await phone.call("advance", 5 * MINUTE);
  await phone.call("press", "back");
  await expect(phone.text("Still up?")).toBeVisible();
  await phone.call("advance", 2 * MINUTE);
  await phone.tap("Start quest");
  await finishChain(phone);

  await phone.call("advance", 5 * MINUTE);
  await phone.hold();
  expect(await heard(phone)).toBeNull();
  await phone.tap("Unlock");
  await phone.tap("Mornings");
  await expect(
    phone.text("slept through a check · check passed"),
  ).toBeVisible();
});

test("gentle and quiet say that they are on purpose, and Space passes the check", async ({
  phone,
  page,
}) => {
  await phone.start(
    daily({ gentleStart: true, quietQuests: true, checkMinutes: 5 }),
  );
  await phone.ring();
  await expect(phone.text("Starting gently, on purpose")).toBeVisible();
  expect((await heard(phone)).volume).toBeLessThan(16);
  await phone.call("advance", MINUTE);
  await expect(phone.text("on purpose")).toBeHidden();
  expect((await heard(phone)).volume).toBe(80);

  await phone.tap("Start quest");
  await expect(phone.text("Quiet on purpose")).toBeVisible();
  expect((await heard(phone)).volume).toBe(16);
  await finishChain(phone);

  await phone.call("advance", 5 * MINUTE);
  await expect(phone.button("Hold to dismiss")).toBeFocused();
  await page.keyboard.down("Space");
  await phone.call("advance", 3000);
  await expect(phone.text("Still up?")).toBeHidden();
  expect(await heard(phone)).toBeNull();
});

test("Mornings describes its chart, gives reasons, and draws few of its 1,000 rows", async ({
  phone,
  page,
}) => {
  await phone.start({ journal: manyMornings(1000) });
  await phone.tap("Mornings");
  await expect(phone.text("13 of 14")).toBeVisible();
  await expect(
    page.getByRole("img", { name: "last 14 mornings" }),
  ).toHaveAccessibleName(/5 Jan: missed\..* 10 Jan: 45 s\.$/);
  await expect(phone.text("Missed: the phone was off").first()).toBeVisible();
  expect(await phone.text("· Days").count()).toBeLessThan(100);

  await phone.call("failWrites", true);
  await phone.tap("Clear mornings");
  await phone.tap("Clear");
  await expect(phone.text("Couldn’t save")).toBeVisible();
  expect(await phone.stored("journal")).toHaveLength(1000);
});
