import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { cueFallbackAtom, speechLanguageAtom } from "../atoms/cueAtoms";
import { LANGUAGE_NAMES } from "../core/i18n/languages";
import { Notice } from "./Notice";

/** Names the cause and the fallback when the countdown cannot sound as it is set. */
export function CueFallbackNotice() {
  const { t } = useTranslation();
  const fallback = useAtomValue(cueFallbackAtom);
  const language = useAtomValue(speechLanguageAtom);

  if (fallback === "vibration") {
    return (
      <Notice
        icon="volume-off"
        title={t("notice.muted")}
        message={t("notice.mutedBody")}
      />
    );
  }
  if (fallback === "beep" && language !== null) {
    return (
      <Notice
        icon="account-voice-off"
        title={t("notice.noVoice", { language: LANGUAGE_NAMES[language] })}
        message={t("notice.noVoiceBody")}
      />
    );
  }
  return null;
}
