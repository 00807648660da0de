import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { cueProblemAtom, speechLanguageAtom } from "../atoms/cueAtoms";
import type { CueProblem } from "../core/cues/cueChannels";
import { LANGUAGE_NAMES } from "../core/i18n/languages";
import type { IconName } from "./AppIcon";
import { Notice } from "./Notice";

const ICONS: Record<CueProblem, IconName> = {
  noChannel: "bell-off-outline",
  muted: "volume-off",
  noVoice: "account-voice-off",
};

/** Names the cause and the fallback when the countdown will not sound. */
export function CueProblemNotice() {
  const { t } = useTranslation();
  const problem = useAtomValue(cueProblemAtom);
  const language = useAtomValue(speechLanguageAtom);
  if (problem === null) {
    return null;
  }
  return (
    <Notice
      icon={ICONS[problem]}
      title={t(`notice.${problem}`, {
        language: language && LANGUAGE_NAMES[language],
      })}
      message={t(`notice.${problem}Body`)}
    />
  );
}
