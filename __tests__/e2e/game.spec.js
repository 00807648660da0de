import { expect, test } from "@playwright/test";

import {
  createTouchscreen,
  getButton,
  getDigits,
  getHalf,
  getPresetRow,
  longPress,
  openPreview,
  startGame,
  tapGuarded,
} from "../../test/browser/preview";
import { buildAbsolute, buildJapanese } from "../../test/builders";

test("a game runs from main time through byo-yomi to a loss on time", async ({
  page,
}) => {
  await startGame(page, { black: buildJapanese(20_000, 2, 10_000) });

  await page.clock.runFor(26_000);
  await getHalf(page, "black").tap();
  await expect(getDigits(page, "black")).toHaveText("10.0");
  await page.clock.runFor(3000);
  await getHalf(page, "white").tap();
  await expect(getDigits(page, "white")).toHaveText("0:17");
  await page.clock.runFor(10_100);
  await expect(getHalf(page, "black")).toContainText("Last period");
  await page.clock.runFor(10_000);

  await expect(page.getByTestId("result-half-white")).toContainText(
    "White wins on time",
  );
});

test.describe("a long press on Resign (acceptance check 10)", () => {
  for (const durationMs of [500, 1400]) {
    test(`of ${durationMs} ms does nothing`, async ({ page }) => {
      await startGame(page);

      await longPress(page, "Resign", durationMs);
      await page.clock.runFor(2000);

      await expect(getButton(page, "Pause")).toBeVisible();
    });
  }

  test("of 1600 ms and a color end the game", async ({ page }) => {
    await startGame(page);

    await longPress(page, "Resign", 1600);
    await tapGuarded(page, "Black resigns");

    await expect(page.getByTestId("result-half-white")).toContainText(
      "White wins by resignation",
    );
  });
});

test.describe("with a finger resting on Black's half", () => {
  let touchscreen;

  async function tapWithSecondFinger(locator) {
    await touchscreen.startTouch(1, locator);
    await touchscreen.endTouch(1);
  }

  async function openResignDialog(page) {
    await touchscreen.startTouch(1, getButton(page, "Resign"));
    await page.clock.runFor(1600);
    await touchscreen.endTouch(1);
    await page.getByRole("dialog").waitFor();
    await page.clock.runFor(400);
  }

  test.beforeEach(async ({ page }) => {
    await startGame(page);
    touchscreen = await createTouchscreen(page);
    await page.clock.runFor(1000);
    await touchscreen.startTouch(0, getHalf(page, "black"));
    await expect(getHalf(page, "white")).toContainText("YOUR TURN");
    await page.clock.runFor(1000);
  });

  test("White can tap", async ({ page }) => {
    await tapWithSecondFinger(getHalf(page, "white"));

    await expect(getHalf(page, "black")).toContainText("YOUR TURN");
  });

  test("Black can tap again", async ({ page }) => {
    await tapWithSecondFinger(getHalf(page, "white"));
    await page.clock.runFor(1000);

    await tapWithSecondFinger(getDigits(page, "black"));

    await expect(getHalf(page, "black")).toContainText("2 moves");
  });

  test("Pause works", async ({ page }) => {
    await tapWithSecondFinger(getButton(page, "Pause"));

    await expect(getButton(page, "Tap to resume")).toBeVisible();
  });

  test("a resignation can be canceled", async ({ page }) => {
    await openResignDialog(page);

    await tapWithSecondFinger(getButton(page, "Cancel"));

    await expect(page.getByRole("dialog")).toBeHidden();
  });

  test("resigning works", async ({ page }) => {
    await openResignDialog(page);

    await tapWithSecondFinger(getButton(page, "White resigns"));

    await expect(page.getByTestId("result-half-black")).toContainText(
      "Black wins by resignation",
    );
  });
});

test("Reset and Resign stay where they are when the game is paused", async ({
  page,
}) => {
  await startGame(page);
  const getBoxes = () =>
    Promise.all(
      ["Reset", "Resign"].map((name) => getButton(page, name).boundingBox()),
    );
  const runningBoxes = await getBoxes();

  await getButton(page, "Pause").tap();
  await getButton(page, "Tap to resume").waitFor();

  expect(await getBoxes()).toEqual(runningBoxes);
});

test("a hidden page pauses the game until a tap (acceptance check 8)", async ({
  page,
}) => {
  const setVisibility = (value) =>
    page.evaluate((visibilityState) => {
      Object.defineProperty(document, "visibilityState", {
        value: visibilityState,
        configurable: true,
      });
      document.dispatchEvent(new Event("visibilitychange"));
    }, value);
  await startGame(page, { black: buildAbsolute(60_000) });
  await page.clock.runFor(2000);

  await setVisibility("hidden");
  await page.clock.runFor(30_000);
  await setVisibility("visible");
  await page.clock.runFor(5000);
  await expect(getDigits(page, "black")).toHaveText("0:58");

  await tapGuarded(page, "Tap to resume");
  await page.clock.runFor(1100);
  await expect(getDigits(page, "black")).toHaveText("0:57");
});

test("a reload offers to resume both clocks (acceptance check 9)", async ({
  page,
}) => {
  await startGame(page, { black: buildAbsolute(60_000) });
  await page.clock.runFor(3000);
  await getHalf(page, "black").tap();
  await page.clock.runFor(7000);

  await page.reload();
  await page.clock.resume();
  await getButton(page, "Resume").tap();

  await expect(getDigits(page, "black")).toHaveText("0:57");
  await expect(getDigits(page, "white")).toHaveText("0:53");
  await expect(getButton(page, "Tap to resume")).toBeVisible();
});

test.describe("in a desktop window", () => {
  test.use({
    viewport: { width: 1280, height: 900 },
    isMobile: false,
    hasTouch: false,
  });

  test("a mouse plays in a centered phone frame, without page errors", async ({
    page,
  }) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error));
    await openPreview(page);

    await getPresetRow(page, "Korea 40s").click();
    await getButton(page, "Start").click();
    await getHalf(page, "black").click();

    await expect(getHalf(page, "black")).toContainText("YOUR TURN");
    expect(await page.getByTestId("clock-screen").boundingBox()).toEqual({
      x: 445,
      y: 28,
      width: 390,
      height: 844,
    });
    expect(errors).toEqual([]);
  });
});
