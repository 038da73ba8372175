import fc from "fast-check";

import { calibrated } from "#/core/vision/confidence";
import { nearDetections } from "#/core/vision/detections";
import { labelFrame } from "#/core/vision/labelFrame";
import { isAliasOf, OBJECT_CLASSES } from "#/models/ObjectClass";

import { aBox, aDetector, aFrame, outputsFor } from "../../fakes/vision";

const labelsFor = (boxesIn) => labelFrame(aDetector(boxesIn), aFrame());

test.each(OBJECT_CLASSES)(
  "$key is 0.7 sure at its match score",
  async (entry) => {
    const box = aBox({ classId: entry.classId, score: entry.matchScore });
    const labels = await labelsFor(() => [box]);

    expect(labels).toEqual([
      { label: entry.name, confidence: expect.closeTo(0.7, 5) },
    ]);
    expect(isAliasOf(entry, labels[0].label)).toBe(true);
  },
);

test("calibration keeps the order of scores, and passes 0.7 at the match score", () => {
  const percent = (min, max) => fc.integer({ min, max }).map((n) => n / 100);
  fc.assert(
    fc.property(percent(0, 99), percent(1, 99), (score, matchScore) => {
      const confidence = calibrated(score, matchScore);
      expect(confidence >= 0.7).toBe(score >= matchScore);
      expect(confidence).toBeLessThan(calibrated(score + 0.01, matchScore));
      expect([0, 1].map((end) => calibrated(end, matchScore))).toEqual([0, 1]);
    }),
  );
});

test("a weak detection matches only when a second view agrees", async () => {
  const weak = [aBox({ score: 0.4 }), aBox({ score: 0.4 })];
  const [alone] = await labelsFor((run) => (run === 0 ? weak : []));
  const [agreed] = await labelsFor((run) => (run % 4 === 0 ? weak : []));

  expect(alone.confidence).toBeLessThan(0.7);
  expect(agreed.confidence).toBeGreaterThan(0.7);
});

const [BOTTLE, CUP, BOWL, VASE] = [43, 46, 50, 85];

test.each([
  [
    "a bottle that is a little like a cup",
    { [BOTTLE]: 0.7, [CUP]: 0.35 },
    ["Bottle"],
  ],
  ["a cup beside a bottle", { [BOTTLE]: 0.7, [CUP]: 0.6 }, ["Cup", "Bottle"]],
  [
    "a mug that is mostly taken for a bowl",
    { [BOWL]: 0.5, [CUP]: 0.4 },
    ["Cup"],
  ],
  ["a bowl", { [BOWL]: 0.7 }, []],
  ["a vase", { [VASE]: 0.7, [CUP]: 0.26 }, ["Bottle", "Plant"]],
])("the classes compete over %s", async (_, scores, matches) => {
  const labels = await labelsFor(() =>
    Object.entries(scores).map(([id, score]) =>
      aBox({ classId: Number(id), score }),
    ),
  );
  expect(
    labels
      .filter(({ confidence }) => confidence >= 0.7)
      .map(({ label }) => label),
  ).toEqual(matches);
});

test("what the catalogue lacks is not labelled", async () => {
  expect(await labelsFor(() => [aBox({ classId: 0, score: 1 })])).toEqual([]);
});

test.each([
  ["across the room", { width: 0.1, height: 0.2 }, 1, 0],
  ["thin but tall", { width: 0.05, height: 0.6 }, 1, 1],
  ["flat but wide", { width: 0.6, height: 0.05 }, 1, 1],
  ["large only when zoomed in", { width: 0.3, height: 0.3 }, 2, 0],
  ["small only when zoomed out", { width: 0.2, height: 0.2 }, 0.5, 1],
])("judges the nearness of an object that is %s", (_, size, zoom, kept) => {
  expect(nearDetections(outputsFor([aBox(size)]), zoom)).toHaveLength(kept);
});

test("a dark frame's grain is averaged away before it is brightened", async () => {
  const detector = aDetector();
  await labelFrame(
    detector,
    aFrame((x, y) =>
      Math.round(600 * (x + y)) % 2 ? [10, 20, 30] : [20, 40, 60],
    ),
  );
  const [[whole]] = detector.run.mock.calls;
  expect([...whole.subarray(0, 6)]).toEqual([60, 120, 180, 60, 120, 180]);
});

test("slots beyond the count are not read", () => {
  expect(nearDetections(outputsFor([aBox(), aBox()], 1), 1)).toHaveLength(1);
});

test("outputs are read before the next run overwrites them", async () => {
  const outputs = outputsFor([aBox()]);
  const scores = [0.9, 0.9, 0, 0, 0];
  async function run() {
    outputs[2][0] = scores.shift();
    return outputs;
  }

  const [cup] = await labelFrame({ run }, aFrame());

  expect(cup.confidence).toBeGreaterThan(0.9);
});

test("refuses a frame of another size, and another model's outputs", async () => {
  await expect(
    labelFrame(aDetector(), { rgba: new Uint8Array(16), quarterTurns: 0 }),
  ).rejects.toThrow("600 by 600");
  const run = async () => [new Float32Array(1000)];
  await expect(labelFrame({ run }, aFrame())).rejects.toThrow("4 outputs");
});
