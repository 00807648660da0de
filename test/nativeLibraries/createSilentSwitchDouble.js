import { emitNativeEvent } from "./emitNativeEvent";

/** Models the iOS native modules of react-native-volume-manager. */
export function createSilentSwitchDouble() {
  const eventEmitter = { addListener() {}, removeListeners() {} };
  let initialQuery = true;

  return {
    nativeModules: {
      VolumeManager: eventEmitter,
      VolumeManagerSilentListener: eventEmitter,
    },
    emitReading(isMuted) {
      emitNativeEvent("RNVMSilentEvent", { isMuted, initialQuery });
      initialQuery = false;
    },
  };
}
