import type { DueAlarm, MirroredAlarm } from "#/core/device/AlarmScheduler";
import { HOUR_MS, toIso } from "#/core/time/units";
import { type Alarm, newAlarm } from "#/models/Alarm";
import type { Settings } from "#/models/Settings";
import { playableSound } from "#/models/Sound";

/** How long an alarm rings unanswered before it counts as missed. */
export const TIMEOUT_MS = HOUR_MS;

type SharedFields = Omit<
  Pick<Alarm, keyof Alarm & keyof MirroredAlarm>,
  "soundId" | "rungOccurrences"
>;

/** What a saved alarm and the phone's copy of it have in common. */
export function sharedFields(alarm: SharedFields): SharedFields {
  return {
    id: alarm.id,
    hour: alarm.hour,
    minute: alarm.minute,
    repeatDays: alarm.repeatDays,
    label: alarm.label,
    volume: alarm.volume,
    vibrate: alarm.vibrate,
    volumeLock: alarm.volumeLock,
    preAlarmMinutes: alarm.preAlarmMinutes,
  };
}

export function toMirror(
  alarm: Alarm,
  occurrence: string,
  settings: Settings,
): MirroredAlarm {
  return {
    ...sharedFields(alarm),
    soundId: playableSound(alarm.soundId, settings.defaultSoundId),
    occurrence,
    rungOccurrences: alarm.rungOccurrences ?? [],
    timeoutMs: TIMEOUT_MS,
    pinned: alarm.testAt !== undefined,
    stranded: false,
  };
}

/** Rebuilds an alarm whose record is gone. It gets the default chain. */
export function fromMirror(
  { alarm, atMillis }: DueAlarm,
  settings: Settings,
): Alarm {
  return newAlarm(
    {
      ...sharedFields(alarm),
      soundId: alarm.soundId,
      rungOccurrences: alarm.rungOccurrences,
      createdAt: toIso(atMillis),
      testAt: alarm.pinned ? toIso(atMillis) : undefined,
    },
    settings,
  );
}
