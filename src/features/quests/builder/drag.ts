export interface Drag {
  from: number;
  /** Where the step lands if it is let go now. */
  to: number;
  /** How far each step is drawn from its own place. */
  offsets: number[];
}

const sum = (heights: number[]): number => heights.reduce((a, b) => a + b, 0);

/** A step stays inside the list, and passes another once it covers half of it. */
export function dragged(heights: number[], from: number, by: number): Drag {
  const ownHeight = heights[from] ?? 0;
  const roomAbove = sum(heights.slice(0, from));
  const roomBelow = sum(heights.slice(from + 1));
  let to = from;

  const offsets = heights.map((height, index) => {
    if (index === from) return Math.max(-roomAbove, Math.min(by, roomBelow));
    const side = Math.sign(index - from);
    const between = heights.slice(
      Math.min(index, from) + 1,
      Math.max(index, from),
    );
    if (by * side <= sum(between) + height / 2) return 0;
    to += side;
    return -side * ownHeight;
  });
  return { from, to, offsets };
}
