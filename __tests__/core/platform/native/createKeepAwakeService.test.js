import { setUpNativeServices } from "../../../../test/nativeLibraries/setUpNativeServices";

describe("setKeepAwake", () => {
  it.each([
    [true, "activate"],
    [false, "deactivate"],
  ])("with %s calls %s", (isEnabled, methodName) => {
    const { services, doubles } = setUpNativeServices();

    services.keepAwake.setKeepAwake(isEnabled);

    expect(doubles.keepAwake[methodName]).toHaveBeenCalledTimes(1);
  });
});
