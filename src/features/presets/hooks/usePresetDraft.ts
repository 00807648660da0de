import { useStore } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { presetsAtom } from "../../../atoms/presetAtoms";
import {
  createPresetDraft,
  hasChanges,
  NEW_PRESET_CONTENT,
  parsePresetDraft,
} from "../../../core/presets/presetDraft";
import {
  createUnusedName,
  getPresetName,
} from "../../../core/presets/presetName";
import type { RootStackParamList } from "../../../navigation/types";

export function usePresetDraft({
  presetId,
  isCopy = false,
}: RootStackParamList["PresetEditor"]) {
  const { t } = useTranslation();
  // Read once: while the editor closes, the saved preset must not count as another with its name.
  const store = useStore();
  const [presets] = useState(() => store.get(presetsAtom));
  const source = presets.find(({ id }) => id === presetId);
  const editedPreset = isCopy ? undefined : source;

  const [initialDraft] = useState(() => {
    if (source === undefined) {
      return createPresetDraft(NEW_PRESET_CONTENT);
    }
    const sourceName = getPresetName(source, t);
    const name = isCopy
      ? createUnusedName(sourceName, t("editor.copySuffix"), presets)
      : sourceName;
    return createPresetDraft({ ...source, name });
  });
  const [draft, setDraft] = useState(initialDraft);
  const otherPresets = presets.filter((preset) => preset !== editedPreset);

  return {
    /** Undefined when saving creates a preset. */
    editedPreset,
    draft,
    setDraft,
    parsed: parsePresetDraft(draft, otherPresets),
    isChanged: hasChanges(draft, initialDraft),
  };
}
