import fc from "fast-check";

import { namesText } from "#/core/text/listText";
import { freeName, nameFault, tidyName } from "#/features/belongings/names";

const named = (...names) => names.map((name) => ({ name }));
const faultOf = (typed) =>
  nameFault(tidyName(typed), named("Kitchen", "Caf\u00E9", "Cre\u0300me"));

test("a pasted name becomes one clean, composed line", () => {
  expect(tidyName("  Front\n\tdoor\u0000 ")).toBe("Front door");
  expect(tidyName("Cafe\u0301")).toBe("Caf\u00E9");
});

test.each([
  "A",
  "Cafe",
  "x".repeat(30),
  ` ${"x".repeat(30)} `,
  "👨‍👩‍👧‍👦".repeat(30),
  "<b>{{name}}",
])("%j is a good name", (typed) => expect(faultOf(typed)).toBeUndefined());

test.each([
  ["nothing", "empty", ""],
  ["blanks", "empty", " \u200B\n"],
  ["a lone joiner", "empty", "\u200D"],
  ["31 letters", "tooLong", "x".repeat(31)],
  ["one letter under 1,000 accents", "tooLong", `x${"\u0301".repeat(1000)}`],
  ["another case", "taken", " kitchen"],
  ["an unseen mark", "taken", "Kit\u200Dchen\u200E"],
  ["a separate accent", "taken", "Cafe\u0301"],
  ["an accent that was stored separate", "taken", "Cr\u00E8me"],
])("a name of %s is %s", (_what, fault, typed) => {
  expect(faultOf(typed)).toBe(fault);
});

test("a taken name is numbered, within the limit", () => {
  expect(freeName("Hall", named("Kitchen"))).toBe("Hall");
  expect(freeName("Hall", named("hall", "Hall 2"))).toBe("Hall 3");
  expect(freeName("x".repeat(40), named("x".repeat(30)))).toBe(
    `${"x".repeat(28)} 2`,
  );
});

test("a free name is always one that could have been typed", () => {
  const text = fc.string({ unit: "grapheme", maxLength: 45, size: "max" });
  fc.assert(
    fc.property(text.map(tidyName).filter(Boolean), (wanted) => {
      const others = [];
      for (let copies = 0; copies < 3; copies += 1) {
        const name = freeName(wanted, others);
        expect(nameFault(name, others)).toBeUndefined();
        others.push({ name });
      }
    }),
    { seed: 1 },
  );
});

test.each([
  ["A", "A"],
  ["AB", "A and B"],
  ["ABC", "A, B and C"],
  ["ABCD", "A, B and 2 more"],
])("the names %s read as %j in a row", (names, text) => {
  expect(namesText([...names], 3)).toBe(text);
});
