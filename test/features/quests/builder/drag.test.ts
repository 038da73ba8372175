import { dragged } from "#/features/quests/builder/drag";

// The third step is open.
const heights = [60, 60, 200, 60];

test.each([
  [0, 30, 0, [30, 0, 0, 0]],
  [0, 31, 1, [31, -60, 0, 0]],
  [0, 161, 2, [161, -60, -60, 0]],
  [0, 9000, 3, [320, -60, -60, -60]],
  [3, -100, 3, [0, 0, 0, -100]],
  [3, -101, 2, [0, 0, 60, -101]],
  [1, -9000, 0, [60, -60, 0, 0]],
])("step %i dragged by %i would land at %i", (from, by, to, offsets) => {
  expect(dragged(heights, from, by)).toEqual({ from, to, offsets });
});
