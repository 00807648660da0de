import type { Preset } from "../../models/Preset";

export interface PresetGroups {
  favorites: Preset[];
  builtIn: Preset[];
  /** Newest first, so that a preset is near the top of its group after it is created. */
  custom: Preset[];
}

export function getFavorites(presets: Preset[]): Preset[] {
  const getOrder = (preset: Preset) => preset.favoriteOrder ?? presets.length;
  return presets
    .filter((preset) => preset.isFavorite)
    .sort((a, b) => getOrder(a) - getOrder(b));
}

export function groupPresets(presets: Preset[]): PresetGroups {
  const others = presets.filter((preset) => !preset.isFavorite);
  return {
    favorites: getFavorites(presets),
    builtIn: others.filter((preset) => preset.builtIn),
    custom: others.filter((preset) => !preset.builtIn).reverse(),
  };
}

export function toggleFavorite(presets: Preset[], presetId: string): Preset[] {
  const favoriteIds = getFavoriteIds(presets);
  const otherIds = favoriteIds.filter((id) => id !== presetId);
  const isAdded =
    !favoriteIds.includes(presetId) &&
    presets.some(({ id }) => id === presetId);
  return applyFavoriteOrder(
    presets,
    isAdded ? [...otherIds, presetId] : otherIds,
  );
}

export function moveFavorite(
  presets: Preset[],
  presetId: string,
  toIndex: number,
): Preset[] {
  const favoriteIds = getFavoriteIds(presets);
  if (!favoriteIds.includes(presetId)) {
    return presets;
  }
  const orderedIds = favoriteIds.filter((id) => id !== presetId);
  orderedIds.splice(toIndex, 0, presetId);
  return applyFavoriteOrder(presets, orderedIds);
}

/** Replaces the preset that has the same id, or appends `preset`. */
export function upsertPreset(presets: Preset[], preset: Preset): Preset[] {
  return presets.some(({ id }) => id === preset.id)
    ? presets.map((existing) => (existing.id === preset.id ? preset : existing))
    : [...presets, preset];
}

export function removePreset(presets: Preset[], presetId: string): Preset[] {
  return compactFavoriteOrder(
    presets.filter(({ id, builtIn }) => builtIn || id !== presetId),
  );
}

/** Renumbers `favoriteOrder` as 0 to n-1. */
export function compactFavoriteOrder(presets: Preset[]): Preset[] {
  return applyFavoriteOrder(presets, getFavoriteIds(presets));
}

function getFavoriteIds(presets: Preset[]): string[] {
  return getFavorites(presets).map(({ id }) => id);
}

/** An unchanged preset keeps its identity, so that its row does not render again. */
function applyFavoriteOrder(
  presets: Preset[],
  favoriteIds: string[],
): Preset[] {
  const indexById = new Map(favoriteIds.map((id, index) => [id, index]));
  return presets.map((preset) => {
    const favoriteOrder = indexById.get(preset.id) ?? null;
    return favoriteOrder === preset.favoriteOrder
      ? preset
      : { ...preset, isFavorite: favoriteOrder !== null, favoriteOrder };
  });
}
