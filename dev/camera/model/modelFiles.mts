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

/** The file that an environment variable names, if it is set. */
function modelIn(variable: string): string | undefined {
  const typed = process.env[variable];
  if (!typed) return;
  const path = typedPath(typed);
  if (!statSync(path, { throwIfNoEntry: false })?.isFile())
    throw new Error(`${variable} names ${path}, but there is no such file.`);
  if (readFileSync(path).toString("latin1", 4, 8) !== "TFL3")
    throw new Error(`${variable} names ${path}, which is not a TFLite model.`);
  return path;
}

function runtimeFiles(): string[] {
  const require = createRequire(import.meta.url);
  return [
    require.resolve("./modelWorker.js"),
    ...RUNTIME.map((file) => require.resolve(`@tensorflow/${file}`)),
  ];
}

/** Serves the models that ROUST_MODEL and ROUST_EMBEDDER name, and their runtime, under /model. */
export function modelFiles(): Plugin {
  const [detector, embedder] = ["ROUST_MODEL", "ROUST_EMBEDDER"].map(modelIn);
  const files = new Map<string, string>();
  if (detector) files.set("model/detector.tflite", detector);
  if (embedder) files.set("model/embedder.tflite", embedder);
  // The runtime looks for its wasm beside the worker.
  if (files.size > 0)
    for (const path of runtimeFiles())
      files.set(`model/${basename(path)}`, path);

  const define = {
    "import.meta.env.HAS_DETECTOR": Boolean(detector),
    "import.meta.env.HAS_EMBEDDER": Boolean(embedder),
  };
  return {
    name: "model-files",
    config: () => ({ define }),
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
