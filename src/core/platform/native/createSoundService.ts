import Sound from "react-native-sound";

import type { SoundService } from "../types";

type Sounds = Record<"click" | "beep" | "loss", Sound>;

/** Starts loading each file. A load error needs no handler, because `play` then reports failure. */
export function loadSounds(): Sounds {
  return {
    click: new Sound("click.wav", Sound.MAIN_BUNDLE),
    beep: new Sound("beep.wav", Sound.MAIN_BUNDLE),
    loss: new Sound("loss.wav", Sound.MAIN_BUNDLE),
  };
}

export function createSoundService(sounds: Sounds): SoundService {
  function playSound(name: keyof Sounds): Promise<void> {
    return new Promise((resolve, reject) => {
      sounds[name].play((isSuccess) => {
        if (isSuccess) {
          resolve();
        } else {
          reject(new Error(`Sound "${name}" is not loaded or failed to play.`));
        }
      });
    });
  }

  return {
    playClick: () => playSound("click"),
    playBeep: () => playSound("beep"),
    playLossTone: () => playSound("loss"),
  };
}
