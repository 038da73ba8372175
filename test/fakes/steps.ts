let made = 0;

const step = (type, fields) => ({ id: `${type}-${++made}`, type, ...fields });

export const math = (difficulty = "easy", problemCount = 1) =>
  step("math", { difficulty, problemCount });

export const shake = (shakeCount = 10) => step("shake", { shakeCount });

/** Works a problem out from its text alone, as a sleeper does. */
export function answerTo(problem) {
  return problem
    .replace(/[()\s]/g, "")
    .replace("−", "+-")
    .split("+")
    .map((term) => term.split("×").reduce((product, n) => product * n, 1))
    .reduce((sum, term) => sum + term);
}
