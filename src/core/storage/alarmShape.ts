import * as v from "valibot";

import { DAY_MS, toIso } from "#/core/time/units";
import {
  type Alarm,
  alarmSchema,
  EVERY_DAY,
  repeats,
  STANDARD_VOLUME,
} from "#/models/Alarm";
import {
  CHAIN_LENGTH,
  hardMath,
  type QuestStep,
  questStepSchema,
} from "#/models/QuestStep";

import { isRecord, type Mended, readRecord } from "./salvage";

/** Each errs towards ringing. The empty sound id plays the default. */
const SAFE_FIELDS: Partial<Alarm> = {
  label: "",
  repeatDays: EVERY_DAY,
  enabled: true,
  soundId: "",
  volume: STANDARD_VOLUME,
  vibrate: true,
  preAlarmMinutes: 0,
  volumeLock: false,
  createdAt: toIso(0),
  nextTriggerAt: null,
  nativeRequestIds: [],
};

const UNSCHEDULED = { nextTriggerAt: null, nativeRequestIds: [] };
const SCHEDULE_FIELDS = ["repeatDays", "rotation", "dates"];

/** An alarm with an id and a valid time is kept, whatever else is wrong with it. */
export function readAlarm(json: unknown): Mended<Alarm> | null {
  if (!isRecord(json)) return null;
  const read = readRecord(
    alarmSchema,
    { ...UNSCHEDULED, ...json },
    {
      ...SAFE_FIELDS,
      get quests() {
        return mendChain(json.quests);
      },
    },
  );
  if (!read) return null;

  const { value: alarm, replaced } = read;
  if (alarm.rotation && alarm.repeatDays.length > 0) replaced.push("rotation");
  if (replaced.some((name) => SCHEDULE_FIELDS.includes(name))) {
    Object.assign(alarm, { repeatDays: EVERY_DAY, rotation: undefined });
  }
  if (alarm.spent && repeats(alarm)) {
    alarm.spent = undefined;
    replaced.push("spent");
  }
  const offsetMs =
    Date.parse(`${alarm.nextLocal}:00Z`) -
    Date.parse(alarm.nextTriggerAt ?? "");
  if (Math.abs(offsetMs) > DAY_MS) alarm.nextLocal = undefined;
  if (alarm.volume === 0 && !alarm.vibrate) {
    alarm.volume = STANDARD_VOLUME;
    replaced.push("volume");
  }
  return read;
}

/** An unreadable step becomes hard math, so that no chain gets easier by damage. */
export function mendChain(json: unknown): QuestStep[] {
  const steps: unknown[] = Array.isArray(json) && json.length ? json : [null];
  return steps
    .slice(0, CHAIN_LENGTH.max)
    .map((step, index) =>
      v.is(questStepSchema, step) ? step : hardMath(`mended-${index}`),
    );
}
