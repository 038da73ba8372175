import AxeBuilder from "@axe-core/playwright";

import { expect, test } from "./phone";
import { AREAS, open } from "./screens";

// The smallest phone, where the most has to scroll.
test.use({ viewport: { width: 320, height: 568 } });

for (const { area, screens } of AREAS) {
  test(`axe finds nothing serious in ${area}`, async ({ phone, page }) => {
    test.slow();
    for (const screen of screens) {
      await open(phone, screen);
      const { violations } = await new AxeBuilder({ page })
        .include("main")
        .options({ resultTypes: ["violations"] })
        .setLegacyMode()
        .analyze();
      const serious = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect.soft(serious, screen.words).toEqual([]);
    }
  });
}
