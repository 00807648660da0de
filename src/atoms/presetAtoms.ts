import { atom } from "jotai";
import uuid from "react-native-uuid";

import { BUILT_IN_PRESETS } from "../core/presets/builtInPresets";
import {
  compactFavoriteOrder,
  moveFavorite,
  removePreset,
  toggleFavorite,
  upsertPreset,
} from "../core/presets/presetList";
import { createUnusedName } from "../core/presets/presetName";
import { decodePresets, encodePresets } from "../core/storage/presetsDocument";
import type { Preset, PresetContent } from "../models/Preset";
import { lastPresetChangeAtom, reportDataLossAtom } from "./noticeAtoms";
import { readStorageAtom, writeStorageAtom } from "./storageAtoms";

/** The built-ins, then the custom presets in the order of creation. */
export const presetsAtom = atom(BUILT_IN_PRESETS);

const storePresetsAtom = atom(null, (_get, set, presets: Preset[]) => {
  set(presetsAtom, presets);
  set(writeStorageAtom, "presets", encodePresets(presets));
});

export const loadPresetsAtom = atom(null, async (get, set) => {
  const result = await set(readStorageAtom, "presets");
  if (result.status === "unavailable") {
    return;
  }
  const { presets, hasDroppedPresets } = decodePresets(result);
  // Presets that were created while the key could not be read join the stored ones.
  const unsavedPresets = get(presetsAtom).filter(({ builtIn }) => !builtIn);
  const mergedPresets = unsavedPresets.reduce(addUnsavedPreset, presets);
  if (hasDroppedPresets) {
    set(reportDataLossAtom, "presetsDropped");
  }
  if (hasDroppedPresets || unsavedPresets.length > 0) {
    set(storePresetsAtom, mergedPresets);
  } else {
    set(presetsAtom, mergedPresets);
  }
});

export const createPresetAtom = atom(
  null,
  (get, set, content: PresetContent) => {
    const preset: Preset = {
      ...content,
      id: uuid.v4(),
      builtIn: false,
      isFavorite: false,
      favoriteOrder: null,
      createdAt: Date.now(),
    };
    set(storePresetsAtom, upsertPreset(get(presetsAtom), preset));
    set(lastPresetChangeAtom, { type: "added", preset });
  },
);

export const updatePresetAtom = atom(
  null,
  (get, set, preset: Preset, content: PresetContent) => {
    const updatedPreset = { ...preset, ...content };
    set(storePresetsAtom, upsertPreset(get(presetsAtom), updatedPreset));
    set(lastPresetChangeAtom, { type: "updated", preset: updatedPreset });
  },
);

export const deletePresetAtom = atom(null, (get, set, preset: Preset) => {
  set(storePresetsAtom, removePreset(get(presetsAtom), preset.id));
  set(lastPresetChangeAtom, { type: "deleted", preset });
});

export const toggleFavoriteAtom = atom(null, (get, set, presetId: string) => {
  set(storePresetsAtom, toggleFavorite(get(presetsAtom), presetId));
});

export const moveFavoriteAtom = atom(
  null,
  (get, set, presetId: string, toIndex: number) => {
    set(storePresetsAtom, moveFavorite(get(presetsAtom), presetId, toIndex));
  },
);

function addUnsavedPreset(presets: Preset[], preset: Preset): Preset[] {
  const otherPresets = presets.filter(({ id }) => id !== preset.id);
  const name = createUnusedName(preset.name, "", otherPresets);
  return compactFavoriteOrder(upsertPreset(presets, { ...preset, name }));
}
