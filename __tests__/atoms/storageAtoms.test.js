import { discardGameAtom } from "../../src/atoms/gameActionAtoms";
import { retryStorageAtom } from "../../src/atoms/lifecycleAtoms";
import { presetsAtom, toggleFavoriteAtom } from "../../src/atoms/presetAtoms";
import {
  settingsAtom,
  updateSettingsAtom,
} from "../../src/atoms/settingsAtoms";
import { storageFailureAtom } from "../../src/atoms/storageAtoms";
import { BUILT_IN_PRESETS } from "../../src/core/presets/builtInPresets";
import { getFavorites } from "../../src/core/presets/presetList";
import { buildStoredValues } from "../../test/builders";
import { createFakeServices } from "../../test/createFakeServices";
import { createTestStore } from "../../test/createTestStore";

const PRESET_ID = BUILT_IN_PRESETS[0].id;

async function createStoreWithFailure(method, key, stored = {}) {
  const services = createFakeServices(buildStoredValues(stored));
  services.storage.failOn(method, key);
  return { store: await createTestStore(services), storage: services.storage };
}

async function runAction(store, actionAtom, argument) {
  store.set(actionAtom, argument);
  await jest.runAllTimersAsync();
}

test("a failed write of the snapshot is not shown as a storage failure", async () => {
  const { store } = await createStoreWithFailure("removeItem", "snapshot");

  await runAction(store, discardGameAtom);

  expect(store.get(storageFailureAtom)).toBeNull();
});

describe("when presets could not be read and settings could not be written", () => {
  let store;
  let storage;

  beforeEach(async () => {
    ({ store, storage } = await createStoreWithFailure("getItem", "presets"));
    storage.failOn("setItem", "settings");
    await runAction(store, updateSettingsAtom, { theme: "slate" });
  });

  test("the failed read is the one shown", () => {
    expect(store.get(storageFailureAtom)).toBe("readFailed");
  });

  test("a change to presets retries the write of settings", async () => {
    storage.recover();

    await runAction(store, toggleFavoriteAtom, PRESET_ID);

    expect(storage.readJson("settings").theme).toBe("slate");
  });
});

describe("Retry keeps", () => {
  test.each([
    ["read", "getItem"],
    ["write", "setItem"],
  ])(
    "a new favorite while the %s of presets still fails",
    async (_title, method) => {
      const { store } = await createStoreWithFailure(method, "presets");
      await runAction(store, toggleFavoriteAtom, PRESET_ID);

      await runAction(store, retryStorageAtom);

      expect(getFavorites(store.get(presetsAtom))).toMatchObject([
        { id: PRESET_ID },
      ]);
    },
  );

  test("a changed setting whose write failed", async () => {
    const { store } = await createStoreWithFailure("setItem", "settings", {
      settings: { theme: "washi" },
    });
    await runAction(store, updateSettingsAtom, { theme: "slate" });

    await runAction(store, retryStorageAtom);

    expect(store.get(settingsAtom).theme).toBe("slate");
  });
});
