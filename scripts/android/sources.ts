import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

export const MAIN = "android/app/src/main";
export const KOTLIN = `${MAIN}/java/app/roust`;

export function read(path: string): string {
  return readFileSync(path, "utf8");
}

export function filesIn(folder: string, name: RegExp): string[] {
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((path) => name.test(path))
    .map((path) => join(folder, path));
}

/** The groups of each match. */
export function captures(text: string, pattern: RegExp): string[][] {
  return [...text.matchAll(pattern)].map((match) => match.slice(1));
}

/** Fails the check, but lets it go on to list every fault. */
export function fault(message: string): void {
  console.error(message);
  process.exitCode = 1;
}
