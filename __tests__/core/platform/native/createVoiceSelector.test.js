import { Platform } from "react-native";

import { createVoice } from "../../../../test/nativeLibraries/createSpeechDouble";
import { setUpNativeServices } from "../../../../test/nativeLibraries/setUpNativeServices";

function setUpWithVoices(voices) {
  return setUpNativeServices({ speech: { voices } });
}

describe("selectVoice", () => {
  it.each([
    ["en", ["en-GB", "en-US"], "en-US"],
    ["en", ["ja-JP", "en-AU"], "en-AU"],
    ["ja", ["en-US", "ja"], "ja"],
    ["ko", ["kok-IN", "ko-KR"], "ko-KR"],
    ["zh", ["zh-TW", "zh-CN"], "zh-CN"],
    ["zh", ["zh-TW", "cmn-CN"], "cmn-CN"],
    ["zh", ["yue-HK", "cmn-TW"], "cmn-TW"],
    ["zh", ["zh-HK", "zh-TW"], "zh-TW"],
  ])("for %s among %j selects %s", async (language, tags, expectedTag) => {
    const { services, doubles } = setUpWithVoices(
      tags.map((tag) => createVoice(tag)),
    );

    expect(await services.speech.selectVoice(language)).toBe(true);
    expect(doubles.speech.getSelectedVoice().language).toBe(expectedTag);
  });

  it.each([
    ["there are no voices", "en", []],
    ["only Cantonese exists", "zh", ["zh-HK", "zh-MO", "yue-HK", "yue-CN"]],
    ["a tag only starts with the language code", "ko", ["kok-IN"]],
  ])("resolves to false if %s", async (_condition, language, tags) => {
    const { services } = setUpWithVoices(tags.map((tag) => createVoice(tag)));

    expect(await services.speech.selectVoice(language)).toBe(false);
  });

  it("resolves to false if the engine refuses a listed voice", async () => {
    const { services, doubles } = setUpNativeServices();
    doubles.speech.nativeModule.voices.mockResolvedValueOnce([
      createVoice("ko-KR"),
    ]);

    expect(await services.speech.selectVoice("ko")).toBe(false);
  });

  it("keeps the later language when an earlier call completes last", async () => {
    const { services, doubles } = setUpNativeServices();
    doubles.speech.nativeModule.voices.mockReturnValueOnce(
      new Promise((resolve) =>
        setTimeout(resolve, 500, [createVoice("en-US")]),
      ),
    );

    services.speech.selectVoice("en");
    services.speech.selectVoice("ja");
    await jest.runAllTimersAsync();

    expect(doubles.speech.getSelectedVoice().language).toBe("ja-JP");
  });

  if (Platform.OS === "ios") {
    it("selects by language, so that the system picks its default voice", async () => {
      const { services, doubles } = setUpNativeServices();

      await services.speech.selectVoice("en");

      expect(
        doubles.speech.nativeModule.setDefaultLanguage,
      ).toHaveBeenCalledWith("en-US");
    });
  }

  if (Platform.OS === "android") {
    it.each(["networkConnectionRequired", "notInstalled"])(
      "resolves to false if every voice has %s",
      async (flag) => {
        const { services } = setUpWithVoices([
          createVoice("en-US", { [flag]: true }),
        ]);

        expect(await services.speech.selectVoice("en")).toBe(false);
      },
    );

    it("selects the offline voice of a locale that also has a network voice", async () => {
      const { services, doubles } = setUpWithVoices([
        {
          ...createVoice("en-US", { networkConnectionRequired: true }),
          id: "network",
        },
        { ...createVoice("en-US"), id: "offline" },
      ]);

      await services.speech.selectVoice("en");

      expect(doubles.speech.getSelectedVoice().id).toBe("offline");
    });

    it("resolves to false without an engine", async () => {
      const { services } = setUpNativeServices({
        speech: { engineState: "missing" },
      });

      expect(await services.speech.selectVoice("en")).toBe(false);
    });

    it("resolves to false after 3 s if initialization never ends", async () => {
      const { services } = setUpNativeServices({
        speech: { engineState: "initializing" },
      });
      const onResult = jest.fn();

      services.speech.selectVoice("en").then(onResult);
      await jest.advanceTimersByTimeAsync(2999);
      expect(onResult).not.toHaveBeenCalled();
      await jest.advanceTimersByTimeAsync(1);
      expect(onResult).toHaveBeenCalledWith(false);
    });

    it("succeeds on a later call if initialization ends after the timeout", async () => {
      const { services, doubles } = setUpNativeServices({
        speech: { engineState: "initializing" },
      });
      services.speech.selectVoice("en");
      await jest.advanceTimersByTimeAsync(3000);

      doubles.speech.finishInitialization();

      expect(await services.speech.selectVoice("en")).toBe(true);
    });
  }
});
