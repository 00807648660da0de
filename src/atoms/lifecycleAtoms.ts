import { atom } from "jotai";

import { refreshAudioStatusAtom } from "./cueAtoms";
import { loadGameAtom, pauseAtom } from "./gameActionAtoms";
import { loadPresetsAtom } from "./presetAtoms";
import { loadSettingsAtom, refreshDeviceLanguageAtom } from "./settingsAtoms";
import { retryWritesAtom, storageFailuresAtom } from "./storageAtoms";

export const loadStoredDataAtom = atom(null, async (_get, set) => {
  set(refreshDeviceLanguageAtom);
  await Promise.all([
    set(loadSettingsAtom),
    set(loadPresetsAtom),
    set(loadGameAtom),
  ]);
});

/** Loads each key that could not be read, and repeats each write that failed. */
export const retryStorageAtom = atom(null, (get, set) => {
  const { presets, settings } = get(storageFailuresAtom);
  if (presets === "readFailed") {
    set(loadPresetsAtom);
  }
  if (settings === "readFailed") {
    set(loadSettingsAtom);
  }
  set(retryWritesAtom);
});

export const handleForegroundChangeAtom = atom(
  null,
  (_get, set, isForeground: boolean) => {
    if (isForeground) {
      set(refreshDeviceLanguageAtom);
      set(refreshAudioStatusAtom);
    } else {
      set(pauseAtom);
    }
    set(retryWritesAtom);
  },
);
