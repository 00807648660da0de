import { Platform } from "react-native";

import { setUpNativeServices } from "../../../../test/nativeLibraries/setUpNativeServices";

async function recordVibrations(pattern, ringerMode) {
  const { services, doubles } = setUpNativeServices({
    haptics: { ringerMode },
  });
  await services.haptics.triggerHaptic(pattern);
  return doubles.haptics.vibrations;
}

describe("triggerHaptic", () => {
  it("plays a countdown as one continuous event of 150 to 250 ms", async () => {
    const [events] = await recordVibrations("countdown");

    expect(events).toMatchObject([{ type: "continuous" }]);
    expect(events[0].duration).toBeGreaterThanOrEqual(150);
    expect(events[0].duration).toBeLessThanOrEqual(250);
  });

  it("plays a loss as three events", async () => {
    const [events] = await recordVibrations("loss");

    expect(events).toHaveLength(3);
  });

  it("plays a drag as a light impact", async () => {
    expect(await recordVibrations("drag")).toEqual(["impactLight"]);
  });

  if (Platform.OS === "android") {
    it.each(["normal", "vibrate", "silent"])(
      "plays a cue in ringer mode %s",
      async (ringerMode) => {
        expect(await recordVibrations("countdown", ringerMode)).toHaveLength(1);
      },
    );

    it("plays no drag feedback in silent mode", async () => {
      expect(await recordVibrations("drag", "silent")).toEqual([]);
    });
  }

  if (Platform.OS === "ios") {
    it("enables the fallback for phones without Core Haptics", async () => {
      const { services, doubles } = setUpNativeServices();

      await services.haptics.triggerHaptic("countdown");

      expect(doubles.haptics.nativeModule.triggerPattern).toHaveBeenCalledWith(
        expect.any(Array),
        expect.objectContaining({ enableVibrateFallback: true }),
      );
    });
  }
});
