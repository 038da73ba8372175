import { act, render } from "@testing-library/react-native";
import { useImperativeHandle } from "react";
import { AppState } from "react-native";
import { loadTensorflowModel } from "react-native-fast-tflite";
import { Camera } from "react-native-vision-camera";
import { useBarcodeScannerOutput } from "react-native-vision-camera-barcode-scanner";

import { CodeScanner } from "#/core/device/android/camera/CodeScanner";
import { objectLabellerOver } from "#/core/device/android/camera/ObjectLabeller";
import { onDemand } from "#/core/device/android/camera/onDemand";
import { takeFrame } from "#/core/device/android/camera/takeFrame";

import { aBox, aFrame, outputsFor } from "../../../fakes/vision";

jest.mock("react-native-vision-camera", () => ({ Camera: jest.fn() }));
jest.mock("react-native-fast-tflite", () => ({
  loadTensorflowModel: jest.fn(),
}));
jest.mock("react-native-vision-camera-barcode-scanner", () => ({
  useBarcodeScannerOutput: jest.fn(),
}));
jest.useFakeTimers();

const ObjectLabeller = objectLabellerOver(async () => "file:///detector");
const native = () => Camera.mock.lastCall[0];
const scanner = () => useBarcodeScannerOutput.mock.lastCall[0];
const startPreview = () => act(async () => native().onPreviewStarted());

/** A preview of 900 by 1101 pixels, on a phone with no flash. */
function aPreview(pixelFormat = "RGBA") {
  const dispose = jest.fn();
  const pixels = { buffer: aFrame().buffer, pixelFormat };
  const scaled = { dispose, toRawPixelDataAsync: async () => pixels };
  const cropAsync = jest.fn(async () => ({
    dispose,
    resizeAsync: async () => scaled,
  }));
  const snapshot = { width: 900, height: 1101, dispose, cropAsync };
  const setTorchMode = jest.fn().mockRejectedValue(new Error("No flash unit"));
  return {
    snapshot,
    takeSnapshot: async () => snapshot,
    controller: { setTorchMode },
  };
}

function show(View, shape = [1, 300, 300, 3]) {
  const preview = aPreview();
  const model = {
    inputs: [{ dataType: "uint8", shape }],
    run: async () => outputsFor([aBox()]).map(({ buffer }) => buffer),
    dispose: jest.fn(),
  };
  loadTensorflowModel.mockResolvedValue(model);
  Camera.mockImplementation(function NativeCamera({ ref }) {
    useImperativeHandle(ref, () => preview);
    return null;
  });
  AppState.currentState = "active";
  const events = {
    onOpen: jest.fn(),
    onFailure: jest.fn(),
    onCodes: jest.fn(),
    onLabels: jest.fn(),
  };
  const { unmount } = render(<View torch {...events} />);
  return { ...events, preview, model, unmount };
}

test("opens with the preview, and fails on a camera error but not on a torch error", async () => {
  const { onOpen, onFailure, preview } = show(CodeScanner);
  expect(onOpen).not.toHaveBeenCalled();

  await startPreview();
  expect(onOpen).toHaveBeenCalled();
  expect(preview.controller.setTorchMode.mock.calls).toEqual([["on"]]);
  expect(onFailure).not.toHaveBeenCalled();

  native().onError(new Error("Camera is disabled"));
  expect(onFailure).toHaveBeenCalledWith("cameraFailed");
});

test("lets go of the camera and the model in the background", async () => {
  const { model } = show(ObjectLabeller);
  await startPreview();
  expect(native().isActive).toBe(true);

  AppState.currentState = "background";
  await act(async () => AppState.addEventListener.mock.lastCall[1]());

  expect(native().isActive).toBe(false);
  expect(model.dispose).toHaveBeenCalledTimes(1);
});

test("reports only frames with codes, and outlives a few bad frames", () => {
  const { onCodes, onFailure } = show(CodeScanner);
  const failFrames = (count) =>
    Array.from({ length: count }, scanner().onError);

  failFrames(9);
  scanner().onBarcodeScanned([]);
  scanner().onBarcodeScanned([{ rawValue: "wq:1" }, { rawValue: undefined }]);
  failFrames(9);
  expect(onCodes.mock.calls).toEqual([[["wq:1", ""]]]);
  expect(onFailure).not.toHaveBeenCalled();

  failFrames(1);
  expect(onFailure).toHaveBeenCalledWith("cameraFailed");
});

test("labels the middle of the preview, and frees the images and the model", async () => {
  const { onLabels, preview, model, unmount } = show(ObjectLabeller);
  await startPreview();
  await act(async () => unmount());

  expect(loadTensorflowModel).toHaveBeenLastCalledWith(
    { url: "file:///detector" },
    [],
  );
  expect(onLabels.mock.lastCall[0]).toMatchObject([{ label: "Cup" }]);
  expect(preview.snapshot.cropAsync).toHaveBeenCalledWith(0, 100, 900, 1000);
  expect(preview.snapshot.dispose).toHaveBeenCalledTimes(3);
  expect(model.dispose).toHaveBeenCalledTimes(1);
});

test("refuses a model with another input", async () => {
  const { onFailure, model } = show(ObjectLabeller, [1, 224, 224, 3]);
  await startPreview();

  expect(onFailure).toHaveBeenCalledWith("modelFailed");
  expect(model.dispose).toHaveBeenCalledTimes(1);
});

test("refuses another channel order, and still frees the images", async () => {
  const preview = aPreview("ABGR");
  await expect(takeFrame(preview)).rejects.toThrow("ABGR");
  expect(preview.snapshot.dispose).toHaveBeenCalledTimes(3);
});

test("loads a view only when it is shown, and fails the camera if that throws", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation();
  const load = jest.fn().mockRejectedValue(new Error("No native module"));
  const View = onDemand(load);
  expect(load).not.toHaveBeenCalled();

  const { onFailure } = show(View);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(onFailure).toHaveBeenCalledWith("cameraFailed");
  logged.mockRestore();
});
