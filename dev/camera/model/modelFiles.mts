import { readFileSync, statSync } from "node:fs";
import { createRequire } from "node:module";
import { basename, extname, resolve } from "node:path";

import type { Plugin } from "vite";

const RUNTIME = [
  "tfjs-core/dist/tf-core.min.js",
  "tfjs-backend-cpu/dist/tf-backend-cpu.min.js",
  "tfjs-tflite/dist/tf-tflite.min.js",
  "tfjs-tflite/dist/tflite_web_api_cc_simd.js",
  "tfjs-tflite/dist/tflite_web_api_cc_simd.wasm",
];

const CONTENT_TYPES: Record<string, string> = {
  ".js": "text/javascript",
  ".wasm": "application/wasm",
};

/** npm runs scripts in the project's root, wherever the path was typed. */
export function typedPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? "", path);
}

function filesFor(model: string): Map<string, string> {
  if (!statSync(model, { throwIfNoEntry: false })?.isFile())
    throw new Error(`ROUST_MODEL names ${model}, but there is no such file.`);
  if (readFileSync(model).toString("latin1", 4, 8) !== "TFL3")
    throw new Error(`ROUST_MODEL names ${model}, which is not a TFLite model.`);
  const require = createRequire(import.meta.url);
  return new Map([
    ["model/detector.tflite", model],
    // The runtime looks for its wasm beside the worker.
    ["model/detectorWorker.js", require.resolve("./detectorWorker.js")],
    ...RUNTIME.map((file): [string, string] => [
      `model/${basename(file)}`,
      require.resolve(`@tensorflow/${file}`),
    ]),
  ]);
}

/** Serves the detector that ROUST_MODEL names, and its runtime, under /model. */
export function modelFiles(): Plugin {
  const model = process.env.ROUST_MODEL;
  const files = model ? filesFor(typedPath(model)) : new Map<string, string>();
  return {
    name: "model-files",
    config: () => ({ define: { "import.meta.env.HAS_MODEL": Boolean(model) } }),
    configureServer({ middlewares }) {
      for (const [name, path] of files) {
        const type = CONTENT_TYPES[extname(name)] ?? "application/octet-stream";
        middlewares.use(`/${name}`, (_request, response) =>
          response.setHeader("Content-Type", type).end(readFileSync(path)),
        );
      }
    },
    generateBundle() {
      for (const [fileName, path] of files)
        this.emitFile({ type: "asset", fileName, source: readFileSync(path) });
    },
  };
}
