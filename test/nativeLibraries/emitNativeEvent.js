export function emitNativeEvent(eventName, payload) {
  // Required on each call, because setUpNativeServices resets the module registry.
  require("react-native").DeviceEventEmitter.emit(eventName, payload);
}
