export type Pen = CanvasRenderingContext2D;

export const SCENE_SIDE = 720;

export function shaded(
  gradient: CanvasGradient,
  colors: string[],
): CanvasGradient {
  colors.forEach((color, index) =>
    gradient.addColorStop(index / Math.max(1, colors.length - 1), color),
  );
  return gradient;
}

/** Whatever `draw` sets on the pen ends with it. */
export function withSavedState(pen: Pen, draw: () => void): void {
  pen.save();
  draw();
  pen.restore();
}
