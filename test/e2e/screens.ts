import { readFileSync } from "node:fs";

import { aCode, scan } from "../fakes/codes";
import { anAlarm, DAILY } from "../fakes/records";
import { math, shake } from "../fakes/steps";
import { aThing, findThing } from "../fakes/things";
import { shakePhone } from "./sleeper";

const backup = readFileSync("test/fixtures/backup-version-1.json", "utf8");
const { mornings, sounds } = JSON.parse(backup);
const [kitchen, hall] = [aCode("Kitchen"), aCode("Hall")];
const kettle = aThing("Kettle");

const holding = (fields) => ({
  alarms: [anAlarm({ label: "Work", repeatDays: DAILY, ...fields })],
  qrCodes: [kitchen, hall],
  things: [kettle],
  journal: mornings,
  sounds,
});
const withChain = (...quests) => holding({ quests });
const usual = holding();
const everyOption = withChain(
  math(),
  shake(),
  scan(kitchen),
  findThing(kettle),
);
const onShifts = holding({
  repeatDays: [],
  rotation: { start: "2027-01-12", length: 3, on: [0] },
});

const tab = (name) => (phone) => phone.page.getByRole("tab", { name }).click();
const call =
  (...values) =>
  (phone) =>
    phone.call(...values);
const deny = (permission) => call("setPermission", permission, false);
const minutes = (count) => async (phone) => {
  await phone.page.waitForFunction(() => window.phone.state().requests.length);
  await phone.call("advance", count * 60_000);
};
const restore = (text) => (phone) => phone.chooseFile("Restore", text);
const sees = (words) => (phone) => phone.text(words).first().waitFor();
const ring = (phone) => phone.ring();

/** Spends long enough on a shake step to be offered the way out. */
export async function dozeThrice(phone) {
  for (let dozes = 0; dozes < 3; dozes += 1) {
    await follow(phone, ["Start quest"], "Shake your phone");
    await phone.call("advance", 61_000);
  }
}

const EDITOR = /^07:00.*Work/;
const TUESDAY = /^Tuesday 12/;
const CODES = tab("QR Codes");
const SETTINGS = tab("Settings");
const OWN_THINGS = (phone) => phone.text("Your own thing").last().click();
const QUEST = [ring, "Start quest"];
const UP = [
  ...QUEST,
  sees("Shake your phone"),
  (phone) => shakePhone(phone, 10),
];

/**
 * Every screen and sheet, by words that it shows: what the phone holds, then
 * the way there, as the names of buttons or as functions of the phone.
 */
