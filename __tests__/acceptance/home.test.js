import { act, screen, within } from "@testing-library/react-native";
import Sortable from "react-native-sortables";

import {
  getHomeRows,
  getPresetRow,
  pressButton,
} from "../../test/app/controls";
import { launchApp, relaunchApp } from "../../test/app/launchApp";
import { buildPreset, buildPresets } from "../../test/builders";

const BUILT_IN_NAMES = [
  "East Asian 1h + 3×30s",
  "Korea 40s",
  "Canadian 1h + 20 stones/5m",
  "Europe Fischer 1h + 10s",
  "Blitz Absolute 10m",
  "Quick 9x9 10m + 5×10s",
];

const TEACH = buildPreset({ name: "Teach" });

/** Calls the grid's callbacks. The drag itself is tested in Chromium. */
function dragFavorite(presetId, toIndex) {
  const { onDragStart, onDragEnd } = screen.UNSAFE_getByType(
    Sortable.Grid.type,
  ).props;
  return act(async () => {
    onDragStart({ key: presetId });
    onDragEnd({ key: presetId, toIndex });
  });
}

test("a first launch lists the built-ins and no custom preset (acceptance check 1)", async () => {
  await launchApp();

  expect(getHomeRows()).toEqual(["Built-in", ...BUILT_IN_NAMES, "Custom"]);
  expect(screen.getByText("No custom presets yet")).toBeOnTheScreen();
  expect(screen.queryByText("Resume last game")).toBeNull();
});

test("a row shows each color's summary and the board size", async () => {
  await launchApp();

  expect(getPresetRow("Quick 9x9 10m + 5×10s")).toHaveTextContent(
    /B: 10m \+ 5×10s.*W: same/,
  );
  expect(
    within(getPresetRow("Quick 9x9 10m + 5×10s")).getByText("9×9"),
  ).toBeOnTheScreen();
});

test("the favorite order follows a drag and survives a relaunch (acceptance check 12)", async () => {
  const services = await launchApp({ stored: { presets: [TEACH] } });
  await pressButton("Add Korea 40s to favorites");
  await pressButton("Add Teach to favorites");
  expect(getHomeRows().slice(0, 3)).toEqual([
    "Favorites",
    "Korea 40s",
    "Teach",
  ]);

  await dragFavorite(TEACH.id, 0);
  await relaunchApp(services);

  expect(getHomeRows().slice(0, 3)).toEqual([
    "Favorites",
    "Teach",
    "Korea 40s",
  ]);
});

test("lifting a favorite vibrates", async () => {
  const services = await launchApp({
    stored: { presets: [{ ...TEACH, isFavorite: true, favoriteOrder: 0 }] },
  });

  await dragFavorite(TEACH.id, 0);

  expect(services.calls).toMatchObject([
    { method: "triggerHaptic", argument: "drag" },
  ]);
});

test("a group whose presets are all favorites is hidden", async () => {
  await launchApp({ stored: { presets: [TEACH] } });

  await pressButton("Add Teach to favorites");

  expect(getHomeRows()).toEqual([
    "Favorites",
    "Teach",
    "Built-in",
    ...BUILT_IN_NAMES,
  ]);
  expect(screen.queryByText("No custom presets yet")).toBeNull();
});

test("of a built-in, only the favorite order is stored", async () => {
  const { storage } = await launchApp();

  await pressButton("Add Korea 40s to favorites");

  expect(storage.readJson("presets")).toEqual({
    schemaVersion: 1,
    customPresets: [],
    builtInFavorites: [{ id: expect.any(String), favoriteOrder: 0 }],
  });
});

test("only the first rows of 500 presets are rendered", async () => {
  await launchApp({ stored: { presets: buildPresets(500) } });

  expect(screen.getAllByTestId("preset-row").length).toBeLessThan(20);
});
