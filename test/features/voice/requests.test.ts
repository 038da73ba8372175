import { toastAtom } from "#/atoms/toast";
import { HOUR_MS, MINUTE_MS } from "#/core/time/units";
import { repliesAtom } from "#/features/voice/followAssistant";
import { MAX_ALARMS } from "#/models/Alarm";
import { FIRST_SETTINGS } from "#/models/Settings";

import { FakePhone, settled } from "../../fakes/FakePhone";
import { anAlarm } from "../../fakes/records";

// Each phone starts on Monday 11 January, at 06:00.
const WEEKDAYS = [1, 2, 3, 4, 5];
const SEVEN = { hour: 7 };
const MONDAYS_AT_SEVEN = { hour: 7, days: [2] };

async function ask(phone, extras) {
  phone.handset.assistant.askForAlarm(extras);
  await settled();
}

const replies = (phone) => [...phone.store.get(repliesAtom).values()];

test("the alarm has the default chain and sound, whatever else is sent", async () => {
  const step = { id: "m", type: "math", difficulty: "hard", problemCount: 2 };
  const settings = {
    ...FIRST_SETTINGS,
    defaultQuests: [step],
    defaultSoundId: "siren",
  };
  const other = anAlarm({ hour: 9 });
  const phone = await FakePhone.started({ settings, alarms: [other] });
  const [before] = phone.stored("alarms");
  await ask(phone, { hour: 6, minutes: 45, soundId: "chimes", volume: 0 });

  expect(phone.stored("alarms")).toEqual([
    before,
    expect.objectContaining({
      enabled: true,
      soundId: "siren",
      volume: 80,
      quests: [{ ...step, id: expect.any(String) }],
    }),
  ]);
  expect(phone.armed()[0]).toBe("2027-01-11T06:45Z");
  expect(phone.handset.assistant.waiting()).toEqual([]);
});

describe("an alarm at 07:00 on weekdays", () => {
  const pause = { from: "2027-01-11", through: "2027-01-12" };
  const rotation = { start: "2027-01-11", length: 8, on: [0] };

  async function isReused({ pause: paused, ...fields }, extras) {
    const phone = await FakePhone.started({
      settings: { ...FIRST_SETTINGS, pause: paused },
      alarms: [anAlarm({ label: "Work", repeatDays: WEEKDAYS, ...fields })],
    });
    const [before] = phone.stored("alarms");
    await ask(phone, extras);
    expect(replies(phone)).toMatchObject([{ type: "set" }]);
    expect(phone.stored("alarms")[0]).toEqual(before);
    return phone.alarms.length === 1;
  }

  test.each([
    ["once", {}, SEVEN],
    ["on fewer days", {}, MONDAYS_AT_SEVEN],
    ["by its own name", {}, { hour: 7, message: "Work" }],
    ["past another day's skip", { skips: ["2027-02-02"] }, MONDAYS_AT_SEVEN],
    [
      "where it was moved to",
      { moves: { "2027-01-11": "08:00" } },
      { hour: 8 },
    ],
  ])("is reused %s", async (_how, fields, extras) => {
    expect(await isReused(fields, extras)).toBe(true);
  });

  test.each([
    ["it is off", { enabled: false }, SEVEN],
    ["it only vibrates", { volume: 0 }, SEVEN],
    ["today is skipped", { skips: ["2027-01-11"] }, SEVEN],
    ["today is moved", { moves: { "2027-01-11": "08:00" } }, SEVEN],
    ["today is paused", { pause }, SEVEN],
    ["a later Monday is skipped", { skips: ["2027-03-01"] }, MONDAYS_AT_SEVEN],
    ["it is a rotation", { repeatDays: [], rotation }, MONDAYS_AT_SEVEN],
    ["it is a one-off", { repeatDays: [] }, MONDAYS_AT_SEVEN],
    ["Sunday is asked for too", {}, { hour: 7, days: [1, 2] }],
    ["a label would be lost", {}, { hour: 7, message: "Pills" }],
  ])("is not reused if %s", async (_why, fields, extras) => {
    expect(await isReused(fields, extras)).toBe(false);
  });
});

test("asking twice at once makes one alarm", async () => {
  const phone = await FakePhone.started();
  await Promise.all([ask(phone, SEVEN), ask(phone, SEVEN)]);
  expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
});

test("a cold start does not reuse a one-off that was missed meanwhile", async () => {
  const phone = await FakePhone.started({ alarms: [anAlarm()] });
  phone.kill();
  await phone.advance(4 * HOUR_MS);
  await ask(phone, SEVEN);
  await phone.startApp();
  expect(phone.armed()).toEqual(["2027-01-12T07:00Z"]);
});

test("a kill between saving and settling adds no second alarm", async () => {
  const pause = { from: "2027-01-11", through: "2027-01-12" };
  const phone = await FakePhone.started({
    settings: { ...FIRST_SETTINGS, pause },
  });
  phone.process.beforeCall = (name) =>
    name === "assistant.settle" && phone.kill();
  await ask(phone, MONDAYS_AT_SEVEN);
  expect(phone.handset.assistant.waiting()).toHaveLength(1);

  await phone.startApp();
  expect(phone.armed()).toEqual(["2027-01-18T07:00Z"]);
  expect(phone.handset.assistant.waiting()).toEqual([]);
});

test("a request during a ring is armed at once, and stops nothing", async () => {
  const phone = await FakePhone.started({ alarms: [anAlarm()] });
  await phone.advanceTo("2027-01-11T07:00:30Z");
  await ask(phone, SEVEN);
  expect(phone.armed()).toEqual(["2027-01-12T07:00Z"]);
  expect(phone.session.state).toBe("ringing");
  expect(phone.sound).toMatchObject({ volume: 80 });
});

test.each([
  [{ hour: 7, skipUi: true }, 0],
  [{ hour: 7 }, 1],
  [{ ...MONDAYS_AT_SEVEN, skipUi: true }, 1],
])("once answered, %j leaves %i in the list", async (extras, count) => {
  const phone = await FakePhone.started();
  await ask(phone, extras);
  await phone.advanceTo("2027-01-11T07:00Z");
  await phone.finishChain();
  expect(phone.alarms).toHaveLength(count);
});

test("a request that cannot be written says so, and is tried again", async () => {
  const phone = await FakePhone.started();
  phone.handset.failWrites(true);
  await ask(phone, SEVEN);
  expect(phone.store.get(toastAtom).text).toMatch("not saved yet");
  expect(phone.armed()).toEqual([]);

  phone.handset.failWrites(false);
  await phone.advance(MINUTE_MS);
  expect(phone.armed()).toEqual(["2027-01-11T07:00Z"]);
});

test("a one-off whose time passed while it waited does not move to tomorrow", async () => {
  const phone = new FakePhone();
  await ask(phone, SEVEN);
  await phone.advance(2 * HOUR_MS);
  await phone.startApp();
  expect(phone.alarms).toEqual([]);
  expect(replies(phone)).toEqual([{ type: "refused", reason: "tooLate" }]);
});

test("a full list refuses one more", async () => {
  const alarms = Array.from({ length: MAX_ALARMS }, (_, index) =>
    anAlarm({ id: `a${index}`, enabled: false }),
  );
  const phone = await FakePhone.started({ alarms });
  await ask(phone, SEVEN);
  expect(phone.alarms).toHaveLength(MAX_ALARMS);
  expect(replies(phone)).toEqual([{ type: "refused", reason: "tooMany" }]);
});
