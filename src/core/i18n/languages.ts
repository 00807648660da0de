import { type Language, LANGUAGES } from "../../models/Language";

/** Each language in its own script, so that its speakers find it under any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  zh: "中文",
  en: "English",
  ja: "日本語",
  ko: "한국어",
};

/** The first supported language among the device's `languageCodes`, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  const [language = "en"] = languageCodes.flatMap((code) =>
    LANGUAGES.filter((supported) => supported === code),
  );
  return language;
}
