import { version } from "../../package.json";
import { anAlarm } from "../fakes/records";
import { expect, test } from "./phone";

const tab = (page, name) => page.getByRole("tab", { name });

async function openSettings(phone, stored) {
  await phone.start(stored);
  await tab(phone.page, "Settings").click();
}

test("each permission's row follows the phone, both ways", async ({
  phone,
}) => {
  await openSettings(phone);
  for (const [permission, name, consequence] of [
    ["exactAlarms", "Exact alarms", "Needed to ring on the minute"],
    ["notifications", "Notifications", "must be able to pop up"],
    ["fullScreen", "Full-screen alarms", "Only a notification shows"],
    ["camera", "Camera", "Scans become hard math"],
    ["returnAfterHome", "Return after Home", "Optional"],
    ["background", "Background use", "Alarms may not ring"],
    ["battery", "Running overnight", "1 more setting would help"],
    ["doNotDisturb", "Do Not Disturb", "It is silencing alarms"],
  ]) {
    await phone.call("setPermission", permission, false);
    await expect(phone.text(consequence).last()).toBeVisible();
    await phone.tap(`Fix ${name}`);
    await expect(phone.button(/^Fix/)).toHaveCount(0);
    await expect(phone.text(/^Allowed$/)).toHaveCount(6);
    await expect(phone.text("Ready to ring")).toBeVisible();
  }
  await phone.call("setPermission", "battery", false);
  await phone.tap(/Battery optimisation On/);
  await expect(phone.button(/Battery optimisation Off/)).toBeVisible();
});

test("the list warns most serious first, and each Fix clears its own", async ({
  phone,
  page,
}) => {
  await phone.start({ alarms: [anAlarm({ enabled: false })] });
  for (const permission of [
    "camera",
    "returnAfterHome",
    "battery",
    "fullScreen",
    "notifications",
    "exactAlarms",
    "background",
    "doNotDisturb",
  ]) {
    await phone.call("setPermission", permission, false);
  }
  const warnings = new Map([
    ["Do Not Disturb", "Alarms will be silent"],
    ["Background use", "Alarms may not ring"],
    ["Exact alarms", "Alarms may be late"],
    ["Notifications", "Alarms will ring with no screen"],
    ["Full-screen alarms", "Alarms won’t fill the screen"],
  ]);
  for (const name of warnings.keys()) {
    await expect(page.getByRole("alert")).toHaveText([...warnings.values()]);
    await phone.tap(`Fix ${name}`);
    warnings.delete(name);
  }
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("with full screen denied, the notification opens the ringing screen", async ({
  phone,
}) => {
  await phone.start({ alarms: [anAlarm()] });
  await phone.call("setPermission", "fullScreen", false);
  await phone.call("setPermission", "returnAfterHome", false);
  await phone.call("lock");
  await phone.ring();
  await expect(phone.button("Start quest")).toBeHidden();
  await phone.tap("Alarm · 07:00");
  await expect(phone.button("Start quest")).toBeVisible();
});

test("the test alarm counts down, can be cancelled, and rings on a locked phone", async ({
  phone,
  page,
}) => {
  await openSettings(phone);
  await phone.tap("Test alarm in 1 minute");
  await expect(page.getByRole("timer")).toHaveText(/1 min|5\d s/);
  await phone.call("advance", 31_000);
  await expect(page.getByRole("timer")).toHaveText(/2\d s/);
  await phone.tap("Cancel test alarm");
  await expect.poll(() => phone.armed()).toEqual([]);

  await phone.tap("Test alarm in 1 minute");
  await phone.call("press", "back");
  await expect(tab(page, "Alarms")).toHaveAttribute("aria-selected", "true");
  await expect(phone.text("No alarms yet")).toBeVisible();
  await phone.call("lock");
  await phone.call("advance", 60_000);
  await expect(page.getByRole("heading", { name: "Test alarm" })).toBeVisible();
  expect((await phone.state()).sound).toEqual({ kind: "main", volume: 80 });
});

test("the defaults reach new alarms and leave old ones alone", async ({
  phone,
  page,
}) => {
  await openSettings(phone, { alarms: [anAlarm()] });
  await phone.tap(/Default sound/);
  await page.getByRole("radio", { name: "Klaxon" }).click();
  await phone.tap(/Default quest chain/);
  await phone.tap("Add quest");
  await phone.tap(/^Math/);
  await phone.tap("Save");
  await expect(phone.button("Default quest chain Hold · Math")).toBeVisible();

  await phone.kill();
  await phone.tap("Add alarm");
  await phone.tap("Save");
  await expect
    .poll(() => phone.stored("alarms"))
    .toMatchObject([
      { soundId: "pulse", quests: [{ type: "simple" }] },
      { soundId: "klaxon", quests: [{ type: "simple" }, { type: "math" }] },
    ]);
});

test("a default that cannot be written says so, and its draft is kept", async ({
  phone,
  page,
}) => {
  await openSettings(phone);
  await phone.call("failWrites", true);
  await phone.tap(/Default sound/);
  await page.getByRole("radio", { name: "Klaxon" }).click();
  await expect(phone.text("Couldn’t save that change")).toBeVisible();
  await expect(phone.button("Default sound Pulse")).toBeVisible();

  await phone.tap(/Default quest chain/);
  await phone.tap(/More seconds/i);
  await phone.tap("Save");
  await expect(page.getByRole("alert")).toHaveText("Couldn’t save");
  await phone.call("press", "back");
  await phone.tap("Keep editing");
  await phone.call("failWrites", false);
  await phone.tap("Save");
  await expect(
    phone.button("Default quest chain Hold for 4 seconds"),
  ).toBeVisible();
});

test("a default chain with no code is refused, and the complaint goes with the draft", async ({
  phone,
  page,
}) => {
  await openSettings(phone);
  await phone.tap(/Default quest chain/);
  await phone.tap("Add quest");
  await phone.tap(/^QR/);
  await phone.tap("Save");
  await expect(page.getByRole("status")).toHaveText(/needs a code/);
  await phone.tap("Close");
  await phone.tap("Discard");
  await expect(phone.button(/chain Hold for 3 seconds/)).toBeVisible();
  expect(await page.getByRole("status").count()).toBe(0);
});

test("About gives the version, privacy and licences, and Back leads to Alarms", async ({
  phone,
  page,
}) => {
  const loaded = [];
  page.on("request", (request) => loaded.push(request.url()));
  await openSettings(phone);
  await phone.tap(/About Roust/);
  await expect(phone.text(`Version ${version}`)).toBeVisible();
  await expect(phone.text("No picture is saved or sent")).toBeVisible();
  expect(loaded.join()).not.toMatch(/LicenceList/);

  await phone.tap(/^Licences/);
  await phone.tap("@babel/runtime MIT");
  await expect(page.getByRole("dialog")).toContainText(
    /Copyright.*Permission is hereby granted/,
  );
  expect(loaded.join()).toMatch(/LicenceList/);
  for (const name of ["Licences", "About Roust", "Settings", "Alarms"]) {
    await phone.call("press", "back");
    await expect(
      page.getByRole("heading", { name, exact: true }),
    ).toBeVisible();
  }
});
