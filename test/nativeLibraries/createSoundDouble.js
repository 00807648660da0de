import { Platform } from "react-native";

const IOS_BUNDLE_PATH = "/Teban.app";
const LOAD_DURATION_MS = 20;
const PLAYBACK_DURATION_MS = 70;

/**
 * Models the patched native module of react-native-sound.
 * `bundledSounds` lists the files that exist, without extension. `systemVolume` is 0 to 1, or the
 * error object that Android passes on failure.
 */
export function createSoundDouble({
  bundledSounds = ["click", "beep", "loss"],
  hasPlaybackError = false,
  systemVolume = 0.5,
} = {}) {
  const soundNamesByKey = new Map();
  const playedSounds = [];

  /** Android looks up a raw resource by name, and iOS a file by path. */
  function getLocation(soundName) {
    return Platform.OS === "android"
      ? soundName
      : `${IOS_BUNDLE_PATH}/${soundName}.wav`;
  }

  return {
    playedSounds,
    nativeModule: {
      addListener() {},
      removeListeners() {},
      getDirectories: () => ({ MainBundlePath: IOS_BUNDLE_PATH }),
      getSystemVolume: (callback) => callback(systemVolume),
      setActive: jest.fn(),
      setCategory: jest.fn(),
      prepare: jest.fn((location, key, _options, callback) => {
        const soundName = bundledSounds.find(
          (name) => getLocation(name) === location,
        );
        soundNamesByKey.set(key, soundName);
        const error = soundName ? null : { message: "resource not found" };
        setTimeout(() => callback(error), LOAD_DURATION_MS);
      }),
      play(key, callback) {
        playedSounds.push(soundNamesByKey.get(key));
        setTimeout(() => callback(!hasPlaybackError), PLAYBACK_DURATION_MS);
      },
    },
  };
}
