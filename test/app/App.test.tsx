import { act, fireEvent, screen } from "@testing-library/react-native";

import { FakePhone } from "../fakes/FakePhone";
import { anAlarm } from "../fakes/records";
import {
  activateHold,
  button,
  press,
  renderApp,
  shownApp,
} from "../fakes/shownApp";

test("an alarm is set, rings and is dismissed on the native components", async () => {
  const { phone } = await shownApp();
  await press("Add alarm");
  fireEvent.changeText(screen.getByLabelText("Minute"), "15");
  await press("Save");
  expect(phone.armed()).toEqual(["2027-01-11T07:15Z"]);

  await act(() => phone.advanceTo("2027-01-11T07:15Z"));
  await press("Start quest");
  await activateHold();
  await act(() => phone.advance(3000));
  expect(phone.sound).not.toBeNull();
  await activateHold();

  expect(screen.getByText("Good morning")).toBeOnTheScreen();
  expect(phone.sound).toBeNull();
  expect(phone.haptics.at(0)).toBe("tick");
  expect(phone.haptics.at(-1)).toBe("success");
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
