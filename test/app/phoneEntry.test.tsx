// Compiled here, outside the test's time limit.
import "#/app/App";

import { renderAsync, screen } from "@testing-library/react-native";
import { AppRegistry, NativeModules } from "react-native";

import { FakePhone, settled } from "../fakes/FakePhone";
import { anAlarm } from "../fakes/records";

const mockPhone = new FakePhone({ alarms: [anAlarm()] });

jest.mock("@react-native-async-storage/async-storage", () => ({
  createAsyncStorage: () => ({
    getItem: async (key) => mockPhone.disk.get(key) ?? null,
    setItem: async (key, value) => void mockPhone.disk.set(key, value),
  }),
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

function mockTooEarly() {
  throw new Error("A start by alarm must not load this library");
}
jest.mock("react-native-fast-tflite", () => mockTooEarly());
jest.mock("react-native-nitro-modules", () => mockTooEarly());
jest.mock("react-native-qrcode-svg", () => mockTooEarly());
jest.mock("react-native-quick-crypto/lib/module/random", () => mockTooEarly());
jest.mock("react-native-share", () => mockTooEarly());
jest.mock("react-native-vision-camera", () => mockTooEarly());

function nativeModules({ scheduler, clock, permissions, display, assistant }) {
  const silent = () => ({ remove() {} });
  const over = (part, changes) => Object.assign(Object.create(part), changes);
  return {
    RoustScheduler: over(scheduler, { onChange: silent }),
    RoustClock: over(clock, { onChange: silent }),
    RoustAssistant: over(assistant, { onRequest: silent }),
    RoustPermissions: permissions,
    RoustDisplay: display,
    RoustLog: { error: jest.fn() },
    RoustFeedback: {},
    RoustFiles: {},
    RoustMotion: {},
    RoustPrinter: {},
    RoustSounds: {},
    RoustDetector: {},
    RNLocalize: { getLocales: () => [{ languageTag: "en-GB" }] },
  };
}

test("a start by alarm takes in the ring with no screen, and then shows it", async () => {
  await mockPhone.startApp();
  mockPhone.kill();
  await mockPhone.advanceTo("2027-01-11T07:00Z");
  Object.assign(NativeModules, nativeModules(mockPhone.handset));
  // With no screen, Android runs idle callbacks and no timers.
  jest.useFakeTimers({
    now: mockPhone.handset.clock.now(),
    doNotFake: ["setImmediate"],
  });
  globalThis.requestIdleCallback = setImmediate;
  const register = jest.spyOn(AppRegistry, "registerComponent");

  require("../../index");
  await settled().then(settled);
  expect(mockPhone.stored("ringSession").state).toBe("ringing");

  const [, provide] = register.mock.calls.find(([name]) => name === "Roust");
  const Phone = provide();
  await renderAsync(<Phone />);
  expect(screen.getByRole("button", { name: "Start quest" })).toBeVisible();
  expect(NativeModules.RoustLog.error).not.toHaveBeenCalled();
});
