import { createHash } from "node:crypto";
import { copyFile, readFile, rm } from "node:fs/promises";

import { EVERY_DAY } from "#/models/Alarm";
import { FIRST_SETTINGS } from "#/models/Settings";

import { aCode, scan } from "../fakes/codes";
import { anAlarm } from "../fakes/records";
import { expect, test } from "./phone";

const FOLDER = "test/fixtures/sounds";
const SECONDS = {
  "Harp.mp3": 2.1,
  "Doorbell.ogg": 1.7,
  "Beeper.wav": 1,
  "Whistle.flac": 1,
};
const kitchen = aCode("Kitchen");

async function openSounds(phone) {
  const quests = [scan(kitchen)];
  await phone.start({
    qrCodes: [kitchen],
    alarms: [anAlarm({ label: "Early", repeatDays: EVERY_DAY, quests })],
    settings: {
      ...FIRST_SETTINGS,
      onboardingDone: true,
      defaultSoundId: "klaxon",
    },
  });
  await phone.text("Early").last().click();
  await phone.tap(/^Sound/);
}

async function closeAndSave(phone) {
  await phone.call("press", "back");
  await phone.tap("Save");
  await expect(phone.button("Add alarm")).toBeVisible();
}

/** What the browser really plays: a built-in sound's name, or an own one's seconds. */
function expectPlaying({ page }, expected) {
  const playing = () =>
    page.locator("audio").evaluate(({ paused, currentTime, src, duration }) => {
      if (paused || currentTime === 0) return null;
      return src.startsWith("blob:")
        ? Number(duration.toFixed(1))
        : src.match(/\/([a-z]+)[^/]*\.wav$/)[1];
    });
  return expect.poll(playing).toBe(expected);
}

test("MP3, Ogg, WAV and FLAC files play, and anything else changes nothing", async ({
  phone,
  page,
}) => {
  await openSounds(phone);
  const wavHeader = (await readFile(`${FOLDER}/Beeper.wav`)).subarray(0, 44);
  for (const [content, message] of [
    ["Milk, eggs and coffee", /isn’t audio/],
    ["", /is empty/],
    [wavHeader, /isn’t audio/],
  ]) {
    await phone.chooseFile("Add a file", content, "song.mp3");
    await expect(page.getByRole("alert")).toHaveText(message);
  }
  expect((await phone.stored("sounds")) ?? []).toEqual([]);
  await expect(page.getByRole("radio", { name: /^Pulse/ })).toBeChecked();

  const ids = [];
  for (const [file, seconds] of Object.entries(SECONDS)) {
    const audio = await readFile(`${FOLDER}/${file}`);
    await phone.chooseFile("Add a file", audio, file);
    await phone.tap(`Listen to ${file.split(".")[0]}`);
    await expectPlaying(phone, seconds);
    ids.push(
      `own-${createHash("sha256").update(audio).digest("hex").slice(0, 32)}`,
    );
  }

  await phone.tap("Phone tones");
  await page
    .getByRole("dialog", { name: "Alarm sounds" })
    .getByText("Harp")
    .click();
  await expect(phone.text("You already have this sound")).toBeVisible();
  expect((await phone.stored("sounds")).map(({ id }) => id)).toEqual(ids);
});

test("an own sound outlives its original and a reboot, and a damaged copy gives way", async ({
  phone,
  page,
}) => {
  await openSounds(phone);
  const original = test.info().outputPath("Harp.mp3");
  await copyFile(`${FOLDER}/Harp.mp3`, original);
  page.once("filechooser", (chooser) => chooser.setFiles(original));
  await phone.tap("Add a file");
  await expect(phone.text("Added Harp")).toBeVisible();
  await closeAndSave(phone);
  await rm(original);

  await phone.reboot();
  await phone.startQuest();
  await expectPlaying(phone, SECONDS["Harp.mp3"]);

  // Cut short, it would still play.
  await page.evaluate(async () => {
    const copies = await caches.open("sounds");
    const [key] = await copies.keys();
    const whole = await (await copies.match(key)).blob();
    await copies.put(key, new Response(whole.slice(0, whole.size / 2)));
  });
  await phone.reboot();
  await page.keyboard.press("x");
  await expectPlaying(phone, "klaxon");
});

test("Different each morning rings the ticked sounds in turn, until one is deleted", async ({
  phone,
  page,
}) => {
  await openSounds(phone);
  await page.getByRole("switch", { name: "Different each morning" }).click();
  for (const name of [/^Pulse/, /^Klaxon/]) {
    await page.getByRole("checkbox", { name }).click();
  }
  await expect(phone.text("Tick two sounds or more")).toBeVisible();
  await phone.tap("Phone tones");
  await page.getByRole("button", { name: "Doorbell" }).click();
  await expect(page.getByRole("checkbox", { name: /^Doorbell/ })).toBeChecked();
  await closeAndSave(phone);

  for (const expected of ["siren", SECONDS["Doorbell.ogg"], "siren"]) {
    await phone.startQuest();
    await expectPlaying(phone, expected);
    await expect(phone.text("Scan Kitchen")).toBeVisible();
    await phone.call("showCode", kitchen.payload);
    await phone.tap("Done");
  }

  await phone.text("Early").last().click();
  await phone.text("Siren and Doorbell, in turn").click();
  await phone.tap("Delete Doorbell");
  const question = page.getByRole("dialog", { name: "Delete Doorbell?" });
  await expect(question).toContainText("It is used by Early.");
  await question.getByRole("button", { name: "Delete" }).click();
  await expect(page.getByRole("radio", { name: /^Siren/ })).toBeChecked();
  expect(await phone.stored("sounds")).toEqual([]);
});
