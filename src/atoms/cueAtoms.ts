import { atom } from "jotai";

import type { Cue } from "../core/cues/cue";
import {
  type AudioStatus,
  type CueContext,
  getCueProblem,
  getSpeechLanguage,
  playCue,
} from "../core/cues/cueChannels";
import type { MuteState } from "../core/platform/types";
import { servicesAtom } from "./serviceAtoms";
import { settingsAtom } from "./settingsAtoms";

const SAMPLE_CUE: Cue = {
  isLoss: false,
  number: { remainingSeconds: 10, type: "countdown", value: 10 },
  phrase: null,
};

const muteStateAtom = atom<MuteState>("unknown");

const voiceAtom = atom<AudioStatus["voice"]>(null);

export const speechLanguageAtom = atom((get) =>
  getSpeechLanguage(get(settingsAtom)),
);

export const cueContextAtom = atom((get): CueContext => ({
  services: get(servicesAtom),
  settings: get(settingsAtom),
  audioStatus: { muteState: get(muteStateAtom), voice: get(voiceAtom) },
}));

export const cueProblemAtom = atom((get) => {
  const { settings, audioStatus } = get(cueContextAtom);
  return getCueProblem(settings, audioStatus);
});

export const refreshMuteStateAtom = atom(null, async (get, set) => {
  set(muteStateAtom, await get(servicesAtom).mute.readMuteState());
});

const selectVoiceAtom = atom(null, async (get, set) => {
  const language = get(speechLanguageAtom);
  if (language === null) {
    return;
  }
  if (get(voiceAtom)?.language !== language) {
    set(voiceAtom, null);
  }
  const isAvailable = await get(servicesAtom).speech.selectVoice(language);
  // The language can change while the engine is answering.
  if (get(speechLanguageAtom) === language) {
    set(voiceAtom, { language, isAvailable });
  }
});

export const refreshAudioStatusAtom = atom(null, async (_get, set) => {
  await Promise.all([set(refreshMuteStateAtom), set(selectVoiceAtom)]);
});

export const playSampleCueAtom = atom(null, async (get, set) => {
  await set(refreshAudioStatusAtom);
  playCue(SAMPLE_CUE, get(cueContextAtom));
});
