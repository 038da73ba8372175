import {
  blankAlarm,
  checkDraft,
  draftOf,
} from "#/features/alarms/services/alarmDraft";
import { FIRST_SETTINGS } from "#/models/Settings";

import { aCode, find, scan } from "../../fakes/codes";
import { FakePhone } from "../../fakes/FakePhone";
import { anAlarm } from "../../fakes/records";

const check = (fields) =>
  checkDraft({ ...draftOf(anAlarm(), true, FIRST_SETTINGS), ...fields }, []);
const typing = (hour, period = null, minute = "30") =>
  check({ time: { hour, minute, period } });

test("a new alarm is for the next full hour, with safe defaults", () => {
  const { clock } = new FakePhone({ now: "2027-01-11T23:20Z" }).handset;
  expect(blankAlarm(clock, FIRST_SETTINGS)).toMatchObject({
    hour: 0,
    minute: 0,
    repeatDays: [],
    volume: 80,
    vibrate: true,
    preAlarmMinutes: 0,
    volumeLock: false,
    quests: [{ type: "simple", holdSeconds: 3 }],
  });
});

test.each([
  ["7", null, 7],
  ["07", null, 7],
  [" 7 ", null, 7],
  ["７", null, 7],
  ["٠٧", null, 7],
  ["12", "am", 0],
  ["12", "pm", 12],
  ["7", "pm", 19],
  ["18", "am", 18],
  ["0", "pm", 0],
])("the hour '%s' %s is %d", (text, period, hour) => {
  expect(typing(text, period).alarm).toMatchObject({ hour, minute: 30 });
});

test.each(["25", "24", "6a", "", "-1", "7.5", "1e1", "0x7", "730", "1 2"])(
  "the hour '%s' is refused",
  (text) => {
    expect(typing(text)).toMatchObject({
      alarm: null,
      errors: { hour: expect.stringContaining("0 to 23") },
    });
  },
);

test("minute 60 is refused", () => {
  expect(typing("7", null, "60").errors.minute).toMatch("0 to 59");
});

test("a label is trimmed, and measured as it is read", () => {
  const family = "👨‍👩‍👧".repeat(40);
  expect(check({ label: `  ${family} ` }).alarm.label).toBe(family);
  expect(check({ label: "x".repeat(41) }).errors.label).toMatch(
    "40 characters",
  );
});

test("volume 0 needs vibration", () => {
  expect(check({ volume: 0 }).alarm).not.toBeNull();
  expect(check({ volume: 0, vibrate: false }).errors.volume).toMatch(
    "nothing would wake you",
  );
});

test.each([scan(aCode("Deleted")), find("unicorn")])(
  "a $type step needs a target that exists",
  (step) => {
    expect(check({ quests: [find("cup"), step] })).toMatchObject({
      alarm: null,
      errors: { quests: expect.any(String) },
    });
  },
);

test("an unknown sound opens as the default one", () => {
  const settings = { ...FIRST_SETTINGS, defaultSoundId: "siren" };
  expect(draftOf(anAlarm({ soundId: "gong" }), true, settings).soundId).toBe(
    "siren",
  );
});
