import { useIsFocused } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";

import { refreshAudioStatusAtom, speechLanguageAtom } from "../atoms/cueAtoms";

/** Reads the mute state and selects the voice when the screen opens or the language changes. */
export function useAudioStatusRefresh(): void {
  const isFocused = useIsFocused();
  const speechLanguage = useAtomValue(speechLanguageAtom);
  const refreshAudioStatus = useSetAtom(refreshAudioStatusAtom);

  useEffect(() => {
    if (isFocused) {
      refreshAudioStatus();
    }
  }, [isFocused, speechLanguage, refreshAudioStatus]);
}
