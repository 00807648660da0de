import type { Language } from "../../models/Language";
import type { Settings } from "../../models/Settings";
import { startRequest } from "../platform/startRequest";
import type { DeviceServices, MuteState } from "../platform/types";
import type { Cue } from "./cue";
import { formatCueText } from "./cueText";

/** The cached device readings. A cue never waits for a new one. */
export interface AudioStatus {
  muteState: MuteState;
  /** The result of the last voice selection. Null until one has completed. */
  voice: { language: Language; isAvailable: boolean } | null;
}

export interface CueContext {
  services: Pick<DeviceServices, "speech" | "sound" | "haptics">;
  settings: Settings;
  audioStatus: AudioStatus;
}

export type CueFallback = "beep" | "vibration";

/** Null when speech is switched off. */
export function getSpeechLanguage({
  cueVoice,
  voiceLang,
}: Settings): Language | null {
  return cueVoice && voiceLang !== "off" ? voiceLang : null;
}

/** Plays `cue` on the enabled channels. Speech falls back to the tone, and sound to vibration. */
export function playCue(
  cue: Cue,
  { services, settings, audioStatus }: CueContext,
): void {
  const { speech, sound, haptics } = services;
  const { muteState, voice } = audioStatus;
  const vibrate = limitToOneCall(() =>
    startRequest(() =>
      haptics.triggerHaptic(cue.isLoss ? "loss" : "countdown"),
    ),
  );
  const playTone = limitToOneCall(() =>
    startRequest(
      () => (cue.isLoss ? sound.playLossTone() : sound.playBeep()),
      vibrate,
    ),
  );
  const language = getSpeechLanguage(settings);

  if (settings.cueHaptic || (usesSound(settings) && muteState !== "audible")) {
    vibrate();
  }
  if (muteState === "mutedByRinger") {
    return;
  }
  if (settings.cueBeep) {
    playTone();
  }
  if (language === null) {
    return;
  }
  const text = formatCueText(cue, language);
  if (text !== "" && voice?.language === language && voice.isAvailable) {
    startRequest(() => speech.speakText(text), playTone);
  } else {
    playTone();
  }
}

export function playTurnClick({
  services,
  settings,
  audioStatus,
}: CueContext): void {
  if (settings.turnClick && audioStatus.muteState !== "mutedByRinger") {
    startRequest(() => services.sound.playClick());
  }
}

/** The channel that is known to replace the one chosen in `settings`, if any. */
export function getCueFallback(
  settings: Settings,
  { muteState, voice }: AudioStatus,
): CueFallback | null {
  if (
    usesSound(settings) &&
    (muteState === "mutedByRinger" || muteState === "mutedBySystem")
  ) {
    return "vibration";
  }
  return voice?.language === getSpeechLanguage(settings) && !voice.isAvailable
    ? "beep"
    : null;
}

function usesSound(settings: Settings): boolean {
  return settings.cueBeep || getSpeechLanguage(settings) !== null;
}

function limitToOneCall(callback: () => void): () => void {
  let isCalled = false;
  return () => {
    if (!isCalled) {
      isCalled = true;
      callback();
    }
  };
}
