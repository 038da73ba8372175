import type { StepOf } from "#/models/QuestStep";

import { nextProblem, type Problem } from "./problems";

/** The largest brutal answer is 1,995,902. */
const MAX_DIGITS = 7;

/** A digit, or one of the pad's two commands. */
export type PadKey = number | "backspace" | "submit";

type Verdict = "right" | "wrong" | "tooLong";

/** One run through a Math step's problems. */
export interface Drill {
  problem: Problem;
  typed: string;
  correct: number;
  /** What the last key earned, if it was more than an edit. */
  verdict: Verdict | null;
}

export function startDrill(step: StepOf<"math">, last: Problem | null): Drill {
  const problem = nextProblem(step.difficulty, last);
  return { problem, typed: "", correct: 0, verdict: null };
}

export function afterKey(
  drill: Drill,
  key: PadKey,
  step: StepOf<"math">,
): Drill {
  const { typed } = drill;
  if (drill.correct === step.problemCount) return drill;
  if (typeof key === "number") {
    return typed.length === MAX_DIGITS
      ? { ...drill, verdict: "tooLong" }
      : { ...drill, typed: String(Number(typed + key)), verdict: null };
  }
  if (typed === "") return drill;
  return key === "backspace"
    ? { ...drill, typed: typed.slice(0, -1), verdict: null }
    : afterSubmit(drill, step);
}

function afterSubmit(drill: Drill, step: StepOf<"math">): Drill {
  const isRight = Number(drill.typed) === drill.problem.answer;
  const verdict = isRight ? "right" : "wrong";
  const correct = drill.correct + Number(isRight);
  return correct === step.problemCount
    ? { ...drill, correct, verdict }
    : { ...startDrill(step, drill.problem), correct, verdict };
}
