import { act, render } from "@testing-library/react-native";
import { useImperativeHandle } from "react";
import { AppState } from "react-native";
import { loadTensorflowModel } from "react-native-fast-tflite";
import { Camera } from "react-native-vision-camera";
import { useBarcodeScannerOutput } from "react-native-vision-camera-barcode-scanner";

import { CodeScanner } from "#/core/device/android/camera/CodeScanner";
import {
  ObjectLabeller,
  ThingReader,
} from "#/core/device/android/camera/ModelCamera";
import { onDemand } from "#/core/device/android/camera/onDemand";
import { takePixels } from "#/core/device/android/camera/takePixels";

import { aBox, aFrame, chequered, outputsFor } from "../../../fakes/vision";

jest.mock("react-native-vision-camera", () => ({ Camera: jest.fn() }));
jest.mock("react-native-fast-tflite", () => ({
  loadTensorflowModel: jest.fn(),
}));
jest.mock("react-native-vision-camera-barcode-scanner", () => ({
  useBarcodeScannerOutput: jest.fn(),
}));
jest.useFakeTimers();

const modelUrl = async (name) => `file:///${name}`;
const native = () => Camera.mock.lastCall[0];
const scanner = () => useBarcodeScannerOutput.mock.lastCall[0];
const startPreview = () => act(async () => native().onPreviewStarted());

/** A preview of 900 by 1101 pixels, on a phone with no flash. */
function aPreview(pixelFormat = "RGBA") {
  const dispose = jest.fn();
  const pixels = { buffer: aFrame(chequered).rgba.buffer, pixelFormat };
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

const EMBEDDER = {
  inputs: [{ dataType: "float32", shape: [1, 224, 224, 3] }],
  run: jest.fn(async () => [new Float32Array(1024).fill(2).buffer]),
};

function show(View, modelParts = {}) {
  const preview = aPreview();
  const model = {
    inputs: [{ dataType: "uint8", shape: [1, 300, 300, 3] }],
    run: async () => outputsFor([aBox()]).map(({ buffer }) => buffer),
    dispose: jest.fn(),
    ...modelParts,
  };
  loadTensorflowModel.mockResolvedValue(model);
  Camera.mockImplementation(function NativeCamera({ ref }) {
    useImperativeHandle(ref, () => preview);
    return null;
  });
  AppState.currentState = "active";
  const events = {
    onFrame: jest.fn(),
    onFailure: jest.fn(),
    onScan: jest.fn(),
    onLook: jest.fn(),
    onLabels: jest.fn(),
  };
  const { unmount } = render(
    <View
      torch
      periodMs={1000}
      quarterTurns={0}
      modelUrl={modelUrl}
      {...events}
    />,
  );
  return { ...events, preview, model, unmount };
}

test("fails on a camera error but not on a torch error", async () => {
  const { onFailure, preview } = show(CodeScanner);

  await startPreview();
  expect(preview.controller.setTorchMode.mock.calls).toEqual([["on"]]);
  expect(onFailure).not.toHaveBeenCalled();

  native().onError(new Error("Camera is disabled"));
  expect(onFailure).toHaveBeenCalledWith("cameraFailed", expect.any(Error));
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

test("scans for every format, and reports each frame that it could read", () => {
  const { onFrame, onScan, onFailure } = show(CodeScanner);
  expect(scanner().barcodeFormats).toEqual(["all-formats"]);

  scanner().onError(new Error("Image is already closed"));
  scanner().onBarcodeScanned([]);
  scanner().onBarcodeScanned([
    { rawValue: "96385074", format: "ean-8" },
    { rawValue: undefined, format: "qr-code" },
  ]);

  expect(onFrame).toHaveBeenCalledTimes(2);
  expect(onScan.mock.calls.flat()).toEqual([
    [
      { payload: "96385074", format: "ean-8" },
      { payload: "", format: "qr-code" },
    ],
  ]);
  expect(onFailure).not.toHaveBeenCalled();
});

test("takes no snapshot of a frozen preview for a new frame", async () => {
  useBarcodeScannerOutput.mockReturnValue("the scanner's output");
  const { onFrame, onLabels } = show(ObjectLabeller);
  await startPreview();
  expect(onLabels).toHaveBeenCalled();
  expect(onFrame).not.toHaveBeenCalled();

  expect(native().outputs).toEqual(["the scanner's output"]);
  scanner().onBarcodeScanned([]);
  scanner().onError(new Error("The scanner is broken, but the camera is not"));
  expect(onFrame).toHaveBeenCalledTimes(2);
});

test("gives the embedder floats of the length that it takes", async () => {
  const { onLook } = show(ThingReader, EMBEDDER);
  await startPreview();

  expect(loadTensorflowModel.mock.lastCall[0].url).toBe(
    "file:///embedder.tflite",
  );
  expect(EMBEDDER.run.mock.lastCall[0][0].byteLength).toBe(224 * 224 * 3 * 4);
  expect(onLook.mock.lastCall[0].embeddings).toHaveLength(2);
});

test("labels the middle of the preview, and frees the images and the model", async () => {
  const { onLabels, preview, model, unmount } = show(ObjectLabeller);
  await startPreview();
  await act(async () => unmount());

  expect(loadTensorflowModel).toHaveBeenLastCalledWith(
    { url: "file:///detector.tflite" },
    [],
  );
  expect(onLabels.mock.lastCall[0]).toMatchObject([{ label: "Cup" }]);
  expect(preview.snapshot.cropAsync).toHaveBeenCalledWith(0, 100, 900, 1000);
  expect(preview.snapshot.dispose).toHaveBeenCalledTimes(3);
  expect(model.dispose).toHaveBeenCalledTimes(1);
});

test("refuses a model with another input", async () => {
  const { onFailure, model } = show(ObjectLabeller, EMBEDDER);
  await startPreview();

  expect(onFailure).toHaveBeenCalledWith("modelFailed", expect.any(Error));
  expect(model.dispose).toHaveBeenCalledTimes(1);
});

test("refuses another channel order, and still frees the images", async () => {
  const preview = aPreview("ABGR");
  await expect(takePixels(preview)).rejects.toThrow("ABGR");
  expect(preview.snapshot.dispose).toHaveBeenCalledTimes(3);
});

test("loads a view only when it is shown, and fails the camera if that throws", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation();
  const load = jest.fn().mockRejectedValue(new Error("No native module"));
  const View = onDemand(load);
  expect(load).not.toHaveBeenCalled();

  const { onFailure } = show(View);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(onFailure).toHaveBeenCalledWith("cameraFailed", expect.any(Error));
  logged.mockRestore();
});
