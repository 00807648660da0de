import { setUpNativeServices } from "../../../../test/nativeLibraries/setUpNativeServices";

describe("storage service", () => {
  it("writes to the database named teban", async () => {
    const { services, doubles } = setUpNativeServices();

    await services.storage.setItem("settings", "{}");

    expect([...doubles.storage.values]).toEqual([["teban/settings", "{}"]]);
  });

  it("reads a stored value", async () => {
    const { storage } = setUpNativeServices().services;
    await storage.setItem("settings", "{}");

    expect(await storage.getItem("settings")).toBe("{}");
  });

  it("reads null for a removed key", async () => {
    const { storage } = setUpNativeServices().services;
    await storage.setItem("snapshot", "{}");

    await storage.removeItem("snapshot");

    expect(await storage.getItem("snapshot")).toBeNull();
  });
});
