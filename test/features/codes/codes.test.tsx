import { fireEvent, screen } from "@testing-library/react-native";

import { deleteCodeAtom } from "#/features/codes/services/codeActions";
import { usersText } from "#/features/codes/services/codeUsers";

import { aCode, scan } from "../../fakes/codes";
import { FakePhone } from "../../fakes/FakePhone";
import { anAlarm } from "../../fakes/records";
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

test("only a code that nothing uses can be deleted", async () => {
  const [used, unused] = [aCode("Kitchen"), aCode("Hall")];
  const phone = await FakePhone.started({
    qrCodes: [used, unused],
    alarms: [anAlarm({ enabled: false, quests: [scan(used)] })],
  });
  await phone.act(deleteCodeAtom, used);
  await phone.act(deleteCodeAtom, unused);
  expect(phone.stored("qrCodes")).toEqual([used]);
});
