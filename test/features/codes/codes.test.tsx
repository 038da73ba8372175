import { fireEvent, screen } from "@testing-library/react-native";

import {
  createCodeAtom,
  deleteCodeAtom,
} from "#/features/codes/services/codeActions";

import { aCode, scan } from "../../fakes/codes";
import { FakePhone } from "../../fakes/FakePhone";
import { anAlarm } from "../../fakes/records";
import { button, press, shownApp } from "../../fakes/shownApp";

const SHAMPOO = { payload: "036000291452", format: "upc-a" };
const MISREAD = { payload: "036000291469", format: "upc-a" };

async function addingACode(qrCodes = []) {
  const app = await shownApp({ qrCodes });
  await press("QR Codes", "tab");
  await press("New code");
  return app;
}

async function scanning(qrCodes) {
  const { phone, camera } = await addingACode(qrCodes);
  await press(/^Scan something you own/);
  async function read(...frames) {
    for (const frame of frames) await camera.showCodes(...[frame].flat());
  }
  return { phone, camera, read, hold: (code) => read(code, code, code) };
}

const nameField = () => screen.queryByLabelText("Name");

async function name(typed, action) {
  fireEvent.changeText(nameField(), typed);
  await press(action);
}

test("the 101st code is refused before anything is scanned or typed", async () => {
  await addingACode(Array.from({ length: 100 }, (_, n) => aCode(`Room ${n}`)));
  expect(screen.getByText(/up to 100 codes/)).toBeOnTheScreen();
  expect(screen.queryByText("Scan something you own")).toBeNull();
});

test("a name with nothing visible is empty, and Café is taken however it is composed", async () => {
  const { phone } = await addingACode([aCode("Caf\u00E9")]);
  await press(/^Make one to print/);
  await name("\u200D", "Create");
  expect(screen.getByText("Give the code a name.")).toBeOnTheScreen();
  await name("Cafe\u0301", "Create");
  expect(screen.getByText("Another code has this name.")).toBeOnTheScreen();
  expect(phone.stored("qrCodes")).toHaveLength(1);
});

test("a code is registered once three reads in a row agree", async () => {
  const { phone, camera, read } = await scanning();
  await read(SHAMPOO, SHAMPOO, MISREAD, SHAMPOO, ["a poster", SHAMPOO]);
  expect(nameField()).toBeNull();
  await read(SHAMPOO);
  expect(camera.view).toBeNull();
  await name("Shampoo", "Save");
  expect(phone.stored("qrCodes")).toMatchObject([
    { name: "Shampoo", ...SHAMPOO },
  ]);
});

test("a scanned code and its name survive a failed write and a slip of the thumb", async () => {
  const { phone, hold } = await scanning();
  await hold(SHAMPOO);
  phone.handset.failWrites(true);
  await name("Shampoo", "Save");
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(phone.stored("qrCodes")).toEqual([]);

  await press("Close");
  await press("Keep editing");
  phone.handset.failWrites(false);
  await press("Save");
  expect(phone.stored("qrCodes")).toMatchObject([
    { name: "Shampoo", ...SHAMPOO },
  ]);
});

test("a registered code is named, in whichever spelling it is read", async () => {
  const saved = [{ ...aCode("Shampoo"), ...SHAMPOO }];
  const { phone, hold } = await scanning(saved);
  await hold({ payload: `0${SHAMPOO.payload}`, format: "ean-13" });
  expect(screen.getByRole("alert")).toHaveTextContent(/saved as Shampoo$/);
  await press("Use this code");
  expect(button("Test the code")).toBeOnTheScreen();
  expect(phone.stored("qrCodes")).toEqual(saved);
});

test("a payload of 2,000 characters is taken, and a longer or an empty one is not", async () => {
  const { hold } = await scanning();
  await hold("x".repeat(2001));
  expect(screen.getByRole("alert")).toHaveTextContent(/too long/);
  await hold("");
  expect(screen.getByRole("alert")).toHaveTextContent(/can’t read this code/);
  await hold("x".repeat(2000));
  expect(nameField()).toBeOnTheScreen();
});

test("another maker's payload is stored as it is, and never shown or drawn", async () => {
  const payload = " WIFI:S:Cafe\u0301;P:secret;;\n";
  const { phone, hold } = await scanning();
  await hold(payload);
  await name("Router", "Save");
  expect(phone.stored("qrCodes")).toMatchObject([{ payload }]);
  expect(screen.getByText("Nothing to print")).toBeOnTheScreen();
  expect(screen.queryByRole("img", { name: /QR code/ })).toBeNull();
  expect(screen.queryByText(/secret/)).toBeNull();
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
