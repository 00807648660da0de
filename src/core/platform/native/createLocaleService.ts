import { getLocales } from "react-native-localize";

import type { LocaleService } from "../types";

export function createLocaleService(): LocaleService {
  return {
    getLanguageCodes() {
      return getLocales().map((locale) => locale.languageCode);
    },
  };
}
