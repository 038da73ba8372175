import * as v from "valibot";

export interface Range {
  min: number;
  max: number;
}

export function integerIn({ min, max }: Range): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const idSchema = v.pipe(v.string(), v.nonEmpty());

export const amountSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

// Years that date arithmetic can step beyond in either direction.
const DATE = /^(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const TIME = /^([01]\d|2[0-3]):[0-5]\d$/;

function isDate(text: unknown): boolean {
  if (typeof text !== "string" || !DATE.test(text)) return false;
  const dayOfMonth = Number(text.slice(8));
  return dayOfMonth <= 28 || new Date(text).getUTCDate() === dayOfMonth;
}

/** A local date, such as `2027-01-08`. */
export const dateSchema = v.custom<string>(isDate);

/** A time of day, such as `07:00`. */
export const timeSchema = v.pipe(v.string(), v.regex(TIME));

/** A local date and time, such as `2027-01-08T07:00`. */
export const dateTimeSchema = v.pipe(
  v.string(),
  v.check(
    (text) =>
      isDate(text.slice(0, 10)) &&
      text[10] === "T" &&
      TIME.test(text.slice(11)),
  ),
);

export const instantSchema = v.pipe(
  v.string(),
  v.check(
    (text) => isDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text)),
  ),
);

/** Bytes as they are stored: two lower-case digits each. */
export function toHex(bytes: Iterable<number>): string {
  const digits = Array.from(bytes, (byte) =>
    byte.toString(16).padStart(2, "0"),
  );
  return digits.join("");
}
