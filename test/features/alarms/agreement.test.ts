import fc from "fast-check";

import { scheduleContextAtom } from "#/atoms/alarms";
import { HOUR_MS } from "#/core/time/units";
import { addDays, dateOf, dayOf, instantOf } from "#/core/time/wallClock";
import { switchAlarmAtom } from "#/features/alarms/services/alarmActions";
import {
  moveRingAtom,
  restoreRingAtom,
  skipRingAtom,
} from "#/features/alarms/services/dayActions";
import { exceptionsOf } from "#/features/alarms/services/exceptions";
import { setPauseAtom } from "#/features/alarms/services/pause";
import { dayMark } from "#/features/alarms/services/scheduleEdits";
import { soonestRingAtom, weekAtom } from "#/features/alarms/services/week";

import { FakePhone } from "../../fakes/FakePhone";
import { anAlarm, DAILY } from "../../fakes/records";

/** Both ends of the map, and three weeks in which the clocks change. */
const PLACES = [
  ["Pacific/Kiritimati", "2027-12-28"],
  ["Pacific/Pago_Pago", "2028-02-25"],
  ["America/New_York", "2027-03-11"],
  ["Europe/Berlin", "2027-10-28"],
  ["Australia/Lord_Howe", "2027-09-30"],
];

function anyStory(firstDate) {
  const date = fc.nat(10).map((days) => addDays(firstDate, days));
  const dates = fc.uniqueArray(date, { minLength: 1, maxLength: 4 });
  const hour = fc.oneof(fc.nat(23), fc.constant(2));
  const rotation = fc.record({
    start: date,
    length: fc.integer({ min: 3, max: 8 }),
    on: fc.subarray([0, 1, 2], { minLength: 1 }),
  });
  const repeatDays = fc.subarray(DAILY, { minLength: 1 });
  const alarm = fc.oneof(
    fc.record({ hour }),
    fc.record({ hour, dates }),
    fc.record({ hour, repeatDays }),
    fc.record({ hour, repeatDays, dates }),
    fc.record({ hour, rotation, dates }),
  );
  const step = fc.record({
    name: fc.constantFrom(...Object.keys(STEPS)),
    pick: fc.nat(99),
    hour,
    date,
  });
  return fc.record({
    alarms: fc.array(alarm, { minLength: 1, maxLength: 4 }),
    steps: fc.array(step, { minLength: 5, maxLength: 12 }),
  });
}

const weekRings = (phone) =>
  phone.store.get(weekAtom).flatMap((day) => day.rings);
const sounding = (phone) => weekRings(phone).filter((ring) => !ring.leftOut);
const leftOut = (phone) => weekRings(phone).filter((ring) => ring.leftOut);
const armedAt = (phone) =>
  phone
    .armed()
    .map(Date.parse)
    .sort((a, b) => a - b);
const datesOf = (rings) => rings.map(({ local }) => dateOf(local));

const onOneOf = (choose, act) => (phone, step) => {
  const choices = choose(phone);
  return (
    choices.length > 0 && act(phone, choices[step.pick % choices.length], step)
  );
};

const STEPS = {
  skip: onOneOf(sounding, (phone, ring) => phone.act(skipRingAtom, ring)),
  restore: onOneOf(leftOut, (phone, ring) => phone.act(restoreRingAtom, ring)),
  move: onOneOf(sounding, (phone, ring, { hour }) =>
    phone.act(moveRingAtom, ring, { hour, minute: ring.alarm.minute }),
  ),
  toggle: onOneOf(
    (phone) => phone.alarms,
    (phone, { id, enabled }) => phone.act(switchAlarmAtom, id, !enabled),
  ),
  pause: (phone, { date, pick }) =>
    phone.act(setPauseAtom, { from: date, through: addDays(date, pick % 6) }),
  resume: (phone) => phone.act(setPauseAtom, null),
  live: (phone, { hour }) =>
    liveUntil(phone, phone.handset.clock.now() + hour * HOUR_MS),
};

/** Answers every ring on the way, and resolves to those that were heard. */
async function liveUntil(phone, end) {
  const { clock } = phone.handset;
  const heard = [];
  while (armedAt(phone)[0] <= end) {
    await phone.advance(armedAt(phone)[0] - clock.now());
    expect(phone.sound).not.toBeNull();
    heard.push([phone.session.alarm.id, clock.now()]);
    await phone.finishChain();
  }
  await phone.advance(end - clock.now());
  return heard;
}

function expectAgreement(phone) {
  const context = phone.store.get(scheduleContextAtom);
  const week = phone.store.get(weekAtom).map(({ date }) => date);
  const inWeek = (rings) =>
    datesOf(rings).filter((date) => week.includes(date));
  expect(phone.store.get(soonestRingAtom)?.atMillis).toBe(armedAt(phone)[0]);

  for (const alarm of phone.alarms.filter(({ enabled }) => enabled)) {
    const strip = (reason) =>
      weekRings(phone).filter(
        (ring) => ring.alarm === alarm && ring.leftOut === reason,
      );
    const grid = (...marks) =>
      week.filter((date) => marks.includes(dayMark(alarm, date, context)));
    const row = exceptionsOf(alarm, context);

    expect(datesOf(strip(undefined))).toEqual(grid("rings", "added", "moved"));
    expect(datesOf(strip("skipped"))).toEqual(grid("skipped"));
    expect(datesOf(strip("paused"))).toEqual(grid("paused"));
    expect(inWeek(row.skipped)).toEqual(grid("skipped"));
    expect(inWeek(row.moved)).toEqual(grid("moved"));
    expect(row.pause ? [] : grid("paused")).toEqual([]);
  }
}

test.each(PLACES)(
  "in %s, the card, strip, rows and grid agree with what rings",
  (zone, firstDate) =>
    fc.assert(
      fc.asyncProperty(anyStory(firstDate), async ({ alarms, steps }) => {
        const phone = await FakePhone.started({
          zone,
          now: `${firstDate}T00:20Z`,
          // A minute each, so that no ring waits for another.
          alarms: alarms.map((fields, minute) =>
            anAlarm({ ...fields, minute }),
          ),
        });
        for (const step of steps) {
          await STEPS[step.name](phone, step);
          expectAgreement(phone);
        }

        const shown = sounding(phone).map((ring) => [
          ring.alarm.id,
          ring.atMillis,
        ]);
        const { date } = phone.store.get(weekAtom).at(-1);
        const end = instantOf(`${date}T23:59`, phone.handset.clock);
        expect(await liveUntil(phone, end)).toEqual(shown);
      }),
      { seed: dayOf(firstDate), numRuns: 12, endOnFailure: true },
    ),
);
