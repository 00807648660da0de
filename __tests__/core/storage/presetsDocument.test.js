import { BUILT_IN_PRESETS } from "../../../src/core/presets/builtInPresets";
import { getFavorites } from "../../../src/core/presets/presetList";
import {
  decodePresets,
  encodePresets,
} from "../../../src/core/storage/presetsDocument";
import { buildJapanese, buildPreset } from "../../../test/builders";

const [FIRST_BUILT_IN, SECOND_BUILT_IN] = BUILT_IN_PRESETS;

function decodeRecords({ customPresets = [], builtInFavorites = [] }) {
  return decodePresets({
    status: "loaded",
    content: { customPresets, builtInFavorites },
  });
}

test("builtInFavorites holds only the built-ins that are favorites", () => {
  const { builtInFavorites } = encodePresets([
    FIRST_BUILT_IN,
    { ...SECOND_BUILT_IN, isFavorite: true, favoriteOrder: 1 },
    buildPreset({ favoriteOrder: 0 }),
  ]);

  expect(builtInFavorites).toEqual([
    { id: SECOND_BUILT_IN.id, favoriteOrder: 1 },
  ]);
});

test("an invalid built-in favorite is dropped alone", () => {
  const { presets } = decodeRecords({
    builtInFavorites: [null, { id: SECOND_BUILT_IN.id, favoriteOrder: 0 }],
  });

  expect(getFavorites(presets)).toMatchObject([{ id: SECOND_BUILT_IN.id }]);
});

test("a preset with a fractional period count is dropped", () => {
  const preset = buildPreset({ black: buildJapanese(0, 2.5, 30_000) });

  expect(decodeRecords({ customPresets: [preset] }).presets).toEqual(
    BUILT_IN_PRESETS,
  );
});
