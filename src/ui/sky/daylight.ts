/** The four skies of the palette, as values of `Sky`'s progress. */
export const DAYLIGHT = {
  night: 0,
  early: 1 / 3,
  dawn: 2 / 3,
  day: 1,
} as const;
