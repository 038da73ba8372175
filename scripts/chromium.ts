import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** The browser that tests, benchmarks and screenshots run in. */
export function chromiumPath(): string {
  const path =
    process.env.CHROMIUM ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error("Install Chromium, or set CHROMIUM to its path.");
  return path;
}
