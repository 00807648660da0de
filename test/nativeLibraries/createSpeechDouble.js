import { Platform } from "react-native";

import { emitNativeEvent } from "./emitNativeEvent";

const IOS_EVENTS = [
  "tts-start",
  "tts-finish",
  "tts-pause",
  "tts-resume",
  "tts-progress",
  "tts-cancel",
];

/** `flags` holds Android's `networkConnectionRequired` and `notInstalled`. */
export function createVoice(language, flags = {}) {
  return { id: `voice-${language}`, language, ...flags };
}

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

/**
 * Models the patched native module of react-native-tts. `engineState` is Android's "ready",
 * "missing" or "initializing". `speak` rejects with `speakErrorCode` if one is given.
 */
export function createSpeechDouble({
  engineState = "ready",
  speakErrorCode,
  voices = [createVoice("en-US"), createVoice("ja-JP")],
} = {}) {
  const isAndroid = Platform.OS === "android";
  const initializationCallbacks = [];
  let state = isAndroid ? engineState : "ready";
  let selectedVoice;
  let utteranceCount = 0;
  const utteranceQueue = [];

  function assertReady() {
    if (state !== "ready") {
      throw createNativeError(state === "missing" ? "no_engine" : "not_ready");
    }
  }

  async function setVoice(voice) {
    assertReady();
    if (!voice) {
      throw createNativeError("not_found");
    }
    selectedVoice = voice;
    return "success";
  }

  const nativeModule = {
    addListener(eventName) {
      if (!isAndroid && !IOS_EVENTS.includes(eventName)) {
        throw new Error(`${eventName} is not a supported event type.`);
      }
    },
    removeListeners() {},
    async getInitStatus() {
      if (state === "initializing") {
        await new Promise((resolve) => initializationCallbacks.push(resolve));
      }
      assertReady();
      return "success";
    },
    voices: jest.fn(async () => {
      assertReady();
      return voices;
    }),
    setDefaultVoice: jest.fn((id) =>
      setVoice(voices.find((voice) => voice.id === id)),
    ),
    setDefaultLanguage: jest.fn((language) =>
      setVoice(voices.find((voice) => voice.language === language)),
    ),
    speak: jest.fn(async (text) => {
      assertReady();
      if (speakErrorCode) {
        throw createNativeError(speakErrorCode);
      }
      // Android derives the id from the text, so a repeated text repeats its id.
      const utteranceId = isAndroid ? `hash-${text}` : ++utteranceCount;
      utteranceQueue.push({ text, utteranceId });
      return utteranceId;
    }),
    async stop(onWordBoundary) {
      assertReady();
      if (!isAndroid && typeof onWordBoundary !== "boolean") {
        throw new Error("onWordBoundary must be a boolean.");
      }
      for (const { utteranceId } of utteranceQueue.splice(0)) {
        setTimeout(() => emitEvent("tts-cancel", utteranceId), 0);
      }
      return true;
    },
  };

  function emitEvent(eventName, utteranceId) {
    emitNativeEvent(eventName, { utteranceId });
  }

  return {
    nativeModule,
    emitEvent,
    getSelectedVoice: () => selectedVoice,
    getQueuedTexts: () => utteranceQueue.map(({ text }) => text),
    finishInitialization() {
      state = "ready";
      initializationCallbacks.forEach((callback) => callback());
    },
    finishUtterance: () =>
      emitEvent("tts-finish", utteranceQueue.shift().utteranceId),
    failUtterance: () =>
      emitEvent("tts-error", utteranceQueue.shift().utteranceId),
  };
}
