import { DAY_MS } from "#/core/time/units";
import { dateOn, dayOf, fieldsOf, type LocalDate } from "#/core/time/wallClock";

/** The first day of the month that is this many months after the date's own. */
export function monthFrom(date: LocalDate, months: number): LocalDate {
  const { year, month } = fieldsOf(date);
  return dateOn(Date.UTC(year, month + months) / DAY_MS);
}

/** A month's rows, from its first day. Days of other months are null. */
export function weeksOf(
  month: LocalDate,
  firstWeekday: number,
): (LocalDate | null)[][] {
  const { day, weekday } = fieldsOf(month);
  const lead = (weekday - firstWeekday + 7) % 7;
  const length = lead + dayOf(monthFrom(month, 1)) - day;
  return inSevens(
    Array.from({ length }, (_, place) =>
      place < lead ? null : dateOn(day + place - lead),
    ),
  );
}

/** The last row is filled up with null. */
export function inSevens<Cell>(cells: Cell[]): (Cell | null)[][] {
  return Array.from({ length: Math.ceil(cells.length / 7) }, (_, row) =>
    Array.from({ length: 7 }, (__, column) => cells[7 * row + column] ?? null),
  );
}
