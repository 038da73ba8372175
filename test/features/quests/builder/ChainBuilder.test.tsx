import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { FakePhone, settled } from "../../../fakes/FakePhone";
import { renderApp } from "../../../fakes/renderApp";

const button = (name) => screen.getByRole("button", { name });

async function press(...names) {
  for (const name of names) {
    fireEvent.press(button(name));
    await act(settled);
  }
}

async function openEditor() {
  const phone = await FakePhone.started();
  renderApp(phone);
  await press("Add alarm");
  return phone;
}

test("TalkBack is offered the moves that are possible, and they reorder", async () => {
  const phone = await openEditor();
  await press("Add quest", /^Math/);
  const handle = button("Reorder Math, step 2 of 2");
  expect(handle.props.accessibilityActions).toEqual([
    { name: "moveUp", label: "Move up" },
  ]);

  fireEvent(handle, "accessibilityAction", {
    nativeEvent: { actionName: "moveUp" },
  });
  await press("Save");
  expect(phone.alarms[0].quests.map(({ type }) => type)).toEqual([
    "math",
    "simple",
  ]);
});

test("each step says what it lacks, and only Fix leaves for the system settings", async () => {
  const { handset } = await openEditor();
  handset.motion.fitted = false;
  handset.permissions.prompt = jest.fn(async () => "blocked");
  await act(async () => handset.setPermission("camera", false));
  await press("Add quest", /^Shake/);
  expect(handset.permissions.prompt).not.toHaveBeenCalled();
  await press("Add quest", /^QR code/);

  const scan = within(screen.getByLabelText("QR code"));
  expect(handset.permissions.prompt).toHaveBeenCalledWith("camera");
  expect(screen.getByText(/can’t sense shakes/)).toBeOnTheScreen();
  expect(scan.getByText(/needs a code/)).toBeOnTheScreen();
  expect(scan.getByText(/Camera access is off/)).toBeOnTheScreen();
  await press("Fix");
  expect(scan.queryByText(/Camera access is off/)).toBeNull();
});
