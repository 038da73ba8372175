import * as v from "valibot";

import {
  dateSchema,
  dateTimeSchema,
  idSchema,
  instantSchema,
  integerIn,
  type Range,
  timeSchema,
} from "./fields";
import { chainSchema } from "./QuestStep";
import type { Settings } from "./Settings";

/** Each alarm takes up to two of the 500 requests that Android allows an app. */
export const MAX_ALARMS = 200;
export const MAX_LABEL_LENGTH = 40;
export const MAX_DATES = 400;
export const HOUR: Range = { min: 0, max: 23 };
export const MINUTE: Range = { min: 0, max: 59 };
export const VOLUME: Range = { min: 0, max: 100 };
export const ROTATION_DAYS: Range = { min: 2, max: 56 };
export const SUNRISE_MINUTES = [0, 10, 20, 30] as const;
export const CHECK_MINUTES = [0, 5, 10, 15] as const;
export const STANDARD_VOLUME = 80;
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const rotationSchema = v.pipe(
  v.object({
    start: dateSchema,
    length: integerIn(ROTATION_DAYS),
    /** The ringing days of the cycle, from 0. */
    on: v.array(integerIn({ min: 0, max: ROTATION_DAYS.max })),
  }),
  v.check(({ on, length }) => on.length > 0 && on.every((day) => day < length)),
);

/** What the user chose. The editor, Duplicate and backup see only this. */
export const definitionSchema = v.object({
  id: idSchema,
  hour: integerIn(HOUR),
  minute: integerIn(MINUTE),
  label: v.string(),
  /** 0 is Sunday. */
  repeatDays: v.array(integerIn({ min: 0, max: 6 })),
  rotation: v.optional(rotationSchema),
  /** Added days. On their own they make a dated alarm. */
  dates: v.optional(v.array(dateSchema)),
  skips: v.optional(v.array(dateSchema)),
  /** Another time, for that day only. */
  moves: v.optional(v.record(dateSchema, timeSchema)),
  enabled: v.boolean(),
  soundId: v.string(),
  /** Different each morning: taken in turn, in place of `soundId`. */
  soundIds: v.optional(v.array(v.string())),
  volume: integerIn(VOLUME),
  vibrate: v.boolean(),
  gentleStart: v.optional(v.boolean()),
  quietQuests: v.optional(v.boolean()),
  preAlarmMinutes: v.picklist(SUNRISE_MINUTES),
  volumeLock: v.boolean(),
  /** No backing out. */
  guarded: v.optional(v.boolean()),
  checkMinutes: v.optional(v.picklist(CHECK_MINUTES)),
  quests: chainSchema,
  createdAt: instantSchema,
});

/** What scheduling keeps beside a definition. */
const schedulingSchema = v.object({
  nextTriggerAt: v.nullable(instantSchema),
  /** The same ring on the local clock, which outlasts a change of zone. */
  nextLocal: v.optional(dateTimeSchema),
  nativeRequestIds: v.array(v.string()),
  /** New at each Save and switch. What rang under another one does not count. */
  saveId: v.optional(v.string()),
  /** The date that a one-off was meant for. */
  onceOn: v.optional(dateSchema),
  /** It has no ring left, unless a corrected clock gives one back. */
  spent: v.optional(v.boolean()),
  /** These ring at `nextTriggerAt`, whatever the local clock then says. */
  purpose: v.optional(v.picklist(["nap", "test"])),
  /** It leaves the list once it has been answered. */
  disposable: v.optional(v.boolean()),
  /** Until then, a guarded alarm that was just saved can still be mended. */
  graceUntil: v.optional(instantSchema),
  /** Its guarded ring counts as near, though the clock has been moved away. */
  staysLocked: v.optional(v.boolean()),
});

export const alarmSchema = v.object({
  ...definitionSchema.entries,
  ...schedulingSchema.entries,
});

export type AlarmDefinition = v.InferOutput<typeof definitionSchema>;
export type Alarm = v.InferOutput<typeof alarmSchema>;
export type Rotation = v.InferOutput<typeof rotationSchema>;

/** The fields that say when an alarm rings. */
export type Schedule = Pick<
  Alarm,
  | "hour"
  | "minute"
  | "repeatDays"
  | "rotation"
  | "dates"
  | "skips"
  | "moves"
  | "onceOn"
>;

export function newAlarm(
  fields: Pick<Alarm, "id" | "hour" | "minute" | "createdAt"> & Partial<Alarm>,
  settings: Settings,
): Alarm {
  return {
    label: "",
    repeatDays: [],
    enabled: true,
    soundId: settings.defaultSoundId,
    volume: STANDARD_VOLUME,
    vibrate: true,
    preAlarmMinutes: 0,
    volumeLock: false,
    quests: settings.defaultQuests,
    nextTriggerAt: null,
    nativeRequestIds: [],
    ...fields,
  };
}

/** Fields that this release does not know count as the user's, and are kept. */
export function definitionOf(alarm: AlarmDefinition): AlarmDefinition {
  const chosen = Object.entries(alarm).filter(
    ([name]) => !(name in schedulingSchema.entries),
  );
  return Object.fromEntries(chosen) as AlarmDefinition;
}

export function repeats({ repeatDays, rotation }: Schedule): boolean {
  return repeatDays.length > 0 || rotation !== undefined;
}

export function isOneOff(schedule: Schedule): boolean {
  return !repeats(schedule) && !schedule.dates?.length;
}

/** One of the user's own alarms: not a nap, and not the test alarm. */
export function isListed({ purpose }: Alarm): boolean {
  return purpose === undefined;
}
