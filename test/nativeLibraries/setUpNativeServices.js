import { createAppStateDouble } from "./createAppStateDouble";
import { createHapticDouble } from "./createHapticDouble";
import { createSilentSwitchDouble } from "./createSilentSwitchDouble";
import { createSoundDouble } from "./createSoundDouble";
import { createSpeechDouble } from "./createSpeechDouble";
import { createStorageDouble } from "./createStorageDouble";

/**
 * Creates the real services over the libraries' real JavaScript. Only the native modules below
 * them are doubles. `options.speech`, `.sound` and `.haptics` configure the double of that name.
 */
export function setUpNativeServices(options = {}) {
  // Each library captures its native module at import.
  jest.resetModules();
  const { AppState, NativeModules, Platform } = require("react-native");

  const doubles = {
    appState: createAppStateDouble(),
    haptics: createHapticDouble(options.haptics),
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    localize: { getLocales: jest.fn() },
    silentSwitch: createSilentSwitchDouble(),
    sound: createSoundDouble(options.sound),
    speech: createSpeechDouble(options.speech),
    storage: createStorageDouble(),
  };

  AppState.addEventListener.mockImplementation(
    doubles.appState.addEventListener,
  );
  Object.assign(NativeModules, {
    ReactNativeKCKeepAwake: doubles.keepAwake,
    RNAsyncStorage: doubles.storage.nativeModule,
    RNHapticFeedback: doubles.haptics.nativeModule,
    RNLocalize: doubles.localize,
    RNSound: doubles.sound.nativeModule,
    TextToSpeech: doubles.speech.nativeModule,
  });
  // As in react-native.config.js, the volume library is linked for iOS only.
  if (Platform.OS === "ios") {
    Object.assign(NativeModules, doubles.silentSwitch.nativeModules);
  }

  const {
    createNativeServices,
  } = require("../../src/core/platform/native/createNativeServices");
  return { services: createNativeServices(), doubles };
}
