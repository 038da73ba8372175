import {
  isRecognisable,
  likenessOf,
  recogniserOf,
} from "#/core/vision/embeddings";
import { embedFrame } from "#/core/vision/embedFrame";

import { A_WALL, lookAt, looksRound } from "../../fakes/things";
import { aFrame, chequered } from "../../fakes/vision";

const giving = (values) => ({ run: jest.fn(async () => [values]) });
const anEmbedder = () => giving(new Float32Array(1024).fill(3));
const grey = (level) => [level, level, level];

describe("a frame", () => {
  test("is shown from 0 to 1, and each view's embedding has a length of 1", async () => {
    const embedder = anEmbedder();
    const { embeddings } = await embedFrame(embedder, aFrame(chequered));

    const levels = [...new Set(embedder.run.mock.lastCall[0])];
    expect(Math.max(...levels)).toBeCloseTo(1);
    expect(Math.min(...levels)).toBeCloseTo(20 / 240);
    expect(embeddings.map((view) => Math.hypot(...view))).toEqual([1, 1]);
  });

  const grain = (x, y) => 6 * Math.sin(x * 91_813 + y * y * 77_377);
  test.each([
    [
      "a pattern in a dim room",
      (x, y) => chequered(x, y).map((level) => level / 4),
      2,
      true,
    ],
    ["a covered lens", (x, y) => grey(10 + grain(x, y)), 0, true],
    [
      "a wall lit from one side",
      (x, y) => grey(60 + 180 * x + grain(x, y)),
      0,
      false,
    ],
    [
      "a thing with a plain middle",
      (x, y) =>
        Math.hypot(x - 0.5, y - 0.5) < 0.25 ? grey(200) : chequered(x, y),
      1,
      false,
    ],
  ])(
    "of %s is judged for features and light",
    async (_, paint, views, isDark) => {
      const look = await embedFrame(anEmbedder(), aFrame(paint));
      expect([look.embeddings.length, look.isDark]).toEqual([views, isDark]);
    },
  );

  test.each(
    [new Float32Array(1001), new Float32Array(1024).fill(NaN)].map((values) => [
      values,
    ]),
  )("is refused by another model, or a broken one (%#)", (values) =>
    expect(embedFrame(giving(values), aFrame(chequered))).rejects.toThrow(
      "1024 numbers",
    ),
  );
});

describe("a likeness", () => {
  const kettle = likenessOf(looksRound("kettle"));

  test("knows a new side of its thing, and nothing else", () => {
    const confidenceIn = recogniserOf(kettle);
    expect(confidenceIn(lookAt("kettle"))).toBeGreaterThan(0.9);
    expect(confidenceIn(lookAt("bed"))).toBeLessThan(0.2);
    expect(confidenceIn(A_WALL)).toBe(0);
  });

  test("loses next to nothing by being stored in 2 kB", () => {
    const only = likenessOf([lookAt("kettle")]);
    expect(only.embedding).toMatch(/^[0-9a-f]{2048}$/);
    expect(recogniserOf(only)(lookAt("kettle"))).toBeCloseTo(1, 3);
  });

  test("is of no use from another model, or cut short", () => {
    const changes = [{}, { model: "next" }, { embedding: "80ff" }];
    expect(
      changes.map((change) => isRecognisable({ ...kettle, ...change })),
    ).toEqual([true, false, false]);
  });
});
