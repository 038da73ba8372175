import fc from "fast-check";

import { savedAtom } from "#/atoms/saved";
import { cleanText } from "#/core/text/userText";
import { addDays, storedTime } from "#/core/time/wallClock";
import { isSameName, tidyName } from "#/features/belongings/names";
import {
  CHECK_MINUTES,
  definitionOf,
  definitionSchema,
  HOUR,
  MINUTE,
  SUNRISE_MINUTES,
} from "#/models/Alarm";
import { SOUND_IDS } from "#/models/Sound";

import { aCode, find, scan } from "../../fakes/codes";
import { anAlarm, DAILY, hold } from "../../fakes/records";
import { math, shake } from "../../fakes/steps";
import { aThing, findThing } from "../../fakes/things";
import { BackupPhone, edited, FROZEN } from "./BackupPhone";

const seed = 20270111;
const few = (item, minLength = 0) =>
  fc.array(item, { minLength, maxLength: 4 });
const maybe = (item) => fc.option(item, { nil: undefined, freq: 2 });
const oneOf = (values) => fc.constantFrom(...values);

const words = fc.string({ unit: "grapheme", maxLength: 12 });
const date = fc
  .integer({ min: 1, max: 700 })
  .map((days) => addDays("2027-01-11", days));
const instant = fc
  .integer({ min: 1e12, max: 1.7e12 })
  .map((at) => new Date(at).toISOString());
const chain = fc.shuffledSubarray(
  [
    hold(),
    math(),
    shake(),
    find("cup"),
    scan(aCode("Hall")),
    findThing(aThing("Kettle")),
  ],
  { minLength: 1, maxLength: 4 },
);

const alarmFields = {
  id: fc.uuid(),
  hour: fc.integer(HOUR),
  minute: fc.integer(MINUTE),
  label: words.map(cleanText),
  repeatDays: fc.oneof(fc.constant([]), fc.subarray(DAILY)),
  rotation: maybe(
    fc.record({
      start: date,
      length: fc.integer({ min: 7, max: 56 }),
      on: fc.subarray(DAILY, { minLength: 1 }),
    }),
  ),
  dates: maybe(few(date)),
  skips: maybe(few(date)),
  moves: maybe(
    fc.dictionary(
      date,
      fc
        .record({ hour: fc.integer(HOUR), minute: fc.integer(MINUTE) })
        .map(storedTime),
    ),
  ),
  enabled: fc.boolean(),
  soundId: oneOf([...SOUND_IDS, "own-sound"]),
  soundIds: maybe(fc.subarray([...SOUND_IDS, "own-sound"])),
  volume: fc.integer({ min: 1, max: 100 }),
  vibrate: fc.boolean(),
  gentleStart: maybe(fc.boolean()),
  quietQuests: maybe(fc.boolean()),
  preAlarmMinutes: oneOf(SUNRISE_MINUTES),
  volumeLock: fc.boolean(),
  guarded: maybe(fc.boolean()),
  checkMinutes: maybe(oneOf(CHECK_MINUTES)),
  quests: chain,
  createdAt: instant,
};

const named = (fields) =>
  fc.uniqueArray(
    fc.record({
      id: fc.uuid(),
      name: words.map(tidyName).filter(Boolean),
      createdAt: instant,
      ...fields,
    }),
    { maxLength: 4, comparator: (a, b) => isSameName(a.name, b.name) },
  );

const morning = fc.record({
  id: fc.uuid(),
  alarmId: fc.uuid(),
  purpose: oneOf(["alarm", "nap"]),
  label: words.map(cleanText),
  local: instant.map((at) => at.slice(0, 16)),
  dueAt: instant,
  seenAt: instant,
  outcome: oneOf(["answered", "early", "timedOut", "missed"]),
  reason: maybe(oneOf(["unanswered", "phoneOff", "stopped", "muted"])),
  upAt: maybe(instant),
  takenMs: maybe(fc.nat()),
  dozes: maybe(fc.nat(9)),
  swaps: maybe(fc.nat(4)),
  lastResort: maybe(fc.boolean()),
  checks: maybe(few(oneOf(["passed", "failed", "lapsed"]))),
});

