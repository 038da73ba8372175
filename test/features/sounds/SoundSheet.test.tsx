import { act, screen } from "@testing-library/react-native";

import { toastAtom } from "#/atoms/toast";

import { FakePhone, settled } from "../../fakes/FakePhone";
import { aFile, anOwnSound, FakeSounds } from "../../fakes/FakeSounds";
import { button, press, renderApp, tabsAtRest } from "../../fakes/shownApp";

async function choosingTheDefault(parts, stored) {
  const phone = new FakePhone(stored);
  phone.extraParts = { sounds: Object.assign(new FakeSounds(), parts) };
  await phone.startApp();
  renderApp(phone);
  await tabsAtRest();
  await press("Settings", "tab");
  await press(/^Default sound/);
  return phone;
}

test("an added sound is chosen, and the sheet stays open to listen to it", async () => {
  const phone = await choosingTheDefault({ picked: aFile("Argon") });
  await press("Phone tones");
  expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(
    /Argon.*Yours · 3:12/,
  );
  expect(phone.stored("settings").defaultSoundId).toBe("own-Argon");
  await press("Listen to Argon");
  expect(phone.auditioned.soundId).toBe("own-Argon");
});

test("the 21st sound is refused before a file is chosen", async () => {
  const sounds = Array.from({ length: 20 }, (_, n) => anOwnSound(`Song ${n}`));
  const phone = await choosingTheDefault({}, { sounds });
  await press("Add a file");
  expect(screen.getByText(/up to 20 sounds/)).toBeOnTheScreen();
  expect(phone.callsTo("sounds.pickFile")).toEqual([]);
});

test("a chooser that will not open says so, and backing out of one says nothing", async () => {
  const pickTone = () => Promise.reject(new Error("No such activity"));
  const phone = await choosingTheDefault({ pickTone });
  await press("Phone tones");
  expect(screen.getByText(/couldn’t open/)).toBeOnTheScreen();
  await press("Add a file");
  expect(screen.queryByText(/couldn’t/)).toBeNull();
  expect(phone.logged).toHaveLength(1);
});

test("a slow copy says that it is under way, and is heard from after the sheet has closed", async () => {
  let finish;
  const keep = () => new Promise((resolve) => (finish = resolve));
  await choosingTheDefault({ picked: aFile("In the cloud.mp3"), keep });
  await press("Add a file");
  expect(screen.getByText("Trying the sound…")).toBeOnTheScreen();
  expect(button("Phone tones")).toBeDisabled();

  await press("Close");
  finish("unreadable");
  await act(settled);
  expect(screen.getByRole("alert")).toHaveTextContent(
    /couldn’t read that sound/,
  );
});

test("a deletion that cannot be written says so in the sheet, which would cover a toast", async () => {
  const sounds = [anOwnSound("Band")];
  const phone = await choosingTheDefault({}, { sounds });
  phone.handset.failWrites(true);
  await press("Delete Band");
  await press("Delete");
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(phone.store.get(toastAtom)).toBeNull();
  expect(phone.stored("sounds")).toEqual(sounds);
});
