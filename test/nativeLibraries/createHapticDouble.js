import { Platform } from "react-native";

/**
 * Models the native module of react-native-haptic-feedback.
 * `ringerMode` is Android's "normal", "vibrate" or "silent", or an Error if the reading fails.
 */
export function createHapticDouble({ ringerMode = "normal" } = {}) {
  const isAndroid = Platform.OS === "android";
  /** Each entry is a type name or a list of pattern events. */
  const vibrations = [];

  function playVibration(vibration, { ignoreAndroidSystemSettings }) {
    const isSuppressed =
      isAndroid && ringerMode === "silent" && !ignoreAndroidSystemSettings;
    if (!isSuppressed) {
      vibrations.push(vibration);
    }
  }

  return {
    vibrations,
    nativeModule: {
      trigger: playVibration,
      triggerPattern: jest.fn(playVibration),
      async getSystemHapticStatus() {
        if (ringerMode instanceof Error) {
          throw ringerMode;
        }
        return {
          vibrationEnabled: ringerMode !== "silent",
          ringerMode: isAndroid ? ringerMode : null,
        };
      },
    },
  };
}
