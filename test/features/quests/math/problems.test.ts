import fc from "fast-check";

import {
  drawFrom,
  nextProblem,
  sampleProblem,
} from "#/features/quests/math/problems";

import { answerTo } from "../../../fakes/steps";

const times = (count, range) => Array(count).fill(range);

const RULES = [
  ["easy", "n + n", times(2, [1, 20])],
  ["medium", "n × n + n", [...times(2, [2, 12]), [1, 50]]],
  ["hard", "n × n", times(2, [10, 99])],
  ["brutal", "(n × n) + (n × n) − n", times(5, [100, 999])],
];

const ALMOST_ONE = 1 - Number.EPSILON;
const fractions = fc.array(
  fc.nat(9999).map((part) => part / 10_000),
  { minLength: 5, maxLength: 5 },
);
const drawing = ([...queue]) => drawFrom(() => queue.shift());
const numbersIn = ({ text }) => text.match(/\d+/g).map(Number);

describe.each(RULES)("%s", (difficulty, form, ranges) => {
  function expectWithinRules(problem) {
    expect(problem.text.replace(/\d+/g, "n")).toBe(form);
    numbersIn(problem).forEach((number, place) => {
      expect(number).toBeGreaterThanOrEqual(ranges[place][0]);
      expect(number).toBeLessThanOrEqual(ranges[place][1]);
    });
    expect(problem.answer).toBe(answerTo(problem.text));
    expect(String(problem.answer)).toMatch(/^[1-9]\d{0,6}$/);
  }

  test("keeps its form and ranges, and has an answer that the pad can type", () => {
    fc.assert(
      fc.property(fractions, (drawn) =>
        expectWithinRules(nextProblem(difficulty, null, drawing(drawn))),
      ),
    );
  });

  test("reaches both ends of every range", () => {
    const ends = [0, ALMOST_ONE].map((end) =>
      numbersIn(nextProblem(difficulty, null, drawing(times(5, end)))),
    );
    expect(ends).toEqual(
      [0, 1].map((end) => ranges.map((range) => range[end])),
    );
  });

  test("draws again when the last problem comes up", () => {
    const same = times(ranges.length, 0.5);
    const last = nextProblem(difficulty, null, drawing(same));
    const next = nextProblem(
      difficulty,
      last,
      drawing([...same, ...same, ...times(5, 0)]),
    );
    expect(numbersIn(next)).toEqual(ranges.map(([min]) => min));
  });

  test("has a sample that follows the same rules", () => {
    expectWithinRules(sampleProblem(difficulty));
  });
});
