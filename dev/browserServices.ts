import beepUrl from "../assets/sounds/beep.wav";
import clickUrl from "../assets/sounds/click.wav";
import lossUrl from "../assets/sounds/loss.wav";
import type { DeviceServices, SpeechService } from "../src/core/platform/types";

const VIBRATION_MS = { countdown: 200, loss: 900, drag: 20 };

function createSpeech(): SpeechService {
  let selectedVoice: SpeechSynthesisVoice | null = null;
  // The browser loads its voices after the first request for them.
  speechSynthesis.getVoices();
  return {
    async selectVoice(language) {
      const voices = speechSynthesis.getVoices();
      selectedVoice =
        voices.find(
          ({ lang, localService }) => localService && lang.startsWith(language),
        ) ?? null;
      return selectedVoice !== null;
    },
    async speakText(text) {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.voice = selectedVoice;
      speechSynthesis.cancel();
      speechSynthesis.speak(utterance);
    },
    stopSpeech: async () => speechSynthesis.cancel(),
  };
}

function createPlayer(url: string): () => Promise<void> {
  const audio = new Audio(url);
  return () => {
    audio.currentTime = 0;
    return audio.play();
  };
}

export function createBrowserServices(): DeviceServices {
  return {
    storage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
    speech: createSpeech(),
    sound: {
      playClick: createPlayer(clickUrl),
      playBeep: createPlayer(beepUrl),
      playLossTone: createPlayer(lossUrl),
    },
    haptics: {
      async triggerHaptic(pattern) {
        navigator.vibrate(VIBRATION_MS[pattern]);
      },
    },
    // A page cannot read the silent switch, and a desktop display needs no wake lock.
    mute: { readMuteState: async () => "audible" },
    keepAwake: { setKeepAwake() {} },
    appState: {
      addForegroundListener(listener) {
        const handleChange = () =>
          listener(document.visibilityState === "visible");
        document.addEventListener("visibilitychange", handleChange);
        return () =>
          document.removeEventListener("visibilitychange", handleChange);
      },
    },
    locale: {
      getLanguageCodes: () =>
        navigator.languages.map((tag) => new Intl.Locale(tag).language),
    },
  };
}
