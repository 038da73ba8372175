import { atom } from "jotai";

import { refusedAlarmIdsAtom, scheduleContextAtom } from "#/atoms/alarms";
import { readClockAtom } from "#/atoms/clock";
import {
  changeSavedAtom,
  savedAlarmsAtom,
  savedSettingsAtom,
} from "#/atoms/saved";
import type { VoiceRequest } from "#/core/device/Assistant";
import { nextRing } from "#/core/scheduling/upcoming";
import { toIso } from "#/core/time/units";
import { saveAlarmAtom } from "#/features/alarms/services/alarmActions";
import { isOneOff, newAlarm } from "#/models/Alarm";

import { type Details, readRequest } from "./readRequest";
import { coversRequest } from "./reuse";

export type Reply =
  | { type: "set"; alarmId: string }
  | { type: "noTime"; details: Details }
  | {
      type: "refused";
      reason: "hour" | "minutes" | "days" | "tooLate" | "tooMany";
    };

/** Sets the alarm that a request asks for. Rejects if it cannot be written. */
export const applyRequestAtom = atom(
  null,
  async (get, set, request: VoiceRequest): Promise<Reply> => {
    const reading = readRequest(request);
    if (reading.type !== "alarm") return reading;
    const { asked } = reading;

    // After a cold start, a one-off that has rung looks on until the first pass.
    await get(changeSavedAtom)(["alarms"], ({ alarms }) => ({ alarms }));
    set(readClockAtom);
    const context = get(scheduleContextAtom);
    // An alarm takes its request's id, so one that a kill left unsettled is found too.
    const found = get(savedAlarmsAtom).find(
      (alarm) =>
        alarm.id === request.id ||
        (coversRequest(alarm, asked, context) &&
          !get(refusedAlarmIdsAtom).includes(alarm.id)),
    );
    if (found) return { type: "set", alarmId: found.id };

    const alarm = newAlarm(
      { ...asked, id: request.id, createdAt: toIso(context.now) },
      get(savedSettingsAtom),
    );
    const meant = nextRing(alarm, { ...context, now: request.askedAt });
    if (isOneOff(alarm) && meant && meant.atMillis <= context.now) {
      return { type: "refused", reason: "tooLate" };
    }
    const extras =
      request.skipUi && isOneOff(alarm) ? { disposable: true } : {};
    return (await set(saveAlarmAtom, alarm, extras))
      ? { type: "set", alarmId: alarm.id }
      : { type: "refused", reason: "tooMany" };
  },
);
