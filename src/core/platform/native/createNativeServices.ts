import type { DeviceServices } from "../types";
import { configureAudioSession } from "./configureAudioSession";
import { createAppStateService } from "./createAppStateService";
import { createHapticService } from "./createHapticService";
import { createKeepAwakeService } from "./createKeepAwakeService";
import { createLocaleService } from "./createLocaleService";
import { createMuteService } from "./createMuteService";
import { createSoundService, loadSounds } from "./createSoundService";
import { createSpeechService } from "./createSpeechService";
import { createStorageService } from "./createStorageService";

/** Call once per process: the services keep their native subscriptions until it ends. */
export function createNativeServices(): DeviceServices {
  const appState = createAppStateService();
  configureAudioSession(appState);
  const sounds = loadSounds();

  return {
    storage: createStorageService(),
    speech: createSpeechService(),
    sound: createSoundService(sounds),
    haptics: createHapticService(),
    mute: createMuteService(sounds.click),
    keepAwake: createKeepAwakeService(),
    appState,
    locale: createLocaleService(),
  };
}
