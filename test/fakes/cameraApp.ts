import { randomBytes } from "node:crypto";

import { act, fireEvent, screen } from "@testing-library/react-native";

import { FakeCamera } from "./FakeCamera";
import { FakePhone, settled } from "./FakePhone";
import { anAlarm } from "./records";
import { renderApp } from "./renderApp";

export async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(settled);
}

/** The app on screen, on a phone with a scripted camera. */
export async function cameraApp(stored) {
  const phone = new FakePhone(stored);
  const camera = new FakeCamera();
  const randomness = { secureBytes: async (count) => randomBytes(count) };
  phone.extraParts = { camera, randomness };
  await phone.startApp();
  renderApp(phone);
  return { phone, camera, wait: (ms) => act(() => phone.advance(ms)) };
}

/** The same, at the first step of a ringing alarm. */
export async function questing(quests, qrCodes = []) {
  const app = await cameraApp({ alarms: [anAlarm({ quests })], qrCodes });
  await act(() => app.phone.advanceTo("2027-01-11T07:00Z"));
  await press("Start quest");
  return app;
}
