import type { Page } from "@playwright/test";

import { colors } from "#/ui/tokens";

import { sampleData } from "../dev/sampleData";
import { zoneNamed } from "../test/phone/zones";
import {
  button,
  type ProductionApp,
  productionApp,
  ring,
  start,
} from "./productionApp";

type Tour = (page: Page, shoot: () => Promise<void>) => Promise<void>;

const morning: Tour = async (page, shoot) => {
  await shoot();
  await ring(page);
  await shoot();
  await button(page, "Start quest").click();
  await button(page, "Hold to dismiss").hover();
  await page.mouse.down();
  await page.waitForTimeout(2600);
  await shoot();
  await button(page, "Submit").waitFor();
  await page.mouse.up();
  await button(page, "4").click();
  await shoot();
};

const evening: Tour = async (page, shoot) => {
  await button(page, /^06:30/).click();
  await shoot();
  await button(page, /^Schedule/).click();
  await shoot();
  await button(page, "Done").click();
  await button(page, "Close").click();
  await button(page, "Mornings").click();
  await page.mouse.move(0, 0);
  await shoot();
  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.mouse.move(0, 0);
  await shoot();
};

/** Saves the tour's screens side by side. */
async function photograph(
  app: ProductionApp,
  tour: Tour,
  path: string,
): Promise<void> {
  const page = await app.newPage();
  const screens: string[] = [];
  await start(page, sampleData("2027-01-10", zoneNamed("Europe/Berlin")));
  await tour(page, async () => {
    await page.waitForTimeout(500);
    const png = await page.screenshot({ style: "#panel { display: none }" });
    screens.push(`<img src="data:image/png;base64,${png.toString("base64")}">`);
  });

  await page.goto("about:blank");
  await page.setContent(`
    <style>
      body { display: flex; gap: 24px; width: max-content }
      img { border: 2px solid ${colors.track}; border-radius: 32px }
    </style>${screens.join("")}`);
  await page.locator("body").screenshot({ path, omitBackground: true });
}

void productionApp().then(async (app) => {
  await photograph(app, morning, "docs/morning.png");
  await photograph(app, evening, "docs/evening.png");
  await app.close();
});
