import type { BarcodeSymbol } from "zxing-wasm/full";

import { type Pen, SCENE_SIDE, shaded, withSavedState } from "./pen";

const PAPER = 330;
const CODE = 250;

/** A code on a sheet of paper, taped up a little askew. */
export function drawPrintout(pen: Pen, symbol: BarcodeSymbol): void {
  const { data, width, height } = symbol;
  const ink = new Path2D();
  data.forEach((level, index) => {
    if (level === 0) ink.rect(index % width, Math.floor(index / width), 1, 1);
  });

  withSavedState(pen, () => {
    pen.translate(SCENE_SIDE / 2, SCENE_SIDE / 2 - 10);
    pen.rotate(-0.04);
    pen.fillStyle = "#0d0f1c50";
    pen.fillRect(-PAPER / 2 + 8, -PAPER / 2 + 8, PAPER, PAPER);
    pen.fillStyle = shaded(
      pen.createLinearGradient(-PAPER / 2, 0, PAPER / 2, 0),
      ["#ebe4de", "#cfccd8"],
    );
    pen.fillRect(-PAPER / 2, -PAPER / 2, PAPER, PAPER);
    pen.fillStyle = "#d9b984c0";
    pen.fillRect(-48, -PAPER / 2 - 18, 96, 32);

    pen.scale(CODE / width, CODE / width);
    pen.translate(-width / 2, -height / 2);
    pen.fillStyle = "#14141e";
    pen.fill(ink);
  });
}
