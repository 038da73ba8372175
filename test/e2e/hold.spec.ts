import { anAlarm, hold } from "../fakes/records";
import { expect, test } from "./phone";

test.use({ reducedMotion: "no-preference" });

/** Real touches, each given as its distance above the ring's centre. */
async function atTheRing(phone, page, quests = [hold(10)]) {
  await phone.start({ alarms: [anAlarm({ quests })] });
  await phone.startQuest();
  const ring = phone.button("Hold to dismiss");
  await expect(ring).toBeFocused();
  const { x, y } = await phone.centreOf(ring);
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, fingers = {}) =>
    devtools.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: Object.entries(fingers).map(([id, up]) => ({
        id: Number(id),
        x,
        y: y - up,
      })),
    });
  return { ring, touch, radius: (await ring.boundingBox()).width / 2 };
}

const BREAKS = {
  lifting: ({ touch }) => touch("touchEnd"),
  "a cancelled touch": ({ touch }) => touch("touchCancel"),
  "sliding away": ({ touch, radius }) => touch("touchMove", { 0: radius + 30 }),
  "leaving the app": (_, phone) => phone.call("press", "home"),
};

for (const [name, breakIt] of Object.entries(BREAKS)) {
  test(`${name} resets the hold`, async ({ phone, page }) => {
    const fingers = await atTheRing(phone, page);
    await fingers.touch("touchStart", { 0: 0 });
    await expect(phone.text("Keep holding")).toBeVisible();
    await phone.call("advance", 4000);
    await breakIt(fingers, phone);
    await expect(phone.text("The sun set again")).toBeVisible();
    await phone.call("advance", 20_000);
    await expect(page.getByRole("timer")).toHaveText("10 s");
  });
}

test("a trembling finger and a second finger change nothing", async ({
  phone,
  page,
}) => {
  const { touch, radius } = await atTheRing(phone, page, [hold(3)]);
  await touch("touchStart", { 0: 0 });
  await touch("touchMove", { 0: radius / 2 });
  await touch("touchMove", { 0: radius + 24 });
  for (const place of [-40, 400]) {
    await touch("touchStart", { 0: radius + 24, 1: place });
    await touch("touchEnd", { 1: place });
  }
  await expect(phone.text("Good morning")).toBeVisible();
});

test("each hold needs a fresh press, and the last finger presses nothing", async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const { touch, radius } = await atTheRing(phone, page, [hold(), hold()]);
  const overDone = { 0: 25 - radius };
  await touch("touchStart", overDone);
  await expect(phone.text("Step 2 of 2")).toBeVisible();
  await phone.call("advance", 5000);
  await expect(page.getByRole("timer")).toHaveText("2 s");
  await touch("touchEnd");
  await touch("touchStart", overDone);
  await expect(phone.text("Good morning")).toBeVisible();
  await touch("touchEnd");
  await page.waitForTimeout(300);
  await expect(phone.text("Good morning")).toBeVisible();
});

test("reduced motion and a clock change do not shorten it", async ({
  phone,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  const { touch } = await atTheRing(phone, page);
  await touch("touchStart", { 0: 0 });
  await phone.call("setTime", Date.parse("2027-01-11T07:30Z"));
  await expect(page.getByRole("timer")).toHaveText(/[5-9] s/);
  await phone.call("advance", 9000);
  await expect(phone.text("Good morning")).toBeVisible();
});

test("a held Space key works, and its repeats start nothing", async ({
  phone,
  page,
}) => {
  await atTheRing(phone, page, [hold(), hold()]);
  await page.keyboard.press("Space");
  await expect(phone.text("The sun set again")).toBeVisible();
  await page.keyboard.down("Space");
  await expect(phone.text("Step 2 of 2")).toBeVisible();
  await page.keyboard.down("Space");
  await page.keyboard.up("Space");
  await expect(phone.text("Keep your finger on the circle")).toBeVisible();
});

test("switch access activates, waits and confirms within 3 s", async ({
  phone,
  page,
}) => {
  const { ring } = await atTheRing(phone, page);
  const activate = () => ring.evaluate((element) => element.click());
  await activate();
  await phone.call("advance", 13_000);
  await expect(phone.text("The sun set again")).toBeVisible();
  await activate();
  await phone.call("advance", 10_000);
  await expect(phone.text("Confirm now")).toBeVisible();
  await page.keyboard.press("Enter");
  await expect(phone.text("Good morning")).toBeVisible();
});
