import { act, fireEvent, screen } from "@testing-library/react-native";

import { FakePhone, settled } from "../fakes/FakePhone";
import { anAlarm } from "../fakes/records";
import { renderApp } from "../fakes/renderApp";

const button = (name) => screen.getByRole("button", { name });

async function press(name) {
  fireEvent.press(button(name));
  await act(settled);
}

test("an alarm is set, rings and is dismissed on the native components", async () => {
  const phone = await FakePhone.started();
  renderApp(phone);
  await press("Add alarm");
  fireEvent.changeText(screen.getByLabelText("Minute"), "15");
  await press("Save");
  expect(phone.armed()).toEqual(["2027-01-11T07:15Z"]);

  await act(() => phone.advanceTo("2027-01-11T07:15Z"));
  await press("Start quest");
  const activate = () =>
    fireEvent(button("Hold to dismiss"), "click", { nativeEvent: {} });
  activate();
  await act(() => phone.advance(3000));
  expect(phone.sound).not.toBeNull();
  activate();
  await act(settled);

  expect(screen.getByText("Good morning")).toBeOnTheScreen();
  expect(phone.sound).toBeNull();
  const haptics = phone.process.calls.filter(
    ({ name }) => name === "feedback.haptic",
  );
  expect(haptics.at(0).args).toEqual(["tick"]);
  expect(haptics.at(-1).args).toEqual(["success"]);
});

test("a start by alarm mounts the ringing screen and nothing under it", async () => {
  const phone = await FakePhone.started({ alarms: [anAlarm()] });
  phone.kill();
  await phone.advanceTo("2027-01-11T07:00Z");
  await phone.startApp();
  renderApp(phone);

  expect(button("Start quest")).toBeOnTheScreen();
  expect(
    screen.queryByText("Add alarm", { includeHiddenElements: true }),
  ).toBeNull();
});
