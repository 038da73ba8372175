import { changeSavedAtom } from "#/atoms/saved";
import { GuardedRing } from "#/core/scheduling/guard";
import { cleared } from "#/core/scheduling/journal";
import { amended, freshlySaved } from "#/core/scheduling/saving";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "#/core/time/units";

import { FakePhone, settled } from "../../fakes/FakePhone";
import { anAlarm, DAILY, hold } from "../../fakes/records";
import { math, shake } from "../../fakes/steps";

const TODAY = "2027-01-11";

const hardest = anAlarm({
  repeatDays: DAILY,
  quests: [math("brutal", 10), shake(200)],
  preAlarmMinutes: 30,
  volumeLock: true,
  guarded: true,
  gentleStart: true,
  quietQuests: true,
  checkMinutes: 10,
});

const change = (key, edit) => (phone) =>
  phone.store
    .get(changeSavedAtom)([key], (saved) => ({ [key]: edit(saved[key]) }))
    .catch((error) => expect(error).toBeInstanceOf(GuardedRing));
const save = (fields) =>
  change("alarms", ([alarm]) => [freshlySaved({ ...alarm, ...fields })]);
const amend = (fields) =>
  change("alarms", ([alarm]) => [amended(alarm, fields)]);
const moveClock =
  (ms) =>
  ({ handset }) =>
    handset.setTime(handset.clock.now() + ms);
const flyTo =
  (zone) =>
  ({ handset }) =>
    handset.changeClock({ zone });
const kill = (phone) => phone.startApp();
const reboot = (phone) => phone.reboot(MINUTE_MS);
const switchOff = save({ enabled: false });

const CHEATS = Object.entries({
  "switching it off": [switchOff],
  "deleting it": [change("alarms", () => [])],
  "an easier chain": [save({ quests: [hold()] })],
  "dropping the guard first": [save({ guarded: false }), switchOff],
  "a harmless save, for its grace": [save({ label: "Soon" }), switchOff],
  Skip: [amend({ skips: [TODAY] })],
  Move: [amend({ moves: { [TODAY]: "11:00" } })],
  "a pause": [
    change("settings", (settings) => ({
      ...settings,
      pause: { from: TODAY, through: TODAY },
    })),
  ],
  "clearing Mornings": [
    change("journal", (journal) => cleared(journal, Date.parse(TODAY))),
  ],
  "a kill": [kill, switchOff],
  "a reboot": [reboot, kill, switchOff],
  "the clock three hours on": [moveClock(3 * HOUR_MS)],
  "the clock two days on and back": [
    moveClock(2 * DAY_MS),
    moveClock(-2 * DAY_MS),
  ],
  "a zone to the west, then one to the east": [
    flyTo("America/New_York"),
    flyTo("Asia/Tokyo"),
  ],
  "a zone to the east": [flyTo("Asia/Tokyo")],
  "switching it off with the clock put back": [
    moveClock(-HOUR_MS),
    switchOff,
    moveClock(HOUR_MS),
  ],
  "switching it off from a zone to the west": [
    flyTo("America/New_York"),
    switchOff,
    flyTo("UTC"),
  ],
});

async function expectWholeChainSoon(phone, moves) {
  for (const move of moves) {
    await move(phone);
    await settled();
  }
  for (let minutes = 0; minutes < 15; minutes += 1)
    await phone.advance(MINUTE_MS);
  expect(phone.sound).toMatchObject({ kind: "main" });
  expect(phone.session).toMatchObject({
    state: "ringing",
    currentStep: 0,
    alarm: { quests: hardest.quests },
  });
}

async function atSunrise() {
  const phone = await FakePhone.started({ alarms: [hardest] });
  await phone.advanceTo(`${TODAY}T06:45Z`);
  return phone;
}

test.each(CHEATS)("a guarded ring survives %s", async (_, moves) => {
  await expectWholeChainSoon(await atSunrise(), moves);
});

test.each(CHEATS)("a wake-up check survives %s", async (_, moves) => {
  const phone = await atSunrise();
  await phone.advance(15 * MINUTE_MS);
  await phone.finishChain();
  await expectWholeChainSoon(phone, moves);
});

test.each(CHEATS)("the check after I’m up survives %s", async (_, moves) => {
  const phone = await atSunrise();
  await phone.send({ type: "upEarly", alarmId: hardest.id });
  await phone.finishChain();
  await expectWholeChainSoon(phone, moves);
});
