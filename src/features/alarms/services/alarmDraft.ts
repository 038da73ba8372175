import equal from "fast-deep-equal";
import uuid from "react-native-uuid";

import type { Clock } from "#/core/device/Clock";
import { t } from "#/core/i18n";
import type { ScheduleContext } from "#/core/scheduling/upcoming";
import { cleanText, isTooLong } from "#/core/text/userText";
import { MINUTE_MS, toIso } from "#/core/time/units";
import { instantOf, storedTime } from "#/core/time/wallClock";
import { chainError } from "#/features/quests/questKinds";
import {
  type AlarmDefinition,
  definitionOf,
  isOneOff,
  MAX_LABEL_LENGTH,
  newAlarm,
  repeats,
  type Schedule,
} from "#/models/Alarm";
import type { QrCode } from "#/models/QrCode";
import type { QuestStep } from "#/models/QuestStep";
import type { Settings } from "#/models/Settings";
import type { Thing } from "#/models/Thing";

import {
  awaitsDate,
  firstRing,
  movesBut,
  silenceReason,
  todayIn,
  unlessEmpty,
} from "./scheduleEdits";
import { readTime, toTyped, type TypedTime, USUAL_TIME } from "./typedTime";

/** A one-off typed for this soon is someone trying the alarm out. */
const SOON_MS = 15 * MINUTE_MS;

/**
 * An alarm as the editor holds it, valid or not. `hour` and `minute` are the
 * time that its skips and moves were chosen for, and `time` is what is typed.
 */
export interface AlarmDraft {
  alarm: AlarmDefinition;
  time: TypedTime;
}

export type DraftErrors = Partial<
  Record<"schedule" | "label" | "quests" | "volume", string>
>;

export function blankAlarm(clock: Clock, settings: Settings): AlarmDefinition {
  const fields = { ...identity(clock, settings.defaultQuests), ...USUAL_TIME };
  return definitionOf(newAlarm(fields, settings));
}

/** What sets a new alarm apart from the one that it was copied from. */
export function identity(
  clock: Clock,
  chain: QuestStep[],
): Pick<AlarmDefinition, "id" | "createdAt" | "quests"> {
  return {
    id: uuid.v4(),
    createdAt: toIso(clock.now()),
    quests: chain.map((step) => ({ ...step, id: uuid.v4() })),
  };
}

export function newDraft(
  alarm: AlarmDefinition,
  uses24Hours: boolean,
): AlarmDraft {
  const time = toTyped(alarm, uses24Hours);
  return { alarm, time: uses24Hours ? time : { ...time, periodFrom: "guess" } };
}

/** Dates that have passed are left out, so they take none of the 400 places. */
export function draftOf(
  saved: AlarmDefinition,
  uses24Hours: boolean,
  context: ScheduleContext,
): AlarmDraft {
  const today = todayIn(context);
  const ahead = saved.dates?.filter((date) => date >= today);
  const isDated = !repeats(saved) && !isOneOff(saved);
  return {
    alarm: {
      ...definitionOf(saved),
      dates: isDated ? ahead : unlessEmpty(ahead),
    },
    time: toTyped(saved, uses24Hours),
  };
}

/** A guessed period is AM, unless PM makes a one-off ring very soon. */
export function withTime(
  { alarm }: AlarmDraft,
  time: TypedTime,
  context: ScheduleContext,
): AlarmDraft {
  if (time.periodFrom !== "guess") return { alarm, time };
  const asPm = isOneOff(alarm) && readTime({ ...time, period: "pm" });
  const ring = asPm && firstRing({ ...alarm, ...asPm }, context);
  const isSoon = ring && ring.atMillis - context.now <= SOON_MS;
  return { alarm, time: { ...time, period: isSoon ? "pm" : "am" } };
}

export function withFields(
  draft: AlarmDraft,
  fields: Partial<AlarmDefinition>,
): AlarmDraft {
  const alarm = { ...draft.alarm, ...fields };
  const isOnce = isOneOff(alarm) && !awaitsDate(alarm);
  return draft.time.periodFrom === "guess" && !isOnce
    ? { alarm, time: { ...draft.time, period: "am" } }
    : { ...draft, alarm };
}

/** The alarm at the typed time, if that can be read. A new time ends today's skip. */
export function alarmOf(
  { alarm, time: typed }: AlarmDraft,
  context: ScheduleContext,
): AlarmDefinition {
  const time = readTime(typed);
  if (!time || storedTime(time) === storedTime(alarm)) return alarm;
  const today = todayIn(context);
  const retimed = { ...alarm, ...time };
  return {
    ...retimed,
    skips: unlessEmpty(alarm.skips?.filter((date) => date > today)),
    moves: lastingMoves(retimed, context),
  };
}

/** A new time replaces a one-off's move. It replaces today's if it is still ahead. */
function lastingMoves(
  retimed: Schedule,
  context: ScheduleContext,
): Schedule["moves"] {
  if (!retimed.moves || isOneOff(retimed)) return undefined;
  const today = todayIn(context);
  const atMillis = instantOf(`${today}T${storedTime(retimed)}`, context.zone);
  return atMillis > context.now ? movesBut(retimed, today) : retimed.moves;
}

/** A message for each field that Save would refuse, besides the time. */
export function errorsOf(
  alarm: AlarmDefinition,
  codes: QrCode[],
  things: Thing[],
  context: ScheduleContext,
): DraftErrors {
  const silence = silenceReason(alarm, context);
  const errors: DraftErrors = {
    schedule: silence && t(`schedule.errors.${silence}`),
    quests: chainError(alarm.quests, codes, things),
  };
  if (isTooLong(alarm.label, MAX_LABEL_LENGTH)) {
    errors.label = t("editor.errors.label", { count: MAX_LABEL_LENGTH });
  }
  if (alarm.volume === 0 && !alarm.vibrate) {
    errors.volume = t("editor.errors.silent");
  }
  return errors;
}

/** As it is stored. */
export function finished(alarm: AlarmDefinition): AlarmDefinition {
  return { ...alarm, label: cleanText(alarm.label) };
}

/** An option that was switched on and off again is no change. */
export function differs(a: AlarmDefinition, b: AlarmDefinition): boolean {
  const chosenIn = (alarm: AlarmDefinition): object =>
    Object.fromEntries(
      Object.entries(alarm).filter(([, value]) => value && !equal(value, [])),
    );
  return a !== b && !equal(chosenIn(a), chosenIn(b));
}