const SCREENS = {
  "the list": {
    "Let it wake you": [{ settings: undefined }, deny("exactAlarms")],
    "No alarms yet": [{ hours: 12 }, deny("exactAlarms")],
    "Next alarm in": [usual],
    "Deleted Work": [usual, EDITOR, "Delete alarm", sees("No alarms yet")],
    "Only this day changes": [usual, TUESDAY],
    "Move to another time": [usual, TUESDAY, "Move Work"],
    "7 days off": [usual, TUESDAY, /^Pause from/],
    "then removes itself": [usual, "Nap"],
    "Usually up in": [usual, "Mornings"],
    "Clear all mornings?": [usual, "Mornings", "Clear mornings"],
    "Let it ring": [
      holding({ guarded: true }),
      minutes(45),
      EDITOR,
      "Delete alarm",
    ],
  },
  "the editor": {
    "Rings again if you doze off": [{ hours: 12 }, "Add alarm"],
    "Edit alarm": [everyOption, EDITOR, /^Math/],
    "Change code": [withChain(scan(kitchen)), EDITOR],
    "Choose a code": [withChain(scan(kitchen)), EDITOR, "Change code"],
    Toothbrush: [withChain(findThing(kettle)), EDITOR],
    "Teach a new thing": [withChain(findThing(kettle)), EDITOR, OWN_THINGS],
    "Teach it again": [
      withChain(findThing(kettle)),
      EDITOR,
      OWN_THINGS,
      "Options for Kettle",
    ],
    "Pick one thing": [
      withChain(findThing(kettle)),
      EDITOR,
      OWN_THINGS,
      /^Teach a new/,
    ],
  },
  "the editor’s sheets": {
    "Pick a time": [{ hours: 12 }, "Add alarm", "Pick on a clock face"],
    "Repeats every": [onShifts, EDITOR, /^Schedule/],
    "When is Day 1?": [onShifts, EDITOR, /^Schedule/, /^Day 1 is/],
    "Gentle bells": [usual, EDITOR, /^Sound/],
    "Shake yourself awake": [usual, EDITOR, "Add quest"],
    "Press and hold": [usual, EDITOR, "Preview"],
    "Discard changes?": [usual, EDITOR, "More seconds", "Close"],
  },
  "QR Codes and Settings": {
    "No codes yet": [{}, CODES],
    "Not used yet": [usual, CODES],
    "Make one to print": [usual, CODES, "New code"],
    "Where will you put it?": [usual, CODES, "New code", /^Make one/],
    "Aim at any barcode": [usual, CODES, "New code", /^Scan something/],
    "Test the printout": [usual, CODES, /^Hall/],
    "Rename code": [usual, CODES, /^Hall/, "Rename"],
    "Delete Hall?": [usual, CODES, /^Hall/, "Delete"],
    "Allow the camera": [
      usual,
      deny("camera"),
      CODES,
      /^Hall/,
      "Test the printout",
    ],

    "1 setting to fix": [usual, SETTINGS, deny("fullScreen")],
    "start with this chain": [usual, SETTINGS, /^Default quest chain/],
    "Nothing on this phone is removed": [usual, SETTINGS, restore(backup)],
    "This file is empty": [usual, SETTINGS, restore("")],
    "Never online": [usual, SETTINGS, /^About/],
    "Permission is hereby granted": [
      usual,
      SETTINGS,
      /^About/,
      /^Licences/,
      /^@babel\/runtime/,
    ],
  },
  "the morning": {
    "Tap to silence": [holding({ preAlarmMinutes: 10 }), minutes(55)],
    "Start quest": [everyOption, ring],
    "Volume is back at": [
      holding({ volumeLock: true }),
      ...QUEST,
      sees("Press and hold"),
      call("press", "volumeDown"),
    ],
    "0 of 1 correct": [withChain(math()), ...QUEST],
    "Shake your phone": [
      holding({ quests: [shake()], preAlarmMinutes: 10 }),
      minutes(55),
      /^I’m up/,
    ],
    "I can’t do this": [withChain(shake()), ring, dozeThrice, "Start quest"],
    "Scan Kitchen": [withChain(scan(kitchen)), ...QUEST],
    "Find Kettle": [withChain(findThing(kettle)), ...QUEST],
    "Good morning": [withChain(shake()), ...UP],
    "Still up?": [
      holding({ quests: [shake()], checkMinutes: 5 }),
      ...UP,
      "Done",
      minutes(5),
    ],
  },
};

export const AREAS = Object.entries(SCREENS).map(([area, screens]) => ({
  area,
  screens: Object.entries(screens).map(([words, [stored, ...route]]) => ({
    words,
    stored,
    route,
  })),
}));

/** Presses as a screen reader does, which needs no wait for an animation. */
export async function follow(phone, route, words) {
  for (const step of route) {
    if (typeof step === "function") await step(phone);
    else await phone.button(step).last().dispatchEvent("click");
  }
  await sees(words)(phone);
  await phone.page.evaluate(drawnInFull);
}

/** Runs in the page. Some screens are drawn in steps, and it is idle only after the last. */
async function drawnInFull() {
  const size = () => document.querySelectorAll("#app *").length;
  for (let before = 0; before !== size();) {
    before = size();
    await new Promise(requestAnimationFrame);
    await new Promise((idle) => requestIdleCallback(idle, { timeout: 500 }));
  }
}

/** Starts afresh, as each later reload will too. */
export async function open(phone, { words, stored, route }) {
  await phone.page.addInitScript(() => localStorage.clear());
  await phone.start(stored);
  await follow(phone, route, words);
}
