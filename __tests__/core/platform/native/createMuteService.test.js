import { Platform } from "react-native";

import { setUpNativeServices } from "../../../../test/nativeLibraries/setUpNativeServices";

const VOLUME_ERROR = { code: -1, message: "AudioManager is unavailable" };

describe("readMuteState", () => {
  if (Platform.OS === "android") {
    it.each([
      ["normal", 0.5, "audible"],
      ["vibrate", 0.5, "mutedByRinger"],
      ["silent", 0.5, "mutedByRinger"],
      ["normal", 0, "mutedBySystem"],
      ["silent", 0, "mutedByRinger"],
      ["normal", VOLUME_ERROR, "unknown"],
      ["silent", VOLUME_ERROR, "mutedByRinger"],
      [new Error("no reading"), 0.5, "unknown"],
    ])(
      "with ringer mode %p and volume %j resolves to %s",
      async (ringerMode, systemVolume, expectedState) => {
        const { services } = setUpNativeServices({
          haptics: { ringerMode },
          sound: { systemVolume },
        });

        expect(await services.mute.readMuteState()).toBe(expectedState);
      },
    );
  }

  if (Platform.OS === "ios") {
    it.each([
      [[], 0.5, "unknown"],
      [[], 0, "mutedBySystem"],
      [[false], 0.5, "audible"],
      [[false], 0, "mutedBySystem"],
      [[true], 0.5, "mutedBySystem"],
      [[true, false], 0.5, "audible"],
    ])(
      "with silent switch readings %j and volume %d resolves to %s",
      async (readings, systemVolume, expectedState) => {
        const { services, doubles } = setUpNativeServices({
          sound: { systemVolume },
        });

        readings.forEach((isMuted) =>
          doubles.silentSwitch.emitReading(isMuted),
        );

        expect(await services.mute.readMuteState()).toBe(expectedState);
      },
    );
  }

  it("reads the volume although no sound has loaded", async () => {
    const { services } = setUpNativeServices({
      sound: { bundledSounds: [], systemVolume: 0 },
    });
    await jest.runAllTimersAsync();

    expect(await services.mute.readMuteState()).toBe("mutedBySystem");
  });
});
