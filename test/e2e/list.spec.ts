import { anAlarm } from "../fakes/records";
import { expect, test } from "./phone";

test("with exact alarms denied it saves with warnings, which a grant clears", async ({
  phone,
}) => {
  await phone.start();
  await phone.call("setPermission", "exactAlarms", false);
  await phone.tap("Add alarm");
  await phone.tap("Save");
  await expect(phone.text("may be late")).toHaveCount(2);
  await phone.call("setPermission", "exactAlarms", true);
  await expect(phone.text("may be late")).toHaveCount(0);
  expect(await phone.armed()).toEqual(["2027-01-11T07:00Z"]);
});

test("a list left open overnight arms from the new day", async ({
  phone,
  page,
}) => {
  await phone.start({
    now: "2027-01-11T23:50Z",
    alarms: [anAlarm({ hour: 8, enabled: false })],
  });
  await expect(phone.text("All alarms are off")).toBeVisible();
  await phone.advanceTo("2027-01-12T01:00Z");
  await page.getByRole("switch").click();
  await expect(phone.text(/^7 h$/)).toBeVisible();
  expect(await phone.armed()).toEqual(["2027-01-12T08:00Z"]);
  await phone.call("advance", 60_000);
  await expect(phone.text("6 h 59 min")).toBeVisible();
});

test("after two quick deletes, Undo restores both", async ({ phone, page }) => {
  await phone.start({
    alarms: ["Gym", "Class", "Nap"].map((label, minute) =>
      anAlarm({ label, minute, enabled: label !== "Nap" }),
    ),
  });
  await phone.swipeAway(/^Gym$/);
  await expect(phone.text("Deleted Gym")).toBeVisible();
  await phone.swipeAway(/^Class$/);
  await expect(phone.text("Deleted 2 alarms")).toBeVisible();
  await phone.tap("Undo");
  await expect(page.getByRole("switch", { name: "Class" })).toBeChecked();
  await expect(page.getByRole("switch", { name: "Nap" })).not.toBeChecked();
  expect(await phone.armed()).toEqual([
    "2027-01-11T07:00Z",
    "2027-01-11T07:01Z",
  ]);
});

test("a swipe can start on the switch, and a short one presses nothing", async ({
  phone,
  page,
}) => {
  await phone.start({ alarms: [anAlarm({ label: "Gym" })] });
  const toggle = page.getByRole("switch", { name: "Gym" });
  async function dragLeft(target, distance) {
    const { x, y } = await phone.centreOf(target);
    await target.hover();
    await page.mouse.down();
    await page.mouse.move(x - distance, y, { steps: 8 });
    await page.mouse.up();
    await page.waitForTimeout(400);
  }

  await dragLeft(phone.button(/Gym/), 60);
  await dragLeft(toggle, 60);
  await expect(toggle).toBeChecked();
  await dragLeft(toggle, 200);
  await expect(phone.text("Deleted Gym")).toBeVisible();
});

test("a kill while Undo shows leaves no request", async ({ phone }) => {
  await phone.start({ alarms: [anAlarm({ label: "Gym" })] });
  await phone.swipeAway(/^Gym$/);
  await expect(phone.button("Undo")).toBeVisible();
  await phone.kill();
  await expect(phone.text("No alarms yet")).toBeVisible();
  expect(await phone.armed()).toEqual([]);
});

test("a toggle or delete that cannot be written changes nothing, and says so", async ({
  phone,
  page,
}) => {
  await phone.start({ alarms: [anAlarm({ label: "Gym" })] });
  await phone.call("failWrites", true);
  await phone.swipeAway(/^Gym$/);
  await expect(phone.text("Couldn’t save that change")).toBeVisible();
  await page.getByRole("switch").click();
  await expect(page.getByRole("switch")).toBeChecked();
  expect(await phone.armed()).toHaveLength(1);
});

test("damaged storage is reported on the list", async ({ phone }) => {
  await phone.start({ alarms: '[{"id":"a"}]' });
  await expect(phone.text("could not be read")).toBeVisible();
  expect(await phone.stored("alarms_backup")).toEqual([{ id: "a" }]);
});

test("the keyboard alone creates, switches and deletes an alarm", async ({
  phone,
  page,
}) => {
  await phone.start();
  await phone.button("Add alarm").press("Enter");
  await page.getByRole("checkbox", { name: "Monday" }).press("Space");
  await page.getByRole("slider", { name: "Volume" }).press("ArrowLeft");
  await phone.button("Save").press("Enter");
  await page.getByRole("switch", { name: "07:00" }).press("Space");
  await expect
    .poll(() => phone.stored("alarms"))
    .toMatchObject([{ repeatDays: [1], volume: 75, enabled: false }]);
  await page.getByRole("button", { name: /^07:00/ }).press("Enter");
  await phone.button("Delete alarm").press("Enter");
  await expect(phone.text("No alarms yet")).toBeVisible();
});

test("a swipe or a switch that a guarded ring refuses springs back", async ({
  phone,
  page,
}) => {
  await phone.start({
    now: "2027-01-11T06:45Z",
    alarms: [anAlarm({ label: "Gym", guarded: true })],
  });
  const toggle = page.getByRole("switch", { name: "Gym" });
  const atRest = await toggle.boundingBox();
  await phone.swipeAway(/^Gym$/);
  await phone.tap("Close");
  await expect.poll(() => toggle.boundingBox()).toEqual(atRest);
  await toggle.click();
  await phone.tap("Close");
  await expect(toggle).toBeChecked();
  expect(await phone.armed()).toEqual(["2027-01-11T07:00Z"]);
});

test("after Save, a long list scrolls to the alarm and says when it rings", async ({
  phone,
  page,
}) => {
  await phone.start({
    alarms: Array.from({ length: 199 }, (_, index) =>
      anAlarm({ hour: index < 170 ? 5 : 9, volume: index % 3 ? 80 : 0 }),
    ),
  });
  await phone.tap("Add alarm");
  await phone.tap("Save");
  await expect(page.getByRole("status")).toHaveText(
    /Rings in 1 h.*Today, 07:00/,
  );
  await page.waitForTimeout(1000);
  await expect(page.getByRole("switch", { name: "07:00" })).toBeInViewport({
    ratio: 1,
  });
});
