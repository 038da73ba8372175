import { act, fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { hold } from "../fakes/records";
import {
  activateHold,
  button,
  press,
  questing,
  shownApp,
} from "../fakes/shownApp";

test("large digits share no line with their unit, whose height Android would use", async () => {
  await questing([hold()]);

  expect(screen.getByRole("timer")).toHaveTextContent("2 s");
  expect(screen.getByText("2")).toHaveStyle({ lineHeight: 104 });
});

test("a hold outlasts the window regaining focus", async () => {
  const { phone } = await questing([hold()]);

  await activateHold();
  await act(async () => phone.handset.display.resumeApp());
  await act(() => phone.advance(2000));
  await activateHold();

  expect(phone.sound).toBeNull();
});

test("a sheet puts away the keyboard that would cover it", async () => {
  await shownApp();
  await press("Add alarm");
  fireEvent.changeText(screen.getByLabelText("Label"), "Gym");
  const dismiss = jest.spyOn(Keyboard, "dismiss");

  await press("Close");

  expect(button("Keep editing")).toBeOnTheScreen();
  expect(dismiss).toHaveBeenCalledTimes(1);
});
