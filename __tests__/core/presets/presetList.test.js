import fc from "fast-check";

import { BUILT_IN_PRESETS } from "../../../src/core/presets/builtInPresets";
import {
  getFavorites,
  moveFavorite,
  removePreset,
  toggleFavorite,
  upsertPreset,
} from "../../../src/core/presets/presetList";
import { PROPERTY_OPTIONS } from "../../../test/arbitraries";
import { buildPreset, buildPresets } from "../../../test/builders";

const PRESETS = [
  buildPreset({ name: "A", favoriteOrder: 1 }),
  buildPreset({ name: "B", favoriteOrder: 0 }),
  buildPreset({ name: "C", favoriteOrder: 2 }),
  buildPreset({ name: "D" }),
];

test.each([
  ["starring appends", toggleFavorite(PRESETS, "id-D"), ["B", "A", "C", "D"]],
  [
    "unstarring keeps the others' order",
    toggleFavorite(PRESETS, "id-A"),
    ["B", "C"],
  ],
  [
    "deleting keeps the others' order",
    removePreset(PRESETS, "id-B"),
    ["A", "C"],
  ],
  ["a favorite moves up", moveFavorite(PRESETS, "id-C", 0), ["C", "B", "A"]],
  ["a favorite moves down", moveFavorite(PRESETS, "id-B", 1), ["A", "B", "C"]],
  [
    "only a favorite can move",
    moveFavorite(PRESETS, "id-D", 0),
    ["B", "A", "C"],
  ],
])("%s", (_title, presets, expectedNames) => {
  expect(getFavorites(presets).map(({ name }) => name)).toEqual(expectedNames);
});

test("a built-in preset cannot be removed", () => {
  expect(removePreset(BUILT_IN_PRESETS, BUILT_IN_PRESETS[0].id)).toEqual(
    BUILT_IN_PRESETS,
  );
});

test("any sequence of changes leaves favoriteOrder as 0 to n-1", () => {
  const operations = {
    toggle: (presets, { id }) => toggleFavorite(presets, id),
    move: (presets, { id }, toIndex) => moveFavorite(presets, id, toIndex),
    edit: (presets, preset) =>
      upsertPreset(presets, { ...preset, boardSize: 9 }),
    remove: (presets, { id }) => removePreset(presets, id),
  };
  const changeArbitrary = fc.tuple(
    fc.constantFrom("toggle", ...Object.keys(operations)),
    fc.nat(99),
    fc.nat(12),
  );

  fc.assert(
    fc.property(
      fc.array(changeArbitrary, { maxLength: 40, size: "max" }),
      (changes) => {
        const presets = changes.reduce(
          (current, [name, index, toIndex]) =>
            operations[name](current, current[index % current.length], toIndex),
          [...BUILT_IN_PRESETS, ...buildPresets(6)],
        );

        const orders = getFavorites(presets).map(
          ({ favoriteOrder }) => favoriteOrder,
        );
        expect(orders).toEqual(orders.map((_order, index) => index));
        expect(
          presets.filter(({ favoriteOrder }) => favoriteOrder !== null),
        ).toHaveLength(orders.length);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
