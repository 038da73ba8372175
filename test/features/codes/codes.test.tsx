import { fireEvent, screen } from "@testing-library/react-native";

import { usersText } from "../../../src/features/codes/services/codeUsers";
import { aCode } from "../../fakes/codes";
import { press, shownApp } from "../../fakes/shownApp";

async function namingACode(qrCodes) {
  const { phone } = await shownApp({ qrCodes });
  await press("QR Codes", "tab");
  await press("New code");
  return phone;
}

test.each([
  ["A", "A"],
  ["AB", "A and B"],
  ["ABC", "A, B and C"],
  ["ABCD", "A, B and 2 more"],
])("the users %s read as %j in a row", (users, text) => {
  expect(usersText([...users], 3)).toBe(text);
});

test("the 101st code is refused before a name is typed", async () => {
  await namingACode(Array.from({ length: 100 }, (_, n) => aCode(`Room ${n}`)));
  expect(screen.getByText(/up to 100 codes/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Name")).toBeNull();
});

test("a typed name survives a failed write and a slip of the thumb", async () => {
  const phone = await namingACode([]);
  fireEvent.changeText(screen.getByLabelText("Name"), "Kitchen");
  phone.handset.failWrites(true);
  await press("Create");
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(phone.stored("qrCodes")).toEqual([]);

  await press("Close");
  await press("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Kitchen");
});
