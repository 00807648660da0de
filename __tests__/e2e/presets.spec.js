import { expect, test } from "@playwright/test";

import {
  createTouchscreen,
  getButton,
  getCenter,
  getPresetRow,
  openPreview,
} from "../../test/browser/preview";
import { buildPreset, buildPresets } from "../../test/builders";

const DRAG_STEP_COUNT = 10;

async function starKoreaAndTeach(page) {
  await page.clock.install();
  await openPreview(page, {
    stored: { presets: [buildPreset({ name: "Teach" })] },
  });
  await getButton(page, "Add Korea 40s to favorites").click();
  await getButton(page, "Add Teach to favorites").click();
  await expect.poll(() => isAbove(page, "Korea 40s", "Teach")).toBe(true);
  await page.clock.runFor(500);
}

async function isAbove(page, upperName, lowerName) {
  const [upper, lower] = await Promise.all(
    [upperName, lowerName].map((name) => getCenter(getPresetRow(page, name))),
  );
  return upper.y < lower.y;
}

/** `pointer` has `startTouch(locator)`, `moveTouch(point)` and `endTouch()`. */
async function dragTeachUp(page, pointer) {
  const start = await getCenter(getPresetRow(page, "Teach"));
  await pointer.startTouch(getPresetRow(page, "Teach"));
  await page.clock.runFor(600);
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    await pointer.moveTouch({ x: start.x, y: start.y - step * 8 });
    await page.clock.runFor(32);
  }
  await pointer.endTouch();
  await page.clock.runFor(600);
}

test("a touch drag reorders the favorites across a reload (acceptance check 12)", async ({
  page,
}) => {
  await starKoreaAndTeach(page);
  const touchscreen = await createTouchscreen(page);

  await dragTeachUp(page, {
    startTouch: (locator) => touchscreen.startTouch(0, locator),
    moveTouch: (point) => touchscreen.moveTouch(0, point),
    endTouch: () => touchscreen.endTouch(0),
  });
  expect(await isAbove(page, "Teach", "Korea 40s")).toBe(true);
  await page.reload();

  await expect(page.getByTestId("preset-row")).toContainText([
    "Teach",
    "Korea 40s",
    "East Asian",
  ]);
});

test.describe("with a mouse", () => {
  test.use({ isMobile: false, hasTouch: false });

  test("a drag reorders the favorites and opens none", async ({ page }) => {
    await starKoreaAndTeach(page);

    await dragTeachUp(page, {
      startTouch: (locator) => locator.hover().then(() => page.mouse.down()),
      moveTouch: ({ x, y }) => page.mouse.move(x, y),
      endTouch: () => page.mouse.up(),
    });

    await expect(page.getByText("Game setup")).toBeHidden();
    expect(await isAbove(page, "Teach", "Korea 40s")).toBe(true);
  });
});

test("the last of 500 presets scrolls clear of the floating button", async ({
  page,
}) => {
  await openPreview(page, { stored: { presets: buildPresets(500) } });
  const lastRow = getPresetRow(page, "Club night 1");

  await expect(async () => {
    await page
      .getByTestId("preset-list")
      .evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(lastRow).toBeInViewport({ ratio: 1, timeout: 50 });
  }).toPass({ intervals: [0] });

  await getButton(page, "Add Club night 1 to favorites").tap({ trial: true });
});

test("Save scrolls to the first error", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page);
  await getButton(page, "New custom").tap();
  await page.getByRole("switch", { name: "Same for both" }).tap();
  await page.getByLabel("White, Period, seconds").fill("2");
  await page.getByLabel("Name").fill("Teach");
  await page.getByLabel("Name").scrollIntoViewIfNeeded();

  await getButton(page, "Save").tap();

  await expect(page.getByText("Enter 5 seconds to 10 minutes")).toBeInViewport({
    ratio: 1,
  });
});
