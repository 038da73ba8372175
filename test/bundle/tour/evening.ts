// Every screen and sheet under the three tabs. A new one joins here.
import assert from "node:assert/strict";

import { FIRST_SETTINGS } from "#/models/Settings";

import { aCode } from "../../fakes/codes";
import { anAlarm, DAILY } from "../../fakes/records";
import { DRAWN_PNG } from "../runtime/libraryModules";
import { holdFor, showCode, showCup, sweepOver, swipe } from "../sleeper";
import { scenario } from "./scenario";

const work = anAlarm({ label: "Work", repeatDays: DAILY });
const WORK_ROW = /^07:00 .*Work · /;
const [KETTLE, BED] = [1, 2];
const withWork = { alarms: [work] };

scenario(
  "Welcome, and a first alarm",
  { settings: FIRST_SETTINGS },
  async (phone) => {
    await phone.tap("Continue");
    await phone.see("No alarms yet");
    await phone.tap("Add alarm");
    await phone.type("Minute", "99");
    await phone.tap("Save");
    await phone.see(/^Enter .* 0 to 59/);
    await phone.type("Minute", "15");
    await phone.tap("Save");
    await phone.see(/^Rings in/);
    assert.deepEqual(phone.armed(), ["2027-01-11T07:15"]);
  },
);

scenario("the editor's sheets", withWork, async (phone) => {
  await phone.tap(WORK_ROW, "Pick on a clock face");
  await phone.see("Pick a time");
  await phone.pressBack();
  await phone.type("Label", "Gym");
  await phone.tap("Close", "Keep editing", "Duplicate", "Save");
  await phone.tap(WORK_ROW, "Delete alarm", "Undo");
  assert.equal(phone.stored("alarms").length, 2);
});

scenario("Schedule", withWork, async (phone) => {
  await phone.tap(
    WORK_ROW,
    /^Schedule/,
    "Dates",
    "Next month",
    "Previous month",
  );
  await phone.tap("Rotation", "4 on, 4 off", /^Day 1 is/);
  await phone.see("When is Day 1?");
  await phone.pressBack();
  await phone.tap(/11.*, rings$/, "Done", "Save");
  assert.deepEqual(phone.armed(), ["2027-01-12T07:00"]);
});

scenario(
  "the chain builder, a trial and a preview",
  { ...withWork, qrCodes: [aCode("Kitchen")] },
  async (phone) => {
    await phone.tap(WORK_ROW, /^Preview/);
    await holdFor(phone, 2);
    await phone.tap("Add quest", /^Math/, "Add quest", /^Shake/);
    await phone.tap("Add quest", /^Object/, "Cup", "Try it now");
    await showCup(phone);
    await phone.see("Cup recognised");
    await phone.pressBack();
    await phone.tap(/^Remove Math/, "Add quest", /^QR code/);
    await phone.tap("Change code");
    await phone.see("Choose a code");
  },
);

scenario("an own thing, taught and then found", withWork, async (phone) => {
  await phone.tap(WORK_ROW, "Add quest", /^Object/, /^Your own thing/);
  await sweepOver(phone, KETTLE, "Start");
  await phone.type("Name", "Kettle");
  await phone.tap("Next");
  await sweepOver(phone, BED, "Check my bed");
  await phone.see(/^Roust knows/);
  await phone.tap("Done", /^Your own thing/, "Options for Kettle");
  await phone.tap("Close", "Close", "Save");
  await phone.waitUntil("07:00");
  await phone.tap("Start quest");
  await holdFor(phone, 2);
  await phone.see("Find Kettle");
  phone.pointCameraAt({ thing: KETTLE });
  await phone.see("Good morning");
});

scenario("a swipe deletes a row", withWork, async (phone) => {
  await swipe(phone, WORK_ROW, -200);
  await phone.see("No alarms yet");
  assert.deepEqual(phone.armed(), []);
});

