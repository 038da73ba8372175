import type { Difficulty } from "#/models/QuestStep";

export interface Problem {
  text: string;
  answer: number;
}

/** Gives a whole number from `min` to `max`, both included. */
type Draw = (min: number, max: number) => number;

const RECIPES: Record<Difficulty, (draw: Draw) => Problem> = {
  easy(draw) {
    const [a, b] = [draw(1, 20), draw(1, 20)];
    return { text: `${a} + ${b}`, answer: a + b };
  },
  medium(draw) {
    const [a, b, c] = [draw(2, 12), draw(2, 12), draw(1, 50)];
    return { text: `${a} × ${b} + ${c}`, answer: a * b + c };
  },
  hard(draw) {
    const [a, b] = [draw(10, 99), draw(10, 99)];
    return { text: `${a} × ${b}`, answer: a * b };
  },
  brutal(draw) {
    const big = (): number => draw(100, 999);
    const [a, b, c, d, e] = [big(), big(), big(), big(), big()];
    return {
      text: `(${a} × ${b}) + (${c} × ${d}) − ${e}`,
      answer: a * b + c * d - e,
    };
  },
};

/** Turns a source of fractions, from 0 up to but not including 1, into a draw. */
export function drawFrom(fraction: () => number): Draw {
  return (min, max) => min + Math.floor(fraction() * (max - min + 1));
}

/** Its answer differs from the last one's, so 3 + 4 never follows 4 + 3 either. */
export function nextProblem(
  difficulty: Difficulty,
  last: Problem | null,
  draw: Draw = drawFrom(Math.random),
): Problem {
  const problem = RECIPES[difficulty](draw);
  return problem.answer === last?.answer
    ? nextProblem(difficulty, last, draw)
    : problem;
}

/** A typical problem, and always the same one. */
export function sampleProblem(difficulty: Difficulty): Problem {
  const fractions = [0.53, 0.6, 0.44, 0.82, 0.15];
  return RECIPES[difficulty](drawFrom(() => fractions.shift() ?? 0));
}
