import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { isLockedAtom } from "../../../atoms/gameAtoms";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScreenScrollView } from "../../../components/ScreenScrollView";
import { Section } from "../../../components/Section";
import { StorageFailureNotice } from "../../../components/StorageFailureNotice";
import type { ScreenProps } from "../../../navigation/types";
import { AccessibilitySection } from "../components/AccessibilitySection";
import { AppLanguageSection } from "../components/AppLanguageSection";
import { CueSection } from "../components/CueSection";
import { LinkCard } from "../components/LinkCard";
import { Lockable } from "../components/Lockable";
import { ThemePicker } from "../components/ThemePicker";
import { VoiceSection } from "../components/VoiceSection";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation();
  const isLocked = useAtomValue(isLockedAtom);

  return (
    <Screen>
      <ScreenHeader title={t("settings.title")} />
      <ScreenScrollView>
        <StorageFailureNotice />
        {isLocked && (
          <Notice
            tone="prominent"
            icon="lock"
            title={t("settings.locked")}
            message={t("settings.lockedBody")}
          />
        )}
        <Section title={t("settings.theme")}>
          <Lockable>
            <ThemePicker />
          </Lockable>
        </Section>
        <VoiceSection />
        <CueSection />
        <AccessibilitySection />
        <AppLanguageSection />
        <LinkCard
          icon="information-outline"
          label={t("about.title")}
          onPress={() => navigation.navigate("About")}
        />
      </ScreenScrollView>
    </Screen>
  );
}
