import AxeBuilder from "@axe-core/playwright";

import { aCode, find, scan } from "../fakes/codes";
import { anAlarm, hold } from "../fakes/records";
import { math, shake } from "../fakes/steps";
import { expect, test } from "./phone";
import { shakePhone, solve } from "./sleeper";

// The smallest phone, where the most has to scroll.
test.use({ viewport: { width: 320, height: 568 }, reducedMotion: "reduce" });

const kitchen = aCode("Kitchen");

const openTab = ({ page }, name) => page.getByRole("tab", { name }).click();

/** Waits for the screen with these words, and has axe check it. */
async function audit(phone, words) {
  await expect(phone.text(words).first()).toBeVisible();
  const { violations } = await new AxeBuilder({ page: phone.page })
    .include("main")
    .options({ resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(serious, words).toEqual([]);
}

async function visit(phone, button, words) {
  await phone.tap(button);
  await audit(phone, words);
  await phone.call("press", "back");
}

test("axe finds nothing serious from the first start to a saved alarm", async ({
  phone,
}) => {
  await phone.start({ settings: undefined, hours: 12, qrCodes: [kitchen] });
  await phone.call("setPermission", "exactAlarms", false);
  await audit(phone, "Let it wake you");
  await phone.tap("Continue");
  await audit(phone, "No alarms yet");
  await phone.tap("Add alarm");
  await audit(phone, "Quest chain");
  await visit(phone, "Pick on a clock face", "Pick a time");
  await visit(phone, /^Sound/, "Gentle bells");
  await visit(phone, "Preview", "Press and hold");
  await visit(phone, "Add quest", "Shake yourself awake");
  for (const [quest, words] of [
    [/^Math/, "Brutal"],
    [/^Object/, "Toothbrush"],
    [/^QR code/, "Show code"],
  ]) {
    await phone.tap("Add quest");
    await phone.tap(quest);
    await audit(phone, words);
  }
  await visit(phone, "Change code", "Choose a code");
  await visit(phone, "Close", "Discard changes?");
  await phone.tap("Save");
  await audit(phone, "Next alarm in");
});

test("axe finds nothing serious in QR Codes and Settings", async ({
  phone,
}) => {
  await phone.start();
  await openTab(phone, "QR Codes");
  await audit(phone, "No codes yet");
  await phone.tap("New code");
  await phone.tap("Create");
  await audit(phone, "Give the code a name");
  await phone.field("Name").fill("Hall");
  await phone.tap("Create");
  await audit(phone, "Print or share");
  await visit(phone, "Rename", "Rename code");
  await visit(phone, "Delete", "Delete Hall?");
  await visit(phone, "Test the printout", "Aim at the printout");
  await phone.call("setPermission", "camera", false);
  await visit(phone, "Test the printout", "Allow the camera");
  await phone.tap("Back");
  await audit(phone, "Not used yet");

  await openTab(phone, "Settings");
  await phone.tap("Test alarm in 1 minute");
  await audit(phone, "Lock your phone");
  await phone.tap("Cancel test alarm");
  await visit(phone, /^Default quest chain/, "Add quest");
  await phone.tap(/^About Roust/);
  await audit(phone, "Never online");
  await phone.tap(/^Licences/);
  await audit(phone, "AndroidX");
  await visit(phone, /^@babel\/runtime/, "Permission is hereby granted");
});

test("axe finds nothing serious from the sunrise to Good morning", async ({
  phone,
}) => {
  const quests = [hold(), math(), shake(), scan(kitchen)];
  await phone.start({
    qrCodes: [kitchen],
    alarms: [
      anAlarm({ label: "Work", preAlarmMinutes: 10, volumeLock: true, quests }),
      anAlarm({ hour: 9, quests: [find("cup")] }),
    ],
  });
  await expect.poll(() => phone.armed("pre")).not.toEqual([]);
  await phone.advanceTo("2027-01-11T06:55:00Z");
  await audit(phone, "Tap to silence");
  await phone.ring();
  await audit(phone, "Start quest");
  await phone.tap("Start quest");
  await phone.call("press", "volumeDown");
  await audit(phone, "Press and hold");
  await phone.hold();
  await audit(phone, "0 of 1 correct");
  await solve(phone);
  await audit(phone, "Shake your phone");
  await shakePhone(phone, 10);
  await audit(phone, "Scan Kitchen");
  await phone.call("showCode", kitchen.payload);
  await audit(phone, "Good morning");
  await phone.startQuest();
  await audit(phone, "Find a cup");
});
