import { randomFillSync } from "node:crypto";

import { INPUT_SHAPE } from "#/core/vision/Detector";

import { outputsFor } from "../../fakes/vision";
import { type Engine, lenient } from "./Engine";
import type { ViewNode } from "./Fabric";

const PREVIEW = { width: 720, height: 1280 };

/** What the back camera is pointed at. */
export interface Scene {
  codes?: { rawValue: string; format: string }[];
  /** What the detector finds, as `aBox` describes it. */
  boxes?: object[];
}

/** The hybrid objects behind the camera, the scanner, the models and random bytes. */
export class Nitro {
  scene: Scene = {};
  isCameraRunning = false;
  private outputs = [];
  private previews: ViewNode[] = [];

  constructor(private readonly engine: Engine) {
    const objects = {
      AssetLoader: { loadAsset: async (url: string) => url },
      BarcodeScannerFactory: {
        createBarcodeScannerOutput: (scanner) => ({ scanner }),
      },
      CameraFactory: {
        createCameraSession: async () => this.session(),
        createDeviceFactory: async () => hybrid({ cameraDevices: [] }),
        createOrientationManager: () => hybrid({ currentOrientation: "up" }),
        createPreviewOutput: () => ({}),
      },
      Random: {
        randomFillSync: (buffer: ArrayBuffer, offset: number, size: number) =>
          randomFillSync(new Uint8Array(buffer), offset, size),
      },
      TfliteModule: { createModel: () => this.detector() },
    };
    engine.global.NitroModulesProxy = {
      version: require("react-native-nitro-modules/package.json").version,
      createHybridObject: (name: string) => objects[name] ?? {},
    };
  }

  mount(view: ViewNode): void {
    if (view.name !== "PreviewView") return;
    this.previews.push(view);
    // Nitro passes each function in a box, as `f`.
    view.props.hybridRef.f({ takeSnapshot: async () => this.image(PREVIEW) });
  }

  /** The camera's next frame. */
  expose(): void {
    if (!this.isCameraRunning) return;
    this.engine.guard(() => {
      this.previews
        .splice(0)
        .forEach(({ props }) => props.onPreviewStarted.f());
      for (const { scanner } of this.outputs.filter((it) => it.scanner)) {
        const read = (this.scene.codes ?? []).filter(({ format }) =>
          scanner.barcodeFormats.some((it) =>
            [format, "all-formats"].includes(it),
          ),
        );
        scanner.onBarcodeScanned(this.engine.copyIn(read));
      }
    });
  }

  private session(): object {
    return hybrid({
      configure: async ([connection]) => {
        this.outputs = connection?.outputs.map(({ output }) => output) ?? [];
        return [hybrid({ async configure() {}, async setTorchMode() {} })];
      },
      start: async () => (this.isCameraRunning = true),
      stop: async () => (this.isCameraRunning = false),
    });
  }

  private image({ width, height }): object {
    return {
      width,
      height,
      cropAsync: async (left, top, right, bottom) =>
        this.image({ width: right - left, height: bottom - top }),
      resizeAsync: async (across, down) =>
        this.image({ width: across, height: down }),
      toRawPixelDataAsync: async () => ({
        pixelFormat: "RGBA",
        buffer: new Uint8Array(width * height * 4).fill(255).buffer,
      }),
      dispose() {},
    };
  }

  private detector(): object {
    const inputBytes = INPUT_SHAPE.reduce((product, side) => product * side);
    return {
      inputs: [{ dataType: "uint8", shape: INPUT_SHAPE }],
      run: async ([input]) => {
        // As the library does, it ignores an input of the wrong length.
        const boxes = input.byteLength === inputBytes ? this.scene.boxes : [];
        return outputsFor(boxes ?? []).map(({ buffer }) => buffer);
      },
      dispose() {},
    };
  }
}

/** An object that takes any listener, and never calls it. */
function hybrid(known: object): object {
  const subscribe = () => ({ remove() {} });
  return new Proxy(lenient(known), {
    get: (target, name) =>
      /^add\w+Listener$/.test(String(name)) ? subscribe : target[name],
  });
}
