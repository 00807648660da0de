import { buildPreset, buildStoredValues } from "../builders";
import { TOUCH_GUARD_MS } from "../constants";

/** Opens the preview. `stored` is written once, so that a reload finds what the app left. */
export async function openPreview(
  page,
  { stored = {}, rawValues = {}, fontScale = 1 } = {},
) {
  await page.addInitScript(
    (values) => {
      if (window.name !== "seeded") {
        window.name = "seeded";
        Object.assign(localStorage, values);
      }
    },
    { ...buildStoredValues(stored), ...rawValues },
  );
  await page.goto(`/?fontScale=${fontScale}`);
}

export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

export function getHalf(page, color) {
  return page.getByTestId(`clock-half-${color}`);
}

export function getDigits(page, color) {
  return getHalf(page, color).getByTestId("clock-digits");
}

export function getPresetRow(page, name) {
  return page
    .getByTestId("preset-row")
    .filter({ has: page.getByText(name, { exact: true }) });
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Taps a control that ignores touches just after it appears. Needs `page.clock` installed. */
export async function tapGuarded(page, name) {
  await getButton(page, name).waitFor();
  await page.clock.runFor(TOUCH_GUARD_MS);
  await getButton(page, name).tap();
}

/** Playwright's own touchscreen can neither hold a finger down nor use several. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  const fingers = new Map();

  function dispatch(type, touchPoints) {
    return session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }

  return {
    async startTouch(id, locator) {
      fingers.set(id, { id, ...(await getCenter(locator)) });
      await dispatch("touchStart", [...fingers.values()]);
    },
    async moveTouch(id, point) {
      fingers.set(id, { id, ...point });
      await dispatch("touchMove", [...fingers.values()]);
    },
    async endTouch(id) {
      const finger = fingers.get(id);
      fingers.delete(id);
      await dispatch("touchEnd", [finger]);
    },
  };
}

/** Needs `page.clock` installed. */
export async function longPress(page, name, durationMs) {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.startTouch(0, getButton(page, name));
  await page.clock.runFor(durationMs);
  await touchscreen.endTouch(0);
}

/** From here on, time passes only through `page.clock`. */
async function freezeTime(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
}

/** Opens a ready game of a preset with the time controls `black` and `white`. */
export async function openClock(page, { black, white } = {}) {
  const preset = buildPreset({ black, white, favoriteOrder: 0 });
  await openPreview(page, { stored: { presets: [preset] } });
  await getPresetRow(page, preset.name).tap();
  await getButton(page, "Start").tap();
  await getHalf(page, "black").waitFor();
}

/** Like `openClock`, with time frozen and Black's clock started. */
export async function startGame(page, timeControls) {
  await page.clock.install();
  await openClock(page, timeControls);
  await freezeTime(page);
  await getHalf(page, "black").tap();
}
