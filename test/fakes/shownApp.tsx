import { randomBytes } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { App } from "#/app/App";

import { FakeCamera } from "./FakeCamera";
import { FakePhone, settled } from "./FakePhone";
import { anAlarm } from "./records";

const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};

// React Native's views can do this on a phone, but not under Jest.
View.prototype.getBoundingClientRect = () => metrics.frame;

/** Shows a started FakePhone's screens, on React Native's own components. */
export function renderApp(phone) {
  return render(
    <SafeAreaProvider initialMetrics={metrics}>
      <App store={phone.store} />
    </SafeAreaProvider>,
  );
}

export const button = (name) => screen.getByRole("button", { name });

/** The tab navigator updates itself on two real timers, of 16 ms and then 32. */
export const tabsAtRest = () => act(() => delay(20).then(() => delay(40)));

export async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await (role === "tab" ? tabsAtRest() : act(settled));
}

/** What switch access sends to the hold quest: a click with no finger. */
export async function activateHold() {
  fireEvent(button("Hold to dismiss"), "click", { nativeEvent: {} });
  await act(settled);
}

/** The app on screen, on a phone with a scripted camera. */
export async function shownApp(stored) {
  const phone = new FakePhone(stored);
  const camera = new FakeCamera();
  const randomness = { secureBytes: async (count) => randomBytes(count) };
  phone.extraParts = { camera, randomness };
  await phone.startApp();
  renderApp(phone);
  await tabsAtRest();
  return { phone, camera, wait: (ms) => act(() => phone.advance(ms)) };
}

/** The same, with an alarm of this chain ringing. */
export async function ringing(quests, stored = {}) {
  const app = await shownApp({ alarms: [anAlarm({ quests })], ...stored });
  await act(() => app.phone.advanceTo("2027-01-11T07:00Z"));
  return app;
}

/** The same, at its first step. */
export async function questing(quests, stored) {
  const app = await ringing(quests, stored);
  await press("Start quest");
  return app;
}
