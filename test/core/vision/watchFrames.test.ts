import { labelFrame } from "#/core/vision/labelFrame";
import { watchFrames } from "#/core/vision/watchFrames";

import { aDetector, aFrame } from "../../fakes/vision";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const after = (ms, value) =>
  new Promise((resolve) => setTimeout(resolve, ms, value));
const failing = () => jest.fn().mockRejectedValue(new Error("No"));

function watch(parts = {}, detector = aDetector()) {
  const all = {
    periodMs: 1000,
    read: labelFrame,
    loadModel: async () => detector,
    takeFrame: jest.fn(async () => aFrame()),
    onRead: jest.fn(),
    onFailure: jest.fn(),
    ...parts,
  };
  return { ...all, detector, stop: watchFrames(all) };
}

test("labels one frame at once, then one a second", async () => {
  const { onRead } = watch();
  await pass(999);
  expect(onRead.mock.calls).toEqual([
    [[{ label: "Cup", confidence: expect.any(Number) }]],
  ]);
  await pass(1001);
  expect(onRead).toHaveBeenCalledTimes(3);
});

test("a slow frame delays the next one", async () => {
  const { takeFrame } = watch({
    takeFrame: jest.fn(() => after(2500, aFrame())),
  });
  await pass(2499);
  expect(takeFrame).toHaveBeenCalledTimes(1);
  await pass(1);
  expect(takeFrame).toHaveBeenCalledTimes(2);
});

test("stopping drops the frame in hand, and frees the model once", async () => {
  const { stop, detector, onRead, takeFrame } = watch({
    takeFrame: jest.fn(() => after(1500, aFrame())),
  });
  await pass(1200);
  stop();
  stop();
  await pass(5000);

  expect(takeFrame).toHaveBeenCalledTimes(1);
  expect(onRead).not.toHaveBeenCalled();
  expect(detector.release).toHaveBeenCalledTimes(1);
});

test("a model that arrives after the stop is freed unused", async () => {
  const detector = aDetector();
  const { stop, takeFrame } = watch({
    loadModel: () => after(300, detector),
  });
  stop();
  await pass(300);

  expect(takeFrame).not.toHaveBeenCalled();
  expect(detector.release).toHaveBeenCalledTimes(1);
});

test("a model that does not load, or does not run, fails once", async () => {
  const unloaded = watch({ loadModel: failing() });
  const crashed = watch({}, { ...aDetector(), run: failing() });
  await pass(3000);

  expect(unloaded.onFailure.mock.calls).toEqual([
    ["modelFailed", new Error("No")],
  ]);
  expect(crashed.onFailure.mock.calls).toEqual([
    ["modelFailed", new Error("No")],
  ]);
  expect(crashed.detector.release).toHaveBeenCalledTimes(1);
});

test("the camera fails after five missed frames in a row", async () => {
  let frames = 0;
  const { onFailure } = watch({
    takeFrame: async () => (++frames === 5 ? aFrame() : failing()()),
  });
  await pass(8999);
  expect(onFailure).not.toHaveBeenCalled();
  await pass(5000);
  expect(onFailure.mock.calls).toEqual([["cameraStalled", new Error("No")]]);
  expect(frames).toBe(10);
});

test("a model that never answers fails too", async () => {
  const { onFailure } = watch({ read: () => new Promise(() => {}) });
  await pass(14_999);
  expect(onFailure).not.toHaveBeenCalled();
  await pass(1);
  expect(onFailure.mock.calls).toEqual([["modelFailed", expect.any(Error)]]);
});
