import { setUpNativeServices } from "../../../../test/nativeLibraries/setUpNativeServices";

describe("getLanguageCodes", () => {
  it("returns the language code of each locale in order of preference", () => {
    const { services, doubles } = setUpNativeServices();
    doubles.localize.getLocales.mockReturnValue([
      { languageCode: "zh", languageTag: "zh-Hans-CN" },
      { languageCode: "en", languageTag: "en-US" },
    ]);

    expect(services.locale.getLanguageCodes()).toEqual(["zh", "en"]);
  });
});
