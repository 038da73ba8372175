import { expect, test } from "./phone";

test("bad input gets a message at its field, and nothing is lost", async ({
  phone,
  page,
}) => {
  await phone.start();
  await phone.tap("Add alarm");
  await phone.field("Hour").fill("25");
  await phone.field("Minute").fill("6a");
  await phone.field("Label").fill("x".repeat(41));
  await page.getByRole("slider", { name: "Volume" }).press("Home");
  await page.getByRole("switch", { name: "Vibrate" }).click();
  await phone.tap("Save");
  await expect(page.getByRole("alert")).toHaveText([
    /0 to 23/,
    /0 to 59/,
    /40 characters/,
    /nothing would wake you/,
  ]);
  await expect(phone.text("0 to 23")).toBeInViewport();
  await expect(phone.field("Hour")).toHaveValue("25");
  expect(await phone.armed()).toEqual([]);
});

test("a failed write keeps the editor open and schedules nothing", async ({
  phone,
}) => {
  await phone.start();
  await phone.tap("Add alarm");
  await phone.field("Label").fill(" <b>{{x}} $t(x) ");
  await phone.call("failWrites", true);
  await phone.tap("Save");
  await expect(phone.text("Couldn’t save")).toBeVisible();
  expect(await phone.armed()).toEqual([]);

  await phone.call("failWrites", false);
  await phone.button("Save").dblclick();
  await expect(phone.button(/^07:00/)).toContainText("<b>{{x}} $t(x)");
  expect(await phone.armed()).toHaveLength(1);
});

for (const [period, hour] of [
  ["AM", 0],
  ["PM", 12],
]) {
  test(`12:30 ${period} is hour ${hour}, and reopens unchanged`, async ({
    phone,
    page,
  }) => {
    await phone.start({ hours: 12 });
    await phone.tap("Add alarm");
    await page.getByRole("radio", { name: period }).click();
    await phone.field("Hour").fill("12");
    await phone.field("Minute").fill("30");
    await phone.tap("Save");
    await phone.tap(new RegExp(`^12:30 ${period}`));
    expect(await phone.stored("alarms")).toMatchObject([{ hour, minute: 30 }]);
    await expect(phone.field("Hour")).toHaveValue("12");
    await expect(page.getByRole("radio", { name: period })).toBeChecked();
  });
}

test("leaving asks first only if something changed", async ({ phone }) => {
  await phone.start();
  await phone.tap("Add alarm");
  await phone.tap("Close");
  await phone.tap("Add alarm");
  await phone.field("Label").fill("Gym");
  await phone.call("press", "back");
  await phone.tap("Keep editing");
  await expect(phone.field("Label")).toHaveValue("Gym");
  await phone.tap("Close");
  await phone.tap("Discard");
  await expect(phone.text("No alarms yet")).toBeVisible();
});

test("a time is typed or pasted straight through, from Hour", async ({
  phone,
  page,
}) => {
  await phone.start({ now: "2027-01-11T21:40:00Z", hours: 12 });
  await phone.tap("Add alarm");
  for (const [keys, time] of [
    ["0630", "Tomorrow, 6:30 AM"],
    ["21:05", "Tomorrow, 9:05 PM"],
    ["230", "Tomorrow, 2:30 AM"],
    ["950", "Today, 9:50 PM"],
    ["8.15", "Tomorrow, 8:15 AM"],
    ["๐๗๔๕", "Tomorrow, 7:45 AM"],
  ]) {
    await phone.field("Hour").click();
    // The browser build selects the old hour a moment after the focus.
    await expect(phone.field("Hour")).toHaveJSProperty("selectionStart", 0);
    await page.keyboard.type(keys);
    await expect(phone.text(time)).toBeInViewport();
  }
  await expect(phone.field("Hour")).toHaveValue("07");
  await expect(phone.field("Minute")).toHaveValue("45");

  await phone.field("Hour").fill("130");
  await phone.tap("Save");
  await expect.poll(() => phone.armed()).toEqual(["2027-01-12T01:30Z"]);
});

test("the dial changes nothing until OK, and keeps a half-typed time", async ({
  phone,
  page,
}) => {
  const placeOf = (mark) =>
    phone.centreOf(page.getByRole("dialog").getByText(mark));

  async function pick(hour, minute) {
    await phone.tap("Pick on a clock face");
    await phone.button("OK").hover();
    await phone.doubleTapAt(await placeOf(hour));
    await page.waitForTimeout(500);
    await expect(phone.button("Set minutes, now 00")).toBeVisible();
    const { x, y } = await placeOf(minute);
    await page.touchscreen.tap(x, y);
    await expect(phone.button(`Set minutes, now ${minute}`)).toBeVisible();
  }

  await phone.start();
  await phone.tap("Add alarm");
  await phone.field("Minute").clear();
  await pick("09", "45");
  await phone.call("press", "back");
  await expect(phone.field("Hour")).toHaveValue("07");
  await expect(phone.field("Minute")).toHaveValue("");

  await pick("21", "45");
  await phone.tap("OK");
  await expect(phone.text("Rings in 15 h 45 min")).toBeVisible();
  await phone.tap("Save");
  await expect
    .poll(() => phone.stored("alarms"))
    .toMatchObject([{ hour: 21, minute: 45 }]);
});

test("a sound can be heard before it is chosen", async ({ phone, page }) => {
  await phone.start();
  await phone.tap("Add alarm");
  await phone.tap("Sound Pulse");
  await phone.tap("Listen to Klaxon");
  await expect(page.locator("audio")).toHaveAttribute("src", /klaxon/);
  await expect(page.locator("audio")).toHaveJSProperty("paused", false);
  await page.getByRole("radio", { name: /Klaxon/ }).click();
  await expect(page.locator("audio")).toHaveJSProperty("paused", true);
  await phone.tap("More seconds");
  await phone.tap("Save");
  await expect
    .poll(() => phone.stored("alarms"))
    .toMatchObject([
      { soundId: "klaxon", volume: 80, quests: [{ holdSeconds: 4 }] },
    ]);
});
