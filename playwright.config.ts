import { defineConfig } from "@playwright/test";

import { chromiumPath } from "./scripts/chromium";

const PORT = 4517;
const VITE = "vite --config dev/vite.config.mts";

export default defineConfig({
  testDir: "test/e2e",
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    baseURL: process.env.ROUST_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // On a busy machine, a rising sheet moves between a press and its release.
    reducedMotion: "reduce",
    launchOptions: { executablePath: chromiumPath() },
  },
  // Without ROUST_URL, the tests get a production build of their own.
  webServer: process.env.ROUST_URL
    ? undefined
    : {
        command: `${VITE} build && ${VITE} preview --port ${PORT} --strictPort`,
        port: PORT,
        timeout: 180_000,
      },
});
