// Lists what ships in the app, for the Licences screen. Each licence in use
// needs its terms in licence-data/, so a new kind stops the script.
import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { promisify } from "node:util";

import { init, type ModuleInfo } from "license-checker-rseidelsohn";

import { dependencies } from "../package.json";
import { OUTSIDE_NPM, type Work } from "./licence-data/outsideNpm";

const OUTPUT = "src/features/settings/licences.json";
const BUILD = "build/licences";
const PACKAGE_FOLDER = /.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;
const COPYRIGHT_LINE = /^\s*Copyright (?!and ).+/gm;

const read = (path: string): string => readFileSync(path, "utf8");

/** npm counts React Native's build tools as dependencies, so ask the bundle. */
function bundledFolders(): string[] {
  mkdirSync(BUILD, { recursive: true });
  execFileSync(
    process.execPath,
    [
      "node_modules/react-native/cli.js",
      "bundle",
      "--platform=android",
      "--dev=false",
      "--minify=false",
      "--entry-file=index.js",
      `--bundle-output=${BUILD}/app.js`,
      `--sourcemap-output=${BUILD}/app.map`,
    ],
    { stdio: "inherit" },
  );
  const sources: string[] = JSON.parse(read(`${BUILD}/app.map`)).sources;
  return sources.flatMap((path) => path.match(PACKAGE_FOLDER)?.[0] ?? []);
}

async function shippedPackages(): Promise<Work[]> {
  // A dependency's native code is linked even if nothing imports it.
  const linked = Object.keys(dependencies).map(
    (name) => `node_modules/${name}`,
  );
  const shipped = [...new Set([...bundledFolders(), ...linked])]
    .map((folder) => JSON.parse(read(`${folder}/package.json`)))
    .map(({ name, version }) => `${name}@${version}`);
  const installed = await promisify(init)({
    start: ".",
    customFormat: { name: "", licenseText: "" },
  });
  return Object.entries(installed)
    .filter(([id]) => shipped.includes(id))
    .map(([, info]) => [
      String(info.name),
      String(info.licenses),
      credit(info),
    ]);
}

function credit({ licenseText, publisher, repository }: ModuleInfo): string {
  const lines = licenseText?.match(COPYRIGHT_LINE);
  if (lines) return lines.map((line) => line.trim()).join("\n");
  return publisher ? `By ${publisher}` : `From ${repository}`;
}

/** One line to a paragraph, so that the phone can wrap it. */
function termsOf(licence: string): string {
  return read(`scripts/licence-data/${licence}.txt`)
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
    .join("\n\n");
}

/** Two versions of a package share an entry, which keeps the lines of both. */
function creditsOf(works: Work[]): Record<string, string> {
  const credits: Record<string, string> = {};
  for (const [name, , line] of works) {
    credits[name] = [...new Set([credits[name] ?? line, line])].join("\n");
  }
  return credits;
}

void shippedPackages().then((packages) => {
  const works = [...OUTSIDE_NPM, ...packages];
  const licences = [...new Set(works.map(([, licence]) => licence))];
  const groups = licences.sort().map((licence) => ({
    licence,
    terms: termsOf(licence),
    credits: creditsOf(works.filter((work) => work[1] === licence)),
  }));
  writeFileSync(OUTPUT, `${JSON.stringify(groups, null, 2)}\n`);
});
