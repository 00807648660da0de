import { expect, test } from "@playwright/test";

import { LANGUAGES } from "../../src/models/Language";
import { findLayoutFaults } from "../../test/browser/layoutFaults";
import { openScene } from "../../test/browser/openScene";
import { getButton, getDigits } from "../../test/browser/preview";
import { SCENES } from "../../test/browser/scenes";

const MIN_TOUCH_SIZE = 48;

test.use({ viewport: { width: 320, height: 568 } });

for (const language of LANGUAGES) {
  for (const sceneName of [
    "clock-longest-main",
    "clock-longest-overtime",
    "clock-longest-paused",
  ]) {
    test(`${sceneName} fits at 200% text in ${language}`, async ({ page }) => {
      await openScene(page, SCENES[sceneName], { language, fontScale: 2 });

      expect(await findLayoutFaults(page)).toEqual([]);
    });
  }
}

for (const sceneName of [
  "home-in-use",
  "setup",
  "editor-fischer",
  "clock-paused",
  "clock-adjust",
  "settings",
]) {
  test(`every control of ${sceneName} is at least 48 dp`, async ({ page }) => {
    await openScene(page, SCENES[sceneName], {});

    const controls = ["button", "radio", "switch", "textbox"]
      .map((role) => page.getByRole(role))
      .reduce((all, locator) => all.or(locator));
    const smallLabels = await controls.evaluateAll(
      (elements, minSize) =>
        elements
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(({ ariaLabel }) => ariaLabel),
      MIN_TOUCH_SIZE,
    );

    expect(smallLabels).toEqual([]);
  });
}

test("Adjust is usable in the height that a keyboard leaves", async ({
  page,
}) => {
  await openScene(page, SCENES["clock-adjust"], {});
  await page.setViewportSize({ width: 320, height: 300 });

  await page.getByLabel("White, Time, minutes").fill("5");
  await expect(page.getByLabel("White, Time, minutes")).toBeInViewport();
  await getButton(page, "Apply").tap();

  await expect(getDigits(page, "white")).toHaveText("5:07");
});
