import { Platform } from "react-native";

import { setUpNativeServices } from "../../../../test/nativeLibraries/setUpNativeServices";

describe("audio session", () => {
  if (Platform.OS === "ios") {
    it("uses the Ambient category", () => {
      const { nativeModule } = setUpNativeServices().doubles.sound;

      expect(nativeModule.setCategory.mock.calls).toEqual([["Ambient", false]]);
    });

    it("is configured before the first sound loads", () => {
      const { setCategory, prepare } =
        setUpNativeServices().doubles.sound.nativeModule;

      expect(setCategory.mock.invocationCallOrder[0]).toBeLessThan(
        prepare.mock.invocationCallOrder[0],
      );
    });

    it("is activated on return to the foreground", () => {
      const { doubles } = setUpNativeServices();

      doubles.appState.emitEvent("change", "background");
      doubles.appState.emitEvent("change", "active");

      expect(doubles.sound.nativeModule.setActive.mock.calls).toEqual([[true]]);
    });
  }

  if (Platform.OS === "android") {
    it("sets no category, which would stop the user's music", () => {
      const { nativeModule } = setUpNativeServices().doubles.sound;

      expect(nativeModule.setCategory).not.toHaveBeenCalled();
    });
  }
});
