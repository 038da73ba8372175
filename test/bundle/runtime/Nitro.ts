import { randomFillSync } from "node:crypto";

import { EMBEDDING_LENGTH } from "#/core/vision/embeddings";
import { DETECTOR, EMBEDDER, inputShapeOf } from "#/core/vision/models";

import { aFrame, chequered, outputsFor } from "../../fakes/vision";
import { type Engine, lenient } from "./Engine";
import type { ViewNode } from "./Fabric";

const PREVIEW = { width: 720, height: 1280 };

let pixels: Uint8Array | undefined;

/** What the back camera is pointed at. */
export interface Scene {
  codes?: { rawValue: string; format: string }[];
  /** What the detector finds, as `aBox` describes it. */
  boxes?: object[];
  /** To the embedder, each number is unlike every other. */
  thing?: number;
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
      TfliteModule: { createModel: (url: string) => this.model(url) },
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
        buffer: (pixels ??= aFrame(chequered).rgba).buffer.slice(
          0,
          width * height * 4,
        ),
      }),
      dispose() {},
    };
  }

  private model(url: string): object {
    const file = [DETECTOR, EMBEDDER].find(({ name }) => url.endsWith(name));
    const { dataType, side } = file;
    const inputBytes = side * side * 3 * (dataType === "uint8" ? 1 : 4);
    return {
      inputs: [{ dataType, shape: inputShapeOf(file) }],
      run: async ([input]) => {
        // As the library does, it ignores an input of the wrong length.
        const { boxes = [], thing = 0 } =
          input.byteLength === inputBytes ? this.scene : {};
        const outputs =
          file === DETECTOR
            ? outputsFor(boxes)
            : [new Float32Array(EMBEDDING_LENGTH).with(thing, 1)];
        return outputs.map(({ buffer }) => buffer);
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
