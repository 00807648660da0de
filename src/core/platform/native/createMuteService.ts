import type Sound from "react-native-sound";

import type { MuteService, MuteState } from "../types";
import { createSilentModeReader } from "./createSilentModeReader";

/** When the silent mode and the volume disagree, the first of these that either reports applies. */
const STATES_BY_PRIORITY: MuteState[] = [
  "mutedByRinger",
  "mutedBySystem",
  "unknown",
];

/** `sound` can be any instance, loaded or not: the library reads the volume only through one. */
export function createMuteService(sound: Sound): MuteService {
  const readSilentMode = createSilentModeReader();

  function readVolumeState(): Promise<MuteState> {
    return new Promise((resolve) => {
      sound.getSystemVolume((volume) => {
        if (typeof volume === "number") {
          resolve(volume === 0 ? "mutedBySystem" : "audible");
        } else {
          resolve("unknown");
        }
      });
    });
  }

  return {
    async readMuteState() {
      const states = await Promise.all([readSilentMode(), readVolumeState()]);
      return (
        STATES_BY_PRIORITY.find((state) => states.includes(state)) ?? "audible"
      );
    },
  };
}
