import type { Language } from "../../models/Language";

/** Each call is atomic, but concurrent calls can complete in any order. */
export interface StorageService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SpeechService {
  /** Selects an offline voice for `language`. Resolves to false if there is none; never rejects. */
  selectVoice(language: Language): Promise<boolean>;
  /**
   * Speaks `text` with the selected voice and replaces the current utterance.
   * Rejects if the engine reports a failure. An interrupted utterance is not a failure.
   */
  speakText(text: string): Promise<void>;
  stopSpeech(): Promise<void>;
}

/** Each call rejects if its sound is not loaded or playback fails. It may never settle otherwise. */
export interface SoundService {
  playClick(): Promise<void>;
  playBeep(): Promise<void>;
  playLossTone(): Promise<void>;
}

type HapticPattern = "countdown" | "loss" | "drag";

export interface HapticService {
  triggerHaptic(pattern: HapticPattern): Promise<void>;
}

/**
 * - `audible`: sound can be heard.
 * - `mutedBySystem`: the system silences audio (iOS silent switch, volume 0). Audio is still
 *   requested, so that a wrong reading cannot remove a warning.
 * - `mutedByRinger`: Android's ringer is silent. The media stream ignores the ringer, so the app
 *   must skip audio.
 * - `unknown`: no reading is available. Audio is requested, and cues also vibrate.
 */
export type MuteState =
  "audible" | "mutedBySystem" | "mutedByRinger" | "unknown";

export interface MuteService {
  /** Never rejects. */
  readMuteState(): Promise<MuteState>;
}

export interface KeepAwakeService {
  setKeepAwake(isEnabled: boolean): void;
}

export interface AppStateService {
  /** Events can repeat. Returns the function that removes `listener`. */
  addForegroundListener(listener: (isForeground: boolean) => void): () => void;
}

export interface LocaleService {
  /** Returns ISO 639 codes such as "ja", most preferred first. */
  getLanguageCodes(): string[];
}

export interface DeviceServices {
  storage: StorageService;
  speech: SpeechService;
  sound: SoundService;
  haptics: HapticService;
  mute: MuteService;
  keepAwake: KeepAwakeService;
  appState: AppStateService;
  locale: LocaleService;
}
