import {
  addDays,
  dateOf,
  type LocalDate,
  type LocalDateTime,
} from "#/core/time/wallClock";
import { repeats, type Schedule } from "#/models/Alarm";

/** A flight west over the date line can bring this many days back. */
const DAYS_THAT_CAN_RETURN = 2;

/** For each change that can add skips, moves or dates, so that none pile up. */
export function withoutPastDays<Kept extends Schedule>(
  alarm: Kept,
  today: LocalDate,
): Kept {
  const { dates, skips, moves } = alarm;
  const oldest = addDays(today, -DAYS_THAT_CAN_RETURN);
  const isCurrent = (date: LocalDate): boolean => date >= oldest;
  // With no date at all, a dated alarm would be a one-off, and ring tomorrow.
  const canLoseDates = repeats(alarm) || dates?.some(isCurrent);
  return {
    ...alarm,
    ...(dates && canLoseDates && { dates: dates.filter(isCurrent) }),
    ...(skips && { skips: skips.filter(isCurrent) }),
    ...(moves && { moves: movesWhere(moves, isCurrent) }),
  };
}

/** A move whose time is over must not keep today's usual time from being armed. */
export function withoutUsedMove<Kept extends Schedule>(
  alarm: Kept,
  now: LocalDateTime,
): Kept {
  const today = dateOf(now);
  const { moves } = alarm;
  if (!moves?.[today] || `${today}T${moves[today]}` > now) return alarm;
  return { ...alarm, moves: movesWhere(moves, (date) => date !== today) };
}

export function movesWhere(
  moves: Schedule["moves"],
  isKept: (date: LocalDate) => boolean,
): Schedule["moves"] {
  return Object.fromEntries(
    Object.entries(moves ?? {}).filter(([date]) => isKept(date)),
  );
}
