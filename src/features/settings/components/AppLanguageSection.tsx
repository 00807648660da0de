import { useTranslation } from "react-i18next";

import { OptionGrid } from "../../../components/OptionGrid";
import { Section } from "../../../components/Section";
import { LANGUAGE_NAMES } from "../../../core/i18n/languages";
import { APP_LANGUAGES } from "../../../models/Settings";
import { useSetting } from "../hooks/useSetting";
import { Lockable } from "./Lockable";

export function AppLanguageSection() {
  const { t } = useTranslation();
  const appLanguage = useSetting("appLanguage");

  return (
    <Section title={t("settings.appLanguage")}>
      <Lockable>
        <OptionGrid
          {...appLanguage}
          label={t("settings.appLanguage")}
          maxColumnCount={3}
          options={APP_LANGUAGES.map((value) => ({
            value,
            label:
              value === "system" ? t("settings.system") : LANGUAGE_NAMES[value],
          }))}
        />
      </Lockable>
    </Section>
  );
}
