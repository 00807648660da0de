import { createI18n } from "../../src/core/i18n/createI18n";
import { openPreview } from "./preview";

const ANIMATION_MS = 400;

/** Headless Chromium has no voices, whereas a phone usually has all four. */
function addVoices() {
  speechSynthesis.getVoices = () =>
    ["en", "ja", "ko", "zh"].map((lang) => ({ lang, localService: true }));
}

/** Drives the preview to `scene`. `palette` is a theme name or "highContrast". */
export async function openScene(
  page,
  scene,
  { palette = "kaya", language = "en", fontScale = 1 },
) {
  const { stored, rawValues, initScript, steps = [] } = scene;
  const settings = {
    appLanguage: language,
    ...(palette === "highContrast"
      ? { highContrast: true }
      : { theme: palette }),
  };
  await page.clock.install();
  await page.addInitScript(addVoices);
  if (initScript) {
    await page.addInitScript(initScript);
  }
  await openPreview(page, {
    stored: { ...stored, settings },
    rawValues,
    fontScale,
  });
  await page.getByRole("button").first().waitFor();
  const { t } = createI18n(language);
  for (const step of steps) {
    await step(page, t);
  }
  await page.evaluate(() => document.fonts.ready);
  await page.clock.runFor(ANIMATION_MS);
}
