import { nameError, tidyName } from "#/features/quests/qr/naming/codeName";
import { createCodeAtom } from "#/features/quests/qr/naming/createCode";

import { aCode } from "../../../fakes/codes";
import { FakePhone } from "../../../fakes/FakePhone";

const errorFor = (typed) => nameError(tidyName(typed), [aCode("Kitchen")]);

test("a pasted name becomes one clean line", () => {
  expect(tidyName("  Front\n\tdoor\u0000 ")).toBe("Front door");
});

test.each([
  "A",
  "x".repeat(30),
  ` ${"x".repeat(30)} `,
  "👨‍👩‍👧‍👦".repeat(30),
  "<b>{{name}}",
])("%j is a good name", (typed) => expect(errorFor(typed)).toBeUndefined());

test.each([
  ["", "Give the code a name."],
  [" \u200B\n", "Give the code a name."],
  ["x".repeat(31), "Keep the name to 30 characters."],
  [" kitchen", "Another code has this name."],
])("%j is refused with %j", (typed, message) => {
  expect(errorFor(typed)).toBe(message);
});

test("a payload is the phone's 16 secure bytes in hex, leading zeros included", async () => {
  const phone = new FakePhone();
  const secureBytes = async (length) =>
    Uint8Array.from({ length }, (_, index) => index * 17);
  phone.extraParts = { randomness: { secureBytes } };
  await phone.startApp();
  await phone.act(createCodeAtom, "Kitchen");

  expect(phone.stored("qrCodes")).toEqual([
    {
      id: expect.any(String),
      name: "Kitchen",
      payload: "wq:00112233445566778899aabbccddeeff",
      createdAt: "2027-01-11T06:00:00.000Z",
    },
  ]);
});
