import fc from "fast-check";

import { afterKey, startDrill } from "#/features/quests/math/drill";

import { math } from "../../../fakes/steps";

const step = math("easy", 2);
const fresh = () => startDrill(step, null);
const press = (drill, keys) =>
  keys.reduce((current, key) => afterKey(current, key, step), drill);
const submit = (drill, answer) =>
  press(drill, [...Array.from(String(answer), Number), "submit"]);

test.each([
  [[1, 2, 3, "backspace"], "12", null],
  [[1, "backspace", "backspace"], "", null],
  [[0, 0, 7, 0], "70", null],
  [[1, 9, 9, 5, 9, 0, 2], "1995902", null],
  [[1, 9, 9, 5, 9, 0, 2, 4], "1995902", "tooLong"],
])("the keys %j leave %j", (keys, typed, verdict) => {
  expect(press(fresh(), keys)).toMatchObject({ typed, verdict });
});

test("an empty Submit does nothing", () => {
  const drill = fresh();
  expect(press(drill, ["submit"])).toBe(drill);
});

test("only right answers count, each brings a new problem, and the end is final", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2)), (errors) => {
      let drill = fresh();
      for (const error of errors) {
        const before = drill;
        drill = submit(before, before.problem.answer + error);
        if (before.correct === step.problemCount) {
          expect(drill).toBe(before);
          continue;
        }
        expect(drill.correct).toBe(before.correct + (error ? 0 : 1));
        expect(drill.verdict).toBe(error ? "wrong" : "right");
        if (drill.correct === step.problemCount) continue;
        expect(drill.typed).toBe("");
        expect(drill.problem.text).not.toBe(before.problem.text);
      }
    }),
  );
});
