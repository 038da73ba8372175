/** A voice gives its amplitude at a time, in seconds since it began. */
export type Voice = (seconds: number) => number;

const sine = (hertz: number, seconds: number): number =>
  Math.sin(2 * Math.PI * hertz * seconds);

/** A bell or a bar: partials as [frequency ratio, strength, decay per second]. */
export function struck(
  hertz: number,
  partials: [number, number, number][],
): Voice {
  return (seconds) =>
    partials.reduce(
      (sum, [ratio, strength, decay]) =>
        sum +
        strength * Math.exp(-decay * seconds) * sine(hertz * ratio, seconds),
      0,
    );
}

/** Odd harmonics only, and none that the sample rate would fold back. */
function oddHarmonics(cycles: number, highest: number): number {
  let sum = 0;
  for (let harmonic = 1; harmonic <= highest; harmonic += 2) {
    sum += sine(harmonic, cycles) / harmonic;
  }
  return sum;
}

export function square(hertz: number, highestHarmonic: number): Voice {
  return (seconds) => oddHarmonics(hertz * seconds, highestHarmonic);
}

export function sweep(
  fromHertz: number,
  toHertz: number,
  length: number,
): Voice {
  const rate = (toHertz - fromHertz) / length;
  return (seconds) =>
    oddHarmonics(seconds * (fromHertz + (rate * seconds) / 2), 3);
}

/** A tone that swells and fades, with a slow beat between two close pitches. */
export function swell(hertz: number, length: number): Voice {
  return (seconds) =>
    Math.sin((Math.PI * seconds) / length) ** 2 *
    (sine(hertz, seconds) +
      0.4 * sine(hertz + 0.7, seconds) +
      0.15 * sine(2 * hertz, seconds));
}
