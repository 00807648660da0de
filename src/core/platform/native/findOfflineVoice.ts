import type { Voice } from "react-native-tts";

import type { Language } from "../../../models/Language";

/** Patterns of a voice's language tag, most preferred first. */
const TAG_PATTERNS: Record<Language, RegExp[]> = {
  // Mandarin only: the voices of Hong Kong and Macao speak Cantonese, as does "yue".
  zh: [/^(zh|cmn)-CN$/, /^cmn(-|$)/, /^zh(?!-HK|-MO)(-|$)/],
  en: [/^en-US$/, /^en(-|$)/],
  ja: [/^ja-JP$/, /^ja(-|$)/],
  ko: [/^ko-KR$/, /^ko(-|$)/],
};

/**
 * Android's speech engine is another process with its own permissions, so only this filter keeps
 * speech off the network. iOS lists installed voices only, and sets neither flag.
 */
function isOfflineVoice(voice: Voice): boolean {
  return !voice.networkConnectionRequired && !voice.notInstalled;
}

export function findOfflineVoice(
  voices: Voice[],
  language: Language,
): Voice | undefined {
  const offlineVoices = voices.filter(isOfflineVoice);
  return TAG_PATTERNS[language].flatMap((pattern) =>
    offlineVoices.filter((voice) => pattern.test(voice.language)),
  )[0];
}
