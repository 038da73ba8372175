import * as v from "valibot";

import { chainSchema } from "#/models/QuestStep";

import { hold } from "../fakes/records";
import { math, shake } from "../fakes/steps";

test.each([
  ["steps", 1, 4, (length) => Array.from({ length }, () => hold())],
  ["seconds", 2, 10, (seconds) => [hold(seconds)]],
  ["problems", 1, 10, (count) => [math("easy", count)]],
  ["shakes", 10, 200, (count) => [shake(count)]],
])("%s run from %d to %d", (_, min, max, chainWith) => {
  expect(
    [min - 1, min, max, max + 1].map((n) => v.is(chainSchema, chainWith(n))),
  ).toEqual([false, true, true, false]);
});
