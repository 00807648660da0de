import {
  type HapticEvent,
  type HapticOptions,
  trigger,
  triggerPattern,
} from "react-native-haptic-feedback";

import type { HapticService } from "../types";

/** Impact types are too faint for a phone on a table, so cues use continuous events. */
const CUE_PATTERNS = {
  countdown: [createPulse(0, 180)],
  loss: [createPulse(0, 250), createPulse(400, 250), createPulse(800, 600)],
};

const CUE_OPTIONS: HapticOptions = {
  // iPhones without Core Haptics play no pattern otherwise.
  enableVibrateFallback: true,
  // Cues replace sound in Android's silent mode, where the library otherwise drops them.
  ignoreAndroidSystemSettings: true,
};

function createPulse(startMs: number, durationMs: number): HapticEvent {
  return {
    type: "continuous",
    time: startMs,
    duration: durationMs,
    intensity: 1,
    sharpness: 0.6,
  };
}

export function createHapticService(): HapticService {
  return {
    async triggerHaptic(pattern) {
      if (pattern === "drag") {
        // Touch feedback, unlike a cue, follows the system's settings.
        trigger("impactLight");
      } else {
        triggerPattern(CUE_PATTERNS[pattern], CUE_OPTIONS);
      }
    },
  };
}
