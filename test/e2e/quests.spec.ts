import { anAlarm, hold } from "../fakes/records";
import { math, shake } from "../fakes/steps";
import { expect, test } from "./phone";
import {
  answerOf,
  problemOf,
  rightAnswer,
  shakePhone,
  solve,
  tapIn,
} from "./sleeper";
import { scaleText } from "./textScale";

test.use({ reducedMotion: "no-preference" });

const WAY_OUT = "I can’t do this";

async function wakeTo(phone, ...quests) {
  await phone.start({ alarms: [anAlarm({ quests, volumeLock: true })] });
  await phone.startQuest();
  await expect(phone.text("Step 1 of")).toBeVisible();
}

const expectShakes = ({ page }, shakes) =>
  expect(page.getByRole("progressbar", { name: "Shakes" })).toHaveAttribute(
    "aria-valuetext",
    shakes,
  );

/** Spends time on a step, with a touch often enough to stay on it. */
async function struggle(phone, ...pauses) {
  for (const seconds of pauses) {
    await phone.text(/^Step \d/).tap();
    await phone.call("advance", seconds * 1000);
  }
}

test("check 3: two easy problems, then 20 shakes, dismiss the alarm", async ({
  phone,
}) => {
  await wakeTo(phone, math("easy", 2), shake(20));
  await shakePhone(phone, 20);
  await solve(phone);
  await expect(phone.text("Step 1 of 2")).toBeVisible();
  await expect(phone.text("1 of 2 correct")).toBeVisible();
  await solve(phone);

  await expect(phone.text("Step 2 of 2")).toBeVisible();
  await expectShakes(phone, "0 of 20");
  await shakePhone(phone, 19);
  await expectShakes(phone, "19 of 20");
  expect((await phone.state()).sound).not.toBeNull();
  await shakePhone(phone, 1);
  await expect(phone.text("Good morning")).toBeVisible();
  expect((await phone.state()).sound).toBeNull();
});

test("check 4: a wrong answer clears the input, brings a new problem and leaves the count", async ({
  phone,
}) => {
  await wakeTo(phone, math("easy", 3));
  await solve(phone);
  const problem = await problemOf(phone).textContent();
  await tapIn(phone, 99);
  await expect(answerOf(phone)).toHaveText("99");
  await phone.tap("Submit");

  await expect(phone.text("Wrong answer")).toBeVisible();
  await expect(answerOf(phone)).toHaveText("");
  await expect(problemOf(phone)).not.toHaveText(problem);
  await expect(phone.text("1 of 3 correct")).toBeVisible();
});

test("four steps survive Home, an idle return and a reload", async ({
  phone,
}) => {
  await wakeTo(phone, math(), math("medium", 2), shake(20), shake());
  await solve(phone, 2);
  await tapIn(phone, 12);
  await phone.call("press", "home");
  await expect(answerOf(phone)).toHaveText("12");
  await expect(phone.text("1 of 2 correct")).toBeVisible();

  await phone.call("advance", 60_000);
  await phone.tap("Start quest");
  await expect(phone.text("Step 2 of 4")).toBeVisible();
  await expect(phone.text("0 of 2 correct")).toBeVisible();
  await solve(phone, 2);
  await shakePhone(phone, 12);
  await phone.call("press", "home");
  await expectShakes(phone, "12 of 20");

  await phone.kill();
  await phone.tap("Start quest");
  await expect(phone.text("Step 3 of 4")).toBeVisible();
  await shakePhone(phone, 20);
  await expectShakes(phone, "0 of 10");
  await shakePhone(phone, 10);
  await expect(phone.text("Good morning")).toBeVisible();
});

test("the way out takes three minutes in all, and its swap is kept", async ({
  phone,
}) => {
  const steps = [shake(), hold()];
  await wakeTo(phone, ...steps);
  await struggle(phone, 50, 60);
  await phone.call("advance", 600_000);
  await phone.kill();
  await phone.tap("Start quest");
  await struggle(phone, 40);
  await expect(phone.button(WAY_OUT)).toBeHidden();
  await struggle(phone, 30);
  await phone.tap(WAY_OUT);
  await expect(phone.text("0 of 10 correct")).toBeVisible();

  await phone.call("advance", 60_000);
  await phone.reboot();
  await phone.tap("Start quest");
  await expect(phone.text("You swapped this step")).toBeVisible();
  await expect(problemOf(phone)).toHaveText(/^\d\d × \d\d$/);
  await expect(phone.button(WAY_OUT)).toBeHidden();
  expect((await phone.stored("alarms"))[0].quests).toEqual(steps);
});

test("a keyboard works the pad, and its last Enter starts nothing", async ({
  phone,
  page,
}) => {
  await wakeTo(phone, math("brutal"), hold());
  await page.keyboard.type("1x23");
  await page.keyboard.press("Backspace");
  await expect(answerOf(phone)).toHaveText("12");
  await phone.tap("Backspace");
  await page.keyboard.press("Enter");
  await expect(answerOf(phone)).toHaveText("");

  await phone.call("advance", 40_000);
  await page.keyboard.type(String(await rightAnswer(phone)));
  await phone.call("advance", 40_000);
  await page.keyboard.down("Enter");
  await expect(phone.button("Hold to dismiss")).toBeFocused();
  await page.keyboard.down("Enter");
  await page.keyboard.up("Enter");
  await expect(phone.text("Keep your finger on the circle")).toBeVisible();
});

test("the finger that ends a hold presses no key of the pad", async ({
  phone,
  page,
}) => {
  await wakeTo(phone, hold(), math());
  const { x, y } = await phone.centreOf(phone.button("Hold to dismiss"));
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", { x, y: y + 30 });
  await expect(phone.text("0 of 1 correct")).toBeVisible();
  await touch("touchEnd");
  await tapIn(phone, 7);
  await expect(answerOf(phone)).toHaveText("7");
});

for (const [width, height] of [
  [320, 568],
  [360, 700],
]) {
  test(`notices hide nothing at ${width}×${height} with 200% text`, async ({
    phone,
    page,
  }) => {
    async function expectClearOfNotices(...parts) {
      await struggle(phone, 46);
      await expect(phone.text("Still awake?")).toBeInViewport({ ratio: 0.99 });
      await phone.call("press", "volumeDown");
      for (const part of parts) {
        await expect(part).toBeInViewport({ ratio: 0.99 });
        await part.hover({ trial: true });
      }
    }

    await page.setViewportSize({ width, height });
    await scaleText(page, 2);
    await wakeTo(phone, math("brutal"), shake(), hold());
    await page.keyboard.type("8888888");
    await expectClearOfNotices(
      problemOf(phone),
      phone.text("8888888"),
      phone.button("1"),
      phone.button("Submit"),
    );
    await phone.tap("Submit");
    await solve(phone);

    await struggle(phone, 45, 45, 45);
    await expectClearOfNotices(phone.text("of 10"), phone.button(WAY_OUT));
    await shakePhone(phone, 10);
    await expectClearOfNotices(phone.button("Hold to dismiss"));
  });
}
