import type { FrameLabel } from "#/core/device/Camera";
import { isAliasOf, OBJECT_CLASSES } from "#/models/ObjectClass";

import { type Pen, SCENE_SIDE, shaded, withSavedState } from "./pen";

const CHINA = ["#f6ece2", "#d8d4e0", "#85849f"];
const STEEL = ["#e2e2ec", "#666a86"];
const BLUE = ["#b5dcf0", "#6f9ccb", "#2c3f78"];
const CLAY = ["#f0a878", "#c4704c", "#5e3330"];
const LEAF = ["#8fc890", "#4d9468", "#27564c"];

/** SVG paths in a box of 100, back to front, each shaded from left to right. */
const DRAWINGS: Record<string, [path: string, colors: string[]][]> = {
  cup: [
    ["M74 44h8a17 21 0 0 1 0 42h-9v-9h8a9 12 0 0 0 0-24h-7z", CHINA],
    ["M14 34a31 7 0 0 1 62 0v50q0 16-31 16T14 84z", CHINA],
    ["M18 34a27 4.8 0 0 1 54 0a27 4.8 0 0 1-54 0z", ["#2a170f", "#6b4226"]],
    [
      "M36 22c-9-9 7-11 1-21c11 10-5 12-1 21zM53 22c-9-9 7-11 1-21c11 10-5 12-1 21z",
      ["#ffffff38"],
    ],
  ],
  bottle: [
    [
      "M44 8h12v10c0 8 11 10 11 22v54q0 6-17 6t-17-6V40c0-12 11-14 11-22z",
      BLUE,
    ],
    ["M42 1q8-2 16 0v9q-8 2-16 0zM33 52q17 5 34 0v26q-17 5-34 0z", CHINA],
  ],
  toothbrush: [
    ["M35 4h13v4H35zM35 9h13v4H35zM35 14h13v4H35z", CHINA],
    ["M47 3q3-5 6 0v34q5 4 5 14v44H42V51q0-10 5-14z", BLUE],
    [
      "M36 92q14-3 28 0v6q-14 4-28 0zM47 56a3 3 0 0 1 6 0v6a3 3 0 0 1-6 0z",
      CHINA,
    ],
  ],
  sink: [
    ["M60 64V30a8 8 0 0 0-16 0v6h-7v-6a15 15 0 0 1 30 0v16h10v5H67v13z", STEEL],
    ["M2 64a48 9 0 0 1 96 0q-4 36-48 36T2 64z", CHINA],
    ["M7 64a43 6 0 0 1 86 0a43 6 0 0 1-86 0z", ["#77768f", "#cfcbd8"]],
  ],
  toilet: [
    ["M14 14h26v42h48q0 22-24 28l4 16H24l4-20q-14-6-14-24z", CHINA],
    ["M11 8h32v7H11zM42 49h42q6 0 6 6H42zM19 22h10v3H19z", STEEL],
  ],
  plant: [
    [
      "M50 66Q30 30 52 0q16 32-2 66zM48 68Q14 58 10 22q32 10 38 46zM52 68q4-38 38-46q-4 36-38 46z",
      LEAF,
    ],
    ["M28 64h44v9h-3l-5 25q-14 4-28 0l-5-25h-3z", CLAY],
  ],
  kettle: [
    ["M24 52C18 2 82 2 76 52h-7C73 12 27 12 31 52z", STEEL],
    ["M78 66q12-2 13-20l9-3q0 36-18 42z", CLAY],
    ["M14 94q0-54 36-54t36 54q0 6-36 6t-36-6z", CLAY],
    [
      "M35 44q15-13 30 0q-15 5-30 0zM45 34a5 5 0 0 1 10 0a5 5 0 0 1-10 0zM14 88q36 9 72 0v6q0 6-36 6t-36-6z",
      STEEL,
    ],
  ],
  bed: [
    ["M-6 100V34q4-6 8 0v50h96V60q4-6 8 0v40h-8v-8H2v8z", CLAY],
    ["M2 68h96v16H2zM4 68q-2-18 14-16t16 16z", CHINA],
    ["M32 60q30-8 66 4v24H32z", BLUE],
  ],
};

/** Stands the likeliest of the labelled objects on the worktop. */
export function drawObject(pen: Pen, labels: FrameLabel[]): void {
  const drawing = labels
    .toSorted((a, b) => b.confidence - a.confidence)
    .map(({ label }) => {
      const entry = OBJECT_CLASSES.find((each) => isAliasOf(each, label));
      return DRAWINGS[entry?.key ?? label.toLowerCase()];
    })
    .find(Boolean);
  if (!drawing) return;

  withSavedState(pen, () => {
    pen.translate(SCENE_SIDE / 2 - 160, 200);
    pen.scale(3.2, 3.2);
    pen.fillStyle = shaded(pen.createLinearGradient(30, 0, 115, 0), [
      "#0d0f1ca0",
      "#0d0f1c00",
    ]);
    pen.fill(new Path2D("M28 96a44 6 0 0 1 88 0a44 6 0 0 1-88 0z"));
    for (const [path, colors] of drawing) {
      pen.fillStyle = shaded(pen.createLinearGradient(10, 0, 90, 0), colors);
      pen.fill(new Path2D(path));
    }
  });
}
