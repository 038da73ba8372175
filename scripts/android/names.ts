// Every class in the manifest, and every resource that is named, must exist.
import { existsSync } from "node:fs";

import { SOUND_IDS } from "#/models/Sound";

import { captures, fault, filesIn, KOTLIN, MAIN, read } from "./sources";

const MANIFEST = `${MAIN}/AndroidManifest.xml`;
const RESOURCE_FILE = /res\/([a-z]+)[^/]*\/(\w+)\./g;
const DECLARATIONS = [/<(string|color|style) name="(\w+)"/g, /@\+(id)\/(\w+)/g];
const USE = /(?:(?<![\w.])R\.|@)([a-z]+)[./](\w+)/g;

function resourcesIn(text: string, pattern: RegExp): string[] {
  return captures(text, pattern).map((groups) => groups.join("/"));
}

const xmlFiles = filesIn(MAIN, /\.xml$/);
const declared = new Set([
  ...filesIn(MAIN, /^res/).flatMap((path) => resourcesIn(path, RESOURCE_FILE)),
  ...xmlFiles.flatMap((path) =>
    DECLARATIONS.flatMap((pattern) => resourcesIn(read(path), pattern)),
  ),
]);

const named = new Set<string>();
for (const path of [...xmlFiles, ...filesIn(KOTLIN, /\.kt$/)]) {
  for (const resource of resourcesIn(read(path), USE)) {
    named.add(resource);
    if (!declared.has(resource)) fault(`${path}: no such resource ${resource}`);
  }
}

for (const id of SOUND_IDS) {
  if (!named.has(`raw/${id}`)) fault(`Kotlin cannot play the sound ${id}`);
}

const classes = captures(
  read(MANIFEST),
  /android:name="([.\w]*)\.(\w+)"/g,
).filter(([folder = ""]) => folder === "" || folder.startsWith("."));
for (const [folder = "", name] of classes) {
  const path = `${KOTLIN}${folder.replaceAll(".", "/")}/${name}.kt`;
  const declaration = new RegExp(
    `^package app.roust${folder}\n.*\nclass ${name}\\b`,
    "s",
  );
  if (!existsSync(path) || !declaration.test(read(path))) {
    fault(`${MANIFEST}: no such class ${folder}.${name}`);
  }
}

console.log(`${classes.length} manifest classes, ${named.size} resources`);
