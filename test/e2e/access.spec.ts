import AxeBuilder from "@axe-core/playwright";
import { demoWorld } from "../../dev/world/demo";
import { expect, test } from "./support/fixtures";
import { TOURS } from "./support/tours";

test.use({
  viewport: { width: 320, height: 844 },
  withPanel: false,
  breaksNetwork: true,
  world: ({}, provide) => provide(demoWorld()),
});

/** Controls too small for a thumb, and words that run off the side of the screen. */
function layoutFaults() {
  const shown = (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]");
  const small = [
    ...document.querySelectorAll("[role=button],[role=tab],[role=radio],[role=checkbox]"),
  ].filter((control) => {
    const { width, height } = control.getBoundingClientRect();
    return Math.min(width, height) < 43;
  });
  const clipped = [...document.querySelectorAll("[dir=auto]")].filter(
    (text) => text.getBoundingClientRect().right > innerWidth + 1,
  );
  return [...small, ...clipped]
    .filter(shown)
    .map((element) => element.ariaLabel ?? element.textContent);
}

for (const [name, tour] of Object.entries(TOURS)) {
  test(`every screen is accessible and fits 320 points: ${name}`, async ({
    app,
    home,
    world,
    page,
  }) => {
    await tour({ app, home, world }, async (screen, ...words) => {
      await app.sees(...words);
      // Colours are judged once a sheet has faded in.
      if (await page.getByRole("dialog").count()) await page.waitForTimeout(500);
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ["violations"] })
        .analyze();
      const grave = violations.filter(
        ({ impact }) => impact === "serious" || impact === "critical",
      );
      expect
        .soft(
          grave.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`),
          screen,
        )
        .toEqual([]);
      expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
    });
  });
}
