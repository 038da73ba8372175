import fc from "fast-check";

import { createHold } from "#/features/quests/simple/hold";

import { FakePhone } from "../../../fakes/FakePhone";

function threeSecondHold() {
  const { clock, memory } = new FakePhone().handset;
  const seen = [];
  const hold = createHold(3, clock, (status) => seen.push(status));
  return { hold, clock, memory, seen, phase: () => seen.at(-1)?.phase };
}

test("it counts each second and finishes on time, never before", () => {
  const { hold, clock, seen, phase } = threeSecondHold();
  hold.press(0);
  clock.advance(2999);
  expect(seen.map(({ secondsLeft }) => secondsLeft)).toEqual([3, 2, 1]);
  clock.advance(1);
  expect(phase()).toBe("finished");
});

test("presses shorter than the hold never add up", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2999), { minLength: 1 }), (presses) => {
      const { hold, clock, phase } = threeSecondHold();
      for (const ms of presses) {
        hold.press(0);
        clock.advance(ms);
        hold.lift(0);
      }
      clock.advance(10_000);
      expect(phase()).toBe("broken");
    }),
  );
});

test("a second finger cannot take the hold over", () => {
  const { hold, clock, phase } = threeSecondHold();
  hold.press(0);
  hold.press(1);
  hold.lift(0);
  clock.advance(10_000);
  expect(phase()).toBe("broken");
});

test("a lift that was queued behind a stalled thread still counts", () => {
  const { hold, clock, memory, phase } = threeSecondHold();
  hold.press(0);
  memory.monotonicOffset += 4000;
  clock.advance(0);
  hold.lift(0);
  clock.advance(1000);
  expect(phase()).toBe("broken");
});

test.each([
  [2999, "broken"],
  [3000, "finished"],
  [5999, "finished"],
  [6000, "waiting"],
])("a second activation after %d ms leaves it %s", (ms, expected) => {
  const { hold, clock, phase } = threeSecondHold();
  hold.activate();
  clock.advance(ms);
  expect(phase()).not.toBe("finished");
  hold.activate();
  expect(phase()).toBe(expected);
});