const anyPhone = fc.record({
  alarms: few(
    fc
      .record(alarmFields)
      .map((alarm) => (alarm.rotation ? { ...alarm, repeatDays: [] } : alarm)),
  ),
  qrCodes: named({
    payload: fc.string({ unit: "binary", minLength: 1 }),
    format: maybe(oneOf(["qr-code", "ean-13"])),
  }),
  things: named({
    model: words,
    embedding: fc.stringMatching(/^[0-9a-f]{64}$/),
  }),
  journal: few(morning),
  settings: fc.record({
    onboardingDone: fc.constant(true),
    defaultQuests: chain,
    defaultSoundId: alarmFields.soundId,
    pause: maybe(date.map((from) => ({ from, through: addDays(from, 6) }))),
  }),
});

test("whatever a backup holds comes back whole on an empty phone", async () => {
  expect(Object.keys(alarmFields)).toEqual(
    Object.keys(definitionSchema.entries),
  );
  const property = fc.asyncProperty(anyPhone, async ({ alarms, ...rest }) => {
    const old = await BackupPhone.started({ alarms, ...rest });
    const fresh = await BackupPhone.started();
    await fresh.restore(await old.backUp());
    await fresh.startApp();

    expect(fresh.alarms).toHaveLength(alarms.length);
    expect(fresh.alarms.map(definitionOf)).toEqual(
      old.alarms.map(definitionOf),
    );
    expect(fresh.store.get(savedAtom)).toEqual({
      ...rest,
      alarms: fresh.alarms,
      sounds: [],
    });
    expect(fresh.armed().sort()).toEqual(old.armed().sort());
  });
  await fc.assert(property, { seed, numRuns: 150 });
});

function pathsIn(json) {
  if (typeof json !== "object") return [];
  return Object.keys(json).flatMap((key) => [
    [key],
    ...pathsIn(json[key]).map((path) => [key, ...path]),
  ]);
}

const awkward = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  oneOf([
    undefined,
    "",
    "work",
    "kitchen",
    "__proto__",
    "1900-01-01",
    "2999-12-31",
    "2027-02-30",
    -1,
    0,
    1e308,
    [],
    "\u202E".repeat(3000),
  ]),
);

const withWrongValues = few(
  fc.tuple(oneOf(pathsIn(JSON.parse(FROZEN))), awkward),
  1,
).map((changes) =>
  edited((file) => {
    for (const [path, value] of changes) {
      const parent = path.slice(0, -1).reduce((json, key) => json?.[key], file);
      if (parent instanceof Object)
        parent[path.at(-1)] = structuredClone(value);
    }
  }),
);

const withWrongText = fc
  .tuple(
    fc.nat(FROZEN.length),
    oneOf([0, 1, 40, Infinity]),
    fc.string({ unit: "binary", maxLength: 2 }),
  )
  .map(
    ([at, cut, added]) => FROZEN.slice(0, at) + added + FROZEN.slice(at + cut),
  );

test("no damaged file crashes Restore, rings, or changes what is here", async () => {
  const code = aCode("Kitchen");
  const here = {
    alarms: [anAlarm({ id: "work", repeatDays: DAILY, quests: [scan(code)] })],
    qrCodes: [code],
    things: [aThing("Kettle")],
    journal: JSON.parse(FROZEN).mornings.slice(0, 1),
  };
  let restored = 0;
  const damaged = fc.oneof(
    { arbitrary: withWrongValues, weight: 3 },
    withWrongText,
  );
  const property = fc.asyncProperty(damaged, async (text) => {
    const phone = await BackupPhone.started(here);
    const { settings, ...lists } = phone.store.get(savedAtom);
    if (!(await phone.restore(text))) restored += 1;
    await phone.startApp();

    const after = phone.store.get(savedAtom);
    expect(after.settings).toEqual(settings);
    for (const [key, records] of Object.entries(lists)) {
      expect(after[key]).toEqual(expect.arrayContaining(records));
    }
    expect(phone.armed()).toContain("2027-01-11T07:00Z");
    expect(phone.session).toBeNull();
    expect([phone.trouble.notices, phone.logged]).toEqual([[], []]);
  });
  await fc.assert(property, { seed, numRuns: 600 });
  expect(restored).toBeGreaterThan(400);
});
