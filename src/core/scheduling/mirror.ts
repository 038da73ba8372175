import type { MirroredAlarm, MirrorEntry } from "#/core/device/AlarmScheduler";
import { readAlarm } from "#/core/storage/alarmShape";
import { toIso } from "#/core/time/units";
import { fieldsOf } from "#/core/time/wallClock";
import { type Alarm, isOneOff, newAlarm, repeats } from "#/models/Alarm";
import type { Settings } from "#/models/Settings";
import { type OwnSound, playableSound, soundsInTurn } from "#/models/Sound";

import type { Calendar, Due } from "./calendar";
import { calendarFor } from "./upcoming";

/** What the phone's copy of an alarm depends on, besides the alarm. */
export interface MirrorSources {
  settings: Settings;
  sounds: OwnSound[];
}

const NO_CALENDAR: Calendar = { cycle: null, added: [], omitted: [] };

/** What a scheduling pass changes is no reason to send an alarm again. */
const RESULTS_OF_A_PASS = {
  enabled: undefined,
  nextTriggerAt: undefined,
  nextLocal: undefined,
  nativeRequestIds: undefined,
  spent: undefined,
  graceUntil: undefined,
  staysLocked: undefined,
};

const definitions = new WeakMap<Alarm, string>();

export function definitionText(alarm: Alarm): string {
  const text =
    definitions.get(alarm) ??
    JSON.stringify({ ...alarm, ...RESULTS_OF_A_PASS });
  definitions.set(alarm, text);
  return text;
}

const contexts = new WeakMap<Alarm, MirrorSources & { text: string }>();

export function contextText(
  alarm: Alarm,
  { settings, sounds }: MirrorSources,
): string {
  const known = contexts.get(alarm);
  if (known?.settings === settings && known.sounds === sounds)
    return known.text;
  const text = JSON.stringify([
    soundsOf(alarm, { settings, sounds }),
    repeats(alarm) && settings.pause,
  ]);
  contexts.set(alarm, { settings, sounds, text });
  return text;
}

function soundsOf(
  alarm: Alarm,
  { settings: { defaultSoundId }, sounds }: MirrorSources,
): Pick<MirroredAlarm, "sounds" | "spareSound"> {
  return {
    sounds: soundsInTurn(alarm, defaultSoundId, sounds),
    spareSound: playableSound(defaultSoundId),
  };
}

export function toMirror(alarm: Alarm, sources: MirrorSources): MirroredAlarm {
  return {
    ...(alarm.purpose
      ? NO_CALENDAR
      : calendarFor(alarm, sources.settings.pause)),
    ...soundsOf(alarm, sources),
    id: alarm.id,
    saveId: alarm.saveId ?? "",
    purpose: alarm.purpose ?? "alarm",
    onceOn: (isOneOff(alarm) && alarm.onceOn) || null,
    label: alarm.label,
    volume: alarm.volume,
    vibrate: alarm.vibrate,
    volumeLock: alarm.volumeLock,
    gentleStart: alarm.gentleStart ?? false,
    quietQuests: alarm.quietQuests ?? false,
    guarded: alarm.guarded ?? false,
    preAlarmMinutes: alarm.preAlarmMinutes,
    checkMinutes: alarm.checkMinutes ?? 0,
    definition: definitionText(alarm),
    context: contextText(alarm, sources),
  };
}

/** Rebuilds an alarm from the phone's copy. What that lacks takes its default. */
export function fromMirror(
  id: string,
  definition: string,
  next: Due | null,
  settings: Settings,
): { alarm: Alarm; hasOwnChain: boolean } {
  const copy: Partial<Alarm> = JSON.parse(definition);
  const { hour, minute } = fieldsOf(next?.local ?? "1970-01-01");
  const createdAt = toIso(next?.atMillis ?? 0);
  const standard = newAlarm({ id, hour, minute, createdAt }, settings);
  const alarm = readAlarm({ ...standard, ...copy })?.value ?? standard;
  return {
    alarm: { ...alarm, ...nextFields(next) },
    hasOwnChain: copy.quests !== undefined,
  };
}

export function isDisposable({ definition }: MirrorEntry): boolean {
  return (JSON.parse(definition) as Partial<Alarm>).disposable === true;
}

export function nextFields(
  next: Due | null,
): Pick<Alarm, "nextTriggerAt" | "nextLocal"> {
  return {
    nextTriggerAt: next && toIso(next.atMillis),
    nextLocal: next?.local,
  };
}
