import { activeGameAtom } from "../../src/atoms/gameAtoms";
import { dataLossesAtom } from "../../src/atoms/noticeAtoms";
import { presetsAtom, toggleFavoriteAtom } from "../../src/atoms/presetAtoms";
import {
  settingsAtom,
  updateSettingsAtom,
} from "../../src/atoms/settingsAtoms";
import { storageFailureAtom } from "../../src/atoms/storageAtoms";
import { BUILT_IN_PRESETS } from "../../src/core/presets/builtInPresets";
import { getFavorites } from "../../src/core/presets/presetList";
import {
  buildAbsolute,
  buildPreset,
  buildSnapshot,
  buildStoredValues,
} from "../../test/builders";
import { createFakeServices } from "../../test/createFakeServices";
import { createTestStore } from "../../test/createTestStore";
import presetsFixture from "../../test/fixtures/v1/presets.json";
import settingsFixture from "../../test/fixtures/v1/settings.json";
import snapshotFixture from "../../test/fixtures/v1/snapshot.json";

const DEFAULT_SETTINGS = {
  theme: "kaya",
  appLanguage: "system",
  voiceLang: "en",
  cueVoice: true,
  cueBeep: false,
  cueHaptic: true,
  announcePeriods: true,
  countDirection: "down",
  turnClick: true,
  highContrast: false,
  reduceMotion: "system",
};

async function loadStore(storedValues, device) {
  const services = createFakeServices(storedValues, device);
  return { store: await createTestStore(services), storage: services.storage };
}

describe("version 1", () => {
  test("presets load completely", async () => {
    const { store } = await loadStore({
      presets: JSON.stringify(presetsFixture),
    });

    expect(getFavorites(store.get(presetsAtom))).toMatchObject([
      { name: "Korea 40s" },
      ...presetsFixture.customPresets,
    ]);
  });

  test("settings load completely", async () => {
    const { store } = await loadStore({
      settings: JSON.stringify(settingsFixture),
    });

    expect({ schemaVersion: 1, ...store.get(settingsAtom) }).toEqual(
      settingsFixture,
    );
  });

  test("the snapshot loads completely, paused", async () => {
    const { store } = await loadStore({
      snapshot: JSON.stringify(snapshotFixture),
    });

    const { game, clocks } = store.get(activeGameAtom);
    expect(game).toEqual({ ...snapshotFixture.game, state: "paused" });
    expect([clocks.black, clocks.white]).toEqual(snapshotFixture.clocks);
  });
});

describe("a first launch", () => {
  test("writes nothing", async () => {
    const { storage } = await loadStore({});

    expect(storage.values).toEqual({});
  });

  test.each([
    ["ja", "ja"],
    ["fr", "en"],
  ])("on a device in %s speaks %s", async (languageCode, voiceLang) => {
    const { store } = await loadStore({}, { languageCodes: [languageCode] });

    expect(store.get(settingsAtom)).toEqual({ ...DEFAULT_SETTINGS, voiceLang });
  });
});

describe.each([
  ["truncated JSON", '{"schemaVersion":1,"the'],
  ["null", "null"],
  ["an array", "[]"],
  ["an empty string", ""],
  ["no schemaVersion", "{}"],
  ["schemaVersion 0", '{"schemaVersion":0}'],
  ["wrong types", '{"schemaVersion":1,"customPresets":7,"theme":7,"game":7}'],
])("%s", (_title, json) => {
  test("as the snapshot is deleted with a notice", async () => {
    const { store, storage } = await loadStore({ snapshot: json });

    expect(store.get(dataLossesAtom)).toEqual(["snapshotDropped"]);
    expect(storage.values).toEqual({});
  });

  test("as the presets leaves the built-ins, with a notice", async () => {
    const { store } = await loadStore({ presets: json });

    expect(store.get(presetsAtom)).toEqual(BUILT_IN_PRESETS);
    expect(store.get(dataLossesAtom)).toEqual(["presetsDropped"]);
  });

  test("as the settings gives the defaults", async () => {
    const { store } = await loadStore({ settings: json });

    expect(store.get(settingsAtom)).toEqual(DEFAULT_SETTINGS);
  });
});

describe("one bad record", () => {
  test.each([
    [
      "a negative time",
      buildPreset({
        name: "Bad",
        black: buildAbsolute(-1000),
        favoriteOrder: 1,
      }),
    ],
    ["null", null],
    [
      "a repeated id",
      buildPreset({ name: "Bad", id: "id-A", favoriteOrder: 1 }),
    ],
    [
      "a built-in's id",
      buildPreset({
        name: "Bad",
        id: BUILT_IN_PRESETS[0].id,
        favoriteOrder: 1,
      }),
    ],
    [
      "the builtIn flag",
      buildPreset({ name: "Bad", builtIn: true, favoriteOrder: 1 }),
    ],
  ])(
    "with %s is dropped alone, and the favorite order is compacted",
    async (_title, badRecord) => {
      const presets = [
        buildPreset({ name: "A", favoriteOrder: 0 }),
        badRecord,
        buildPreset({ name: "B", favoriteOrder: 2 }),
      ];

      const { store } = await loadStore(buildStoredValues({ presets }));

      expect(getFavorites(store.get(presetsAtom))).toMatchObject([
        { name: "A", favoriteOrder: 0 },
        { name: "B", favoriteOrder: 1 },
      ]);
      expect(store.get(dataLossesAtom)).toEqual(["presetsDropped"]);
    },
  );

  test("is reported at one launch only", async () => {
    const { storage } = await loadStore(buildStoredValues({ presets: [null] }));

    const { store } = await loadStore(storage.values);

    expect(store.get(dataLossesAtom)).toEqual([]);
  });

  test("among the settings takes its default alone", async () => {
    const { store } = await loadStore(
      buildStoredValues({ settings: { theme: "neon", cueBeep: true } }),
    );

    expect(store.get(settingsAtom)).toEqual({
      ...DEFAULT_SETTINGS,
      cueBeep: true,
    });
  });
});

describe("a newer schemaVersion", () => {
  const NEWER_JSON = '{"schemaVersion":2}';

  test.each([
    ["presets", toggleFavoriteAtom, BUILT_IN_PRESETS[0].id],
    ["settings", updateSettingsAtom, { theme: "slate" }],
  ])("of %s is never overwritten", async (key, actionAtom, argument) => {
    const { store, storage } = await loadStore({ [key]: NEWER_JSON });

    store.set(actionAtom, argument);

    expect(storage.values).toEqual({ [key]: NEWER_JSON });
    expect(store.get(storageFailureAtom)).toBe("readFailed");
  });

  test("of the snapshot is dropped with a notice", async () => {
    const { store } = await loadStore({
      snapshot: JSON.stringify({ ...buildSnapshot(), schemaVersion: 2 }),
    });

    expect(store.get(activeGameAtom)).toBeNull();
    expect(store.get(dataLossesAtom)).toEqual(["snapshotDropped"]);
  });
});
