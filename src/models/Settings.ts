import * as v from "valibot";

import { type Language, LANGUAGES } from "./Language";

export const THEME_NAMES = ["kaya", "slate", "washi", "tournament"] as const;
export const VOICE_LANGUAGES = [...LANGUAGES, "off"] as const;
export const APP_LANGUAGES = ["system", ...LANGUAGES] as const;
export const COUNT_DIRECTIONS = ["down", "up"] as const;
export const REDUCE_MOTION_MODES = ["system", "on", "off"] as const;

function createSettingsSchema(deviceLanguage: Language) {
  return v.object({
    theme: v.fallback(v.picklist(THEME_NAMES), "kaya"),
    appLanguage: v.fallback(v.picklist(APP_LANGUAGES), "system"),
    voiceLang: v.fallback(v.picklist(VOICE_LANGUAGES), deviceLanguage),
    cueVoice: v.fallback(v.boolean(), true),
    cueBeep: v.fallback(v.boolean(), false),
    cueHaptic: v.fallback(v.boolean(), true),
    announcePeriods: v.fallback(v.boolean(), true),
    countDirection: v.fallback(v.picklist(COUNT_DIRECTIONS), "down"),
    turnClick: v.fallback(v.boolean(), true),
    highContrast: v.fallback(v.boolean(), false),
    reduceMotion: v.fallback(v.picklist(REDUCE_MOTION_MODES), "system"),
  });
}

export type Settings = v.InferOutput<ReturnType<typeof createSettingsSchema>>;

export type ThemeName = Settings["theme"];

/** Each missing or invalid setting takes its default, so `{}` gives all the defaults. */
export function parseSettings(
  content: object,
  deviceLanguage: Language,
): Settings {
  return v.parse(createSettingsSchema(deviceLanguage), content);
}
