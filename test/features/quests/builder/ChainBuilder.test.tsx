import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { button, press, shownApp } from "../../../fakes/shownApp";

async function addQuest(name) {
  await press("Add quest");
  await press(name);
}

async function openEditor() {
  const { phone } = await shownApp();
  await press("Add alarm");
  return phone;
}

test("TalkBack is offered the moves that are possible, and they reorder", async () => {
  const phone = await openEditor();
  await addQuest(/^Math/);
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

test("removing the only step opens the picker, and closing that keeps the step", async () => {
  const phone = await openEditor();
  await press("Remove Simple");
  await press("Close");
  await press("Remove Simple");
  await press(/^Math/);
  await press("Save");
  expect(phone.alarms[0].quests).toMatchObject([{ type: "math" }]);
});

test("each step says what it lacks, and only Fix leaves for the system settings", async () => {
  const { handset } = await openEditor();
  handset.motion.fitted = false;
  handset.permissions.prompt = jest.fn(async () => "blocked");
  await act(async () => handset.setPermission("camera", false));
  await addQuest(/^Shake/);
  expect(handset.permissions.prompt).not.toHaveBeenCalled();
  await addQuest(/^QR code/);

  const scan = within(screen.getByLabelText("QR code"));
  expect(handset.permissions.prompt).toHaveBeenCalledWith("camera");
  expect(screen.getByText(/can’t sense shakes/)).toBeOnTheScreen();
  expect(scan.getByText(/needs a code/)).toBeOnTheScreen();
  expect(scan.getByText(/Camera access is off/)).toBeOnTheScreen();
  await press("Fix");
  expect(scan.queryByText(/Camera access is off/)).toBeNull();
});
