// This library is linked for iOS only (react-native.config.js). Importing it on Android throws.
import { addSilentListener } from "react-native-volume-manager";

import type { MuteState } from "../types";

export function createSilentModeReader(): () => Promise<MuteState> {
  let state: MuteState = "unknown";
  // The initial value is emitted once per process, so the subscription is never removed.
  addSilentListener(({ isMuted }) => {
    state = isMuted ? "mutedBySystem" : "audible";
  });

  return async function readSilentMode() {
    return state;
  };
}
