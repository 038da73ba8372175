import * as v from "valibot";

import type { VoiceRequest } from "#/core/device/Assistant";
import { cleanText, cutToFit } from "#/core/text/userText";
import {
  type AlarmDefinition,
  HOUR,
  MAX_LABEL_LENGTH,
  MINUTE,
} from "#/models/Alarm";
import { integerIn, type Range } from "#/models/fields";

/** `Calendar.SUNDAY` to `Calendar.SATURDAY`. */
const ANDROID_DAY: Range = { min: 1, max: 7 };

/** With the time, this is all that an outside request may choose. */
export type Details = Pick<AlarmDefinition, "label" | "repeatDays" | "vibrate">;
export type AskedAlarm = Details & Pick<AlarmDefinition, "hour" | "minute">;

type Reading =
  | { type: "alarm"; asked: AskedAlarm }
  | { type: "noTime"; details: Details }
  | { type: "refused"; reason: "hour" | "minutes" | "days" };

export function readRequest({
  hour,
  minutes = 0,
  message = "",
  days = [],
  vibrate = true,
}: Omit<VoiceRequest, "id" | "askedAt">): Reading {
  if (hour !== undefined && !v.is(integerIn(HOUR), hour)) {
    return { type: "refused", reason: "hour" };
  }
  if (!v.is(integerIn(MINUTE), minutes)) {
    return { type: "refused", reason: "minutes" };
  }
  if (!v.is(v.array(integerIn(ANDROID_DAY)), days)) {
    return { type: "refused", reason: "days" };
  }
  const oneLine = cleanText(message.replace(/[\s\p{Cc}]+/gu, " "));
  const details = {
    label: cutToFit(oneLine, MAX_LABEL_LENGTH),
    repeatDays: [...new Set(days)].map((day) => day - 1).sort(),
    vibrate,
  };
  return hour === undefined
    ? { type: "noTime", details }
    : { type: "alarm", asked: { ...details, hour, minute: minutes } };
}
