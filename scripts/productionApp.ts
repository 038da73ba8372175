import {
  type Browser,
  chromium,
  type Locator,
  type Page,
} from "@playwright/test";
import type { Rolldown } from "vite";

import type { Alarm } from "#/models/Alarm";
import type { QrCode } from "#/models/QrCode";
import { FIRST_SETTINGS } from "#/models/Settings";

import { chromiumPath } from "./chromium";

interface Stored {
  alarms: Alarm[];
  qrCodes: QrCode[];
}

export interface ProductionApp {
  browser: Browser;
  chunks: Rolldown.OutputChunk[];
  newPage(): Promise<Page>;
  close(): Promise<void>;
}

/** Builds the dev phone for production, and serves it to a Chromium. */
export async function productionApp(): Promise<ProductionApp> {
  // A static import would have tsx rewrite Vite, and the code that it injects.
  const { build, preview } = await import("vite");
  const config = {
    configFile: "dev/vite.config.mts",
    logLevel: "warn",
  } as const;
  const { output } = (await build(config)) as Rolldown.RolldownOutput;
  const server = await preview({ ...config, preview: { port: 0 } });
  const browser = await chromium.launch({ executablePath: chromiumPath() });

  return {
    browser,
    chunks: output.filter((file) => file.type === "chunk"),
    newPage: () =>
      browser.newPage({
        baseURL: server.resolvedUrls?.local[0],
        viewport: { width: 390, height: 844 },
      }),
    async close() {
      await browser.close();
      await server.close();
    },
  };
}

/** Starts the app on a Sunday evening, on a phone that holds only this data. */
export async function start(page: Page, stored: Stored): Promise<void> {
  const settings = { ...FIRST_SETTINGS, onboardingDone: true };
  await page.route("/off", (route) => route.fulfill({ body: "" }), {
    times: 1,
  });
  await page.goto("/off");
  await page.evaluate(
    (entries) => {
      localStorage.clear();
      for (const [key, value] of entries)
        localStorage.setItem(key, JSON.stringify(value));
    },
    Object.entries({ settings, ...stored }),
  );
  await page.goto("/?now=2027-01-10T22:18:00Z&zone=Europe/Berlin&hours=24");
  await button(page, "Add alarm").waitFor();
}

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole("main").getByRole("button", { name, exact: true });
}

/** Lets time pass until the next alarm is due. */
export function ring(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { now, requests } = window.phone.state();
    const triggers = requests.filter(({ kind }) => kind === "main");
    window.phone.advance(
      Math.min(...triggers.map(({ atMillis }) => atMillis)) - now,
    );
  });
}
