import { act, fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { FakePhone, settled } from "../fakes/FakePhone";
import { anAlarm } from "../fakes/records";
import { renderApp } from "../fakes/renderApp";

const button = (name) => screen.getByRole("button", { name });

async function press(name) {
  fireEvent.press(button(name));
  await act(settled);
}

async function startHoldQuest() {
  const phone = await FakePhone.started({ alarms: [anAlarm()] });
  await phone.advanceTo("2027-01-11T07:00Z");
  renderApp(phone);
  await press("Start quest");
  return phone;
}

test("large digits share no line with their unit, whose height Android would use", async () => {
  await startHoldQuest();

  expect(screen.getByRole("timer")).toHaveTextContent("2 s");
  expect(screen.getByText("2")).toHaveStyle({ lineHeight: 104 });
});

test("a hold outlasts the window regaining focus", async () => {
  const phone = await startHoldQuest();
  const activate = () =>
    fireEvent(button("Hold to dismiss"), "click", { nativeEvent: {} });

  activate();
  await act(async () => phone.handset.display.resumeApp());
  await act(() => phone.advance(2000));
  activate();
  await act(settled);

  expect(phone.sound).toBeNull();
});

test("a sheet puts away the keyboard that would cover it", async () => {
  renderApp(await FakePhone.started());
  await press("Add alarm");
  fireEvent.changeText(screen.getByLabelText("Label"), "Gym");
  const dismiss = jest.spyOn(Keyboard, "dismiss");

  await press("Close");

  expect(button("Keep editing")).toBeOnTheScreen();
  expect(dismiss).toHaveBeenCalledTimes(1);
});
