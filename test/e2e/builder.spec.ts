import AxeBuilder from "@axe-core/playwright";

import { anAlarm, hold } from "../fakes/records";
import { math, shake } from "../fakes/steps";
import { expect, test } from "./phone";
import { shakePhone, solve } from "./sleeper";

async function edit(phone, ...quests) {
  await phone.start({ alarms: [anAlarm({ label: "Work", quests })] });
  await phone.tap(/^07:00.*Work/);
}

async function add(phone, name) {
  await phone.tap("Add quest");
  await phone.page
    .getByRole("dialog")
    .getByRole("button", { name: new RegExp(`^${name}`) })
    .click();
}

async function save(phone) {
  await phone.tap("Save");
  await expect(phone.button("Add alarm")).toBeVisible();
  return (await phone.stored("alarms"))[0].quests;
}

const handleOf = ({ page }, name) =>
  page.getByRole("button", { name: `Reorder ${name}` });

test("steps are added, set within their ranges and removed, from one to four", async ({
  phone,
  page,
}) => {
  await edit(phone, hold());
  await expect(phone.text("Up to 4")).toBeVisible();
  await add(phone, "Math");
  await expect(phone.text("Like 7 × 8 + 23")).toBeVisible();
  await page.getByRole("radio", { name: "Brutal" }).click();
  await expect(phone.text(/Like \(\d{3} × \d{3}\)/)).toBeVisible();
  await phone.button("Fewer problems").dblclick();
  await expect(phone.button("Fewer problems")).toBeDisabled();

  await add(phone, "Shake");
  await page.getByRole("slider", { name: "Shakes" }).press("End");
  await expect(phone.button("More shakes")).toBeDisabled();
  await phone.tap("Fewer shakes");
  const { violations } = await new AxeBuilder({ page })
    .include("#app [role=group]")
    .analyze();
  expect(violations).toEqual([]);

  await add(phone, "Math");
  await phone.tap("Add quest");
  await expect(phone.text("holds up to 4 quests")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
  await phone.tap("Remove Simple");

  expect(await save(phone)).toMatchObject([
    { type: "math", difficulty: "brutal", problemCount: 1 },
    { type: "shake", shakeCount: 199 },
    { type: "math", difficulty: "medium", problemCount: 3 },
  ]);
});

const POINTERS = {
  mouse: async ({ mouse }) => ({
    down: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
    move: ({ x, y }) => mouse.move(x, y),
    up: () => mouse.up(),
  }),
  async finger(page) {
    const devtools = await page.context().newCDPSession(page);
    const touch =
      (type) =>
      (...touchPoints) =>
        devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
    return {
      down: touch("touchStart"),
      move: touch("touchMove"),
      up: touch("touchEnd"),
    };
  },
};

for (const [name, pointerOn] of Object.entries(POINTERS)) {
  test(`a ${name} drags steps into a new order`, async ({ phone, page }) => {
    await page.emulateMedia({ reducedMotion: "no-preference" });
    const [first, second, third] = [hold(), math(), shake()];
    await edit(phone, first, second, third);
    await phone.text("Shake 10 times").click();
    const pointer = await pointerOn(page);

    async function drag(step, distance) {
      await handleOf(phone, step).hover();
      const { x, y } = await phone.centreOf(handleOf(phone, step));
      await pointer.down({ x, y });
      // A finger that is gone within a frame is a flick, which scrolls.
      await page.evaluate(() => new Promise(requestAnimationFrame));
      for (let tenths = 1; tenths <= 10; tenths += 1) {
        await pointer.move({ x, y: y + (distance * tenths) / 10 });
      }
      await pointer.up();
    }

    await drag("Shake", -140);
    await expect(handleOf(phone, "Shake, step 1")).toBeVisible();
    await drag("Simple", 80);
    await expect(handleOf(phone, "Simple, step 3")).toBeVisible();
    expect(await save(phone)).toEqual([third, second, first]);
  });
}

test("with motion, a sheet rises until all of it shows", async ({
  phone,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await edit(phone, hold());
  await phone.tap("Add quest");
  await expect(page.getByRole("dialog")).toHaveCSS("opacity", "1");
  await expect(page.getByRole("dialog")).toBeInViewport({ ratio: 1 });
});

test("the arrow keys and the Move buttons reorder too", async ({
  phone,
  page,
}) => {
  const [first, second, third] = [hold(), math(), shake()];
  await edit(phone, first, second, third);
  await handleOf(phone, "Simple").focus();
  for (const place of [2, 3, 3]) {
    await page.keyboard.press("ArrowDown");
    await expect(handleOf(phone, `Simple, step ${place}`)).toBeFocused();
  }
  await phone.text("Shake 10 times").click();
  await phone.tap("Move up");
  await expect(phone.button("Move up")).toBeDisabled();
  expect(await save(phone)).toEqual([third, second, first]);
});

test("Preview runs the unsaved chain in silence, and stores nothing", async ({
  phone,
}) => {
  await edit(phone, math());
  await add(phone, "Shake");
  const before = await phone.stored("alarms");
  await phone.tap("Preview");
  await solve(phone);
  await expect(phone.text("Step 2 of 2")).toBeVisible();
  expect((await phone.state()).sound).toBeNull();
  expect(await phone.stored("ringSession")).toBeNull();
  await phone.tap("Close");

  await phone.tap("Preview");
  await solve(phone);
  await shakePhone(phone, 30);
  await expect(phone.text("You finished the preview")).toBeVisible();
  await expect(phone.text("Shake 30 times")).toBeVisible();
  expect(await phone.stored("alarms")).toEqual(before);
});

test("Preview gives way to a real alarm, and the draft waits", async ({
  phone,
  page,
}) => {
  await edit(phone, shake());
  await add(phone, "Math");
  await phone.tap("Preview");
  await phone.startQuest();
  await expect(phone.text("Step 1 of 1")).toBeVisible();
  await shakePhone(phone, 10);
  await phone.tap("Done");

  await expect(page.getByRole("dialog")).toBeHidden();
  await phone.tap("More problems");
  await phone.tap("Remove Shake");
  expect(await save(phone)).toMatchObject([{ type: "math", problemCount: 4 }]);
});

test("a camera step asks for the camera, and says when it is taken away", async ({
  phone,
}) => {
  const warning = phone.text("so this step will be hard math");
  await edit(phone, hold());
  await phone.call("setPermission", "camera", false);
  await add(phone, "Object");
  await phone.tap("Remove Simple");
  await expect(warning).toBeHidden();

  await phone.call("setPermission", "camera", false);
  await phone.tap("Preview");
  await expect(phone.text("0 of 5 correct")).toBeVisible();
  await phone.call("press", "back");
  await expect(warning).toBeVisible();
  await phone.tap("Fix");
  await expect(warning).toBeHidden();
});
