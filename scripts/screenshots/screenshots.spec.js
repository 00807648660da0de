import { expect, test } from "@playwright/test";

import { findLayoutFaults } from "../../test/browser/layoutFaults";
import { openScene } from "../../test/browser/openScene";
import { SCENES } from "../../test/browser/scenes";

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };

/** Each palette, size and language appears at both text sizes or in its hardest combination. */
const VARIANTS = {
  kaya: { viewport: PHONE },
  slate: { viewport: PHONE, palette: "slate", language: "ko" },
  washi: { viewport: PHONE, palette: "washi", language: "ja" },
  tournament: { viewport: PHONE, palette: "tournament", language: "zh" },
  "high-contrast": { viewport: PHONE, palette: "highContrast" },
  "large-text": { viewport: PHONE, fontScale: 2 },
  small: { viewport: SMALL_PHONE },
  "small-ja": { viewport: SMALL_PHONE, language: "ja" },
  "small-large-text-en": { viewport: SMALL_PHONE, fontScale: 2 },
  "small-large-text-ja": {
    viewport: SMALL_PHONE,
    fontScale: 2,
    language: "ja",
  },
  "small-large-text-ko": {
    viewport: SMALL_PHONE,
    fontScale: 2,
    language: "ko",
  },
  "small-large-text-zh": {
    viewport: SMALL_PHONE,
    fontScale: 2,
    language: "zh",
  },
  "tablet-portrait": { viewport: TABLET, palette: "washi" },
  "tablet-landscape": {
    viewport: { width: 1180, height: 820 },
    palette: "slate",
    fontScale: 2,
  },
  "split-screen": {
    viewport: { width: 390, height: 400 },
    palette: "tournament",
  },
};

for (const [variantName, { viewport, ...options }] of Object.entries(
  VARIANTS,
)) {
  test.describe(() => {
    test.use({ viewport });

    for (const [sceneName, scene] of Object.entries(SCENES)) {
      test(`${variantName}/${sceneName}`, async ({ page }) => {
        await openScene(page, scene, options);
        await page.screenshot({
          path: `build/screenshots/${variantName}/${sceneName}.png`,
        });

        expect(await findLayoutFaults(page)).toEqual([]);
      });
    }
  });
}
