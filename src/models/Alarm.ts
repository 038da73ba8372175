import * as v from "valibot";

import { idSchema, instantSchema, integerIn, type Range } from "./fields";
import { chainSchema } from "./QuestStep";
import type { Settings } from "./Settings";

/** Each alarm takes up to two of the 500 requests that Android allows an app. */
export const MAX_ALARMS = 200;
export const MAX_LABEL_LENGTH = 40;
export const HOUR: Range = { min: 0, max: 23 };
export const MINUTE: Range = { min: 0, max: 59 };
export const VOLUME: Range = { min: 0, max: 100 };
export const SUNRISE_MINUTES = [0, 10, 20, 30] as const;

export const alarmSchema = v.object({
  id: idSchema,
  hour: integerIn(HOUR),
  minute: integerIn(MINUTE),
  label: v.string(),
  /** 0 is Sunday. Empty means once. */
  repeatDays: v.array(integerIn({ min: 0, max: 6 })),
  enabled: v.boolean(),
  soundId: v.string(),
  volume: integerIn(VOLUME),
  vibrate: v.boolean(),
  preAlarmMinutes: v.picklist(SUNRISE_MINUTES),
  volumeLock: v.boolean(),
  quests: chainSchema,
  createdAt: instantSchema,
  nextTriggerAt: v.fallback(v.nullable(instantSchema), null),
  nativeRequestIds: v.fallback(v.array(v.string()), []),
  /** The latest occurrences that rang, which a clock moved back must skip. */
  rungOccurrences: v.optional(v.array(v.string())),
  /** When the last occurrence was due, if nobody answered it. */
  missedAt: v.optional(instantSchema),
  /** Marks the hidden test alarm, which rings at this instant. */
  testAt: v.optional(instantSchema),
});

export type Alarm = v.InferOutput<typeof alarmSchema>;

export function newAlarm(
  fields: Pick<Alarm, "id" | "hour" | "minute" | "createdAt"> & Partial<Alarm>,
  settings: Settings,
): Alarm {
  return {
    label: "",
    repeatDays: [],
    enabled: true,
    soundId: settings.defaultSoundId,
    volume: 80,
    vibrate: true,
    preAlarmMinutes: 0,
    volumeLock: false,
    quests: settings.defaultQuests,
    nextTriggerAt: null,
    nativeRequestIds: [],
    ...fields,
  };
}

export function isOneOff(alarm: Pick<Alarm, "repeatDays">): boolean {
  return alarm.repeatDays.length === 0;
}

/** All but the test alarm are. */
export function isListed({ testAt }: Alarm): boolean {
  return testAt === undefined;
}
