import { Platform } from "react-native";
import Sound from "react-native-sound";

import type { AppStateService } from "../types";

/**
 * Makes iOS audio obey the silent switch and mix with the user's music. Call before loading sounds.
 * Not for Android, where `setCategory` changes the stream and stops the user's music.
 */
export function configureAudioSession(appState: AppStateService): void {
  if (Platform.OS !== "ios") {
    return;
  }
  Sound.setCategory("Ambient", false);
  // iOS deactivates the audio session of a suspended app.
  appState.addForegroundListener((isForeground) => {
    if (isForeground) {
      Sound.setActive(true);
    }
  });
}
