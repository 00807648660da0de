import * as v from "valibot";

import { idSchema, type Preset, presetSchema } from "../../models/Preset";
import { BUILT_IN_PRESETS } from "../presets/builtInPresets";
import { compactFavoriteOrder } from "../presets/presetList";
import type { ReadResult } from "./document";

const recordsSchema = v.fallback(v.nullable(v.array(v.unknown())), null);

const presetsDocumentSchema = v.object({
  customPresets: recordsSchema,
  builtInFavorites: recordsSchema,
});

const builtInFavoriteSchema = v.object({
  id: idSchema,
  favoriteOrder: v.number(),
});

export interface DecodedPresets {
  /** The built-ins, then the custom presets in the order of creation. */
  presets: Preset[];
  hasDroppedPresets: boolean;
}

export function encodePresets(presets: Preset[]): object {
  return {
    customPresets: presets.filter(({ builtIn }) => !builtIn),
    builtInFavorites: presets
      .filter(({ builtIn, isFavorite }) => builtIn && isFavorite)
      .map(({ id, favoriteOrder }) => ({ id, favoriteOrder })),
  };
}

/** Drops each invalid record alone. */
export function decodePresets(result: ReadResult): DecodedPresets {
  if (result.status !== "loaded") {
    return {
      presets: BUILT_IN_PRESETS,
      hasDroppedPresets: result.status === "corrupt",
    };
  }
  const records = v.parse(presetsDocumentSchema, result.content);
  const customPresets = decodeCustomPresets(records.customPresets ?? []);
  const builtInPresets = decodeBuiltInPresets(records.builtInFavorites ?? []);
  return {
    presets: compactFavoriteOrder([...builtInPresets, ...customPresets]),
    hasDroppedPresets: customPresets.length !== records.customPresets?.length,
  };
}

function decodeBuiltInPresets(records: unknown[]): Preset[] {
  const favorites = records.filter((record) =>
    v.is(builtInFavoriteSchema, record),
  );
  return BUILT_IN_PRESETS.map((preset) => {
    const favorite = favorites.find(({ id }) => id === preset.id);
    return favorite
      ? { ...preset, isFavorite: true, favoriteOrder: favorite.favoriteOrder }
      : preset;
  });
}

function decodeCustomPresets(records: unknown[]): Preset[] {
  const usedIds = new Set(BUILT_IN_PRESETS.map(({ id }) => id));
  const presets: Preset[] = [];
  for (const record of records) {
    const { success, output } = v.safeParse(presetSchema, record);
    if (success && !output.builtIn && !usedIds.has(output.id)) {
      usedIds.add(output.id);
      presets.push(output);
    }
  }
  return presets;
}
