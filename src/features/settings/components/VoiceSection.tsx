import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { playSampleCueAtom } from "../../../atoms/cueAtoms";
import { ActionButton } from "../../../components/ActionButton";
import { CueProblemNotice } from "../../../components/CueProblemNotice";
import { OptionGrid } from "../../../components/OptionGrid";
import { Section } from "../../../components/Section";
import { LANGUAGE_NAMES } from "../../../core/i18n/languages";
import { useAudioStatusRefresh } from "../../../hooks/useAudioStatusRefresh";
import { VOICE_LANGUAGES } from "../../../models/Settings";
import { useSetting } from "../hooks/useSetting";
import { Lockable } from "./Lockable";

export function VoiceSection() {
  const { t } = useTranslation();
  const playSampleCue = useSetAtom(playSampleCueAtom);
  const voiceLanguage = useSetting("voiceLang");
  useAudioStatusRefresh();

  return (
    <Section
      title={t("settings.voiceLanguage")}
      action={
        <ActionButton
          icon="play-circle-outline"
          label={t("settings.test")}
          onPress={playSampleCue}
        />
      }
    >
      <Lockable>
        <OptionGrid
          {...voiceLanguage}
          label={t("settings.voiceLanguage")}
          maxColumnCount={3}
          options={VOICE_LANGUAGES.map((value) => ({
            value,
            label: value === "off" ? t("settings.off") : LANGUAGE_NAMES[value],
          }))}
        />
      </Lockable>
      <CueProblemNotice />
    </Section>
  );
}
