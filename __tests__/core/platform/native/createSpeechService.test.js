import { Platform } from "react-native";

import { setUpNativeServices } from "../../../../test/nativeLibraries/setUpNativeServices";

describe("speakText", () => {
  it("resolves when the utterance finishes", async () => {
    const { services, doubles } = setUpNativeServices();

    const result = services.speech.speakText("ten");
    doubles.speech.finishUtterance();

    await expect(result).resolves.toBeUndefined();
  });

  it("replaces the current utterance instead of queuing", async () => {
    const { services, doubles } = setUpNativeServices();

    services.speech.speakText("five");
    services.speech.speakText("four");
    await jest.runAllTimersAsync();

    expect(doubles.speech.getQueuedTexts()).toEqual(["four"]);
  });

  it("resolves when the utterance is replaced", async () => {
    const { services } = setUpNativeServices();

    const result = services.speech.speakText("five");
    services.speech.speakText("four");

    await expect(result).resolves.toBeUndefined();
  });

  it("rejects if the engine refuses the utterance", async () => {
    const { services } = setUpNativeServices({
      speech: { speakErrorCode: "error" },
    });

    await expect(services.speech.speakText("ten")).rejects.toMatchObject({
      code: "error",
    });
  });

  if (Platform.OS === "android") {
    it("speaks on the music stream", () => {
      const { services, doubles } = setUpNativeServices();

      services.speech.speakText("ten");

      expect(doubles.speech.nativeModule.speak).toHaveBeenCalledWith("ten", {
        KEY_PARAM_STREAM: "STREAM_MUSIC",
      });
    });

    it("rejects without an engine", async () => {
      const { services } = setUpNativeServices({
        speech: { engineState: "missing" },
      });

      await expect(services.speech.speakText("ten")).rejects.toMatchObject({
        code: "no_engine",
      });
    });

    it("rejects if synthesis fails after the utterance was accepted", async () => {
      const { services, doubles } = setUpNativeServices();

      const result = services.speech.speakText("ten");
      doubles.speech.failUtterance();

      await expect(result).rejects.toThrow("Speech engine failed");
    });

    it("rejects if an utterance fails after replacing one with the same text", async () => {
      const { services, doubles } = setUpNativeServices();
      services.speech.speakText("ten");
      const result = services.speech.speakText("ten");
      await jest.runAllTimersAsync();

      doubles.speech.failUtterance();

      await expect(result).rejects.toThrow("Speech engine failed");
    });

    it("ignores a late error of a replaced utterance", async () => {
      const { services, doubles } = setUpNativeServices();
      services.speech.speakText("five");
      const replacedId =
        await doubles.speech.nativeModule.speak.mock.results[0].value;
      const result = services.speech.speakText("four");

      doubles.speech.emitEvent("tts-error", replacedId);
      doubles.speech.finishUtterance();

      await expect(result).resolves.toBeUndefined();
    });
  }
});

describe("stopSpeech", () => {
  it("stops speech when called in the same task as speakText", async () => {
    const { services, doubles } = setUpNativeServices();

    services.speech.speakText("ten");
    services.speech.stopSpeech();
    await jest.runAllTimersAsync();

    expect(doubles.speech.getQueuedTexts()).toEqual([]);
  });

  it("resolves the interrupted speakText", async () => {
    const { services } = setUpNativeServices();
    const result = services.speech.speakText("ten");

    await services.speech.stopSpeech();

    await expect(result).resolves.toBeUndefined();
  });
});
