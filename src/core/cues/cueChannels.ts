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

export type CueProblem = "noChannel" | "muted" | "noVoice";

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

/** The known reason, if any, why a cue will not be heard as `settings` suggests. */
export function getCueProblem(
  settings: Settings,
  { muteState, voice }: AudioStatus,
): CueProblem | null {
  if (!usesSound(settings)) {
    return settings.cueHaptic ? null : "noChannel";
  }
  if (muteState === "mutedByRinger" || muteState === "mutedBySystem") {
    return "muted";
  }
  return voice?.language === getSpeechLanguage(settings) && !voice.isAvailable
    ? "noVoice"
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
