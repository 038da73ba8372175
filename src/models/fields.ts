import * as v from "valibot";

export interface Range {
  min: number;
  max: number;
}

export function integerIn({ min, max }: Range): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const idSchema = v.pipe(v.string(), v.nonEmpty());

export const instantSchema = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
