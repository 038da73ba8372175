import { aCode } from "../fakes/codes";
import { anAlarm, DAILY, hold } from "../fakes/records";
import { math, shake } from "../fakes/steps";
import { expect, test } from "./phone";
import { dozeThrice } from "./screens";
import { answerOf, rightAnswer, tapIn } from "./sleeper";

async function openEditor(phone, fields) {
  await phone.start({ alarms: [anAlarm({ label: "Work", ...fields })] });
  await phone.tap(/^07:00.*Work/);
}

async function expectSaved(phone, fields) {
  await phone.tap("Save");
  await expect(phone.button("Add alarm")).toBeVisible();
  expect(await phone.stored("alarms")).toMatchObject([fields]);
}

test("on the sunrise, over a row's switch, it only silences; on Skip it skips once", async ({
  phone,
  page,
}) => {
  await phone.start({
    alarms: [anAlarm({ preAlarmMinutes: 10, repeatDays: DAILY })],
  });
  const place = await phone.centreOf(
    page.getByRole("main").getByRole("switch"),
  );
  await expect.poll(() => phone.armed("pre")).not.toEqual([]);
  await phone.advanceTo("2027-01-11T06:55:00Z");
  await expect(phone.text("Tap to silence")).toBeVisible();
  await phone.doubleTapAt(place);
  await expect(page.getByRole("main").getByRole("switch")).toBeChecked();
  expect(await phone.armed()).toEqual(["2027-01-11T07:00Z"]);

  await phone.doubleTap(phone.button(/^Skip/));
  await expect.poll(() => phone.armed()).toEqual(["2027-01-12T07:00Z"]);
});

test("on Klaxon, an hour of the dial or its OK, it makes only that choice", async ({
  phone,
  page,
}) => {
  await openEditor(phone);
  await phone.tap(/^Sound/);
  await phone.doubleTap(page.getByRole("radio", { name: "Klaxon" }));
  await phone.tap("Pick on a clock face");
  await phone.button("OK").tap({ trial: true });
  await phone.doubleTapAt(await phone.centreOf(phone.text(/^09$/)));
  await phone.doubleTap(phone.button("OK"));
  await expectSaved(phone, {
    hour: 9,
    minute: 0,
    soundId: "klaxon",
    volume: 80,
    vibrate: true,
    volumeLock: false,
    preAlarmMinutes: 0,
  });
});

test("on a step's X it removes one step, and on Preview's X it saves nothing", async ({
  phone,
}) => {
  const quests = [math(), shake(), hold()];
  await openEditor(phone, { quests });
  await phone.doubleTap(phone.button(/^Remove/).first());
  await phone.tap("Preview");
  await phone.doubleTap(phone.button(/^Close/));
  expect(await phone.stored("alarms")).toMatchObject([{ quests }]);
  await expectSaved(phone, { quests: quests.slice(1) });
});

test("on Start quest it types nothing, keys take both taps, and Good morning stays", async ({
  phone,
}) => {
  await phone.start({ alarms: [anAlarm({ quests: [math()] })] });
  await phone.ring();
  await phone.doubleTap(phone.button("Start quest"));
  await expect(answerOf(phone)).not.toHaveText(/\d/);
  await phone.doubleTap(phone.button("7"));
  await expect(answerOf(phone)).toHaveText("77");
  await phone.doubleTap(phone.button("Backspace"));
  await tapIn(phone, await rightAnswer(phone));
  await phone.doubleTap(phone.button("Submit"));
  await expect(phone.text("Good morning")).toBeVisible();
});

test("on Start quest it never takes the way out", async ({ phone }) => {
  await phone.start({ alarms: [anAlarm({ quests: [shake()] })] });
  await phone.ring();
  await dozeThrice(phone);
  await phone.doubleTap(phone.button("Start quest"));
  await expect(phone.button(/^I can’t do this/)).toBeVisible();
});

test("on Create it only shows the code", async ({ phone, page }) => {
  await phone.start({ qrCodes: [aCode("Kitchen")] });
  await page.getByRole("tab", { name: "QR Codes" }).click();
  await phone.tap("New code");
  await phone.tap(/^Make one to print/);
  await phone.field("Name").fill("Hall");
  await phone.doubleTap(phone.button("Create"));
  await expect(phone.button("Print")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect(await phone.stored("qrCodes")).toHaveLength(2);
});

test("a tap on a neighbour, a key, a stepper's taps and a press on the ring are never lost", async ({
  phone,
  page,
}) => {
  const day = (name) => page.getByRole("checkbox", { name });
  await openEditor(phone);
  await phone.doubleTap(phone.button("More seconds"));
  await expect(phone.text("Hold for 4 seconds")).toBeVisible();

  await phone.stopTime();
  await day("Monday").tap();
  await day("Tuesday").tap();
  await day("Wednesday").tap();
  await day("Wednesday").press("Enter");
  await expect(
    page.getByRole("main").getByRole("checkbox", { checked: true }),
  ).toHaveCount(2);

  const ring = phone.button("Hold to dismiss");
  await phone.button("Preview").press("Enter");
  const middle = await phone.centreOf(ring);
  await phone.call("press", "back");
  await expect(ring).toBeHidden();
  // The near end of Preview lies where the ring will come up.
  const { x, y, height } = await phone.button("Preview").boundingBox();
  const [tapX, tapY] = [x + 20, y + height / 2];
  expect(Math.hypot(tapX - middle.x, tapY - middle.y)).toBeLessThan(100);
  await page.mouse.click(tapX, tapY);
  await expect(ring).toBeFocused();
  await page.mouse.down();
  await phone.startTime();
  await phone.call("advance", 4000);
  await expect(ring).toBeHidden();
});
