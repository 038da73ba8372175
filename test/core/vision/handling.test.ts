import fc from "fast-check";

import { carryingDetector, uprightDetector } from "#/core/vision/handling";

/** Samples at 100 Hz. `forceAt` is told the time in seconds. */
const samples = (seconds, forceAt) =>
  Array.from({ length: seconds * 100 }, (_, index) => {
    const [x, y, z] = forceAt(index / 100);
    return { x, y, z, g: Math.hypot(x, y, z), atMs: index * 10 };
  });

const wave = (g, hertz, seconds, phase = 0) =>
  g * Math.sin(2 * Math.PI * hertz * seconds + phase);

function turned(degrees, lean = 1) {
  const angle = (degrees * Math.PI) / 180;
  return [
    -lean * Math.sin(angle),
    lean * Math.cos(angle),
    Math.sqrt(1 - lean ** 2),
  ];
}

describe("carrying", () => {
  const reportsIn = (forceAt) =>
    samples(10, forceAt).filter(carryingDetector()).length;

  test.each([
    ["a slow walk", (at) => [0, 0.6, 0.8 + wave(0.25, 1.5, at)]],
    ["looking about", (at) => turned(wave(30, 0.4, at))],
  ])("%s is reported, at most once a second", (_, forceAt) => {
    expect(reportsIn(forceAt)).toBeGreaterThan(4);
    expect(reportsIn(forceAt)).toBeLessThan(10);
  });

  test.each([
    ["a sensor that reads high", () => [0, 0, 1.1]],
    ["a sleeper's chest", (at) => turned(wave(3, 0.25, at))],
  ])("%s is not", (_, forceAt) => {
    expect(reportsIn(forceAt)).toBe(0);
  });

  test("a motor that buzzes on and off is not", () => {
    const between = (min, max) => fc.double({ min, max, noNaN: true });
    const hertz = fc.oneof(between(120, 180), between(220, 280));
    fc.assert(
      fc.property(between(0, 0.7), hertz, between(0, 6), (g, pitch, phase) => {
        const buzz = (at) => (at % 1 < 0.6 ? wave(g, pitch, at, phase) : 0);
        expect(reportsIn((at) => [0, 0, 1 + buzz(at)])).toBe(0);
      }),
      { seed: 12 },
    );
  });
});

describe("which way is up", () => {
  /** Holds each position for two seconds. */
  const turnsAfter = (...forces) =>
    samples(2 * forces.length, (at) => forces[Math.floor(at / 2)])
      .map(uprightDetector())
      .at(-1);

  test.each([
    [-20, 0],
    [80, 1],
    [190, 2],
    [-90, 3],
  ])("%i° clockwise is %i quarter turns", (degrees, turns) => {
    expect(turnsAfter(turned(0), turned(degrees))).toBe(turns);
  });

  test("half-way, or pointed at the floor, it stays as it was", () => {
    expect(turnsAfter(turned(0), turned(50))).toBe(0);
    expect(turnsAfter(turned(90), turned(40))).toBe(1);
    expect(turnsAfter(turned(0), turned(180, 0.2))).toBe(0);
  });
});
