import { Platform } from "react-native";

import { setUpNativeServices } from "../../../../test/nativeLibraries/setUpNativeServices";

function setUpWithListener() {
  const { services, doubles } = setUpNativeServices();
  const listener = jest.fn();
  const removeListener = services.appState.addForegroundListener(listener);
  return { emitEvent: doubles.appState.emitEvent, listener, removeListener };
}

describe("addForegroundListener", () => {
  it.each([
    ["active", true],
    ["inactive", false],
    ["background", false],
  ])("reports state %s as %s", (state, isForeground) => {
    const { emitEvent, listener } = setUpWithListener();

    emitEvent("change", state);

    expect(listener.mock.calls).toEqual([[isForeground]]);
  });

  it("reports focus events on Android only", () => {
    const { emitEvent, listener } = setUpWithListener();

    emitEvent("blur");
    emitEvent("focus");

    expect(listener.mock.calls).toEqual(
      Platform.select({ android: [[false], [true]], ios: [] }),
    );
  });

  it("reports nothing after the listener is removed", () => {
    const { emitEvent, listener, removeListener } = setUpWithListener();

    removeListener();
    emitEvent("change", "background");
    emitEvent("blur");
    emitEvent("focus");

    expect(listener).not.toHaveBeenCalled();
  });
});
