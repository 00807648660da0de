import { atom } from "jotai";

import { selectLanguage } from "../core/i18n/languages";
import type { Language } from "../models/Language";
import { parseSettings, type Settings } from "../models/Settings";
import { isLockedAtom } from "./gameAtoms";
import { servicesAtom } from "./serviceAtoms";
import { readStorageAtom, writeStorageAtom } from "./storageAtoms";

const deviceLanguageAtom = atom<Language>("en");

/** Null until the settings are loaded or changed. */
const currentSettingsAtom = atom<Settings | null>(null);

export const isSystemMotionReducedAtom = atom(false);

/** Read-only, so that every change passes the Tournament Lock in `updateSettingsAtom`. */
export const settingsAtom = atom(
  (get) =>
    get(currentSettingsAtom) ?? parseSettings({}, get(deviceLanguageAtom)),
);

export const appLanguageAtom = atom((get) => {
  const { appLanguage } = get(settingsAtom);
  return appLanguage === "system" ? get(deviceLanguageAtom) : appLanguage;
});

export const isMotionReducedAtom = atom((get) => {
  const { reduceMotion } = get(settingsAtom);
  return reduceMotion === "system"
    ? get(isSystemMotionReducedAtom)
    : reduceMotion === "on";
});

export const refreshDeviceLanguageAtom = atom(null, (get, set) => {
  set(
    deviceLanguageAtom,
    selectLanguage(get(servicesAtom).locale.getLanguageCodes()),
  );
});

export const loadSettingsAtom = atom(null, async (get, set) => {
  const result = await set(readStorageAtom, "settings");
  if (result.status === "loaded") {
    set(
      currentSettingsAtom,
      parseSettings(result.content, get(deviceLanguageAtom)),
    );
  }
});

export const updateSettingsAtom = atom(
  null,
  (get, set, changes: Partial<Settings>) => {
    if (get(isLockedAtom)) {
      return;
    }
    const settings = { ...get(settingsAtom), ...changes };
    set(currentSettingsAtom, settings);
    set(writeStorageAtom, "settings", settings);
  },
);
