// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import type { Language } from "../../models/Language";
import en from "./locales/en.json";
import ja from "./locales/ja.json";
import ko from "./locales/ko.json";
import zh from "./locales/zh.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: "en",
    initAsync: false,
    // React Native renders plain text, so HTML entities would be shown literally.
    interpolation: { escapeValue: false },
    resources: {
      en: { translation: en },
      ja: { translation: ja },
      ko: { translation: ko },
      zh: { translation: zh },
    },
  });
  return instance;
}
