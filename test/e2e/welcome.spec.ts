import { anAlarm } from "../fakes/records";
import { expect, test } from "./phone";

const ASKED = {
  notifications: "Notifications",
  exactAlarms: "Exact alarms",
  fullScreen: "Full-screen alarms",
  returnAfterHome: "Return after Home",
};

test("the first start asks for each permission, and never comes back", async ({
  phone,
}) => {
  await phone.start({ settings: undefined });
  for (const [permission, name] of Object.entries(ASKED)) {
    await phone.call("setPermission", permission, false);
    await expect(phone.text("Allowed")).toHaveCount(3);
    await phone.tap(`Allow ${name}`);
    await expect(phone.text("Allowed")).toHaveCount(4);
  }
  await phone.tap("Continue");
  await expect(phone.text("No alarms yet")).toBeVisible();
  await phone.call("press", "back");
  await phone.tap("Open Roust");
  await phone.kill();
  await expect(phone.text("No alarms yet")).toBeVisible();
});

test("neither refusals nor a full disk keep anyone at the first start", async ({
  phone,
}) => {
  await phone.start({ settings: undefined });
  for (const permission of Object.keys(ASKED)) {
    await phone.call("setPermission", permission, false);
  }
  await phone.call("failWrites", true);
  await phone.tap("Continue");
  await expect(phone.text("No alarms yet")).toBeVisible();
  await expect(phone.text("Couldn’t save")).toBeVisible();
});

test("an alarm rings before the first start is done", async ({ phone }) => {
  await phone.start({ settings: undefined, alarms: [anAlarm()] });
  await phone.startQuest();
  await expect(phone.button("Continue")).toBeHidden();
  await phone.hold();
  await phone.tap("Done");
  await expect(phone.button("Continue")).toBeVisible();
});
