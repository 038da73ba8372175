import { AppState } from "react-native";

import { createDisplay } from "#/core/device/android/display";
import { createFeedback } from "#/core/device/android/feedback";
import { createLog } from "#/core/device/android/log";
import { createMotion } from "#/core/device/android/motion";
import { createPermissions } from "#/core/device/android/permissions";
import { createScheduler } from "#/core/device/android/scheduler";

function nativeEvent() {
  const listeners = new Set();
  const subscribe = (listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  const emit = (value) => listeners.forEach((listener) => listener(value));
  return [subscribe, emit];
}

test("the accelerometer runs from the first listener until the last has left", () => {
  const [onSample, emit] = nativeEvent();
  const native = { onSample, start: jest.fn(), stop: jest.fn() };
  const motion = createMotion(native);
  const [first, second] = [jest.fn(), jest.fn()];
  expect(native.start).not.toHaveBeenCalled();

  const [leaveFirst, leaveSecond] = [first, second].map(motion.onSample);
  leaveFirst();
  leaveFirst();
  emit({ g: 3, atMs: 20 });
  expect(native.start).toHaveBeenCalledTimes(1);
  expect(native.stop).not.toHaveBeenCalled();
  expect(first).not.toHaveBeenCalled();
  expect(second).toHaveBeenCalledWith({ g: 3, atMs: 20 });

  leaveSecond();
  expect(native.stop).toHaveBeenCalledTimes(1);
});

test("ending an older audition leaves the newer one playing", () => {
  let playing = null;
  const feedback = createFeedback({
    startAudition: (soundId) => (playing = soundId),
    stopAudition: () => (playing = null),
  });
  const stopChimes = feedback.audition("chimes", 80);
  const stopSiren = feedback.audition("siren", 80);

  stopChimes();
  expect(playing).toBe("siren");
  stopSiren();
  expect(playing).toBeNull();
});

test("a listener gets each status until it leaves", () => {
  const [onChange, emit] = nativeEvent();
  const listener = jest.fn();
  const leave = createScheduler({ onChange }).onChange(listener);

  emit({ events: [{ type: "fired", sequence: 2 }] });
  leave();
  emit({ events: [] });
  expect(listener.mock.calls).toEqual([
    [{ events: [{ type: "fired", sequence: 2 }] }],
  ]);
});

test.each([
  ["a yes", "granted", true, "granted"],
  ["a no", "denied", false, "denied"],
  [
    "a prompt that Android no longer shows",
    "never_ask_again",
    false,
    "blocked",
  ],
  ["a yes with the alarm's channel off", "granted", false, "blocked"],
])("asking for notifications: %s", async (_what, answer, after, expected) => {
  let notifications = false;
  const request = jest.fn(async () => {
    notifications = after;
    return answer;
  });
  const permissions = createPermissions(
    { granted: () => ({ notifications }) },
    { request },
  );

  expect(await permissions.prompt("notifications")).toBe(expected);
  expect(request).toHaveBeenCalledWith("android.permission.POST_NOTIFICATIONS");
});

test("the app is in sight again when the shade closes", () => {
  const events = { change: nativeEvent(), focus: nativeEvent() };
  AppState.addEventListener.mockImplementation((name, listener) =>
    events[name][0](listener),
  );
  function emit(name, state) {
    AppState.currentState = state;
    events[name][1]();
  }
  const listener = jest.fn();
  const cancel = createDisplay({}).onVisibilityChange(listener);

  emit("focus", "active");
  emit("change", "background");
  cancel();
  emit("change", "active");
  emit("focus", "active");

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test("keys belong to the newest listener, and then go back to the one before", () => {
  const [onKey, emit] = nativeEvent();
  const takeKeys = jest.fn();
  const display = createDisplay({ onKey, takeKeys });
  const [slider, pad] = [jest.fn(), jest.fn()];
  const seven = { key: "7", action: "down" };
  const home = { key: "Home", action: "down" };

  const leaveSlider = display.onKey(["Home"], slider);
  const leavePad = display.onKey(["7"], pad);
  emit(seven);
  leavePad();
  emit(home);
  leaveSlider();

  expect(pad.mock.calls).toEqual([[seven]]);
  expect(slider.mock.calls).toEqual([[home]]);
  expect(takeKeys.mock.calls.flat()).toEqual([["Home"], ["7"], ["Home"], []]);
});

test("the log has what failed, and the stack if there is one", () => {
  const error = jest.fn();
  const cause = new Error("The disk is full");
  createLog({ error }).error("Could not store a pass", cause);
  createLog({ error }).error("Could not re-arm", undefined);
  expect(error.mock.calls.flat()).toEqual([
    `Could not store a pass\n${cause.stack}`,
    "Could not re-arm\nundefined",
  ]);
});
