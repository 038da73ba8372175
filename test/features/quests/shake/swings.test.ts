import fc from "fast-check";

import { isShake, weakSwingFinder } from "#/features/quests/shake/swings";

function shakesIn(samples) {
  const counted = [];
  for (const sample of samples) {
    if (isShake(sample, counted.at(-1)?.atMs ?? -Infinity))
      counted.push(sample);
  }
  return counted;
}

const wave = (hertz, seconds) => Math.sin(2 * Math.PI * hertz * seconds);

/** Modelled, not recorded: the magnitude in g at each moment. */
const MOVEMENTS = {
  rest: (at) => 1 + 0.02 * wave(17, at),
  walking: (at) => 1 + 0.55 * wave(1.9, at) + 0.3 * wave(5.7, at),
  "the phone's own vibration": (at) =>
    1 + (at % 1 < 0.6 ? 0.9 * wave(173, at) : 0),
  // Free fall, then an impact whose rattle dies away.
  "one drop": (at) => {
    if (at < 2) return 1;
    if (at < 2.36) return 0;
    return 1 + 12 * Math.exp(-15 * (at - 2.36)) * Math.abs(wave(11, at));
  },
  "half-hearted waving": (at) => Math.hypot(1, 1.8 * wave(2, at)),
  "shaking up and down": (at) => Math.abs(1 + 2.6 * wave(3, at)),
  "shaking from side to side": (at) => Math.hypot(1, 3 * wave(1.5, at)),
};

describe.each([50, 200])("ten seconds at %i Hz", (hertz) => {
  const traceOf = (movement) =>
    Array.from({ length: 10 * hertz }, (_, tick) => ({
      g: MOVEMENTS[movement](tick / hertz),
      atMs: (tick * 1000) / hertz,
    }));

  test.each([
    ["rest", 0],
    ["walking", 0],
    ["the phone's own vibration", 0],
    ["half-hearted waving", 0],
    ["one drop", 1],
    ["shaking up and down", 30],
    ["shaking from side to side", 30],
  ])("of %s count %i", (movement, shakes) => {
    expect(shakesIn(traceOf(movement))).toHaveLength(shakes);
  });

  test.each([
    ["rest", false],
    ["the phone's own vibration", false],
    ["half-hearted waving", true],
  ])("of %s are effort: %s", (movement, isEffort) => {
    expect(traceOf(movement).some(weakSwingFinder(0))).toBe(isEffort);
  });
});

test.each([
  [2.5, 1000, false],
  [2.501, 1000, true],
  [3, 249.9, false],
  [3, 250, true],
  [NaN, 1000, false],
])("%d g, %d ms after the last shake: %s", (g, atMs, counts) => {
  expect(isShake({ g, atMs }, 0)).toBe(counts);
});

test("no movement earns more than four shakes a second", () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(8), { minLength: 50, maxLength: 50 }),
      (forces) => {
        const second = forces.map((g, tick) => ({ g, atMs: tick * 20 }));
        expect(shakesIn(second).length).toBeLessThanOrEqual(4);
      },
    ),
  );
});
