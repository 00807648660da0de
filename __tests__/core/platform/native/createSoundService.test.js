import { setUpNativeServices } from "../../../../test/nativeLibraries/setUpNativeServices";

async function setUpAfterLoading(soundOptions) {
  const setup = setUpNativeServices({ sound: soundOptions });
  await jest.runAllTimersAsync();
  return setup;
}

describe("sound service", () => {
  it.each([
    ["playClick", "click"],
    ["playBeep", "beep"],
    ["playLossTone", "loss"],
  ])("%s starts %s.wav in the same task", async (methodName, soundName) => {
    const { services, doubles } = await setUpAfterLoading();

    services.sound[methodName]();

    expect(doubles.sound.playedSounds).toEqual([soundName]);
  });

  it("resolves when playback ends", async () => {
    const { services } = await setUpAfterLoading();

    const result = services.sound.playBeep();
    jest.runAllTimers();

    await expect(result).resolves.toBeUndefined();
  });

  it("rejects while the sound is still loading", async () => {
    const { services } = setUpNativeServices();

    await expect(services.sound.playBeep()).rejects.toThrow('"beep"');
  });

  it("rejects if the sound failed to load", async () => {
    const { services } = await setUpAfterLoading({ bundledSounds: ["click"] });

    await expect(services.sound.playBeep()).rejects.toThrow('"beep"');
  });

  it("plays a sound although another failed to load", async () => {
    const { services, doubles } = await setUpAfterLoading({
      bundledSounds: ["click"],
    });

    services.sound.playClick();

    expect(doubles.sound.playedSounds).toEqual(["click"]);
  });

  it("rejects if playback fails", async () => {
    const { services } = await setUpAfterLoading({ hasPlaybackError: true });

    const result = services.sound.playBeep();
    jest.runAllTimers();

    await expect(result).rejects.toThrow('"beep"');
  });
});
