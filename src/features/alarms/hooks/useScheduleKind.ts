import { useAtomValue } from "jotai";
import { useState } from "react";

import { scheduleContextAtom } from "#/atoms/alarms";
import { savedAlarmsAtom } from "#/atoms/saved";
import type { Scheduled } from "#/core/scheduling/upcoming";
import { isOneOff, type Schedule } from "#/models/Alarm";

import { FOUR_ON_FOUR_OFF, rotationFrom } from "../services/rotations";
import { firstDateFor, withWeekdays } from "../services/scheduleEdits";

export const SCHEDULE_KINDS = ["weekly", "rotation", "dates"] as const;

type ScheduleKind = (typeof SCHEDULE_KINDS)[number];

function scheduleKindOf({
  rotation,
  repeatDays,
  dates,
}: Schedule): ScheduleKind {
  if (rotation) return "rotation";
  return dates && repeatDays.length === 0 ? "dates" : "weekly";
}

/** Looking at another kind loses nothing: the weekdays or the rotation come back. */
export function useScheduleKind(
  alarm: Scheduled,
  onChange: (alarm: Scheduled) => void,
): [ScheduleKind, (kind: ScheduleKind) => void] {
  const context = useAtomValue(scheduleContextAtom);
  const saved = useAtomValue(savedAlarmsAtom).find(({ id }) => id === alarm.id);
  const [kind, setKind] = useState(scheduleKindOf(alarm));
  const [left, setLeft] = useState<Partial<Record<ScheduleKind, Schedule>>>({});

  function asKind(next: ScheduleKind): Scheduled {
    if (next === "weekly") {
      return withWeekdays(alarm, left.weekly?.repeatDays ?? []);
    }
    const bare = withWeekdays(alarm, []);
    if (next === "rotation") {
      const rotation =
        left.rotation?.rotation ??
        rotationFrom(FOUR_ON_FOUR_OFF, firstDateFor(alarm, context));
      return { ...bare, rotation };
    }
    // Only a one-off that is armed has a day of its own to keep.
    const hasOwnDay = saved?.enabled && isOneOff(saved);
    return hasOwnDay ? bare : { ...bare, dates: alarm.dates ?? [] };
  }

  function choose(next: ScheduleKind): void {
    if (next === kind) return;
    setLeft({ ...left, [kind]: alarm });
    setKind(next);
    onChange(asKind(next));
  }

  return [kind, choose];
}
