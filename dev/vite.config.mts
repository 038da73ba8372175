import { fileURLToPath } from "node:url";

import { transformAsync } from "@babel/core";
import { defineConfig, type Plugin } from "vite";

import sourceAlias from "../scripts/sourceAlias.js";
import { modelFiles } from "./camera/model/modelFiles.mts";

const projectPath = (path: string): string =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

// Libraries ship browser variants of their own files. The app has none.
const extensions = [".tsx", ".ts", ".mjs", ".js", ".jsx", ".json"]
  .flatMap((extension) => [`.web${extension}`, extension])
  .sort((a, b) => Number(b.startsWith(".web")) - Number(a.startsWith(".web")));

const moduleTypes = { ".js": "jsx" } as const;

/** Reanimated needs its Babel plugin wherever animations are written. */
const worklets: Plugin = {
  name: "worklets",
  enforce: "pre",
  transform: {
    filter: {
      id: {
        include: /\.[jt]sx?$/,
        exclude:
          /node_modules\/(?!react-native-(reanimated|worklets|gesture-handler)\/)/,
      },
      code: /worklet|reanimated|gesture-handler/i,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith(".ts")
            ? ["typescript"]
            : ["typescript", "jsx"],
        },
        plugins: [
          ["react-native-worklets/plugin", { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    global: "globalThis",
    __DEV__: JSON.stringify(mode === "development"),
  };
  return {
    root: projectPath("dev"),
    plugins: [worklets, modelFiles()],
    define,
    resolve: {
      extensions,
      alias: [
        { find: "react-native", replacement: "react-native-web" },
        {
          find: new RegExp(sourceAlias.pattern),
          replacement: sourceAlias.target,
        },
      ],
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [worklets],
        resolve: { extensions },
        transform: { define },
        moduleTypes,
      },
    },
    build: {
      outDir: projectPath("build/web"),
      emptyOutDir: true,
      chunkSizeWarningLimit: 3000,
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false, bundlerTimings: false },
        // The benchmarks count renders by component name.
        output: { keepNames: true },
      },
    },
  };
});
