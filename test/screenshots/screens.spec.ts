import { demoWorld } from "../../dev/world/demo";
import { test } from "../e2e/support/fixtures";
import { TOURS } from "../e2e/support/tours";

const SIZES = { small: [320, 568], phone: [390, 844], tablet: [820, 1180], sideways: [1180, 820] };

for (const [size, [width, height]] of Object.entries(SIZES)) {
  for (const colorScheme of ["dark", "light"]) {
    test.describe(`${size} ${colorScheme}`, () => {
      test.use({
        viewport: { width, height },
        colorScheme,
        withPanel: false,
        breaksNetwork: true,
        world: ({}, provide) => provide(demoWorld()),
      });

      for (const [name, tour] of Object.entries(TOURS)) {
        test(name, async ({ app, home, world, page }) => {
          await tour({ app, home, world }, async (screen, ...words) => {
            await app.sees(...words);
            await page.waitForTimeout(400);
            await page.screenshot({ path: `screenshots/${size}-${colorScheme}/${screen}.png` });
          });
        });
      }
    });
  }
}
