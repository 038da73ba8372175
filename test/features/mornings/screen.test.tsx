import { act, screen } from "@testing-library/react-native";

import { FakePhone } from "../../fakes/FakePhone";
import { aMorning } from "../../fakes/mornings";
import { anAlarm } from "../../fakes/records";
import { press, renderApp, tabsAtRest } from "../../fakes/shownApp";

async function openMornings(phone) {
  await phone.startApp();
  renderApp(phone);
  await tabsAtRest();
  await press("Mornings");
}

test("it says why an alarm did not wake its sleeper", async () => {
  const phone = await FakePhone.started({
    alarms: [anAlarm({ label: "Gym" })],
  });
  phone.reboot(3 * 3_600_000);
  await openMornings(phone);
  expect(screen.getByText("Today, 07:00 · Gym")).toBeOnTheScreen();
  expect(screen.getByText("Missed: the phone was off")).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: /Today: missed/ })).toBeOnTheScreen();
  expect(screen.queryByText("Usually up in")).toBeNull();
});

test("a journal that cannot be read is not called empty, and shows once it can", async () => {
  const phone = new FakePhone({ journal: [aMorning("2027-01-10T07:00")] });
  const read = phone.disk.get.bind(phone.disk);
  phone.disk.get = (key) => {
    if (key === "journal") throw new Error("Unreadable");
    return read(key);
  };
  await openMornings(phone);
  expect(screen.getByText("Can’t read your mornings")).toBeOnTheScreen();

  phone.disk.get = read;
  await act(() => phone.advance(1000));
  expect(screen.getByText("Up at 07:01")).toBeOnTheScreen();
});
