import { getSystemHapticStatus } from "react-native-haptic-feedback";

import type { MuteState } from "../types";

export function createSilentModeReader(): () => Promise<MuteState> {
  return async function readSilentMode() {
    // On failure the library resolves with a null `ringerMode`.
    const { ringerMode } = await getSystemHapticStatus();
    if (ringerMode === null) {
      return "unknown";
    }
    return ringerMode === "normal" ? "audible" : "mutedByRinger";
  };
}
