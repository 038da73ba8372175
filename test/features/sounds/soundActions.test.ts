import { changeAlarmsAtom } from "#/atoms/saved";
import { GuardedRing } from "#/core/scheduling/guard";
import { freshlySaved } from "#/core/scheduling/saving";
import { addSoundAtom, deleteSoundAtom } from "#/features/sounds/soundActions";
import { firstTurns } from "#/features/sounds/soundChoice";
import { EVERY_DAY } from "#/models/Alarm";
import { FIRST_SETTINGS } from "#/models/Settings";

import { FakePhone } from "../../fakes/FakePhone";
import { aFile, anOwnSound, FakeSounds } from "../../fakes/FakeSounds";
import { anAlarm } from "../../fakes/records";

const band = anOwnSound("Band");
const daily = (fields) => anAlarm({ repeatDays: EVERY_DAY, ...fields });

async function started({ defaultSoundId = "klaxon", ...stored } = {}) {
  const settings = { ...FIRST_SETTINGS, onboardingDone: true, defaultSoundId };
  const phone = new FakePhone({ settings, sounds: [], ...stored });
  const sounds = new FakeSounds(stored.sounds);
  phone.extraParts = { sounds };
  await phone.startApp();
  return { phone, copies: () => [...sounds.copies] };
}

/** Rings and answers the next alarms, and gives the sound of each. */
async function heard(phone, rings) {
  const files = [];
  while (files.length < rings) {
    await phone.advanceTo(phone.armed()[0]);
    files.push(phone.sound.file);
    await phone.finishChain();
  }
  return files;
}

test.each([
  ["Brass band.MP3", "Brass band"],
  ["Symphony No.5", "Symphony No.5"],
  ["Mr. Blue Sky.flac", "Mr. Blue Sky"],
  ["../../alarms.wav", "../../alarms"],
  ["<b>{{name}}.ogg", "<b>{{name}}"],
  ["Cafe\u0301\n.m4a", "Caf\u00E9"],
  ["\u200D.mp3", "My sound"],
  ["siren.mp3", "siren 2"],
  [`${"la".repeat(100)}.mp3`, "la".repeat(15)],
])(
  "the file %j is listed as %j, and its name goes nowhere else",
  async (fileName, name) => {
    const { phone } = await started();
    await phone.act(addSoundAtom, aFile(fileName, "audio"));
    expect(phone.stored("sounds")).toMatchObject([{ id: "own-audio", name }]);
    expect(phone.callsTo("sounds.keep")).toEqual([["audio", 30 * 2 ** 20]]);
  },
);

test("the same content twice is one sound, and the same name twice is two", async () => {
  const { phone } = await started({ sounds: [band] });
  await phone.act(addSoundAtom, aFile("Copy.mp3", "Band"));
  await phone.act(addSoundAtom, aFile("Band.mp3", "another band"));
  expect(phone.stored("sounds")).toMatchObject([band, { name: "Band 2" }]);
});

test("a file that is known to be too large is not read", async () => {
  const { phone } = await started();
  const file = { ...aFile("Opera.flac"), bytes: 30 * 2 ** 20 + 1 };
  expect(await phone.store.set(addSoundAtom, file)).toBe("tooLarge");
  expect(phone.callsTo("sounds.keep")).toEqual([]);
});

test("a failed write leaves no new copy behind, and takes no old one", async () => {
  const { phone, copies } = await started({ sounds: [band] });
  phone.handset.failWrites(true);
  await expect(phone.act(addSoundAtom, aFile("New.mp3"))).rejects.toThrow();
  await expect(phone.act(deleteSoundAtom, band.id)).rejects.toThrow();
  expect(phone.stored("sounds")).toEqual([band]);
  expect(copies()).toEqual([band.id]);
});

test("adding a missing sound's file again gives its alarms their sound back", async () => {
  const { phone } = await started({ alarms: [daily({ soundId: band.id })] });
  expect(await heard(phone, 1)).toEqual(["klaxon"]);
  await phone.act(addSoundAtom, aFile("Renamed.mp3", "Band"));
  expect(await heard(phone, 1)).toEqual([band.id]);
});

test("ticked sounds ring in turn, across a reboot, and a deleted one leaves its turn", async () => {
  const { phone } = await started({
    sounds: [band],
    alarms: [daily({ soundIds: ["chimes", band.id, "siren"] })],
  });
  expect(await heard(phone, 2)).toEqual(["chimes", band.id]);
  phone.reboot();
  await phone.startApp();
  expect(await heard(phone, 2)).toEqual(["siren", "chimes"]);
  await phone.act(deleteSoundAtom, band.id);
  expect(await heard(phone, 2)).toEqual(["siren", "chimes"]);
});

test("a one-off that is switched on each evening still takes turns", async () => {
  const { phone } = await started({
    alarms: [anAlarm({ soundIds: ["chimes", "siren"] })],
  });
  const files = [];
  for (let morning = 0; morning < 3; morning += 1) {
    files.push(...(await heard(phone, 1)));
    await phone.store.get(changeAlarmsAtom)(([alarm]) => [
      freshlySaved({ ...alarm, enabled: true }),
    ]);
  }
  expect(files).toEqual(["chimes", "siren", "chimes"]);
});

test.each([
  ["klaxon", "klaxon"],
  [band.id, "pulse"],
])(
  "with %s the default, a deleted sound's alarms take %s",
  async (defaultSoundId, taken) => {
    const { phone, copies } = await started({
      defaultSoundId,
      sounds: [band],
      alarms: [
        anAlarm({ hour: 7, soundId: band.id }),
        anAlarm({ hour: 8, soundIds: [band.id, "siren"] }),
      ],
    });
    await phone.act(deleteSoundAtom, band.id);
    expect(copies()).toEqual([]);
    expect([...phone.disk.values()].join()).not.toContain(band.id);
    expect(await heard(phone, 2)).toEqual([taken, "siren"]);
  },
);

test("deleting its sound is no way to back out of a guarded alarm", async () => {
  const { phone, copies } = await started({
    sounds: [band],
    alarms: [anAlarm({ soundId: band.id, guarded: true })],
  });
  await phone.advanceTo("2027-01-11T06:45Z");
  await expect(phone.act(deleteSoundAtom, band.id)).rejects.toThrow(
    GuardedRing,
  );
  expect(copies()).toEqual([band.id]);
  expect(await heard(phone, 1)).toEqual([band.id]);
});

test.each([
  ["pulse", [], ["pulse", "klaxon", "siren"]],
  ["siren", [], ["klaxon", "siren"]],
  ["siren", [band], ["siren", band.id]],
  [band.id, [band], ["pulse", "klaxon", "siren", band.id]],
])(
  "turns that start from %s hold at least two sounds",
  (current, own, ticked) => {
    expect(firstTurns(current, own)).toEqual(ticked);
  },
);
