/** The four skies of the palette, as values of `Sky`'s progress. */
export const DAYLIGHT = {
  night: 0,
  early: 1 / 3,
  dawn: 2 / 3,
  day: 1,
} as const;

export const STAGES = Object.values(DAYLIGHT);
/** At each stage: how far the sun's centre is below the horizon, in suns. */
export const SUN_DEPTH = [0.42, 0.12, 0.02, -0.9];
export const SUN_OPACITY = [0.35, 1, 1, 1];

/** Takes a value for each stage, and blends the two around `progress`. */
export function valueAt(progress: number, values: readonly number[]): number {
  const place = Math.min(Math.max(progress, 0), 1) * (STAGES.length - 1);
  return values.reduce(
    (sum, value, stage) =>
      sum + value * Math.max(0, 1 - Math.abs(place - stage)),
    0,
  );
}

const GAMMA = 2.2;

/** The same for `#RRGGBB` colours, which blend as light does. */
export function colorAt(progress: number, hexes: readonly string[]): string {
  const channels = [1, 3, 5].map((at) => {
    const lights = hexes.map(
      (hex) => parseInt(hex.slice(at, at + 2), 16) ** GAMMA,
    );
    return Math.round(valueAt(progress, lights) ** (1 / GAMMA));
  });
  return `rgb(${channels.join(", ")})`;
}
