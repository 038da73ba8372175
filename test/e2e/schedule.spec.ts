import AxeBuilder from "@axe-core/playwright";

import { expect, test } from "./phone";

const control = ({ page }, role, name) =>
  page.getByRole("main").getByRole(role, { name, exact: true });

/** Resolves to a function that tells how many taps have been made since. */
async function countTaps(page) {
  const counter = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    addEventListener("pointerdown", () => (taps.count += 1), true);
    return taps;
  });
  return () => counter.evaluate(({ count }) => count);
}

test("a weekday alarm takes 7 taps", async ({ phone, page }) => {
  await phone.start();
  const taps = await countTaps(page);
  await phone.tap("Add alarm");
  for (const day of ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday"]) {
    await control(phone, "checkbox", day).click();
  }
  await phone.tap("Save");
  await expect
    .poll(() => phone.stored("alarms"))
    .toMatchObject([{ repeatDays: [1, 2, 3, 4, 5] }]);
  expect(await taps()).toBe(7);
});

test("4 on, 4 off from a chosen day takes 7 taps, and its grid skips and adds", async ({
  phone,
  page,
}) => {
  await phone.start();
  const taps = await countTaps(page);
  await phone.tap("Add alarm");
  await phone.tap(/^Schedule/);
  await control(phone, "radio", "Rotation").click();
  await phone.tap(/^Day 1 is/);
  await phone.tap("Tuesday 12 January");
  await phone.tap("Done");
  await phone.tap("Save");
  await expect.poll(() => phone.armed()).toEqual(["2027-01-12T07:00Z"]);
  expect(await taps()).toBe(7);

  await phone.tap(/^07:00.*4 on, 4 off/);
  await phone.tap(/^Schedule/);
  await phone.tap("Tuesday 12 January, rings");
  await phone.button("Monday 18 January").press("Enter");
  await expect(phone.text("Next: Wed 13 Jan")).toBeVisible();
  await expect(phone.text("1 skipped, 1 added")).toBeVisible();
  const { violations } = await new AxeBuilder({ page })
    .include("#app [role=dialog]")
    .analyze();
  expect(violations).toEqual([]);

  await phone.call("press", "back");
  await phone.tap("Save");
  await expect.poll(() => phone.armed()).toEqual(["2027-01-13T07:00Z"]);
  expect(await phone.stored("alarms")).toMatchObject([
    {
      rotation: { start: "2027-01-12", length: 8, on: [0, 1, 2, 3] },
      skips: ["2027-01-12"],
      dates: ["2027-01-18"],
    },
  ]);
});

for (const [zone, ring] of [
  ["America/Los_Angeles", "2027-02-01T15:00Z"],
  ["Pacific/Kiritimati", "2027-01-31T17:00Z"],
]) {
  test.describe(zone, () => {
    // So that a date read through the engine's own zone would shift too.
    test.use({ timezoneId: zone });

    test("a date is the same day after a restart and another save", async ({
      phone,
    }) => {
      await phone.start({ zone });
      await phone.tap("Add alarm");
      await phone.tap(/^Schedule/);
      await control(phone, "radio", "Dates").click();
      await phone.tap("Next month");
      await phone.tap("Monday 1 February");
      await phone.tap("Done");
      await phone.tap("Save");
      await expect.poll(() => phone.armed()).toEqual([ring]);

      await phone.kill();
      await phone.tap(/^07:00.*Mon 1 Feb/);
      await phone.tap("Schedule Mon 1 Feb");
      await expect(phone.button(/, rings$/)).toHaveAccessibleName(
        "Monday 1 February, rings",
      );
      await phone.tap("Done");
      await phone.tap("Save");
      await expect(phone.button("Add alarm")).toBeVisible();
      expect(await phone.stored("alarms")).toMatchObject([
        { dates: ["2027-02-01"] },
      ]);
      expect(await phone.armed()).toEqual([ring]);
    });
  });
}
