import { LANGUAGES } from "../src/models/Language";
import { createFakeStorage } from "./createFakeStorage";

/**
 * Recording fakes of every device service. `device` is the state that they report, and a method
 * named in `device.failingMethods` rejects.
 */
export function createFakeServices(storedValues = {}, deviceOverrides = {}) {
  const device = {
    languageCodes: ["en"],
    voiceLanguages: LANGUAGES,
    isSpeechInitialized: true,
    muteState: "audible",
    failingMethods: [],
    isKeptAwake: false,
    ...deviceOverrides,
  };
  const calls = [];
  const foregroundListeners = new Set();

  function createRecorder(method) {
    return async (argument) => {
      calls.push({ method, argument, timestampMs: performance.now() });
      if (device.failingMethods.includes(method)) {
        throw new Error(`${method} failed`);
      }
    };
  }

  return {
    device,
    calls,
    getCalls: (...methods) =>
      calls.filter(({ method }) => methods.includes(method)),
    setForeground: (isForeground) =>
      foregroundListeners.forEach((listener) => listener(isForeground)),
    storage: createFakeStorage(storedValues),
    speech: {
      selectVoice: (language) =>
        device.isSpeechInitialized
          ? Promise.resolve(device.voiceLanguages.includes(language))
          : new Promise(() => {}),
      speakText: createRecorder("speakText"),
      stopSpeech: createRecorder("stopSpeech"),
    },
    sound: {
      playClick: createRecorder("playClick"),
      playBeep: createRecorder("playBeep"),
      playLossTone: createRecorder("playLossTone"),
    },
    haptics: { triggerHaptic: createRecorder("triggerHaptic") },
    mute: { readMuteState: async () => device.muteState },
    keepAwake: {
      setKeepAwake(isEnabled) {
        device.isKeptAwake = isEnabled;
      },
    },
    appState: {
      addForegroundListener(listener) {
        foregroundListeners.add(listener);
        return () => foregroundListeners.delete(listener);
      },
    },
    locale: { getLanguageCodes: () => device.languageCodes },
  };
}