scenario("own sounds", withWork, async (phone) => {
  phone.files.set("content://files/Rooster.ogg", "OggS");
  await phone.tap(WORK_ROW, /^Sound/, "Add a file", "Phone tones");
  await phone.tap(
    "Listen to Rooster",
    /^Different each morning/,
    "Delete Argon",
  );
  await phone.tap("Delete");
  assert.deepEqual(
    phone.stored("sounds").map(({ name }) => name),
    ["Rooster"],
  );
  assert.equal(phone.callsTo("remove").length, 1);
});

scenario("Skip, the day sheet, Move and the pause", withWork, async (phone) => {
  await phone.tap(/^Skip/);
  assert.deepEqual(phone.armed(), ["2027-01-12T07:00"]);
  await phone.tap(/^(Tue|Tomorrow).*07:00$/, /^Move/);
  await phone.type("Hour", "08");
  await phone.tap("Move");
  assert.deepEqual(phone.armed(), ["2027-01-12T08:00"]);
  await phone.tap(/^Pause from this day/, "Pause", "Resume");
});

scenario("a nap", withWork, async (phone) => {
  await phone.tap(/^Nap/, /^20 min/);
  await phone.waitUntil("06:21");
  await phone.see("Start quest");
});

scenario("a voice assistant", {}, async (phone) => {
  phone.handset.assistant.askForAlarm({ hour: 9, minutes: 30 });
  await phone.see(/^Rings in/);
  assert.deepEqual(phone.armed(), ["2027-01-11T09:30"]);
  phone.handset.assistant.askForAlarm({});
  await phone.see("New alarm");
});

scenario("a code to print", {}, async (phone) => {
  await phone.tap("QR Codes", "New code", /^Make one to print/);
  await phone.type("Name", "Kitchen");
  await phone.tap("Create", "Print", "Share", "Test the printout");
  await showCode(phone, phone.stored("qrCodes")[0].payload);
  await phone.see("The printout works");
  assert.equal(phone.callsTo("print")[0][1], DRAWN_PNG);
  assert.ok(phone.callsTo("share")[0][0].url.endsWith(DRAWN_PNG));
});

scenario("any code", {}, async (phone) => {
  await phone.tap("QR Codes", "New code", /^Scan something you own/);
  await showCode(phone, "4006381333931", "ean-13");
  await phone.type("Name", "Shampoo");
  await phone.tap("Save");
  await phone.see("Nothing to print");
  await phone.tap(/^Rename/);
  await phone.pressBack();
  await phone.tap(/^Delete/, "Delete");
  await phone.see("No codes yet");
});

scenario("Settings and About", {}, async (phone) => {
  await phone.tap("Settings", "Test alarm in 1 minute", "Cancel test alarm");
  await phone.tap(/^Default quest chain/, "Close", /^Default sound/, "Close");
  await phone.tap(/^About Roust/, /^Licences/);
  await phone.see(/MIT/);
});

scenario("Back up and Restore", withWork, async (phone) => {
  await phone.tap("Settings", /^Back up/);
  await phone.see("Backup saved");
  await phone.tap("Alarms", WORK_ROW, "Delete alarm", "Settings", /^Restore/);
  await phone.see("1 alarm");
  await phone.tap("Restore");
  assert.deepEqual(phone.armed(), ["2027-01-11T07:00"]);
});

scenario("a warning, and its Fix", withWork, async (phone) => {
  phone.handset.setPermission("notifications", false);
  await phone.comeBack();
  await phone.see("Alarms will ring with no screen");
  await phone.tap(/^Fix/);
  assert.equal(phone.handset.memory.grants.notifications, true);
});

scenario(
  "damage, and its notice",
  { ...withWork, qrCodes: 7 },
  async (phone) => {
    await phone.see(/Some saved data could not be read/);
    await phone.tap("OK");
    assert.deepEqual(phone.stored("damage"), []);
    assert.deepEqual(phone.armed(), ["2027-01-11T07:00"]);
  },
);

scenario("a screen that fails", withWork, async (phone) => {
  const { global, problems } = phone.app.engine;
  const { padStart } = global.String.prototype;
  delete global.String.prototype.padStart;
  await assert.rejects(phone.tap("Add alarm"), /The Editor screen failed/);
  Object.assign(global.String.prototype, { padStart });
  problems.length = 0;
  await phone.tap("Try again");
  await phone.see("New alarm");
});
