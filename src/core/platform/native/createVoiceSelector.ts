import { Platform } from "react-native";
import Tts, { type Voice } from "react-native-tts";

import type { Language } from "../../../models/Language";
import type { SpeechService } from "../types";
import { findOfflineVoice } from "./findOfflineVoice";

/** Some Android engines never report the end of their initialization. */
const ENGINE_TIMEOUT_MS = 3000;

function waitForEngine(): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(
        new Error(`Speech engine not ready after ${ENGINE_TIMEOUT_MS} ms.`),
      );
    }, ENGINE_TIMEOUT_MS);
    Tts.getInitStatus()
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

function applyVoice(voice: Voice): Promise<unknown> {
  // The iOS list includes novelty voices. Selecting by language gives the system's default voice.
  return Platform.OS === "ios"
    ? Tts.setDefaultLanguage(voice.language)
    : Tts.setDefaultVoice(voice.id);
}

export function createVoiceSelector(): SpeechService["selectVoice"] {
  let latestLanguage: Language;

  return async function selectVoice(language) {
    latestLanguage = language;
    try {
      await waitForEngine();
      const voice = findOfflineVoice(await Tts.voices(), language);
      // A call that overlaps a later one only reports availability, so the later language wins.
      if (voice && language === latestLanguage) {
        await applyVoice(voice);
      }
      return voice !== undefined;
    } catch {
      return false;
    }
  };
}
