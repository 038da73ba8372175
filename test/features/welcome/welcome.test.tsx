import { act, screen } from "@testing-library/react-native";

import { FIRST_SETTINGS } from "#/models/Settings";

import { FakePhone } from "../../fakes/FakePhone";
import { press, renderApp, tabsAtRest } from "../../fakes/shownApp";

test("someone who refuses everything still gets in, and can test an alarm", async () => {
  const phone = new FakePhone({ settings: FIRST_SETTINGS });
  const { memory, permissions } = phone.handset;
  for (const permission in memory.grants) memory.grants[permission] = false;
  phone.extraParts.permissions = {
    ...permissions,
    prompt: async () => "denied",
    openSettings() {},
  };
  await phone.startApp();
  renderApp(phone);

  await press("Allow Notifications");
  await press("Allow Exact alarms");
  await press("Continue");
  await tabsAtRest();
  expect(phone.stored("settings").onboardingDone).toBe(true);
  expect(screen.getAllByRole("alert")).toHaveLength(5);

  await press("Settings", "tab");
  await press("Test alarm in 1 minute");
  await act(() => phone.advance(18_000));
  expect(screen.getByRole("timer")).toHaveTextContent("Test rings in 42 s");
  expect(screen.getByText(/Without exact alarms/)).toBeOnTheScreen();

  // The time comes and goes while Android holds the inexact alarm back.
  memory.wallOffset += 50_000;
  await act(() => phone.advance(1000));
  expect(screen.getByRole("timer")).toHaveTextContent("The test is late");
});

test("settings that cannot be read lead to the list, and not to Welcome", async () => {
  const phone = new FakePhone();
  phone.disk.get = (key) => {
    if (key === "settings") throw new Error("EIO");
  };
  await phone.startApp();
  renderApp(phone);
  await tabsAtRest();
  expect(screen.queryByText("Let it wake you")).toBeNull();
  expect(screen.getByRole("tab", { name: "Alarms" })).toBeOnTheScreen();
});
