import uuid from "react-native-uuid";

import type { Clock } from "#/core/device/Clock";
import { t } from "#/core/i18n";
import { characterCount } from "#/core/text/userText";
import { toIso } from "#/core/time/units";
import { localTime } from "#/core/time/wallClock";
import { chainError } from "#/features/quests/chainError";
import { type Alarm, MAX_LABEL_LENGTH, newAlarm } from "#/models/Alarm";
import type { QrCode } from "#/models/QrCode";
import type { Settings } from "#/models/Settings";
import { playableSound, type SoundId } from "#/models/Sound";

import {
  readHour,
  readMinute,
  readTime,
  toTyped,
  type TypedTime,
} from "./typedTime";

/** An alarm as the editor holds it, valid or not. */
export interface AlarmDraft extends Omit<Alarm, "hour" | "minute"> {
  time: TypedTime;
  soundId: SoundId;
}

export type DraftErrors = Partial<
  Record<"hour" | "minute" | "label" | "quests" | "volume", string>
>;

/** Set for the next full hour. */
export function blankAlarm(clock: Clock, settings: Settings): Alarm {
  const now = clock.now();
  return newAlarm(
    {
      id: uuid.v4(),
      hour: (localTime(now, clock).hour + 1) % 24,
      minute: 0,
      createdAt: toIso(now),
      quests: settings.defaultQuests.map((step) => ({
        ...step,
        id: uuid.v4(),
      })),
    },
    settings,
  );
}

export function draftOf(
  { hour, minute, ...alarm }: Alarm,
  uses24Hours: boolean,
  settings: Settings,
): AlarmDraft {
  return {
    ...alarm,
    time: toTyped({ hour, minute }, uses24Hours),
    soundId: playableSound(alarm.soundId, settings.defaultSoundId),
  };
}

/** The alarm that Save would store, or null with a message for each bad field. */
export function checkDraft(
  { time, ...fields }: AlarmDraft,
  codes: QrCode[],
): { alarm: Alarm | null; errors: DraftErrors } {
  const errors: DraftErrors = { quests: chainError(fields.quests, codes) };
  if (readHour(time) === null) {
    errors.hour = t(`editor.errors.${time.period ? "hour12" : "hour24"}`);
  }
  if (readMinute(time) === null) errors.minute = t("editor.errors.minute");
  if (characterCount(fields.label) > MAX_LABEL_LENGTH) {
    errors.label = t("editor.errors.label", { limit: MAX_LABEL_LENGTH });
  }
  if (fields.volume === 0 && !fields.vibrate) {
    errors.volume = t("editor.errors.silent");
  }

  const timeOfDay = readTime(time);
  if (!timeOfDay || Object.values(errors).some(Boolean)) {
    return { alarm: null, errors };
  }
  return {
    alarm: { ...fields, ...timeOfDay, label: fields.label.trim() },
    errors,
  };
}
