import { Platform } from "react-native";
import Tts, { type Options, type TtsEvent } from "react-native-tts";

import type { SpeechService } from "../types";
import { createVoiceSelector } from "./createVoiceSelector";

/** The sounds and the volume reading use the same stream. */
const SPEAK_OPTIONS: Options = {
  androidParams: { KEY_PARAM_STREAM: "STREAM_MUSIC" },
};

interface Utterance {
  /** Resolves to undefined if the engine refused the utterance. */
  id: Promise<string | number | void>;
  resolve: () => void;
  reject: (error: Error) => void;
}

export function createSpeechService(): SpeechService {
  let currentUtterance: Utterance | undefined;

  /** An event can arrive before `speak` has returned the id, or belong to a replaced utterance. */
  async function findUtterance({ utteranceId }: TtsEvent<"tts-finish">) {
    const utterance = currentUtterance;
    return (await utterance?.id) === utteranceId ? utterance : undefined;
  }

  Tts.addListener("tts-finish", async (event) => {
    (await findUtterance(event))?.resolve();
  });
  // iOS has no error event, and subscribing to it is an error there.
  if (Platform.OS === "android") {
    Tts.addListener("tts-error", async (event) => {
      (await findUtterance(event))?.reject(
        new Error(`Speech engine failed on utterance ${event.utteranceId}.`),
      );
    });
  }

  async function stopSpeech(): Promise<void> {
    currentUtterance?.resolve();
    await Tts.stop(false);
  }

  function speakText(text: string): Promise<void> {
    return new Promise((resolve, reject) => {
      // Both systems queue utterances. Native calls run in order, so `stop` is not awaited: a
      // later stopSpeech could then reach the engine before `speak` does.
      stopSpeech().catch(reject);
      const id = Tts.speak(text, SPEAK_OPTIONS).catch(reject);
      currentUtterance = { id, resolve, reject };
    });
  }

  return { selectVoice: createVoiceSelector(), speakText, stopSpeech };
}
