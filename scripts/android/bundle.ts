// The release bundle must hold no stand-in, fake or tool, and stay small.
import { statSync } from "node:fs";
import { relative } from "node:path";

import { fault, read } from "./sources";

const MAX_BYTES = 5_000_000;

const bundle = process.argv[2];
const { sources } = JSON.parse(read(`${bundle}.map`)) as { sources: string[] };
const paths = sources.map((source) => relative(".", source));

if (!paths.includes("src/app/startRoust.ts")) fault("The bundle lacks the app");
for (const path of paths) {
  if (/^(dev|test|bench|scripts)\//.test(path))
    fault(`The bundle holds ${path}`);
}

const bytes = statSync(`${bundle}.hbc`).size;
console.log(
  `${paths.length} modules, ${(bytes / 1e6).toFixed(2)} MB of bytecode`,
);
if (bytes > MAX_BYTES) fault(`The bytecode is over ${MAX_BYTES / 1e6} MB`);
